from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.users.models import User


class Delegation(Base):
    """From start_date to end_date, both included, the delegate decides in place of the delegator."""

    __tablename__ = "delegations"
    __table_args__ = (
        CheckConstraint("delegator_id <> delegate_id", name="delegate_is_another_user"),
        CheckConstraint("start_date <= end_date", name="dates_are_ordered"),
        Index(None, "organization_id", "end_date", postgresql_where=text("ended_at IS NULL")),
        Index(None, "delegator_id", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    delegator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    delegate_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    # Set when an approved leave request created the delegation. The leave package owns that table.
    leave_request_id: Mapped[UUID | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # An ended row stays, because it presets the user's next delegate.
    ended_at: Mapped[datetime | None]

    delegator: Mapped[User] = relationship(foreign_keys=[delegator_id], lazy="raise")
    delegate: Mapped[User] = relationship(foreign_keys=[delegate_id], lazy="raise")
