from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.forms.fields import FormField
from countersign.forms.schemas import ChainStep, FormIcon

Value = TypeVar("Value")


class PydanticJson(TypeDecorator[Value]):
    """A JSONB column that holds Pydantic models."""

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[Value]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: Value | None, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Value | None:
        return None if value is None else self.adapter.validate_python(value)


class Form(Base):
    __tablename__ = "forms"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    name: Mapped[str]
    description: Mapped[str]
    category: Mapped[str]
    icon: Mapped[FormIcon]
    is_active: Mapped[bool] = mapped_column(default=True)
    # The newest FormVersion, which is the only one that can be submitted.
    version: Mapped[int]


class FormVersion(Base):
    """Never updated: a flow keeps the version that it was submitted with."""

    __tablename__ = "form_versions"

    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    fields: Mapped[list[FormField]] = mapped_column(PydanticJson(TypeAdapter(list[FormField])))
    chain: Mapped[list[ChainStep]] = mapped_column(PydanticJson(TypeAdapter(list[ChainStep])))
    published_at: Mapped[datetime] = mapped_column(default=get_now)
