from typing import Annotated, Literal

from vanloom.schemas import Schema, TextConstraints

ChangeType = Literal["project", "order", "accountDeleted"]


class AuthenticateMessage(Schema):
    """The client's first and only message."""

    token: Annotated[str, TextConstraints(max_length=1000)]


class ReadyEvent(Schema):
    """The subscription is live. Earlier changes may have been missed, so refetch everything."""

    type: Literal["ready"] = "ready"


class HeartbeatEvent(Schema):
    """Lets the app detect a dead connection, as JavaScript cannot see ping frames."""

    type: Literal["heartbeat"] = "heartbeat"


class ChangeEvent(Schema):
    type: ChangeType
    id: str


class Notification(Schema):
    """The payload of a PostgreSQL NOTIFY."""

    user_id: str
    event: ChangeEvent


Event = ReadyEvent | HeartbeatEvent | ChangeEvent
