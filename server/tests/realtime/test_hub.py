from uuid import uuid4

from countersign.realtime.events import Event, EventType
from countersign.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode, EventHub, Subscription

HOUR_MS = 3_600_000


def create_hub_listening_for_an_hour():
    hub = EventHub()
    hub.listening_since -= HOUR_MS / 1000
    return hub


def dispatch_flow_event(hub, user_id):
    hub.dispatch(Event(type=EventType.FLOW_CHANGED, resource_id=uuid4(), recipient_ids=[user_id]))


def test_client_that_stops_reading_is_closed_after_a_bounded_queue():
    subscription = Subscription(session_id=uuid4())

    for _ in range(2 * MAX_QUEUED_MESSAGE_COUNT):
        subscription.send("message")

    queued_items = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert queued_items == ["message"] * MAX_QUEUED_MESSAGE_COUNT + [CloseCode.TRY_AGAIN_LATER]


def test_event_is_remembered_for_a_user_without_a_socket():
    hub, user_id = create_hub_listening_for_an_hour(), uuid4()

    dispatch_flow_event(hub, user_id)

    assert hub.get_ms_since_last_event(user_id) < HOUR_MS


def test_event_of_another_user_is_not_reported():
    hub = create_hub_listening_for_an_hour()

    dispatch_flow_event(hub, uuid4())

    assert hub.get_ms_since_last_event(uuid4()) >= HOUR_MS


def test_time_before_the_listener_connected_counts_as_an_event():
    hub = create_hub_listening_for_an_hour()

    hub.start_listening()

    assert hub.get_ms_since_last_event(uuid4()) < HOUR_MS
