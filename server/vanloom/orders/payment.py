"""Each gateway call runs between two transactions, so that it holds no lock or connection."""

import structlog

from vanloom.database import Database, get_utc_now
from vanloom.orders.errors import ChargeStartedError
from vanloom.orders.models import Order
from vanloom.orders.queries import get_owned_order, lock_order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.state_machine import fail_order, transition_order
from vanloom.payments.dependencies import OrderingUnavailableError
from vanloom.payments.gateway import PaymentGateway, PaymentGatewayError

logger = structlog.get_logger()


def open_card_session(
    database: Database, gateway: PaymentGateway, order: Order, return_url: str | None
) -> Order:
    if order.payment_url is not None or not order.is_awaiting_card:
        return order
    try:
        card_session = gateway.create_card_session(order.id, order.total_pence, return_url)
    except PaymentGatewayError as error:
        logger.exception("card_session_failed", order_id=order.id)
        _fail_unpayable_order(database, order.id)
        raise OrderingUnavailableError("The payment gateway is unavailable") from error
    with database.begin() as session:
        order = lock_order(session, order.id)
        order.payment_url = card_session.payment_url
        order.payment_ref = card_session.payment_ref
    return order


def start_charge(database: Database, user_id: str, order_id: str) -> Order:
    """After this commits, the order cannot be cancelled: only the gateway's result ends it."""
    with database.begin() as session:
        order = get_owned_order(session, user_id, order_id, for_update=True)
        if order.is_awaiting_card:
            order.charge_started_at = get_utc_now()
    return order


def complete_charge(database: Database, gateway: PaymentGateway, order: Order) -> Order:
    """Store the result of a started charge. Without a result, the order stays pending."""
    if not order.is_charging:
        return order
    try:
        result = gateway.charge(order.id, order.total_pence)
    except PaymentGatewayError:
        logger.exception("charge_unresolved", order_id=order.id)
        return order
    with database.begin() as session:
        order = lock_order(session, order.id)
        if not order.is_charging:
            # A concurrent call has stored the same result.
            return order
        if result == "paid":
            transition_order(session, order, OrderStatus.PAID)
        else:
            fail_order(session, order, "declined")
    return order


def cancel_payment(database: Database, user_id: str, order_id: str) -> Order:
    with database.begin() as session:
        order = get_owned_order(session, user_id, order_id, for_update=True)
        if order.is_awaiting_card:
            fail_order(session, order, "cancelled")
        elif order.status != OrderStatus.FAILED:
            raise ChargeStartedError(f"The charge for order {order_id} has started")
    return order


def _fail_unpayable_order(database: Database, order_id: str) -> None:
    with database.begin() as session:
        order = lock_order(session, order_id)
        # A concurrent repeat of the request may have opened the card session.
        if order.is_awaiting_card and order.payment_url is None:
            fail_order(session, order, "unavailable")
