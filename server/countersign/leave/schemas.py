import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StrictBool

from countersign.attachments.schemas import AttachmentSummary
from countersign.core.dates import CalendarDate
from countersign.core.schemas import ApiModel, CommentText, DecimalString
from countersign.leave.models import LeaveStatus, WithdrawalStatus
from countersign.users.schemas import UserSummary

# Without trailing zeros: "14.5" and "3".
Days = Annotated[DecimalString, AfterValidator(Decimal.normalize)]


class LeaveScope(StrEnum):
    OWN = "own"
    TEAM = "team"


class LeaveStatusFilter(StrEnum):
    """A status, or "finished". A request whose withdrawal awaits a decision counts as pending only."""

    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    WITHDRAWN = "withdrawn"
    FINISHED = "finished"


class LeaveAction(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"


class LeavePeriod(ApiModel):
    leave_type_id: UUID
    start: CalendarDate
    end: CalendarDate
    half_day: StrictBool = False


class LeaveSubmission(LeavePeriod):
    id: UUID
    reason: CommentText = ""
    delegate_id: UUID | None = None


class LeaveDecision(ApiModel):
    action: LeaveAction
    comment: CommentText | None = None


class WithdrawalSubmission(ApiModel):
    reason: CommentText | None = None


class LeaveTypeSummary(ApiModel):
    id: UUID
    name: str
    allow_half_day: bool


class BalanceSummary(ApiModel):
    leave_type_id: UUID
    leave_type_name: str
    allow_half_day: bool
    year: int
    entitled: Days
    used: Days
    pending: Days
    available: Days


class HolidaySummary(ApiModel):
    date: dt.date
    name: str


class LeaveOverview(ApiModel):
    # The current year's balance of every leave type, in the organization's order.
    balances: list[BalanceSummary]
    next_holiday: HolidaySummary | None


class DelegateOffer(ApiModel):
    # Whether other people's requests can reach the user.
    is_approver: bool
    suggested_delegate: UserSummary | None


class YearCharge(ApiModel):
    year: int
    days: Days
    available: Days
    # Negative if days exceeds available.
    remaining: Days


class DateRange(ApiModel):
    start: dt.date
    end: dt.date


class LeavePreview(ApiModel):
    days: Days
    years: list[YearCharge]
    # The holidays and the number of weekend days that are not counted.
    holidays: list[HolidaySummary]
    weekend_day_count: int
    # The earliest pending or approved request that shares a date.
    overlap: DateRange | None


class LeaveRequestSummary(ApiModel):
    id: UUID
    requester: UserSummary
    leave_type: LeaveTypeSummary
    start: dt.date
    end: dt.date
    half_day: bool
    days: Days
    status: LeaveStatus
    is_withdrawal_pending: bool
    # Who must decide now. Null if nothing awaits a decision, or if no active decider exists.
    waiting_with: UserSummary | None
    created_at: dt.datetime


class WithdrawalDetail(ApiModel):
    status: WithdrawalStatus
    reason: str | None
    # Null if the withdrawal predates migration 0005 and has no audit entry.
    requested_at: dt.datetime | None
    decider: UserSummary | None
    decided_at: dt.datetime | None
    comment: str | None


class LeaveRequestDetail(LeaveRequestSummary):
    reason: str
    attachment: AttachmentSummary | None
    delegate: UserSummary | None
    decider: UserSummary | None
    on_behalf_of: UserSummary | None
    decided_at: dt.datetime | None
    comment: str | None
    withdrawal: WithdrawalDetail | None
    # One per year that the request touches. Empty for a past decider who is not the requester's manager.
    balances: list[BalanceSummary]
    # Applies to the withdrawal if is_withdrawal_pending, else to the request.
    can_decide: bool
    can_cancel: bool
    can_withdraw: bool
    can_cancel_withdrawal: bool


class AbsenceRequest(ApiModel):
    id: UUID
    leave_type_name: str
    status: LeaveStatus


class Absence(ApiModel):
    user: UserSummary
    start: dt.date
    end: dt.date
    half_day: bool
    working_dates: list[dt.date]
    # Null unless the viewer is the requester or their manager.
    request: AbsenceRequest | None


class LeaveCalendar(ApiModel):
    weekend_days: list[int]
    holidays: list[HolidaySummary]
    absences: list[Absence]
