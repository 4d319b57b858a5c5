"""Two API processes and a worker, which reach PostgreSQL, Redis and SMTP through proxies."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.controller import Controller
from httpx import AsyncClient
from sqlalchemy import make_url

from countersign.core.settings import Settings
from dev.commands import build_environment
from dev.ports import find_free_port
from dev.smtp_sink import MailHandler
from faults.client import RetryingClient
from faults.processes import ServerProcess
from faults.proxy import LOOPBACK_HOST, LoopbackProxy

API_PROCESS_COUNT = 2
DEFAULT_POSTGRESQL_PORT = 5432
DEFAULT_REDIS_PORT = 6379


@dataclass(frozen=True)
class Proxies:
    postgresql: LoopbackProxy
    redis: LoopbackProxy
    smtp: LoopbackProxy


@dataclass(frozen=True)
class Installation:
    # With the direct addresses of PostgreSQL and Redis.
    settings: Settings
    proxies: Proxies
    api_processes: dict[int, ServerProcess]
    worker: ServerProcess
    mailbox: list[EmailMessage]


def create_proxy(url: str, default_port: int) -> LoopbackProxy:
    address = make_url(url)
    return LoopbackProxy(target_host=address.host or LOOPBACK_HOST, target_port=address.port or default_port)


def get_proxied_url(url: str, proxy: LoopbackProxy) -> str:
    return make_url(url).set(host=LOOPBACK_HOST, port=proxy.port).render_as_string(hide_password=False)


def build_proxied_settings(settings: Settings, proxies: Proxies) -> Settings:
    return settings.model_copy(
        update={
            "database_url": get_proxied_url(settings.database_url, proxies.postgresql),
            "redis_url": get_proxied_url(settings.redis_url, proxies.redis),
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": proxies.smtp.port,
            "smtp_security": "none",
        }
    )


async def wait_until_ready(http_client: AsyncClient, installation: Installation) -> None:
    for port in installation.api_processes:
        await RetryingClient(http_client, [port]).send_idempotent(None, "GET", "/health/ready")


@asynccontextmanager
async def run_installation(settings: Settings, *, log_directory: Path) -> AsyncIterator[Installation]:
    async with AsyncExitStack() as stack:
        mailbox: list[EmailMessage] = []
        mail_server = Controller(MailHandler(mailbox.append), hostname=LOOPBACK_HOST, port=find_free_port())
        mail_server.start()
        stack.callback(mail_server.stop)

        proxies = Proxies(
            postgresql=create_proxy(settings.database_url, DEFAULT_POSTGRESQL_PORT),
            redis=create_proxy(settings.redis_url, DEFAULT_REDIS_PORT),
            smtp=LoopbackProxy(target_host=LOOPBACK_HOST, target_port=mail_server.port),
        )
        for proxy in (proxies.postgresql, proxies.redis, proxies.smtp):
            await proxy.start()
            stack.callback(proxy.stop)

        environment = build_environment(build_proxied_settings(settings, proxies))
        api_processes = {
            port: ServerProcess(["serve", f"--port={port}"], environment, log_directory / f"api-{port}.log")
            for port in (find_free_port() for _ in range(API_PROCESS_COUNT))
        }
        worker = ServerProcess(["worker", "--concurrency=2"], environment, log_directory / "worker.log")
        for process in (*api_processes.values(), worker):
            await process.start()
            stack.push_async_callback(process.kill)

        yield Installation(settings, proxies, api_processes, worker, mailbox)
