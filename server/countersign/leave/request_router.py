from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.core.pagination import Page, PageDependency
from countersign.core.search import SearchTextQuery
from countersign.delegations.dependencies import ResolverDependency
from countersign.delegations.resolution import ApproverResolver
from countersign.leave import decisions, lists, withdrawal
from countersign.leave.absences import load_request_calendar
from countersign.leave.models import LeaveRequest
from countersign.leave.permissions import get_visible_leave_request
from countersign.leave.responses import load_leave_detail
from countersign.leave.schemas import (
    LeaveCalendar,
    LeaveDecision,
    LeaveRequestDetail,
    LeaveRequestSummary,
    LeaveScope,
    LeaveStatusFilter,
    LeaveSubmission,
    WithdrawalSubmission,
)
from countersign.leave.submission import submit_leave_request
from countersign.users.models import User

router = APIRouter(prefix="/leave/requests")


async def commit_with_detail(
    session: AsyncSession, user: User, request: LeaveRequest, resolver: ApproverResolver
) -> LeaveRequestDetail:
    detail = await load_leave_detail(session, user, request, resolver)
    await session.commit()
    return detail


@router.get("")
async def list_leave_requests(
    session: SessionDependency,
    user: CurrentUser,
    page: PageDependency,
    scope: LeaveScope = LeaveScope.OWN,
    status: LeaveStatusFilter | None = None,
    search_text: SearchTextQuery = "",
) -> Page[LeaveRequestSummary]:
    return await lists.list_leave_requests(
        session, user, page, scope=scope, status=status, search_text=search_text
    )


@router.post("")
async def create_leave_request(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, submission: LeaveSubmission
) -> LeaveRequestDetail:
    request = await submit_leave_request(session, user, submission, resolver)
    return await commit_with_detail(session, user, request, resolver)


@router.get("/{request_id}")
async def get_leave_request(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, request_id: UUID
) -> LeaveRequestDetail:
    request = await get_visible_leave_request(session, user, request_id, resolver)
    return await load_leave_detail(session, user, request, resolver)


@router.get("/{request_id}/calendar")
async def get_leave_request_calendar(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, request_id: UUID
) -> LeaveCalendar:
    request = await get_visible_leave_request(session, user, request_id, resolver)
    return await load_request_calendar(session, user, request)


@router.post("/{request_id}/act")
async def decide_leave_request(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    request_id: UUID,
    decision: LeaveDecision,
) -> LeaveRequestDetail:
    request = await decisions.decide_leave_request(session, user, request_id, decision, resolver)
    return await commit_with_detail(session, user, request, resolver)


@router.post("/{request_id}/cancel")
async def cancel_leave_request(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, request_id: UUID
) -> LeaveRequestDetail:
    request = await decisions.cancel_leave_request(session, user, request_id, resolver)
    return await commit_with_detail(session, user, request, resolver)


@router.post("/{request_id}/withdrawal")
async def request_leave_withdrawal(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    request_id: UUID,
    submission: WithdrawalSubmission,
) -> LeaveRequestDetail:
    request = await withdrawal.request_withdrawal(session, user, request_id, submission, resolver)
    return await commit_with_detail(session, user, request, resolver)


@router.post("/{request_id}/withdrawal/cancel")
async def cancel_leave_withdrawal(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency, request_id: UUID
) -> LeaveRequestDetail:
    request = await withdrawal.cancel_withdrawal(session, user, request_id, resolver)
    return await commit_with_detail(session, user, request, resolver)


@router.post("/{request_id}/withdrawal/act")
async def decide_leave_withdrawal(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    request_id: UUID,
    decision: LeaveDecision,
) -> LeaveRequestDetail:
    request = await withdrawal.decide_withdrawal(session, user, request_id, decision, resolver)
    return await commit_with_detail(session, user, request, resolver)
