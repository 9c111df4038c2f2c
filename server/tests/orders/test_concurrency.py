"""Each thread's request runs on its own database connection."""

from collections import Counter

import pytest
from fastapi.testclient import TestClient

from tests.support.catalogue import (
    BATTERY_SKU,
    FUSE_PRICE_PENCE,
    FUSE_SKU,
    get_product,
    update_product,
)
from tests.support.concurrency import run_concurrently
from tests.support.orders import (
    build_line,
    create_authorised_order,
    create_paid_order,
    fetch_order,
    list_orders,
    post_cancel,
    post_charge,
    post_order,
    run_after_next_call,
    start_refund,
)
from tests.support.projects import put_project
from tests.support.users import build_auth_headers, create_user
from vanloom.orders.fulfilment import complete_refund

THREAD_COUNT = 20


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": THREAD_COUNT})


@pytest.fixture
def buyers(app, database, settings, catalogue):
    """The buyer at each index owns the project whose id is that index."""
    clients = []
    for index in range(THREAD_COUNT):
        user = create_user(database, f"buyer{index}@example.com")
        clients.append(TestClient(app, headers=build_auth_headers(settings, user)))
        put_project(clients[index], str(index))
    return clients


def test_identical_submits_make_one_order_and_one_charge(buyer, gateway, inbox, user):
    def submit_and_pay(_index):
        return create_paid_order(buyer, gateway, idempotency_key="key-1")

    orders = run_concurrently(submit_and_pay, THREAD_COUNT)

    [stored_order] = list_orders(buyer)
    assert orders == [stored_order] * THREAD_COUNT
    assert gateway.get_balance_pence() == FUSE_PRICE_PENCE
    assert len(inbox.list_messages(user.email)) == 1


def test_submits_without_a_key_make_one_pending_order(buyer):
    status_codes = run_concurrently(lambda _: post_order(buyer).status_code, THREAD_COUNT)

    assert Counter(status_codes) == {201: 1, 409: THREAD_COUNT - 1}


def test_buyers_of_the_last_unit_make_one_sale(buyers, database):
    update_product(database, FUSE_SKU, stock=1)

    responses = run_concurrently(
        lambda index: post_order(buyers[index], projectId=str(index)), THREAD_COUNT
    )

    codes = Counter(response.json().get("code", "created") for response in responses)
    assert codes == {"created": 1, "out_of_stock": THREAD_COUNT - 1}
    assert get_product(database, FUSE_SKU).stock == 0


def test_orders_with_lines_in_opposite_sequence_do_not_deadlock(buyers):
    lines = [build_line(FUSE_SKU), build_line(BATTERY_SKU)]

    def submit_order(index):
        own_lines = lines if index % 2 else lines[::-1]
        return post_order(buyers[index], projectId=str(index), lines=own_lines).status_code

    assert run_concurrently(submit_order, THREAD_COUNT) == [201] * THREAD_COUNT


def test_cancel_during_a_charge_does_not_allow_a_second_order(buyer, gateway):
    order = create_authorised_order(buyer, gateway)
    responses = []
    run_after_next_call(
        gateway, "charge", lambda: responses.extend([post_cancel(buyer, order), post_order(buyer)])
    )

    post_charge(buyer, order)

    assert [response.json()["code"] for response in responses] == [
        "charge_started",
        "order_pending",
    ]
    assert [order["status"] for order in list_orders(buyer)] == ["paid"]
    assert gateway.get_balance_pence() == FUSE_PRICE_PENCE


def test_status_matches_the_money_when_cancels_race_charges(buyer, gateway):
    order = create_authorised_order(buyer, gateway)

    run_concurrently(
        lambda index: (post_cancel, post_charge)[index % 2](buyer, order), THREAD_COUNT
    )

    outcome = (fetch_order(buyer, order)["status"], gateway.get_balance_pence())
    assert outcome in [("paid", FUSE_PRICE_PENCE), ("failed", 0)]


def test_concurrent_refunds_release_the_stock_once(buyer, database, gateway):
    update_product(database, FUSE_SKU, stock=5)
    refunding_order = start_refund(database, create_paid_order(buyer, gateway))

    run_concurrently(lambda _: complete_refund(database, gateway, refunding_order), THREAD_COUNT)

    assert get_product(database, FUSE_SKU).stock == 5
