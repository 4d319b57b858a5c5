"""ASGI middleware that every HTTP request passes through."""

import time
from uuid import uuid4

import asyncpg
import sqlalchemy.exc
import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from countersign.core.error_handlers import create_error_response
from countersign.core.errors import DomainError, InternalError, ServiceUnavailableError

MAX_BODY_SIZE_BYTES = 1024 * 1024

# A route overrides a default by setting the same header.
DEFAULT_RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}

TRANSIENT_ERRORS = (
    OSError,
    sqlalchemy.exc.TimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.InsufficientResourcesError,
    asyncpg.TransactionRollbackError,
)

logger = structlog.get_logger()


def is_transient_error(error: BaseException | None) -> bool:
    """Return whether error, or one of its causes, is an outage that a retry may get past."""
    if error is None:
        return False
    if isinstance(error, sqlalchemy.exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, TRANSIENT_ERRORS) or is_transient_error(error.__cause__)


def convert_unhandled_error(error: Exception) -> DomainError:
    return ServiceUnavailableError() if is_transient_error(error) else InternalError()


class RequestMiddleware:
    """Gives each request an id, the security headers, one log record, and a JSON body if it fails."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                for name, value in DEFAULT_RESPONSE_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        # The query string stays out of the log because it holds search text.
        with structlog.contextvars.bound_contextvars(
            request_id=request_id, method=scope["method"], path=scope["path"]
        ):
            try:
                await self.app(scope, receive, send_with_headers)
            except ClientDisconnect:
                logger.info("client disconnected")
            except Exception as error:
                logger.exception("unhandled error")
                if status_code is None:
                    response = create_error_response(convert_unhandled_error(error))
                    await response(scope, receive, send_with_headers)
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("request", status=status_code, duration_ms=duration_ms)
        return None


class BodyLimitMiddleware:
    """Stops reading a body at MAX_BODY_SIZE_BYTES. The routes under exempt_paths set their own limits.

    Starlette's RequestBodyLimitMiddleware answers in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp, *, exempt_paths: tuple[str, ...]) -> None:
        self.app = app
        self.exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(self.exempt_paths):
            return await self.app(scope, receive, send)

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_SIZE_BYTES:
                # FastAPI turns any other exception that is raised while it reads a body into a 400.
                raise HTTPException(413, "The request body exceeds the limit of 1 MB")
            return message

        return await self.app(scope, receive_within_limit, send)
