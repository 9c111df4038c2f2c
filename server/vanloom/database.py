"""The declarative base and the session factory."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any, ClassVar

from pydantic_core import from_json, to_json
from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Engine,
    MetaData,
    Text,
    create_engine,
    exc,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

# Without these, a connection to a host that has vanished blocks for many minutes.
# libpq takes `tcp_user_timeout` in milliseconds and the other durations in seconds.
LIBPQ_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 3,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "tcp_user_timeout": 10_000,
    "options": "-c timezone=UTC",
}
POOL_TIMEOUT_SECONDS = 8
OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

# Handlers run `with database.begin() as session`. A session in a `yield` dependency would commit
# after the response is sent, and deadlock the thread pool under load.
Database = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


def parse_database_url(database_url: str | URL) -> URL:
    """Select the psycopg driver, so that a plain `postgresql://` address works."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str | URL, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args=LIBPQ_PARAMETERS,
    )


def create_session_factory(engine: Engine) -> Database:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_autocommit_connection(database: Database) -> Iterator[Connection]:
    """One statement is atomic by itself, so BEGIN and COMMIT would only add round trips."""
    with database() as session:
        yield session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


@contextmanager
def open_transaction(database_url: str) -> Iterator[Session]:
    """Run one transaction on its own connection, for commands that need no pool."""
    engine = create_database_engine(database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    finally:
        engine.dispose()


def get_utc_now() -> datetime:
    return datetime.now(UTC)
