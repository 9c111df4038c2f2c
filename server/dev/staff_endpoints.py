"""Staff actions for browser tests."""

from fastapi import APIRouter, Request, Response

from dev.settings import STAFF_EMAIL
from vanloom.accounts.users import get_or_create_user
from vanloom.backoffice.sign_in import start_staff_session
from vanloom.database import Database
from vanloom.dependencies import DatabaseDep, SettingsDep
from vanloom.orders.fulfilment import start_refund
from vanloom.schemas import Identifier

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/staff-login")
def sign_in_as_staff(request: Request, database: DatabaseDep, settings: SettingsDep) -> Response:
    """Parallel tests would replace each other's emailed code."""
    return start_staff_session(request, settings, _get_staff_id(database))


@router.post("/orders/{order_id}/unconfirmed-refund")
def start_unconfirmed_refund(order_id: Identifier, database: DatabaseDep) -> None:
    """Leave the order as a gateway timeout does, until the worker completes the refund."""
    start_refund(database, order_id, "Ordered by mistake", _get_staff_id(database))


def _get_staff_id(database: Database) -> str:
    with database.begin() as session:
        return get_or_create_user(session, STAFF_EMAIL).id
