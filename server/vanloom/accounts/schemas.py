import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from vanloom.schemas import Schema, TextConstraints

# RFC 5321, section 4.5.3.1.3, less the angle brackets.
MAX_EMAIL_LENGTH = 254

_ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
_DOMAIN_LABEL = r"[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?"
# RFC 5322 dot-atom. "=?" opens an encoded word, which a header parser decodes to another address.
_EMAIL_PATTERN = re.compile(
    rf"(?!.*=\?){_ATOM}(?:\.{_ATOM})*@{_DOMAIN_LABEL}(?:\.{_DOMAIN_LABEL})+"
)


def normalise_email(value: str) -> str:
    email = value.strip().lower()
    if len(email) > MAX_EMAIL_LENGTH or not _EMAIL_PATTERN.fullmatch(email):
        raise ValueError("must be an ASCII email address such as name@example.com")
    return email


EmailAddress = Annotated[
    str,
    TextConstraints(max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalise_email),
    Field(json_schema_extra={"format": "email"}),
]


class UserResponse(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: str
    email: str
    created_at: datetime
    deletion_requested: bool
