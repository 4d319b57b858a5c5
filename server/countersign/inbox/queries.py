"""The steps and leave requests that await one user's decision, oldest first."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, bindparam, false, func, literal, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.pagination import (
    TIME_CURSOR,
    TIME_CURSOR_PARAMETERS,
    Page,
    PageParameters,
    build_page,
    decode_cursor,
)
from countersign.core.search import matches_search_column, use_custom_plans
from countersign.delegations.resolution import ApproverResolver, build_scope_condition
from countersign.flows.models import Flow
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
from countersign.leave.lists import MATCHES_LEAVE_SEARCH, SEARCH_TEXT
from countersign.leave.permissions import build_waiting_query, get_waiting_parameters
from countersign.leave.queries import list_requests_by_ids
from countersign.leave.responses import build_leave_summary
from countersign.users.models import User

Parameters = dict[str, object]


@dataclass(frozen=True)
class InboxFilters:
    kind: InboxKind | None = None
    form_id: UUID | None = None
    search_text: str = ""


def build_inbox_queries(parameter_names: Collection[str]) -> dict[InboxKind, Select[UUID, datetime | None]]:
    """Per kind, select (id, waiting_since). The parameters are get_waiting_parameters and the filters."""
    flows = select(Flow.id, Flow.assigned_at.label("waiting_since")).where(
        build_scope_condition(
            parameter_names, assignee_column=Flow.assignee_id, initiator_column=Flow.initiator_id
        )
    )
    leave_requests = build_waiting_query(parameter_names)
    if "form_id" in parameter_names:
        flows = flows.where(Flow.form_id == bindparam("form_id"))
        leave_requests = leave_requests.where(false())
    if "search_text" in parameter_names:
        # The search index covers every flow, so it is slower than reading a whole inbox.
        flows = flows.where(matches_search_column(Flow.search_text, SEARCH_TEXT, allows_index=False))
        leave_requests = leave_requests.where(MATCHES_LEAVE_SEARCH)
    return {InboxKind.FLOW: flows, InboxKind.LEAVE: leave_requests}


@cache
def build_count_statement(parameter_names: frozenset[str]) -> Executable:
    counts = [
        query.with_only_columns(func.count(), maintain_column_froms=True).label(kind.value)
        for kind, query in build_inbox_queries(parameter_names).items()
    ]
    return select(*counts)


@cache
def build_page_statement(listed_kind: InboxKind | None, parameter_names: frozenset[str]) -> Executable:
    """Select a page of each kind, or only of listed_kind."""
    queries = build_inbox_queries(parameter_names)
    kind_pages = []
    for kind in [listed_kind] if listed_kind else InboxKind:
        entry_id, waiting_since = queries[kind].selected_columns
        kind_page = queries[kind].add_columns(literal(kind.value).label("kind"))
        if "cursor_id" in parameter_names:
            kind_page = kind_page.where(tuple_(waiting_since, entry_id) > TIME_CURSOR_PARAMETERS)
        kind_pages.append(kind_page.order_by(waiting_since, entry_id).limit(bindparam("row_limit")))
    return union_all(*kind_pages)


async def count_inbox_entries(session: AsyncSession, parameters: Parameters) -> InboxCounts:
    result = await session.execute(build_count_statement(frozenset(parameters)), parameters)
    return InboxCounts.model_validate(result.one())


async def list_inbox_entries(
    session: AsyncSession, parameters: Parameters, page: PageParameters, kind: InboxKind | None = None
) -> Page[InboxEntry]:
    parameters = parameters | {"row_limit": page.row_limit}
    if page.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(page.cursor, TIME_CURSOR)
    rows = await session.execute(build_page_statement(kind, frozenset(parameters)), parameters)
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
    flows = {flow.id: flow for flow in await load_flow_summaries(session, user, flow_ids, resolver)}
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
    parameters = get_waiting_parameters(user, resolver)
    if filters.form_id:
        parameters["form_id"] = filters.form_id
    if filters.search_text:
        parameters["search_text"] = filters.search_text
        await use_custom_plans(session)
    entry_page = await list_inbox_entries(session, parameters, page, filters.kind)
    return InboxPage(
        items=await load_inbox_items(session, user, resolver, entry_page.items),
        next_cursor=entry_page.next_cursor,
    )
