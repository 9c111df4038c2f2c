from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from vanloom.schemas import TextConstraints

MAX_INT32 = 2**31 - 1
MAX_LINE_COUNT = 300
# Bounds the cables, runs, layout points and fitting steps of a project with 200 appliances.
MAX_DERIVED_RECORD_COUNT = 5000

Count = Annotated[int, Field(ge=0, le=MAX_INT32)]
CableLengthM = Annotated[float, Field(ge=0.1, le=25)]
# An id or label that the app's engine composes from appliance ids and names.
DerivedText = Annotated[str, TextConstraints(max_length=200)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
