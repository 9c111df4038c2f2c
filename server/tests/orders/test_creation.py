import pytest
from sqlalchemy import event

from tests.support.catalogue import (
    FUSE_PRICE_PENCE,
    FUSE_SKU,
    get_product,
    get_seed_items,
    update_product,
)
from tests.support.orders import (
    build_line,
    build_order_request,
    create_paid_order,
    create_pending_order,
    fetch_order,
    list_orders,
    post_order,
    raise_timeout,
    replace_cables,
    run_after_next_call,
)
from tests.support.projects import PROJECT_URL, build_cable
from tests.support.responses import get_error


@pytest.mark.parametrize("kit_option", ["none", "madeToMeasure", "raw"])
def test_creates_a_pending_order_from_the_required_fields(buyer, kit_option):
    address = {"line1": "1 High Street", "city": "Leeds", "postcode": "LS1 4DY", "country": "GB"}

    response = post_order(buyer, kitOption=kit_option, address=address)

    order = response.json()
    assert (response.status_code, order["status"]) == (201, "pending")
    assert order["paymentUrl"] == f"http://testserver/dev/pay/{order['id']}"


def test_reserves_stock(buyer, database):
    update_product(database, FUSE_SKU, stock=5)

    create_pending_order(buyer, lines=[build_line(qty=2)])

    assert get_product(database, FUSE_SKU).stock == 3


def test_refuses_more_than_the_stock(buyer, database):
    update_product(database, FUSE_SKU, stock=1)

    response = post_order(buyer, lines=[build_line(qty=2)])

    assert get_error(response) == (409, "out_of_stock")
    assert list_orders(buyer) == []


@pytest.mark.parametrize("client_total_pence", [0, FUSE_PRICE_PENCE - 1, FUSE_PRICE_PENCE + 1])
def test_refuses_a_total_that_differs_from_its_own(buyer, client_total_pence):
    error = post_order(buyer, expectedTotalPence=client_total_pence).json()

    assert (error["code"], error["totalPence"]) == ("price_changed", FUSE_PRICE_PENCE)
    assert list_orders(buyer) == []


def test_prices_an_order_without_an_expected_total(buyer):
    response = buyer.post("/orders", json=build_order_request())

    assert (response.status_code, response.json()["totalPence"]) == (201, FUSE_PRICE_PENCE)


def test_charges_its_own_total_whatever_prices_the_client_sends(buyer, gateway):
    line = build_line() | {"unitPricePence": 1, "totalPence": 1}

    create_paid_order(buyer, gateway, lines=[line], totalPence=1)

    assert gateway.get_balance_pence() == FUSE_PRICE_PENCE


@pytest.mark.parametrize("sku", ["UNKNOWN", "VL-CABLE-2.5-RD"])
def test_refuses_an_item_that_is_not_sold_alone(buyer, sku):
    error = post_order(buyer, lines=[build_line(sku)]).json()

    assert (error["code"], error["skus"]) == ("item_unavailable", [sku])


def test_refuses_an_empty_order(buyer):
    assert post_order(buyer, lines=[]).json()["code"] == "empty_order"


def test_returns_the_first_order_for_a_repeated_key(buyer, gateway):
    order = create_paid_order(buyer, gateway, idempotency_key="key-1")

    assert post_order(buyer, idempotency_key="key-1").json() == order


def test_refuses_a_key_reused_with_another_body(buyer):
    create_pending_order(buyer, idempotency_key="key-1")

    response = post_order(buyer, idempotency_key="key-1", lines=[build_line(qty=2)])

    assert response.json()["code"] == "idempotency_key_reused"


def test_refuses_a_second_pending_order_for_a_project(buyer):
    order = create_pending_order(buyer)

    error = post_order(buyer).json()

    assert (error["code"], error["orderId"]) == ("order_pending", order["id"])


def test_passes_the_return_url_to_the_gateway(buyer, gateway):
    order = create_pending_order(buyer, returnUrl="vanloom://payment-return")

    assert gateway.find_payment(order["id"]).return_url == "vanloom://payment-return"


@pytest.mark.parametrize(
    "return_url",
    ["https://example.com", "javascript:alert(1)//vanloom://", "vanloom://a\r\nSet-Cookie: b"],
)
def test_refuses_a_return_url_outside_the_app(buyer, return_url):
    assert post_order(buyer, returnUrl=return_url).json()["code"] == "invalid_return_url"


def test_returns_503_without_a_gateway(app, buyer):
    app.state.payment_gateway = None

    response = post_order(buyer)

    assert get_error(response) == (503, "ordering_unavailable")
    assert list_orders(buyer) == []


def test_fails_the_order_when_the_card_page_cannot_open(buyer, gateway):
    run_after_next_call(gateway, "create_card_session", raise_timeout)

    response = post_order(buyer)

    assert response.status_code == 503
    assert [order["failureReason"] for order in list_orders(buyer)] == ["unavailable"]


def test_refuses_a_deleted_project(buyer):
    buyer.delete(PROJECT_URL)

    assert post_order(buyer).status_code == 410


def test_later_edits_leave_the_order_as_it_was(buyer, database, gateway):
    order = create_paid_order(buyer, gateway, kitOption="madeToMeasure")

    update_product(database, FUSE_SKU, unit_price_pence=999, name="Renamed")
    replace_cables(buyer, build_cable(lengthM=20), build_cable(id="added"))

    assert fetch_order(buyer, order) == order


def test_deleting_the_project_keeps_its_orders(buyer, gateway):
    order = create_paid_order(buyer, gateway)

    buyer.delete(PROJECT_URL)

    assert list_orders(buyer) == [order]


def test_query_count_does_not_grow_with_the_line_count(app, buyer, gateway):
    lines = [build_line(item.sku) for item in get_seed_items() if not item.kit_only]
    statements = []
    event.listen(app.state.engine, "before_cursor_execute", lambda *call: statements.append(call))

    def count_queries(line_count):
        statements.clear()
        create_paid_order(buyer, gateway, lines=lines[:line_count], kitOption="raw")
        return len(statements)

    assert count_queries(1) == count_queries(150)
