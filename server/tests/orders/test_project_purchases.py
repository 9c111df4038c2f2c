from tests.support.catalogue import BATTERY_SKU, FUSE_SKU
from tests.support.orders import (
    build_line,
    create_authorised_order,
    create_paid_order,
    create_pending_order,
    post_charge,
    refund_order,
    replace_cables,
    ship_order,
)
from tests.support.projects import PROJECT_URL, build_cable


def fetch_project(client):
    return client.get(PROJECT_URL).json()


def test_payment_unlocks_the_schematic_without_changing_the_version(buyer, gateway):
    create_paid_order(buyer, gateway)

    project = fetch_project(buyer)
    assert (project["schematicUnlocked"], project["version"]) == (True, 1)


def test_declined_payment_leaves_the_project_as_it_was(buyer):
    expected_project = fetch_project(buyer)

    post_charge(buyer, create_pending_order(buyer, kitOption="raw"))

    assert fetch_project(buyer) == expected_project


def test_refunding_the_only_order_restores_the_project(buyer, database, gateway):
    expected_project = fetch_project(buyer)

    refund_order(database, gateway, create_paid_order(buyer, gateway, kitOption="raw"))

    assert fetch_project(buyer) == expected_project


def test_another_component_order_keeps_the_schematic_unlocked(buyer, database, gateway):
    ship_order(database, create_paid_order(buyer, gateway))

    refund_order(database, gateway, create_paid_order(buyer, gateway))

    assert fetch_project(buyer)["schematicUnlocked"]


def test_kit_order_alone_does_not_keep_the_schematic_unlocked(buyer, database, gateway):
    component_order = create_paid_order(buyer, gateway)
    create_paid_order(buyer, gateway, lines=[], kitOption="raw")

    refund_order(database, gateway, component_order)

    assert not fetch_project(buyer)["schematicUnlocked"]


def test_ordered_lines_sum_each_sku_with_the_most_recent_last(buyer, gateway):
    create_paid_order(buyer, gateway, lines=[build_line(FUSE_SKU, 2), build_line(BATTERY_SKU)])
    create_paid_order(buyer, gateway, lines=[build_line(FUSE_SKU, 3)])

    assert fetch_project(buyer)["orderedLines"] == [
        build_line(BATTERY_SKU),
        build_line(FUSE_SKU, 5),
    ]


def test_ordered_cables_come_from_the_most_recent_kit(buyer, gateway):
    create_paid_order(buyer, gateway, kitOption="madeToMeasure")
    replace_cables(buyer, build_cable(gaugeMm2=6))
    create_paid_order(buyer, gateway, kitOption="madeToMeasure")

    assert fetch_project(buyer)["orderedCables"] == [
        {
            "id": "fridge-positive",
            "label": "C1",
            "lengthM": 3,
            "gaugeMm2": 6,
            "conductorCount": 1,
            "fromTermination": {"kind": "lug", "stud": "M8"},
            "toTermination": {"kind": "lug", "stud": "M8"},
        }
    ]


def test_order_is_paid_although_its_project_was_deleted(buyer, gateway):
    order = create_authorised_order(buyer, gateway)
    buyer.delete(PROJECT_URL)

    assert post_charge(buyer, order).json()["status"] == "paid"
