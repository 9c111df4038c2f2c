from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import ValidationError

from vanloom.accounts.schemas import EmailAddress
from vanloom.auth.codes import issue_code, redeem_code
from vanloom.auth.errors import (
    AddressLockedError,
    CodeExpiredError,
    InvalidCodeError,
    RateLimitedError,
)
from vanloom.auth.schemas import CodeRequest, VerifyRequest
from vanloom.auth.tokens import create_token
from vanloom.backoffice.cookies import ROOT_PATH, SESSION_COOKIE, set_cookie
from vanloom.backoffice.rendering import redirect_to, render_form
from vanloom.backoffice.staff import STAFF_TOKEN
from vanloom.dependencies import ClientHostDep, DatabaseDep, SettingsDep
from vanloom.settings import Settings

ERROR_MESSAGES: dict[type[Exception], str] = {
    RateLimitedError: "Too many codes were requested. Try again in 15 minutes.",
    AddressLockedError: "Too many wrong codes. Try again in 15 minutes.",
    InvalidCodeError: "That code isn’t right. Check the newest email.",
    CodeExpiredError: "That code has expired. Request a new one.",
}

router = APIRouter()


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_form(request, "sign_in.html", {"email": ""}, {})


@router.post("/sign-in")
def send_code(
    request: Request,
    database: DatabaseDep,
    settings: SettingsDep,
    client_host: ClientHostDep,
    email: Annotated[str, Form()] = "",
) -> Response:
    try:
        email = CodeRequest(email=email).email
        issue_code(database, settings, email, client_host)
    except ValidationError:
        message = "Enter an email address such as name@example.com."
    except RateLimitedError as error:
        message = ERROR_MESSAGES[type(error)]
    else:
        return render_form(request, "verify_code.html", {"email": email}, {})
    return render_form(request, "sign_in.html", {"email": email}, {"email": message})


@router.post("/verify")
def verify_code(
    request: Request,
    database: DatabaseDep,
    settings: SettingsDep,
    email: Annotated[EmailAddress, Form()],
    code: Annotated[str, Form()] = "",
) -> Response:
    try:
        user = redeem_code(database, settings, email, VerifyRequest(email=email, code=code).code)
    except ValidationError:
        return _render_code_error(request, email, "Enter the six digits from the email.")
    except (InvalidCodeError, CodeExpiredError, AddressLockedError) as error:
        return _render_code_error(request, email, ERROR_MESSAGES[type(error)])
    # Checked after the code, so that the form does not reveal which addresses are staff.
    if not user.is_staff:
        return _render_code_error(request, email, "This address doesn’t have staff access.")
    return start_staff_session(request, settings, user.id)


@router.post("/sign-out")
def sign_out() -> Response:
    response = redirect_to("/sign-in")
    response.delete_cookie(SESSION_COOKIE, path=ROOT_PATH)
    return response


def start_staff_session(request: Request, settings: Settings, user_id: str) -> Response:
    response = redirect_to("/orders")
    set_cookie(request, response, SESSION_COOKIE, create_token(settings, user_id, STAFF_TOKEN))
    return response


def _render_code_error(request: Request, email: str, message: str) -> Response:
    return render_form(request, "verify_code.html", {"email": email}, {"code": message})
