import hashlib
import sys
from email.message import EmailMessage
from pathlib import Path

from vanloom.schemas import Schema

SEPARATOR = "-" * 60


class ReceivedEmail(Schema):
    to: str
    subject: str
    text: str
    html: str


class MailSink:
    """Prints each email and appends it to its recipient's file, which the API process reads."""

    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "mail"
        self._directory.mkdir(parents=True, exist_ok=True)

    def send(self, message: EmailMessage) -> None:
        text, html = (part.get_content() for part in message.iter_parts())
        email = ReceivedEmail(to=message["To"], subject=message["Subject"], text=text, html=html)
        with self._get_mailbox_path(email.to).open("ab", buffering=0) as mailbox:
            mailbox.write(email.model_dump_json().encode() + b"\n")
        print(
            f"{SEPARATOR}\nTo: {email.to}\nSubject: {email.subject}\n\n{email.text}{SEPARATOR}",
            # Celery can redirect `sys.stdout` to its log.
            file=sys.__stdout__,
            flush=True,
        )

    def list_emails(self, recipient: str) -> list[ReceivedEmail]:
        """Return the newest email first."""
        path = self._get_mailbox_path(recipient)
        lines = path.read_bytes().splitlines() if path.exists() else []
        return [ReceivedEmail.model_validate_json(line) for line in reversed(lines)]

    def _get_mailbox_path(self, recipient: str) -> Path:
        # An address can contain a path separator.
        return self._directory / f"{hashlib.sha256(recipient.encode()).hexdigest()}.jsonl"
