from countersign.core.errors import DomainError


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    status_code = 401
    message = "The Authorization header has no bearer token"


class TokenExpiredError(UnauthenticatedError):
    code = "token_expired"
    message = "The token has expired"


class SessionEndedError(UnauthenticatedError):
    code = "session_ended"
    message = "The token does not belong to an active session"


class DeviceRevokedError(UnauthenticatedError):
    code = "device_revoked"
    message = "The device was revoked"


class PasswordChangeRequiredError(DomainError):
    code = "password_change_required"
    status_code = 403
    message = "The temporary password must be changed first"


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401
    message = "email or password is wrong"


class AccountDisabledError(DomainError):
    code = "account_disabled"
    status_code = 403
    message = "The account is disabled"


class TemporaryPasswordExpiredError(DomainError):
    code = "temporary_password_expired"
    status_code = 403
    message = "The temporary password has expired"


class InvalidCodeError(DomainError):
    code = "invalid_code"
    message = "code is wrong"


class TooManyAttemptsError(DomainError):
    code = "too_many_attempts"
    status_code = 429
    message = "The challenge is invalid after too many wrong codes"


class ChallengeExpiredError(DomainError):
    code = "challenge_expired"
    status_code = 410
    message = "The challenge has expired or was already used"


class ResendTooSoonError(DomainError):
    code = "resend_too_soon"
    status_code = 429


class ThrottledError(DomainError):
    code = "throttled"
    status_code = 429


class WrongPasswordError(DomainError):
    code = "wrong_password"
    message = "currentPassword is wrong"


class WeakPasswordError(DomainError):
    code = "weak_password"


class CommonPasswordError(DomainError):
    code = "common_password"
    message = "newPassword is a commonly used password"


class UnchangedPasswordError(DomainError):
    code = "password_unchanged"
    message = "newPassword must differ from currentPassword"


class DeviceNotTrustedError(DomainError):
    code = "device_not_trusted"
    status_code = 403
    message = "deviceSecret does not belong to a trusted device of an active account with this email"
