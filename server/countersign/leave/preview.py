from dataclasses import dataclass
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.dates import check_date_range, list_dates
from countersign.leave.balances import list_type_balances
from countersign.leave.counting import count_days, count_days_by_year, list_working_dates
from countersign.leave.errors import HalfDayNotAllowedError, NoWorkingDaysError, UnknownLeaveTypeError
from countersign.leave.models import LeaveRequest, LeaveType
from countersign.leave.queries import IS_ACTIVE_IN_RANGE, list_holidays
from countersign.leave.schemas import DateRange, LeavePeriod, LeavePreview, YearCharge
from countersign.users.models import User

SELECT_OVERLAP = (
    select(LeaveRequest.start_date.label("start"), LeaveRequest.end_date.label("end"))
    .where(LeaveRequest.user_id == bindparam("user_id"), IS_ACTIVE_IN_RANGE)
    .order_by(LeaveRequest.start_date)
    .limit(1)
)


@dataclass(frozen=True)
class LeaveCount:
    leave_type: LeaveType
    working_dates: list[date]
    preview: LeavePreview


async def get_leave_type(session: AsyncSession, user: User, period: LeavePeriod) -> LeaveType:
    leave_type = await session.get(LeaveType, period.leave_type_id)
    if leave_type is None or leave_type.organization_id != user.organization_id:
        raise UnknownLeaveTypeError(fields={"leaveTypeId": UnknownLeaveTypeError.code})
    return leave_type


def check_half_day(period: LeavePeriod, leave_type: LeaveType) -> None:
    if period.half_day and not (period.start == period.end and leave_type.allow_half_day):
        raise HalfDayNotAllowedError(fields={"halfDay": HalfDayNotAllowedError.code})


async def find_overlap(session: AsyncSession, user: User, period: LeavePeriod) -> DateRange | None:
    parameters = {"user_id": user.id, "start": period.start, "end": period.end}
    row = (await session.execute(SELECT_OVERLAP, parameters)).first()
    return DateRange.model_validate(row) if row else None


async def list_year_charges(
    session: AsyncSession, user: User, period: LeavePeriod, working_dates: list[date]
) -> list[YearCharge]:
    days_by_year = count_days_by_year(working_dates, half_day=period.half_day)
    return [
        YearCharge(
            year=balance.year,
            days=days_by_year[balance.year],
            available=balance.available,
            remaining=balance.available - days_by_year[balance.year],
        )
        for balance in await list_type_balances(session, user, period.leave_type_id, days_by_year)
    ]


async def count_leave(session: AsyncSession, user: User, period: LeavePeriod) -> LeaveCount:
    """Count the period's days. An overlap or a short balance is reported here, and refused at submission."""
    start, end, weekend_days = period.start, period.end, user.organization.weekend_days
    check_date_range(start=start, end=end)
    leave_type = await get_leave_type(session, user, period)
    check_half_day(period, leave_type)

    holidays = await list_holidays(session, user.organization_id, start=start, end=end)
    working_dates = list_working_dates(
        start=start, end=end, weekend_days=weekend_days, holiday_dates={holiday.date for holiday in holidays}
    )
    if not working_dates:
        raise NoWorkingDaysError

    preview = LeavePreview(
        days=count_days(working_dates, half_day=period.half_day),
        years=await list_year_charges(session, user, period, working_dates),
        holidays=[holiday for holiday in holidays if holiday.date.isoweekday() not in weekend_days],
        weekend_day_count=sum(day.isoweekday() in weekend_days for day in list_dates(start=start, end=end)),
        overlap=await find_overlap(session, user, period),
    )
    return LeaveCount(leave_type, working_dates, preview)
