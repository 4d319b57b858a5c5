from countersign.core.errors import DomainError, ForbiddenError


class InvalidValuesError(DomainError):
    code = "invalid_values"
    message = "values do not satisfy the form; fields has the error code of each key"


class FormChangedError(DomainError):
    code = "form_changed"
    status_code = 409
    message = "A newer version of the form is published; save the draft with that formVersion"


class FormRetiredError(DomainError):
    code = "form_retired"
    status_code = 409
    message = "The form is retired"


class AlreadySubmittedError(DomainError):
    code = "already_submitted"
    status_code = 409
    message = "The flow is submitted and is no longer a draft"


class DraftChangedError(DomainError):
    code = "draft_changed"
    status_code = 409
    message = "Another device saved different values after baseRevision"


class NotSubmittedError(DomainError):
    code = "not_submitted"
    status_code = 409
    message = "The flow is a draft"


class NotFinishedError(DomainError):
    code = "not_finished"
    status_code = 409
    message = "Only a completed, rejected or cancelled flow can be copied"


class StepReassignedError(DomainError):
    code = "step_reassigned"
    status_code = 409
    message = "The step was reassigned to another user"


class NotCurrentApproverError(ForbiddenError):
    code = "not_current_approver"
    message = "Only the approver of the pending step can act"


class NotInitiatorError(ForbiddenError):
    code = "not_initiator"
    message = "Only the initiator of the flow can do this"


class InvalidApproverError(DomainError):
    code = "invalid_approver"
    message = "approverId must be an active colleague other than the initiator and the current approver"


class ReminderLimitError(DomainError):
    code = "reminder_already_sent"
    status_code = 429
    message = "The limit of one reminder a day is reached"
