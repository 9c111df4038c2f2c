import pytest
from sqlalchemy import update

from tests.support.concurrency import run_concurrently
from tests.support.projects import PROJECT_ID, PROJECT_URL, build_cable, put_project
from tests.support.responses import get_error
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
        "cartOverrides": [{"sku": "FUSE-10", "qty": 0, "added": False, "plannedQty": 2}],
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


@pytest.mark.parametrize(
    ("fields", "expected_lengths_m"),
    [({"cables": [build_cable(lengthM=4.5)]}, [4.5]), ({"cables": []}, []), ({}, [3])],
    ids=["changed", "empty", "omitted"],
)
def test_replaces_stored_cables_unless_omitted(client, database, fields, expected_lengths_m):
    put_project(client, cables=[build_cable(lengthM=3)])

    put_project(client, version=2, baseVersion=1, **fields).raise_for_status()

    with database.begin() as session:
        cables = session.get(Project, PROJECT_ID).cables
    assert [cable["lengthM"] for cable in cables] == expected_lengths_m


@pytest.mark.parametrize("base_version", [0, 1, 3])
def test_returns_409_with_stored_copy_when_base_version_differs(client, base_version):
    stored_copy = put_project(client, version=2).json()

    response = put_project(client, name="Stale", version=9, baseVersion=base_version)

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["project"] == stored_copy


@pytest.mark.parametrize(("version", "expected_status"), [(2, 409), (3, 409), (7, 200)])
def test_requires_higher_version_when_base_version_is_absent(client, version, expected_status):
    put_project(client, version=3)

    response = put_project(client, version=version, baseVersion=None)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("version", "base_version"), [(3, 3), (2, 3), (1, 1), (4, 7)])
def test_returns_409_when_version_does_not_exceed_base_version(client, version, base_version):
    stored_copy = put_project(client, version=3).json()

    response = put_project(client, version=version, baseVersion=base_version)

    assert (response.status_code, response.json()["project"]) == (409, stored_copy)


def test_returns_409_to_second_edit_of_same_response(client):
    edit = put_project(client, mutationId="mutation-1").json() | {"version": 2}
    client.put(PROJECT_URL, json=edit | {"name": "First edit"}).raise_for_status()

    response = client.put(PROJECT_URL, json=edit | {"name": "Second edit"})

    assert response.status_code == 409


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
