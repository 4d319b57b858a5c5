"""The words that the workspace shows for validation errors and for the errors of other packages."""

from pydantic_core import ErrorDetails

from countersign.administration.errors import RefusalError
from countersign.core.errors import DomainError

# Error code -> (name of the input that it concerns, message). Messages may use the error's details.
MESSAGES_BY_CODE: dict[str, tuple[str | None, str]] = {
    "invalid_credentials": (None, "That email and password don’t match."),
    "account_disabled": (None, "This account is deactivated."),
    "temporary_password_expired": (None, "This temporary password has expired. Ask for a new one."),
    "invalid_code": ("code", "That code is wrong. Attempts left: {remainingAttempts}."),
    "too_many_attempts": (None, "Too many wrong codes. Sign in again to get a new one."),
    "challenge_expired": (None, "That code has expired. Sign in again to get a new one."),
    "session_ended": (None, "Your password has just changed. Sign in again."),
    "resend_too_soon": (None, "You can ask for a new code in {retryAfterSeconds} seconds."),
    "throttled": (None, "Too many attempts. Try again in {retryAfterMinutes} min."),
    "mail_unavailable": (None, "We can’t send codes right now. Try again in a minute."),
    "wrong_password": ("current_password", "That isn’t your current password."),
    "weak_password": ("new_password", "Use at least 10 characters, with a letter and a digit."),
    "common_password": ("new_password", "This password is too easy to guess. Choose another."),
    "password_unchanged": ("new_password", "Choose a password that differs from the current one."),
    "reason_required": ("reason", "Say why the balance changes."),
    "entitlement_out_of_range": ("days", "The entitlement must stay between 0 and 9,999 days."),
    "invalid_approver": ("approver", "Choose someone other than the requester and the current approver."),
    "already_decided": (None, "This flow has just been decided."),
}


def convert_domain_error(error: DomainError) -> RefusalError:
    """Re-raise an error that has no message here, so that it gets an error page."""
    if error.code not in MESSAGES_BY_CODE:
        raise error
    field, message = MESSAGES_BY_CODE[error.code]
    return RefusalError(message.format_map(error.details or {}), field=field)


def describe_validation_error(error: ErrorDetails) -> str:
    match error["type"]:
        case "missing" | "string_too_short":
            return "Fill this in."
        case "string_too_long":
            return f"Use at most {error['ctx']['max_length']:,} characters."
        case "value_error":
            return str(error["ctx"]["error"])
        case _:
            return "This value isn’t valid."
