from fastapi import APIRouter, Request, Response

from dev.settings import STAFF_EMAIL
from vanloom.accounts.users import get_or_create_user
from vanloom.backoffice.sign_in import start_staff_session
from vanloom.dependencies import DatabaseDep, SettingsDep

router = APIRouter(include_in_schema=False)


@router.post("/dev/staff-login")
def sign_in_as_staff(request: Request, database: DatabaseDep, settings: SettingsDep) -> Response:
    """For browser tests: in parallel, they would replace each other's emailed code."""
    with database.begin() as session:
        staff = get_or_create_user(session, STAFF_EMAIL)
    return start_staff_session(request, settings, staff.id)
