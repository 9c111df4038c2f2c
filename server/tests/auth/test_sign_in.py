import re

import pytest

from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, list_invalid_fields
from tests.support.rows import dump_stored_text
from tests.support.sign_in import EMAIL, receive_code, request_code, sign_in, verify_code
from vanloom.auth.codes import delete_expired_sign_in_data


def test_returns_token_that_authorises_requests(client, code):
    token = verify_code(client, code).json()["accessToken"]

    response = client.get("/projects", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_signs_in_to_existing_account(client, inbox, user):
    assert sign_in(client, inbox, user.email).json()["user"]["id"] == user.id


def test_ignores_letter_case_and_outer_spaces_of_email(client, inbox):
    request_code(client, "  Builder@Example.COM ")

    response = verify_code(client, inbox.get_latest_code(EMAIL), "BUILDER@example.com\n")

    assert response.json()["user"]["email"] == EMAIL


def test_accepts_code_pasted_with_spaces(client, code):
    assert verify_code(client, f" {code[:3]} {code[3:]} ").status_code == 200


@pytest.mark.parametrize("email", ["o'neill+van@mail.example.co.uk", "a@vanloom.test"])
def test_accepts_valid_email(client, inbox, email):
    assert sign_in(client, inbox, email).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "builder",
        "builder@example",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com,b@example.com",
        "=?utf-8?q?b?=@example.com",
        "a\0@example.com",
        f"{'a' * 250}@example.com",
    ],
)
def test_rejects_invalid_email(client, email):
    assert list_invalid_fields(request_code(client, email)) == ["email"]


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "abcdef", "\u0661" * 6])
def test_rejects_malformed_code(client, malformed_code):
    assert list_invalid_fields(verify_code(client, malformed_code)) == ["code"]


def test_rejects_used_code(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_accepts_code_once_under_concurrency(client, code):
    responses = run_concurrently(lambda _: verify_code(client, code), 10)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9


def test_accepts_code_before_ten_minutes(client, code, time_machine):
    advance_clock(time_machine, minutes=9)

    assert verify_code(client, code).status_code == 200


def test_rejects_code_after_ten_minutes(client, code, time_machine):
    advance_clock(time_machine, minutes=10)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_rejects_replaced_code(client, inbox, code):
    receive_code(client, inbox)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_rejects_code_of_another_address(client, code, user):
    request_code(client, user.email)

    assert get_error(verify_code(client, code, user.email)) == (400, "invalid_code")


def test_responses_do_not_reveal_whether_account_exists(client, user):
    def list_responses(email):
        responses = [
            verify_code(client, "000000", email),
            request_code(client, email),
            verify_code(client, "000000", email),
        ]
        return [(response.status_code, response.json()) for response in responses]

    assert list_responses(user.email) == list_responses("unknown@example.com")


def test_stores_no_readable_code_once_email_is_sent(database, code):
    assert not re.search(rf"\b{code}\b", dump_stored_text(database))


def test_stores_no_readable_code_once_unsent_email_expires(client, database, inbox, time_machine):
    request_code(client)
    advance_clock(time_machine, minutes=10)

    assert inbox.list_messages(EMAIL) == []
    assert not re.search(r"\b\d{6}\b", dump_stored_text(database))


@pytest.mark.usefixtures("code")
def test_cleanup_deletes_all_data_of_abandoned_sign_in(database, time_machine):
    advance_clock(time_machine, minutes=25)

    delete_expired_sign_in_data(database)

    assert not re.search(r"\b[0-9a-f]{64}\b", dump_stored_text(database))
