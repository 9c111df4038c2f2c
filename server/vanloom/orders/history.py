from sqlalchemy.orm import Session

from vanloom.audit.models import AuditEntry
from vanloom.events.publisher import publish_event
from vanloom.orders.models import Order


def record_change(
    session: Session,
    order: Order,
    action: str,
    *,
    detail: str | None = None,
    staff_id: str | None = None,
) -> None:
    """Add to the order's audit trail and notify the buyer's devices."""
    session.add(AuditEntry(order_id=order.id, action=action, detail=detail, actor_id=staff_id))
    publish_event(session, order.user_id, "order", order.id)
