import asyncio

from sqlalchemy import text

LOCK_WAIT_TIMEOUT_SECONDS = 30
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(session, *, connection_count=1):
    """Return once connection_count connections to the test database wait for a lock."""
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
        while await session.scalar(COUNT_LOCK_WAITS) < connection_count:
            # pg_stat_activity is otherwise read once per transaction.
            await session.execute(text("SELECT pg_stat_clear_snapshot()"))
