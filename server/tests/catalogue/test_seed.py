import json
import re

from sqlalchemy import insert

from tests.support.catalogue import (
    FUSE_SKU,
    fetch_item,
    get_product,
    get_seed_items,
    update_product,
)
from vanloom.catalogue.models import Product
from vanloom.catalogue.schemas import BulkTier
from vanloom.catalogue.seed import SEED_DIRECTORY, build_product_values, seed_catalogue


def run_seeding(database):
    with database.begin() as session:
        seed_catalogue(session)


def test_skus_are_unique():
    skus = [item.sku for item in get_seed_items()]

    assert len(skus) == len(set(skus))


def test_skus_need_no_escaping_in_a_url():
    assert [item.sku for item in get_seed_items() if not re.fullmatch(r"[\w.-]+", item.sku)] == []


def test_required_skus_exist():
    required_skus = {sku for item in get_seed_items() for sku in item.required_skus}

    assert required_skus <= {item.sku for item in get_seed_items()}


def test_seed_files_name_only_fields_of_the_schema():
    items_by_sku = {item.sku: item.model_dump() for item in get_seed_items()}

    for path in SEED_DIRECTORY.glob("*.json"):
        for record in json.loads(path.read_text()):
            item = items_by_sku[record["sku"]]
            names = {*record, *record["specifications"], *record["unverifiedFields"]}
            assert names <= {*item, *item["specifications"]}, record["sku"]


def test_every_fuse_has_ten_percent_off_ten():
    fuses = [item for item in get_seed_items() if item.category == "fuse"]

    assert all(BulkTier(min_qty=10, pct=10) in fuse.bulk_tiers for fuse in fuses)


def test_seeded_catalogue_equals_the_snapshot(database, anonymous_client):
    run_seeding(database)

    items = anonymous_client.get("/catalogue").json()["items"]

    assert items == [item.model_dump(mode="json") for item in get_seed_items()]


def test_reseeding_keeps_staff_edits(database, catalogue, client):
    edits = {"unit_price_pence": 55, "stock": 3, "bulk_tiers": [], "image_key": "photo.webp"}
    update_product(database, FUSE_SKU, is_price_verified=True, **edits)
    edited_item = fetch_item(client, FUSE_SKU)

    run_seeding(database)

    assert fetch_item(client, FUSE_SKU) == edited_item


def test_reseeding_refreshes_specifications(database, catalogue):
    expected_details = get_product(database, FUSE_SKU).details
    update_product(database, FUSE_SKU, details={})

    run_seeding(database)

    assert get_product(database, FUSE_SKU).details == expected_details


def test_reseeding_withdraws_an_item_that_has_left_the_seed_files(database, client):
    with database.begin() as session:
        session.execute(insert(Product), build_product_values(get_seed_items()[0]) | {"sku": "OLD"})

    run_seeding(database)

    assert fetch_item(client, "OLD") is None
