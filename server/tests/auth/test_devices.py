from datetime import timedelta

import pytest

from countersign.core.clock import get_now
from countersign.devices.models import Device
from tests.auth.requests import get_profile, list_audit_actions, log_in, sign_in
from tests.factories import create_device, get_auth_headers, get_default_device_id, get_device_token
from tests.responses import get_error

PUSH_TOKEN_PATH = "/devices/current/push-token"


@pytest.fixture
async def other_device(session, user):
    return await create_device(session, user, label="iPad", push_token="token-1")


async def list_devices(client, user):
    return (await client.get("/devices", headers=get_auth_headers(user))).json()


async def revoke_device(client, user, device_id):
    return await client.delete(f"/devices/{device_id}", headers=get_auth_headers(user))


async def get_push_token(session, user):
    return (await session.get(Device, get_default_device_id(user), populate_existing=True)).push_token


async def test_list_starts_with_the_current_device(client, user, other_device):
    devices = await list_devices(client, user)

    assert [(device["label"], device["isCurrent"]) for device in devices] == [
        ("iPhone 16", True),
        ("iPad", False),
    ]


async def test_list_includes_a_trusted_device_that_is_signed_out(client, session, user):
    await create_device(session, user, session_id=None, secret_hash="hash")

    assert [device["isTrusted"] for device in await list_devices(client, user)] == [False, True]


async def test_list_omits_devices_without_access(client, session, user, employee):
    await create_device(session, user, session_id=None)
    await create_device(session, user, last_seen_at=get_now() - timedelta(days=31))
    await create_device(session, user, revoked_at=get_now())

    assert len(await list_devices(client, user)) == 1


async def test_list_takes_two_statements(client, user, other_device, statements):
    await list_devices(client, user)

    assert len(statements) == 2


async def test_revoked_device_gets_401_on_its_next_request(client, user, other_device):
    await revoke_device(client, user, other_device.id)

    assert get_error(await get_profile(client, get_device_token(other_device))) == (401, "device_revoked")


async def test_revocation_removes_the_push_token(client, session, user, other_device):
    await revoke_device(client, user, other_device.id)

    await session.refresh(other_device)
    assert other_device.push_token is None


async def test_revocation_removes_trust(client, user):
    credentials = await sign_in(client, user)

    await revoke_device(client, user, (await list_devices(client, user))[1]["id"])

    response = await log_in(client, user.email, device_secret=credentials["deviceSecret"])
    assert response.json().keys() == {"challenge"}


async def test_repeated_revocation_succeeds_and_is_audited_once(client, session, user, other_device):
    await revoke_device(client, user, other_device.id)

    response = await revoke_device(client, user, other_device.id)

    assert response.status_code == 204
    assert await list_audit_actions(session) == ["device.revoked"]


async def test_device_of_another_user_answers_404(client, employee, other_device):
    assert get_error(await revoke_device(client, employee, other_device.id)) == (404, "not_found")


async def test_push_token_is_stored_on_the_current_device(client, session, user):
    await client.put(PUSH_TOKEN_PATH, json={"token": "token-2"}, headers=get_auth_headers(user))

    assert await get_push_token(session, user) == "token-2"


@pytest.mark.parametrize(("method", "path"), [("DELETE", PUSH_TOKEN_PATH), ("POST", "/auth/logout")])
async def test_push_token_is_removed(client, session, user, method, path):
    await client.put(PUSH_TOKEN_PATH, json={"token": "token-2"}, headers=get_auth_headers(user))

    await client.request(method, path, headers=get_auth_headers(user))

    assert await get_push_token(session, user) is None
