import json
import logging
from io import StringIO

import pytest
import structlog
from fastapi.exceptions import ResponseValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from countersign.core.logging import configure_logging, format_exception
from dev.accounts import PASSWORD
from dev.settings import FIXED_CODE
from tests.auth.requests import log_in, sign_in
from tests.factories import get_bearer_headers
from tests.responses import get_error


@pytest.fixture
def read_log():
    """Log as production does, and return a function that reads the output so far."""
    root_logger = logging.getLogger()
    previous_handlers, previous_level = root_logger.handlers[:], root_logger.level
    previous_configuration = structlog.get_config()
    configure_logging()
    stream = StringIO()
    root_logger.handlers[0].setStream(stream)
    root_logger.handlers[0].addFilter(lambda record: record.name != "httpx")
    yield stream.getvalue
    logging.basicConfig(handlers=previous_handlers, level=previous_level, force=True)
    structlog.configure(**previous_configuration)


async def test_request_is_logged_under_the_id_of_its_response(client, read_log):
    response = await client.get("/health")

    record = json.loads(read_log())
    assert (record["path"], record["status"]) == ("/health", 200)
    assert record["request_id"] == response.headers["X-Request-ID"]


async def test_log_holds_no_secret_or_search_text(client, user, read_log):
    credentials = await sign_in(client, user)
    await client.get("/users?searchText=confidential", headers=get_bearer_headers(credentials["token"]))

    log = read_log()

    assert "/auth/verify" in log
    assert [
        value for value in (PASSWORD, FIXED_CODE, "confidential", *credentials.values()) if value in log
    ] == []


async def test_unhandled_error_is_logged_and_returns_500(app, client, user, read_log):
    app.state.generate_code = None

    response = await log_in(client, user.email)

    assert get_error(response) == (500, "internal_error")
    assert "TypeError" in read_log()


async def test_database_error_is_logged_without_the_rejected_value(session, read_log):
    rejected_value = "sick note"
    with pytest.raises(DBAPIError) as raised:
        await session.execute(text("SELECT CAST(CAST(:value AS text) AS integer)"), {"value": rejected_value})

    structlog.get_logger().error("failed", exc_info=raised.value)

    assert "(message withheld)" in read_log()
    assert rejected_value not in read_log()


def test_invalid_response_is_logged_without_its_values():
    error = ResponseValidationError([{"type": "int_parsing", "loc": ("response",), "input": "Sick note"}])

    assert "Sick note" not in format_exception((type(error), error, None))
