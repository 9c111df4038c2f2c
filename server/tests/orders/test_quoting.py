import pytest

from tests.support.catalogue import BATTERY_SKU, FUSE_SKU, update_product
from tests.support.orders import build_line, create_pending_order, post_quote


def test_totals_include_bulk_discounts_and_vat(buyer):
    quote = post_quote(buyer, lines=[build_line(qty=10), build_line(BATTERY_SKU, 2)]).json()

    assert [line["totalPence"] for line in quote["lines"]] == [360, 115430]
    assert (quote["totalPence"], quote["discountPence"], quote["vatPence"]) == (115790, 3610, 19298)


def test_merges_repeated_skus_before_applying_the_discount(buyer):
    quote = post_quote(buyer, lines=[build_line(qty=5)] * 2).json()

    assert [(line["qty"], line["discountPct"]) for line in quote["lines"]] == [(10, 10)]


@pytest.mark.parametrize("kit_option", ["madeToMeasure", "raw"])
def test_total_includes_the_chosen_kit(buyer, kit_option):
    quote = post_quote(buyer, kitOption=kit_option).json()

    kit = next(kit for kit in quote["kits"] if kit["option"] == kit_option)
    assert quote["totalPence"] == quote["partsPence"] + kit["totalPence"]


def test_explains_a_refused_kit_without_failing(buyer):
    quote = post_quote(buyer, lines=[], kitOption="raw").json()

    assert [kit["refusal"]["code"] for kit in quote["kits"]] == ["kit_needs_component"] * 2


def test_reports_a_shortage_of_a_part(buyer, database):
    update_product(database, FUSE_SKU, stock=2)

    [shortage] = post_quote(buyer, lines=[build_line(qty=3)]).json()["shortages"]

    assert (shortage["sku"], shortage["requestedQty"], shortage["availableQty"]) == (FUSE_SKU, 3, 2)


def test_reports_a_shortage_of_a_kit_material(buyer, database):
    update_product(database, "VL-CABLE-2.5-RD", stock=0)

    [shortage] = post_quote(buyer, kitOption="raw").json()["shortages"]

    assert shortage["isKitMaterial"]


def test_names_the_pending_order(buyer):
    order = create_pending_order(buyer)

    assert post_quote(buyer).json()["pendingOrderId"] == order["id"]


def test_reports_that_no_gateway_is_configured(app, buyer):
    app.state.payment_gateway = None

    assert post_quote(buyer).json()["isOrderingAvailable"] is False
