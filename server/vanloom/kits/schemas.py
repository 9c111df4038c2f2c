from typing import Literal

from vanloom.catalogue.specifications.kit_materials import CableColour, CableType
from vanloom.projects.schemas.plan import Termination
from vanloom.schemas import Schema

KitType = Literal["madeToMeasure", "raw"]
KitOption = Literal["none", KitType]
KitRefusalCode = Literal[
    "kit_needs_component",
    "kit_has_no_cables",
    "kit_already_ordered",
    "kit_has_red_run",
    "kit_fuse_too_large",
    "kit_material_unavailable",
]

KIT_NAMES: dict[KitOption, str] = {
    "madeToMeasure": "Made-to-measure kit",
    "raw": "Raw-materials kit",
}


class KitRefusal(Schema):
    code: KitRefusalCode
    message: str
    """Written for the builder. Names no gauge or fuse, as the schematic may be locked."""


class KitCable(Schema):
    """A cable as the workshop makes it, with every default filled in."""

    id: str
    label: str
    from_name: str
    to_name: str
    cable_type: CableType
    colour: CableColour | None
    gauge_mm2: float
    conductor_count: int
    length_m: float
    fuse_a: float | None
    from_termination: Termination
    to_termination: Termination
    has_default_termination: bool


class KitMaterial(Schema):
    sku: str
    name: str
    category: str
    qty: float
    """Metres for cable, otherwise a whole number of pieces."""
    total_pence: int


class Kit(Schema):
    cables: list[KitCable]
    materials: list[KitMaterial]

    @property
    def total_pence(self) -> int:
        return sum(material.total_pence for material in self.materials)


EMPTY_KIT = Kit(cables=[], materials=[])
