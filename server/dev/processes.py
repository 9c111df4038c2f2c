import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
SHUTDOWN_TIMEOUT_SECONDS = 5


@contextmanager
def run_python_module(
    *arguments: str, environment: Mapping[str, str] | None = None, stdout: int | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>` until the context exits."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=stdout,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()
