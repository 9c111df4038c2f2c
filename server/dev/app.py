"""The API with the development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import staff_endpoints
from dev.card_page import create_card_router
from dev.local_storage import LocalStorage
from dev.mail_endpoints import create_mail_router
from dev.mail_sink import MailSink
from dev.request_origin import RequestOriginMiddleware, request_origin
from dev.settings import DevSettings
from tests.fakes.payment_gateway import FakePaymentGateway
from vanloom.app import Adapters, create_app
from vanloom.task_queue import CeleryTaskQueue


def create_dev_app(settings: DevSettings) -> FastAPI:
    gateway = FakePaymentGateway(settings.data_directory, get_origin=request_origin.get)
    adapters = Adapters(
        task_queue=CeleryTaskQueue(settings.broker_url),
        storage=LocalStorage(settings.data_directory),
        payment_gateway=gateway,
    )
    app = create_app(settings, adapters)
    app.include_router(create_card_router(gateway))
    app.include_router(staff_endpoints.router)
    app.include_router(create_mail_router(MailSink(settings.data_directory)))
    app.add_middleware(RequestOriginMiddleware)
    # The browser preview runs on another origin. Phones need no CORS, so production has none.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app
