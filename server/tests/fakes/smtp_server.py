import logging
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import Any, Literal

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, Session

from dev.ports import LOOPBACK_HOST, find_free_port
from vanloom.mail.smtp_mailer import SmtpSettings

USERNAME = "vanloom"
PASSWORD = "smtp-password"

# aiosmtpd warns about its own deprecated attribute on every login.
logging.getLogger("mail.log").setLevel(logging.ERROR)


class SmtpServer:
    """A real SMTP server on loopback that requires TLS and a password."""

    def __init__(self, directory: Path) -> None:
        self.messages: list[EmailMessage] = []
        self.replies_by_recipient: dict[str, str] = {}
        authority = trustme.CA()
        ca_file = directory / "ca.pem"
        authority.cert_pem.write_to_path(ca_file)
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(LOOPBACK_HOST).configure_cert(self._tls_context)
        self.settings = SmtpSettings(
            host=LOOPBACK_HOST,
            port=find_free_port(),
            username=USERNAME,
            password=PASSWORD,
            ca_file=ca_file,
        )

    @contextmanager
    def listen(self, security: Literal["starttls", "tls", "none"] = "starttls") -> Iterator[None]:
        options_by_security: dict[str, dict[str, Any]] = {
            "starttls": {"tls_context": self._tls_context, "require_starttls": True},
            "tls": {"ssl_context": self._tls_context, "auth_require_tls": False},
            "none": {"auth_require_tls": False},
        }
        controller = Controller(
            self,
            LOOPBACK_HOST,
            self.settings.port,
            authenticator=_authenticate,
            ready_timeout=30,
            **options_by_security[security],
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_RCPT(
        self, _server: SMTP, session: Session, envelope: Envelope, address: str, _options: list[str]
    ) -> str:
        if not session.authenticated:
            return "530 5.7.0 Authentication required"
        envelope.rcpt_tos.append(address)
        return self.replies_by_recipient.get(address, "250 OK")

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        self.messages.append(
            message_from_bytes(envelope.original_content or b"", policy=policy.default)
        )
        return "250 OK"


def _authenticate(
    _server: SMTP, _session: Session, _envelope: Envelope, _mechanism: str, credentials: object
) -> AuthResult:
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)
