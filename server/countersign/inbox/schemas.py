from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from countersign.core.schemas import ApiModel
from countersign.flows.schemas import FlowSummary
from countersign.leave.schemas import LeaveRequestSummary


class InboxKind(StrEnum):
    FLOW = "flow"
    LEAVE = "leave"


class InboxEntry(ApiModel):
    kind: InboxKind
    id: UUID = Field(description="The id of the flow or the leave request.")
    waiting_since: datetime


class FlowInboxItem(ApiModel):
    kind: Literal["flow"] = "flow"
    id: UUID
    waiting_since: datetime
    flow: FlowSummary


class LeaveInboxItem(ApiModel):
    kind: Literal["leave"] = "leave"
    id: UUID
    waiting_since: datetime
    leave: LeaveRequestSummary


InboxItem = Annotated[FlowInboxItem | LeaveInboxItem, Field(discriminator="kind")]


class InboxCounts(ApiModel):
    flow: int
    leave: int


class InboxPage(ApiModel):
    items: list[InboxItem]
    next_cursor: str | None
