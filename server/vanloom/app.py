import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from vanloom import health
from vanloom.accounts import endpoints as accounts
from vanloom.auth import endpoints as auth
from vanloom.backoffice.app import mount_back_office
from vanloom.catalogue import endpoints as catalogue
from vanloom.database import create_database_engine, create_session_factory
from vanloom.error_handler import add_error_handlers
from vanloom.errors import ServiceUnavailableError, ValidationFailedError, describe_errors
from vanloom.events import endpoints as events
from vanloom.events.broadcaster import EventBroadcaster
from vanloom.middleware.body_limit import BodyLimitMiddleware, BodyTooLargeError
from vanloom.middleware.no_store import NoStoreMiddleware
from vanloom.middleware.request_log import RequestLogMiddleware
from vanloom.orders import endpoints as orders
from vanloom.payments.gateway import PaymentGateway
from vanloom.projects import endpoints as projects
from vanloom.settings import Settings
from vanloom.storage.file_storage import FileStorage
from vanloom.task_queue import TaskQueue, submit_tasks_on_commit

# One uploaded plan allocates over 1,000 objects. At Python 3.11's default threshold of 700,
# garbage collection takes a third of a save's CPU time.
GC_ALLOCATION_THRESHOLD = 100_000

ROUTERS = (
    health.router,
    auth.router,
    accounts.router,
    projects.router,
    catalogue.router,
    orders.router,
    events.router,
)


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The external systems that an entry point supplies."""

    task_queue: TaskQueue
    storage: FileStorage
    payment_gateway: PaymentGateway | None


def create_unconfigured_app() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Vanloom API",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        lifespan=_manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            BodyTooLargeError, ValidationFailedError, ServiceUnavailableError
        ),
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.database = create_session_factory(app.state.engine)
    app.state.broadcaster = EventBroadcaster(settings.database_url)
    app.state.task_queue = adapters.task_queue
    app.state.storage = adapters.storage
    app.state.payment_gateway = adapters.payment_gateway
    submit_tasks_on_commit(app.state.database, adapters.task_queue)

    mount_back_office(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=8192, compresslevel=5)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(app.state.broadcaster.run_forever())
        yield
        listener.cancel()
    app.state.task_queue.close()
    app.state.engine.dispose()
