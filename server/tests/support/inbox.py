import re

from tests.fakes.mailer import FakeMailer
from vanloom.mail.delivery import send_pending_emails


class Inbox:
    """Sends the outbox, as the worker would, before each read."""

    def __init__(self, database, settings):
        self._database = database
        self._settings = settings
        self._mailer = FakeMailer()

    def list_messages(self, recipient):
        send_pending_emails(self._database, self._settings, self._mailer)
        return [message for message in self._mailer.messages if message["To"] == recipient]

    def get_latest_code(self, recipient):
        return re.search(r"\d{6}", get_body(self.list_messages(recipient)[-1], "plain"))[0]


def get_body(message, subtype):
    return message.get_body((subtype,)).get_content()
