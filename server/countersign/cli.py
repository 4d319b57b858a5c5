"""The operator's commands."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.organization import list_time_zones
from countersign.administration.values import parse_email, parse_name
from countersign.audit.recording import record_audit_entry
from countersign.auth.passwords import TEMPORARY_PASSWORD_LIFETIME, issue_temporary_password
from countersign.core.database import DATABASE_ERRORS, open_session
from countersign.core.logging import configure_logging
from countersign.core.migration import migrate_database
from countersign.core.settings import DatabaseSettings, Settings
from countersign.main import UVICORN_OPTIONS
from countersign.users.models import Organization, Role, User
from countersign.users.queries import find_user_by_email
from countersign.worker import run_worker

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)
Result = TypeVar("Result")

app = typer.Typer(
    help="Run and administer the Countersign server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()))


def run_on_database(action: Callable[[str], Result]) -> Result:
    """Call action with DATABASE_URL, and report a database failure in one line."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        return action(database_url)
    except DATABASE_ERRORS as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"PostgreSQL at {make_url(database_url)} (DATABASE_URL) failed: {reason}")


def print_temporary_password(find_user: Callable[[AsyncSession], Awaitable[User]]) -> None:
    async def issue_password(database_url: str) -> str:
        async with open_session(database_url) as session:
            password = await issue_temporary_password(session, await find_user(session), actor_id=None)
            await session.commit()
            return password

    password = run_on_database(lambda database_url: asyncio.run(issue_password(database_url)))
    typer.echo(f"Temporary password: {password}")
    typer.echo(f"It expires in {TEMPORARY_PASSWORD_LIFETIME.days} days and must be changed at sign-in.")


def parse_time_zone(text: str) -> str:
    if text not in list_time_zones():
        raise typer.BadParameter(f"{text!r} is not an IANA time zone, such as Europe/London")
    return text


@app.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    run_on_database(migrate_database)
    typer.echo("The database schema is up to date.")


@app.command()
def create_organization(
    name: Annotated[str, typer.Option(parser=parse_name, metavar="TEXT", help="The organization's name.")],
    time_zone: Annotated[str, typer.Option(parser=parse_time_zone, metavar="TEXT", help="An IANA name.")],
    admin_name: Annotated[str, typer.Option(parser=parse_name, metavar="TEXT")],
    admin_email: Annotated[str, typer.Option(parser=parse_email, metavar="EMAIL")],
) -> None:
    """Create an organization and its first administrator, and print their temporary password."""

    async def create_administrator(session: AsyncSession) -> User:
        if await find_user_by_email(session, admin_email):
            raise typer.BadParameter(f"{admin_email} already has an account", param_hint="--admin-email")
        organization = Organization(name=name, time_zone=time_zone)
        administrator = User(organization=organization, name=admin_name, email=admin_email, role=Role.ADMIN)
        session.add(administrator)
        await session.flush()
        record_audit_entry(
            session,
            organization_id=organization.id,
            actor_id=None,
            action="organization.created",
            target_id=organization.id,
            details={"name": name},
        )
        return administrator

    print_temporary_password(create_administrator)


@app.command()
def reset_password(email: Annotated[str, typer.Argument(parser=parse_email, metavar="EMAIL")]) -> None:
    """Replace a user's password with a temporary one, end their sessions, and print it."""

    async def get_active_user(session: AsyncSession) -> User:
        user = await find_user_by_email(session, email)
        if user is None or not user.is_active:
            raise typer.BadParameter(f"{email} has no active account", param_hint="EMAIL")
        return user

    print_temporary_password(get_active_user)


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65_535)] = 8000,
    processes: Annotated[int, typer.Option(min=1, help="Use one per CPU core.")] = 1,
) -> None:
    """Serve the API, the socket and the workspace over HTTP, for a TLS proxy to publish."""
    load_settings(Settings)
    configure_logging()
    uvicorn.run(
        "countersign.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        **UVICORN_OPTIONS,
    )


@app.command("worker")
def start_worker(
    concurrency: Annotated[int, typer.Option(min=1)] = 4,
    beat: Annotated[bool, typer.Option(help="Schedule the periodic tasks. One worker is enough.")] = True,
) -> None:
    """Send mail and run the periodic tasks."""
    settings = load_settings(Settings)
    configure_logging()
    run_worker(settings, concurrency=concurrency, has_beat=beat)
