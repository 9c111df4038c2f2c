"""Derives a project's `schematic_unlocked`, `ordered_lines` and `ordered_cables`."""

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from vanloom.events.publisher import publish_event
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderStatus
from vanloom.projects.models import Project
from vanloom.projects.schemas.plan import CartLine
from vanloom.projects.schemas.sync import OrderedCable

PURCHASED_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED)


def update_project_purchases(session: Session, changed_order: Order) -> None:
    project = session.scalar(
        select(Project)
        .where(Project.id == changed_order.project_id, Project.user_id == changed_order.user_id)
        .with_for_update()
    )
    if project is None or project.deleted_at is not None:
        return
    orders = _load_purchased_orders(session, project)
    has_component_order = any(order.lines for order in orders)
    project.schematic_unlocked = has_component_order or changed_order.status == OrderStatus.PAID
    project.ordered_lines = [line.model_dump() for line in _merge_lines(orders)]
    project.ordered_cables = [cable.model_dump() for cable in _merge_cables(orders)]
    publish_event(session, project.user_id, "project", project.id)


def _load_purchased_orders(session: Session, project: Project) -> list[Order]:
    statement = (
        select(Order)
        .where(
            Order.user_id == project.user_id,
            Order.project_id == project.id,
            Order.status.in_(PURCHASED_STATUSES),
        )
        .order_by(Order.number)
        .options(undefer(Order.kit))
    )
    return list(session.scalars(statement))


def _merge_lines(orders: list[Order]) -> list[CartLine]:
    """One line per SKU, the most recently ordered last."""
    qty_by_sku: dict[str, int] = {}
    for order in orders:
        for line in order.lines:
            qty_by_sku[line["sku"]] = qty_by_sku.pop(line["sku"], 0) + line["qty"]
    return [CartLine(sku=sku, qty=qty) for sku, qty in qty_by_sku.items()]


def _merge_cables(orders: list[Order]) -> list[OrderedCable]:
    """One record per cable id, from the most recent kit that contains it."""
    cables_by_id = {cable["id"]: cable for order in orders for cable in order.kit["cables"]}
    return [OrderedCable(**cable) for cable in cables_by_id.values()]
