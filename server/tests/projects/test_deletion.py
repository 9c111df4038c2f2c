import pytest

from tests.support.projects import PROJECT_ID, PROJECT_URL, build_cable, put_project
from tests.support.responses import get_error
from tests.support.rows import dump_stored_text

PRIVATE_TEXT = "Private text"


@pytest.fixture(autouse=True)
def stored_project(client):
    cables = [build_cable(toName=PRIVATE_TEXT)]
    return put_project(client, name=PRIVATE_TEXT, cables=cables, mutationId="mutation-1").json()


def test_lists_deleted_project_as_tombstone(client):
    client.delete(PROJECT_URL)

    assert client.get("/projects").json() == {"items": [], "deletedIds": [PROJECT_ID]}


def test_returns_410_on_read(client):
    client.delete(PROJECT_URL)

    assert get_error(client.get(PROJECT_URL)) == (410, "project_deleted")


@pytest.mark.parametrize(
    "fields",
    [{"version": 2, "baseVersion": 1}, {"baseVersion": 0}, {"mutationId": "mutation-1"}],
    ids=["update", "create", "retry"],
)
def test_returns_410_on_write(client, fields):
    client.delete(PROJECT_URL)

    assert get_error(put_project(client, **fields)) == (410, "project_deleted")


def test_repeated_delete_succeeds(client):
    client.delete(PROJECT_URL)

    assert client.delete(PROJECT_URL).status_code == 204


def test_erases_content(client, database):
    client.delete(PROJECT_URL)

    assert PRIVATE_TEXT not in dump_stored_text(database)


def test_deletes_when_base_version_matches(client):
    assert client.delete(PROJECT_URL, params={"baseVersion": 1}).status_code == 204


def test_returns_409_with_stored_copy_when_base_version_is_stale(client):
    stored_copy = put_project(client, version=2, baseVersion=1).json()

    response = client.delete(PROJECT_URL, params={"baseVersion": 1})

    assert (response.status_code, response.json()["project"]) == (409, stored_copy)
