import socket

import pytest

from tests.fakes.smtp_server import SmtpServer
from tests.support.clock import advance_clock
from tests.support.emails import RECIPIENT, enqueue_sample_email
from tests.support.inbox import get_body
from tests.support.rows import count_rows
from vanloom.mail.delivery import send_pending_emails
from vanloom.mail.models import OutboxEmail
from vanloom.mail.smtp_mailer import SmtpMailer


@pytest.fixture(autouse=True)
def pending_email(database):
    with database.begin() as session:
        enqueue_sample_email(session, code="£12 × 3")


@pytest.fixture
def server(tmp_path):
    return SmtpServer(tmp_path)


@pytest.fixture
def send_outbox(database, settings, server):
    def send(**smtp_overrides):
        mailer = SmtpMailer(server.settings.model_copy(update=smtp_overrides))
        send_pending_emails(database, settings, mailer)

    return send


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_delivers_over_tls(server, send_outbox, security):
    with server.listen(security):
        send_outbox(security=security)

    [message] = server.messages
    assert "£12 × 3" in get_body(message, "plain")


def test_delivers_once_after_outage(server, send_outbox, time_machine):
    send_outbox()
    advance_clock(time_machine, seconds=5)

    with server.listen():
        send_outbox()
        send_outbox()

    assert [message["To"] for message in server.messages] == [RECIPIENT]


def test_backs_off_after_repeated_failures(server, send_outbox, time_machine):
    for _ in range(7):
        advance_clock(time_machine, minutes=5)
        send_outbox()
    advance_clock(time_machine, minutes=4)

    with server.listen():
        send_outbox()

    assert server.messages == []


def test_sends_nothing_to_server_without_tls(server, send_outbox):
    with server.listen("none"):
        send_outbox()

    assert server.messages == []


def test_sends_nothing_to_server_with_untrusted_certificate(server, send_outbox):
    with server.listen():
        send_outbox(ca_file=None)

    assert server.messages == []


def test_keeps_email_when_server_does_not_respond(database, server, send_outbox):
    with socket.create_server((server.settings.host, server.settings.port)):
        send_outbox(timeout_seconds=0.1)

    assert count_rows(database, OutboxEmail) == 1


@pytest.mark.parametrize(
    ("reply", "expected_row_count"),
    [("550 5.1.1 No such user", 0), ("450 4.2.0 Greylisted", 1), ("550 5.7.1 Relaying denied", 1)],
)
def test_drops_email_only_for_bad_mailbox(database, server, send_outbox, reply, expected_row_count):
    server.replies_by_recipient[RECIPIENT] = reply

    with server.listen():
        send_outbox()

    assert count_rows(database, OutboxEmail) == expected_row_count


def test_failing_email_does_not_block_later_ones(database, server, send_outbox):
    server.replies_by_recipient[RECIPIENT] = "450 4.2.0 Greylisted"
    with database.begin() as session:
        enqueue_sample_email(session, to="later@example.com")

    with server.listen():
        send_outbox()

    assert [message["To"] for message in server.messages] == ["later@example.com"]
