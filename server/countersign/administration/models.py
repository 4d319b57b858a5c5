from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.clock import get_now
from countersign.core.database import Base


class FormDraft(Base):
    """The unpublished state of a form. `id` is the form's id if the form has a published version."""

    __tablename__ = "form_drafts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    definition: Mapped[dict[str, Any]]


class Invitation(Base):
    """An outbox row: the worker deletes it once the user's temporary password is mailed."""

    __tablename__ = "invitations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set when the mail server refuses this mail. The worker skips such a row.
    refused_at: Mapped[datetime | None]


class StagedImport(Base):
    """The rows of an uploaded file, between its preview and its confirmation."""

    __tablename__ = "staged_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    upload: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
