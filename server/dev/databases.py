"""Creates databases on DATABASE_URL's server, for development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, exc, make_url, text

from vanloom.database import create_database_engine
from vanloom.settings import DatabaseSettings, DatabaseUrl, load_settings

MAINTENANCE_DATABASE = "postgres"


class LocalDatabaseSettings(DatabaseSettings):
    database_url: DatabaseUrl = "postgresql://localhost:5432/vanloom"


def get_database_url() -> str:
    return load_settings(LocalDatabaseSettings).database_url


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop the database afterwards."""
    name = f"vanloom_{purpose}_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    url = make_url(database_url)
    engine = create_database_engine(url.set(database=MAINTENANCE_DATABASE))
    try:
        connection = engine.connect()
    except exc.OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url} ({reason}). Start it, or set DATABASE_URL."
        ) from None
    with connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()
