"""An attachment is authorized like its owner."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import Attachment, OwnerType
from countersign.core.errors import NotFoundError
from countersign.flows.permissions import get_visible_flow
from countersign.leave.permissions import can_view_leave_request
from countersign.users.models import User


async def get_visible_attachment(session: AsyncSession, user: User, attachment_id: UUID) -> Attachment:
    attachment = await session.get(Attachment, attachment_id)
    if attachment is None:
        raise NotFoundError
    if attachment.uploader_id == user.id:
        return attachment
    if not attachment.is_linked:
        raise NotFoundError

    if attachment.owner_type is OwnerType.FLOW:
        await get_visible_flow(session, user, attachment.owner_id)
    elif not await can_view_leave_request(session, user, attachment.owner_id):
        raise NotFoundError
    return attachment
