"""Serve the Playwright tests, or run a `countersign` command on their database."""

import argparse
import asyncio
import subprocess
import sys
from email.message import EmailMessage

import uvicorn
from aiosmtpd.controller import Controller

from countersign.core.logging import configure_logging
from countersign.main import UVICORN_OPTIONS
from dev.commands import COUNTERSIGN_COMMAND, build_environment
from dev.e2e.api import create_e2e_app
from dev.e2e.templates import EMPTY_TEMPLATE, SEEDED_TEMPLATE, SETTINGS, create_template, restore_template
from dev.prepare import check_redis
from dev.smtp_sink import MailHandler


def run_server() -> None:
    configure_logging(level="ERROR", is_json=False)
    check_redis(SETTINGS)
    create_template(SEEDED_TEMPLATE, should_seed=True)
    create_template(EMPTY_TEMPLATE, should_seed=False)
    asyncio.run(restore_template(SEEDED_TEMPLATE))

    mailbox: list[EmailMessage] = []
    Controller(MailHandler(mailbox.append), hostname="127.0.0.1", port=SETTINGS.smtp_port).start()
    # The worker shares this process group, which Playwright signals as a whole.
    with subprocess.Popen([sys.executable, "-m", "dev.worker"], env=build_environment(SETTINGS)) as worker:
        try:
            uvicorn.run(create_e2e_app(mailbox), host="127.0.0.1", port=SETTINGS.api_port, **UVICORN_OPTIONS)
        finally:
            # No signal arrives if the API fails by itself, for example because api_port is in use.
            worker.terminate()


def run_command(arguments: list[str]) -> None:
    result = subprocess.run([*COUNTERSIGN_COMMAND, *arguments], env=build_environment(SETTINGS), check=False)
    sys.exit(result.returncode)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.e2e", description=__doc__)
    parser.add_argument("command", choices=["serve", "cli"])
    parser.add_argument("arguments", nargs=argparse.REMAINDER, help="the arguments of `countersign`")
    options = parser.parse_args()
    if options.command == "serve":
        run_server()
    else:
        run_command(options.arguments)


if __name__ == "__main__":
    main()
