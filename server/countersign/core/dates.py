from datetime import date, timedelta
from typing import Annotated

from pydantic import Field

from countersign.core.errors import DomainError

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_RANGE_DAY_COUNT = 366

CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]


class EndBeforeStartError(DomainError):
    code = "end_before_start"
    message = "end must not be before start"


class DateRangeTooLongError(DomainError):
    code = "date_range_too_long"
    message = f"start to end must span at most {MAX_RANGE_DAY_COUNT} calendar days"


def check_date_range(*, start: date, end: date) -> None:
    if end < start:
        raise EndBeforeStartError(fields={"end": EndBeforeStartError.code})
    if (end - start).days >= MAX_RANGE_DAY_COUNT:
        raise DateRangeTooLongError(
            fields={"end": DateRangeTooLongError.code}, details={"limit": MAX_RANGE_DAY_COUNT}
        )


def list_dates(*, start: date, end: date) -> list[date]:
    """Return every date from start to end, both included."""
    return [start + timedelta(days=offset) for offset in range((end - start).days + 1)]
