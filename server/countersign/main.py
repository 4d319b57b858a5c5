import gc
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI

from countersign.attachment_api.router import router as attachment_router
from countersign.auth.challenges import generate_random_code
from countersign.auth.device_router import router as device_router
from countersign.auth.profile_router import router as profile_router
from countersign.auth.router import router as auth_router
from countersign.auth.socket_router import router as socket_router
from countersign.core.database import create_pooled_engine, create_session_factory
from countersign.core.error_handlers import add_error_handlers
from countersign.core.errors import ErrorResponse
from countersign.core.health import router as health_router
from countersign.core.logging import configure_logging
from countersign.core.middleware import BodyLimitMiddleware, RequestMiddleware
from countersign.core.settings import Settings
from countersign.core.tasks import CeleryTaskQueue, configure_celery
from countersign.dashboard.router import router as dashboard_router
from countersign.delegations.router import router as delegation_router
from countersign.flows.router import router as flow_router
from countersign.forms.router import router as form_router
from countersign.inbox.router import router as inbox_router
from countersign.leave.router import router as leave_router
from countersign.notification_delivery.router import router as notification_router
from countersign.realtime.hub import EventHub
from countersign.realtime.listener import run_listener
from countersign.workspace.application import install_workspace

API_ROUTERS = (
    health_router,
    auth_router,
    profile_router,
    device_router,
    socket_router,
    dashboard_router,
    inbox_router,
    flow_router,
    form_router,
    attachment_router,
    leave_router,
    delegation_router,
    notification_router,
)

UVICORN_OPTIONS: dict[str, Any] = {
    # The request middleware logs each request, without its query string.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 20,
    # At the default of 5 s, uvicorn kills a process that is still importing modules on a busy host.
    "timeout_worker_healthcheck": 60,
    "ws_max_size": 4_096,
    "ws_per_message_deflate": False,
}

# At the default of 700, the objects of requests in progress survive into the older generations, and are
# traversed repeatedly.
YOUNG_GENERATION_THRESHOLD = 10_000


def create_app(settings: Settings, *, generate_code: Callable[[], str] = generate_random_code) -> FastAPI:
    engine = create_pooled_engine(settings.database_url, pool_size=settings.database_pool_size)
    event_hub = EventHub()
    configure_celery(settings)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with run_listener(event_hub, settings.database_url):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Countersign",
        version="1.0.0",
        lifespan=manage_resources,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.task_queue = CeleryTaskQueue()
    app.state.event_hub = event_hub
    app.state.generate_code = generate_code

    app.add_middleware(BodyLimitMiddleware, exempt_paths=("/attachments", "/admin/"))
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(router, responses={"default": {"model": ErrorResponse, "description": "Error"}})
    install_workspace(app)
    return app


def configure_garbage_collector() -> None:
    """Call after start-up. A full collection otherwise traverses every module and blocks the event loop."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)


def create_production_app() -> FastAPI:
    """The factory that each process of `countersign serve` calls."""
    configure_logging()
    app = create_app(Settings())
    configure_garbage_collector()
    return app
