import pytest
from sqlalchemy import insert, select

from tests.support.concurrency import run_concurrently
from tests.support.projects import PROJECT_URL, put_project
from tests.support.responses import get_error
from tests.support.rows import count_rows
from vanloom.projects.models import Project


@pytest.fixture(autouse=True)
def account_with_199_projects(client, database):
    put_project(client)
    with database.begin() as session:
        row = session.execute(select(Project.__table__)).mappings().one()
        session.execute(insert(Project), [{**row, "id": f"copy-{index}"} for index in range(198)])


def test_refuses_project_201_and_names_limit(client):
    put_project(client, "project-200").raise_for_status()

    response = put_project(client, "project-201")

    assert get_error(response) == (422, "project_limit_reached")
    assert "200" in response.json()["message"]


def test_holds_under_concurrent_creates(client, database):
    run_concurrently(lambda index: put_project(client, f"concurrent-{index}"), 10)

    assert count_rows(database, Project) == 200


def test_allows_update_at_limit(client):
    put_project(client, "project-200")

    assert put_project(client, version=2, baseVersion=1).status_code == 200


def test_does_not_count_tombstones(client):
    put_project(client, "project-200")
    client.delete(PROJECT_URL)

    assert put_project(client, "project-201").status_code == 200
