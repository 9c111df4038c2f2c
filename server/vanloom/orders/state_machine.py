"""The only code that changes an order's status."""

from sqlalchemy.orm import Session

from vanloom.database import get_utc_now
from vanloom.orders.emails import enqueue_status_email
from vanloom.orders.errors import InvalidTransitionError
from vanloom.orders.history import record_change
from vanloom.orders.models import Order
from vanloom.orders.project_purchases import update_project_purchases
from vanloom.orders.reservation import release_stock
from vanloom.orders.schemas import FailureReason, OrderStatus

NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PENDING: {OrderStatus.PAID, OrderStatus.FAILED},
    OrderStatus.PAID: {OrderStatus.SHIPPED, OrderStatus.REFUNDED},
    OrderStatus.SHIPPED: {OrderStatus.DELIVERED, OrderStatus.REFUNDED},
    OrderStatus.DELIVERED: {OrderStatus.REFUNDED},
    OrderStatus.FAILED: set(),
    OrderStatus.REFUNDED: set(),
}


def get_next_statuses(order: Order) -> set[OrderStatus]:
    # The money may already be back with the buyer, so nothing more is shipped.
    return {OrderStatus.REFUNDED} if order.is_refunding else NEXT_STATUSES[order.status]


def check_transition(order: Order, status: OrderStatus) -> None:
    if status not in get_next_statuses(order):
        raise InvalidTransitionError(
            f"Order {order.display_number} is {order.display_status}, so it cannot be {status}"
        )


def transition_order(
    session: Session,
    order: Order,
    status: OrderStatus,
    *,
    detail: str | None = None,
    staff_id: str | None = None,
) -> None:
    """Apply the status and all of its effects. The caller holds the order's row lock."""
    check_transition(order, status)
    order.status = status
    setattr(order, f"{status}_at", get_utc_now())
    record_change(session, order, status.capitalize(), detail=detail, staff_id=staff_id)
    enqueue_status_email(session, order)
    # Every transaction locks in the same sequence: order, project, stock.
    if status in (OrderStatus.PAID, OrderStatus.REFUNDED):
        update_project_purchases(session, order)
    if status in (OrderStatus.FAILED, OrderStatus.REFUNDED) and order.shipped_at is None:
        release_stock(session, order)


def fail_order(session: Session, order: Order, reason: FailureReason) -> None:
    order.failure_reason = reason
    transition_order(session, order, OrderStatus.FAILED, detail=f"Payment {reason}")
