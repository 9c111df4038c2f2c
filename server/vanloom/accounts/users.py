from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.accounts.models import User
from vanloom.auth.errors import UnauthorizedError


def find_active_user(session: Session, user_id: str) -> User | None:
    return session.scalar(select(User).where(User.id == user_id, ~User.deletion_requested))


def lock_active_user(session: Session, user_id: str) -> None:
    """Serialise the user's inserts with each other and with account deletion."""
    statement = select(User.id).where(User.id == user_id, ~User.deletion_requested)
    if session.scalar(statement.with_for_update(key_share=True)) is None:
        raise UnauthorizedError


def get_or_create_user(session: Session, email: str) -> User:
    """`email` must be normalised, as `EmailAddress` does."""
    # DO NOTHING would return no row for an existing user.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(
            index_elements=[User.email], index_where=~User.deletion_requested, set_={"email": email}
        )
        .returning(User)
    )
    return session.scalars(statement).one()
