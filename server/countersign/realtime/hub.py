"""Routes the events that this process receives from PostgreSQL to its own sockets."""

import asyncio
import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from countersign.realtime.events import Event, EventType

MAX_QUEUED_MESSAGE_COUNT = 1_000


class CloseCode(IntEnum):
    # The client reconnects and refetches, because it may have missed events.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


@dataclass(eq=False)
class Subscription:
    session_id: UUID
    # Text to send, or the code to close the socket with.
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def send(self, message: str) -> None:
        queued_count = self.queue.qsize()
        if queued_count < MAX_QUEUED_MESSAGE_COUNT:
            self.queue.put_nowait(message)
        elif queued_count == MAX_QUEUED_MESSAGE_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        self.queue.put_nowait(code)


class EventHub:
    def __init__(self) -> None:
        self.is_listening = False
        self.subscriptions_by_user: dict[UUID, set[Subscription]] = {}
        self.listening_since = time.monotonic()
        self.last_event_times: dict[UUID, float] = {}

    def start_listening(self) -> None:
        self.is_listening = True
        self.listening_since = time.monotonic()
        self.last_event_times.clear()

    def get_ms_since_last_event(self, user_id: UUID) -> int:
        """Return how long user_id is known to have had no event, connected or not."""
        return int(1000 * (time.monotonic() - self.last_event_times.get(user_id, self.listening_since)))

    @contextmanager
    def subscribe(self, *, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self.subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_user[user_id]

    def dispatch(self, event: Event) -> None:
        message = json.dumps({"type": event.type, "id": str(event.resource_id)})
        for user_id in event.recipient_ids:
            if event.type is not EventType.SESSION_ENDED:
                self.last_event_times[user_id] = time.monotonic()
            for subscription in self.subscriptions_by_user.get(user_id, ()):
                if event.type is not EventType.SESSION_ENDED:
                    subscription.send(message)
                elif subscription.session_id == event.resource_id:
                    subscription.close(CloseCode.UNAUTHENTICATED)

    def close_subscriptions(self) -> None:
        for subscriptions in self.subscriptions_by_user.values():
            for subscription in subscriptions:
                subscription.close(CloseCode.TRY_AGAIN_LATER)
