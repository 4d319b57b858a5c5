"""Checks that the service works again without a restart. Each check returns its violations."""

import asyncio
import json

from sqlalchemy import func, select
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

from countersign.core.database import open_session
from countersign.notifications.models import Notification
from countersign.realtime.events import EventType
from faults.client import RetryingClient
from faults.company import Company
from faults.installation import Installation, wait_until_ready
from faults.proxy import LOOPBACK_HOST
from faults.sign_in import sign_in_by_code

EVENT_TIMEOUT_SECONDS = 30
# A notification is due after 2 minutes, and a failed delivery is retried 1 minute later.
OUTBOX_TIMEOUT_SECONDS = 300
OUTBOX_POLL_INTERVAL_SECONDS = 2


async def wait_for_message(websocket: ClientConnection, message_type: str) -> None:
    while json.loads(await websocket.recv())["type"] != message_type:
        pass


async def check_events(client: RetryingClient, installation: Installation, company: Company) -> list[str]:
    violations = []
    for port in installation.api_processes:
        try:
            async with (
                asyncio.timeout(EVENT_TIMEOUT_SECONDS),
                connect(f"ws://{LOOPBACK_HOST}:{port}/ws", proxy=None) as websocket,
            ):
                await websocket.send(json.dumps({"token": company.finance.token}))
                await wait_for_message(websocket, "ready")
                await client.send_idempotent(company.finance, "POST", "/notifications/read", json={})
                await wait_for_message(websocket, EventType.NOTIFICATION_READ)
        except TimeoutError:
            violations.append(f"port {port} sent no event in {EVENT_TIMEOUT_SECONDS} s")
        except ConnectionClosed as error:
            violations.append(f"port {port} closed the socket: {error}")
    return violations


async def count_unmailed_notifications(database_url: str) -> int:
    async with open_session(database_url) as session:
        return await session.scalar(select(func.count(Notification.mail_due_at))) or 0


async def check_outbox(installation: Installation, company: Company) -> list[str]:
    for _ in range(OUTBOX_TIMEOUT_SECONDS // OUTBOX_POLL_INTERVAL_SECONDS):
        unmailed_count = await count_unmailed_notifications(installation.settings.database_url)
        if unmailed_count == 0:
            recipients = {message["To"] for message in installation.mailbox}
            return [f"{user.email} got no mail" for user in company.employees if user.email not in recipients]
        await asyncio.sleep(OUTBOX_POLL_INTERVAL_SECONDS)
    return [f"{unmailed_count} notifications are unmailed after {OUTBOX_TIMEOUT_SECONDS} s"]


async def check_recovery(
    client: RetryingClient, installation: Installation, company: Company
) -> dict[str, list[str]]:
    await wait_until_ready(client.http_client, installation)
    event_violations = await check_events(client, installation, company)
    outbox_violations = await check_outbox(installation, company)
    is_signed_in = await sign_in_by_code(client, installation.mailbox, company.sign_in_emails.pop())
    error_count = client.failed_attempt_counts["internal_error"]
    return {
        "each API process delivers events": event_violations,
        "the worker mails every notification": outbox_violations,
        "a mailed code signs in": [] if is_signed_in else ["no valid code arrived"],
        "no fault is answered with a 500": [f"{error_count} responses were 500"] if error_count else [],
    }
