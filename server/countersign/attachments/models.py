from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.clock import get_now
from countersign.core.database import Base


class OwnerType(StrEnum):
    FLOW = "flow"
    LEAVE = "leave"


class Attachment(Base):
    __tablename__ = "attachments"
    __table_args__ = (Index("ix_attachments_unlinked", "created_at", postgresql_where=text("NOT is_linked")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_type: Mapped[OwnerType]
    # No foreign key: a leave attachment is uploaded before its request exists.
    owner_id: Mapped[UUID] = mapped_column(index=True)
    field_key: Mapped[str | None]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # True once the owner refers to it. Until then only the uploader sees it, and it expires.
    is_linked: Mapped[bool]
    name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # Names the stored file, which never changes. The attachments of a copied flow share it.
    file_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
