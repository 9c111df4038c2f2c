from collections.abc import Mapping
from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.orm import Session

from vanloom.mail.models import OutboxEmail
from vanloom.task_queue import TaskName, schedule_task

_templates = Environment(
    loader=PackageLoader("vanloom.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def enqueue_email(
    session: Session,
    *,
    to: str,
    subject: str,
    template: str,
    context: Mapping[str, object],
    expires_at: datetime | None = None,
) -> None:
    """Render `<template>.txt` and `<template>.html`; the email is sent if `session` commits."""
    session.add(
        OutboxEmail(
            recipient=to,
            # A header cannot contain a line break.
            subject=" ".join(subject.split()),
            text_body=_templates.get_template(f"{template}.txt").render(context),
            html_body=_templates.get_template(f"{template}.html").render(context, subject=subject),
            expires_at=expires_at,
        )
    )
    schedule_task(session, TaskName.SEND_PENDING_EMAILS)
