"""The changes that staff make to a paid order."""

import structlog
from sqlalchemy.orm import Session

from vanloom.database import Database, get_utc_now
from vanloom.orders.emails import enqueue_status_email
from vanloom.orders.errors import InvalidTransitionError
from vanloom.orders.history import record_change
from vanloom.orders.models import Order
from vanloom.orders.queries import lock_order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.state_machine import check_transition, transition_order
from vanloom.payments.gateway import PaymentGateway, PaymentGatewayError

logger = structlog.get_logger()


def ship_order(session: Session, order_id: str, tracking_ref: str, staff_id: str) -> None:
    order = lock_order(session, order_id)
    order.tracking_ref = tracking_ref
    transition_order(session, order, OrderStatus.SHIPPED, detail=tracking_ref, staff_id=staff_id)


def correct_tracking(session: Session, order_id: str, tracking_ref: str, staff_id: str) -> None:
    order = lock_order(session, order_id)
    if order.status != OrderStatus.SHIPPED:
        raise InvalidTransitionError(
            f"Order {order.display_number} is {order.status}, so its tracking cannot change"
        )
    if tracking_ref != order.tracking_ref:
        order.tracking_ref = tracking_ref
        record_change(session, order, "Tracking corrected", detail=tracking_ref, staff_id=staff_id)
        enqueue_status_email(session, order)


def deliver_order(session: Session, order_id: str, staff_id: str) -> None:
    order = lock_order(session, order_id)
    transition_order(session, order, OrderStatus.DELIVERED, staff_id=staff_id)


def start_refund(database: Database, order_id: str, reason: str, staff_id: str) -> Order:
    with database.begin() as session:
        order = lock_order(session, order_id)
        check_transition(order, OrderStatus.REFUNDED)
        if not order.is_refunding:
            order.refund_started_at = get_utc_now()
            record_change(session, order, "Refund requested", detail=reason, staff_id=staff_id)
    return order


def complete_refund(database: Database, gateway: PaymentGateway, order: Order) -> None:
    """Without the gateway's confirmation, the refund stays started for the settle task."""
    try:
        gateway.refund(order.id, order.total_pence)
    except PaymentGatewayError:
        logger.exception("refund_unresolved", order_id=order.id)
        return
    with database.begin() as session:
        order = lock_order(session, order.id)
        if order.is_refunding:
            transition_order(session, order, OrderStatus.REFUNDED)
