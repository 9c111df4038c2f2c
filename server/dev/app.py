"""The API with the development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mail_endpoints import create_mail_router
from dev.mail_sink import MailSink
from dev.settings import DevSettings
from vanloom.app import Adapters, create_app
from vanloom.task_queue import CeleryTaskQueue


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, Adapters(task_queue=CeleryTaskQueue(settings.broker_url)))
    app.include_router(create_mail_router(MailSink(settings.data_directory)))
    # The browser preview runs on another origin. Phones need no CORS, so production has none.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app
