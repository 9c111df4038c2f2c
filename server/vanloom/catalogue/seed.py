import json
from pathlib import Path
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.catalogue.models import Product
from vanloom.catalogue.queries import PRICE_FIELD, sort_items
from vanloom.catalogue.schemas import CatalogueItem, CatalogueResponse
from vanloom.catalogue.stock import lock_stock

SEED_DIRECTORY = Path(__file__).parent / "seed_data"
COLUMN_FIELDS = {"sku", "category", "name", "kit_only", "unit_price_pence", "bulk_tiers", "stock"}
RESEEDED_COLUMNS = ("category", "name", "kit_only", "details", "is_active")


def load_seed_catalogue() -> CatalogueResponse:
    items = [
        item for path in SEED_DIRECTORY.glob("*.json") for item in json.loads(path.read_bytes())
    ]
    return CatalogueResponse(items=sort_items(CatalogueResponse(items=items).items))


def seed_catalogue(session: Session) -> None:
    """Add new items, refresh specifications and withdraw items that have left the seed files."""
    items = load_seed_catalogue().items
    lock_stock(session, session.scalars(select(Product.sku)))
    statement = insert(Product)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Product.sku],
            set_={name: statement.excluded[name] for name in RESEEDED_COLUMNS},
        ),
        [build_product_values(item) for item in items],
    )
    session.execute(
        update(Product)
        .where(Product.sku.not_in([item.sku for item in items]))
        .values(is_active=False)
    )


def build_product_values(item: CatalogueItem) -> dict[str, Any]:
    return {
        **{name: getattr(item, name) for name in COLUMN_FIELDS},
        "details": item.model_dump(exclude=COLUMN_FIELDS | {"image_url"}, exclude_none=True),
        "is_active": True,
        "is_price_verified": PRICE_FIELD not in item.unverified_fields,
    }
