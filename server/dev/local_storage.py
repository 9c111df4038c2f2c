from pathlib import Path


class LocalStorage:
    """A `FileStorage` in a directory."""

    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "files"
        self._directory.mkdir(parents=True, exist_ok=True)

    def write_file(self, key: str, content: bytes, media_type: str) -> None:
        (self._directory / key).write_bytes(content)

    def read_file(self, key: str) -> bytes | None:
        path = self._directory / key
        return path.read_bytes() if path.exists() else None
