"""The Jinja environment and its filters."""

from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_datetime, format_timedelta
from babel.numbers import format_decimal
from jinja2 import Environment, PackageLoader, pass_context
from jinja2.runtime import Context

from countersign.administration.people.queries import format_person_reference
from countersign.core.clock import get_now

LOCALE = "en_GB"


# Babel takes about 40 microseconds per call, and the page of balances has 400 mostly equal numbers.
@lru_cache(maxsize=1_000)
def format_number(number: int | Decimal) -> str:
    return format_decimal(number, locale=LOCALE, decimal_quantization=False)


def format_count(count: int | Decimal, singular: str, plural: str) -> str:
    return f"{format_number(count)} {singular if count == 1 else plural}"


def format_day(day: date, style: str = "medium") -> str:
    return format_date(day, style, locale=LOCALE)


def format_age(moment: datetime) -> str:
    return format_timedelta(get_now() - moment, granularity="minute", threshold=1, locale=LOCALE)


@pass_context
def format_local_time(context: Context, moment: datetime) -> str:
    time_zone = ZoneInfo(context["administrator"].organization.time_zone)
    return format_datetime(moment, "d MMM y, HH:mm", tzinfo=time_zone, locale=LOCALE)


TEMPLATES = Environment(
    loader=PackageLoader("countersign.workspace"), autoescape=True, trim_blocks=True, lstrip_blocks=True
)
TEMPLATES.globals["format_person_reference"] = format_person_reference
TEMPLATES.filters.update(
    number=format_number, count_of=format_count, date=format_day, age=format_age, datetime=format_local_time
)
