"""The request and response bodies of the project endpoints."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from vanloom.database import get_utc_now
from vanloom.errors import ErrorResponse
from vanloom.projects.schemas.document import ProjectDocument
from vanloom.projects.schemas.fields import (
    DERIVED_COLLECTION_LIMIT,
    MAX_INT32,
    MAX_LINE_COUNT,
    Count,
    Timestamp,
)
from vanloom.projects.schemas.plan import Cable, CartLine, Sizing
from vanloom.schemas import Identifier, Schema


class ProjectRequest(ProjectDocument):
    id: Identifier | None = None
    """If present, must equal the id in the path."""
    version: int = Field(ge=1, le=MAX_INT32)
    base_version: Count | None = None
    """The last acknowledged version, 0 for a new project. If absent, any lower one matches."""
    mutation_id: Identifier | None = None
    """Repeating the last accepted value returns the stored project and writes nothing."""
    updated_at: Timestamp = Field(default_factory=get_utc_now)
    sizing: Sizing | None = None
    cables: Annotated[list[Cable], DERIVED_COLLECTION_LIMIT] = Field(default_factory=list)
    cart_lines: list[CartLine] = Field(default_factory=list, max_length=MAX_LINE_COUNT)

    @field_validator("base_version")
    @classmethod
    def check_below_version(cls, base_version: int | None, info: ValidationInfo) -> int | None:
        version = info.data.get("version", MAX_INT32)
        if base_version is not None and base_version >= version:
            raise ValueError(f"must be less than version ({version}), got {base_version}")
        return base_version


class OrderedCable(Schema):
    id: str
    label: str
    length_m: float
    gauge_mm2: float | None
    conductor_count: int


class ProjectResponse(ProjectDocument):
    id: str
    user_id: str
    version: int
    mutation_id: str | None
    """The id of the write that produced this version."""
    updated_at: datetime
    schematic_unlocked: bool
    ordered_lines: list[CartLine]
    ordered_cables: list[OrderedCable]


class ProjectListResponse(Schema):
    items: list[ProjectResponse]
    deleted_ids: list[str]


class VersionConflictResponse(ErrorResponse):
    project: ProjectResponse
