"""A connection that the network drops silently holds neither a pool slot nor a lock."""

import pytest
from sqlalchemy import select

from countersign.core.database import create_pooled_engine, create_session_factory
from countersign.core.locks import acquire_advisory_lock
from faults.installation import DEFAULT_POSTGRESQL_PORT, create_proxy, get_proxied_url

TIMEOUT_SECONDS = 2


@pytest.fixture
async def proxy(database_url):
    proxy = create_proxy(database_url, DEFAULT_POSTGRESQL_PORT)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def proxied_session(database_url, proxy):
    url = get_proxied_url(database_url, proxy)
    engine = create_pooled_engine(url, pool_size=1, timeout_seconds=TIMEOUT_SECONDS)
    async with create_session_factory(engine)() as session:
        yield session
        await session.invalidate()
    await engine.dispose()


async def test_pool_replaces_a_black_holed_connection(proxied_session, proxy):
    await proxied_session.execute(select(1))
    proxy.black_hole_connections()

    with pytest.raises(TimeoutError):
        await proxied_session.execute(select(1))
    await proxied_session.close()

    assert await proxied_session.scalar(select(1)) == 1


async def test_postgresql_releases_the_lock_of_a_black_holed_connection(proxied_session, proxy, session):
    await acquire_advisory_lock(proxied_session, "test")
    proxy.black_hole_connections()

    # This waits for the lock, and raises TimeoutError if it stays held.
    await acquire_advisory_lock(session, "test")
