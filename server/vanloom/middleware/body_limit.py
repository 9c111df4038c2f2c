from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vanloom.errors import ApiError

BYTES_PER_MB = 1024 * 1024
MAX_BODY_MB = 1
MAX_UPLOAD_MB = 5
# Room for the boundaries and text fields that accompany a file of the maximum size.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class BodyLimitMiddleware:
    """Refuses an oversized body with the limit's value, which Starlette's own 413 omits."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_body(receive, Headers(scope=scope))
        await self.app(scope, receive, send)


def _limit_body(receive: Receive, headers: Headers) -> Receive:
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        _check_size(int(headers.get("content-length", 0)), is_upload=is_upload)
        message = await receive()
        # A chunked body declares no length.
        received_bytes += len(message.get("body", b""))
        _check_size(received_bytes, is_upload=is_upload)
        return message

    return receive_within_limit


def _check_size(size_bytes: int, *, is_upload: bool) -> None:
    if is_upload and size_bytes > MAX_UPLOAD_MB * BYTES_PER_MB + MULTIPART_OVERHEAD_BYTES:
        raise BodyTooLargeError(f"An upload must not exceed {MAX_UPLOAD_MB} MB")
    if not is_upload and size_bytes > MAX_BODY_MB * BYTES_PER_MB:
        raise BodyTooLargeError(f"The request body must not exceed {MAX_BODY_MB} MB")
