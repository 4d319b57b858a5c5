from datetime import timedelta

import jwt
import pytest

from countersign.auth.tokens import TOKEN_LIFETIME
from countersign.core.clock import get_now
from countersign.devices.models import Device
from tests.auth.requests import get_profile
from tests.factories import get_auth_headers, get_default_device_id, get_token
from tests.responses import get_error


async def test_request_without_a_token_returns_401(client):
    assert get_error(await client.get("/me")) == (401, "unauthenticated")


async def test_malformed_token_returns_401(client):
    assert get_error(await get_profile(client, "a.b.c")) == (401, "session_ended")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("another-key" * 4, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_our_signature_returns_401(client, user, key, algorithm):
    payload = jwt.decode(get_token(user), options={"verify_signature": False})

    response = await get_profile(client, jwt.encode(payload, key, algorithm=algorithm))

    assert get_error(response) == (401, "session_ended")


async def test_token_expires_after_30_days(client, user, time_machine):
    token = get_token(user)

    time_machine.move_to(get_now() + TOKEN_LIFETIME)

    assert get_error(await get_profile(client, token)) == (401, "token_expired")


async def test_refreshed_token_lasts_another_30_days(client, user, time_machine):
    headers = get_auth_headers(user)
    time_machine.move_to(get_now() + timedelta(days=29))
    token = (await client.post("/auth/refresh", headers=headers)).json()["token"]

    time_machine.shift(timedelta(days=29))

    assert (await get_profile(client, token)).status_code == 200


async def test_sign_out_invalidates_the_token(client, user):
    await client.post("/auth/logout", headers=get_auth_headers(user))

    assert get_error(await get_profile(client, get_token(user))) == (401, "session_ended")


async def test_deactivation_invalidates_the_token(client, session, user):
    user.is_active = False
    await session.flush()

    assert get_error(await get_profile(client, get_token(user))) == (401, "session_ended")


async def test_request_updates_last_seen(client, session, user, time_machine):
    request_time = get_now() + timedelta(hours=1)
    time_machine.move_to(request_time, tick=False)

    await get_profile(client, get_token(user))

    device = await session.get(Device, get_default_device_id(user), populate_existing=True)
    assert device.last_seen_at == get_now()
