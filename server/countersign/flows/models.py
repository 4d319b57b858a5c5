from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.clock import get_now
from countersign.core.database import Base
from countersign.core.search import create_search_column
from countersign.forms.fields import FormValues
from countersign.forms.models import Form, FormVersion


class FlowStatus(StrEnum):
    DRAFT = "draft"
    PENDING = "pending"
    COMPLETED = "completed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class StepStatus(StrEnum):
    WAITING = "waiting"
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    SKIPPED = "skipped"


class RoutingReason(StrEnum):
    """Why a step went to another user than the form's chain names."""

    INITIATOR_TO_MANAGER = "initiator_to_manager"
    INITIATOR_TO_FALLBACK = "initiator_to_fallback"
    DEACTIVATED_TO_MANAGER = "deactivated_to_manager"
    DEACTIVATED_TO_FALLBACK = "deactivated_to_fallback"
    ALL_SKIPPED_TO_FALLBACK = "all_skipped_to_fallback"


class SkipReason(StrEnum):
    NO_MANAGER = "no_manager"
    BELOW_THRESHOLD = "below_threshold"
    FLOW_REJECTED = "flow_rejected"
    FLOW_CANCELLED = "flow_cancelled"


FINISHED_STATUSES = (FlowStatus.COMPLETED, FlowStatus.REJECTED, FlowStatus.CANCELLED)
OPEN_STEP_STATUSES = (StepStatus.WAITING, StepStatus.PENDING)


class Flow(Base):
    __tablename__ = "flows"
    __table_args__ = (
        ForeignKeyConstraint(["form_id", "form_version"], ["form_versions.form_id", "form_versions.version"]),
        UniqueConstraint("organization_id", "number"),
        Index("ix_flows_own", "initiator_id", "status", "updated_at", "id"),
        Index("ix_flows_team", "initiator_manager_id", "status", "updated_at", "id"),
        Index(
            "ix_flows_inbox",
            "assignee_id",
            "assigned_at",
            "id",
            postgresql_include=["initiator_id"],
            postgresql_where=text("assignee_id IS NOT NULL"),
        ),
        Index(
            "ix_flows_pending",
            "organization_id",
            "submitted_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_flows_completed",
            "form_id",
            "finished_at",
            "id",
            postgresql_where=text("status = 'completed'"),
        ),
        Index(
            "ix_flows_search",
            "search_text",
            "initiator_manager_id",
            "history_user_ids",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # Every search scans the pending list, so it is kept far below the default of 4,096 kB.
            postgresql_with={"gin_pending_list_limit": 128},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    initiator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id"))
    form_version: Mapped[int]
    form_name: Mapped[str]
    source_flow_id: Mapped[UUID | None] = mapped_column(ForeignKey("flows.id"), index=True)
    status: Mapped[FlowStatus]
    number: Mapped[int | None]
    values: Mapped[FormValues] = mapped_column(JSONB)
    # Increases with each change of a draft's values.
    revision: Mapped[int] = mapped_column(server_default="1")
    # The device that saved the revision, if known.
    revision_device_id: Mapped[UUID | None]
    title: Mapped[str | None]
    total_amount: Mapped[Decimal | None] = mapped_column(Numeric(24, 2))

    # The assignee of the pending step, and since when. Both are null unless the flow is pending.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    assigned_at: Mapped[datetime | None]
    # Copies of user data that let one index serve a list. See denormalization.py.
    initiator_manager_id: Mapped[UUID | None]
    participant_names: Mapped[str] = mapped_column(server_default="", deferred=True, deferred_raiseload=True)
    search_text: Mapped[str] = create_search_column(
        "coalesce('#' || number::text, '') || ' ' || coalesce(title, '') "
        "|| ' ' || form_name || ' ' || participant_names"
    )

    # The users of its FlowHistoryEntry rows, so that the search index can narrow a match to one History.
    history_user_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))

    # The sort key of lists: when the draft was last saved, or when the status last changed.
    updated_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    submitted_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]

    form: Mapped[Form] = relationship(lazy="raise", viewonly=True)
    version: Mapped[FormVersion] = relationship(lazy="raise", viewonly=True)
    steps: Mapped[list["FlowStep"]] = relationship(
        lazy="raise", order_by="FlowStep.position", passive_deletes=True
    )


class FlowStep(Base):
    __tablename__ = "flow_steps"
    __table_args__ = (UniqueConstraint("flow_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    flow_id: Mapped[UUID] = mapped_column(ForeignKey("flows.id"))
    # Starts at 1.
    position: Mapped[int]
    status: Mapped[StepStatus]
    # Delegation never changes it. Null only if the step was skipped because the initiator has no manager.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Differs from assignee_id if a delegate decided.
    decider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The user whom the chain names, if routing_reason sent the step to another.
    replaced_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    routing_reason: Mapped[RoutingReason | None]
    skip_reason: Mapped[SkipReason | None]
    threshold: Mapped[Decimal | None]
    comment: Mapped[str | None]
    assigned_at: Mapped[datetime | None]
    acted_at: Mapped[datetime | None]

    reassignments: Mapped[list["StepReassignment"]] = relationship(
        lazy="raise", order_by="StepReassignment.id"
    )


class StepReassignment(Base):
    __tablename__ = "step_reassignments"

    id: Mapped[int] = mapped_column(primary_key=True)
    step_id: Mapped[UUID] = mapped_column(ForeignKey("flow_steps.id"), index=True)
    # The previous assignee, their delegate, or an administrator.
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_by_administrator: Mapped[bool]
    comment: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class FlowHistoryEntry(Base):
    """A finished flow in the History of one user who started it or acted on it, in list order."""

    __tablename__ = "flow_history_entries"
    __table_args__ = (
        Index(
            "ix_flow_history_entries_user", "user_id", "finished_at", "flow_id", postgresql_include=["status"]
        ),
        Index("ix_flow_history_entries_form", "user_id", "form_id", "finished_at", "flow_id"),
    )

    flow_id: Mapped[UUID] = mapped_column(ForeignKey("flows.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    form_id: Mapped[UUID]
    status: Mapped[FlowStatus]
    finished_at: Mapped[datetime]


class FlowCounter(Base):
    """The last flow number of an organization. A row of its own, so that its lock blocks only submits."""

    __tablename__ = "flow_counters"

    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    last_number: Mapped[int]
