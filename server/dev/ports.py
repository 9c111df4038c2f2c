import socket
import time

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind((LOOPBACK_HOST, 0))
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_port(port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while not is_port_open(port):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Port {port} did not open within {STARTUP_TIMEOUT_SECONDS} s")
        time.sleep(0.1)
