import secrets
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from vanloom.backoffice import labels
from vanloom.backoffice.cookies import CSRF_COOKIE, ROOT_PATH, set_cookie
from vanloom.backoffice.csrf import compute_csrf_token
from vanloom.catalogue.pricing import VAT_RATE_PCT
from vanloom.formatting import format_pence, format_timestamp
from vanloom.kits.schemas import KIT_NAMES

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

_templates = Environment(
    loader=PackageLoader("vanloom.backoffice"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(
    figure=labels.format_value,
    identifier=labels.format_identifier,
    number="{:,.10g}".format,
    pence=format_pence,
    termination=labels.format_termination,
    timestamp=format_timestamp,
)
_templates.globals.update(root=ROOT_PATH, kit_names=KIT_NAMES, vat_rate_pct=VAT_RATE_PCT)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object],
    status_code: int = HTTPStatus.OK,
) -> Response:
    nonce = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
    html = _templates.get_template(template_name).render(
        context,
        request=request,
        staff=getattr(request.state, "staff", None),
        csrf_token=compute_csrf_token(request, nonce),
    )
    response = HTMLResponse(html, status_code, PAGE_HEADERS)
    if not request.cookies.get(CSRF_COOKIE):
        set_cookie(request, response, CSRF_COOKIE, nonce)
    return response


def render_form(
    request: Request, template_name: str, context: Mapping[str, object], errors: Mapping[str, str]
) -> Response:
    """`errors` holds a message by field name."""
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    return render_page(request, template_name, {**context, "errors": errors}, status_code)


def redirect_to(path: str) -> Response:
    return RedirectResponse(ROOT_PATH + path, HTTPStatus.SEE_OTHER)
