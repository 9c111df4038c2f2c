from enum import StrEnum
from typing import Literal

from vanloom.catalogue.specifications.common import Stud
from vanloom.schemas import Schema


class CableType(StrEnum):
    SINGLE_CORE = "singleCore"
    PV = "pv"
    THREE_CORE_FLEX = "threeCoreFlex"


class CableColour(StrEnum):
    RED = "red"
    BLACK = "black"
    GREEN_YELLOW = "greenYellow"


class TerminationKind(StrEnum):
    LUG = "lug"
    FERRULE = "ferrule"
    REDUCING_PIN = "reducingPin"
    MC4 = "mc4"
    BUTT_SPLICE = "buttSplice"
    PLUG = "plug"


class CableSpecifications(Schema):
    """Priced, weighed and stocked per metre."""

    cable_type: CableType
    gauge_mm2: float
    colour: CableColour | None = None
    ampacity_a: int


class TerminationSpecifications(Schema):
    """A null `gauge_mm2` fits every gauge."""

    kind: TerminationKind
    gauge_mm2: float | None = None
    stud: Stud | None = None


class HeatShrinkSpecifications(Schema):
    """One sleeve for one cable end."""

    colour: CableColour
    max_gauge_mm2: float


class KitServiceSpecifications(Schema):
    """Charged once per made-to-measure cable."""

    service_type: Literal["label", "assembly"]
    max_gauge_mm2: float
