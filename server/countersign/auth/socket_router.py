"""WS /ws. The client sends {"token"}; the server answers {"type": "ready"}, then sends {"type", "id"} events.

The ready message has msSinceLastEvent, from which the client learns whether it missed an event between its
first requests and the subscription. The server answers each later message, such as the app's
{"type": "ping"}, with {"type": "pong"}.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from countersign.auth.dependencies import authenticate_token, get_current_user
from countersign.auth.errors import PasswordChangeRequiredError, UnauthenticatedError
from countersign.auth.tokens import decode_token
from countersign.core.clock import get_now
from countersign.core.database import DATABASE_ERRORS
from countersign.core.schemas import ApiModel
from countersign.core.settings import Settings, SettingsDependency
from countersign.realtime.hub import CloseCode, EventHub, Subscription
from countersign.users.models import User

AUTHENTICATION_TIMEOUT_SECONDS = 10
PONG_MESSAGE = '{"type": "pong"}'

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def authenticate_user(websocket: WebSocket, settings: Settings, token: str) -> User:
    # A session of its own, because an open socket must not hold a pooled connection.
    async with websocket.app.state.session_factory() as session:
        return await get_current_user(await authenticate_token(session, settings, token))


async def answer_heartbeats(websocket: WebSocket, subscription: Subscription) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        subscription.send(PONG_MESSAGE)
    subscription.close(CloseCode.TRY_AGAIN_LATER)


async def send_messages(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    heartbeat_task = asyncio.create_task(answer_heartbeats(websocket, subscription))
    try:
        while isinstance(message := await subscription.queue.get(), str):
            await websocket.send_text(message)
        return message
    finally:
        heartbeat_task.cancel()


async def serve_socket(websocket: WebSocket, settings: Settings) -> CloseCode:
    token = await receive_token(websocket)
    claims = decode_token(settings, token)
    user = await authenticate_user(websocket, settings, token)
    hub: EventHub = websocket.app.state.event_hub
    if not hub.is_listening:
        return CloseCode.TRY_AGAIN_LATER

    with hub.subscribe(user_id=user.id, session_id=claims.session_id) as subscription:
        # A revocation between the first check and the subscription sent its event to nobody.
        await authenticate_user(websocket, settings, token)
        async with asyncio.timeout((claims.expires_at - get_now()).total_seconds()):
            await websocket.send_json(
                {"type": "ready", "msSinceLastEvent": hub.get_ms_since_last_event(user.id)}
            )
            return await send_messages(websocket, subscription)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, settings: SettingsDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, settings)
        except (UnauthenticatedError, PasswordChangeRequiredError, ValidationError):
            close_code = CloseCode.UNAUTHENTICATED
        except (TimeoutError, PoolTimeoutError, *DATABASE_ERRORS):
            close_code = CloseCode.TRY_AGAIN_LATER
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)
