"""Loopback servers that tests start, and the functions that talk to them."""

import asyncio
import json
from contextlib import asynccontextmanager

import uvicorn
from aiosmtpd.controller import Controller
from websockets.asyncio.client import connect

from countersign.main import UVICORN_OPTIONS
from dev.ports import find_free_port
from dev.smtp_sink import MailHandler

WAIT_TIMEOUT_SECONDS = 120


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


class MailServer(MailHandler):
    """Accepts mail into messages, except for the addresses that refusals maps to an SMTP reply."""

    def __init__(self, port):
        self.messages = []
        self.refusals = {}
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        super().__init__(self.messages.append)

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception_info):
        self.controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")


@asynccontextmanager
async def serve_app(app):
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=port, **UVICORN_OPTIONS))
    server_task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started and app.state.event_hub.is_listening)
        yield port
    finally:
        server.should_exit = True
        await server_task


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code


@asynccontextmanager
async def open_socket(socket_url, first_message):
    async with connect(socket_url, proxy=None) as websocket:
        await websocket.send(first_message)
        yield websocket


@asynccontextmanager
async def open_authenticated_socket(socket_url, token):
    async with open_socket(socket_url, json.dumps({"token": token})) as websocket:
        assert (await receive_message(websocket))["type"] == "ready"
        yield websocket
