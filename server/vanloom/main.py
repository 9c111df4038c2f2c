"""The production API: `uvicorn vanloom.main:app`."""

from vanloom.app import Adapters, create_app
from vanloom.logging_config import configure_logging
from vanloom.payments.settings import load_gateway
from vanloom.settings import Settings, load_settings
from vanloom.storage.s3_storage import S3Settings, S3Storage
from vanloom.task_queue import CeleryTaskQueue

settings = load_settings(Settings)
configure_logging(settings.log_level)
adapters = Adapters(
    task_queue=CeleryTaskQueue(settings.broker_url),
    storage=S3Storage(load_settings(S3Settings)),
    payment_gateway=load_gateway(),
)
app = create_app(settings, adapters)
