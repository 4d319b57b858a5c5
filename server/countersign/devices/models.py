from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.users.models import User


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class Device(Base):
    """One user's sign-in on one phone or browser. It has at most one session."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    label: Mapped[str]
    platform: Mapped[DevicePlatform]
    # The SHA-256 of deviceSecret. Null unless the device is trusted.
    secret_hash: Mapped[str | None] = mapped_column(unique=True)
    # A token is valid only while it carries this value. Null when signed out.
    session_id: Mapped[UUID | None]
    push_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_now)
    # The row outlives revocation so that the device's next request can answer device_revoked.
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise")

    @property
    def is_trusted(self) -> bool:
        return self.secret_hash is not None
