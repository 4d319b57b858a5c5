"""The faults. Each returns once its cause is removed, and restarts only a process that it killed."""

import asyncio
import os
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path

from faults.installation import Installation
from faults.processes import ServerProcess
from faults.proxy import LoopbackProxy

OUTAGE_SECONDS = 6
RESET_COUNT = 20
RESET_INTERVAL_SECONDS = 0.4

Fault = Callable[[], Awaitable[None]]


async def kill_and_restart(process: ServerProcess) -> None:
    await process.kill()
    await asyncio.sleep(OUTAGE_SECONDS)
    await process.start()


async def refuse_connections(proxy: LoopbackProxy) -> None:
    proxy.stop()
    await asyncio.sleep(OUTAGE_SECONDS)
    await proxy.start()


async def reset_connections(proxy: LoopbackProxy) -> None:
    """Reset many times, so that some resets fall between a COMMIT and its reply."""
    for _ in range(RESET_COUNT):
        proxy.abort_connections()
        await asyncio.sleep(RESET_INTERVAL_SECONDS)


async def black_hole_connections(proxy: LoopbackProxy) -> None:
    proxy.black_hole_connections()
    await asyncio.sleep(OUTAGE_SECONDS)


def replace_symlink(link_path: Path, *, target_path: Path) -> Path:
    """Replace the link atomically, and return its previous target."""
    previous_target_path = link_path.readlink()
    new_link_path = link_path.with_suffix(".new")
    new_link_path.symlink_to(target_path)
    new_link_path.replace(link_path)
    return previous_target_path


async def make_directory_unwritable(link_path: Path) -> None:
    """Point the symlink at the null device. File modes would not stop a process that runs as root."""
    directory = replace_symlink(link_path, target_path=Path(os.devnull))
    await asyncio.sleep(OUTAGE_SECONDS)
    replace_symlink(link_path, target_path=directory)


def list_faults(installation: Installation) -> list[tuple[str, Fault]]:
    proxies = installation.proxies
    attachment_directory = installation.settings.attachment_directory
    return [
        *(
            (f"kill the API process on port {port}", partial(kill_and_restart, process))
            for port, process in installation.api_processes.items()
        ),
        ("kill the worker", partial(kill_and_restart, installation.worker)),
        ("refuse connections to PostgreSQL", partial(refuse_connections, proxies.postgresql)),
        ("reset connections to PostgreSQL", partial(reset_connections, proxies.postgresql)),
        ("black-hole connections to PostgreSQL", partial(black_hole_connections, proxies.postgresql)),
        ("refuse connections to Redis", partial(refuse_connections, proxies.redis)),
        ("reset connections to Redis", partial(reset_connections, proxies.redis)),
        ("black-hole connections to Redis", partial(black_hole_connections, proxies.redis)),
        ("refuse connections to SMTP", partial(refuse_connections, proxies.smtp)),
        (
            "make the attachment directory unwritable",
            partial(make_directory_unwritable, attachment_directory),
        ),
    ]
