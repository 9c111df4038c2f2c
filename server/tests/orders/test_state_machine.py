from itertools import product

import pytest

from tests.support.catalogue import FUSE_SKU, get_product, update_product
from tests.support.orders import create_paid_order, refund_order, ship_order, start_refund
from vanloom.orders.errors import InvalidTransitionError
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.state_machine import transition_order

VALID_TRANSITIONS = {
    ("pending", "paid"),
    ("pending", "failed"),
    ("paid", "shipped"),
    ("paid", "refunded"),
    ("shipped", "delivered"),
    ("shipped", "refunded"),
    ("delivered", "refunded"),
}


@pytest.mark.parametrize(
    ("from_status", "to_status"), sorted(set(product(OrderStatus, repeat=2)) - VALID_TRANSITIONS)
)
def test_refuses_an_invalid_transition(from_status, to_status):
    with pytest.raises(InvalidTransitionError):
        transition_order(session=None, order=Order(status=from_status), status=to_status)


def test_refuses_to_ship_once_a_refund_has_started(buyer, database, gateway):
    order = create_paid_order(buyer, gateway)
    start_refund(database, order)

    with pytest.raises(InvalidTransitionError, match="refunding"):
        ship_order(database, order)


def test_refund_before_shipping_releases_the_stock(buyer, database, gateway):
    update_product(database, FUSE_SKU, stock=5)

    refund_order(database, gateway, create_paid_order(buyer, gateway))

    assert get_product(database, FUSE_SKU).stock == 5


def test_refund_after_shipping_leaves_the_stock(buyer, database, gateway):
    update_product(database, FUSE_SKU, stock=5)
    order = create_paid_order(buyer, gateway)
    ship_order(database, order)

    refund_order(database, gateway, order)

    assert get_product(database, FUSE_SKU).stock == 4
