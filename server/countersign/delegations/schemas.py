from datetime import date
from uuid import UUID

from countersign.core.dates import CalendarDate
from countersign.core.schemas import ApiModel
from countersign.users.schemas import UserSummary


class DelegationCreation(ApiModel):
    delegate_id: UUID
    start: CalendarDate
    end: CalendarDate


class DelegationSummary(ApiModel):
    id: UUID
    delegator: UserSummary
    delegate: UserSummary
    start: date
    end: date
    is_current: bool
    leave_request_id: UUID | None


class DelegationOverview(ApiModel):
    """The user's current and upcoming delegations, earliest first."""

    outgoing: list[DelegationSummary]
    incoming: list[DelegationSummary]
    suggested_delegate: UserSummary | None
