from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from vanloom.audit.models import AuditEntry

MAX_HISTORY_LENGTH = 50


def load_history(session: Session, criterion: ColumnElement[bool]) -> Sequence[AuditEntry]:
    """Return the newest entry first."""
    statement = select(AuditEntry).where(criterion).order_by(AuditEntry.id.desc())
    return session.scalars(statement.limit(MAX_HISTORY_LENGTH)).all()
