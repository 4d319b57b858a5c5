from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

LOCK_KEY = func.hashtextextended(bindparam("name"), 0)
ACQUIRE_EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(LOCK_KEY))
ACQUIRE_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))


async def acquire_advisory_lock(session: AsyncSession, name: str, *, is_shared: bool = False) -> None:
    """Hold the lock until the transaction ends. It guards a rule that no single row represents."""
    await session.execute(ACQUIRE_SHARED_LOCK if is_shared else ACQUIRE_EXCLUSIVE_LOCK, {"name": name})
