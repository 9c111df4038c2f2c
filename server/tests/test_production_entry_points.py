"""Runs `vanloom.main` and `vanloom.worker` as processes, configured only by the environment."""

import os

import httpx2
import pytest

from dev.broker import prepare_database_broker
from dev.databases import create_temporary_database
from dev.ports import find_free_port, wait_for_port
from dev.processes import run_python_module
from tests.support.concurrency import wait_until
from tests.support.sign_in import request_code, verify_code
from tests.support.smtp_server import PASSWORD, USERNAME, SmtpServer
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
        yield os.environ | {
            "DATABASE_URL": database_url,
            "BROKER_URL": prepare_database_broker(database_url),
            "SECRET_KEY": "test-secret-key-of-at-least-32-bytes",
            "SENDER_EMAIL": "hello@vanloom.test",
            "SUPPORT_EMAIL": "support@vanloom.test",
            "SMTP_HOST": smtp_server.settings.host,
            "SMTP_PORT": str(smtp_server.settings.port),
            "SMTP_USERNAME": USERNAME,
            "SMTP_PASSWORD": PASSWORD,
            "SMTP_CA_FILE": str(smtp_server.settings.ca_file),
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{find_free_port()}",
            "S3_BUCKET": "unused",
            "S3_ACCESS_KEY_ID": "unused",
            "S3_SECRET_ACCESS_KEY": "unused",
        }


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
