import pytest

from countersign.auth.throttling import MAX_ATTEMPT_COUNT
from dev.settings import FIXED_CODE
from tests.auth.requests import (
    NEW_PASSWORD,
    WRONG_CODE,
    get_profile,
    log_in,
    request_challenge,
    sign_in,
    verify_code,
)
from tests.factories import get_auth_headers, get_token
from tests.responses import get_error


async def request_reset(client, email, device_secret):
    return await client.post("/auth/forgot", json={"email": email, "deviceSecret": device_secret})


async def reset_password(client, challenge, *, code=FIXED_CODE, new_password=NEW_PASSWORD):
    return await client.post(
        "/auth/reset", json={"challenge": challenge, "code": code, "newPassword": new_password}
    )


@pytest.fixture
async def device_secret(client, user):
    return (await sign_in(client, user))["deviceSecret"]


@pytest.fixture
async def challenge(client, user, device_secret):
    return (await request_reset(client, user.email, device_secret)).json()["challenge"]


async def test_reset_replaces_the_password(client, user, challenge):
    await reset_password(client, challenge)

    assert (await log_in(client, user.email, password=NEW_PASSWORD)).status_code == 200


async def test_reset_signs_in(client, challenge):
    token = (await reset_password(client, challenge)).json()["token"]

    assert (await get_profile(client, token)).status_code == 200


async def test_reset_ends_the_other_sessions(client, user, challenge):
    await reset_password(client, challenge)

    assert get_error(await get_profile(client, get_token(user))) == (401, "session_ended")


async def test_reset_needs_the_mailed_code(client, challenge):
    assert get_error(await reset_password(client, challenge, code=WRONG_CODE)) == (422, "invalid_code")


async def test_refused_new_password_leaves_the_code_usable(client, challenge):
    await reset_password(client, challenge, new_password="short1")

    assert (await reset_password(client, challenge)).status_code == 200


@pytest.mark.parametrize("sent_secret", [None, "not-a-secret"])
async def test_untrusted_device_gets_no_code(client, task_queue, user, sent_secret):
    response = await request_reset(client, user.email, sent_secret)

    assert get_error(response) == (403, "device_not_trusted")
    assert task_queue.calls == []


async def test_known_and_unknown_emails_get_the_same_refusal(client, employee, device_secret):
    known_response = await request_reset(client, employee.email, device_secret)
    unknown_response = await request_reset(client, "nobody@example.com", device_secret)

    assert known_response.json() == unknown_response.json()


async def test_revoking_the_device_invalidates_its_reset(client, user, challenge):
    devices = (await client.get("/devices", headers=get_auth_headers(user))).json()

    await client.delete(f"/devices/{devices[1]['id']}", headers=get_auth_headers(user))

    assert get_error(await reset_password(client, challenge)) == (410, "challenge_expired")


async def test_sign_in_code_cannot_reset_the_password(client, user):
    challenge = await request_challenge(client, user)

    assert get_error(await reset_password(client, challenge)) == (410, "challenge_expired")


async def test_reset_code_cannot_sign_in_a_new_device(client, challenge):
    assert get_error(await verify_code(client, challenge)) == (410, "challenge_expired")


async def test_reset_requests_are_throttled(client, user, device_secret):
    for _ in range(MAX_ATTEMPT_COUNT):
        await request_reset(client, user.email, device_secret)

    assert get_error(await request_reset(client, user.email, device_secret)) == (429, "throttled")
