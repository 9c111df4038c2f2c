"""The Celery application with the development stand-ins."""

from dev.mail_sink import MailSink
from dev.settings import DevSettings
from tests.fakes.payment_gateway import FakePaymentGateway
from vanloom.celery_app import create_celery_app
from vanloom.settings import load_settings

settings = load_settings(DevSettings)
app = create_celery_app(
    settings, MailSink(settings.data_directory), FakePaymentGateway(settings.data_directory)
)
