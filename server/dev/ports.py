import socket

from dev.polling import wait_until

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind((LOOPBACK_HOST, 0))
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_port(port: int) -> None:
    wait_until(lambda: is_port_open(port))
