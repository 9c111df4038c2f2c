from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from vanloom.accounts.models import User
from vanloom.database import Database
from vanloom.events.publisher import publish_event
from vanloom.orders.erasure import erase_order_details, has_open_orders
from vanloom.projects.models import Project
from vanloom.task_queue import TaskName, schedule_task


def mark_account_deleted(session: Session, user_id: str) -> None:
    """Invalidate the user's tokens and sockets now, and leave the erasure to the worker."""
    session.execute(
        update(User).where(User.id == user_id).values(deletion_requested=True, is_staff=False)
    )
    publish_event(session, user_id, "accountDeleted", user_id)
    schedule_task(session, TaskName.ERASE_DELETED_ACCOUNTS)


def erase_deleted_accounts(database: Database) -> None:
    with database.begin() as session:
        user_ids = session.scalars(
            select(User.id).where(User.deletion_requested, User.email.is_not(None))
        ).all()
    for user_id in user_ids:
        with database.begin() as session:
            _erase_account(session, user_id)


def _erase_account(session: Session, user_id: str) -> None:
    if not has_open_orders(session, user_id):
        erase_order_details(session, user_id)
        session.execute(update(User).where(User.id == user_id).values(email=None))
    session.execute(delete(Project).where(Project.user_id == user_id))
