"""The production API: `uvicorn vanloom.main:app`."""

from vanloom.app import Adapters, create_app
from vanloom.logging_config import configure_logging
from vanloom.settings import Settings, load_settings
from vanloom.task_queue import CeleryTaskQueue

settings = load_settings(Settings)
configure_logging(settings.log_level)
app = create_app(settings, Adapters(task_queue=CeleryTaskQueue(settings.broker_url)))
