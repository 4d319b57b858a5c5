from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base
from countersign.devices.models import DevicePlatform
from countersign.users.models import User


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"


class Challenge(Base):
    """A mailed one-time code that awaits verification."""

    __tablename__ = "challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    purpose: Mapped[ChallengePurpose]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The trusted device that asked for a password reset.
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    # The device that a sign-in creates.
    device_label: Mapped[str | None]
    device_platform: Mapped[DevicePlatform | None]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class AttemptKind(StrEnum):
    PASSWORD = "password"
    CODE = "code"
    PASSWORD_RESET = "password_reset"


class AttemptCounter(Base):
    """The recent unsuccessful attempts of one kind for one email, whether or not an account has it."""

    __tablename__ = "attempt_counters"

    kind: Mapped[AttemptKind] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
