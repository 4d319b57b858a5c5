from datetime import date

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.administration.values import Name, TypedDate
from countersign.leave.holidays import add_holidays
from countersign.leave.queries import list_holidays
from countersign.leave.schemas import HolidaySummary
from countersign.users.models import User


class HolidayInput(BaseModel):
    date: TypedDate
    name: Name


async def list_year_holidays(session: AsyncSession, administrator: User, year: int) -> list[HolidaySummary]:
    return await list_holidays(
        session, administrator.organization_id, start=date(year, 1, 1), end=date(year, 12, 31)
    )


async def add_holiday(session: AsyncSession, administrator: User, holiday: HolidayInput) -> None:
    if not await add_holidays(session, administrator, [(holiday.date, holiday.name)]):
        raise RefusalError("This day is already a holiday.", field="date")
