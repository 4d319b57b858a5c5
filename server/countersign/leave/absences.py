"""Who is away. Anyone but the requester and their manager learns only the dates of approved leave."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.dates import check_date_range
from countersign.leave.models import LeaveRequest, LeaveStatus, LeaveType
from countersign.leave.queries import IS_ACTIVE_IN_RANGE, list_holidays
from countersign.leave.schemas import Absence, AbsenceRequest, LeaveCalendar, LeaveScope
from countersign.users.models import User
from countersign.users.schemas import UserSummary

CAN_VIEW_REQUEST = or_(User.id == bindparam("viewer_id"), User.manager_id == bindparam("viewer_id"))

SELECT_ABSENCES = (
    select(
        LeaveRequest.id,
        LeaveRequest.user_id,
        User.name.label("user_name"),
        LeaveRequest.start_date,
        LeaveRequest.end_date,
        LeaveRequest.half_day,
        LeaveRequest.working_dates,
        LeaveRequest.status,
        LeaveType.name.label("leave_type_name"),
        CAN_VIEW_REQUEST.label("can_view_request"),
    )
    .join(LeaveRequest.requester)
    .join(LeaveRequest.leave_type)
    .where(
        LeaveRequest.organization_id == bindparam("organization_id"),
        or_(User.id == bindparam("member_id"), User.manager_id.in_(bindparam("manager_ids"))),
        User.is_active,
        IS_ACTIVE_IN_RANGE,
        or_(LeaveRequest.status == LeaveStatus.APPROVED, CAN_VIEW_REQUEST),
    )
    .order_by(LeaveRequest.start_date, User.search_name, LeaveRequest.id)
)


async def load_calendar(
    session: AsyncSession, viewer: User, scope: LeaveScope, *, start: date, end: date
) -> LeaveCalendar:
    """The team scope covers the viewer, their direct reports and the colleagues with the same manager."""
    check_date_range(start=start, end=end)
    manager_ids = [viewer.id, viewer.manager_id] if scope is LeaveScope.TEAM else []
    return await load_absences(session, viewer, viewer, manager_ids, start=start, end=end)


async def load_request_calendar(session: AsyncSession, viewer: User, request: LeaveRequest) -> LeaveCalendar:
    """Cover the requester and the colleagues with the same manager, on the request's dates."""
    requester = request.requester
    return await load_absences(
        session, viewer, requester, [requester.manager_id], start=request.start_date, end=request.end_date
    )


async def load_absences(
    session: AsyncSession,
    viewer: User,
    member: User,
    manager_ids: list[UUID | None],
    *,
    start: date,
    end: date,
) -> LeaveCalendar:
    """Load the absences of member and of the direct reports of manager_ids."""
    parameters = {
        "organization_id": viewer.organization_id,
        "viewer_id": viewer.id,
        "member_id": member.id,
        "manager_ids": manager_ids,
        "start": start,
        "end": end,
    }
    absences = [
        Absence(
            user=UserSummary(id=row.user_id, name=row.user_name),
            start=row.start_date,
            end=row.end_date,
            half_day=row.half_day,
            working_dates=[day for day in row.working_dates if start <= day <= end],
            request=AbsenceRequest.model_validate(row) if row.can_view_request else None,
        )
        for row in await session.execute(SELECT_ABSENCES, parameters)
    ]
    return LeaveCalendar(
        weekend_days=viewer.organization.weekend_days,
        holidays=await list_holidays(session, viewer.organization_id, start=start, end=end),
        absences=absences,
    )
