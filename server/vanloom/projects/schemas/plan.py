"""The results of the app's engine, uploaded with the project. The server never recomputes them."""

from typing import Literal

from pydantic import Field, NonNegativeFloat, PositiveFloat

from vanloom.projects.schemas.fields import CableLengthM, Count, DerivedText, Timestamp
from vanloom.schemas import Identifier, Schema

ConductorType = Literal["positive", "negative", "pv", "mains", "bond", "data"]
CableColour = Literal["red", "black", "greenYellow"]
TerminationKind = Literal["lug", "ferrule", "reducingPin", "mc4", "buttSplice", "plug"]
Stud = Literal["M4", "M5", "M6", "M8", "M10", "M12"]


class Sizing(Schema):
    daily_wh: NonNegativeFloat
    battery_ah: NonNegativeFloat
    solar_w: NonNegativeFloat
    dcdc_a: NonNegativeFloat
    inverter_w: NonNegativeFloat
    computed_at: Timestamp | None = None


class Termination(Schema):
    kind: TerminationKind
    stud: Stud | None = None


class Cable(Schema):
    id: DerivedText = ""
    label: DerivedText = ""
    from_node: DerivedText
    to_node: DerivedText
    from_name: DerivedText | None = None
    to_name: DerivedText | None = None
    conductor_type: ConductorType = "positive"
    colour: CableColour | None = None
    length_m: CableLengthM
    length_source: Literal["default", "layout", "measured"] = "default"
    current_a: NonNegativeFloat
    gauge_mm2: PositiveFloat | None
    """Null for a run with no valid gauge, and for a ready-made data lead."""
    conductor_count: int = Field(default=1, ge=1, le=10)
    """The number of parallel cables; 1 for a three-core flex."""
    fuse_a: NonNegativeFloat | None = None
    """The rating of the upstream fuse that protects this conductor."""
    status: Literal["ok", "noValidGauge"] = "ok"
    supplied: bool = False
    """True for a ready-made lead, which no kit contains."""
    from_termination: Termination | None = None
    to_termination: Termination | None = None


class CartLine(Schema):
    sku: Identifier
    qty: Count
