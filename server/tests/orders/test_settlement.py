import pytest

from tests.support.catalogue import FUSE_SKU, get_product, update_product
from tests.support.clock import advance_clock
from tests.support.orders import (
    create_authorised_order,
    create_paid_order,
    create_pending_order,
    fetch_order,
    list_orders,
    post_charge,
    raise_crash,
    raise_timeout,
    refund_order,
    run_after_next_call,
)
from tests.support.projects import put_project
from vanloom.orders.payment import start_charge
from vanloom.orders.settlement import CARD_ENTRY_TIMEOUT, GATEWAY_RETRY_DELAY, settle_stale_orders


@pytest.fixture
def settle_after(database, gateway, time_machine):
    def advance_and_settle(delay, gateway=gateway):
        advance_clock(time_machine, seconds=delay.total_seconds())
        settle_stale_orders(database, gateway)

    return advance_and_settle


def test_crash_between_charge_and_commit_ends_as_paid(buyer, gateway, settle_after):
    order = create_authorised_order(buyer, gateway)
    run_after_next_call(gateway, "charge", raise_crash)
    assert post_charge(buyer, order).status_code == 500

    settle_after(GATEWAY_RETRY_DELAY)

    assert fetch_order(buyer, order)["status"] == "paid"
    assert gateway.get_balance_pence() == order["totalPence"]


def test_crash_before_the_gateway_call_ends_as_paid(buyer, database, gateway, settle_after):
    order = create_authorised_order(buyer, gateway)
    start_charge(database, order["userId"], order["id"])

    settle_after(GATEWAY_RETRY_DELAY)

    assert fetch_order(buyer, order)["status"] == "paid"


def test_abandoned_order_expires_without_a_charge(buyer, gateway, settle_after):
    order = create_authorised_order(buyer, gateway)

    settle_after(CARD_ENTRY_TIMEOUT)

    assert fetch_order(buyer, order)["failureReason"] == "expired"
    assert gateway.get_balance_pence() == 0


def test_expiry_releases_the_stock(buyer, database, settle_after):
    update_product(database, FUSE_SKU, stock=1)
    create_pending_order(buyer)

    settle_after(CARD_ENTRY_TIMEOUT)

    assert get_product(database, FUSE_SKU).stock == 1


def test_recent_order_stays_pending(buyer, settle_after):
    order = create_pending_order(buyer)

    settle_after(CARD_ENTRY_TIMEOUT * 0.9)

    assert fetch_order(buyer, order)["status"] == "pending"


def test_started_charge_never_expires(buyer, database, gateway, settle_after):
    order = create_authorised_order(buyer, gateway)
    start_charge(database, order["userId"], order["id"])

    settle_after(CARD_ENTRY_TIMEOUT * 10, gateway=None)

    assert fetch_order(buyer, order)["isCharging"]


def test_interrupted_refund_ends_as_refunded(buyer, database, gateway, settle_after):
    order = create_paid_order(buyer, gateway)
    run_after_next_call(gateway, "refund", raise_timeout)
    refund_order(database, gateway, order)
    assert fetch_order(buyer, order)["status"] == "paid"

    settle_after(GATEWAY_RETRY_DELAY)

    assert fetch_order(buyer, order)["status"] == "refunded"


def test_one_failing_order_does_not_block_the_next(buyer, database, gateway, settle_after):
    for project_id in ("first", "second"):
        put_project(buyer, project_id)
        order = create_authorised_order(buyer, gateway, projectId=project_id)
        start_charge(database, order["userId"], order["id"])
    run_after_next_call(gateway, "charge", raise_crash)

    settle_after(GATEWAY_RETRY_DELAY)

    assert sorted(order["status"] for order in list_orders(buyer)) == ["paid", "pending"]
