"""Prices a request from the stored catalogue and project, for both quotes and orders."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from vanloom.catalogue.models import Product
from vanloom.catalogue.pricing import price_line
from vanloom.catalogue.queries import load_items, match_skus
from vanloom.catalogue.schemas import CatalogueItem
from vanloom.kits.cables import list_kit_cables, omit_ordered_cables
from vanloom.kits.errors import KitRefusedError
from vanloom.kits.materials import CableMaterials, MaterialIndex
from vanloom.orders.errors import ItemUnavailableError
from vanloom.orders.schemas import LineRequest, OrderLine, QuoteRequest
from vanloom.projects.models import Project
from vanloom.projects.queries import check_not_deleted, get_owned_project


@dataclass(frozen=True)
class Cart:
    project: Project
    lines: list[OrderLine]
    # The lines' items and every kit material.
    items: list[CatalogueItem]


@dataclass(frozen=True)
class KitContents:
    selections: list[CableMaterials]
    omitted_cable_count: int


def load_cart(session: Session, user_id: str, request: QuoteRequest) -> Cart:
    project = get_owned_project(session, user_id, request.project_id)
    check_not_deleted(project)
    items = load_items(session, Product.kit_only | match_skus(line.sku for line in request.lines))
    return Cart(project, _price_lines(request.lines, items), items)


def select_kit_contents(cart: Cart, request: QuoteRequest) -> KitContents:
    """Raise `KitRefusedError` if the cart cannot have a kit."""
    if not cart.lines and not cart.project.schematic_unlocked:
        raise KitRefusedError(
            "kit_needs_component", "Add any part to this order to get a wiring kit."
        )
    all_cables = list_kit_cables(cart.project)
    cables = all_cables
    if request.omit_ordered_cables:
        cables = omit_ordered_cables(all_cables, cart.project)
    index = MaterialIndex(cart.items)
    return KitContents(
        selections=[index.select_materials(cable) for cable in cables],
        omitted_cable_count=len(all_cables) - len(cables),
    )


def _price_lines(lines: list[LineRequest], items: list[CatalogueItem]) -> list[OrderLine]:
    parts_by_sku = {item.sku: item for item in items if not item.kit_only}
    if missing_skus := [line.sku for line in lines if line.sku not in parts_by_sku]:
        raise ItemUnavailableError(
            f"These SKUs are unknown, withdrawn or sold only in kits: {', '.join(missing_skus)}",
            skus=missing_skus,
        )
    return [_build_line(parts_by_sku[line.sku], line.qty) for line in lines]


def _build_line(item: CatalogueItem, qty: int) -> OrderLine:
    return OrderLine(
        sku=item.sku,
        name=item.name,
        category=item.category,
        qty=qty,
        pack_quantity=item.pack_quantity,
        unit_price_pence=item.unit_price_pence,
        **price_line(item.unit_price_pence, qty, item.bulk_tiers)._asdict(),
    )
