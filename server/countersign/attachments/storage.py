"""Files on disk. A file is durable before its row is inserted, so no row lacks its file."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from countersign.attachments.errors import StorageUnavailableError

CHUNK_SIZE_BYTES = 512 * 1024


class AsyncReader(Protocol):
    async def read(self, size: int, /) -> bytes: ...


def get_file_path(attachment_directory: Path, file_id: UUID) -> Path:
    # 256 subdirectories keep each one small.
    return attachment_directory / file_id.hex[:2] / file_id.hex


def sync_to_disk(path: Path) -> None:
    """Flush the file's content and the directory entries of it and its subdirectory, which may be new."""
    for target in (path, path.parent, path.parent.parent):
        descriptor = os.open(target, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def store_file(attachment_directory: Path, source: AsyncReader) -> UUID:
    """Write `source` under a generated path, and return its file id."""
    file_id = uuid4()
    path = get_file_path(attachment_directory, file_id)
    try:
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "xb") as file:
            while chunk := await source.read(CHUNK_SIZE_BYTES):
                await file.write(chunk)
        await asyncio.to_thread(sync_to_disk, path)
    except OSError as error:
        await discard_file(attachment_directory, file_id)
        raise StorageUnavailableError from error
    return file_id


async def discard_file(attachment_directory: Path, file_id: UUID) -> None:
    """Delete a file that no row refers to. If that fails, the periodic cleanup deletes it."""
    with suppress(OSError):
        await aiofiles.os.remove(get_file_path(attachment_directory, file_id))
