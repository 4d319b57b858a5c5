"""Limits on attempts per normalized email, whether or not an account has it."""

from datetime import timedelta
from math import ceil

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.errors import ThrottledError
from countersign.auth.hashing import verify_secret
from countersign.auth.models import AttemptCounter, AttemptKind
from countersign.core.clock import get_now

MAX_ATTEMPT_COUNT = 10
THROTTLE_WINDOW = timedelta(minutes=15)


async def check_throttle(
    session: AsyncSession, kind: AttemptKind, email: str, *, refused_count: int = MAX_ATTEMPT_COUNT
) -> None:
    now = get_now()
    throttled_until = await session.scalar(
        select(AttemptCounter.expires_at).where(
            AttemptCounter.kind == kind,
            AttemptCounter.email == email,
            AttemptCounter.attempt_count >= refused_count,
            AttemptCounter.expires_at > now,
        )
    )
    if throttled_until:
        minutes = ceil((throttled_until - now) / timedelta(minutes=1))
        raise ThrottledError(
            f"The limit of {MAX_ATTEMPT_COUNT} attempts for this email is reached; retry in {minutes} min",
            details={"retryAfterMinutes": minutes},
        )


async def count_attempt(session: AsyncSession, kind: AttemptKind, email: str) -> None:
    """Count one attempt atomically. Raise ThrottledError if it is past the limit."""
    now = get_now()
    is_expired = AttemptCounter.expires_at <= now
    await session.execute(
        insert(AttemptCounter)
        .values(kind=kind, email=email, attempt_count=1, expires_at=now + THROTTLE_WINDOW)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.kind, AttemptCounter.email],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + THROTTLE_WINDOW), else_=AttemptCounter.expires_at),
            },
        )
    )
    await check_throttle(session, kind, email, refused_count=MAX_ATTEMPT_COUNT + 1)


async def verify_with_throttle(
    session: AsyncSession, kind: AttemptKind, *, email: str, secret: str, secret_hash: str | None
) -> bool:
    """Verify a password or code, and count it if it is wrong.

    This commits: the connection returns to the pool during the hash, and a wrong attempt stays counted
    although its request fails.
    """
    await check_throttle(session, kind, email)
    await session.commit()

    if await verify_secret(secret, secret_hash):
        # Concurrent guesses all pass the first check. This one hides the result of those past the limit.
        await check_throttle(session, kind, email)
        return True
    await count_attempt(session, kind, email)
    await session.commit()
    return False


async def clear_throttle(session: AsyncSession, email: str) -> None:
    await session.execute(delete(AttemptCounter).where(AttemptCounter.email == email))
