import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog

from countersign.core.database import CONNECT_TIMEOUT_SECONDS
from countersign.realtime.events import EVENT_CHANNEL, Event
from countersign.realtime.hub import EventHub

HEARTBEAT_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
LISTENER_APPLICATION_NAME = "countersign-listener"

logger = structlog.get_logger()


async def listen_until_disconnected(hub: EventHub, database_url: str) -> None:
    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": LISTENER_APPLICATION_NAME},
    )
    disconnected = asyncio.Event()
    try:
        connection.add_termination_listener(lambda _connection: disconnected.set())
        await connection.add_listener(
            EVENT_CHANNEL,
            lambda _connection, _pid, _channel, payload: hub.dispatch(
                Event.model_validate_json(str(payload))
            ),
        )
        hub.start_listening()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), HEARTBEAT_INTERVAL_SECONDS)
            # This raises on a closed connection, and times out on one that the network dropped silently.
            await connection.execute("SELECT 1")
    finally:
        hub.is_listening = False
        # Events and revocations are lost from here on, so every client must authenticate and refetch.
        hub.close_subscriptions()
        connection.terminate()


async def listen_forever(hub: EventHub, database_url: str) -> None:
    while True:
        try:
            await listen_until_disconnected(hub, database_url)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError) as error:
            logger.warning("event listener disconnected", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(hub: EventHub, database_url: str) -> AsyncIterator[None]:
    task = asyncio.create_task(listen_forever(hub, database_url))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
