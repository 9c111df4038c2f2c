import math
from datetime import datetime

from vanloom.database import get_utc_now
from vanloom.errors import ApiError, ErrorResponse


class InvalidCodeResponse(ErrorResponse):
    attempts_remaining: int


class RetryLaterResponse(ErrorResponse):
    retry_after_seconds: int


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, invalid or expired")
        self.headers = {"WWW-Authenticate": "Bearer"}


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    response_schema = InvalidCodeResponse


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    response_schema = RetryLaterResponse

    def __init__(self, reason: str, retry_at: datetime) -> None:
        seconds = max(1, math.ceil((retry_at - get_utc_now()).total_seconds()))
        super().__init__(f"{reason}; retry in {seconds} s", retry_after_seconds=seconds)
        self.headers = {"Retry-After": str(seconds)}


class AddressLockedError(RateLimitedError):
    code = "address_locked"

    def __init__(self, locked_until: datetime) -> None:
        super().__init__("The address is locked after too many wrong codes", locked_until)
