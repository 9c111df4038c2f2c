import smtplib
import ssl
from email.message import EmailMessage
from typing import Literal

from pydantic import FilePath, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from vanloom.mail.mailer import RecipientRejectedError

# RFC 5321, section 4.2.3: the address is malformed, unknown, not local or not allowed.
BAD_MAILBOX_REPLY_CODES = {501, 550, 551, 553}
# RFC 3463, section 3.8: a policy refusal such as "relaying denied", which an operator can fix.
POLICY_STATUS_PREFIX = b"5.7."


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str
    password: SecretStr
    ca_file: FilePath | None = None
    timeout_seconds: PositiveFloat = 10


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    def send(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._settings.security == "starttls":
                connection.starttls(context=self._tls_context)
            connection.login(self._settings.username, self._settings.password.get_secret_value())
            try:
                connection.send_message(message)
            except smtplib.SMTPRecipientsRefused as error:
                if all(_is_bad_mailbox(*reply) for reply in error.recipients.values()):
                    raise RecipientRejectedError from error
                raise

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        timeout = self._settings.timeout_seconds
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def _is_bad_mailbox(reply_code: int, reply_text: bytes) -> bool:
    return reply_code in BAD_MAILBOX_REPLY_CODES and not reply_text.startswith(POLICY_STATUS_PREFIX)
