"""The Celery app, and the functions that connect its synchronous tasks to asynchronous code."""

import asyncio
import ssl
from collections.abc import Awaitable, Callable, Mapping
from datetime import datetime
from typing import Annotated, Any, Protocol, TypeVar

from celery import Celery, Task
from fastapi import Depends
from fastapi.requests import HTTPConnection
from kombu.exceptions import OperationalError
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.database import DATABASE_TIMEOUT_SECONDS, open_session
from countersign.core.errors import ServiceUnavailableError
from countersign.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
# When the task of a killed worker is delivered again. The default of an hour outlasts every sign-in code.
VISIBILITY_TIMEOUT_SECONDS = 60

Result = TypeVar("Result")

celery_app = Celery("countersign")


class TaskQueueUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = "The mail could not be queued because Redis did not answer"


class TaskQueue(Protocol):
    async def enqueue(
        self, task: "Task[Any, Any]", arguments: Mapping[str, Any], *, expires_at: datetime | None = None
    ) -> None: ...


class CeleryTaskQueue:
    async def enqueue(
        self, task: "Task[Any, Any]", arguments: Mapping[str, Any], *, expires_at: datetime | None = None
    ) -> None:
        try:
            # kwargsrepr keeps the arguments, which may hold a sign-in code, out of Celery's log records.
            await asyncio.to_thread(
                celery_app.send_task,
                task.name,
                kwargs=dict(arguments),
                kwargsrepr="{...}",
                expires=expires_at,
                retry=False,
            )
        except OperationalError as error:
            raise TaskQueueUnavailableError from error


async def get_task_queue(connection: HTTPConnection) -> TaskQueue:
    task_queue: TaskQueue = connection.app.state.task_queue
    return task_queue


TaskQueueDependency = Annotated[TaskQueue, Depends(get_task_queue)]


def configure_celery(settings: Settings) -> None:
    uses_tls = settings.redis_url.startswith("rediss://")
    celery_app.conf.update(
        countersign_settings=settings,
        broker_url=settings.redis_url,
        # Without this, kombu accepts any certificate on a rediss:// address.
        broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED} if uses_tls else None,
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            # Installations that share a Redis database never consume each other's tasks.
            "global_keyprefix": f"{make_url(settings.database_url).database}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )


def get_worker_settings() -> Settings:
    settings: Settings = celery_app.conf["countersign_settings"]
    return settings


def run_with_session(job: Callable[[AsyncSession, Settings], Awaitable[Result]]) -> Result:
    """Run job from a Celery task, and commit when it returns."""
    settings = get_worker_settings()

    async def run_job() -> Result:
        async with open_session(settings.database_url, timeout_seconds=DATABASE_TIMEOUT_SECONDS) as session:
            result = await job(session, settings)
            await session.commit()
            return result

    return asyncio.run(run_job())


def schedule_task(task: "Task[Any, Any]", *, interval_seconds: int) -> None:
    """Run task periodically. A run that no worker starts before the next one is dropped."""
    celery_app.add_periodic_task(interval_seconds, task.s(), name=task.name, expires=interval_seconds)
