"""The changes that staff make to a product."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from vanloom.audit.models import AuditEntry
from vanloom.catalogue.models import Product
from vanloom.catalogue.schemas import BulkTier
from vanloom.formatting import format_pence


@dataclass(frozen=True, kw_only=True)
class ProductEdit:
    unit_price_pence: int
    bulk_tiers: list[BulkTier]
    stock: int
    # The values when the form was opened. They tell an edited field from a stale one, so that
    # saving never undoes a colleague's change or an order's reservation.
    original_stock: int
    original_pricing: str


class EditConflictError(Exception):
    """The product changed while the form was open. The message is written for staff."""


def describe_pricing(unit_price_pence: int, bulk_tiers: list[BulkTier]) -> str:
    discounts = (f"{tier.pct:g}% off {tier.min_qty}+" for tier in bulk_tiers)
    return ", ".join((format_pence(unit_price_pence), *discounts))


def edit_product(session: Session, sku: str, edit: ProductEdit, staff_id: str) -> None:
    product = session.get_one(Product, sku, with_for_update=True)
    details_by_action = {
        "Price changed": _apply_pricing(product, edit),
        "Stock changed": _apply_stock(product, edit),
    }
    session.add_all(
        AuditEntry(sku=sku, action=action, detail=detail, actor_id=staff_id)
        for action, detail in details_by_action.items()
        if detail
    )


def set_product_image(session: Session, sku: str, image_key: str | None, staff_id: str) -> None:
    session.get_one(Product, sku).image_key = image_key
    action = "Photo uploaded" if image_key else "Photo removed"
    session.add(AuditEntry(sku=sku, action=action, actor_id=staff_id))


def _apply_pricing(product: Product, edit: ProductEdit) -> str | None:
    stored_tiers = [BulkTier(**tier) for tier in product.bulk_tiers]
    old_pricing = describe_pricing(product.unit_price_pence, stored_tiers)
    new_pricing = describe_pricing(edit.unit_price_pence, edit.bulk_tiers)
    if new_pricing in (old_pricing, edit.original_pricing):
        return None
    if old_pricing != edit.original_pricing:
        raise EditConflictError(f"Someone else has just changed the price to {old_pricing}.")
    if edit.unit_price_pence != product.unit_price_pence:
        product.is_price_verified = True
    product.unit_price_pence = edit.unit_price_pence
    product.bulk_tiers = [tier.model_dump() for tier in edit.bulk_tiers]
    return f"{old_pricing} → {new_pricing}"


def _apply_stock(product: Product, edit: ProductEdit) -> str | None:
    if edit.stock in (product.stock, edit.original_stock):
        return None
    if product.stock != edit.original_stock:
        raise EditConflictError(f"The stock has just changed to {product.stock:,}.")
    product.stock = edit.stock
    return f"{edit.original_stock:,} → {edit.stock:,}"
