"""Reads the days of one year from an iCalendar file, as rows of a date and a name."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr
from icalendar import Calendar, Event, vRecur

from countersign.administration.errors import UnreadableFileError
from countersign.administration.imports.tables import MAX_ROW_COUNT, Row, Table, decode_text
from countersign.administration.values import clean_text

UNREADABLE_MESSAGE = "This is not a readable .ics calendar with events. Export it again."
MAX_EVENT_DAY_COUNT = 366
TIME_RULE_PARTS = ("BYHOUR", "BYMINUTE", "BYSECOND")


def read_calendar_table(content: bytes, year: int, time_zone: ZoneInfo) -> Table:
    """Return one row per day. A row's number is the position of its event in the file."""
    try:
        # Bytes, because from_ical treats a one-line string as a file path.
        calendars = Calendar.from_ical(decode_text(content).encode(), multiple=True)
    except (ValueError, OSError) as error:
        # OSError comes from a TZID that names a directory of the time zone database, such as "Europe".
        raise UnreadableFileError(UNREADABLE_MESSAGE) from error
    events = [part for calendar in calendars for part in calendar.walk() if isinstance(part, Event)]
    if not events:
        raise UnreadableFileError(UNREADABLE_MESSAGE)
    replaced_occurrences: set[tuple[str, date]] = set()
    for event_number, event in enumerate(events, start=1):
        if "RECURRENCE-ID" in event:
            with report_unreadable_event(event_number, event):
                day = get_local_date(event.decoded("RECURRENCE-ID"), time_zone)
                replaced_occurrences.add((event.uid, day))

    rows: list[Row] = []
    for event_number, event in enumerate(events, start=1):
        with report_unreadable_event(event_number, event):
            days = sorted(set(list_event_days(event, year, time_zone, replaced_occurrences)))
        name = get_event_name(event)
        rows += [Row(number=event_number, cells={"date": day.isoformat(), "name": name}) for day in days]
        if len(rows) > MAX_ROW_COUNT:
            raise UnreadableFileError(f"The calendar has more than {MAX_ROW_COUNT:,} days in {year}.")
    if not rows:
        raise UnreadableFileError(f"The calendar has no days in {year}. Choose another year or file.")
    return Table(rows=rows)


def get_event_name(event: Event) -> str:
    return clean_text(str(event.get("SUMMARY", "")))


@contextmanager
def report_unreadable_event(event_number: int, event: Event) -> Iterator[None]:
    try:
        yield
    except (ValueError, TypeError, OverflowError) as error:
        raise UnreadableFileError(
            f"Event {event_number} (“{get_event_name(event)}”) has a date or repeat rule that cannot be read."
        ) from error


def get_local_time(value: date, time_zone: ZoneInfo) -> datetime:
    """A UTC time says nothing about the local day, so it is converted. Any other value is local already."""
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min)
    return value.astimezone(time_zone) if value.tzname() == "UTC" else value


def get_local_date(value: date, time_zone: ZoneInfo) -> date:
    return get_local_time(value, time_zone).date()


def list_event_days(
    event: Event, year: int, time_zone: ZoneInfo, replaced_occurrences: set[tuple[str, date]]
) -> Iterator[date]:
    if event.get("STATUS") == "CANCELLED":
        return
    first_day = get_local_date(event.start, time_zone)
    starts = {first_day, *(get_local_date(start, time_zone) for start, _ in event.rdates)}
    for rule in event.rrules:
        starts.update(expand_rule(rule, first_day, year))
    starts.difference_update(get_local_date(start, time_zone) for start in event.exdates)
    day_count = count_event_days(event, time_zone)
    for start in starts:
        if "RECURRENCE-ID" in event or (event.uid, start) not in replaced_occurrences:
            days = (start + timedelta(days=offset) for offset in range(day_count))
            yield from (day for day in days if day.year == year)


def count_event_days(event: Event, time_zone: ZoneInfo) -> int:
    end = get_local_time(event.end, time_zone)
    # DTEND is exclusive, so an event that ends at midnight does not cover that day.
    ends_during_day = end.time() != time.min
    day_count = (end.date() - get_local_date(event.start, time_zone)).days + ends_during_day
    return min(max(day_count, 1), MAX_EVENT_DAY_COUNT)


def expand_rule(rule: vRecur, first_day: date, year: int) -> Iterator[date]:
    if rule.get("FREQ") not in (["YEARLY"], ["MONTHLY"], ["WEEKLY"], ["DAILY"]):
        raise ValueError(f"FREQ={rule.get('FREQ')} does not describe whole days")
    if rule.get("INTERVAL", [1])[0] < 1:
        raise ValueError("INTERVAL must be at least 1")
    day_rule = vRecur({part: value for part, value in rule.items() if part not in TIME_RULE_PARTS})
    rule_text = day_rule.to_ical().decode()  # type: ignore[no-untyped-call]
    start = datetime.combine(first_day, time.min)
    for occurrence in rrulestr(rule_text, dtstart=start, ignoretz=True):
        if occurrence.year > year:
            return
        yield occurrence.date()
