from collections.abc import Iterable
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ColumnElement, Row, Text, any_, literal, select
from sqlalchemy.orm import Session

from vanloom.catalogue.models import Product
from vanloom.catalogue.schemas import CatalogueItem

IMAGE_PATH = "/catalogue/images/{image_key}"
PRICE_FIELD = "unitPricePence"

_item_adapter: TypeAdapter[CatalogueItem] = TypeAdapter(CatalogueItem)


def load_items(session: Session, *criteria: ColumnElement[bool]) -> list[CatalogueItem]:
    """Load the active items that meet `criteria`."""
    rows = session.execute(select(Product.__table__).where(Product.is_active, *criteria))
    return sort_items(_build_item(row) for row in rows)


def sort_items(items: Iterable[CatalogueItem]) -> list[CatalogueItem]:
    return sorted(items, key=lambda item: (item.category, item.rating_value, item.sku))


def match_skus(skus: Iterable[str]) -> ColumnElement[bool]:
    """One array parameter, so that the statement is the same for any number of SKUs."""
    return Product.sku == any_(literal(list(skus), ARRAY(Text)))


def _build_item(row: Row[Any]) -> CatalogueItem:
    fields = row.details | row._asdict()
    if row.image_key:
        fields["image_url"] = IMAGE_PATH.format(image_key=row.image_key)
    if row.is_price_verified and PRICE_FIELD in fields["unverifiedFields"]:
        fields["unverifiedFields"].remove(PRICE_FIELD)
    return _item_adapter.validate_python(fields)
