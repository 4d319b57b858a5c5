"""Adds the ticked days of one year. A day that is already a holiday stays as it is."""

import asyncio
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.administration.imports.plans import Change, Plan, Upload
from countersign.administration.imports.tables import Column, check_cells_are_filled
from countersign.administration.leave.holidays import list_year_holidays
from countersign.administration.values import infer_date_order, parse_date
from countersign.core.schemas import MAX_NAME_LENGTH
from countersign.leave.holidays import add_holidays
from countersign.users.models import User

DEFAULT_NAME = "Holiday"
COLUMNS = (
    Column("date", "Date", "One day in each row, such as 2027-12-25.", ("Holiday date",), is_required=True),
    Column("name", "Name", "Shown in the app’s calendar.", ("Holiday", "Holiday name", "Summary", "Title")),
)


@dataclass
class HolidayPlan(Plan):
    names_by_date: dict[date, str] = field(default_factory=dict)
    other_year_count: int = 0


async def plan_holidays(session: AsyncSession, administrator: User, upload: Upload) -> HolidayPlan:
    existing_dates = {
        holiday.date for holiday in await list_year_holidays(session, administrator, upload.year)
    }
    return await asyncio.to_thread(build_plan, upload, existing_dates)


def build_plan(upload: Upload, existing_dates: set[date]) -> HolidayPlan:
    plan = HolidayPlan()
    date_order = upload.date_order or infer_date_order(row.cells["date"] for row in upload.table.rows)
    for row in upload.table.rows:
        with plan.collect_problem(row):
            check_cells_are_filled(row, COLUMNS)
            day = parse_date(row.cells["date"], date_order)
            name = (row.cells.get("name") or DEFAULT_NAME)[:MAX_NAME_LENGTH]
            if day.year != upload.year:
                plan.other_year_count += 1
            elif day in existing_dates:
                plan.unchanged_count += 1
            elif day not in plan.names_by_date:
                plan.names_by_date[day] = name
                plan.changes.append(Change(row.number, name, day.isoformat(), is_new=True))
            elif name not in plan.names_by_date[day]:
                # Both names show, so that a day off is not unticked for an observance on the same day.
                plan.names_by_date[day] = f"{plan.names_by_date[day]} / {name}"[:MAX_NAME_LENGTH]
    return plan


async def import_holidays(
    session: AsyncSession, administrator: User, upload: Upload, selected_dates: Collection[date]
) -> int:
    """Return the number of holidays that were added."""
    plan = await plan_holidays(session, administrator, upload)
    plan.check_no_problems()
    if not selected_dates:
        raise RefusalError("Tick at least one day.")
    holidays = [(day, name) for day, name in plan.names_by_date.items() if day in selected_dates]
    return await add_holidays(session, administrator, holidays)
