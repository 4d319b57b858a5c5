import asyncio
import re

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from countersign.cli import app as cli_app
from countersign.users.models import Organization
from countersign.users.queries import find_user_by_email
from dev.ports import find_free_port
from tests.auth.requests import get_profile, log_in, sign_in

ADMIN_EMAIL = "helen@example.com"
ORGANIZATION_OPTIONS = {
    "--name": "Alder",
    "--time-zone": "Europe/London",
    "--admin-name": "Helen Marsh",
    "--admin-email": ADMIN_EMAIL,
}


@pytest.fixture
def run_command(real_commits, session_factory, database_url):
    async def run_in_thread(*arguments, **environment):
        environment = {"DATABASE_URL": database_url, **environment}
        return await asyncio.to_thread(CliRunner().invoke, cli_app, arguments, env=environment)

    return run_in_thread


async def create_organization(run_command, overrides=None):
    options = {**ORGANIZATION_OPTIONS, **(overrides or {})}
    return await run_command("create-organization", *(f"{name}={value}" for name, value in options.items()))


def get_printed_password(result):
    return re.search(r"Temporary password: (\S+)", result.output)[1]


async def test_first_administrator_signs_in_with_the_printed_password(run_command, client, session):
    password = get_printed_password(await create_organization(run_command))

    credentials = await sign_in(client, await find_user_by_email(session, ADMIN_EMAIL), password=password)

    profile = (await get_profile(client, credentials["token"])).json()
    assert (profile["role"], profile["mustChangePassword"]) == ("admin", True)


@pytest.mark.parametrize(
    ("option", "value"), [("--time-zone", "London"), ("--admin-email", "helen"), ("--name", " ")]
)
async def test_invalid_option_is_named(run_command, option, value):
    result = await create_organization(run_command, {option: value})

    assert result.exit_code == 2
    assert option in result.output


async def test_taken_email_creates_no_organization(run_command, session):
    await create_organization(run_command)

    result = await create_organization(run_command, {"--admin-email": ADMIN_EMAIL.upper()})

    assert result.exit_code == 2
    assert await session.scalar(select(func.count(Organization.id))) == 1


async def test_reset_password_prints_a_working_password(run_command, client, session, employee):
    await session.commit()

    password = get_printed_password(await run_command("reset-password", employee.email))

    assert (await log_in(client, employee.email, password=password)).status_code == 200


async def test_reset_password_refuses_an_unknown_email(run_command):
    result = await run_command("reset-password", "nobody@example.com")

    assert "has no active account" in result.output


async def test_migrate_succeeds_on_a_current_schema(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_unreachable_database_is_reported_without_its_password(run_command):
    result = await run_command(
        "migrate", DATABASE_URL=f"postgresql://app:hidden@127.0.0.1:{find_free_port()}/app"
    )

    assert "DATABASE_URL" in result.output
    assert "hidden" not in result.output


@pytest.mark.parametrize("secret_key", [None, "short", "a" * 64])
@pytest.mark.parametrize("command", ["serve", "worker"])
async def test_server_refuses_to_start_without_a_strong_secret_key(run_command, command, secret_key):
    result = await run_command(command, SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert "SECRET_KEY:" in result.output
