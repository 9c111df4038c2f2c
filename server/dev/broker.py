from celery import Celery

from vanloom.database import parse_database_url


def prepare_database_broker(database_url: str) -> str:
    """Return the URL of an empty Celery queue in PostgreSQL, which saves installing Redis."""
    broker_url = f"sqla+{parse_database_url(database_url).render_as_string(hide_password=False)}"
    # Purging also creates the broker's tables, which its clients would race to create.
    with Celery(broker=broker_url, set_as_current=False) as celery:
        celery.control.purge()
    return broker_url
