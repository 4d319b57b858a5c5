from collections import Counter
from collections.abc import Collection, Iterable
from datetime import date
from decimal import Decimal

from countersign.core.dates import list_dates

FULL_DAY = Decimal(1)
HALF_DAY = Decimal("0.5")


def list_working_dates(
    *, start: date, end: date, weekend_days: Collection[int], holiday_dates: Collection[date]
) -> list[date]:
    return [
        day
        for day in list_dates(start=start, end=end)
        if day.isoweekday() not in weekend_days and day not in holiday_dates
    ]


def count_days_by_year(working_dates: Iterable[date], *, half_day: bool) -> dict[int, Decimal]:
    day_length = HALF_DAY if half_day else FULL_DAY
    return {year: count * day_length for year, count in Counter(day.year for day in working_dates).items()}


def count_days(working_dates: Iterable[date], *, half_day: bool) -> Decimal:
    return sum(count_days_by_year(working_dates, half_day=half_day).values(), Decimal(0))
