import pytest

from tests.support.projects import PROJECT_URL, build_project, put_project
from tests.support.responses import get_error

UPDATE = build_project(name="Changed", version=2, baseVersion=1)
PROJECT_METHODS = ["GET", "PUT", "DELETE"]
PROTECTED_ENDPOINTS = [
    ("GET", "/projects"),
    ("POST", "/account/deletion"),
    *((method, PROJECT_URL) for method in PROJECT_METHODS),
]


@pytest.fixture(autouse=True)
def stored_project(client):
    return put_project(client).json()


@pytest.mark.parametrize(("method", "url"), PROTECTED_ENDPOINTS)
def test_returns_401_to_anonymous_client(anonymous_client, method, url):
    assert get_error(anonymous_client.request(method, url, json=UPDATE)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "url"), PROTECTED_ENDPOINTS)
def test_returns_401_once_account_deletion_is_requested(client, method, url):
    client.post("/account/deletion")

    assert get_error(client.request(method, url, json=UPDATE)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "url"), PROTECTED_ENDPOINTS)
def test_allows_owner(client, method, url):
    assert client.request(method, url, json=UPDATE).is_success


@pytest.mark.parametrize("method", PROJECT_METHODS)
def test_returns_404_to_other_user(client, other_client, stored_project, method):
    response = other_client.request(method, PROJECT_URL, json=UPDATE)

    assert get_error(response) == (404, "not_found")
    assert client.get(PROJECT_URL).json() == stored_project


@pytest.mark.parametrize("method", PROJECT_METHODS)
def test_returns_404_to_other_user_for_tombstone(client, other_client, method):
    client.delete(PROJECT_URL)

    assert other_client.request(method, PROJECT_URL, json=UPDATE).status_code == 404


def test_list_omits_projects_and_tombstones_of_other_users(client, other_client):
    put_project(client, "project-2")
    client.delete(PROJECT_URL)

    assert other_client.get("/projects").json() == {"items": [], "deletedIds": []}
