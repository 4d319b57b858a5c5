from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import Attachment, OwnerType

SELECT_BY_OWNER = (
    select(Attachment)
    .where(Attachment.owner_type == bindparam("owner_type"), Attachment.owner_id == bindparam("owner_id"))
    .order_by(Attachment.created_at, Attachment.id)
)
SELECT_LINKED = SELECT_BY_OWNER.where(Attachment.is_linked)
SELECT_UPLOADS = SELECT_BY_OWNER.where(Attachment.uploader_id == bindparam("uploader_id"))


async def list_linked_attachments(
    session: AsyncSession, owner_type: OwnerType, owner_id: UUID
) -> list[Attachment]:
    return list(await session.scalars(SELECT_LINKED, {"owner_type": owner_type, "owner_id": owner_id}))


async def list_uploads(
    session: AsyncSession, *, owner_type: OwnerType, owner_id: UUID, uploader_id: UUID
) -> list[Attachment]:
    """Return what one user uploaded under an owner, linked or not."""
    parameters = {"owner_type": owner_type, "owner_id": owner_id, "uploader_id": uploader_id}
    return list(await session.scalars(SELECT_UPLOADS, parameters))
