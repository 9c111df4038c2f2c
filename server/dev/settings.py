import re
from pathlib import Path

from pydantic import PositiveInt, SecretStr

from vanloom.settings import LogLevel, Mailbox, Settings

STAFF_EMAIL = "staff@vanloom.test"


class DevSettings(Settings):
    """`python -m dev` sets DATABASE_URL, BROKER_URL and DATA_DIRECTORY for its processes."""

    api_port: int = 8000
    data_directory: Path
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-32-bytes")
    sender_email: Mailbox = "hello@vanloom.test"
    support_email: Mailbox = "support@vanloom.test"
    # Browser tests sign in hundreds of addresses from loopback.
    code_requests_per_client: PositiveInt = 10_000
    # A development build, Expo Go or the browser preview.
    payment_return_url_pattern: re.Pattern[str] = re.compile(
        r"(vanloom://|exps?://[\w.:-]+/|http://(localhost|[\d.]+):\d+/)[\w/-]*", re.ASCII
    )
    secure_cookies: bool = False
    log_level: LogLevel = "WARNING"
