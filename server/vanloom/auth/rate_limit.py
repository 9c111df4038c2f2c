"""Fixed-window counters in PostgreSQL, shared by all API processes."""

from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.auth.errors import RateLimitedError
from vanloom.auth.models import RateLimitCounter
from vanloom.database import get_utc_now

WINDOW = timedelta(minutes=15)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def enforce_rate_limit(session: Session, key: str, limit: int, subject: str) -> None:
    """Count one request, and raise if the current window then holds more than `limit`."""
    now = get_utc_now()
    session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.key == key, RateLimitCounter.window_ends_at <= now
        )
    )
    request_count, window_ends_at = session.execute(
        insert(RateLimitCounter)
        .values(key=key, request_count=1, window_ends_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={"request_count": RateLimitCounter.request_count + 1},
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.window_ends_at)
    ).one()
    if request_count > limit:
        raise RateLimitedError(f"The limit is {limit} requests per {subject}", window_ends_at)


def reset_rate_limit(session: Session, key: str) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def get_client_network(client_host: str) -> str:
    """Group IPv6 addresses by prefix, because one subscriber controls all of them."""
    try:
        address = IPv6Address(client_host)
    except AddressValueError:
        return client_host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
