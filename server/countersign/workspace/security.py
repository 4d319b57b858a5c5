"""The CSRF token, and the reading of posted forms."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import HTTPException, Request, status
from starlette.datastructures import FormData

from countersign.core.schemas import UNSTORABLE_CHARACTER_PATTERN

CSRF_TOKEN_KEY = "csrf_token"


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault(CSRF_TOKEN_KEY, secrets.token_urlsafe(32))
    return token


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTER_PATTERN.sub("", text)


@asynccontextmanager
async def open_verified_form(request: Request, *, max_byte_count: int) -> AsyncIterator[FormData]:
    """Yield the posted form if it has the session's CSRF token, or an empty form for a GET."""
    if request.method != "POST":
        yield FormData()
        return
    # Browsers declare the length of a form, so an oversized one is refused before it is read.
    content_length = request.headers.get("content-length", "")
    if not content_length.isdecimal() or "transfer-encoding" in request.headers:
        raise HTTPException(status.HTTP_411_LENGTH_REQUIRED)
    if int(content_length) > max_byte_count:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE)

    async with request.form(max_files=1) as form:
        posted_token = str(form.get(CSRF_TOKEN_KEY, "")).encode(errors="replace")
        if not secrets.compare_digest(posted_token, get_csrf_token(request).encode()):
            raise HTTPException(status.HTTP_403_FORBIDDEN)
        yield FormData(
            [
                (name, remove_unstorable_characters(value) if isinstance(value, str) else value)
                for name, value in form.multi_items()
            ]
        )
