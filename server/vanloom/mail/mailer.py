from email.message import EmailMessage
from typing import Protocol


class RecipientRejectedError(Exception):
    """The mail server permanently refused the recipient, so a retry cannot succeed."""


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Raise `RecipientRejectedError`, or `OSError` for a failure that a retry can fix."""
