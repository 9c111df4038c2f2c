import os

from dev.ports import LOOPBACK_HOST, find_free_port
from vanloom.mail.smtp_mailer import SmtpSettings


def build_production_environment(
    database_url: str, broker_url: str, smtp: SmtpSettings
) -> dict[str, str]:
    """Return the variables with which `vanloom.main` and `vanloom.worker` run on loopback."""
    return os.environ | {
        "DATABASE_URL": database_url,
        "BROKER_URL": broker_url,
        "SECRET_KEY": "test-secret-key-of-at-least-32-bytes",
        "SENDER_EMAIL": "hello@vanloom.test",
        "SUPPORT_EMAIL": "support@vanloom.test",
        "SMTP_HOST": smtp.host,
        "SMTP_PORT": str(smtp.port),
        "SMTP_USERNAME": smtp.username,
        "SMTP_PASSWORD": smtp.password.get_secret_value(),
        "SMTP_CA_FILE": str(smtp.ca_file),
        "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{find_free_port()}",
        "S3_BUCKET": "unused",
        "S3_ACCESS_KEY_ID": "unused",
        "S3_SECRET_ACCESS_KEY": "unused",
    }
