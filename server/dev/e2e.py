"""The server of the Playwright tests: the API, the worker and a mailbox, on a database of their own."""

import argparse
import asyncio
import os
import shutil
import subprocess
import sys
from email.message import EmailMessage
from typing import Annotated

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import Body, FastAPI
from sqlalchemy import make_url

from countersign.core.logging import configure_logging
from countersign.main import UVICORN_OPTIONS
from dev.api import create_dev_app
from dev.databases import add_database_suffix, create_database
from dev.prepare import check_redis, prepare_database
from dev.settings import DATA_DIRECTORY, DevSettings
from dev.smtp_sink import MailHandler

LISTENER_POLL_INTERVAL_SECONDS = 0.05


def get_settings_with_suffix(suffix: str) -> DevSettings:
    return DevSettings(
        database_url=add_database_suffix(DevSettings().database_url, suffix),
        attachment_directory=DATA_DIRECTORY / f"attachments{suffix}",
    )


SETTINGS = get_settings_with_suffix("_e2e")
SEEDED_TEMPLATE = get_settings_with_suffix("_e2e_seeded")
EMPTY_TEMPLATE = get_settings_with_suffix("_e2e_empty")


def get_environment() -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": SETTINGS.database_url,
        "ATTACHMENT_DIRECTORY": str(SETTINGS.attachment_directory),
    }


def create_template(template: DevSettings, *, should_seed: bool) -> None:
    shutil.rmtree(template.attachment_directory, ignore_errors=True)
    template.attachment_directory.mkdir(parents=True)
    prepare_database(template, should_reset=True, should_seed=should_seed)


async def restore_template(template: DevSettings) -> None:
    template_name = str(make_url(template.database_url).database)
    await create_database(SETTINGS.database_url, drop_existing=True, template_name=template_name)
    shutil.rmtree(SETTINGS.attachment_directory, ignore_errors=True)
    shutil.copytree(template.attachment_directory, SETTINGS.attachment_directory)


def create_e2e_app(mailbox: list[EmailMessage]) -> FastAPI:
    app = create_dev_app(SETTINGS)

    @app.post("/e2e/reset")
    async def reset_data(is_seeded: Annotated[bool, Body(embed=True, alias="isSeeded")]) -> None:
        await restore_template(SEEDED_TEMPLATE if is_seeded else EMPTY_TEMPLATE)
        await app.state.session_factory.kw["bind"].dispose()
        mailbox.clear()
        while not app.state.event_hub.is_listening:  # noqa: ASYNC110
            await asyncio.sleep(LISTENER_POLL_INTERVAL_SECONDS)

    @app.get("/e2e/mail")
    async def list_mail() -> list[dict[str, str]]:
        return [
            {"to": mail["To"], "subject": mail["Subject"], "text": mail.get_content()} for mail in mailbox
        ]

    return app


def serve() -> None:
    configure_logging(level="ERROR", is_json=False)
    check_redis(SETTINGS)
    create_template(SEEDED_TEMPLATE, should_seed=True)
    create_template(EMPTY_TEMPLATE, should_seed=False)
    asyncio.run(restore_template(SEEDED_TEMPLATE))

    mailbox: list[EmailMessage] = []
    Controller(MailHandler(mailbox.append), hostname="127.0.0.1", port=SETTINGS.smtp_port).start()
    # The worker shares this process group, which Playwright signals as a whole.
    subprocess.Popen([sys.executable, "-m", "dev.worker"], env=get_environment())
    uvicorn.run(create_e2e_app(mailbox), host="127.0.0.1", port=SETTINGS.api_port, **UVICORN_OPTIONS)


def run_cli(arguments: list[str]) -> None:
    command = [sys.executable, "-c", "from countersign.cli import app; app()", *arguments]
    sys.exit(subprocess.run(command, env=get_environment(), check=False).returncode)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["serve", "cli"])
    parser.add_argument("arguments", nargs=argparse.REMAINDER, help="the arguments of `countersign`")
    options = parser.parse_args()
    if options.command == "serve":
        serve()
    else:
        run_cli(options.arguments)
