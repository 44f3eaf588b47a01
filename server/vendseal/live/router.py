import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from vendseal.auth.dependencies import SESSION_COOKIE
from vendseal.auth.models import SessionKind
from vendseal.auth.sessions import authenticate_token
from vendseal.dependencies import ServicesDep
from vendseal.error_handlers import DATABASE_OUTAGE_ERRORS
from vendseal.errors import UnauthenticatedError
from vendseal.live.events import LiveEvent
from vendseal.live.hub import LiveHub, Subscriber
from vendseal.schemas import WireModel
from vendseal.services import Services

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 25
CLOSE_UNAUTHENTICATED = 4401


class TokenMessage(WireModel):
    token: str


async def read_credentials(websocket: WebSocket, services: Services) -> tuple[str, SessionKind]:
    """Return the office's cookie if the page is our own, and otherwise the phone's token."""
    cookie = websocket.cookies.get(SESSION_COOKIE)
    own_hosts = (urlsplit(services.settings.public_url).netloc, websocket.url.netloc)
    _, _, origin_host = websocket.headers.get("origin", "").partition("://")
    if cookie and origin_host in own_hosts:
        return cookie, SessionKind.OFFICE
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token, SessionKind.PHONE
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError('The first message must be {"token": ...}.') from error


async def forward_events(websocket: WebSocket, subscriber: Subscriber, kind: SessionKind) -> None:
    while True:
        events = await subscriber.wait_for_events()
        if kind is SessionKind.OFFICE and LiveEvent.MEDIA_STORED in events:
            events.add(LiveEvent.DATA_CHANGED)
        for event in sorted(events - {LiveEvent.MEDIA_STORED}):
            await websocket.send_json({"type": event})


async def send_heartbeats(
    websocket: WebSocket, services: Services, token: str, kind: SessionKind
) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_SECONDS)
        await run_in_threadpool(authenticate_token, services, token, kind)
        await websocket.send_json({"type": "heartbeat"})


async def serve_client(websocket: WebSocket, services: Services, hub: LiveHub) -> None:
    token, kind = await read_credentials(websocket, services)
    principal = await run_in_threadpool(authenticate_token, services, token, kind)
    await hub.is_listening.wait()
    with hub.subscribe(principal.org_id) as subscriber:
        await websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(forward_events(websocket, subscriber, kind))
            tasks.create_task(send_heartbeats(websocket, services, token, kind))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            raise WebSocketDisconnect


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, services: ServicesDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_client(websocket, services, websocket.app.state.live_hub)
    except* UnauthenticatedError:
        close_code = CLOSE_UNAUTHENTICATED
    except* DATABASE_OUTAGE_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
