import pytest
from sqlalchemy import update

from tests.support.concurrency import run_concurrently
from tests.support.projects import PROJECT_ID, PROJECT_URL, build_cable, put_project
from vanloom.projects.models import Project

ORDERED_LINES = [{"sku": "FUSE-10", "qty": 2}]


def test_creates_project(client, user):
    response = put_project(client, name="Ski van")

    expected = {"id": PROJECT_ID, "userId": user.id, "name": "Ski van", "version": 1}
    assert response.status_code == 200
    assert response.json().items() >= expected.items()


def test_updates_project_when_base_version_matches(client):
    put_project(client)

    response = put_project(client, name="Renamed", version=4, baseVersion=1)

    assert (response.json()["name"], response.json()["version"]) == ("Renamed", 4)
    assert client.get(PROJECT_URL).json() == response.json()


def test_returns_every_document_field_as_uploaded(client):
    fields = {
        "name": "Zoë’s <van> 🚐",
        "cartOverrides": [{"sku": "FUSE-10", "qty": 0, "added": False}],
        "measuredLengthsM": {"appliance:fridge": 2.5, "__proto__": 1.5, "snake_case_id": 3.5},
        "layoutPositions": {"battery": {"x": 0.25, "y": 0.75}},
        "completedSteps": {"mount-battery": "fingerprint"},
        "updatedAt": "2026-06-01T08:30:00Z",
    }

    put_project(client, **fields)

    assert client.get(PROJECT_URL).json().items() >= fields.items()


def test_fills_defaults_of_part_choice(client):
    battery = {"source": "catalogue", "sku": "BATTERY-100"}

    response = put_project(client, partChoices={"battery": battery})

    assert response.json()["partChoices"]["battery"] == battery | {"qty": 1, "ownedQty": 0}


def test_replaces_stored_cables(client, database):
    put_project(client, cables=[build_cable(lengthM=3)])

    put_project(client, version=2, baseVersion=1, cables=[build_cable(lengthM=4.5)])

    with database.begin() as session:
        cables = session.get(Project, PROJECT_ID).cables
    assert [cable["lengthM"] for cable in cables] == [4.5]


@pytest.mark.parametrize("base_version", [0, 1, 3])
def test_returns_409_with_stored_copy_when_base_version_differs(client, base_version):
    stored_copy = put_project(client, version=2).json()

    response = put_project(client, name="Stale", version=9, baseVersion=base_version)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert response.json()["project"] == stored_copy


@pytest.mark.parametrize(("version", "expected_status"), [(2, 409), (3, 409), (7, 200)])
def test_requires_higher_version_when_base_version_is_absent(client, version, expected_status):
    put_project(client, version=3)

    response = put_project(client, version=version, baseVersion=None)

    assert response.status_code == expected_status


def test_recreates_project_that_server_does_not_have(client):
    response = put_project(client, version=6, baseVersion=5)

    assert (response.status_code, response.json()["version"]) == (200, 6)


def test_returns_stored_copy_when_mutation_id_repeats(client):
    stored_copy = put_project(client, mutationId="mutation-1").json()

    response = put_project(client, mutationId="mutation-1")

    assert (response.status_code, response.json()) == (200, stored_copy)


def test_returns_409_when_repeated_mutation_was_superseded(client):
    put_project(client, mutationId="mutation-1")
    put_project(client, mutationId="mutation-2", version=2, baseVersion=1)

    response = put_project(client, mutationId="mutation-1")

    assert response.status_code == 409


def test_accepts_one_of_concurrent_updates(client):
    put_project(client)

    responses = run_concurrently(lambda _: put_project(client, version=2, baseVersion=1), 10)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9


def test_accepts_one_of_concurrent_creates(client):
    responses = run_concurrently(lambda _: put_project(client), 10)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9


def test_acknowledges_every_concurrent_retry_of_one_mutation(client):
    responses = run_concurrently(lambda _: put_project(client, mutationId="mutation-1"), 10)

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("field", "value"),
    [("schematicUnlocked", True), ("userId", "another-user"), ("orderedLines", ORDERED_LINES)],
)
def test_ignores_server_written_field(client, field, value):
    put_project(client, **{field: value})

    response = put_project(client, version=2, baseVersion=1, **{field: value})

    assert response.json()[field] != value


def test_keeps_server_written_fields_on_update(client, database):
    put_project(client)
    with database.begin() as session:
        session.execute(
            update(Project).values(schematic_unlocked=True, ordered_lines=ORDERED_LINES)
        )

    project = put_project(client, version=2, baseVersion=1, schematicUnlocked=False).json()

    assert (project["schematicUnlocked"], project["orderedLines"]) == (True, ORDERED_LINES)
