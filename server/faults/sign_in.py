"""A sign-in by mailed code, which needs PostgreSQL, Redis, the worker and SMTP."""

import asyncio
import re
from email.message import EmailMessage

from countersign.auth.challenges import RESEND_DELAY
from dev.accounts import PASSWORD
from dev.polling import wait_until
from faults.client import RetryingClient


def list_codes(mailbox: list[EmailMessage], email: str) -> list[str]:
    texts = [message.get_content() for message in mailbox if message["To"] == email]
    return [code for text in texts for code in re.findall(r"\d{6}", text)]


async def sign_in_by_code(client: RetryingClient, mailbox: list[EmailMessage], email: str) -> bool:
    """Return False where the user would have to ask for another code."""
    credentials = {"email": email, "password": PASSWORD, "device": {"label": "Phone", "platform": "ios"}}
    challenge = (await client.send_idempotent(None, "POST", "/auth/login", json=credentials)).json()
    try:
        await asyncio.wait_for(wait_until(lambda: list_codes(mailbox, email)), RESEND_DELAY.total_seconds())
    except TimeoutError:
        return False
    verification = {**challenge, "code": list_codes(mailbox, email)[-1], "trust": False}
    response, _ = await client.send(None, "POST", "/auth/verify", json=verification)
    return response.is_success
