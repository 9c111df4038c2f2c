"""Starts background tasks once the transaction that needs them has committed.

A task takes no arguments and finds its work in the database. Each also runs on a schedule, so a
lost broker message delays the work but does not lose it.
"""

from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum, auto
from typing import Protocol

import structlog
from celery import Celery
from sqlalchemy import event
from sqlalchemy.orm import Session

from vanloom.database import Database

BROKER_TIMEOUT_SECONDS = 3
SCHEDULED_TASKS_KEY = "scheduled_tasks"

logger = structlog.get_logger()


class TaskName(StrEnum):
    SEND_PENDING_EMAILS = auto()
    ERASE_DELETED_ACCOUNTS = auto()
    DELETE_EXPIRED_SIGN_IN_DATA = auto()
    SETTLE_STALE_ORDERS = auto()


class TaskQueue(Protocol):
    def submit(self, task_name: TaskName) -> None:
        """Request a run of the task, without blocking or raising."""

    def close(self) -> None: ...


class CeleryTaskQueue:
    """Publishes from its own thread, so that a broker outage does not delay requests."""

    def __init__(self, broker_url: str) -> None:
        self._celery = Celery(broker=broker_url, set_as_current=False)
        self._celery.conf.broker_connection_timeout = BROKER_TIMEOUT_SECONDS
        self._executor = ThreadPoolExecutor(max_workers=1)

    def submit(self, task_name: TaskName) -> None:
        self._executor.submit(self._publish, task_name)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
        self._celery.close()

    def _publish(self, task_name: TaskName) -> None:
        try:
            self._celery.send_task(task_name.value)
        except Exception:
            # Each broker transport raises its own exception types.
            logger.exception("task_publish_failed", task_name=task_name)


def schedule_task(session: Session, task_name: TaskName) -> None:
    session.info.setdefault(SCHEDULED_TASKS_KEY, set()).add(task_name)


def submit_tasks_on_commit(database: Database, task_queue: TaskQueue) -> None:
    @event.listens_for(database, "after_commit")
    def submit_scheduled_tasks(session: Session) -> None:
        for task_name in session.info.pop(SCHEDULED_TASKS_KEY, ()):
            task_queue.submit(task_name)
