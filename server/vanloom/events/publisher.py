from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vanloom.events.schemas import ChangeEvent, ChangeType, Notification

CHANNEL = "vanloom_events"


def publish_event(session: Session, user_id: str, change_type: ChangeType, record_id: str) -> None:
    """Notify the user's sockets, on every API process, if `session` commits."""
    payload = encode_notification(user_id, change_type, record_id)
    session.execute(select(func.pg_notify(CHANNEL, payload)))


def encode_notification(user_id: str, change_type: ChangeType, record_id: str) -> str:
    event = ChangeEvent(type=change_type, id=record_id)
    return Notification(user_id=user_id, event=event).model_dump_json()
