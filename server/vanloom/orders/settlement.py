"""Finishes the orders that a crash, a timeout or an absent buyer left unresolved."""

from datetime import timedelta

import structlog
from sqlalchemy import and_, or_, select

from vanloom.database import Database, get_utc_now
from vanloom.orders.fulfilment import complete_refund
from vanloom.orders.models import Order
from vanloom.orders.payment import complete_charge
from vanloom.orders.queries import lock_order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.state_machine import fail_order
from vanloom.payments.gateway import PaymentGateway

CARD_ENTRY_TIMEOUT = timedelta(minutes=30)
GATEWAY_RETRY_DELAY = timedelta(seconds=30)

logger = structlog.get_logger()


def settle_stale_orders(database: Database, gateway: PaymentGateway | None) -> None:
    for order in _load_stale_orders(database):
        try:
            _settle_order(database, gateway, order)
        except Exception:
            # Whatever an adapter raises, one order must not block those behind it.
            logger.exception("settlement_failed", order_id=order.id)


def _load_stale_orders(database: Database) -> list[Order]:
    now = get_utc_now()
    retry_cutoff = now - GATEWAY_RETRY_DELAY
    is_pending = Order.status == OrderStatus.PENDING
    is_stale = or_(
        and_(is_pending, Order.created_at <= now - CARD_ENTRY_TIMEOUT),
        and_(is_pending, Order.charge_started_at <= retry_cutoff),
        and_(Order.refund_started_at <= retry_cutoff, Order.refunded_at.is_(None)),
    )
    with database.begin() as session:
        return list(session.scalars(select(Order).where(is_stale)))


def _settle_order(database: Database, gateway: PaymentGateway | None, order: Order) -> None:
    if order.is_awaiting_card:
        _expire_order(database, order.id)
    elif gateway is None:
        logger.error("settlement_needs_gateway", order_id=order.id)
    elif order.is_charging:
        complete_charge(database, gateway, order)
    else:
        complete_refund(database, gateway, order)


def _expire_order(database: Database, order_id: str) -> None:
    with database.begin() as session:
        order = lock_order(session, order_id)
        # The buyer may have started the charge since the order was loaded.
        if order.is_awaiting_card:
            fail_order(session, order, "expired")
