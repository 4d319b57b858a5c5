import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from countersign.auth.sessions import end_user_sessions
from countersign.core.clock import get_now
from countersign.realtime.events import EventType, publish_event
from countersign.realtime.listener import LISTENER_APPLICATION_NAME
from tests.factories import create_device, get_auth_headers, get_device_token, get_token
from tests.servers import (
    open_authenticated_socket,
    open_socket,
    receive_close_code,
    receive_message,
    wait_until,
)


@pytest.fixture
async def websocket(socket_url, session, employee):
    await session.commit()
    async with open_authenticated_socket(socket_url, get_token(employee)) as websocket:
        yield websocket


async def publish_flow_changed(session, recipient_ids):
    """Return the message that the recipients expect."""
    flow_id = uuid4()
    await publish_event(session, EventType.FLOW_CHANGED, resource_id=flow_id, recipient_ids=recipient_ids)
    return {"type": "flow.changed", "id": str(flow_id)}


async def commit_flow_changed(session, recipient_ids):
    expected_message = await publish_flow_changed(session, recipient_ids)
    await session.commit()
    return expected_message


async def disconnect_listener(session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE application_name = :name AND datname = current_database()"
        ),
        {"name": LISTENER_APPLICATION_NAME},
    )


async def test_committed_event_reaches_its_recipient(websocket, session, employee):
    expected_message = await commit_flow_changed(session, [employee.id])

    assert await receive_message(websocket) == expected_message


async def test_event_does_not_reach_other_users(websocket, session, employee, manager):
    await commit_flow_changed(session, [manager.id])

    expected_message = await commit_flow_changed(session, [employee.id])

    assert await receive_message(websocket) == expected_message


async def test_rolled_back_event_is_not_sent(websocket, session, employee):
    recipient_ids = [employee.id]
    await publish_flow_changed(session, recipient_ids)
    await session.rollback()

    expected_message = await commit_flow_changed(session, recipient_ids)

    assert await receive_message(websocket) == expected_message


async def test_event_with_2000_recipients_is_delivered(websocket, session, employee):
    expected_message = await commit_flow_changed(session, [employee.id, *(uuid4() for _ in range(2_000))])

    assert await receive_message(websocket) == expected_message


async def test_ping_is_answered(websocket):
    await websocket.send(json.dumps({"type": "ping"}))

    assert await receive_message(websocket) == {"type": "pong"}


@pytest.mark.parametrize("first_message", ['{"token": "a.b.c"}', '{"token": 1}', "{}", "not json", b"\xff"])
async def test_first_message_without_a_valid_token_closes_the_socket(socket_url, first_message):
    async with open_socket(socket_url, first_message) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_temporary_password_opens_no_socket(socket_url, session, employee):
    employee.temporary_password_expires_at = get_now()
    await session.commit()

    async with open_socket(socket_url, json.dumps({"token": get_token(employee)})) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_revocation_closes_the_socket_of_that_device(socket_url, client, session, employee):
    device = await create_device(session, employee)
    await session.commit()
    async with open_authenticated_socket(socket_url, get_device_token(device)) as websocket:
        await client.delete(f"/devices/{device.id}", headers=get_auth_headers(employee))

        assert await receive_close_code(websocket) == 4401


async def test_revocation_keeps_the_sockets_of_other_devices_open(websocket, client, session, employee):
    device = await create_device(session, employee)
    await session.commit()
    await client.delete(f"/devices/{device.id}", headers=get_auth_headers(employee))

    expected_message = await commit_flow_changed(session, [employee.id])

    assert await receive_message(websocket) == expected_message


async def test_ending_all_sessions_closes_the_socket(websocket, session, employee):
    await end_user_sessions(session, employee)
    await session.commit()

    assert await receive_close_code(websocket) == 4401


async def test_closed_socket_leaves_no_subscription(app, websocket):
    await websocket.close()

    await wait_until(lambda: not app.state.event_hub.subscriptions_by_user)


async def test_open_socket_holds_no_database_connection(websocket, engine):
    assert engine.pool.checkedout() == 0


async def test_listener_loss_tells_clients_to_reconnect(websocket, session):
    await disconnect_listener(session)

    assert await receive_close_code(websocket) == 1013


async def test_events_resume_after_listener_loss(app, socket_url, websocket, session, employee):
    await disconnect_listener(session)
    await receive_close_code(websocket)
    await wait_until(lambda: app.state.event_hub.is_listening)

    async with open_authenticated_socket(socket_url, get_token(employee)) as new_websocket:
        expected_message = await commit_flow_changed(session, [employee.id])

        assert await receive_message(new_websocket) == expected_message
