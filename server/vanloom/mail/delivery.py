"""Sends the outbox. Delivery is at least once: a crash before the commit repeats one email."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, formataddr, make_msgid

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vanloom.database import Database, get_utc_now
from vanloom.mail.mailer import Mailer, RecipientRejectedError
from vanloom.mail.models import OutboxEmail
from vanloom.settings import Settings

SENDER_NAME = "Vanloom"
RETRY_DELAYS_SECONDS = (5, 15, 30, 60, 120, 300)
# Frees the worker for other tasks while a mail server is timing out. The next run continues.
MAX_RUN_DURATION = timedelta(seconds=30)

logger = structlog.get_logger()


def send_pending_emails(database: Database, settings: Settings, mailer: Mailer) -> None:
    start_time = get_utc_now()
    with database.begin() as session:
        session.execute(delete(OutboxEmail).where(OutboxEmail.expires_at <= start_time))

    # The row lock keeps concurrent workers from sending the same email.
    next_due_email = (
        select(OutboxEmail)
        .where(OutboxEmail.next_attempt_at <= start_time)
        .order_by(OutboxEmail.attempt_count, OutboxEmail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while get_utc_now() - start_time < MAX_RUN_DURATION:
        with database.begin() as session:
            email = session.scalar(next_due_email)
            if email is None:
                return
            _attempt_delivery(session, settings, mailer, email)


def _attempt_delivery(
    session: Session, settings: Settings, mailer: Mailer, email: OutboxEmail
) -> None:
    try:
        mailer.send(_build_message(settings, email))
    except RecipientRejectedError:
        logger.warning("email_rejected", email_id=email.id)
        session.delete(email)
    except Exception:
        # Whatever the cause, one failing email must not block those behind it.
        logger.exception("email_failed", email_id=email.id, attempt_count=email.attempt_count + 1)
        _schedule_retry(email)
    else:
        logger.info("email_sent", email_id=email.id)
        session.delete(email)


def _schedule_retry(email: OutboxEmail) -> None:
    delay_index = min(email.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)
    email.next_attempt_at = get_utc_now() + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    email.attempt_count += 1


def _build_message(settings: Settings, email: OutboxEmail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr((SENDER_NAME, settings.sender_email))
    message["Reply-To"] = settings.support_email
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = format_datetime(get_utc_now())
    message["Message-ID"] = make_msgid(domain=settings.sender_email.partition("@")[2])
    # Quoted-printable passes through relays that are not 8-bit clean.
    message.set_content(email.text_body, cte="quoted-printable")
    message.add_alternative(email.html_body, subtype="html", cte="quoted-printable")
    return message
