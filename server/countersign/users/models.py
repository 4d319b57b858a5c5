from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.core.search import create_search_column, create_search_index

DEFAULT_WEEKEND_DAYS = (6, 7)


class Role(StrEnum):
    EMPLOYEE = "employee"
    MANAGER = "manager"
    ADMIN = "admin"


class Language(StrEnum):
    ENGLISH = "en"
    VIETNAMESE = "vi"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    # ISO weekday numbers: Monday is 1 and Sunday is 7.
    weekend_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(DEFAULT_WEEKEND_DAYS)
    )
    fallback_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", use_alter=True))


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("manager_id <> id", name="manager_is_another_user"),
        # Lists sort by search_name: under the C collation, name would put "Đặng" after "Zoe".
        Index(None, "organization_id", "search_name", "id"),
        create_search_index("ix_users_name_search", column_name="search_name"),
        create_search_index("ix_users_email_search", column_name="search_email"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str]
    # Always the result of normalize_email.
    email: Mapped[str] = mapped_column(unique=True)
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role] = mapped_column(default=Role.EMPLOYEE)
    is_active: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    is_notification_mail_enabled: Mapped[bool] = mapped_column(default=True)
    # Null until an administrator issues a temporary password.
    password_hash: Mapped[str | None]
    temporary_password_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    search_name: Mapped[str] = create_search_column("name")
    search_email: Mapped[str] = create_search_column("email")

    organization: Mapped[Organization] = relationship(foreign_keys=[organization_id], lazy="raise")
    manager: Mapped["User | None"] = relationship(remote_side="User.id", lazy="raise")

    @property
    def must_change_password(self) -> bool:
        return self.temporary_password_expires_at is not None
