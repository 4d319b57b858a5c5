from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.pagination import Page, PageParameters, build_page, decode_cursor
from countersign.core.search import contains_search_text
from countersign.delegations.resolution import load_approver_resolver
from countersign.leave.models import LeaveRequest, LeaveStatus, LeaveType
from countersign.leave.queries import SELECT_REQUESTS
from countersign.leave.responses import build_leave_summary
from countersign.leave.schemas import LeaveRequestSummary, LeaveScope, LeaveStatusFilter
from countersign.users.models import User

DATE_CURSOR: TypeAdapter[tuple[date, UUID]] = TypeAdapter(tuple[date, UUID])
LATEST_FIRST = (LeaveRequest.start_date.desc(), LeaveRequest.id.desc())


def build_status_condition(status: LeaveStatusFilter) -> ColumnElement[bool]:
    if status is LeaveStatusFilter.PENDING:
        return LeaveRequest.waiting_since.is_not(None)
    if status is LeaveStatusFilter.FINISHED:
        return LeaveRequest.waiting_since.is_(None)
    return and_(LeaveRequest.waiting_since.is_(None), LeaveRequest.status == LeaveStatus(status))


def build_leave_search_condition(user: User, search_text: str) -> ColumnElement[bool]:
    """Match the requester's or the leave type's name."""
    matching_type_ids = select(LeaveType.id).where(
        LeaveType.organization_id == user.organization_id, contains_search_text(LeaveType.name, search_text)
    )
    matching_user_ids = select(User.id).where(
        User.organization_id == user.organization_id, contains_search_text(User.name, search_text)
    )
    return or_(
        LeaveRequest.leave_type_id.in_(matching_type_ids),
        LeaveRequest.user_id.in_(matching_user_ids.correlate(None)),
    )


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
    query = select(LeaveRequest.id).where(LeaveRequest.organization_id == user.organization_id)
    if scope is LeaveScope.OWN:
        query = query.where(LeaveRequest.user_id == user.id)
    else:
        query = query.join(User, User.id == LeaveRequest.user_id).where(User.manager_id == user.id)
    if status:
        query = query.where(build_status_condition(status))
    if search_text.strip():
        query = query.where(build_leave_search_condition(user, search_text))
    if page.cursor:
        sort_key = tuple_(LeaveRequest.start_date, LeaveRequest.id)
        query = query.where(sort_key < decode_cursor(page.cursor, DATE_CURSOR))

    # The subquery sorts narrow rows, and only the page's rows are joined.
    page_ids = query.order_by(*LATEST_FIRST).limit(page.row_limit).correlate(None)
    requests = await session.scalars(
        SELECT_REQUESTS.where(LeaveRequest.id.in_(page_ids)).order_by(*LATEST_FIRST)
    )
    resolver = await load_approver_resolver(session, user.organization)
    return build_page(
        requests.all(),
        page,
        build_item=lambda request: build_leave_summary(request, resolver),
        get_sort_key=lambda request: (request.start_date, request.id),
    )
