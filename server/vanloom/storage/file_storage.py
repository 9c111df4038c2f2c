from typing import Protocol

from vanloom.errors import ServiceUnavailableError


class StorageUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("File storage is unavailable; retry later")


class FileStorage(Protocol):
    """Both methods raise `StorageUnavailableError` during an outage."""

    def write_file(self, key: str, content: bytes, media_type: str) -> None: ...

    def read_file(self, key: str) -> bytes | None:
        """Return None if `key` does not exist."""
