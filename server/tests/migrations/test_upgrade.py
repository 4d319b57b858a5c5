"""Migrates one revision at a time, and runs <revision>.sql after each to fill the tables that it adds."""

import asyncio
from hashlib import md5
from pathlib import Path
from uuid import UUID

import asyncpg
import pytest
from alembic.script import ScriptDirectory

from countersign.auth.tokens import encode_token
from countersign.core.database import Base, create_session_factory, create_unpooled_engine
from countersign.core.migration import create_alembic_config, migrate_database
from dev.databases import add_database_suffix, create_database
from tests.auth.requests import log_in, verify_code
from tests.factories import TOKEN_SETTINGS, get_bearer_headers

APPROVAL = {"action": "approve"}
SELECT_TABLE_NAMES = (
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
)


def get_id(name):
    return UUID(md5(name.encode()).hexdigest())


def get_headers(user_name):
    user_id = get_id(user_name)
    return get_bearer_headers(encode_token(TOKEN_SETTINGS, device_id=user_id, session_id=user_id))


def list_revisions(database_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url)).walk_revisions()
    return reversed([script.revision for script in scripts])


def read_revision_sql(revision):
    """A revision that adds no table needs no file."""
    path = Path(__file__).with_name(f"{revision}.sql")
    return path.read_text() if path.exists() else "SELECT"


async def count_rows(connection):
    table_names = [row["tablename"] for row in await connection.fetch(SELECT_TABLE_NAMES)]
    return {name: await connection.fetchval(f"SELECT count(*) FROM {name}") for name in table_names}


@pytest.fixture(scope="module")
def upgraded_database_url(database_url):
    return add_database_suffix(database_url, "_upgrade")


@pytest.fixture(scope="module")
async def row_counts(upgraded_database_url, password_hash):
    """The row count of each table, once its revision filled it and after the last revision."""
    await create_database(upgraded_database_url, drop_existing=True)
    connection = await asyncpg.connect(
        upgraded_database_url, server_settings={"test.password_hash": password_hash}
    )
    first_counts = {}
    for revision in list_revisions(upgraded_database_url):
        await asyncio.to_thread(migrate_database, upgraded_database_url, revision)
        await connection.execute(read_revision_sql(revision))
        first_counts = await count_rows(connection) | first_counts
    last_counts = await count_rows(connection)
    await connection.close()
    return first_counts, last_counts


@pytest.fixture
def client(client, app, row_counts, upgraded_database_url):
    app.state.session_factory = create_session_factory(create_unpooled_engine(upgraded_database_url))
    return client


def test_every_table_has_rows(row_counts):
    _, last_counts = row_counts

    assert {name for name, count in last_counts.items() if count} == set(Base.metadata.tables)


def test_no_table_loses_rows(row_counts):
    first_counts, last_counts = row_counts

    assert last_counts == first_counts


async def test_old_password_signs_in(client):
    challenge = (await log_in(client, "maya@example.com")).json()["challenge"]

    assert (await verify_code(client, challenge)).status_code == 200


async def test_old_leave_request_is_approved_against_its_balance(client):
    path = f"/leave/requests/{get_id('leave request')}/act"

    [balance] = (await client.post(path, json=APPROVAL, headers=get_headers("manager"))).json()["balances"]

    assert (balance["used"], balance["pending"]) == ("2", "0")


@pytest.mark.parametrize(
    ("request_name", "expected_time"),
    [("audited withdrawal", "2020-02-05T09:00:00Z"), ("unaudited withdrawal", None)],
)
async def test_old_withdrawal_has_the_time_of_its_last_audited_request(client, request_name, expected_time):
    response = await client.get(f"/leave/requests/{get_id(request_name)}", headers=get_headers("employee"))

    assert response.json()["withdrawal"]["requestedAt"] == expected_time


async def test_old_draft_is_at_revision_1(client):
    flow = (await client.get(f"/flows/{get_id('draft')}", headers=get_headers("employee"))).json()

    assert (flow["revision"], flow["values"]) == (1, {"purpose": "Hotel"})


async def test_old_flow_completes_with_its_values(client):
    path = f"/flows/{get_id('pending flow')}/steps/{get_id('pending step')}/act"

    flow = (await client.post(path, json=APPROVAL, headers=get_headers("manager"))).json()

    assert (flow["status"], flow["values"]) == ("completed", {"purpose": "Lunch"})


async def test_old_flow_is_found_in_history(client):
    response = await client.get("/flows?scope=history&searchText=taxi", headers=get_headers("employee"))

    assert [flow["number"] for flow in response.json()["items"]] == [1001]
