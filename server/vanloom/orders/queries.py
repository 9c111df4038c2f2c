from sqlalchemy import select
from sqlalchemy.orm import Session

from vanloom.errors import NotFoundError
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderListResponse, OrderResponse, OrderStatus
from vanloom.orders.totals import calculate_order_totals


def get_owned_order(
    session: Session, user_id: str, order_id: str, *, for_update: bool = False
) -> Order:
    """Another user's order is not found."""
    statement = select(Order).where(Order.id == order_id, Order.user_id == user_id)
    order = session.scalar(statement.with_for_update() if for_update else statement)
    return require_order(order, order_id)


def lock_order(session: Session, order_id: str) -> Order:
    return require_order(session.get(Order, order_id, with_for_update=True), order_id)


def require_order(order: Order | None, order_id: str) -> Order:
    if order is None:
        raise NotFoundError(f"Order {order_id} was not found")
    return order


def find_pending_order_id(session: Session, user_id: str, project_id: str) -> str | None:
    return session.scalar(
        select(Order.id).where(
            Order.user_id == user_id,
            Order.project_id == project_id,
            Order.status == OrderStatus.PENDING,
        )
    )


def load_order_list(
    session: Session, user_id: str, *, project_id: str | None, cursor: int | None, limit: int
) -> OrderListResponse:
    statement = select(Order).where(Order.user_id == user_id)
    if project_id is not None:
        statement = statement.where(Order.project_id == project_id)
    if cursor is not None:
        statement = statement.where(Order.number <= cursor)
    orders = session.scalars(statement.order_by(Order.number.desc()).limit(limit + 1)).all()
    return OrderListResponse(
        items=[build_order_response(order) for order in orders[:limit]],
        next_cursor=orders[limit].number if len(orders) > limit else None,
    )


def build_order_response(order: Order) -> OrderResponse:
    return OrderResponse(
        **dict(calculate_order_totals(order)),
        id=order.id,
        number=order.display_number,
        user_id=order.user_id,
        project_id=order.project_id,
        project_name=order.project_name,
        status=order.status,
        failure_reason=order.failure_reason,
        is_charging=order.is_charging,
        payment_url=order.payment_url if order.is_awaiting_card else None,
        payment_ref=order.payment_ref,
        tracking_ref=order.tracking_ref,
        kit_option=order.kit_option,
        kit_cable_count=order.kit_cable_count,
        address=order.address,
        created_at=order.created_at,
        paid_at=order.paid_at,
        failed_at=order.failed_at,
        shipped_at=order.shipped_at,
        delivered_at=order.delivered_at,
        refunded_at=order.refunded_at,
    )
