import asyncio
from contextlib import suppress
from dataclasses import dataclass, field

LOOPBACK_HOST = "127.0.0.1"
CHUNK_SIZE_BYTES = 64 * 1024


@dataclass(eq=False)
class ProxiedConnection:
    writers: list[asyncio.StreamWriter] = field(default_factory=list)
    is_black_holed: bool = False

    def abort(self) -> None:
        for writer in self.writers:
            writer.transport.abort()

    async def forward(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with suppress(OSError):
            while (chunk := await reader.read(CHUNK_SIZE_BYTES)) and not self.is_black_holed:
                writer.write(chunk)
                await writer.drain()
        if not self.is_black_holed:
            writer.close()


class LoopbackProxy:
    """Forwards TCP connections to one server, so that they can fail while the server keeps running."""

    def __init__(self, *, target_host: str, target_port: int) -> None:
        self.target_host = target_host
        self.target_port = target_port
        self.port = 0
        self.connections: set[ProxiedConnection] = set()
        self.server: asyncio.Server | None = None

    async def start(self) -> None:
        """Listen on a free port or, after stop, on the previous one."""
        self.server = await asyncio.start_server(self.serve_connection, LOOPBACK_HOST, self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self) -> None:
        if self.server:
            self.server.close()
        self.abort_connections()

    def abort_connections(self) -> None:
        for connection in self.connections:
            connection.abort()
        self.connections.clear()

    def black_hole_connections(self) -> None:
        """Discard all further traffic of the open connections, and close neither end. New ones work."""
        for connection in self.connections:
            connection.is_black_holed = True

    async def serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        target_reader, target_writer = await asyncio.open_connection(self.target_host, self.target_port)
        connection = ProxiedConnection([writer, target_writer])
        self.connections.add(connection)
        await asyncio.gather(
            connection.forward(reader, target_writer), connection.forward(target_reader, writer)
        )
        if not connection.is_black_holed:
            self.connections.discard(connection)
