import re
from typing import Annotated

from pydantic import AfterValidator

from vanloom.accounts.schemas import EmailAddress, UserResponse
from vanloom.schemas import Schema, TextConstraints

CODE_LENGTH = 6


def _normalise_code(value: str) -> str:
    code = re.sub(r"[\s-]", "", value)
    if not re.fullmatch(rf"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"must be {CODE_LENGTH} digits")
    return code


SignInCode = Annotated[str, TextConstraints(max_length=20), AfterValidator(_normalise_code)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    expires_in_seconds: int


class VerifyRequest(Schema):
    email: EmailAddress
    code: SignInCode


class VerifyResponse(Schema):
    access_token: str
    user: UserResponse
