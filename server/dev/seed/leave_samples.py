from calendar import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY
from dataclasses import KW_ONLY, dataclass
from datetime import date, timedelta

from countersign.leave.models import LeaveStatus

ANNUAL = "Annual leave"
SICK = "Sick leave"
STUDY = "Study leave"
VOLUNTEERING = "Volunteering"

# Name, days a year, maximum carry-over, and whether half days are allowed.
LEAVE_TYPES = [(ANNUAL, 25, 5, True), (SICK, 10, 0, True), (STUDY, 5, 0, False), (VOLUNTEERING, 2, 0, True)]


@dataclass(frozen=True)
class LeaveSample:
    user_key: str
    type_name: str
    # Weeks from the current week to the start date.
    week_offset: int
    weekday: int
    calendar_day_count: int
    reason: str
    _: KW_ONLY
    status: LeaveStatus = LeaveStatus.APPROVED
    comment: str | None = None
    half_day: bool = False
    delegate_key: str | None = None

    def get_start(self, today: date) -> date:
        return today + timedelta(weeks=self.week_offset, days=self.weekday - today.weekday())


LEAVE_SAMPLES = [
    LeaveSample("employee", ANNUAL, -11, MONDAY, 5, "Walking in the Lake District", comment="Enjoy it!"),
    LeaveSample(
        "employee",
        ANNUAL,
        -8,
        FRIDAY,
        1,
        "Moving flat",
        status=LeaveStatus.DECLINED,
        comment="We present to Harlow that afternoon. Any other day works.",
        half_day=True,
    ),
    LeaveSample("employee", SICK, -5, TUESDAY, 1, "Migraine"),
    LeaveSample("employee", ANNUAL, -1, THURSDAY, 1, "Dentist", half_day=True),
    LeaveSample("employee", ANNUAL, 2, MONDAY, 3, "My sister's wedding"),
    LeaveSample("employee", ANNUAL, 6, WEDNESDAY, 3, "Long weekend in Porto", status=LeaveStatus.PENDING),
    LeaveSample("colleague", STUDY, -7, WEDNESDAY, 2, "Project management exam"),
    LeaveSample("colleague", ANNUAL, 0, MONDAY, 2, "Family visit"),
    LeaveSample(
        "colleague", ANNUAL, 1, THURSDAY, 6, "Visiting my parents in Malmö", status=LeaveStatus.PENDING
    ),
    LeaveSample("designer", ANNUAL, -6, MONDAY, 12, "Trip to Hanoi"),
    LeaveSample("designer", ANNUAL, 0, WEDNESDAY, 3, ""),
    LeaveSample("designer", VOLUNTEERING, 1, FRIDAY, 1, "Careers day at my old school"),
    LeaveSample("analyst", SICK, -2, WEDNESDAY, 2, "Flu"),
    LeaveSample("analyst", ANNUAL, 0, FRIDAY, 4, "Long weekend"),
    LeaveSample("consultant", ANNUAL, 3, MONDAY, 5, "Skiing"),
    LeaveSample("consultant", ANNUAL, 5, FRIDAY, 1, "Concert", status=LeaveStatus.CANCELLED),
    LeaveSample("manager", ANNUAL, -9, WEDNESDAY, 3, "School holidays"),
    LeaveSample("manager", ANNUAL, 7, MONDAY, 5, "Family holiday", delegate_key="operations"),
    LeaveSample(
        "finance",
        ANNUAL,
        4,
        THURSDAY,
        2,
        "Visiting family",
        status=LeaveStatus.PENDING,
        delegate_key="director",
    ),
    LeaveSample("accountant", STUDY, 1, MONDAY, 3, "Tax exam"),
    LeaveSample("payroll", ANNUAL, 3, TUESDAY, 4, "City break", status=LeaveStatus.PENDING),
    LeaveSample("operations", ANNUAL, 2, MONDAY, 5, "Sailing", delegate_key="manager"),
    LeaveSample("technician", ANNUAL, 4, MONDAY, 12, "Về quê thăm gia đình"),
    LeaveSample("director", ANNUAL, -4, THURSDAY, 2, ""),
]


def get_first_weekday(earliest: date, weekday: int) -> date:
    return earliest + timedelta(days=(weekday - earliest.weekday()) % 7)


def list_holidays(year: int) -> list[tuple[date, str]]:
    return [
        (date(year, 1, 1), "New Year's Day"),
        (get_first_weekday(date(year, 5, 1), MONDAY), "Early May bank holiday"),
        (get_first_weekday(date(year, 5, 25), MONDAY), "Spring bank holiday"),
        (get_first_weekday(date(year, 6, 8), WEDNESDAY), "Founders' Day"),
        (get_first_weekday(date(year, 8, 25), MONDAY), "Summer bank holiday"),
        (date(year, 12, 25), "Christmas Day"),
        (date(year, 12, 26), "Boxing Day"),
    ]
