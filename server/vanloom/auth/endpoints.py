from fastapi import APIRouter

from vanloom.accounts.schemas import UserResponse
from vanloom.auth.codes import CODE_LIFETIME, issue_code, redeem_code
from vanloom.auth.errors import (
    AddressLockedError,
    CodeExpiredError,
    InvalidCodeError,
    RateLimitedError,
)
from vanloom.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from vanloom.auth.tokens import create_token
from vanloom.dependencies import ClientHostDep, DatabaseDep, SettingsDep
from vanloom.errors import describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", responses=describe_errors(RateLimitedError, AddressLockedError))
def request_code(
    body: CodeRequest, database: DatabaseDep, settings: SettingsDep, client_host: ClientHostDep
) -> CodeResponse:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    issue_code(database, settings, body.email, client_host)
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post(
    "/verify", responses=describe_errors(InvalidCodeError, CodeExpiredError, AddressLockedError)
)
def verify_code(
    body: VerifyRequest, database: DatabaseDep, settings: SettingsDep
) -> VerifyResponse:
    """Exchange a sign-in code for an access token."""
    user = redeem_code(database, settings, body.email, body.code)
    return VerifyResponse(
        access_token=create_token(settings, user.id), user=UserResponse.model_validate(user)
    )
