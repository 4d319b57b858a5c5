"""Deletes what nothing refers to. Deleting a row never deletes its file, which a copy may share."""

from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import Attachment
from countersign.attachments.storage import discard_file, get_file_path
from countersign.core.clock import get_now

UNREFERENCED_LIFETIME = timedelta(hours=24)
SUBDIRECTORY_COUNT = 256
FILE_IDS_PER_SUBDIRECTORY = 2**128 // SUBDIRECTORY_COUNT
FILE_NAME_GLOB = "[0-9a-f]" * 32


async def delete_expired_uploads(session: AsyncSession) -> None:
    expired_before = get_now() - UNREFERENCED_LIFETIME
    await session.execute(
        delete(Attachment).where(~Attachment.is_linked, Attachment.created_at < expired_before)
    )


def list_file_ids(directory: Path, *, modified_before: datetime) -> set[UUID]:
    paths = directory.glob(FILE_NAME_GLOB)
    return {UUID(path.name) for path in paths if path.stat().st_mtime < modified_before.timestamp()}


async def delete_unreferenced_files(session: AsyncSession, attachment_directory: Path) -> None:
    """Delete files without a row. A recent file stays, because its row may be uncommitted."""
    # With no attachment row at all, a restore of the database may be in progress.
    if await session.scalar(select(Attachment.id).limit(1)) is None:
        return
    expired_before = get_now() - UNREFERENCED_LIFETIME
    for index in range(SUBDIRECTORY_COUNT):
        first_id = UUID(int=index * FILE_IDS_PER_SUBDIRECTORY)
        last_id = UUID(int=first_id.int + FILE_IDS_PER_SUBDIRECTORY - 1)
        directory = get_file_path(attachment_directory, first_id).parent
        file_ids = list_file_ids(directory, modified_before=expired_before)
        if not file_ids:
            continue
        referenced_ids = await session.scalars(
            select(Attachment.file_id).where(Attachment.file_id.between(first_id, last_id))
        )
        for file_id in file_ids.difference(referenced_ids):
            await discard_file(attachment_directory, file_id)
