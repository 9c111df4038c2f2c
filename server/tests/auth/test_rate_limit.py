import pytest
from fastapi.testclient import TestClient

from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import EMAIL, request_code, verify_code
from vanloom.auth.rate_limit import get_client_network


@pytest.fixture
def exhausted_address_limit(client, settings):
    for _ in range(settings.code_requests_per_address):
        request_code(client).raise_for_status()


@pytest.fixture
def exhausted_client_limit(client, settings):
    settings.code_requests_per_client = 2
    for index in range(2):
        request_code(client, f"builder-{index}@example.com").raise_for_status()


@pytest.mark.usefixtures("exhausted_address_limit")
class TestAddressLimit:
    def test_refuses_request_from_any_client(self, app):
        other_client = TestClient(app, client=("192.0.2.1", 1234))

        assert get_error(request_code(other_client)) == (429, "rate_limited")

    def test_refused_request_leaves_last_code_valid(self, client, inbox):
        request_code(client)

        assert verify_code(client, inbox.get_latest_code(EMAIL)).status_code == 200

    def test_resets_after_window(self, client, time_machine):
        advance_clock(time_machine, minutes=15)

        assert request_code(client).status_code == 200

    def test_resets_on_sign_in(self, client, inbox):
        verify_code(client, inbox.get_latest_code(EMAIL))

        assert request_code(client).status_code == 200


@pytest.mark.usefixtures("exhausted_client_limit")
class TestClientLimit:
    def test_refuses_request_for_new_address(self, client):
        assert get_error(request_code(client)) == (429, "rate_limited")

    def test_allows_other_client(self, app):
        assert request_code(TestClient(app, client=("192.0.2.1", 1234))).status_code == 200


def test_sends_no_more_emails_than_limit_under_concurrency(client, inbox, settings):
    run_concurrently(lambda _: request_code(client), 20)

    assert len(inbox.list_messages(EMAIL)) == settings.code_requests_per_address


@pytest.mark.parametrize(
    ("client_host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
    ],
)
def test_groups_client_addresses_by_subscriber(client_host, expected):
    assert get_client_network(client_host) == expected
