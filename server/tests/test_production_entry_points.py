"""Runs `vanloom.main` and `vanloom.worker` as processes, configured only by the environment."""

import httpx2
import pytest

from dev.broker import prepare_database_broker
from dev.databases import create_temporary_database
from dev.polling import wait_until
from dev.ports import find_free_port, wait_for_port
from dev.processes import run_python_module
from tests.fakes.smtp_server import SmtpServer
from tests.support.production_environment import build_production_environment
from tests.support.sign_in import request_code, verify_code
from vanloom.migration import migrate_database


@pytest.fixture
def smtp_server(tmp_path):
    server = SmtpServer(tmp_path)
    with server.listen():
        yield server


@pytest.fixture
def environment(smtp_server):
    with create_temporary_database("production") as database_url:
        migrate_database(database_url)
        broker_url = prepare_database_broker(database_url)
        yield build_production_environment(database_url, broker_url, smtp_server.settings)


@pytest.fixture
def production_client(environment):
    port = find_free_port()
    worker_arguments = ("--app=vanloom.worker", "worker", "--concurrency=1")
    with (
        run_python_module("celery", *worker_arguments, environment=environment),
        run_python_module("uvicorn", "vanloom.main:app", f"--port={port}", environment=environment),
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client,
    ):
        wait_for_port(port)
        yield client


def test_signs_in_with_code_that_worker_sent_over_smtp(production_client, smtp_server):
    request_code(production_client)

    [message] = wait_until(lambda: smtp_server.messages)

    assert verify_code(production_client, message["Subject"][:6]).status_code == 200
