from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import AwareDatetime, Field

from vanloom.schemas import TextConstraints

ValueT = TypeVar("ValueT")

MAX_INT32 = 2**31 - 1
MAX_LINE_COUNT = 300
# Bounds the cables, runs, layout points and fitting steps of a project with 200 appliances.
# Without `fail_fast`, collecting an error for each of thousands of entries takes seconds.
DERIVED_COLLECTION_LIMIT = Field(max_length=5000, fail_fast=True)

Count = Annotated[int, Field(ge=0, le=MAX_INT32)]
CableLengthM = Annotated[float, Field(ge=0.1, le=25)]
# An id or label that the app's engine composes from appliance ids and names.
DerivedText = Annotated[str, TextConstraints(max_length=200)]
DerivedRecord = Annotated[dict[DerivedText, ValueT], DERIVED_COLLECTION_LIMIT]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
