from datetime import date
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.pagination import Page, PageParameters, build_page, decode_cursor
from countersign.core.search import contains_search_text, matches_search_column, use_custom_plans
from countersign.delegations.resolution import load_approver_resolver
from countersign.leave.models import LeaveRequest, LeaveStatus, LeaveType
from countersign.leave.queries import SELECT_REQUESTS
from countersign.leave.responses import build_leave_summary
from countersign.leave.schemas import LeaveRequestSummary, LeaveScope, LeaveStatusFilter
from countersign.users.models import User

DATE_CURSOR: TypeAdapter[tuple[date, UUID]] = TypeAdapter(tuple[date, UUID])
LATEST_FIRST = (LeaveRequest.start_date.desc(), LeaveRequest.id.desc())
CURSOR_PARAMETERS = tuple_(bindparam("cursor_date", type_=Date), bindparam("cursor_id", type_=Uuid))
ORGANIZATION_ID = bindparam("organization_id", type_=Uuid)
SEARCH_TEXT = bindparam("search_text", type_=Text)

MATCHING_TYPE_IDS = select(LeaveType.id).where(
    LeaveType.organization_id == ORGANIZATION_ID, contains_search_text(LeaveType.name, SEARCH_TEXT)
)
# For a statement that joins the requester's User.
MATCHES_LEAVE_SEARCH = or_(
    LeaveRequest.leave_type_id.in_(MATCHING_TYPE_IDS), matches_search_column(User.search_name, SEARCH_TEXT)
)


def build_status_condition(status: LeaveStatusFilter) -> ColumnElement[bool]:
    if status is LeaveStatusFilter.PENDING:
        return LeaveRequest.waiting_since.is_not(None)
    if status is LeaveStatusFilter.FINISHED:
        return LeaveRequest.waiting_since.is_(None)
    return and_(LeaveRequest.waiting_since.is_(None), LeaveRequest.status == LeaveStatus(status))


@cache
def build_page_statement(
    scope: LeaveScope, status: LeaveStatusFilter | None, parameter_names: frozenset[str]
) -> Select[LeaveRequest]:
    scope_column = User.id if scope is LeaveScope.OWN else User.manager_id
    query = select(LeaveRequest.id).join(LeaveRequest.requester).where(scope_column == bindparam("user_id"))
    if status is LeaveStatusFilter.PENDING:
        # The index of waiting requests starts with this column.
        query = query.where(LeaveRequest.organization_id == ORGANIZATION_ID)
    if status:
        query = query.where(build_status_condition(status))
    if "search_text" in parameter_names:
        query = query.where(MATCHES_LEAVE_SEARCH)
    if "cursor_id" in parameter_names:
        query = query.where(tuple_(LeaveRequest.start_date, LeaveRequest.id) < CURSOR_PARAMETERS)

    # The subquery sorts narrow rows, and only the page's rows are joined.
    page_ids = query.order_by(*LATEST_FIRST).limit(bindparam("row_limit")).correlate(None)
    return SELECT_REQUESTS.where(
        LeaveRequest.id == any_(func.array(page_ids.scalar_subquery())),
        LeaveRequest.organization_id == ORGANIZATION_ID,
    ).order_by(*LATEST_FIRST)


async def list_leave_requests(
    session: AsyncSession,
    user: User,
    page: PageParameters,
    *,
    scope: LeaveScope,
    status: LeaveStatusFilter | None,
    search_text: str,
) -> Page[LeaveRequestSummary]:
    """Return the user's own requests or those of their direct reports, latest start date first."""
    parameters = {"organization_id": user.organization_id, "user_id": user.id, "row_limit": page.row_limit}
    if search_text.strip():
        parameters["search_text"] = search_text
        await use_custom_plans(session)
    if page.cursor:
        parameters["cursor_date"], parameters["cursor_id"] = decode_cursor(page.cursor, DATE_CURSOR)

    statement = build_page_statement(scope, status, frozenset(parameters))
    requests = (await session.scalars(statement, parameters)).all()
    resolver = None
    if manager_ids := [request.requester.manager_id for request in requests if request.waiting_since]:
        resolver = await load_approver_resolver(session, user.organization, assignee_ids=manager_ids)
    return build_page(
        requests,
        page,
        build_item=lambda request: build_leave_summary(request, resolver),
        get_sort_key=lambda request: (request.start_date, request.id),
    )
