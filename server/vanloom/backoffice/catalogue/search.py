from collections.abc import Callable
from typing import Literal

from vanloom.catalogue.schemas import CatalogueItem

LOW_STOCK_THRESHOLD = 10

ItemFilter = Literal["all", "low-stock", "unverified", "no-photo"]
PREDICATES: dict[ItemFilter, Callable[[CatalogueItem], bool]] = {
    "all": lambda _item: True,
    "low-stock": lambda item: item.stock <= LOW_STOCK_THRESHOLD,
    "unverified": lambda item: bool(item.unverified_fields),
    "no-photo": lambda item: item.image_url is None and not item.kit_only,
}


def search_items(
    items: list[CatalogueItem], search_text: str, category: str, item_filter: ItemFilter
) -> list[CatalogueItem]:
    """An empty `category` matches every item. Accessories and kit materials come last."""
    words = search_text.lower().split()
    matching_items = [
        item
        for item in items
        if category in ("", item.category)
        and PREDICATES[item_filter](item)
        and all(word in f"{item.sku} {item.name} {item.manufacturer}".lower() for word in words)
    ]
    return sorted(matching_items, key=lambda item: (item.kit_only, item.category == "accessory"))
