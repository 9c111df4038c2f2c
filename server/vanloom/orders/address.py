import re
from typing import Annotated

from pydantic import AfterValidator

from vanloom.schemas import Schema, TextConstraints

MAX_FIELD_LENGTH = 100
# The outward code (A9, A99, A9A, AA9, AA99, AA9A or GIR), then the inward code.
POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}[0-9][A-Z0-9]?|GIR(?=0AA))([0-9][A-Z]{2})")
UK_COUNTRY_CODE = "GB"
UK_NAMES = {
    *("gb", "gbr", "uk", "united kingdom", "great britain"),
    *("england", "scotland", "wales", "northern ireland"),
}


def _join_lines(value: str) -> str:
    return " ".join(value.split())


def _reject_empty(value: str) -> str:
    if not value:
        raise ValueError("must not be empty")
    return value


def _normalise_postcode(value: str) -> str:
    match = POSTCODE_PATTERN.fullmatch("".join(value.split()).upper())
    if match is None:
        raise ValueError("must be a UK postcode such as SW1A 1AA")
    return " ".join(match.groups())


def _normalise_country(value: str) -> str:
    if value.lower() not in UK_NAMES:
        raise ValueError(f"must be {UK_COUNTRY_CODE}: delivery is to the UK only")
    return UK_COUNTRY_CODE


OptionalLine = Annotated[
    str, TextConstraints(max_length=MAX_FIELD_LENGTH), AfterValidator(_join_lines)
]
RequiredLine = Annotated[OptionalLine, AfterValidator(_reject_empty)]


class Address(Schema):
    recipient_name: OptionalLine | None = None
    line1: RequiredLine
    line2: OptionalLine | None = None
    city: RequiredLine
    postcode: Annotated[RequiredLine, AfterValidator(_normalise_postcode)]
    country: Annotated[RequiredLine, AfterValidator(_normalise_country)] = UK_COUNTRY_CODE

    def list_lines(self) -> list[str]:
        lines = (self.recipient_name, self.line1, self.line2, self.city, self.postcode)
        return [line for line in lines if line]
