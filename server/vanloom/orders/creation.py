import hashlib

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vanloom.accounts.users import lock_active_user
from vanloom.kits.cables import compute_cables_fingerprint
from vanloom.kits.pricing import build_kit
from vanloom.kits.schemas import EMPTY_KIT, Kit
from vanloom.orders.cart import Cart, load_cart, select_kit_contents
from vanloom.orders.errors import (
    EmptyOrderError,
    IdempotencyKeyReusedError,
    LengthsChangedError,
    OrderPendingError,
    PendingOrderLimitError,
    PriceChangedError,
)
from vanloom.orders.history import record_change
from vanloom.orders.models import Order
from vanloom.orders.queries import find_pending_order_id
from vanloom.orders.reservation import list_stock_demands, reserve_stock
from vanloom.orders.schemas import OrderRequest, OrderStatus
from vanloom.orders.totals import calculate_totals

# Each pending order holds stock, and deleting its project frees the slot for another project.
MAX_PENDING_ORDER_COUNT = 100


def create_pending_order(
    session: Session, user_id: str, request: OrderRequest, idempotency_key: str | None
) -> Order:
    """Reprice the request and reserve its stock, or return the order that has the same key."""
    # The lock serialises one user's submits, so that each sees the previous one's order.
    lock_active_user(session, user_id)
    if idempotency_key and (order := _find_repeat(session, user_id, request, idempotency_key)):
        return order
    _check_pending_orders(session, user_id, request.project_id)

    cart = load_cart(session, user_id, request)
    kit = _build_chosen_kit(cart, request)
    order = _build_order(cart, kit, request)
    order.idempotency_key = idempotency_key
    session.add(order)
    session.flush()
    record_change(session, order, "Order placed")
    reserve_stock(session, list_stock_demands(cart.lines, kit))
    return order


def _find_repeat(
    session: Session, user_id: str, request: OrderRequest, idempotency_key: str
) -> Order | None:
    order = session.scalar(
        select(Order).where(Order.user_id == user_id, Order.idempotency_key == idempotency_key)
    )
    if order is not None and order.request_hash != _hash_request(request):
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key {idempotency_key} was already used with a different body"
        )
    return order


def _check_pending_orders(session: Session, user_id: str, project_id: str) -> None:
    if pending_order_id := find_pending_order_id(session, user_id, project_id):
        raise OrderPendingError(
            f"Project {project_id} has a pending order; charge or cancel it first",
            order_id=pending_order_id,
        )
    pending_count = session.execute(
        select(func.count()).where(Order.user_id == user_id, Order.status == OrderStatus.PENDING)
    ).scalar_one()
    if pending_count >= MAX_PENDING_ORDER_COUNT:
        raise PendingOrderLimitError(
            f"An account holds at most {MAX_PENDING_ORDER_COUNT} pending orders;"
            " charge or cancel one first"
        )


def _build_chosen_kit(cart: Cart, request: OrderRequest) -> Kit:
    if request.kit_option == "none":
        return EMPTY_KIT
    accepted_fingerprints = (None, compute_cables_fingerprint(cart.project))
    are_lengths_confirmed = request.confirmed_cables_fingerprint in accepted_fingerprints
    if request.kit_option == "madeToMeasure" and not are_lengths_confirmed:
        raise LengthsChangedError("confirmedCablesFingerprint does not match the stored lengths")
    return build_kit(request.kit_option, select_kit_contents(cart, request).selections)


def _build_order(cart: Cart, kit: Kit, request: OrderRequest) -> Order:
    if not cart.lines and not kit.cables:
        raise EmptyOrderError("lines must not be empty when kitOption is none")
    total_pence = calculate_totals(cart.lines, kit.total_pence).total_pence
    if request.expected_total_pence not in (None, total_pence):
        raise PriceChangedError(
            f"The total is {total_pence}, but expectedTotalPence is {request.expected_total_pence}",
            total_pence=total_pence,
        )
    return Order(
        user_id=cart.project.user_id,
        project_id=cart.project.id,
        request_hash=_hash_request(request),
        project_name=" ".join(cart.project.name.split()),
        lines=[line.model_dump() for line in cart.lines],
        kit_option=request.kit_option,
        kit=kit.model_dump(),
        kit_cable_count=len(kit.cables),
        kit_pence=kit.total_pence,
        total_pence=total_pence,
        address=request.address.model_dump(),
    )


def _hash_request(request: OrderRequest) -> str:
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()
