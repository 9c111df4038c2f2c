"""The production worker: `celery -A vanloom.worker worker`, and `beat` for its schedule."""

from vanloom.celery_app import create_celery_app
from vanloom.mail.smtp_mailer import SmtpMailer, SmtpSettings
from vanloom.payments.settings import load_gateway
from vanloom.settings import Settings, load_settings

app = create_celery_app(
    load_settings(Settings), SmtpMailer(load_settings(SmtpSettings)), load_gateway()
)
