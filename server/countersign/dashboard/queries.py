"""Each tile counts with the query of the list that it opens."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_today
from countersign.core.pagination import PageParameters
from countersign.dashboard.schemas import Dashboard
from countersign.delegations.resolution import ApproverResolver
from countersign.flows.lists import FlowFilters, FlowScope, count_flows, list_flow_ids
from countersign.flows.models import FlowStatus
from countersign.flows.summaries import load_flow_summaries
from countersign.inbox.queries import count_inbox_entries, list_inbox_entries
from countersign.leave.balances import list_balances
from countersign.leave.permissions import get_waiting_parameters
from countersign.users.models import User

COMPLETED_DAY_COUNT = 30
IN_PROGRESS_FLOW_COUNT = 3
PENDING_FILTERS = FlowFilters(scope=FlowScope.OWN, statuses=[FlowStatus.PENDING])


async def load_dashboard(session: AsyncSession, user: User, resolver: ApproverResolver) -> Dashboard:
    today = get_today(user.organization.time_zone)
    start_date = today - timedelta(days=COMPLETED_DAY_COUNT - 1)
    completed_filters = FlowFilters(
        scope=FlowScope.OWN, statuses=[FlowStatus.COMPLETED], start_date=start_date
    )

    inbox_parameters = get_waiting_parameters(user, resolver)
    inbox_counts = await count_inbox_entries(session, inbox_parameters)
    oldest_inbox_entry = None
    if inbox_counts.flow or inbox_counts.leave:
        oldest_entries = await list_inbox_entries(session, inbox_parameters, PageParameters(limit=1))
        oldest_inbox_entry = next(iter(oldest_entries.items), None)

    pending_ids = await list_flow_ids(
        session, user, PENDING_FILTERS, PageParameters(limit=IN_PROGRESS_FLOW_COUNT)
    )
    pending_flow_count = len(pending_ids.items)
    if pending_ids.next_cursor:
        pending_flow_count = await count_flows(session, user, PENDING_FILTERS)

    balances = await list_balances(session, user, [today.year])
    return Dashboard(
        inbox_counts=inbox_counts,
        oldest_inbox_entry=oldest_inbox_entry,
        pending_flow_count=pending_flow_count,
        completed_flow_count=await count_flows(session, user, completed_filters),
        completed_start_date=start_date,
        leave_balance=next(iter(balances), None),
        flows_in_progress=await load_flow_summaries(session, user, pending_ids.items, resolver),
    )
