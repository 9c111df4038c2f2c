import psycopg
import pytest

from tests.support.orders import create_authorised_order, create_paid_order, post_charge, ship_order
from vanloom.events.publisher import CHANNEL
from vanloom.events.schemas import Notification


@pytest.fixture
def listener(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


def receive_events(listener, event_count):
    messages = listener.notifies(timeout=30, stop_after=event_count)
    notifications = [Notification.model_validate_json(message.payload) for message in messages]
    return [(item.user_id, item.event.type, item.event.id) for item in notifications]


def test_payment_notifies_the_buyer_of_the_order_and_its_project(buyer, gateway, listener, user):
    order = create_authorised_order(buyer, gateway)
    listener.execute(f"LISTEN {CHANNEL}")

    post_charge(buyer, order)

    assert receive_events(listener, 2) == [
        (user.id, "order", order["id"]),
        (user.id, "project", order["projectId"]),
    ]


def test_shipping_notifies_the_buyer(buyer, database, gateway, listener, user):
    order = create_paid_order(buyer, gateway)
    listener.execute(f"LISTEN {CHANNEL}")

    ship_order(database, order)

    assert receive_events(listener, 1) == [(user.id, "order", order["id"])]
