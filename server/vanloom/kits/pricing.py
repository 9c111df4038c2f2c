import math
from collections import defaultdict
from decimal import Decimal

from vanloom.catalogue.pricing import price_line
from vanloom.catalogue.queries import sort_items
from vanloom.catalogue.schemas import CatalogueItem
from vanloom.kits.materials import CableMaterials
from vanloom.kits.schemas import Kit, KitMaterial, KitType

# Rounded up, so that a raw kit has at least one spare of each fitting.
SPARE_FITTING_RATIO = Decimal("0.1")


def build_kit(kit_type: KitType, selections: list[CableMaterials]) -> Kit:
    items_by_sku: dict[str, CatalogueItem] = {}
    qty_by_sku: dict[str, Decimal] = defaultdict(Decimal)
    for selection in selections:
        for item, qty in _list_usage(kit_type, selection):
            items_by_sku[item.sku] = item
            qty_by_sku[item.sku] += qty * selection.cable.conductor_count
    materials = [
        _price_material(kit_type, item, qty_by_sku[item.sku])
        for item in sort_items(items_by_sku.values())
    ]
    return Kit(cables=[selection.cable for selection in selections], materials=materials)


def _list_usage(
    kit_type: KitType, selection: CableMaterials
) -> list[tuple[CatalogueItem, Decimal]]:
    services = selection.services if kit_type == "madeToMeasure" else []
    pieces = [(item, Decimal(1)) for item in selection.fittings + services]
    return [(selection.cable_item, Decimal(str(selection.cable.length_m))), *pieces]


def _price_material(kit_type: KitType, item: CatalogueItem, exact_qty: Decimal) -> KitMaterial:
    qty = exact_qty if kit_type == "madeToMeasure" else _calculate_raw_qty(item, exact_qty)
    price = price_line(item.unit_price_pence, qty, item.bulk_tiers)
    return KitMaterial(
        sku=item.sku,
        name=item.name,
        category=item.category,
        qty=float(qty),
        total_pence=price.total_pence,
    )


def _calculate_raw_qty(item: CatalogueItem, exact_qty: Decimal) -> Decimal:
    spare_qty = 0 if item.category == "cable" else exact_qty * SPARE_FITTING_RATIO
    return Decimal(math.ceil(exact_qty + spare_qty))
