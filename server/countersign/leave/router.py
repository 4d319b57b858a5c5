from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from countersign.auth.dependencies import CurrentUser
from countersign.core.clock import get_today
from countersign.core.database import SessionDependency
from countersign.core.dates import MAX_YEAR, MIN_YEAR, CalendarDate
from countersign.leave import balances, queries, request_router
from countersign.leave.absences import load_calendar
from countersign.leave.delegates import load_delegate_offer
from countersign.leave.preview import count_leave
from countersign.leave.schemas import (
    BalanceSummary,
    DelegateOffer,
    HolidaySummary,
    LeaveCalendar,
    LeaveOverview,
    LeavePeriod,
    LeavePreview,
    LeaveScope,
    LeaveTypeSummary,
)

router = APIRouter(tags=["leave"])
router.include_router(request_router.router)

YearQuery = Annotated[int | None, Query(ge=MIN_YEAR, le=MAX_YEAR, description="Defaults to the current year")]


@router.get("/leave/overview")
async def get_leave_overview(session: SessionDependency, user: CurrentUser) -> LeaveOverview:
    today = get_today(user.organization.time_zone)
    return LeaveOverview(
        balances=await balances.list_balances(session, user, [today.year]),
        next_holiday=await queries.find_next_holiday(session, user.organization_id, today),
    )


@router.get("/leave/types")
async def list_leave_types(session: SessionDependency, user: CurrentUser) -> list[LeaveTypeSummary]:
    leave_types = await queries.list_leave_types(session, user.organization_id)
    return [LeaveTypeSummary.model_validate(leave_type) for leave_type in leave_types]


@router.get("/leave/balances")
async def list_leave_balances(
    session: SessionDependency, user: CurrentUser, year: YearQuery = None
) -> list[BalanceSummary]:
    return await balances.list_balances(session, user, [year or get_today(user.organization.time_zone).year])


@router.get("/holidays")
async def list_holidays(
    session: SessionDependency, user: CurrentUser, year: YearQuery = None
) -> list[HolidaySummary]:
    year = year or get_today(user.organization.time_zone).year
    return await queries.list_holidays(
        session, user.organization_id, start=date(year, 1, 1), end=date(year, 12, 31)
    )


@router.get("/leave/calendar")
async def get_leave_calendar(
    session: SessionDependency,
    user: CurrentUser,
    start: CalendarDate,
    end: CalendarDate,
    scope: LeaveScope = LeaveScope.TEAM,
) -> LeaveCalendar:
    return await load_calendar(session, user, scope, start=start, end=end)


@router.get("/leave/delegate-offer")
async def get_delegate_offer(session: SessionDependency, user: CurrentUser) -> DelegateOffer:
    return await load_delegate_offer(session, user)


@router.post("/leave/preview")
async def preview_leave(session: SessionDependency, user: CurrentUser, period: LeavePeriod) -> LeavePreview:
    return (await count_leave(session, user, period)).preview
