"""Mirrors the app's src/engine/project/appliance.schema.ts."""

from typing import Annotated, Literal

from pydantic import Field

from vanloom.schemas import Identifier, Name, Schema

CircuitCurrentA = Annotated[float, Field(ge=0, le=600)]


class Appliance(Schema):
    id: Identifier
    name: Name
    watts: float = Field(ge=1, le=5000)
    kind: Literal["DC", "AC"]
    hours_per_day: float = Field(ge=0, le=24)
    enabled: bool
    custom: bool = False
    surge_factor: float = Field(default=1, ge=1, le=10)
    qty: int = Field(default=1, ge=1, le=99)
    hookup_only: bool = False
    mutually_exclusive: bool | None = None
    circuit_current_a: CircuitCurrentA | None = None
    circuit_fuse_a: CircuitCurrentA | None = None
