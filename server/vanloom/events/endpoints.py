import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from vanloom.auth.dependencies import get_current_user
from vanloom.auth.errors import UnauthorizedError
from vanloom.auth.tokens import TokenClaims, decode_token
from vanloom.database import OUTAGE_ERRORS, Database, get_utc_now
from vanloom.dependencies import DatabaseDep, SettingsDep
from vanloom.events.broadcaster import EventBroadcaster
from vanloom.events.schemas import AuthenticateMessage, Event, HeartbeatEvent
from vanloom.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# RFC 6455 reserves 4000 to 4999 for applications; this one mirrors HTTP 401.
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: DatabaseDep, settings: SettingsDep) -> None:
    await websocket.accept()
    try:
        await _serve_socket(websocket, database, settings)
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        await _close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* TimeoutError:
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* OUTAGE_ERRORS:
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _serve_socket(websocket: WebSocket, database: Database, settings: Settings) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        claims = await _receive_claims(websocket, settings)
    broadcaster: EventBroadcaster = websocket.app.state.broadcaster
    with broadcaster.subscribe(claims.user_id) as queue:
        # Checked after subscribing, so that a concurrent account deletion is not missed.
        await run_in_threadpool(get_current_user, claims, database)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_forward_events(websocket, queue, claims))
            # Receiving is the only way to notice a disconnect.
            while True:
                await _receive_payload(websocket)


async def _receive_claims(websocket: WebSocket, settings: Settings) -> TokenClaims:
    try:
        message = AuthenticateMessage.model_validate_json(await _receive_payload(websocket))
    except ValidationError as error:
        raise UnauthorizedError from error
    return decode_token(settings, message.token)


async def _receive_payload(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def _forward_events(
    websocket: WebSocket, queue: asyncio.Queue[Event], claims: TokenClaims
) -> None:
    while True:
        event = await _wait_for_event(queue)
        if event.type == "accountDeleted" or claims.expires_at <= get_utc_now():
            raise UnauthorizedError
        await websocket.send_text(event.model_dump_json())


async def _wait_for_event(queue: asyncio.Queue[Event]) -> Event:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return HeartbeatEvent()


async def _close_socket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
