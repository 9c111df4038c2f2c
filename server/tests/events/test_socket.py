from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.support.clock import advance_clock
from tests.support.projects import PROJECT_ID, PROJECT_URL, put_project
from vanloom.auth.tokens import create_token
from vanloom.events import endpoints
from vanloom.events.publisher import publish_event

READY_EVENT = {"type": "ready"}
PROJECT_EVENT = {"type": "project", "id": PROJECT_ID}


@pytest.fixture
def socket_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def socket(socket_client, settings, user):
    with subscribe(socket_client, create_token(settings, user.id)) as socket:
        yield socket


@contextmanager
def subscribe(socket_client, token):
    with socket_client.websocket_connect("/events") as socket:
        socket.send_json({"token": token})
        assert socket.receive_json() == READY_EVENT
        yield socket


def receive_close_code(socket):
    try:
        while True:
            assert socket.receive_json() == READY_EVENT
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def test_sends_event_for_create_update_and_delete(socket, client):
    put_project(client)
    put_project(client, version=2, baseVersion=1)
    client.delete(PROJECT_URL)

    assert [socket.receive_json() for _ in range(3)] == [PROJECT_EVENT] * 3


def test_sends_event_to_every_socket_of_user(socket, socket_client, client, settings, user):
    with subscribe(socket_client, create_token(settings, user.id)) as second_socket:
        put_project(client)

        assert socket.receive_json() == second_socket.receive_json() == PROJECT_EVENT


def test_omits_events_of_other_users(socket, client, other_client):
    put_project(other_client, "other-project")
    put_project(client)

    assert socket.receive_json() == PROJECT_EVENT


def test_omits_event_of_rolled_back_transaction(socket, client, database, user):
    with database.begin() as session:
        publish_event(session, user.id, "order", "order-1")
        session.rollback()
    put_project(client)

    assert socket.receive_json() == PROJECT_EVENT


def test_resumes_with_ready_event_after_listener_disconnects(socket, client, database):
    with database.begin() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

    assert socket.receive_json() == READY_EVENT
    put_project(client)
    assert socket.receive_json() == PROJECT_EVENT


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not json", ""])
def test_closes_on_invalid_authentication(socket_client, message):
    with socket_client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_closes_when_authentication_times_out(socket_client, monkeypatch):
    monkeypatch.setattr(endpoints, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with socket_client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1008


def test_sends_no_event_after_token_expires(socket, database, user, time_machine):
    advance_clock(time_machine, days=91)

    with database.begin() as session:
        publish_event(session, user.id, "order", "order-1")

    assert receive_close_code(socket) == 4401


def test_sends_heartbeat_when_idle(socket_client, settings, user, monkeypatch):
    monkeypatch.setattr(endpoints, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with socket_client.websocket_connect("/events") as socket:
        socket.send_json({"token": create_token(settings, user.id)})

        assert {"type": "heartbeat"} in [socket.receive_json(), socket.receive_json()]


def test_closes_when_account_is_deleted(socket, client):
    client.post("/account/deletion")

    assert receive_close_code(socket) == 4401


def test_rejects_token_of_deleted_account(socket_client, client, settings, user):
    client.post("/account/deletion")

    with socket_client.websocket_connect("/events") as socket:
        socket.send_json({"token": create_token(settings, user.id)})

        assert receive_close_code(socket) == 4401
