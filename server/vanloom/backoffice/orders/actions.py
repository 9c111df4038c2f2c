from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from vanloom.backoffice.orders.pages import load_order_context
from vanloom.backoffice.rendering import redirect_to, render_form
from vanloom.backoffice.staff import StaffDep
from vanloom.database import Database
from vanloom.dependencies import DatabaseDep
from vanloom.orders import fulfilment
from vanloom.orders.address import OptionalLine
from vanloom.payments.dependencies import GatewayDep
from vanloom.schemas import Identifier

FormLine = Annotated[OptionalLine, Form()]

router = APIRouter(prefix="/orders/{order_id}")


@router.post("/ship")
def ship_order(
    request: Request,
    order_id: Identifier,
    staff: StaffDep,
    database: DatabaseDep,
    tracking_ref: FormLine = "",
) -> Response:
    if not tracking_ref:
        return _render_missing_tracking(request, database, order_id)
    with database.begin() as session:
        fulfilment.ship_order(session, order_id, tracking_ref, staff.id)
    return redirect_to(f"/orders/{order_id}?notice=shipped")


@router.post("/tracking")
def correct_tracking(
    request: Request,
    order_id: Identifier,
    staff: StaffDep,
    database: DatabaseDep,
    tracking_ref: FormLine = "",
) -> Response:
    if not tracking_ref:
        return _render_missing_tracking(request, database, order_id)
    with database.begin() as session:
        fulfilment.correct_tracking(session, order_id, tracking_ref, staff.id)
    return redirect_to(f"/orders/{order_id}?notice=saved")


@router.post("/deliver")
def deliver_order(order_id: Identifier, staff: StaffDep, database: DatabaseDep) -> Response:
    with database.begin() as session:
        fulfilment.deliver_order(session, order_id, staff.id)
    return redirect_to(f"/orders/{order_id}")


@router.post("/refund")
def refund_order(
    request: Request,
    order_id: Identifier,
    staff: StaffDep,
    database: DatabaseDep,
    gateway: GatewayDep,
    reason: FormLine = "",
) -> Response:
    if not reason:
        context = load_order_context(database, order_id)
        errors = {"reason": "Enter the reason for the refund."}
        return render_form(request, "orders/refund.html", context, errors)
    order = fulfilment.start_refund(database, order_id, reason, staff.id)
    fulfilment.complete_refund(database, gateway, order)
    return redirect_to(f"/orders/{order_id}")


def _render_missing_tracking(request: Request, database: Database, order_id: str) -> Response:
    context = load_order_context(database, order_id)
    errors = {"tracking_ref": "Enter the courier’s tracking reference."}
    return render_form(request, "orders/detail.html", context, errors)
