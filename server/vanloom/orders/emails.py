from sqlalchemy.orm import Session

from vanloom.catalogue.pricing import VAT_RATE_PCT
from vanloom.formatting import format_pence
from vanloom.kits.schemas import KIT_NAMES
from vanloom.mail.outbox import enqueue_email
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.totals import calculate_order_totals

SUBJECTS = {
    OrderStatus.PAID: "Your Vanloom order {number} is confirmed",
    OrderStatus.SHIPPED: "Your Vanloom order {number} has shipped",
    OrderStatus.REFUNDED: "Your Vanloom order {number} has been refunded",
}


def enqueue_status_email(session: Session, order: Order) -> None:
    """The subject carries the order number, so that a reply reaches support with it."""
    if order.status not in SUBJECTS or order.user.email is None:
        return
    enqueue_email(
        session,
        to=order.user.email,
        subject=SUBJECTS[order.status].format(number=order.display_number),
        template=f"order_{order.status}",
        context={
            "order": order,
            "totals": calculate_order_totals(order),
            "kit_name": KIT_NAMES.get(order.kit_option),
            "vat_rate_pct": VAT_RATE_PCT,
            "format_pence": format_pence,
        },
    )
