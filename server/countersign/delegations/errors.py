from countersign.core.errors import DomainError


class InvalidDelegateError(DomainError):
    code = "invalid_delegate"
    message = "delegateId must identify another active user of the organization"


class DelegationInPastError(DomainError):
    code = "delegation_in_past"
    message = "end must not be before today"


class DelegationOverlapError(DomainError):
    code = "delegation_overlap"
    status_code = 409
    message = "The user already has a delegation between start and end"


class DelegationLoopError(DomainError):
    code = "delegation_loop"
    status_code = 409
    message = "The delegate's own delegations lead back to the user between start and end"
