import pytest
from zxcvbn.frequency_lists import FREQUENCY_LISTS

from countersign.auth.password_policy import has_required_characters, is_common_password
from countersign.auth.passwords import (
    TEMPORARY_PASSWORD_LIFETIME,
    generate_temporary_password,
    issue_temporary_password,
)
from countersign.core.clock import get_now
from dev.accounts import PASSWORD
from tests.auth.requests import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    change_password,
    get_profile,
    list_audit_actions,
    log_in,
    request_challenge,
    sign_in,
    verify_code,
)
from tests.factories import get_bearer_headers, get_token
from tests.responses import get_error


@pytest.fixture
async def temporary_password(session, user):
    return await issue_temporary_password(session, user, actor_id=None)


async def test_only_the_new_password_works_after_a_change(client, user):
    await change_password(client, get_token(user))

    assert (await log_in(client, user.email)).status_code == 401
    assert (await log_in(client, user.email, password=NEW_PASSWORD)).status_code == 200


async def test_change_requires_the_current_password(client, user):
    response = await change_password(client, get_token(user), current_password=WRONG_PASSWORD)

    assert get_error(response) == (422, "wrong_password")


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        ("k7mq-x2vb", "weak_password"),
        ("no-digit-in-here", "weak_password"),
        ("8203571946", "weak_password"),
        ("password123", "common_password"),
        ("1q2w3e4r5t", "common_password"),
        ("iloveyou123", "common_password"),
        (PASSWORD, "password_unchanged"),
    ],
)
async def test_unacceptable_new_password_is_refused(client, user, new_password, expected_code):
    response = await change_password(client, get_token(user), new_password=new_password)

    assert response.json()["fields"] == {"newPassword": expected_code}


@pytest.mark.parametrize("new_password", ["k7mq-x2vbt", "mật khẩu mới số 9", "a1" * 128])
async def test_acceptable_new_password_signs_in(client, user, new_password):
    await change_password(client, get_token(user), new_password=new_password)

    assert (await log_in(client, user.email, password=new_password)).status_code == 200


async def test_change_keeps_the_current_session(client, user):
    await change_password(client, get_token(user))

    assert (await get_profile(client, get_token(user))).status_code == 200


async def test_change_ends_the_other_sessions(client, user):
    other_credentials = await sign_in(client, user)

    await change_password(client, get_token(user))

    assert get_error(await get_profile(client, other_credentials["token"])) == (401, "session_ended")


async def test_change_invalidates_challenges_started_with_the_old_password(client, user):
    challenge = await request_challenge(client, user)

    await change_password(client, get_token(user))

    assert get_error(await verify_code(client, challenge)) == (410, "challenge_expired")


async def test_change_is_audited(client, session, user):
    await change_password(client, get_token(user))

    assert await list_audit_actions(session) == ["user.password_changed"]


async def test_temporary_password_ends_all_sessions(client, user, temporary_password):
    assert get_error(await get_profile(client, get_token(user))) == (401, "session_ended")


async def test_profile_reports_a_temporary_password(client, user, temporary_password):
    credentials = await sign_in(client, user, password=temporary_password)

    assert (await get_profile(client, credentials["token"])).json()["mustChangePassword"] is True


async def test_temporary_password_gives_no_access_to_data(client, user, temporary_password):
    credentials = await sign_in(client, user, password=temporary_password)

    response = await client.get("/users", headers=get_bearer_headers(credentials["token"]))

    assert get_error(response) == (403, "password_change_required")


async def test_changing_a_temporary_password_gives_access(client, user, temporary_password):
    token = (await sign_in(client, user, password=temporary_password))["token"]

    await change_password(client, token, current_password=temporary_password)

    assert (await client.get("/users", headers=get_bearer_headers(token))).status_code == 200


async def test_temporary_password_expires(client, user, temporary_password, time_machine):
    time_machine.move_to(get_now() + TEMPORARY_PASSWORD_LIFETIME)

    response = await log_in(client, user.email, password=temporary_password)

    assert get_error(response) == (403, "temporary_password_expired")


def test_temporary_passwords_have_the_required_characters():
    assert all(has_required_characters(generate_temporary_password()) for _ in range(1_000))


def test_every_listed_password_breaks_a_rule():
    passwords = filter(has_required_characters, FREQUENCY_LISTS["passwords"])

    assert not [password for password in passwords if not is_common_password(password)]
