from collections import Counter

from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import build_wrong_code, receive_code, request_code, sign_in, verify_code
from vanloom.auth.codes import delete_expired_sign_in_data

LOCKED = (429, "address_locked")


def submit_wrong_codes(client, code, count):
    return [verify_code(client, build_wrong_code(code)) for _ in range(count)]


def test_reports_remaining_attempts(client, code):
    responses = submit_wrong_codes(client, code, 4)

    assert [response.json()["attemptsRemaining"] for response in responses] == [4, 3, 2, 1]


def test_accepts_correct_code_after_four_wrong_codes(client, code):
    submit_wrong_codes(client, code, 4)

    assert verify_code(client, code).status_code == 200


def test_fifth_wrong_code_locks_address_for_fifteen_minutes(client, code):
    response = submit_wrong_codes(client, code, 5)[-1]

    assert get_error(response) == LOCKED
    assert response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) == 900


def test_rejects_correct_code_while_locked(client, code):
    submit_wrong_codes(client, code, 5)

    assert get_error(verify_code(client, code)) == LOCKED


def test_refuses_new_code_while_locked(client, code, time_machine):
    submit_wrong_codes(client, code, 5)
    advance_clock(time_machine, minutes=14)

    assert get_error(request_code(client)) == LOCKED


def test_counts_wrong_codes_across_new_codes(client, inbox):
    responses = [submit_wrong_codes(client, receive_code(client, inbox), 1)[0] for _ in range(5)]

    assert get_error(responses[-1]) == LOCKED


def test_counts_every_concurrent_wrong_code(client, code):
    responses = run_concurrently(lambda _: verify_code(client, build_wrong_code(code)), 20)

    assert Counter(map(get_error, responses)) == {(400, "invalid_code"): 4, LOCKED: 16}


def test_allows_sign_in_after_lock_ends(client, inbox, code, time_machine):
    submit_wrong_codes(client, code, 5)
    advance_clock(time_machine, minutes=15)

    assert sign_in(client, inbox).status_code == 200


def test_does_not_lock_other_addresses(client, inbox, code):
    submit_wrong_codes(client, code, 5)

    assert sign_in(client, inbox, "another@example.com").status_code == 200


def test_sign_in_resets_attempt_count(client, inbox, code):
    submit_wrong_codes(client, code, 4)
    verify_code(client, code)

    [response] = submit_wrong_codes(client, receive_code(client, inbox), 1)

    assert response.json()["attemptsRemaining"] == 4


def test_cleanup_keeps_active_lock_of_expired_code(client, database, code, time_machine):
    advance_clock(time_machine, minutes=9)
    submit_wrong_codes(client, code, 5)
    advance_clock(time_machine, minutes=14)

    delete_expired_sign_in_data(database)

    assert get_error(request_code(client)) == LOCKED
