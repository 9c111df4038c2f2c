"""Finds the catalogue items from which a cable is made."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import TypeVar

from vanloom.catalogue.schemas import (
    CableItem,
    CatalogueItem,
    HeatShrinkItem,
    KitServiceItem,
    TerminationItem,
)
from vanloom.catalogue.specifications.kit_materials import CableColour, CableType
from vanloom.kits.errors import KitRefusedError
from vanloom.kits.schemas import KitCable

FLEX_CORE_COUNT = 3
# A connector has its own insulation, and takes all of a cable's cores.
CONNECTOR_KINDS = ("mc4", "plug")

ItemT = TypeVar("ItemT")
# Items of one variant, by the largest gauge that each fits.
GaugeTable = dict[float, ItemT]
Variant = tuple[str, str | None]


@dataclass(frozen=True)
class CableMaterials:
    """The lists hold one entry per piece, for one of the cable's parallel conductors."""

    cable: KitCable
    cable_item: CableItem
    fittings: list[CatalogueItem]
    services: list[CatalogueItem]


class MaterialIndex:
    def __init__(self, items: Iterable[CatalogueItem]) -> None:
        self._cables: dict[Variant, GaugeTable[CableItem]] = defaultdict(dict)
        self._pieces: dict[Variant, GaugeTable[CatalogueItem]] = defaultdict(dict)
        for item in items:
            self._add_item(item)

    def select_materials(self, cable: KitCable) -> CableMaterials:
        """A gauge between two catalogue sizes gets the larger."""
        cable_item = _select_size(self._cables[cable.cable_type, cable.colour], cable)
        _check_fuse(cable, cable_item)
        cable = cable.model_copy(update={"gauge_mm2": cable_item.specifications.gauge_mm2})
        services = [_select_size(self._pieces[name, None], cable) for name in ("label", "assembly")]
        return CableMaterials(cable, cable_item, self._select_fittings(cable), services)

    def _select_fittings(self, cable: KitCable) -> list[CatalogueItem]:
        core_count = FLEX_CORE_COUNT if cable.cable_type is CableType.THREE_CORE_FLEX else 1
        sleeves = self._pieces["heatShrink", cable.colour or CableColour.BLACK]
        fittings = []
        for end in (cable.from_termination, cable.to_termination):
            stud = end.stud if end.kind == "lug" else None
            termination = _select_size(self._pieces[end.kind, stud], cable)
            if end.kind in CONNECTOR_KINDS:
                fittings.append(termination)
            else:
                fittings += [termination] * core_count + [_select_size(sleeves, cable)]
        return fittings

    def _add_item(self, item: CatalogueItem) -> None:
        match item:
            case CableItem(specifications=cable):
                self._cables[cable.cable_type, cable.colour][cable.gauge_mm2] = item
            case TerminationItem(specifications=end):
                self._pieces[end.kind, end.stud][end.gauge_mm2 or math.inf] = item
            case HeatShrinkItem(specifications=sleeve):
                self._pieces["heatShrink", sleeve.colour][sleeve.max_gauge_mm2] = item
            case KitServiceItem(specifications=service):
                self._pieces[service.service_type, None][service.max_gauge_mm2] = item


def _select_size(items_by_gauge: GaugeTable[ItemT], cable: KitCable) -> ItemT:
    fitting_gauges = [gauge for gauge in items_by_gauge if gauge >= cable.gauge_mm2]
    if not fitting_gauges:
        raise KitRefusedError(
            "kit_material_unavailable",
            f"We don’t stock the materials for the cable from {cable.from_name} to "
            f"{cable.to_name}.",
        )
    return items_by_gauge[min(fitting_gauges)]


def _check_fuse(cable: KitCable, cable_item: CableItem) -> None:
    ampacity_a = cable_item.specifications.ampacity_a * cable.conductor_count
    if cable.fuse_a is not None and cable.fuse_a > ampacity_a:
        raise KitRefusedError(
            "kit_fuse_too_large",
            f"The fuse is too large to protect the cable from {cable.from_name} to "
            f"{cable.to_name}.",
        )
