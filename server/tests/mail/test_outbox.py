from unittest.mock import Mock

import pytest

from tests.fakes.mailer import FakeMailer
from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.emails import RECIPIENT, enqueue_sample_email
from tests.support.inbox import get_body
from vanloom.mail.delivery import send_pending_emails
from vanloom.task_queue import TaskName


@pytest.fixture
def send_email(database, inbox):
    def send(**fields):
        with database.begin() as session:
            enqueue_sample_email(session, **fields)
        return inbox.list_messages(RECIPIENT)[0]

    return send


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_renders_context_in_each_body(send_email, subtype):
    assert "654321" in get_body(send_email(code="654321"), subtype)


def test_escapes_markup_in_html_body(send_email):
    assert "&lt;script&gt;" in get_body(send_email(code="<script>"), "html")


def test_replaces_line_breaks_in_subject(send_email):
    message = send_email(subject="Hello\r\nBcc: other@example.com")

    assert (message["Subject"], message["Bcc"]) == ("Hello Bcc: other@example.com", None)


def test_directs_replies_to_support(send_email, settings):
    assert send_email()["Reply-To"] == settings.support_email


def test_submits_task_only_after_commit(database, task_queue):
    with database.begin() as session:
        enqueue_sample_email(session)
        assert task_queue.task_names == []

    assert task_queue.task_names == [TaskName.SEND_PENDING_EMAILS]


def test_sends_nothing_after_rollback(database, inbox):
    with database.begin() as session:
        enqueue_sample_email(session)
        session.rollback()

    assert inbox.list_messages(RECIPIENT) == []


def test_concurrent_workers_send_each_email_once(database, settings):
    subjects = [f"Email {index:02d}" for index in range(20)]
    with database.begin() as session:
        for subject in subjects:
            enqueue_sample_email(session, subject=subject)
    mailer = FakeMailer()

    run_concurrently(lambda _: send_pending_emails(database, settings, mailer), 4)

    assert sorted(message["Subject"] for message in mailer.messages) == subjects


def test_run_ends_while_mail_server_keeps_timing_out(database, settings, time_machine):
    with database.begin() as session:
        for _ in range(10):
            enqueue_sample_email(session)

    def raise_timeout(_message):
        advance_clock(time_machine, minutes=1)
        raise TimeoutError

    mailer = Mock(send=Mock(side_effect=raise_timeout))
    send_pending_emails(database, settings, mailer)

    assert mailer.send.call_count == 1
