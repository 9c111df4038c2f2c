"""A separate application, so that its errors are pages and all of its POSTs check CSRF."""

from http import HTTPStatus

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from vanloom.auth.errors import UnauthorizedError
from vanloom.backoffice import activity, sign_in
from vanloom.backoffice.catalogue import list_page, product_page
from vanloom.backoffice.cookies import ROOT_PATH
from vanloom.backoffice.csrf import check_csrf_token
from vanloom.backoffice.orders import actions as order_actions
from vanloom.backoffice.orders import pages as order_pages
from vanloom.backoffice.rendering import redirect_to, render_page
from vanloom.database import OUTAGE_ERRORS
from vanloom.error_handler import report_database_outage

ROUTERS = (
    sign_in.router,
    order_pages.router,
    order_actions.router,
    list_page.router,
    product_page.router,
    activity.router,
)


def mount_back_office(parent: FastAPI) -> None:
    app = FastAPI(openapi_url=None, dependencies=[Depends(check_csrf_token)])
    app.state = parent.state
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("vanloom.backoffice", "static")]))

    app.exception_handler(UnauthorizedError)(_redirect_to_sign_in)
    app.exception_handler(HTTPException)(_render_http_error)
    app.exception_handler(RequestValidationError)(_render_invalid_request)
    for error_type in OUTAGE_ERRORS:
        app.exception_handler(error_type)(_render_outage)
    app.exception_handler(Exception)(_render_unhandled_error)
    parent.mount(ROOT_PATH, app)


def _redirect_to_sign_in(_request: Request, _error: Exception) -> Response:
    return redirect_to("/sign-in")


def _render_http_error(request: Request, error: HTTPException) -> Response:
    return _render_error(request, error.status_code, error.detail)


def _render_invalid_request(request: Request, error: RequestValidationError) -> Response:
    details = error.errors()[0]
    message = f"{details['loc'][-1]}: {details['msg']}"
    return _render_error(request, HTTPStatus.UNPROCESSABLE_ENTITY, message)


def _render_outage(request: Request, error: Exception) -> Response:
    return _render_http_error(request, report_database_outage(error))


def _render_unhandled_error(request: Request, _error: Exception) -> Response:
    """Starlette re-raises the error afterwards, so the request log still records it."""
    message = "The server hit an unexpected error. Check whether your change was saved"
    return _render_error(request, HTTPStatus.INTERNAL_SERVER_ERROR, message)


def _render_error(request: Request, status_code: int, message: str) -> Response:
    context = {"status_code": status_code, "message": message}
    return render_page(request, "error.html", context, status_code)
