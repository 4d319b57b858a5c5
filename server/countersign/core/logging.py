"""One line per record on standard output, for our own loggers and those of libraries."""

import logging
import sys
import traceback

import structlog
from asyncpg import PostgresError
from fastapi.exceptions import ResponseValidationError
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from structlog.typing import ExcInfo, Processor

# The messages of these exceptions quote the rejected value, which may be a form value or a password.
VALUE_QUOTING_ERRORS = (PostgresError, ResponseValidationError, StatementError, ValidationError)


def format_exception(exc_info: ExcInfo) -> str:
    error_type, error, error_traceback = exc_info
    message = "(message withheld)" if isinstance(error, VALUE_QUOTING_ERRORS) else str(error)
    return f"{''.join(traceback.format_tb(error_traceback))}{error_type.__name__}: {message}"


def configure_logging(*, level: str = "INFO", is_json: bool = True) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    renderers: list[Processor] = (
        [structlog.processors.ExceptionRenderer(format_exception), structlog.processors.JSONRenderer()]
        if is_json
        else [structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
