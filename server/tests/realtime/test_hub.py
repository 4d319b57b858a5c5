from uuid import uuid4

from countersign.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode, Subscription


def test_client_that_stops_reading_is_closed_after_a_bounded_queue():
    subscription = Subscription(session_id=uuid4())

    for _ in range(2 * MAX_QUEUED_MESSAGE_COUNT):
        subscription.send("message")

    queued_items = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert queued_items == ["message"] * MAX_QUEUED_MESSAGE_COUNT + [CloseCode.TRY_AGAIN_LATER]
