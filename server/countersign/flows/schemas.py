from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from countersign.attachments.schemas import AttachmentSummary
from countersign.core.schemas import ApiModel, CommentText, DecimalString
from countersign.flows.models import FlowStatus, RoutingReason, SkipReason, StepStatus
from countersign.forms.fields import FormField, FormValues
from countersign.forms.schemas import FormIcon
from countersign.users.schemas import UserSummary

MAX_FORM_VERSION = 2**31 - 1


class StepAction(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"


class SaveDraftRequest(ApiModel):
    form_id: UUID
    form_version: int | None = Field(
        default=None, ge=1, le=MAX_FORM_VERSION, description="The version filled in. Default: the newest."
    )
    base_revision: int | None = Field(
        default=None,
        ge=0,
        description="The revision that values are based on, or 0 for a new draft. If another device has "
        "saved different values since, the answer is 409 draft_changed. Default: replace any revision.",
    )
    values: FormValues


class RoutePreviewRequest(ApiModel):
    form_id: UUID
    values: FormValues


class StepDecisionRequest(ApiModel):
    action: StepAction
    comment: CommentText | None = None


class ReassignStepRequest(ApiModel):
    approver_id: UUID
    comment: CommentText


class CopyFlowRequest(ApiModel):
    id: UUID = Field(description="The id of the new draft.")


class RouteStep(ApiModel):
    position: int = Field(description="Starts at 1.")
    approver: UserSummary | None = Field(description="Who decided, or would today. Null for no_manager.")
    on_behalf_of: UserSummary | None = Field(description="The assignee, if approver is their delegate.")
    routing_reason: RoutingReason | None
    replaced_approver: UserSummary | None = Field(description="The user that routingReason is about.")
    skip_reason: SkipReason | None
    threshold: DecimalString | None = Field(description="The step applies only above this amount.")


class RoutePreview(ApiModel):
    steps: list[RouteStep]
    has_approver: bool = Field(description="If false, steps is empty and submit answers no_approver.")


class Reassignment(ApiModel):
    actor: UserSummary
    from_user: UserSummary
    to_user: UserSummary
    is_by_administrator: bool
    comment: str | None
    created_at: datetime


class TimelineStep(RouteStep):
    id: UUID
    status: StepStatus
    comment: str | None
    assigned_at: datetime | None
    acted_at: datetime | None
    reassignments: list[Reassignment]


class CurrentStep(ApiModel):
    id: UUID
    position: int = Field(description="Starts at 1, and counts skipped steps.")
    approver: UserSummary
    on_behalf_of: UserSummary | None
    assigned_at: datetime


class FlowSummary(ApiModel):
    id: UUID
    number: int | None = Field(description="Null for a draft.")
    status: FlowStatus
    form_id: UUID
    form_name: str
    form_icon: FormIcon
    title: str | None
    total_amount: DecimalString | None
    initiator: UserSummary
    step_statuses: list[StepStatus]
    current_step: CurrentStep | None
    can_decide: bool = Field(description="The viewer may approve, decline or reassign currentStep.")
    updated_at: datetime = Field(description="When the draft was saved, or the status last changed.")
    submitted_at: datetime | None
    finished_at: datetime | None


class FlowReference(ApiModel):
    id: UUID
    number: int
    can_open: bool


class FlowDetail(FlowSummary):
    organization_name: str
    initiator_email: str
    form_version: int
    fields: list[FormField]
    values: FormValues
    revision: int = Field(description="Increases with each change of a draft's values.")
    attachments: list[AttachmentSummary]
    steps: list[TimelineStep]
    source_flow: FlowReference | None = Field(description="The flow that this one is a copy of.")
    reminded_at: datetime | None
    can_cancel: bool
    can_remind: bool
    can_copy: bool
