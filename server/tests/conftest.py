import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.local_storage import LocalStorage
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.task_queue import FakeTaskQueue
from tests.support.catalogue import insert_seed_products
from tests.support.inbox import Inbox
from tests.support.projects import build_cable, put_project
from tests.support.users import build_auth_headers, create_user
from vanloom.app import Adapters, create_app
from vanloom.database import Base
from vanloom.logging_config import configure_logging
from vanloom.migration import migrate_database
from vanloom.settings import Settings


@pytest.fixture(autouse=True)
def reset_logging():
    configure_logging("WARNING")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        broker_url="memory://",
        secret_key="test-secret-key-of-at-least-32-bytes",
        sender_email="hello@vanloom.test",
        support_email="support@vanloom.test",
    )


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
def gateway(tmp_path):
    return FakePaymentGateway(tmp_path)


@pytest.fixture
def storage(tmp_path):
    return LocalStorage(tmp_path)


@pytest.fixture
def app(settings, task_queue, storage, gateway):
    """Transactions really commit, so each test starts by emptying the tables."""
    adapters = Adapters(task_queue=task_queue, storage=storage, payment_gateway=gateway)
    app = create_app(settings, adapters)
    with app.state.database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    yield app
    app.state.engine.dispose()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def catalogue(database):
    insert_seed_products(database)


@pytest.fixture
def inbox(database, settings):
    return Inbox(database, settings)


@pytest.fixture
def user(database):
    return create_user(database, "owner@example.com")


@pytest.fixture
def other_user(database):
    return create_user(database, "other@example.com")


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def client(app, settings, user):
    return TestClient(app, headers=build_auth_headers(settings, user))


@pytest.fixture
def other_client(app, settings, other_user):
    return TestClient(app, headers=build_auth_headers(settings, other_user))


@pytest.fixture
def buyer(client, catalogue):
    """`client`, with a stocked catalogue and a project that has one cable."""
    put_project(client, cables=[build_cable()]).raise_for_status()
    return client
