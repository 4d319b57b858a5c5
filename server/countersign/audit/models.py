from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.users.models import User


class AuditEntry(Base):
    """A database trigger refuses UPDATE, DELETE and TRUNCATE on this table."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "organization_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    # Null for the command line, background tasks and signed-out requests.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # "<target type>.<past participle>", such as "flow.submitted".
    action: Mapped[str]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    actor: Mapped[User | None] = relationship(lazy="raise")
