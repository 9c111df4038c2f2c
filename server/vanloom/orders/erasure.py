"""What account deletion does to orders."""

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from vanloom.audit.models import AuditEntry
from vanloom.orders.models import Order
from vanloom.orders.schemas import OPEN_STATUSES


def has_open_orders(session: Session, user_id: str) -> bool:
    """An open order still needs its address, and the email address for status emails."""
    is_refunding = Order.refund_started_at.is_not(None) & Order.refunded_at.is_(None)
    is_open = Order.status.in_(OPEN_STATUSES) | is_refunding
    return session.scalars(select(exists().where(Order.user_id == user_id, is_open))).one()


def erase_order_details(session: Session, user_id: str) -> None:
    """Keep the financial record: number, dates, lines, totals and the payment reference."""
    session.execute(
        update(Order)
        .where(Order.user_id == user_id)
        .values(
            address=None,
            project_name="",
            # A cable's id and ends name the builder's appliances, such as a medical device.
            kit=Order.kit.concat({"cables": []}),
            tracking_ref=None,
            payment_url=None,
            idempotency_key=None,
            request_hash=None,
        )
    )
    order_ids = select(Order.id).where(Order.user_id == user_id)
    session.execute(
        update(AuditEntry).where(AuditEntry.order_id.in_(order_ids)).values(detail=None)
    )
