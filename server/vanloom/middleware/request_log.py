import secrets
import time
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.routing import Route
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vanloom.error_handler import build_error_response

REQUEST_ID_HEADER = "X-Request-ID"

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an unhandled error with JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is None:
                response = build_error_response(HTTPException(HTTPStatus.INTERNAL_SERVER_ERROR))
                await response(scope, receive, send_with_request_id)

        logger.info(
            "request",
            method=scope["method"],
            route=get_route_template(scope),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


def get_route_template(scope: Scope) -> str | None:
    """A real path or query string can hold personal data. `root_path` is a mount's prefix."""
    route = scope.get("route")
    return f"{scope.get('root_path', '')}{route.path}" if isinstance(route, Route) else None
