"""The development API, with the routes that reset its data and read its mail."""

from email.message import EmailMessage
from typing import Annotated

from fastapi import Body, FastAPI

from dev.api import create_dev_app
from dev.e2e.templates import EMPTY_TEMPLATE, SEEDED_TEMPLATE, SETTINGS, restore_template
from dev.polling import wait_until


def create_e2e_app(mailbox: list[EmailMessage]) -> FastAPI:
    app = create_dev_app(SETTINGS)

    @app.post("/e2e/reset")
    async def reset_data(is_seeded: Annotated[bool, Body(embed=True, alias="isSeeded")]) -> None:
        await restore_template(SEEDED_TEMPLATE if is_seeded else EMPTY_TEMPLATE)
        # The pooled connections belong to the dropped database.
        await app.state.session_factory.kw["bind"].dispose()
        mailbox.clear()
        await wait_until(lambda: app.state.event_hub.is_listening)

    @app.get("/e2e/mail")
    async def list_mail() -> list[dict[str, str]]:
        return [
            {"to": mail["To"], "subject": mail["Subject"], "text": mail.get_content()} for mail in mailbox
        ]

    return app
