import asyncio
from collections import Counter

from countersign.auth.throttling import MAX_ATTEMPT_COUNT, THROTTLE_WINDOW
from countersign.core.clock import get_now
from tests.auth.requests import (
    WRONG_CODE,
    WRONG_PASSWORD,
    change_password,
    log_in,
    request_challenge,
    verify_code,
)
from tests.factories import get_token
from tests.responses import get_error


async def exhaust_password_attempts(client, email):
    for _ in range(MAX_ATTEMPT_COUNT):
        assert (await log_in(client, email, password=WRONG_PASSWORD)).status_code == 401


async def test_right_password_is_throttled_after_ten_wrong_ones(client, user):
    await exhaust_password_attempts(client, user.email.upper())

    response = await log_in(client, user.email)

    assert get_error(response) == (429, "throttled")
    assert response.json()["details"] == {"retryAfterMinutes": 15}


async def test_unknown_email_is_throttled_too(client):
    await exhaust_password_attempts(client, "nobody@example.com")

    assert get_error(await log_in(client, "nobody@example.com")) == (429, "throttled")


async def test_throttle_does_not_apply_to_other_emails(client, user):
    await exhaust_password_attempts(client, "nobody@example.com")

    assert (await log_in(client, user.email)).status_code == 200


async def test_count_restarts_after_the_window(client, user, time_machine):
    await exhaust_password_attempts(client, user.email)
    time_machine.move_to(get_now() + THROTTLE_WINDOW)

    await log_in(client, user.email, password=WRONG_PASSWORD)

    assert (await log_in(client, user.email)).status_code == 200


async def test_wrong_codes_are_counted_across_challenges(client, user):
    for _ in range(MAX_ATTEMPT_COUNT):
        await verify_code(client, await request_challenge(client, user), code=WRONG_CODE)

    response = await verify_code(client, await request_challenge(client, user))

    assert get_error(response) == (429, "throttled")


async def test_password_change_shares_the_password_throttle(client, user):
    await exhaust_password_attempts(client, user.email)

    assert get_error(await change_password(client, get_token(user))) == (429, "throttled")


async def test_simultaneous_wrong_passwords_get_ten_answers(real_commits, client):
    responses = await asyncio.gather(*(log_in(client, "nobody@example.com") for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 10}


async def test_successful_sign_ins_do_not_count(real_commits, client, session, user):
    await session.commit()

    responses = await asyncio.gather(*(log_in(client, user.email) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
