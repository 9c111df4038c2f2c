"""Runs the API, the Celery worker and its scheduler for development."""

import os
import signal
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from types import FrameType

import click
import uvicorn

from dev.app import create_dev_app
from dev.broker import prepare_database_broker
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.processes import SERVER_DIRECTORY, SHUTDOWN_TIMEOUT_SECONDS, run_python_module
from dev.settings import STAFF_EMAIL, DevSettings
from vanloom.accounts.users import get_or_create_user
from vanloom.catalogue.seed import seed_catalogue
from vanloom.database import open_transaction, parse_database_url
from vanloom.logging_config import configure_logging
from vanloom.migration import migrate_database
from vanloom.settings import load_settings

CELERY_COMMAND = ("celery", "--quiet", "--app=dev.worker")
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


@click.command()
@click.option(
    "--temporary-database",
    is_flag=True,
    help="Use a new database on DATABASE_URL's server, and delete all data on exit.",
)
def main(*, temporary_database: bool) -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_once)
    with ExitStack() as stack:
        settings = _prepare_environment(stack, is_temporary=temporary_database)
        configure_logging(settings.log_level)
        migrate_database(settings.database_url)
        _seed_database(settings.database_url)

        schedule_path = settings.data_directory / "celerybeat-schedule"
        stack.enter_context(run_python_module(*CELERY_COMMAND, "worker", "--pool=solo"))
        stack.enter_context(
            run_python_module(*CELERY_COMMAND, "beat", f"--schedule={schedule_path}")
        )
        _serve_api(settings)


def _exit_once(_signal_number: int, _frame: FrameType | None) -> None:
    """Ignore later signals, which npm forwards and which would interrupt the clean-up."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def _prepare_environment(stack: ExitStack, *, is_temporary: bool) -> DevSettings:
    if is_temporary:
        database_url = stack.enter_context(create_temporary_database("dev"))
        data_directory = stack.enter_context(TemporaryDirectory(prefix="vanloom-"))
    else:
        database_url = get_database_url()
        create_database_if_missing(database_url)
        data_directory = f"{SERVER_DIRECTORY}/.data/{parse_database_url(database_url).database}"
    os.environ.update(
        DATABASE_URL=database_url,
        BROKER_URL=prepare_database_broker(database_url),
        DATA_DIRECTORY=data_directory,
    )
    settings = load_settings(DevSettings)
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    return settings


def _seed_database(database_url: str) -> None:
    with open_transaction(database_url) as session:
        get_or_create_user(session, STAFF_EMAIL).is_staff = True
        seed_catalogue(session)


def _serve_api(settings: DevSettings) -> None:
    address = f"http://localhost:{settings.api_port}"
    click.echo(f"API: {address}  Back office: {address}/backoffice (sign in as {STAFF_EMAIL})")
    click.echo("Emails, including sign-in codes, are printed here.")
    uvicorn.run(
        create_dev_app(settings),
        # Every interface, so that a phone on the same network can connect.
        host="0.0.0.0",
        port=settings.api_port,
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
