import pytest

from tests.support.html import list_row_titles
from tests.support.orders import build_address, create_paid_order, create_pending_order, ship_order
from tests.support.projects import put_project
from vanloom.backoffice import paging


def search_orders(browser, search_text):
    return list_row_titles(browser.get("/orders", params={"status": "all", "search": search_text}))


@pytest.fixture
def order(buyer, other_client, database, gateway):
    """A shipped order, beside another buyer's order that no search here matches."""
    put_project(other_client, "second")
    create_pending_order(other_client, projectId="second")
    address = build_address(recipientName="Siân O'Neill-Rees", postcode="LL55 4TY")
    order = create_paid_order(buyer, gateway, address=address)
    ship_order(database, order)
    return order


def test_opens_on_the_orders_to_ship_oldest_first(staff_browser, buyer, gateway, order):
    paid_orders = [create_paid_order(buyer, gateway) for _ in range(2)]

    assert list_row_titles(staff_browser.get("/orders")) == [paid["number"] for paid in paid_orders]


def test_filters_by_status(staff_browser, order):
    assert list_row_titles(staff_browser.get("/orders?status=shipped")) == [order["number"]]


@pytest.mark.parametrize(
    "search_text",
    [
        "siân",
        "O’Neill",
        "rees",
        "ll55 4ty",
        "LL554TY",
        "AB123456789GB",
        "5678",
        " Owner@Example.com",
    ],
)
def test_searches_by_name_postcode_tracking_or_email(staff_browser, order, search_text):
    assert search_orders(staff_browser, search_text) == [order["number"]]


@pytest.mark.parametrize("prefix", ["VL-", "vl", "#", ""])
def test_searches_by_order_number(staff_browser, order, prefix):
    assert search_orders(staff_browser, order["number"].replace("VL-", prefix)) == [order["number"]]


@pytest.mark.parametrize("search_text", ["%", "%@%", "' OR 1=1 --", "!x | (y:*", "9" * 30, "\\"])
def test_treats_query_syntax_as_text(staff_browser, order, search_text):
    assert search_orders(staff_browser, search_text) == []


def test_pages_through_the_queue(staff_browser, buyer, gateway, monkeypatch):
    monkeypatch.setattr(paging, "PAGE_SIZE", 2)
    numbers = [create_paid_order(buyer, gateway)["number"] for _ in range(3)]

    pages = [staff_browser.get("/orders", params={"page": number}) for number in (1, 2)]

    assert [list_row_titles(page) for page in pages] == [numbers[:2], numbers[2:]]
    assert ['rel="next"' in page.text for page in pages] == [True, False]
