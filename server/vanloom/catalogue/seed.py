import json
from pathlib import Path

from vanloom.catalogue.schemas import CatalogueResponse

SEED_DIRECTORY = Path(__file__).parent / "seed_data"


def load_seed_catalogue() -> CatalogueResponse:
    items = [
        item for path in SEED_DIRECTORY.glob("*.json") for item in json.loads(path.read_bytes())
    ]
    items.sort(key=lambda item: (item["category"], item["ratingValue"], item["sku"]))
    return CatalogueResponse.model_validate({"items": items})
