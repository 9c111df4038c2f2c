import pytest

from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.gateway_contract import PaymentGatewayContract


class TestFakePaymentGateway(PaymentGatewayContract):
    @pytest.fixture(autouse=True)
    def set_data_directory(self, tmp_path):
        self.data_directory = tmp_path

    def create_gateway(self):
        return FakePaymentGateway(self.data_directory)

    def enter_card(self, order_id, card_session, *, is_declined):
        self.create_gateway().submit_card(order_id, is_declined=is_declined)

    def get_net_charge_pence(self, order_id):
        return self.create_gateway().get_balance_pence()
