import pytest

from tests.support.catalogue import FUSE_PRICE_PENCE, FUSE_SKU, get_product, update_product
from tests.support.orders import (
    create_authorised_order,
    create_paid_order,
    create_pending_order,
    list_orders,
    post_cancel,
    post_charge,
    raise_timeout,
    run_after_next_call,
)
from tests.support.responses import get_error


def test_accepted_card_pays_the_order(buyer, gateway):
    order = post_charge(buyer, create_authorised_order(buyer, gateway)).json()

    assert (order["status"], order["paymentUrl"]) == ("paid", None)
    assert gateway.get_balance_pence() == order["totalPence"]


def test_declined_amount_fails_the_order(buyer, gateway):
    gateway.declined_amount_pence = FUSE_PRICE_PENCE

    order = post_charge(buyer, create_authorised_order(buyer, gateway)).json()

    assert (order["status"], order["failureReason"]) == ("failed", "declined")
    assert gateway.get_balance_pence() == 0


def test_cancelling_fails_the_order(buyer):
    order = post_cancel(buyer, create_pending_order(buyer)).json()

    assert (order["status"], order["failureReason"]) == ("failed", "cancelled")


@pytest.mark.parametrize("post_request", [post_cancel, post_charge])
def test_repeated_failure_releases_the_stock_once(buyer, database, post_request):
    update_product(database, FUSE_SKU, stock=5)
    order = create_pending_order(buyer)

    post_request(buyer, order).raise_for_status()
    post_request(buyer, order).raise_for_status()

    assert get_product(database, FUSE_SKU).stock == 5


def test_cancelled_order_cannot_be_charged(buyer, gateway):
    order = create_authorised_order(buyer, gateway)
    post_cancel(buyer, order)

    assert post_charge(buyer, order).json()["status"] == "failed"
    assert gateway.get_balance_pence() == 0


def test_paid_order_cannot_be_cancelled(buyer, gateway):
    response = post_cancel(buyer, create_paid_order(buyer, gateway))

    assert get_error(response) == (409, "charge_started")


def test_retry_after_a_failure_is_a_new_order(buyer, gateway):
    post_cancel(buyer, create_pending_order(buyer))

    create_paid_order(buyer, gateway)

    assert [order["status"] for order in list_orders(buyer)] == ["paid", "failed"]


def test_gateway_timeout_leaves_the_order_pending(buyer, gateway):
    run_after_next_call(gateway, "charge", raise_timeout)

    order = post_charge(buyer, create_authorised_order(buyer, gateway)).json()

    assert (order["status"], order["isCharging"]) == ("pending", True)


def test_repeating_the_charge_after_a_timeout_stores_its_result(buyer, gateway):
    order = create_authorised_order(buyer, gateway)
    run_after_next_call(gateway, "charge", raise_timeout)
    post_charge(buyer, order)

    assert post_charge(buyer, order).json()["status"] == "paid"


@pytest.mark.parametrize("method_name", ["create_card_session", "charge"])
def test_holds_no_connection_during_a_gateway_call(app, buyer, gateway, method_name):
    connection_counts = []
    pool = app.state.engine.pool
    run_after_next_call(gateway, method_name, lambda: connection_counts.append(pool.checkedout()))

    create_paid_order(buyer, gateway)

    assert connection_counts == [0]
