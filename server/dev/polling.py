import asyncio
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition: Callable[[], object]) -> None:
    while not condition():  # noqa: ASYNC110
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
