from typing import Literal

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.orm import joinedload, undefer

from vanloom.audit.models import AuditEntry
from vanloom.audit.queries import load_history
from vanloom.backoffice.orders.queue import count_open_orders, load_queue_page
from vanloom.backoffice.paging import PageNumber, SearchText
from vanloom.backoffice.rendering import redirect_to, render_form, render_page
from vanloom.backoffice.staff import get_current_staff
from vanloom.database import Database
from vanloom.dependencies import DatabaseDep
from vanloom.kits.schemas import Kit
from vanloom.orders.models import Order
from vanloom.orders.queries import require_order
from vanloom.orders.schemas import OrderStatus
from vanloom.orders.state_machine import get_next_statuses
from vanloom.orders.totals import calculate_order_totals
from vanloom.schemas import Identifier

router = APIRouter(dependencies=[Depends(get_current_staff)])


@router.get("/")
def show_home() -> Response:
    return redirect_to("/orders")


@router.get("/orders")
def show_queue(
    request: Request,
    database: DatabaseDep,
    status: OrderStatus | Literal["all"] = OrderStatus.PAID,
    search: SearchText = "",
    page_number: PageNumber = 1,
) -> Response:
    with database.begin() as session:
        page = load_queue_page(session, None if status == "all" else status, search, page_number)
        open_counts = count_open_orders(session)
    context = {"page": page, "status": status, "search": search, "open_counts": open_counts}
    return render_page(request, "orders/queue.html", context)


@router.get("/orders/{order_id}")
def show_order(request: Request, order_id: Identifier, database: DatabaseDep) -> Response:
    return render_form(request, "orders/detail.html", load_order_context(database, order_id), {})


@router.get("/orders/{order_id}/refund")
def show_refund_form(request: Request, order_id: Identifier, database: DatabaseDep) -> Response:
    return render_form(request, "orders/refund.html", load_order_context(database, order_id), {})


@router.get("/orders/{order_id}/pick-list")
def show_pick_list(request: Request, order_id: Identifier, database: DatabaseDep) -> Response:
    return render_page(request, "orders/pick_list.html", load_order_context(database, order_id))


@router.get("/orders/{order_id}/cut-sheet")
def show_cut_sheet(request: Request, order_id: Identifier, database: DatabaseDep) -> Response:
    return render_page(request, "orders/cut_sheet.html", load_order_context(database, order_id))


def load_order_context(database: Database, order_id: str) -> dict[str, object]:
    options = [joinedload(Order.user), undefer(Order.kit)]
    with database.begin() as session:
        order = require_order(session.get(Order, order_id, options=options), order_id)
        history = load_history(session, AuditEntry.order_id == order_id)
    return {
        "order": order,
        "totals": calculate_order_totals(order),
        "kit": Kit(**order.kit),
        "next_statuses": get_next_statuses(order),
        "history": history,
    }
