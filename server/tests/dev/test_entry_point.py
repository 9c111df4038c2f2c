import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress

import httpx2
import pytest

from dev.polling import wait_until
from dev.ports import find_free_port, wait_for_port
from dev.processes import SERVER_DIRECTORY
from tests.support.sign_in import request_code, verify_code

COMMAND = [sys.executable, "-m", "dev"]


@contextmanager
def run_dev_server(output_path):
    port = find_free_port()
    with output_path.open("w") as output:
        process = subprocess.Popen(
            [*COMMAND, "--temporary-database"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"API_PORT": str(port)},
            stdout=output,
            start_new_session=True,
        )
    with process, httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client:
        try:
            wait_for_port(port)
            yield process, client
        finally:
            process.terminate()


def is_process_group_alive(group_id):
    with suppress(ProcessLookupError):
        os.killpg(group_id, 0)
        return True
    return False


@pytest.fixture(scope="module")
def output_path(tmp_path_factory):
    return tmp_path_factory.mktemp("dev") / "output.txt"


@pytest.fixture(scope="module")
def dev_client(output_path):
    with run_dev_server(output_path) as (_, client):
        yield client


def test_worker_prints_sign_in_email(dev_client, output_path):
    request_code(dev_client, "printed@example.com")

    assert wait_until(lambda: "To: printed@example.com" in output_path.read_text())


def test_lists_newest_email_first(dev_client):
    email = "listed@example.com"
    request_code(dev_client, email)
    request_code(dev_client, email)

    newest, _ = dev_client.get("/dev/mail", params={"to": email}).json()

    assert verify_code(dev_client, newest["subject"][:6], email).status_code == 200


def test_exposes_etag_to_browser_preview(dev_client):
    response = dev_client.get("/catalogue", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag"


@pytest.mark.parametrize(
    ("send_signal", "stop_signal"),
    [(os.killpg, signal.SIGINT), (os.kill, signal.SIGTERM)],
    ids=["SIGINT to group", "SIGTERM to parent"],
)
def test_signal_leaves_no_process(tmp_path, send_signal, stop_signal):
    with run_dev_server(tmp_path / "output.txt") as (process, _):
        send_signal(process.pid, stop_signal)

        assert process.wait() == 0
        assert not is_process_group_alive(process.pid)


def test_prints_one_line_when_postgresql_is_unreachable():
    address = f"127.0.0.1:{find_free_port()}"
    environment = os.environ | {"DATABASE_URL": f"postgresql://user:secret@{address}/vanloom"}

    result = subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    assert result.stderr == (
        f"Cannot connect to PostgreSQL at postgresql://user:***@{address}/vanloom"
        " (Connection refused). Start it, or set DATABASE_URL.\n"
    )
