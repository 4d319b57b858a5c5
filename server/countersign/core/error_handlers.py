from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from countersign.core.errors import DomainError, InvalidRequestError
from countersign.core.schemas import UNSTORABLE_CHARACTER_PATTERN

MAX_REPORTED_FIELD_COUNT = 20
# The errors that the framework raises before a route runs.
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


def create_error_response(error: DomainError) -> JSONResponse:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = dict(error.fields)
    if error.details:
        body["details"] = dict(error.details)
    return JSONResponse(body, status_code=error.status_code)


def format_field_path(location: tuple[str | int, ...]) -> str:
    """Turn ("body", "device", "label") into "device.label"."""
    path = ".".join(str(part) for part in location[1:] or location)
    return UNSTORABLE_CHARACTER_PATTERN.sub("?", path)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is never echoed: it may be a password, or text that UTF-8 cannot encode.
        problems = {
            format_field_path(item["loc"]): item for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        message = "; ".join(f"{path}: {item['msg']}" for path, item in problems.items())
        fields = {path: item["type"] for path, item in problems.items()}
        return create_error_response(
            InvalidRequestError(UNSTORABLE_CHARACTER_PATTERN.sub("?", message), fields=fields)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = {
            "code": HTTP_ERROR_CODES.get(error.status_code, InvalidRequestError.code),
            "message": error.detail,
        }
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)
