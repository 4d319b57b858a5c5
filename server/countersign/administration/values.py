"""Parsers for typed and imported values. Each raises ValueError with a message for the administrator."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from dateutil import parser as date_parser
from email_validator import EmailNotValidError, validate_email
from pydantic import BeforeValidator, Field

from countersign.core.dates import MAX_YEAR, MIN_YEAR
from countersign.core.schemas import MAX_NAME_LENGTH
from countersign.users.queries import normalize_email

MAX_DAY_COUNT = 366

DAYS_PATTERN = re.compile(r"\+?(\d{1,3}([.,]\d*)?|[.,]\d+)")
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff]")
YEAR_FIRST_PATTERN = re.compile(r"\D*\d{4}")
# dateutil fills a missing part from its default, so a complete date is one that is equal under both.
DEFAULT_DATETIMES = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-03"))
BOOLEANS_BY_WORD = {
    **dict.fromkeys(("yes", "y", "true", "1", "x"), True),
    **dict.fromkeys(("no", "n", "false", "0"), False),
}


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


def clean_text(text: str) -> str:
    """Collapse whitespace, drop control characters and zero-width spaces, and compose accents."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", " ".join(visible_text.split()))


def parse_name(text: str) -> str:
    name = clean_text(text)
    if not name:
        raise ValueError("The name is missing.")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"The name is longer than {MAX_NAME_LENGTH} characters.")
    return name


def parse_email(text: str) -> str:
    if not text.strip():
        raise ValueError("The email address is missing.")
    try:
        validate_email(text.strip(), check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError(f"“{text}” is not an email address.") from error
    return normalize_email(text)


def parse_days(text: str) -> Decimal:
    """No count of days reaches 1,000, so a comma is always the decimal separator."""
    if not DAYS_PATTERN.fullmatch(text.strip()):
        raise ValueError(f"“{text}” is not a number of days. Use 0 or more, such as 25 or 12.5.")
    days = Decimal(text.replace(",", "."))
    if days > MAX_DAY_COUNT:
        raise ValueError(f"“{text}” is more than {MAX_DAY_COUNT} days.")
    if days != round(days, 2):
        raise ValueError(f"“{text}” has more than two decimals.")
    return days


def format_days(days: Decimal) -> str:
    return f"{days.normalize():f}"


def parse_year(text: str) -> int:
    match = re.fullmatch(r"(\d{4})([.,]0+)?", text.strip())
    if not match or not MIN_YEAR <= int(match[1]) <= MAX_YEAR:
        raise ValueError(f"“{text}” is not a year from {MIN_YEAR} to {MAX_YEAR}.")
    return int(match[1])


def parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEANS_BY_WORD:
        raise ValueError(f"“{text}” is not yes or no.")
    return BOOLEANS_BY_WORD[text.casefold()]


def parse_date(text: str, order: DateOrder | None) -> date:
    readings = read_date(text)
    if order in readings:
        return readings[order]
    if order is not None or not readings:
        raise ValueError(f"“{text}” is not a date. Write it as year-month-day, such as 2027-12-25.")
    days = sorted(set(readings.values()))
    if len(days) > 1:
        first, second = (f"{day.day} {day:%B}" for day in days)
        raise ValueError(f"“{text}” could be {first} or {second}. Upload it again and choose the date order.")
    return days[0]


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that `texts` prove, as 25/12/2027 does, unless they prove both or neither."""
    proven_orders = {order for readings in map(read_date, texts) if len(readings) == 1 for order in readings}
    return proven_orders.pop() if len(proven_orders) == 1 else None


def read_date(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` means under each order in which it is valid."""
    is_year_first = bool(YEAR_FIRST_PATTERN.match(text))
    numeric_match = re.search(r"(?<!\d)(\d{1,2})[./ -]+\d{1,2}[./ -]+\d{2,4}", text)
    readings: dict[DateOrder, date] = {}
    for order in DateOrder:
        is_day_first = order is DateOrder.DAY_FIRST and not is_year_first
        try:
            day, other_day = (
                date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
                for default in DEFAULT_DATETIMES
            )
        except (ValueError, OverflowError):
            continue
        # dateutil silently swaps day and month when the requested order is impossible.
        leading_number = day.day if is_day_first else day.month
        is_swapped = numeric_match and not is_year_first and int(numeric_match[1]) != leading_number
        if day == other_day and not is_swapped and MIN_YEAR <= day.year <= MAX_YEAR:
            readings[order] = day
    return readings


Name = Annotated[str, BeforeValidator(parse_name)]
Email = Annotated[str, BeforeValidator(parse_email)]
Days = Annotated[Decimal, BeforeValidator(parse_days)]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
TypedDate = Annotated[date, BeforeValidator(lambda text: parse_date(text, None))]
