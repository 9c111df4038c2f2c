import json

import pytest

from tests.support.projects import PROJECT_URL
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, receive_code, verify_code
from vanloom.logging_config import configure_logging


@pytest.fixture
def log_path(tmp_path):
    path = tmp_path / "log.jsonl"
    with path.open("w") as stream:
        configure_logging("INFO", stream)
        yield path


@pytest.fixture
def failing_url(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError(f"Key (email)=({EMAIL}) already exists")

    return "/failure"


def find_record(log_path, event):
    records = map(json.loads, log_path.read_text().splitlines())
    return next(record for record in records if record["event"] == event)


def test_logs_request_with_id_from_response_header(client, log_path):
    response = client.get(PROJECT_URL)

    expected = {
        "request_id": response.headers["X-Request-ID"],
        "method": "GET",
        "route": "/projects/{project_id}",
        "status": 404,
    }
    assert find_record(log_path, "request").items() >= expected.items()


def test_logs_back_office_route_with_its_prefix(client, log_path):
    client.get("/backoffice/orders/order-1")

    assert find_record(log_path, "request")["route"] == "/backoffice/orders/{order_id}"


def test_logs_no_address_code_or_token(anonymous_client, inbox, log_path):
    code = receive_code(anonymous_client, inbox)
    token = verify_code(anonymous_client, code).json()["accessToken"]
    anonymous_client.get("/projects", headers={"Authorization": f"Bearer {token}"})

    log_text = log_path.read_text()
    assert "/auth/verify" in log_text
    assert [secret for secret in (EMAIL, code, token) if secret in log_text] == []


def test_answers_unhandled_error_with_json(client, failing_url):
    assert get_error(client.get(failing_url)) == (500, "internal_server_error")


def test_logs_traceback_without_exception_message(client, failing_url, log_path):
    client.get(failing_url)

    exception = find_record(log_path, "unhandled_error")["exception"]
    assert exception.endswith("builtins.RuntimeError")
    assert EMAIL not in exception
