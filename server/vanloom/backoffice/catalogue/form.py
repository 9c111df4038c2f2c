"""The product form holds text as staff typed it, so that a refused form loses nothing."""

import re
from dataclasses import dataclass
from decimal import Decimal
from itertools import zip_longest

from pydantic import BaseModel, Field

from vanloom.catalogue.editing import ProductEdit, describe_pricing
from vanloom.catalogue.schemas import BulkTier, CatalogueItem
from vanloom.orders.schemas import MAX_LINE_QTY
from vanloom.projects.schemas.fields import Count

TIER_ROW_COUNT = 3
GROUPED_NUMBER_PATTERN = re.compile(r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]{1,2})?")
PLAIN_NUMBER_PATTERN = re.compile(r"[0-9]+|[0-9]*[.,][0-9]{1,2}")


@dataclass(frozen=True)
class NumberRule:
    minimum: Decimal | int
    maximum: int
    is_integer: bool

    @property
    def message(self) -> str:
        bounds = f"from {self.minimum} to {self.maximum:,}"
        if self.is_integer:
            return f"Enter a whole number {bounds}."
        return f"Enter a number {bounds}, with up to two decimals."


PRICE_RULE = NumberRule(Decimal("0.01"), 100_000, is_integer=False)
STOCK_RULE = NumberRule(0, 1_000_000, is_integer=True)
TIER_QTY_RULE = NumberRule(2, MAX_LINE_QTY, is_integer=True)
TIER_PCT_RULE = NumberRule(Decimal("0.01"), 90, is_integer=False)


class InvalidFormError(Exception):
    def __init__(self, errors: dict[str, str]) -> None:
        self.errors = errors


class ProductForm(BaseModel):
    price: str = ""
    stock: str = ""
    tier_qty: list[str] = Field(default_factory=list, max_length=TIER_ROW_COUNT)
    tier_pct: list[str] = Field(default_factory=list, max_length=TIER_ROW_COUNT)
    # What the page showed when it was opened.
    original_stock: Count
    original_pricing: str


def build_product_form(item: CatalogueItem) -> ProductForm:
    return ProductForm(
        price=f"{item.unit_price_pence / 100:.2f}",
        stock=str(item.stock),
        tier_qty=[str(tier.min_qty) for tier in item.bulk_tiers],
        tier_pct=[f"{tier.pct:g}" for tier in item.bulk_tiers],
        original_stock=item.stock,
        original_pricing=describe_pricing(item.unit_price_pence, item.bulk_tiers),
    )


def rebase_product_form(form: ProductForm, edit: ProductEdit, item: CatalogueItem) -> ProductForm:
    """After a conflict, keep the edited fields and take the others from the current `item`."""
    edited_fields: set[str] = set()
    if edit.stock != edit.original_stock:
        edited_fields |= {"stock"}
    if describe_pricing(edit.unit_price_pence, edit.bulk_tiers) != edit.original_pricing:
        edited_fields |= {"price", "tier_qty", "tier_pct"}
    return build_product_form(item).model_copy(update=form.model_dump(include=edited_fields))


def parse_product_form(form: ProductForm) -> ProductEdit:
    errors: dict[str, str] = {}
    price = _parse_field(form.price, PRICE_RULE, "price", errors)
    stock = _parse_field(form.stock, STOCK_RULE, "stock", errors)
    bulk_tiers = _parse_tiers(form, errors)
    if errors:
        raise InvalidFormError(errors)
    return ProductEdit(
        unit_price_pence=int(price * 100),
        bulk_tiers=bulk_tiers,
        stock=int(stock),
        original_stock=form.original_stock,
        original_pricing=form.original_pricing,
    )


def _parse_tiers(form: ProductForm, errors: dict[str, str]) -> list[BulkTier]:
    pct_by_qty: dict[int, float] = {}
    rows = zip_longest(form.tier_qty, form.tier_pct, fillvalue="")
    for index, (qty_text, pct_text) in enumerate(rows):
        if not (qty_text + pct_text).strip():
            continue
        qty = int(_parse_field(qty_text, TIER_QTY_RULE, f"tier_qty_{index}", errors))
        if qty in pct_by_qty:
            errors.setdefault(f"tier_qty_{index}", "Another discount has this quantity.")
        pct_by_qty[qty] = float(_parse_field(pct_text, TIER_PCT_RULE, f"tier_pct_{index}", errors))
    return [BulkTier(min_qty=qty, pct=pct) for qty, pct in sorted(pct_by_qty.items())]


def _parse_field(text: str, rule: NumberRule, field_id: str, errors: dict[str, str]) -> Decimal:
    """Return 0 for an invalid field, after adding its message to `errors`."""
    value = _parse_number(text.strip().removeprefix("£").removesuffix("%").strip())
    is_in_range = value is not None and rule.minimum <= value <= rule.maximum
    if value is None or not is_in_range or (rule.is_integer and value % 1):
        errors[field_id] = rule.message
        return Decimal(0)
    return value


def _parse_number(text: str) -> Decimal | None:
    if GROUPED_NUMBER_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", ""))
    if PLAIN_NUMBER_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    return None
