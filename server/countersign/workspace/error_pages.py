from urllib.parse import urlsplit

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from countersign.administration.errors import RefusalError
from countersign.core.errors import DomainError
from countersign.core.middleware import convert_unhandled_error
from countersign.workspace.context import RedirectRequiredError, redirect, render_html

NOT_FOUND_TEXT = (
    "This page isn’t here",
    "The link may be old, or the item may have been decided or removed.",
)
SERVER_ERROR_TEXT = ("Something went wrong", "Go back and try again in a moment.")
TEXTS_BY_STATUS = {
    status.HTTP_403_FORBIDDEN: (
        "This page has expired",
        "Nothing was changed. Go back, reload and try again.",
    ),
    status.HTTP_413_CONTENT_TOO_LARGE: ("That file is too large", "The limit is 20 MB. Split it into parts."),
}


def render_error_page(status_code: int) -> Response:
    default_text = (
        SERVER_ERROR_TEXT if status_code >= status.HTTP_500_INTERNAL_SERVER_ERROR else NOT_FOUND_TEXT
    )
    title, text = TEXTS_BY_STATUS.get(status_code, default_text)
    return render_html("error.html", status_code, title=title, text=text)


def get_referring_path(request: Request) -> str:
    """Return the workspace page that sent `request`. The host of the Referer header is never used."""
    try:
        referer = urlsplit(request.headers.get("referer", ""))
    except ValueError:
        return "/admin/"
    return (
        referer._replace(scheme="", netloc="").geturl() if referer.path.startswith("/admin/") else "/admin/"
    )


def add_error_pages(workspace: FastAPI) -> None:
    @workspace.exception_handler(RedirectRequiredError)
    async def handle_redirect(request: Request, error: RedirectRequiredError) -> Response:
        return redirect(request, error.path)

    @workspace.exception_handler(RefusalError)
    async def handle_refused_button(request: Request, error: RefusalError) -> Response:
        """Routes with typed input catch their refusals. The rest show the message on the previous page."""
        return redirect(request, get_referring_path(request), error.message, "danger")

    @workspace.exception_handler(DomainError)
    @workspace.exception_handler(HTTPException)
    async def handle_status_error(_request: Request, error: DomainError | HTTPException) -> Response:
        return render_error_page(error.status_code)

    @workspace.exception_handler(RequestValidationError)
    async def handle_invalid_url(_request: Request, _error: RequestValidationError) -> Response:
        return render_error_page(status.HTTP_404_NOT_FOUND)

    @workspace.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> Response:
        return render_error_page(convert_unhandled_error(error).status_code)
