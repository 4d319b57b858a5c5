from zoneinfo import ZoneInfo

import pytest

from countersign.administration.errors import UnreadableFileError
from countersign.administration.imports.calendars import read_calendar_table

TIME_ZONE = ZoneInfo("Europe/Paris")


def read_dates(*events):
    body = "".join(f"BEGIN:VEVENT\nUID:1\nSUMMARY:Day off\n{event}\nEND:VEVENT\n" for event in events)
    table = read_calendar_table(f"BEGIN:VCALENDAR\n{body}END:VCALENDAR\n".encode(), 2027, TIME_ZONE)
    return [row.cells["date"] for row in table.rows]


def test_only_days_of_the_chosen_year_are_read():
    assert read_dates("DTSTART;VALUE=DATE:20260501", "DTSTART;VALUE=DATE:20270501") == ["2027-05-01"]


def test_event_of_several_days_excludes_its_end_date():
    assert read_dates("DTSTART;VALUE=DATE:20270205\nDTEND;VALUE=DATE:20270207") == [
        "2027-02-05",
        "2027-02-06",
    ]


def test_timed_event_keeps_its_local_date():
    event = "DTSTART;TZID=Pacific/Auckland:20270206T000000\nDTEND;TZID=Pacific/Auckland:20270206T235900"

    assert read_dates(event) == ["2027-02-06"]


def test_utc_event_is_read_in_the_time_zone_of_the_organization():
    assert read_dates("DTSTART:20270430T220000Z\nDTEND:20270501T220000Z") == ["2027-05-01"]


def test_yearly_rule_is_expanded():
    event = "DTSTART;VALUE=DATE:20101125\nRRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH;UNTIL=20300101T000000Z"

    assert read_dates(event) == ["2027-11-25"]


def test_moved_occurrence_replaces_the_original():
    dates = read_dates(
        "DTSTART;VALUE=DATE:20200704\nRRULE:FREQ=YEARLY",
        "RECURRENCE-ID;VALUE=DATE:20270704\nDTSTART;VALUE=DATE:20270705",
    )

    assert dates == ["2027-07-05"]


@pytest.mark.parametrize(
    "event",
    [
        "DTSTART;VALUE=DATE:20270501\nSTATUS:CANCELLED",
        "DTSTART;VALUE=DATE:20200501\nRRULE:FREQ=YEARLY\nEXDATE;VALUE=DATE:20270501",
    ],
)
def test_cancelled_occurrence_is_left_out(event):
    with pytest.raises(UnreadableFileError, match="no days in 2027"):
        read_dates(event)


@pytest.mark.parametrize(
    "event",
    [
        "DTSTART;VALUE=DATE:20271345",
        "LOCATION:Paris",
        "DTSTART;VALUE=DATE:20270501\nRECURRENCE-ID:soon",
        "DTSTART:20270101T000000\nRRULE:FREQ=SECONDLY",
        "DTSTART:20270101T000000\nRRULE:FREQ=DAILY;INTERVAL=0",
        "DTSTART:20270101T000000\nRRULE:nonsense",
    ],
)
def test_unreadable_event_is_named(event):
    with pytest.raises(UnreadableFileError, match=r"Event 1 \(“Day off”\)"):
        read_dates(event)


@pytest.mark.parametrize("content", [b"", b"Date,Name\n2027-05-01,May Day"])
def test_file_that_is_not_a_calendar_is_refused(content):
    with pytest.raises(UnreadableFileError, match="not a readable"):
        read_calendar_table(content, 2027, TIME_ZONE)
