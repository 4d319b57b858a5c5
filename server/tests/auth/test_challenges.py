import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from countersign.auth.challenges import generate_random_code
from countersign.auth.models import Challenge
from countersign.auth.tasks import delete_expired_rows, send_code_mail
from countersign.core.clock import get_now
from countersign.users.models import Language
from dev.settings import FIXED_CODE
from tests.auth.requests import WRONG_CODE, request_challenge, resend_code, verify_code
from tests.responses import get_error

SECOND_CODE = "048291"


@pytest.fixture
async def challenge(client, user):
    return await request_challenge(client, user)


async def submit_wrong_codes(client, challenge, count):
    return [await verify_code(client, challenge, code=WRONG_CODE) for _ in range(count)]


def test_generated_codes_have_six_digits_and_vary():
    codes = {generate_random_code() for _ in range(200)}

    assert all(len(code) == 6 and code.isdigit() for code in codes)
    assert len(codes) > 190


async def test_code_is_queued_for_mail_to_the_user(task_queue, user, challenge):
    [(task, mail)] = task_queue.calls

    assert (task, mail["recipient"]) == (send_code_mail, user.email)
    assert FIXED_CODE in mail["body"]


async def test_code_mail_uses_the_language_of_the_user(client, session, task_queue, user):
    user.language = Language.VIETNAMESE
    await session.flush()

    await request_challenge(client, user)

    assert task_queue.calls[0][1]["subject"] == "Mã đăng nhập Countersign của bạn"


async def test_code_is_stored_as_an_argon2_hash(session, challenge):
    assert (await session.scalar(select(Challenge.code_hash))).startswith("$argon2id$")


async def test_wrong_code_reports_the_remaining_attempts(client, challenge):
    response = await verify_code(client, challenge, code=WRONG_CODE)

    assert get_error(response) == (422, "invalid_code")
    assert response.json()["details"] == {"remainingAttempts": 4}


async def test_right_code_works_after_four_wrong_codes(client, challenge):
    await submit_wrong_codes(client, challenge, 4)

    assert (await verify_code(client, challenge)).status_code == 200


async def test_fifth_wrong_code_returns_too_many_attempts(client, challenge):
    responses = await submit_wrong_codes(client, challenge, 5)

    assert get_error(responses[-1]) == (429, "too_many_attempts")


async def test_right_code_fails_after_five_wrong_codes(client, challenge):
    await submit_wrong_codes(client, challenge, 5)

    assert get_error(await verify_code(client, challenge)) == (429, "too_many_attempts")


async def test_code_works_once(client, challenge):
    await verify_code(client, challenge)

    assert get_error(await verify_code(client, challenge)) == (410, "challenge_expired")


async def test_code_expires_after_ten_minutes(client, challenge, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert get_error(await verify_code(client, challenge)) == (410, "challenge_expired")


async def test_unknown_challenge_answers_as_expired(client):
    assert get_error(await verify_code(client, str(uuid4()))) == (410, "challenge_expired")


async def test_code_of_a_deactivated_user_is_refused(client, session, user, challenge):
    user.is_active = False
    await session.flush()

    assert get_error(await verify_code(client, challenge)) == (410, "challenge_expired")


async def test_resend_within_60_seconds_is_refused(client, challenge):
    assert get_error(await resend_code(client, challenge)) == (429, "resend_too_soon")


async def test_resend_replaces_the_code(app, client, challenge, time_machine):
    app.state.generate_code = lambda: SECOND_CODE
    time_machine.move_to(get_now() + timedelta(seconds=60))

    await resend_code(client, challenge)

    assert get_error(await verify_code(client, challenge)) == (422, "invalid_code")
    assert (await verify_code(client, challenge, code=SECOND_CODE)).status_code == 200


async def test_resend_restarts_the_ten_minutes(client, challenge, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=9))
    await resend_code(client, challenge)

    time_machine.shift(timedelta(minutes=9))

    assert (await verify_code(client, challenge)).status_code == 200


async def test_resend_keeps_the_attempt_count(client, challenge, time_machine):
    await submit_wrong_codes(client, challenge, 4)
    time_machine.move_to(get_now() + timedelta(seconds=60))

    await resend_code(client, challenge)

    assert get_error(await verify_code(client, challenge, code=WRONG_CODE)) == (429, "too_many_attempts")


async def test_simultaneous_wrong_codes_get_five_attempts(real_commits, client, session, user):
    await session.commit()
    challenge = await request_challenge(client, user)

    responses = await asyncio.gather(*(verify_code(client, challenge, code=WRONG_CODE) for _ in range(20)))

    assert Counter(response.json()["code"] for response in responses) == {
        "invalid_code": 4,
        "too_many_attempts": 16,
    }


async def test_simultaneous_right_codes_start_one_session(real_commits, client, session, user):
    await session.commit()
    challenge = await request_challenge(client, user)

    responses = await asyncio.gather(*(verify_code(client, challenge) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 410: 4}


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (10, 0)])
async def test_cleanup_deletes_only_expired_challenges(
    session, challenge, time_machine, age_minutes, expected_count
):
    time_machine.move_to(get_now() + timedelta(minutes=age_minutes))

    await delete_expired_rows(session)

    assert await session.scalar(select(func.count(Challenge.id))) == expected_count
