from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import Attachment, OwnerType


async def link_uploads(
    session: AsyncSession, *, owner_type: OwnerType, owner_id: UUID, uploader_id: UUID
) -> None:
    """Link the uploads of `uploader_id`. Another user's uploads under the same owner id expire unseen."""
    await session.execute(
        update(Attachment)
        .where(
            Attachment.owner_type == owner_type,
            Attachment.owner_id == owner_id,
            Attachment.uploader_id == uploader_id,
        )
        .values(is_linked=True)
    )
