from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from vanloom.accounts.models import User
from vanloom.auth.dependencies import get_current_user
from vanloom.auth.errors import UnauthorizedError
from vanloom.auth.tokens import TokenKind, decode_token
from vanloom.backoffice.cookies import SESSION_COOKIE
from vanloom.dependencies import DatabaseDep, SettingsDep

STAFF_TOKEN = TokenKind(audience="backoffice", lifetime=timedelta(hours=12))


def get_current_staff(request: Request, database: DatabaseDep, settings: SettingsDep) -> User:
    """The role is read on every request, so that revoking it takes effect at once."""
    claims = decode_token(settings, request.cookies.get(SESSION_COOKIE, ""), STAFF_TOKEN)
    user = get_current_user(claims, database)
    if not user.is_staff:
        raise UnauthorizedError
    request.state.staff = user
    return user


StaffDep = Annotated[User, Depends(get_current_staff)]
