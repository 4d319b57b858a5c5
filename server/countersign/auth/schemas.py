from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from countersign.core.schemas import STORABLE, ApiModel, NameText, ShortText
from countersign.devices.models import DevicePlatform
from countersign.users.models import Language, Role
from countersign.users.schemas import UserSummary

EmailText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=254), STORABLE]
PasswordText = Annotated[str, StringConstraints(max_length=256), STORABLE]
CodeText = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class DeviceDescription(ApiModel):
    label: NameText
    platform: DevicePlatform


class LoginRequest(ApiModel):
    email: EmailText
    password: PasswordText
    device: DeviceDescription
    device_secret: ShortText | None = None


class VerifyRequest(ApiModel):
    challenge: UUID
    code: CodeText
    trust: bool


class ResendRequest(ApiModel):
    challenge: UUID


class ChangePasswordRequest(ApiModel):
    current_password: PasswordText
    new_password: PasswordText


class ForgotPasswordRequest(ApiModel):
    email: EmailText
    device_secret: ShortText | None = None


class ResetPasswordRequest(ApiModel):
    challenge: UUID
    code: CodeText
    new_password: PasswordText


class TokenResponse(ApiModel):
    token: str


class ChallengeResponse(ApiModel):
    challenge: UUID


class VerifyResponse(ApiModel):
    token: str
    device_secret: str | None


class DeviceSummary(ApiModel):
    id: UUID
    label: str
    platform: DevicePlatform
    is_trusted: bool
    is_current: bool
    last_seen_at: datetime


class PushTokenRequest(ApiModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=4_096), STORABLE]


class OrganizationSummary(ApiModel):
    name: str
    time_zone: str
    weekend_days: list[int]


class Profile(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role
    is_manager: bool
    manager: UserSummary | None
    language: Language
    mail_notifications_enabled: bool
    must_change_password: bool
    organization: OrganizationSummary


class ProfileUpdate(ApiModel):
    """An absent or null property keeps its value."""

    language: Language | None = None
    mail_notifications_enabled: bool | None = None


class Colleague(UserSummary):
    email: str
