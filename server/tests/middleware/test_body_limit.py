import json

from tests.support.projects import PROJECT_URL, build_project
from tests.support.responses import get_error

ONE_MB = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def build_padded_body(size_bytes):
    return json.dumps(build_project()).ljust(size_bytes).encode()


def test_accepts_body_at_limit(client):
    response = client.put(PROJECT_URL, content=build_padded_body(ONE_MB), headers=JSON_HEADERS)

    assert response.status_code == 200


def test_refuses_body_above_limit_and_names_limit(client):
    response = client.put(PROJECT_URL, content=build_padded_body(ONE_MB + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert "1 MB" in response.json()["message"]


def test_refuses_declared_length_before_reading_body(client):
    headers = JSON_HEADERS | {"Content-Length": str(1000 * ONE_MB)}

    assert client.put(PROJECT_URL, content=b"{}", headers=headers).status_code == 413


def test_refuses_chunked_body_above_limit(client):
    chunks = iter([b" " * ONE_MB] * 2)

    assert client.put(PROJECT_URL, content=chunks, headers=JSON_HEADERS).status_code == 413
