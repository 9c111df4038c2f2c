import json

import pytest

from tests.support.projects import (
    PROJECT_URL,
    build_appliance,
    build_cable,
    build_project,
    put_project,
)
from tests.support.responses import list_invalid_fields


def build_appliances(count):
    return [build_appliance(id=f"appliance-{index}") for index in range(count)]


def put_raw_body(client, content):
    return client.put(PROJECT_URL, content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "x" * 60, "vanModel": ""},
        {"roofAreaM2": 0, "alternatorA": 55, "tripDays": 1, "offGridDays": 0},
        {"roofAreaM2": 12, "alternatorA": 400, "tripDays": 365, "offGridDays": 365},
        {"appliances": [build_appliance(watts=5000, hoursPerDay=24)]},
        {"appliances": build_appliances(200)},
        {"measuredLengthsM": {"shortest": 0.1, "longest": 25}},
        {"cables": [build_cable(lengthM=0.1), build_cable(lengthM=25)]},
    ],
)
def test_accepts_boundary_values(client, fields):
    assert put_project(client, **fields).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"id": "another-id"}, "id"),
        ({"name": "   "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"usage": "commuting"}, "usage"),
        ({"roofAreaM2": 12.01}, "roofAreaM2"),
        ({"roofAreaM2": float("nan")}, "roofAreaM2"),
        ({"roofAreaM2": -0.01}, "roofAreaM2"),
        ({"alternatorA": 54}, "alternatorA"),
        ({"alternatorA": 401}, "alternatorA"),
        ({"tripDays": 0}, "tripDays"),
        ({"offGridDays": -1}, "offGridDays"),
        ({"tripDays": 366}, "tripDays"),
        ({"tripDays": 3, "offGridDays": 4}, "offGridDays"),
        ({"appliances": build_appliances(201)}, "appliances"),
        ({"appliances": [build_appliance(id="duplicate")] * 2}, "appliances"),
        ({"appliances": [build_appliance(watts=5001)]}, "appliances.0.watts"),
        ({"appliances": [build_appliance(hoursPerDay=-1)]}, "appliances.0.hoursPerDay"),
        ({"measuredLengthsM": {"fridge": 25.1}}, "measuredLengthsM.fridge"),
        ({"cables": [build_cable(lengthM=0.09)]}, "cables.0.lengthM"),
        ({"cables": [build_cable(lengthM=25.1)]}, "cables.0.lengthM"),
        ({"cables": [build_cable(currentA=float("inf"))]}, "cables.0.currentA"),
        ({"version": 2**31}, "version"),
        ({"version": 0}, "version"),
        ({"updatedAt": "2026-05-01T10:00:00"}, "updatedAt"),
        ({"updatedAt": "0001-01-01T00:00:00+14:00"}, "updatedAt"),
    ],
)
def test_names_invalid_field(client, fields, expected_field):
    response = put_raw_body(client, json.dumps(build_project(**fields)))

    assert list_invalid_fields(response) == [expected_field]


@pytest.mark.parametrize(("text", "expected_cause"), [("a\0b", "NUL"), ("a\ud83d", "unicode")])
@pytest.mark.parametrize(
    "build_fields",
    [
        lambda text: {"name": text},
        lambda text: {"mutationId": text},
        lambda text: {"appliances": [build_appliance(name=text)]},
        lambda text: {"cables": [build_cable(label=text)]},
        lambda text: {"completedSteps": {text: "fingerprint"}},
    ],
    ids=["name", "mutationId", "appliance", "cable", "record key"],
)
def test_names_cause_of_unstorable_text(client, build_fields, text, expected_cause):
    response = put_raw_body(client, json.dumps(build_project(**build_fields(text))))

    assert response.status_code == 422
    assert expected_cause in response.json()["message"]


@pytest.mark.parametrize(
    "fields",
    [
        {"cables": [build_cable(lengthM=0)] * 100},
        {"measuredLengthsM": {f"run-{index}": 0 for index in range(100)}},
    ],
    ids=["list", "record"],
)
def test_stops_at_first_invalid_entry_of_large_collection(client, fields):
    assert len(list_invalid_fields(put_project(client, **fields))) == 1


def test_rejects_nul_in_path(client):
    assert list_invalid_fields(client.get("/projects/a%00b")) == ["project_id"]


@pytest.mark.parametrize(
    ("fields", "expected_limit"),
    [
        ({"roofAreaM2": 1e9}, "equal to 12"),
        ({"alternatorA": 10**30}, "equal to 400"),
        ({"tripDays": 10**6}, "equal to 365"),
        ({"tripDays": 3, "offGridDays": 300}, "tripDays (3)"),
        ({"cables": [build_cable(lengthM=1e6)]}, "equal to 25"),
        ({"appliances": build_appliances(5000)}, "at most 200"),
    ],
)
def test_names_exceeded_limit(client, fields, expected_limit):
    assert expected_limit in put_project(client, **fields).json()["message"]


def test_names_missing_content_type(client):
    response = client.put(PROJECT_URL, content=json.dumps(build_project()))

    assert "Content-Type: application/json" in response.json()["message"]


@pytest.mark.parametrize("content", ["", "{", "[]"])
def test_rejects_body_that_is_not_json_object(client, content):
    assert list_invalid_fields(put_raw_body(client, content)) == ["body"]


def test_rejects_deeply_nested_body(client):
    assert put_raw_body(client, "[" * 100_000).is_client_error


def test_converts_updated_at_to_utc(client):
    response = put_project(client, updatedAt="2026-05-01T23:30:00+23:00")

    assert response.json()["updatedAt"] == "2026-05-01T00:30:00Z"
