import asyncio
import os
import signal
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from dev.commands import COUNTERSIGN_COMMAND


@dataclass
class ServerProcess:
    """One `countersign` command, in a process group of its own."""

    arguments: Sequence[str]
    environment: Mapping[str, str]
    log_path: Path
    process: asyncio.subprocess.Process | None = None

    async def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *COUNTERSIGN_COMMAND,
                *self.arguments,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    async def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            await self.process.wait()
            self.process = None
