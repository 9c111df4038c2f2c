import pytest

from tests.support.catalogue import get_product, update_product
from tests.support.orders import (
    create_paid_order,
    create_pending_order,
    post_cancel,
    post_order,
    post_quote,
    replace_cables,
)
from tests.support.projects import build_cable

CABLE_SKU = "VL-CABLE-2.5-RD"
each_kit_option = pytest.mark.parametrize("kit_option", ["madeToMeasure", "raw"])


@each_kit_option
def test_refuses_a_kit_alone_for_a_locked_project(buyer, kit_option):
    response = post_order(buyer, lines=[], kitOption=kit_option)

    assert response.json()["refusal"]["code"] == "kit_needs_component"


@each_kit_option
def test_accepts_a_kit_alone_for_an_unlocked_project(buyer, gateway, kit_option):
    create_paid_order(buyer, gateway)

    order = create_paid_order(buyer, gateway, lines=[], kitOption=kit_option)

    assert (order["status"], order["kitCableCount"]) == ("paid", 1)


@each_kit_option
def test_refuses_a_kit_with_a_red_run(buyer, kit_option):
    replace_cables(buyer, build_cable(status="noValidGauge", gaugeMm2=None))

    response = post_order(buyer, kitOption=kit_option)

    assert (response.status_code, response.json()["refusal"]["code"]) == (422, "kit_has_red_run")


def test_accepts_parts_for_a_project_with_a_red_run(buyer):
    replace_cables(buyer, build_cable(status="noValidGauge", gaugeMm2=None))

    assert post_order(buyer).status_code == 201


@pytest.mark.parametrize(("length_m", "expected_code"), [(3, None), (3.5, "lengths_changed")])
def test_made_to_measure_kit_needs_the_confirmed_lengths(buyer, length_m, expected_code):
    fingerprint = post_quote(buyer).json()["cablesFingerprint"]
    replace_cables(buyer, build_cable(lengthM=length_m))

    response = post_order(buyer, kitOption="madeToMeasure", confirmedCablesFingerprint=fingerprint)

    assert response.json().get("code") == expected_code


def test_reserves_cable_in_whole_metres(buyer, database):
    update_product(database, CABLE_SKU, stock=10)
    replace_cables(buyer, build_cable(lengthM=3.2))

    create_pending_order(buyer, kitOption="madeToMeasure")

    assert get_product(database, CABLE_SKU).stock == 6


def test_cancelling_releases_the_kit_materials(buyer, database):
    update_product(database, CABLE_SKU, stock=10)

    post_cancel(buyer, create_pending_order(buyer, kitOption="raw"))

    assert get_product(database, CABLE_SKU).stock == 10


@pytest.mark.parametrize(
    "change",
    [
        {"id": "added"},
        {"gaugeMm2": 4},
        {"lengthM": 3.1},
        {"conductorCount": 2},
        {"fromTermination": {"kind": "lug", "stud": "M10"}},
        {"toTermination": {"kind": "ferrule"}},
    ],
)
def test_follow_up_kit_holds_only_the_cable_that_the_first_kit_does_not_cover(
    buyer, gateway, change
):
    replace_cables(buyer, build_cable(id="unchanged"), build_cable())
    create_paid_order(buyer, gateway, kitOption="madeToMeasure")
    replace_cables(buyer, build_cable(id="unchanged"), build_cable(**change))

    kit = post_quote(buyer, omitOrderedCables=True).json()["kits"][0]

    assert (kit["cableCount"], kit["omittedCableCount"]) == (1, 1)


def test_refuses_a_follow_up_kit_with_nothing_new(buyer, gateway):
    create_paid_order(buyer, gateway, kitOption="raw")

    response = post_order(buyer, kitOption="raw", omitOrderedCables=True)

    assert response.json()["refusal"]["code"] == "kit_already_ordered"
