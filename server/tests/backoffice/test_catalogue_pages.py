import pytest

from tests.support.back_office import post_form
from tests.support.catalogue import FUSE_SKU, fetch_item, get_seed_items, update_product
from tests.support.html import get_input_value, list_row_titles
from tests.support.images import build_image
from vanloom.middleware.body_limit import BYTES_PER_MB

PRODUCT_PATH = f"/catalogue/{FUSE_SKU}"
UNCHANGED_FIELDS = {
    "price": "0.40",
    "stock": "50",
    "tier_qty": ["10", "", ""],
    "tier_pct": ["10", "", ""],
    "original_stock": "50",
    "original_pricing": "£0.40, 10% off 10+",
}


@pytest.fixture(autouse=True)
def set_stock(database, catalogue):
    update_product(database, FUSE_SKU, stock=50)


def save_product(browser, **fields):
    return post_form(browser, PRODUCT_PATH, **(UNCHANGED_FIELDS | fields))


def upload_photo(browser, content):
    return post_form(browser, f"{PRODUCT_PATH}/photo", {"photo": ("a.png", content, "image/png")})


def test_searches_by_words_in_any_sequence(staff_browser):
    response = staff_browser.get("/catalogue?search=10a+BLADE&category=fuse")

    assert list_row_titles(response) == ["ATOF blade fuse 10A"]


def test_filters_by_low_stock(staff_browser, database):
    update_product(database, FUSE_SKU, stock=2)

    assert list_row_titles(staff_browser.get("/catalogue?show=low-stock")) == [
        "ATOF blade fuse 10A"
    ]


def test_marks_each_unverified_figure_in_every_category(staff_browser):
    for item in {item.category: item for item in get_seed_items()}.values():
        html = staff_browser.get(f"/catalogue/{item.sku}").text

        mark_count = html.count(">Unverified<") + html.count(">Sample price<")
        assert mark_count == len(item.unverified_fields), item.sku


@pytest.mark.parametrize(
    ("text", "expected_pence"),
    [("1.15", 115), ("2,5", 250), (" £1,200 ", 120_000), ("1,200.50", 120_050), (".5", 50)],
)
def test_saves_a_price_as_people_type_it(staff_browser, client, text, expected_pence):
    save_product(staff_browser, price=text)

    assert fetch_item(client, FUSE_SKU)["unitPricePence"] == expected_pence


def test_edited_price_is_no_longer_unverified(staff_browser, client):
    save_product(staff_browser, price="0.55")

    assert "unitPricePence" not in fetch_item(client, FUSE_SKU)["unverifiedFields"]


def test_saves_the_stock(staff_browser, client):
    save_product(staff_browser, stock="1,200")

    assert fetch_item(client, FUSE_SKU)["stock"] == 1200


def test_saves_bulk_tiers_in_quantity_order(staff_browser, client):
    save_product(staff_browser, tier_qty=["50", "", "5"], tier_pct=["12,5%", "", "2"])

    expected_tiers = [{"minQty": 5, "pct": 2}, {"minQty": 50, "pct": 12.5}]
    assert fetch_item(client, FUSE_SKU)["bulkTiers"] == expected_tiers


def test_records_the_old_and_new_values(staff_browser):
    assert "50 → 75" in save_product(staff_browser, stock="75").text


@pytest.mark.parametrize(
    ("fields", "expected_field_id"),
    [
        ({"price": ""}, "price"),
        ({"price": "0"}, "price"),
        ({"price": "1.234"}, "price"),
        ({"price": "NaN"}, "price"),
        ({"stock": "-1"}, "stock"),
        ({"stock": "2.5"}, "stock"),
        ({"tier_pct": ["100"]}, "tier_pct_0"),
        ({"tier_qty": ["10", "20"]}, "tier_pct_1"),
        ({"tier_qty": ["10", "10"], "tier_pct": ["5", "6"]}, "tier_qty_1"),
    ],
)
def test_refuses_an_invalid_value_beside_its_field(
    staff_browser, client, fields, expected_field_id
):
    expected_item = fetch_item(client, FUSE_SKU)

    response = save_product(staff_browser, **fields)

    assert f'id="{expected_field_id}-error"' in response.text
    assert fetch_item(client, FUSE_SKU) == expected_item


def test_refused_form_keeps_the_typed_text(staff_browser):
    response = save_product(staff_browser, price="abc", stock="75")

    assert (get_input_value(response, "price"), get_input_value(response, "stock")) == ("abc", "75")


def test_saving_a_price_keeps_stock_reserved_meanwhile(staff_browser, client, database):
    update_product(database, FUSE_SKU, stock=48)

    save_product(staff_browser, price="0.55").raise_for_status()

    assert fetch_item(client, FUSE_SKU)["stock"] == 48


@pytest.mark.parametrize(
    ("stored_values", "fields", "expected_message"),
    [
        ({"stock": 48}, {"stock": "75"}, "stock has just changed to 48"),
        ({"unit_price_pence": 45}, {"price": "0.55"}, "changed the price to £0.45"),
    ],
)
def test_reports_a_conflicting_edit(
    staff_browser, database, stored_values, fields, expected_message
):
    update_product(database, FUSE_SKU, **stored_values)

    assert expected_message in save_product(staff_browser, **fields).text


def test_form_after_a_conflict_has_the_edit_and_the_current_values(staff_browser, database):
    update_product(database, FUSE_SKU, stock=48, unit_price_pence=45)

    response = save_product(staff_browser, stock="75")

    values = [get_input_value(response, name) for name in ("stock", "original_stock", "price")]
    assert values == ["75", "48", "0.45"]


def test_uploaded_photo_is_served_to_the_app(staff_browser, anonymous_client):
    upload_photo(staff_browser, build_image())

    response = anonymous_client.get(fetch_item(anonymous_client, FUSE_SKU)["imageUrl"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/webp")


def test_removes_a_photo(staff_browser, client):
    upload_photo(staff_browser, build_image())

    post_form(staff_browser, f"{PRODUCT_PATH}/photo/remove")

    assert fetch_item(client, FUSE_SKU)["imageUrl"] is None


def test_refuses_an_upload_that_is_not_an_image(staff_browser):
    response = upload_photo(staff_browser, b"%PDF-1.7")

    assert response.status_code == 422
    assert "not a JPEG, PNG or WebP image" in response.text


def test_accepts_an_upload_at_the_size_limit(staff_browser):
    assert upload_photo(staff_browser, build_image().ljust(5 * BYTES_PER_MB)).status_code == 200


def test_refuses_an_upload_above_the_size_limit(staff_browser):
    response = upload_photo(staff_browser, build_image().ljust(6 * BYTES_PER_MB))

    assert response.status_code == 413
    assert "5 MB" in response.text
