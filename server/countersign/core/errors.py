from collections.abc import Mapping

from pydantic import BaseModel

ErrorDetail = str | int | bool | None


class ErrorResponse(BaseModel):
    """The body of every 4xx and 5xx response."""

    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, ErrorDetail] | None = None


class DomainError(Exception):
    """A refused request. A subclass sets code, status_code and, unless each raise passes one, message.

    fields maps a field key to an error code. details holds the values that the app's message needs,
    under camelCase keys.
    """

    code: str
    status_code = 422
    message: str

    def __init__(
        self,
        message: str | None = None,
        *,
        fields: Mapping[str, str] | None = None,
        details: Mapping[str, ErrorDetail] | None = None,
    ) -> None:
        self.message = message or self.message
        self.fields = fields
        self.details = details
        super().__init__(self.message)


class InvalidRequestError(DomainError):
    code = "invalid_request"
    message = "The request is invalid"


class NotFoundError(DomainError):
    code = "not_found"
    status_code = 404
    message = "Not found"


class ForbiddenError(DomainError):
    code = "forbidden"
    status_code = 403
    message = "The user may not perform this action"


class AlreadyDecidedError(DomainError):
    code = "already_decided"
    status_code = 409
    message = "Already decided"


class CommentRequiredError(DomainError):
    code = "comment_required"
    message = "comment is required for this action"


class NoApproverError(DomainError):
    code = "no_approver"
    message = "No active approver other than the requester exists"


class ServiceUnavailableError(DomainError):
    code = "service_unavailable"
    status_code = 503
    message = "The service is temporarily unavailable"


class InternalError(DomainError):
    code = "internal_error"
    status_code = 500
    message = "The server failed; its log has the details under the X-Request-ID of this response"
