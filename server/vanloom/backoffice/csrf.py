"""Signed double-submit tokens. The nonce covers the sign-in forms, which have no session."""

import hmac

from fastapi import Request

from vanloom.auth.hashing import compute_keyed_hash
from vanloom.backoffice.cookies import CSRF_COOKIE, SESSION_COOKIE
from vanloom.errors import ApiError


class InvalidCsrfTokenError(ApiError):
    status_code = 403
    code = "invalid_csrf_token"


def compute_csrf_token(request: Request, nonce: str) -> str:
    session_token = request.cookies.get(SESSION_COOKIE, "")
    return compute_keyed_hash(request.app.state.settings, "csrf", f"{nonce}:{session_token}")


async def check_csrf_token(request: Request) -> None:
    if request.method != "POST":
        return
    nonce = request.cookies.get(CSRF_COOKIE, "")
    token = str((await request.form()).get("csrf_token", ""))
    if not hmac.compare_digest(token.encode(), compute_csrf_token(request, nonce).encode()):
        raise InvalidCsrfTokenError("The form has expired, so nothing was changed")
