import pytest

from tests.support.orders import (
    TRACKING_REF,
    create_paid_order,
    deliver_order,
    get_stored_order,
    refund_order,
    replace_cables,
    ship_order,
)
from tests.support.projects import build_cable
from tests.support.rows import dump_stored_text
from vanloom.accounts.deletion import erase_deleted_accounts

APPLIANCE_NAME = "CPAP machine"


@pytest.fixture
def order(buyer, database, gateway):
    """A paid order whose buyer has deleted the account."""
    replace_cables(buyer, build_cable(toName=APPLIANCE_NAME))
    order = create_paid_order(buyer, gateway, kitOption="madeToMeasure")
    buyer.post("/account/deletion").raise_for_status()
    erase_deleted_accounts(database)
    return order


def close_and_erase(database, order):
    ship_order(database, order)
    deliver_order(database, order)
    erase_deleted_accounts(database)


def test_open_order_keeps_its_address(database, order):
    assert get_stored_order(database, order).address == order["address"]


def test_open_order_still_sends_its_emails(database, inbox, order, user):
    ship_order(database, order)

    assert inbox.list_messages(user.email)[-1]["Subject"].endswith("has shipped")


def test_closing_the_last_order_erases_the_personal_data(database, inbox, order, user):
    close_and_erase(database, order)
    inbox.list_messages(user.email)

    stored_text = dump_stored_text(database).lower()

    personal_values = (
        user.email,
        "Taylor",
        "Harbour",
        "4RN",
        TRACKING_REF,
        order["projectName"],
        APPLIANCE_NAME,
    )
    assert [value for value in personal_values if value.lower() in stored_text] == []


def test_erasure_keeps_the_financial_record(database, order):
    close_and_erase(database, order)

    stored = get_stored_order(database, order)

    assert stored.lines == order["lines"]
    assert (stored.total_pence, stored.payment_ref) == (order["totalPence"], order["paymentRef"])


def test_erased_order_can_be_refunded(database, gateway, order):
    close_and_erase(database, order)

    refund_order(database, gateway, order)

    assert get_stored_order(database, order).status == "refunded"
