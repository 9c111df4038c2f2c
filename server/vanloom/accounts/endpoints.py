from http import HTTPStatus

from fastapi import APIRouter, Response

from vanloom.accounts.deletion import mark_account_deleted
from vanloom.auth.dependencies import CurrentUserDep
from vanloom.auth.errors import UnauthorizedError
from vanloom.dependencies import DatabaseDep
from vanloom.errors import describe_errors

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(UnauthorizedError)
)


@router.post("/deletion", status_code=HTTPStatus.ACCEPTED, response_class=Response)
def request_account_deletion(user: CurrentUserDep, database: DatabaseDep) -> None:
    """Invalidate every token of the account at once, then erase its data in the background."""
    with database.begin() as session:
        mark_account_deleted(session, user.id)
