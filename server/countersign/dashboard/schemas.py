from datetime import date

from pydantic import Field

from countersign.core.schemas import ApiModel
from countersign.flows.schemas import FlowSummary
from countersign.inbox.schemas import InboxCounts, InboxEntry
from countersign.leave.schemas import BalanceSummary


class Dashboard(ApiModel):
    inbox_counts: InboxCounts
    oldest_inbox_entry: InboxEntry | None
    pending_flow_count: int
    completed_flow_count: int
    completed_start_date: date = Field(description="The startDate that lists the counted completed flows.")
    leave_balance: BalanceSummary | None = Field(description="Of the first leave type, in the current year.")
    flows_in_progress: list[FlowSummary]
