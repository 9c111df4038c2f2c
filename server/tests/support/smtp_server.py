import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.ports import LOOPBACK_HOST, find_free_port
from vanloom.mail.smtp_mailer import SmtpSettings

USERNAME = "vanloom"
PASSWORD = "smtp-password"


class SmtpServer:
    """A real SMTP server on loopback that requires TLS and a password."""

    def __init__(self, directory):
        self.messages = []
        self.replies_by_recipient = {}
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
    def listen(self, security="starttls"):
        options = {
            "starttls": {"tls_context": self._tls_context, "require_starttls": True},
            "tls": {"ssl_context": self._tls_context, "auth_require_tls": False},
            "none": {"auth_require_tls": False},
        }[security]
        controller = Controller(
            self,
            LOOPBACK_HOST,
            self.settings.port,
            authenticator=_authenticate,
            ready_timeout=30,
            **options,
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_RCPT(self, _server, session, envelope, address, _options):
        if not session.authenticated:
            return "530 5.7.0 Authentication required"
        envelope.rcpt_tos.append(address)
        return self.replies_by_recipient.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def _authenticate(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)
