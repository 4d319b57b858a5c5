"""Flow lists, newest first. A page reads its ids from one index range, whatever the size of the list."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, Select, Text, Uuid, any_, bindparam, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.pagination import (
    TIME_CURSOR,
    TIME_CURSOR_PARAMETERS,
    Page,
    PageParameters,
    build_page,
    decode_cursor,
)
from countersign.core.search import has_trigram, matches_search_column, use_custom_plans
from countersign.flows.models import Flow, FlowHistoryEntry, FlowStatus
from countersign.flows.schemas import FlowSummary
from countersign.flows.summaries import load_flow_summaries
from countersign.users.models import User


class FlowScope(StrEnum):
    OWN = "own"
    HISTORY = "history"
    TEAM = "team"


@dataclass(frozen=True)
class FlowFilters:
    """The dates are inclusive, in the organization's time zone, and apply to Flow.updated_at."""

    scope: FlowScope
    statuses: Collection[FlowStatus] = ()
    form_id: UUID | None = None
    start_date: date | None = None
    end_date: date | None = None
    search_text: str = ""


STATUSES = bindparam("statuses", type_=ARRAY(Text))

# The user, flow id, sort time and form id columns of each scope's index.
SCOPE_COLUMNS = {
    FlowScope.OWN: (Flow.initiator_id, Flow.id, Flow.updated_at, Flow.form_id),
    FlowScope.TEAM: (Flow.initiator_manager_id, Flow.id, Flow.updated_at, Flow.form_id),
    FlowScope.HISTORY: (
        FlowHistoryEntry.user_id,
        FlowHistoryEntry.flow_id,
        FlowHistoryEntry.finished_at,
        FlowHistoryEntry.form_id,
    ),
}


def get_filter_parameters(user: User, filters: FlowFilters) -> dict[str, object]:
    """Return the bind parameters of the filters that are set."""
    time_zone = ZoneInfo(user.organization.time_zone)
    parameters = {
        "user_id": user.id,
        "statuses": sorted(set(filters.statuses or FlowStatus)),
        "form_id": filters.form_id,
        "start_time": filters.start_date and datetime.combine(filters.start_date, time.min, time_zone),
        "end_time": filters.end_date and datetime.combine(filters.end_date, time.max, time_zone),
        "search_text": filters.search_text.strip(),
    }
    return {name: value for name, value in parameters.items() if value}


def select_matching_ids(
    scope: FlowScope, parameter_names: frozenset[str], *, uses_search_index: bool = False
) -> Select[UUID, datetime]:
    """Select (id, sort_time) with the condition of each parameter, except that of the statuses."""
    user_id, flow_id, sort_time, form_id = SCOPE_COLUMNS[scope]
    conditions = {
        "user_id": user_id == bindparam("user_id"),
        "form_id": form_id == bindparam("form_id"),
        "start_time": sort_time >= bindparam("start_time"),
        "end_time": sort_time <= bindparam("end_time"),
        "search_text": matches_search_column(
            Flow.search_text, bindparam("search_text", type_=Text), allows_index=uses_search_index
        ),
        "cursor_id": tuple_(sort_time, flow_id) < TIME_CURSOR_PARAMETERS,
    }
    statement = select(flow_id.label("id"), sort_time.label("sort_time"))
    if scope is FlowScope.HISTORY and "search_text" in parameter_names:
        statement = statement.join_from(FlowHistoryEntry, Flow)
    if scope is FlowScope.HISTORY and uses_search_index:
        # The join implies this condition, but only the condition can use the search index.
        is_in_history = Flow.history_user_ids.contains(array([bindparam("user_id", type_=Uuid)]))
        statement = statement.where(is_in_history)
    return statement.where(*(conditions[name] for name in conditions if name in parameter_names))


def build_status_condition(scope: FlowScope) -> ColumnElement[bool]:
    status = FlowHistoryEntry.status if scope is FlowScope.HISTORY else Flow.status
    return status == any_(STATUSES)


def limit_to_newest(statement: Select[UUID, datetime]) -> Select[UUID, datetime]:
    flow_id, sort_time = statement.selected_columns
    return statement.order_by(sort_time.desc(), flow_id.desc()).limit(bindparam("row_limit"))


@cache
def build_page_statement(
    scope: FlowScope, parameter_names: frozenset[str], *, uses_search_index: bool
) -> Select[UUID, datetime]:
    matching_ids = select_matching_ids(scope, parameter_names, uses_search_index=uses_search_index)
    if scope is FlowScope.HISTORY or uses_search_index:
        return limit_to_newest(matching_ids.where(build_status_condition(scope)))
    # The index is sorted only within one status, so this reads a page per status and merges them.
    statuses = func.unnest(STATUSES).table_valued("status").render_derived()
    status_page = limit_to_newest(matching_ids.where(Flow.status == statuses.c.status)).lateral()
    return limit_to_newest(
        select(status_page.c.id, status_page.c.sort_time).join_from(statuses, status_page, true())
    )


@cache
def build_count_statement(scope: FlowScope, parameter_names: frozenset[str]) -> Select[int]:
    matching_ids = select_matching_ids(scope, parameter_names).where(build_status_condition(scope))
    return select(func.count()).select_from(matching_ids.subquery())


async def count_flows(session: AsyncSession, user: User, filters: FlowFilters) -> int:
    parameters = get_filter_parameters(user, filters)
    result = await session.execute(build_count_statement(filters.scope, frozenset(parameters)), parameters)
    return result.scalar_one()


async def list_flow_ids(
    session: AsyncSession, user: User, filters: FlowFilters, page: PageParameters
) -> Page[UUID]:
    parameters = get_filter_parameters(user, filters) | {"row_limit": page.row_limit}
    if page.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(page.cursor, TIME_CURSOR)
    if "search_text" in parameters:
        await use_custom_plans(session)
    uses_search_index = has_trigram(filters.search_text)
    statement = build_page_statement(
        filters.scope, frozenset(parameters), uses_search_index=uses_search_index
    )
    rows = await session.execute(statement, parameters)
    return build_page(
        rows.all(), page, build_item=lambda row: row.id, get_sort_key=lambda row: (row.sort_time, row.id)
    )


async def load_flow_page(
    session: AsyncSession, user: User, filters: FlowFilters, page: PageParameters
) -> Page[FlowSummary]:
    id_page = await list_flow_ids(session, user, filters, page)
    summaries = await load_flow_summaries(session, user, id_page.items)
    return Page(items=summaries, next_cursor=id_page.next_cursor)
