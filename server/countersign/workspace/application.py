from datetime import timedelta

from fastapi import FastAPI, Response
from starlette.middleware.sessions import SessionMiddleware
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from countersign.workspace.error_pages import add_error_pages
from countersign.workspace.pages import (
    balances,
    form_fields,
    form_steps,
    forms,
    holidays,
    home,
    imports,
    leave_types,
    organization,
    people,
    person_access,
    records,
    sign_in,
)

SESSION_COOKIE = "__Secure-workspace-session"
SESSION_LIFETIME = timedelta(hours=12)
PAGE_MODULES = (
    sign_in,
    home,
    people,
    person_access,
    forms,
    form_fields,
    form_steps,
    leave_types,
    balances,
    holidays,
    imports,
    records,
    organization,
)


class CachedStaticFiles(StaticFiles):
    """Overrides the server's default of no-store, which would reload the fonts on every page."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "max-age=600"
        return response


def install_workspace(app: FastAPI) -> None:
    """Mount the workspace at /admin. As an application of its own, it stays out of the OpenAPI file."""
    workspace = FastAPI(openapi_url=None)
    workspace.state = app.state
    workspace.add_middleware(
        SessionMiddleware,
        secret_key=app.state.settings.secret_key.get_secret_value(),
        session_cookie=SESSION_COOKIE,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path="/admin",
        same_site="lax",
        https_only=True,
    )
    add_error_pages(workspace)
    for module in PAGE_MODULES:
        workspace.include_router(module.router)
    workspace.mount("/static", CachedStaticFiles(packages=[("countersign.workspace", "static")]))
    app.mount("/admin", workspace)
