import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest

from countersign.realtime.events import EventType, publish_event
from tests.access.api_rules import DECISION, DELEGATION, FLOW_VIEWERS, LEAVE_VIEWERS, MEMBERS, OWNER
from tests.access.changes import restrict_user, start_delegations
from tests.access.dataset import Role, create_dataset
from tests.access.requests import Rule, send_rule_request
from tests.access.workspace_rules import ORGANIZATION, OWN_ADMINISTRATOR
from tests.factories import get_token
from tests.servers import open_authenticated_socket, open_socket, receive_close_code, receive_message

APPROVER, DELEGATE, MANAGER = (Role.APPROVER,), (Role.DELEGATE,), (Role.MANAGER,)

# A request, and the roles that receive each event that it causes.
EVENT_RULES = [
    (Rule("DELETE /flows/$draft", OWNER), {"flow.changed": OWNER}),
    (
        Rule("POST /flows/$draft/submit", OWNER),
        {"flow.changed": FLOW_VIEWERS, "step.assigned": APPROVER, "notification.created": APPROVER},
    ),
    (
        Rule("POST /flows/$draft/submit", OWNER, is_delegated=True),
        {
            "flow.changed": FLOW_VIEWERS + DELEGATE,
            "step.assigned": DELEGATE,
            "notification.created": DELEGATE,
        },
    ),
    (
        Rule("POST /leave/requests/$leave/act", MANAGER, DECISION),
        {"leave.changed": LEAVE_VIEWERS, "notification.created": OWNER},
    ),
    (Rule("POST /delegations", OWNER, DELEGATION), {"delegation.changed": OWNER}),
    (Rule("POST /admin/organization", OWN_ADMINISTRATOR, ORGANIZATION), {"organization.changed": MEMBERS}),
    (Rule("POST /notifications/read", OWNER, {}), {"notification.read": OWNER}),
    (Rule("DELETE /devices/$device", OWNER), {"session.ended": ()}),
]


@pytest.fixture
async def committed_dataset(real_commits, session, client, password_hash):
    return await create_dataset(session, client, password_hash)


async def receive_pending_events(session, users, websockets):
    """Return (event type, role) pairs. Events arrive in commit order, so a sentinel ends each stream."""
    sentinel_id = uuid4()
    user_ids = [user.id for user in users.values()]
    await publish_event(session, EventType.FLOW_CHANGED, resource_id=sentinel_id, recipient_ids=user_ids)
    await session.commit()
    events = set()
    for role, websocket in websockets.items():
        while (message := await receive_message(websocket))["id"] != str(sentinel_id):
            events.add((message["type"], role))
    return events


def test_every_event_type_has_a_rule():
    assert {event_type for _, recipients in EVENT_RULES for event_type in recipients} == set(EventType)


@pytest.mark.parametrize(("rule", "recipients"), EVENT_RULES, ids=[str(rule) for rule, _ in EVENT_RULES])
async def test_event_reaches_only_its_roles(committed_dataset, socket_url, client, session, rule, recipients):
    users = committed_dataset.users
    if rule.is_delegated:
        await start_delegations(session, users)
        await session.commit()
    async with AsyncExitStack() as stack:
        websockets = {
            role: await stack.enter_async_context(open_authenticated_socket(socket_url, get_token(user)))
            for role, user in users.items()
        }

        response = await send_rule_request(client, rule, committed_dataset, users[rule.allowed[0]])

        events = await receive_pending_events(session, users, websockets)
    assert not response.is_error
    assert events == {(event_type, role) for event_type, roles in recipients.items() for role in roles}


@pytest.mark.parametrize(
    "role", [Role.SIGNED_OUT, Role.REVOKED_DEVICE, Role.DISABLED_ACCOUNT, Role.TEMPORARY_PASSWORD]
)
async def test_socket_refuses_the_role(socket_url, session, employee, role):
    await restrict_user(session, employee, role)
    await session.commit()
    token = "" if role is Role.SIGNED_OUT else get_token(employee)

    async with open_socket(socket_url, json.dumps({"token": token})) as websocket:
        assert await receive_close_code(websocket) == 4401
