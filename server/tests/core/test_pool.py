import asyncio

from countersign.core.database import create_pooled_engine


async def test_waiting_request_gets_a_returned_connection_before_a_new_request(database_url):
    engine = create_pooled_engine(database_url, pool_size=1)
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    async with engine.connect() as connection:
        waiting_task = asyncio.create_task(use_connection("waiting"))
        # The round trip lets the task join the queue.
        await connection.exec_driver_sql("SELECT 1")
        await connection.rollback()
        await connection.run_sync(lambda sync_connection: sync_connection.close())
        await use_connection("new")
    await waiting_task
    await engine.dispose()

    assert served_names == ["waiting", "new"]
