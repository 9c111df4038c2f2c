"""Fans PostgreSQL notifications out to this process's sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import structlog
from sqlalchemy import make_url

from vanloom.database import LIBPQ_PARAMETERS
from vanloom.events.publisher import CHANNEL
from vanloom.events.schemas import Event, Notification, ReadyEvent

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class EventBroadcaster:
    def __init__(self, database_url: str) -> None:
        libpq_url = make_url(database_url).set(drivername="postgresql")
        self._connection_string = libpq_url.render_as_string(hide_password=False)
        self._queues_by_user_id: dict[str, set[asyncio.Queue[Event]]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe(self, user_id: str) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue()
        if self._is_listening:
            queue.put_nowait(ReadyEvent())
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def run_forever(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except (psycopg.Error, ValueError) as error:
                logger.warning("event_listener_failed", error_type=type(error).__name__)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, **LIBPQ_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            # PostgreSQL does not replay the notifications sent while disconnected.
            for user_id in self._queues_by_user_id:
                self._dispatch_event(user_id, ReadyEvent())
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                self._dispatch_event(notification.user_id, notification.event)

    def _dispatch_event(self, user_id: str, event: Event) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            queue.put_nowait(event)
