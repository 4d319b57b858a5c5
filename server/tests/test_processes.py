"""`countersign serve` and `countersign worker` as real processes, with real Redis and SMTP."""

import asyncio
import re
import socket
import subprocess
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

import pytest
from httpx import AsyncClient, ConnectError

from countersign.auth.tasks import send_code_mail
from countersign.core.clock import get_now
from countersign.core.tasks import CeleryTaskQueue, configure_celery
from dev.commands import COUNTERSIGN_COMMAND, build_environment
from dev.ports import find_free_port
from tests.auth.requests import log_in, request_challenge, verify_code
from tests.factories import get_auth_headers, get_token
from tests.flows.factories import create_pending_flow
from tests.responses import get_error
from tests.servers import (
    WAIT_TIMEOUT_SECONDS,
    MailServer,
    open_authenticated_socket,
    receive_close_code,
    receive_message,
    wait_until,
)


@dataclass
class Command:
    process: subprocess.Popen
    log_path: Path

    async def wait_for_log(self, expected_text):
        await wait_until(lambda: expected_text in self.log_path.read_text())


@pytest.fixture
def start_command(real_commits, session_factory, settings, tmp_path):
    commands = []

    def start(*arguments, **environment):
        log_path = tmp_path / f"command-{len(commands)}.log"
        with log_path.open("w") as log_file:
            process = subprocess.Popen(
                [*COUNTERSIGN_COMMAND, *arguments],
                env=build_environment(settings) | environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        commands.append(Command(process, log_path))
        return commands[-1]

    yield start
    for command in commands:
        command.process.terminate()
    for command in commands:
        command.process.wait(WAIT_TIMEOUT_SECONDS)


@pytest.fixture
async def start_api(start_command):
    """Return a function that starts an API process and returns (command, HTTP client, socket address)."""
    clients = []

    async def start(**environment):
        port = find_free_port()
        command = start_command("serve", f"--port={port}", **environment)
        client = AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        )
        clients.append(client)
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                with suppress(ConnectError):
                    if (await client.get("/health/ready")).is_success:
                        return command, client, f"ws://127.0.0.1:{port}/ws"
                await asyncio.sleep(0.1)

    yield start
    for client in clients:
        await client.aclose()


@pytest.fixture
async def user(real_commits, session, user):
    await session.commit()
    return user


def start_worker(start_command):
    return start_command("worker", "--concurrency=1", "--no-beat")


async def wait_for_code(mail_server):
    await wait_until(lambda: mail_server.messages)
    return re.search(r"\d{6}", mail_server.messages[0].get_content())[0]


async def test_mailed_code_signs_in(start_api, start_command, mail_server, user):
    start_worker(start_command)
    _, client, _ = await start_api()

    challenge = await request_challenge(client, user)

    assert (await verify_code(client, challenge, code=await wait_for_code(mail_server))).status_code == 200


async def test_code_mail_is_retried_without_logging_the_code(start_api, start_command, settings, user):
    settings.smtp_port = find_free_port()
    worker = start_worker(start_command)
    _, client, _ = await start_api()
    await request_challenge(client, user)
    await worker.wait_for_log("Retry in")

    with MailServer(settings.smtp_port) as mail_server:
        code = await wait_for_code(mail_server)

    await worker.wait_for_log("succeeded")
    assert f"is {code}" not in worker.log_path.read_text()


async def test_code_mail_stops_retrying_at_its_expiry(start_command, settings):
    settings.smtp_port = find_free_port()
    worker = start_worker(start_command)
    await worker.wait_for_log(" ready.")
    configure_celery(settings)
    mail = {"recipient": "a@example.com", "subject": "Code", "body": "Code"}

    await CeleryTaskQueue().enqueue(send_code_mail, mail, expires_at=get_now() + timedelta(seconds=12))

    await worker.wait_for_log("Discarding revoked task")
    assert "Retry in" in worker.log_path.read_text()


async def test_sign_in_by_code_fails_clearly_when_redis_refuses(start_api, user):
    _, client, _ = await start_api(REDIS_URL=f"redis://127.0.0.1:{find_free_port()}/0")

    assert get_error(await log_in(client, user.email)) == (503, "mail_unavailable")


async def test_sign_in_by_code_fails_clearly_when_redis_hangs(start_api, user):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        _, client, _ = await start_api(REDIS_URL=f"redis://127.0.0.1:{silent_server.getsockname()[1]}/0")

        assert get_error(await log_in(client, user.email)) == (503, "mail_unavailable")


async def test_approval_succeeds_while_redis_and_smtp_are_down(start_api, session, employee, manager):
    flow = await create_pending_flow(session, employee)
    await session.commit()
    closed_port = str(find_free_port())
    _, client, _ = await start_api(REDIS_URL=f"redis://127.0.0.1:{closed_port}/0", SMTP_PORT=closed_port)

    response = await client.post(
        f"/flows/{flow.id}/steps/{flow.steps[0].id}/act",
        json={"action": "approve"},
        headers=get_auth_headers(manager),
    )

    assert response.json()["status"] == "completed"


async def test_event_crosses_api_processes(start_api, user):
    (_, client, _), (_, _, socket_url) = await asyncio.gather(start_api(), start_api())
    async with open_authenticated_socket(socket_url, get_token(user)) as websocket:
        await client.post("/notifications/read", json={}, headers=get_auth_headers(user))

        assert (await receive_message(websocket))["type"] == "notification.read"


async def test_shutdown_finishes_open_requests_and_closes_sockets(start_api, user):
    api, client, socket_url = await start_api()
    async with open_authenticated_socket(socket_url, get_token(user)) as websocket:

        async def send_body_during_shutdown():
            yield b"{"
            await client.get("/health")
            api.process.terminate()
            assert await receive_close_code(websocket) == 1012
            yield b"}"

        headers = {**get_auth_headers(user), "Content-Type": "application/json"}
        response = await client.patch("/me", content=send_body_during_shutdown(), headers=headers)

    assert response.status_code == 200
