from tests.support.projects import PROJECT_URL, put_project
from tests.support.responses import get_error
from vanloom.projects.schemas.sync import ProjectListResponse


def test_lists_last_edited_project_first(client):
    put_project(client, "may", updatedAt="2026-05-01T00:00:00Z")
    put_project(client, "july", updatedAt="2026-07-01T00:00:00Z")
    put_project(client, "june", updatedAt="2026-06-01T00:00:00Z")

    items = client.get("/projects").json()["items"]

    assert [item["id"] for item in items] == ["july", "june", "may"]


def test_list_matches_its_documented_schema(client):
    put_project(client, partChoices={"battery": {"source": "catalogue", "sku": "BATTERY-100"}})

    body = client.get("/projects").json()

    assert body == ProjectListResponse(**body).model_dump(mode="json")


def test_returns_404_for_unknown_project(client):
    assert get_error(client.get(PROJECT_URL)) == (404, "not_found")
