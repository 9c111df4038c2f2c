import pytest

from tests.support.catalogue import FUSE_PRICE_PENCE
from tests.support.orders import (
    build_order_request,
    create_paid_order,
    create_pending_order,
    list_orders,
)
from tests.support.projects import put_project

OWNER_ROUTES = [
    ("POST", "/orders/quote"),
    ("POST", "/orders"),
    ("GET", "/orders/{id}"),
    ("POST", "/orders/{id}/charge"),
    ("POST", "/orders/{id}/cancel"),
]


def send_request(client, method, path, order):
    body = build_order_request(expectedTotalPence=FUSE_PRICE_PENCE)
    return client.request(
        method, path.format(**order), json=body, headers={"Idempotency-Key": "key-1"}
    )


@pytest.mark.parametrize(("method", "path"), [*OWNER_ROUTES, ("GET", "/orders")])
def test_returns_401_without_a_token(anonymous_client, method, path):
    assert send_request(anonymous_client, method, path, {"id": "order-1"}).status_code == 401


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
def test_returns_404_to_another_user(buyer, other_client, method, path):
    order = create_pending_order(buyer, idempotency_key="key-1")

    assert send_request(other_client, method, path, order).status_code == 404


def test_lists_no_order_of_another_user(buyer, other_client):
    create_pending_order(buyer)

    assert list_orders(other_client) == []


def test_pages_through_orders_newest_first(buyer, gateway):
    oldest, middle, newest = (create_paid_order(buyer, gateway) for _ in range(3))

    first_page = buyer.get("/orders?limit=2").json()
    second_page = buyer.get(f"/orders?limit=2&cursor={first_page['nextCursor']}").json()

    assert first_page["items"] == [newest, middle]
    assert second_page == {"items": [oldest], "nextCursor": None}


def test_filters_orders_by_project(buyer):
    put_project(buyer, "second")
    create_pending_order(buyer)
    order = create_pending_order(buyer, projectId="second")

    assert list_orders(buyer, projectId="second") == [order]
