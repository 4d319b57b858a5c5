"""One dataset per test module, in a transaction that is rolled back after the module."""

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.settings import DevSettings
from tests.access.changes import roll_back_changes
from tests.access.dataset import create_dataset
from tests.access.requests import DatasetClient


def create_savepoint_session_factory(connection):
    return async_sessionmaker(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")


@pytest.fixture(scope="module")
async def dataset_connection(engine):
    async with engine.connect() as connection:
        await connection.begin()
        yield connection
        await connection.rollback()


@pytest.fixture(scope="module")
def dataset_settings(database_url, tmp_path_factory):
    return DevSettings(database_url=database_url, attachment_directory=tmp_path_factory.mktemp("attachments"))


@pytest.fixture(scope="module")
async def dataset(dataset_connection, dataset_settings, shared_app, password_hash):
    shared_app.state.settings = dataset_settings
    shared_app.state.session_factory = create_savepoint_session_factory(dataset_connection)
    async with (
        shared_app.state.session_factory() as session,
        AsyncClient(transport=ASGITransport(shared_app), base_url="https://testserver") as client,
    ):
        return await create_dataset(session, client, password_hash)


@pytest.fixture
async def dataset_client(app, client, dataset, dataset_connection, dataset_settings):
    app.state.settings = dataset_settings
    app.state.session_factory = create_savepoint_session_factory(dataset_connection)
    async with roll_back_changes(dataset_connection):
        yield DatasetClient(client, dataset, dataset_connection, app.state.session_factory)
