import pytest

from tests.support.back_office import post_form
from tests.support.catalogue import FUSE_SKU
from tests.support.html import list_row_titles
from tests.support.inbox import get_body
from tests.support.orders import (
    STAFF_EMAIL,
    TRACKING_REF,
    build_address,
    create_paid_order,
    create_pending_order,
    fetch_order,
    raise_crash,
    raise_timeout,
    refund_order,
    replace_cables,
    run_after_next_call,
    ship_order,
)
from tests.support.projects import build_cable, put_project
from vanloom.accounts.deletion import erase_deleted_accounts


@pytest.fixture
def order(buyer, gateway):
    return create_paid_order(buyer, gateway, kitOption="madeToMeasure")


def get_page(browser, order, path=""):
    return browser.get(f"/orders/{order['id']}{path}").raise_for_status().text


def post_action(browser, order, action, **fields):
    return post_form(browser, f"/orders/{order['id']}/{action}", **fields)


def test_shipping_gives_the_buyer_the_tracking_reference(staff_browser, buyer, order):
    post_action(staff_browser, order, "ship", tracking_ref=f" {TRACKING_REF}\n")

    shipped_order = fetch_order(buyer, order)
    assert (shipped_order["status"], shipped_order["trackingRef"]) == ("shipped", TRACKING_REF)


@pytest.mark.parametrize(("action", "field"), [("ship", "tracking_ref"), ("refund", "reason")])
def test_blank_field_is_refused_beside_the_field(staff_browser, buyer, order, action, field):
    response = post_action(staff_browser, order, action, **{field: " "})

    assert f'id="{field}-error"' in response.text
    assert fetch_order(buyer, order) == order


def test_correcting_the_tracking_reference_emails_it(staff_browser, database, inbox, order, user):
    ship_order(database, order)

    post_action(staff_browser, order, "tracking", tracking_ref="CD987")

    assert "CD987" in get_body(inbox.list_messages(user.email)[-1], "plain")


def test_marks_a_shipped_order_delivered(staff_browser, buyer, database, order):
    ship_order(database, order)

    post_action(staff_browser, order, "deliver").raise_for_status()

    assert fetch_order(buyer, order)["status"] == "delivered"


def test_refund_returns_the_money(staff_browser, buyer, gateway, order):
    post_action(staff_browser, order, "refund", reason="Unwanted").raise_for_status()

    assert (fetch_order(buyer, order)["status"], gateway.get_balance_pence()) == ("refunded", 0)


def test_shows_a_refund_that_the_gateway_has_not_confirmed(staff_browser, gateway, order):
    run_after_next_call(gateway, "refund", raise_timeout)

    response = post_action(staff_browser, order, "refund", reason="Unwanted")

    assert "Refund in progress" in response.text


def test_timeline_omits_the_steps_that_a_refund_cancelled(staff_browser, database, gateway, order):
    refund_order(database, gateway, order)

    assert "Shipped" not in get_page(staff_browser, order)


@pytest.mark.parametrize("action", ["ship", "tracking", "deliver", "refund"])
def test_refuses_to_change_an_unpaid_order(staff_browser, buyer, action):
    order = create_pending_order(buyer)

    response = post_action(staff_browser, order, action, tracking_ref="AB1", reason="Unwanted")

    assert response.status_code == 409
    assert fetch_order(buyer, order) == order


def test_history_names_the_member_of_staff(staff_browser, database, order):
    ship_order(database, order)

    assert f"· {STAFF_EMAIL}" in get_page(staff_browser, order)


def test_activity_lists_only_changes_by_staff(staff_browser, database, order):
    ship_order(database, order)

    assert list_row_titles(staff_browser.get("/activity")) == [order["number"]]


def test_pick_list_has_the_parts_and_kit_materials(staff_browser, order):
    html = get_page(staff_browser, order, "/pick-list")

    assert FUSE_SKU in html
    assert "VL-CABLE-2.5-RD" in html


def test_cut_sheet_has_the_lengths_at_the_time_of_the_order(staff_browser, buyer, order):
    replace_cables(buyer, build_cable(lengthM=9))

    assert "3.00 m" in get_page(staff_browser, order, "/cut-sheet")


def test_cut_sheet_warns_against_cutting_a_refunded_order(staff_browser, database, gateway, order):
    refund_order(database, gateway, order)

    assert "Don’t pick or cut" in get_page(staff_browser, order, "/cut-sheet")


@pytest.mark.parametrize("path", ["", "/{id}", "/{id}/pick-list", "/{id}/cut-sheet"])
def test_markup_from_the_buyer_stays_text(staff_browser, buyer, gateway, path):
    markup = "<b>x</b>"
    put_project(buyer, "second", name=markup, cables=[build_cable(label=markup, toName=markup)])
    address = build_address(recipientName=markup, line1=markup, city=markup)
    order = create_paid_order(
        buyer, gateway, projectId="second", address=address, kitOption="madeToMeasure"
    )

    html = staff_browser.get(f"/orders{path.format(**order)}").text

    assert markup not in html
    assert "&lt;b&gt;x" in html


def test_unhandled_error_is_an_error_page(staff_browser, gateway, order):
    run_after_next_call(gateway, "refund", raise_crash)

    response = post_action(staff_browser, order, "refund", reason="Unwanted")

    assert response.status_code == 500
    assert "Back to the order" in response.text


def test_unknown_order_is_an_error_page(staff_browser):
    response = staff_browser.get("/orders/unknown")

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("?status=all", "Deleted account"),
        ("/{id}", "Erased at"),
        ("/{id}", "Made-to-measure kit"),
        ("/{id}/cut-sheet", "Cable list erased"),
    ],
)
def test_shows_the_order_of_an_erased_account(
    staff_browser, buyer, database, gateway, order, path, expected_text
):
    refund_order(database, gateway, order)
    buyer.post("/account/deletion")
    erase_deleted_accounts(database)

    assert expected_text in staff_browser.get(f"/orders{path.format(**order)}").text
