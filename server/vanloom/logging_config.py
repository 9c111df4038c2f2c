"""One JSON object per line on standard output, for our loggers and the libraries'."""

import logging
import sys
import traceback
from typing import TextIO

import structlog
from structlog.typing import ExcInfo, Processor

from vanloom.settings import LogLevel

# Below WARNING these log client addresses, query strings or request bodies.
LIBRARY_LOGGER_NAMES = (
    "botocore",
    "python_multipart",
    "uvicorn",
    "uvicorn.access",
    "uvicorn.error",
)


def configure_logging(level: LogLevel, stream: TextIO = sys.stdout) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(stream),
    )

    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in LIBRARY_LOGGER_NAMES:
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)


def _format_exception(exc_info: ExcInfo) -> str:
    """Omit the exception's message, in which drivers quote addresses and row values."""
    error_type, _, error_traceback = exc_info
    frames = "".join(traceback.format_tb(error_traceback))
    return f"{frames}{error_type.__module__}.{error_type.__qualname__}"
