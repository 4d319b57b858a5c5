"""The steps and leave requests that await one user's decision, oldest first."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, false, func, literal, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.pagination import TIME_CURSOR, Page, PageParameters, build_page, decode_cursor
from countersign.delegations.resolution import ApproverResolver
from countersign.flows.models import Flow
from countersign.flows.search import build_search_condition, use_custom_plans
from countersign.flows.summaries import load_flow_summaries
from countersign.inbox.schemas import (
    FlowInboxItem,
    InboxCounts,
    InboxEntry,
    InboxItem,
    InboxKind,
    InboxPage,
    LeaveInboxItem,
)
from countersign.leave.lists import build_leave_search_condition
from countersign.leave.permissions import build_waiting_query
from countersign.leave.queries import list_requests_by_ids
from countersign.leave.responses import build_leave_summary
from countersign.users.models import User

# Per kind, the query that selects (id, waiting_since).
InboxQueries = dict[InboxKind, Select[UUID, datetime | None]]


@dataclass(frozen=True)
class InboxFilters:
    kind: InboxKind | None = None
    form_id: UUID | None = None
    search_text: str = ""


def build_inbox_queries(user: User, resolver: ApproverResolver, filters: InboxFilters) -> InboxQueries:
    flows = select(Flow.id, Flow.assigned_at.label("waiting_since")).where(
        resolver.build_approver_condition(
            user.id, assignee_column=Flow.assignee_id, initiator_column=Flow.initiator_id
        )
    )
    leave_requests = build_waiting_query(user, resolver)
    if filters.form_id:
        flows = flows.where(Flow.form_id == filters.form_id)
        leave_requests = leave_requests.where(false())
    if filters.search_text:
        flows = flows.where(build_search_condition(filters.search_text))
        leave_requests = leave_requests.where(build_leave_search_condition(user, filters.search_text))
    return {InboxKind.FLOW: flows, InboxKind.LEAVE: leave_requests}


async def count_inbox_entries(session: AsyncSession, queries: InboxQueries) -> InboxCounts:
    counts = [
        query.with_only_columns(func.count(), maintain_column_froms=True).label(kind.value)
        for kind, query in queries.items()
    ]
    return InboxCounts.model_validate((await session.execute(select(*counts))).one())


async def list_inbox_entries(
    session: AsyncSession, queries: InboxQueries, page: PageParameters
) -> Page[InboxEntry]:
    kind_pages = []
    for kind, query in queries.items():
        entry_id, waiting_since = query.selected_columns
        kind_page = query.add_columns(literal(kind.value).label("kind")).order_by(waiting_since, entry_id)
        if page.cursor:
            kind_page = kind_page.where(
                tuple_(waiting_since, entry_id) > decode_cursor(page.cursor, TIME_CURSOR)
            )
        kind_pages.append(kind_page.limit(page.row_limit))

    rows = await session.execute(union_all(*kind_pages))
    return build_page(
        sorted(rows, key=lambda row: (row.waiting_since, row.id)),
        page,
        build_item=InboxEntry.model_validate,
        get_sort_key=lambda row: (row.waiting_since, row.id),
    )


async def load_inbox_items(
    session: AsyncSession, user: User, resolver: ApproverResolver, entries: list[InboxEntry]
) -> list[InboxItem]:
    """An entry that was decided since it was listed may be left out."""
    flow_ids = [entry.id for entry in entries if entry.kind is InboxKind.FLOW]
    leave_ids = [entry.id for entry in entries if entry.kind is InboxKind.LEAVE]
    flows = {flow.id: flow for flow in await load_flow_summaries(session, user, resolver, flow_ids)}
    leave_requests = {request.id: request for request in await list_requests_by_ids(session, leave_ids)}

    items: list[InboxItem] = []
    for entry in entries:
        if entry.kind is InboxKind.LEAVE:
            leave = build_leave_summary(leave_requests[entry.id], resolver)
            items.append(LeaveInboxItem(id=entry.id, waiting_since=entry.waiting_since, leave=leave))
        elif entry.id in flows:
            items.append(FlowInboxItem(id=entry.id, waiting_since=entry.waiting_since, flow=flows[entry.id]))
    return items


async def load_inbox_page(
    session: AsyncSession, user: User, resolver: ApproverResolver, filters: InboxFilters, page: PageParameters
) -> InboxPage:
    if filters.search_text:
        await use_custom_plans(session)
    queries = build_inbox_queries(user, resolver, filters)
    listed_queries = {filters.kind: queries[filters.kind]} if filters.kind else queries
    entry_page = await list_inbox_entries(session, listed_queries, page)
    return InboxPage(
        items=await load_inbox_items(session, user, resolver, entry_page.items),
        next_cursor=entry_page.next_cursor,
    )
