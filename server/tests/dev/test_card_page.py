import pytest

from dev.card_page import ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER, create_card_router
from tests.support.orders import create_pending_order, post_charge


@pytest.fixture(autouse=True)
def add_card_page(app, gateway):
    app.include_router(create_card_router(gateway))


def post_card(client, order, card_number):
    return client.post(
        order["paymentUrl"], data={"cardNumber": card_number}, follow_redirects=False
    )


def test_shows_the_amount(buyer):
    assert "Pay £0.40" in buyer.get(create_pending_order(buyer)["paymentUrl"]).text


@pytest.mark.parametrize(
    ("card_number", "expected_status"),
    [
        (ACCEPTED_CARD_NUMBER, "paid"),
        ("4242 4242 4242 4242", "paid"),
        (DECLINED_CARD_NUMBER, "failed"),
    ],
)
def test_card_number_decides_the_charge(buyer, card_number, expected_status):
    order = create_pending_order(buyer)

    post_card(buyer, order, card_number).raise_for_status()

    assert post_charge(buyer, order).json()["status"] == expected_status


def test_redirects_to_the_return_url(buyer):
    order = create_pending_order(buyer, returnUrl="vanloom://payment-return")

    response = post_card(buyer, order, ACCEPTED_CARD_NUMBER)

    assert response.headers["Location"] == "vanloom://payment-return?result=submitted"


def test_refuses_any_other_card_number(buyer):
    assert post_card(buyer, create_pending_order(buyer), "1234").status_code == 422


def test_closes_after_the_charge(buyer):
    order = create_pending_order(buyer)
    post_charge(buyer, order)

    assert buyer.get(order["paymentUrl"]).status_code == 410
