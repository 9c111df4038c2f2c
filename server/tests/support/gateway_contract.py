"""The behaviour that the order service relies on. docs/payments.md shows how to run it."""

from abc import ABC, abstractmethod
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from vanloom.payments.gateway import PaymentGatewayError

AMOUNT_PENCE = 1234
RETURN_URL = "vanloom://payment-return"


class PaymentGatewayContract(ABC):
    @abstractmethod
    def create_gateway(self):
        """Return a new adapter on the same sandbox account, as another process would have."""

    @abstractmethod
    def enter_card(self, order_id, card_session, *, is_declined):
        """Complete the hosted page with one of the processor's test cards."""

    @abstractmethod
    def get_net_charge_pence(self, order_id):
        """Return the processor's own sum of the order's charges, less its refunds."""

    @pytest.fixture
    def order_id(self):
        return str(uuid4())

    def open_session(self, order_id):
        return self.create_gateway().create_card_session(order_id, AMOUNT_PENCE, RETURN_URL)

    def submit_card(self, order_id, *, is_declined=False):
        self.enter_card(order_id, self.open_session(order_id), is_declined=is_declined)

    def charge_order(self, order_id):
        return self.create_gateway().charge(order_id, AMOUNT_PENCE)

    def test_repeating_create_card_session_returns_the_same_session(self, order_id):
        assert self.open_session(order_id) == self.open_session(order_id)

    def test_entering_a_card_takes_no_money(self, order_id):
        self.submit_card(order_id)

        assert self.get_net_charge_pence(order_id) == 0

    def test_charge_takes_the_amount(self, order_id):
        self.submit_card(order_id)

        assert self.charge_order(order_id) == "paid"
        assert self.get_net_charge_pence(order_id) == AMOUNT_PENCE

    def test_charge_fails_for_a_declined_card(self, order_id):
        self.submit_card(order_id, is_declined=True)

        assert self.charge_order(order_id) == "failed"
        assert self.get_net_charge_pence(order_id) == 0

    def test_charge_fails_without_a_card(self, order_id):
        self.open_session(order_id)

        assert self.charge_order(order_id) == "failed"

    def test_charge_fails_without_a_session(self, order_id):
        assert self.charge_order(order_id) == "failed"

    def test_failed_result_is_final(self, order_id):
        card_session = self.open_session(order_id)
        self.charge_order(order_id)
        self.enter_card(order_id, card_session, is_declined=False)

        assert self.charge_order(order_id) == "failed"

    def test_repeating_charge_takes_the_amount_once(self, order_id):
        self.submit_card(order_id)
        self.charge_order(order_id)

        assert self.charge_order(order_id) == "paid"
        assert self.get_net_charge_pence(order_id) == AMOUNT_PENCE

    def test_concurrent_charges_take_the_amount_once(self, order_id):
        self.submit_card(order_id)

        def attempt_charge(_index):
            try:
                return self.charge_order(order_id)
            except PaymentGatewayError:
                return "unknown"

        assert "failed" not in run_concurrently(attempt_charge, 5)
        assert self.get_net_charge_pence(order_id) == AMOUNT_PENCE

    @pytest.mark.parametrize("call_count", [1, 2])
    def test_refund_returns_the_amount_once(self, order_id, call_count):
        self.submit_card(order_id)
        self.charge_order(order_id)

        for _ in range(call_count):
            self.create_gateway().refund(order_id, AMOUNT_PENCE)

        assert self.get_net_charge_pence(order_id) == 0
