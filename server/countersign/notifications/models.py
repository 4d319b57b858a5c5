from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.users.models import User


class NotificationKind(StrEnum):
    STEP_ASSIGNED = "step_assigned"
    STEP_REMINDER = "step_reminder"
    STEP_REASSIGNED = "step_reassigned"
    FLOW_COMPLETED = "flow_completed"
    FLOW_REJECTED = "flow_rejected"
    LEAVE_SUBMITTED = "leave_submitted"
    LEAVE_DECIDED = "leave_decided"
    LEAVE_RECOUNTED = "leave_recounted"
    LEAVE_WITHDRAWAL_REQUESTED = "leave_withdrawal_requested"
    LEAVE_WITHDRAWAL_DECIDED = "leave_withdrawal_decided"
    DELEGATION_ASSIGNED = "delegation_assigned"
    INBOX_DIGEST = "inbox_digest"


class NotificationRefType(StrEnum):
    FLOW = "flow"
    LEAVE = "leave"
    DELEGATION = "delegation"
    # ref_id is the recipient's user id.
    INBOX = "inbox"


class NotificationOutcome(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index("ix_notifications_outbox", "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    ref_type: Mapped[NotificationRefType]
    ref_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The name of the form or the leave type. Never a form value, because it is mailed.
    subject: Mapped[str | None]
    flow_number: Mapped[int | None]
    outcome: Mapped[NotificationOutcome | None]
    item_count: Mapped[int | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    # The row is its own outbox entry. Null once it is read or mailed.
    mail_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise")
    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id], lazy="raise")
