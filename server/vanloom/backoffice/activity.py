from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy import select

from vanloom.audit.models import AuditEntry
from vanloom.backoffice.paging import PageNumber, build_page, get_page_bounds
from vanloom.backoffice.rendering import render_page
from vanloom.backoffice.staff import get_current_staff
from vanloom.dependencies import DatabaseDep
from vanloom.orders.models import Order

router = APIRouter(dependencies=[Depends(get_current_staff)])


@router.get("/activity")
def show_activity(request: Request, database: DatabaseDep, page_number: PageNumber = 1) -> Response:
    statement = (
        select(AuditEntry, Order)
        .outerjoin(Order, Order.id == AuditEntry.order_id)
        .where(AuditEntry.actor_id.is_not(None))
        .order_by(AuditEntry.id.desc())
        .slice(*get_page_bounds(page_number))
    )
    with database.begin() as session:
        page = build_page(session.execute(statement).all(), page_number)
    return render_page(request, "activity.html", {"page": page})
