from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vanloom.accounts.models import User
from vanloom.accounts.users import find_active_user
from vanloom.auth.errors import UnauthorizedError
from vanloom.auth.tokens import TokenClaims, decode_token
from vanloom.dependencies import DatabaseDep, SettingsDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_claims(bearer: BearerDep, settings: SettingsDep) -> TokenClaims:
    """Verify the token only. The caller must check that the account has not been deleted."""
    if bearer is None:
        raise UnauthorizedError
    return decode_token(settings, bearer.credentials)


TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(claims: TokenClaimsDep, database: DatabaseDep) -> User:
    with database.begin() as session:
        user = find_active_user(session, claims.user_id)
    if user is None:
        raise UnauthorizedError
    return user


CurrentUserDep = Annotated[User, Depends(get_current_user)]
