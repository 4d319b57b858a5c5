import pytest
from sqlalchemy import select

from countersign.auth import sign_in as sign_in_module
from countersign.auth.errors import SessionEndedError
from countersign.auth.passwords import issue_temporary_password
from countersign.devices.models import Device
from dev.accounts import PASSWORD
from tests.auth.requests import WRONG_PASSWORD, get_profile, list_audit_actions, log_in, sign_in
from tests.factories import create_user, get_bearer_headers
from tests.responses import get_error


async def test_untrusted_device_gets_a_challenge_and_no_token(client, user):
    response = await log_in(client, user.email)

    assert response.json().keys() == {"challenge"}


async def test_verified_code_gives_a_token_of_the_user(client, user):
    credentials = await sign_in(client, user)

    assert (await get_profile(client, credentials["token"])).json()["id"] == str(user.id)


async def test_email_compares_without_case_or_surrounding_spaces(client, user):
    response = await log_in(client, f"  {user.email.upper()} ")

    assert response.status_code == 200


async def test_wrong_password_returns_invalid_credentials(client, user):
    response = await log_in(client, user.email, password=WRONG_PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_answers_like_a_wrong_password(client, user):
    expected = await log_in(client, user.email, password=WRONG_PASSWORD)

    response = await log_in(client, "nobody@example.com")

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


@pytest.mark.parametrize("password", ["", PASSWORD])
async def test_account_without_a_password_cannot_sign_in(client, employee, password):
    response = await log_in(client, employee.email, password=password)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [(PASSWORD, (403, "account_disabled")), (WRONG_PASSWORD, (401, "invalid_credentials"))],
)
async def test_disabled_account_is_revealed_only_by_its_password(
    client, session, user, password, expected_error
):
    user.is_active = False
    await session.flush()

    response = await log_in(client, user.email, password=password)

    assert get_error(response) == expected_error


async def test_trusted_device_signs_in_without_a_code(client, user):
    credentials = await sign_in(client, user)

    response = await log_in(client, user.email, device_secret=credentials["deviceSecret"])

    assert (await get_profile(client, response.json()["token"])).status_code == 200


async def test_trusted_device_still_needs_the_password(client, user):
    credentials = await sign_in(client, user)

    response = await log_in(
        client, user.email, password=WRONG_PASSWORD, device_secret=credentials["deviceSecret"]
    )

    assert get_error(response) == (401, "invalid_credentials")


async def test_device_gets_no_secret_unless_trust_is_asked(client, user):
    credentials = await sign_in(client, user, trust=False)

    assert credentials["deviceSecret"] is None


async def test_secret_of_another_user_gives_no_trust(client, session, organization, user):
    other_user = await create_user(session, organization, password_hash=user.password_hash)
    credentials = await sign_in(client, other_user)

    response = await log_in(client, user.email, device_secret=credentials["deviceSecret"])

    assert response.json().keys() == {"challenge"}


async def test_device_secret_is_stored_hashed(client, session, user):
    credentials = await sign_in(client, user)

    secret_hash = await session.scalar(select(Device.secret_hash).where(Device.secret_hash.is_not(None)))

    assert credentials["deviceSecret"] not in secret_hash


async def test_signing_out_keeps_trust(client, user):
    credentials = await sign_in(client, user)
    await client.post("/auth/logout", headers=get_bearer_headers(credentials["token"]))

    response = await log_in(client, user.email, device_secret=credentials["deviceSecret"])

    assert response.json().keys() == {"token"}


async def test_signing_in_again_ends_the_previous_session_of_the_device(client, user):
    credentials = await sign_in(client, user)

    await log_in(client, user.email, device_secret=credentials["deviceSecret"])

    assert get_error(await get_profile(client, credentials["token"])) == (401, "session_ended")


async def test_password_replaced_during_verification_starts_no_session(session_factory, session, user):
    async with session_factory() as request_session:
        verified_user = await sign_in_module.verify_credentials(
            request_session, email=user.email, password=PASSWORD
        )
        await issue_temporary_password(session, user, actor_id=None)

        with pytest.raises(SessionEndedError):
            await sign_in_module.lock_verified_user(request_session, verified_user)


async def test_rejected_password_and_sign_in_are_audited(client, session, user):
    await log_in(client, user.email, password=WRONG_PASSWORD)
    await sign_in(client, user)

    assert await list_audit_actions(session) == ["user.password_rejected", "user.signed_in"]
