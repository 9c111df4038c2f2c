from fastapi import Request, Response

ROOT_PATH = "/backoffice"
SESSION_COOKIE = "staff_session"
CSRF_COOKIE = "csrf_nonce"


def set_cookie(request: Request, response: Response, name: str, value: str) -> None:
    response.set_cookie(
        name,
        value,
        path=ROOT_PATH,
        httponly=True,
        samesite="lax",
        secure=request.app.state.settings.secure_cookies,
    )
