"""The request and response bodies of the project endpoints."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from vanloom.database import get_utc_now
from vanloom.projects.schemas.document import ProjectDocument
from vanloom.projects.schemas.fields import (
    DERIVED_COLLECTION_LIMIT,
    MAX_INT32,
    MAX_LINE_COUNT,
    Count,
    Timestamp,
)
from vanloom.projects.schemas.plan import Cable, CartLine, Sizing, Termination
from vanloom.schemas import Identifier, Schema


class ProjectRequest(ProjectDocument):
    """Omitting `sizing`, `cables` or `cartLines` keeps its stored value."""

    id: Identifier | None = None
    """If present, must equal the id in the path."""
    version: int = Field(ge=1, le=MAX_INT32)
    """Must exceed the stored version."""
    base_version: Count | None = None
    """The last acknowledged version, 0 for a new project. If absent, any lower one matches."""
    mutation_id: Identifier | None = None
    """Repeating the last accepted value returns the stored project and writes nothing."""
    updated_at: Timestamp = Field(default_factory=get_utc_now)
    sizing: Sizing | None = None
    cables: Annotated[list[Cable], DERIVED_COLLECTION_LIMIT] = Field(default_factory=list)
    cart_lines: list[CartLine] = Field(default_factory=list, max_length=MAX_LINE_COUNT)


class OrderedCable(Schema):
    id: str
    label: str
    length_m: float
    gauge_mm2: float | None
    conductor_count: int
    from_termination: Termination | None = None
    to_termination: Termination | None = None


class ProjectMetadata(Schema):
    id: str
    user_id: str
    version: int
    updated_at: datetime
    schematic_unlocked: bool
    ordered_lines: list[CartLine]
    ordered_cables: list[OrderedCable]


class ProjectResponse(ProjectMetadata, ProjectDocument):
    pass


class ProjectListResponse(Schema):
    items: list[ProjectResponse]
    deleted_ids: list[str]
