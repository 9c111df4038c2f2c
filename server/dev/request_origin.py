"""A phone reaches the development API by its network address, so card page URLs must use it."""

from contextvars import ContextVar

from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

request_origin: ContextVar[str] = ContextVar("request_origin")


class RequestOriginMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request_origin.set(str(HTTPConnection(scope).base_url).rstrip("/"))
        await self.app(scope, receive, send)
