"""Issues and verifies emailed sign-in codes, for the app and the back office."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.accounts.models import User
from vanloom.accounts.users import get_or_create_user
from vanloom.auth.errors import AddressLockedError, CodeExpiredError, InvalidCodeError
from vanloom.auth.hashing import compute_keyed_hash
from vanloom.auth.models import RateLimitCounter, SignInChallenge
from vanloom.auth.rate_limit import enforce_rate_limit, get_client_network, reset_rate_limit
from vanloom.auth.schemas import CODE_LENGTH
from vanloom.database import Database, get_utc_now
from vanloom.errors import ApiError
from vanloom.mail.outbox import enqueue_email
from vanloom.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)


def issue_code(database: Database, settings: Settings, email: str, client_host: str) -> None:
    """Email a code that replaces the previous one. Never reads whether an account exists."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    email_hash = _hash_email(settings, email)
    client_hash = compute_keyed_hash(settings, "client", get_client_network(client_host))
    with database.begin() as session:
        enforce_rate_limit(session, client_hash, settings.code_requests_per_client, "client")
        challenge = _upsert_challenge(session, email_hash, _hash_code(settings, email, code))
        _check_not_locked(challenge)
        enforce_rate_limit(session, email_hash, settings.code_requests_per_address, "address")
        enqueue_email(
            session,
            to=email,
            subject=f"{code} is your Vanloom sign-in code",
            template="sign_in_code",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
            expires_at=challenge.expires_at,
        )


def redeem_code(database: Database, settings: Settings, email: str, code: str) -> User:
    """Consume the code and return the address's user, who is created on the first sign-in."""
    email_hash = _hash_email(settings, email)
    with database.begin() as session:
        # The row lock serialises concurrent attempts, so that each one is counted.
        challenge = session.get(SignInChallenge, email_hash, with_for_update=True)
        if challenge is not None:
            _check_not_locked(challenge)
        if challenge is None or challenge.expires_at <= get_utc_now():
            raise CodeExpiredError("The code has expired or was already used; request a new one")
        if hmac.compare_digest(challenge.code_hash, _hash_code(settings, email, code)):
            session.delete(challenge)
            reset_rate_limit(session, email_hash)
            return get_or_create_user(session, email)
        error = _record_failed_attempt(challenge)
    # Raising inside the transaction would roll the count back.
    raise error


def delete_expired_sign_in_data(database: Database) -> None:
    now = get_utc_now()
    with database.begin() as session:
        # A lock starts before its code expires, so it has ended by this cutoff.
        cutoff = now - LOCK_DURATION
        session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= cutoff))
    with database.begin() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.window_ends_at <= now))


def _hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "code", f"{email}:{code}")


def _upsert_challenge(session: Session, email_hash: str, code_hash: str) -> SignInChallenge:
    values = {"code_hash": code_hash, "expires_at": get_utc_now() + CODE_LIFETIME}
    statement = (
        insert(SignInChallenge)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[SignInChallenge.email_hash], set_=values)
        .returning(SignInChallenge)
    )
    return session.scalars(statement).one()


def _check_not_locked(challenge: SignInChallenge) -> None:
    if challenge.locked_until is not None and challenge.locked_until > get_utc_now():
        raise AddressLockedError(challenge.locked_until)


def _record_failed_attempt(challenge: SignInChallenge) -> ApiError:
    challenge.failed_attempt_count += 1
    attempts_remaining = MAX_FAILED_ATTEMPTS - challenge.failed_attempt_count
    if attempts_remaining > 0:
        return InvalidCodeError("The code is incorrect", attempts_remaining=attempts_remaining)
    challenge.failed_attempt_count = 0
    challenge.locked_until = get_utc_now() + LOCK_DURATION
    return AddressLockedError(challenge.locked_until)
