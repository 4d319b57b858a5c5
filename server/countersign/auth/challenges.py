"""One-time codes: sending, verification and single use."""

import secrets
from collections.abc import Callable
from dataclasses import asdict, dataclass
from datetime import timedelta
from math import ceil
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.auth.audit import record_rejected_attempt
from countersign.auth.code_mail import build_code_mail
from countersign.auth.errors import (
    ChallengeExpiredError,
    InvalidCodeError,
    ResendTooSoonError,
    TooManyAttemptsError,
)
from countersign.auth.hashing import hash_secret
from countersign.auth.models import AttemptKind, Challenge, ChallengePurpose
from countersign.auth.tasks import send_code_mail
from countersign.auth.throttling import verify_with_throttle
from countersign.core.clock import get_now
from countersign.core.tasks import TaskQueue, TaskQueueDependency
from countersign.users.queries import lock_user

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
MAX_CODE_ATTEMPT_COUNT = 5


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


@dataclass(frozen=True)
class CodeSender:
    generate_code: Callable[[], str]
    task_queue: TaskQueue


async def get_code_sender(request: Request, task_queue: TaskQueueDependency) -> CodeSender:
    return CodeSender(generate_code=request.app.state.generate_code, task_queue=task_queue)


CodeSenderDependency = Annotated[CodeSender, Depends(get_code_sender)]


async def start_challenge(session: AsyncSession, sender: CodeSender, challenge: Challenge) -> None:
    """Mail the first code of a new challenge, and add the challenge to the session."""
    # Return the connection to the pool during the hash and the call to Redis.
    await session.commit()
    await send_new_code(sender, challenge)
    session.add(challenge)
    await session.flush()


async def resend_code(session: AsyncSession, sender: CodeSender, challenge_id: UUID) -> None:
    challenge = await lock_open_challenge(session, challenge_id)
    remaining_seconds = ceil((challenge.sent_at + RESEND_DELAY - get_now()).total_seconds())
    if remaining_seconds > 0:
        raise ResendTooSoonError(
            f"A code can be resent after {RESEND_DELAY.seconds} s; retry in {remaining_seconds} s",
            details={"retryAfterSeconds": remaining_seconds},
        )
    await send_new_code(sender, challenge)
    await session.flush()


async def send_new_code(sender: CodeSender, challenge: Challenge) -> None:
    code = sender.generate_code()
    challenge.code_hash = await hash_secret(code)
    challenge.sent_at = get_now()
    challenge.expires_at = challenge.sent_at + CODE_LIFETIME
    mail = build_code_mail(
        recipient=challenge.user.email, language=challenge.user.language, purpose=challenge.purpose, code=code
    )
    await sender.task_queue.enqueue(send_code_mail, asdict(mail), expires_at=challenge.expires_at)


async def lock_open_challenge(session: AsyncSession, challenge_id: UUID) -> Challenge:
    challenge = await session.scalar(
        select(Challenge)
        .options(joinedload(Challenge.user, innerjoin=True))
        .where(Challenge.id == challenge_id, Challenge.expires_at > get_now())
        .with_for_update(of=Challenge)
    )
    if challenge is None or not challenge.user.is_active:
        raise ChallengeExpiredError
    if challenge.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    return challenge


async def verify_code(
    session: AsyncSession, *, challenge_id: UUID, purpose: ChallengePurpose, code: str
) -> Challenge:
    """Return the challenge if code is its current code. The caller then consumes the challenge."""
    challenge = await lock_open_challenge(session, challenge_id)
    if challenge.purpose is not purpose:
        raise ChallengeExpiredError

    # Counted before the hash, so that concurrent guesses cannot exceed the limit.
    challenge.attempt_count += 1
    if await verify_with_throttle(
        session, AttemptKind.CODE, email=challenge.user.email, secret=code, secret_hash=challenge.code_hash
    ):
        return challenge

    record_rejected_attempt(session, challenge.user, "user.code_rejected")
    await session.commit()
    remaining_count = MAX_CODE_ATTEMPT_COUNT - challenge.attempt_count
    if remaining_count == 0:
        raise TooManyAttemptsError
    raise InvalidCodeError(details={"remainingAttempts": remaining_count})


async def consume_challenge(session: AsyncSession, challenge: Challenge) -> None:
    """Delete a verified challenge. Of concurrent requests with the right code, only one gets past this."""
    # A concurrent password change or deactivation holds this lock while it deletes the challenges.
    await lock_user(session, challenge.user_id)
    deleted_id = await session.scalar(
        delete(Challenge)
        .where(Challenge.id == challenge.id, Challenge.code_hash == challenge.code_hash)
        .returning(Challenge.id)
    )
    if deleted_id is None:
        raise ChallengeExpiredError
