from countersign.core.errors import DomainError


class UnknownLeaveTypeError(DomainError):
    code = "unknown_leave_type"
    message = "leaveTypeId must identify a leave type of the organization"


class HalfDayNotAllowedError(DomainError):
    code = "half_day_not_allowed"
    message = "halfDay requires start to equal end, and a leave type that allows half days"


class NoWorkingDaysError(DomainError):
    code = "no_working_days"
    message = "Every date from start to end is a weekend day or a holiday"


class InsufficientBalanceError(DomainError):
    code = "insufficient_balance"
    message = "The requested days exceed the available balance"


class LeaveOverlapError(DomainError):
    code = "leave_overlap"
    message = "The dates overlap a pending or approved request"


class LeaveRequestConflictError(DomainError):
    code = "leave_request_conflict"
    status_code = 409
    message = "A leave request with this id and different content exists"


class NotWithdrawableError(DomainError):
    code = "not_withdrawable"
    status_code = 409
    message = "Only an approved request can be withdrawn"


class EntitlementOutOfRangeError(DomainError):
    code = "entitlement_out_of_range"


class ReasonRequiredError(DomainError):
    code = "reason_required"
    message = "reason is required for an adjustment"
