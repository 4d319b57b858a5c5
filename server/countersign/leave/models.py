import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, Numeric, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base
from countersign.users.models import User

DAYS_TYPE = Numeric(6, 2)
MAX_ENTITLED_DAYS = Decimal(9999)


class LeaveStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    WITHDRAWN = "withdrawn"


class WithdrawalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


# A request in one of these statuses is charged to a balance and blocks its dates.
ACTIVE_STATUSES = (LeaveStatus.PENDING, LeaveStatus.APPROVED)


class LeaveType(Base):
    __tablename__ = "leave_types"
    __table_args__ = (Index("uq_leave_types_name", "organization_id", text("lower(name)"), unique=True),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str]
    allow_half_day: Mapped[bool] = mapped_column(default=True)
    position: Mapped[int] = mapped_column(default=0)
    default_entitlement: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))
    max_carry_over: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))


class LeaveBalance(Base):
    """Lock the user's row before changing a balance. A missing row is a balance of zero."""

    __tablename__ = "leave_balances"
    __table_args__ = (CheckConstraint("used >= 0 AND pending >= 0", name="charges_are_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    leave_type_id: Mapped[UUID] = mapped_column(ForeignKey("leave_types.id"), primary_key=True)
    year: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    entitled: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))
    # The part of entitled that came from the previous year.
    carried_over: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))
    used: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))
    pending: Mapped[Decimal] = mapped_column(DAYS_TYPE, default=Decimal(0))


class Holiday(Base):
    __tablename__ = "holidays"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    name: Mapped[str]


class LeaveRequest(Base):
    """Lock the requester's user row before changing a request."""

    __tablename__ = "leave_requests"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="dates_are_ordered"),
        ExcludeConstraint(
            ("user_id", "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            where=text("status IN ('pending', 'approved')"),
            name="ex_leave_requests_active_dates",
        ),
        Index(None, "user_id", "start_date", "id", postgresql_include=["status", "waiting_since"]),
        Index(None, "organization_id", "start_date", "id"),
        Index(
            "ix_leave_requests_waiting",
            "organization_id",
            "user_id",
            postgresql_include=["waiting_since", "id"],
            postgresql_where=text("waiting_since IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    leave_type_id: Mapped[UUID] = mapped_column(ForeignKey("leave_types.id"))
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    half_day: Mapped[bool]
    # The organization's setting at submission, which a holiday recount uses again.
    weekend_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # The dates that are charged, each to the balance of its own year.
    working_dates: Mapped[list[dt.date]] = mapped_column(ARRAY(Date))
    days: Mapped[Decimal] = mapped_column(DAYS_TYPE)
    reason: Mapped[str]
    # Becomes a delegation if the request is approved.
    delegate_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[LeaveStatus]
    created_at: Mapped[dt.datetime]
    # Set exactly while the request or its withdrawal awaits a decision.
    waiting_since: Mapped[dt.datetime | None]

    decider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Set if the decider acted as a delegate.
    on_behalf_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[dt.datetime | None]
    comment: Mapped[str | None]

    # The latest withdrawal. The audit log keeps earlier ones.
    withdrawal_status: Mapped[WithdrawalStatus | None]
    withdrawal_reason: Mapped[str | None]
    withdrawal_requested_at: Mapped[dt.datetime | None]
    withdrawal_decider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    withdrawal_decided_at: Mapped[dt.datetime | None]
    withdrawal_comment: Mapped[str | None]

    requester: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise")
    leave_type: Mapped[LeaveType] = relationship(lazy="raise")
    delegate: Mapped[User | None] = relationship(foreign_keys=[delegate_id], lazy="raise")
    decider: Mapped[User | None] = relationship(foreign_keys=[decider_id], lazy="raise")
    on_behalf_of: Mapped[User | None] = relationship(foreign_keys=[on_behalf_of_id], lazy="raise")
    withdrawal_decider: Mapped[User | None] = relationship(foreign_keys=[withdrawal_decider_id], lazy="raise")
