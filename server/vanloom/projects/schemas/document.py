"""Mirrors the app's src/engine/project/project.schema.ts."""

from collections import Counter
from typing import Annotated, Literal

from pydantic import Field, ValidationInfo, field_validator

from vanloom.projects.schemas.appliance import Appliance
from vanloom.projects.schemas.fields import MAX_LINE_COUNT, CableLengthM, Count, DerivedRecord
from vanloom.projects.schemas.part_choices import PartChoices
from vanloom.schemas import Identifier, Name, Schema, TextConstraints

MAX_APPLIANCE_COUNT = 200
MAX_TRIP_DAYS = 365

StepFingerprint = Annotated[str, TextConstraints(max_length=2000)]


class CartOverride(Schema):
    sku: Identifier
    qty: Count
    added: bool = False
    planned_qty: Count | None = None
    """The plan's quantity when the line was edited."""


class LayoutPosition(Schema):
    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class ProjectDocument(Schema):
    """Everything that the builder enters."""

    name: Name
    van_model: Annotated[str, TextConstraints(max_length=60)]
    wheelbase: Literal["short", "medium", "long"]
    roof_area_m2: float = Field(ge=0, le=12)
    usage: Literal["weekend", "fulltime", "ski", "offgrid", "festival"]
    trip_days: int = Field(ge=1, le=MAX_TRIP_DAYS)
    off_grid_days: int = Field(ge=0, le=MAX_TRIP_DAYS)
    climate: Literal["mild", "winter"]
    cooking: Literal["gas", "induction"]
    alternator_a: int = Field(ge=55, le=400)
    system_tier: Literal["budget", "premium", "topspec"]
    monitor_tier: Literal["shunt", "compact", "touchscreen"]
    appliances: list[Appliance] = Field(default_factory=list, max_length=MAX_APPLIANCE_COUNT)
    cart_overrides: list[CartOverride] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    measured_lengths_m: DerivedRecord[CableLengthM] = Field(default_factory=dict)
    layout_positions: DerivedRecord[LayoutPosition] = Field(default_factory=dict)
    part_choices: PartChoices = Field(default_factory=PartChoices)
    completed_steps: DerivedRecord[StepFingerprint] = Field(default_factory=dict)

    @field_validator("off_grid_days")
    @classmethod
    def check_within_trip(cls, off_grid_days: int, info: ValidationInfo) -> int:
        trip_days = info.data.get("trip_days", MAX_TRIP_DAYS)
        if off_grid_days > trip_days:
            raise ValueError(f"must not exceed tripDays ({trip_days}), got {off_grid_days}")
        return off_grid_days

    @field_validator("appliances")
    @classmethod
    def check_unique_ids(cls, appliances: list[Appliance]) -> list[Appliance]:
        for appliance_id, count in Counter(appliance.id for appliance in appliances).items():
            if count > 1:
                raise ValueError(f"ids must be unique, got {appliance_id!r} {count} times")
        return appliances
