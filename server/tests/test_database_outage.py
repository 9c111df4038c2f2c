from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text
from structlog.testing import capture_logs

from dev.databases import connect_to_server
from tests.support.projects import put_project
from tests.support.responses import get_error
from vanloom.auth.tokens import create_token
from vanloom.backoffice.cookies import SESSION_COOKIE
from vanloom.backoffice.staff import STAFF_TOKEN


@contextmanager
def refuse_connections(database_url):
    name = make_url(database_url).database
    terminate = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
    )
    with connect_to_server(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(terminate, {"name": name})
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


@pytest.mark.parametrize("url", ["/health", "/projects"])
def test_read_returns_503(client, database_url, url):
    with refuse_connections(database_url):
        assert get_error(client.get(url)) == (503, "service_unavailable")


def test_back_office_logs_outage(client, settings, user, database_url):
    client.cookies[SESSION_COOKIE] = create_token(settings, user.id, STAFF_TOKEN)

    with refuse_connections(database_url), capture_logs() as records:
        response = client.get("/backoffice/orders")

    assert response.status_code == 503
    assert [record["event"] for record in records] == ["database_unavailable"]


def test_write_succeeds_on_retry_after_outage(client, database_url):
    with refuse_connections(database_url):
        assert put_project(client).status_code == 503

    assert put_project(client).status_code == 200


def test_replaces_dropped_connection_without_failing_request(client, database_url):
    with refuse_connections(database_url):
        pass

    assert client.get("/health").json() == {"status": "ok"}


def test_socket_closes_with_retry_code(client, settings, user, database_url):
    with refuse_connections(database_url), client.websocket_connect("/events") as socket:
        socket.send_json({"token": create_token(settings, user.id)})

        assert socket.receive()["code"] == 1013
