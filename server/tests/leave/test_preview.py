import pytest

from tests.factories import create_organization
from tests.leave.factories import create_balance, create_holiday, create_leave_type


async def test_holiday_in_a_working_week_leaves_four_days(leave, session, organization, employee):
    await create_holiday(session, organization, "2027-06-09")

    preview = (await leave.preview(employee, "2027-06-07", "2027-06-13")).json()

    assert preview == {
        "days": "4",
        "years": [{"year": 2027, "days": "4", "available": "25", "remaining": "21"}],
        "holidays": [{"date": "2027-06-09", "name": "Founders' Day"}],
        "weekendDayCount": 2,
        "overlap": None,
    }


async def test_days_are_split_by_year(leave, session, organization, employee):
    await create_holiday(session, organization, "2028-01-03")

    preview = (await leave.preview(employee, "2027-12-29", "2028-01-05")).json()

    assert preview["days"] == "5"
    assert [(year["year"], year["days"]) for year in preview["years"]] == [(2027, "3"), (2028, "2")]


async def test_clock_change_does_not_alter_the_count(leave, session, organization, employee):
    organization.time_zone = "Europe/Paris"
    await session.flush()

    assert (await leave.preview(employee, "2027-03-27", "2027-03-29")).json()["days"] == "1"


async def test_count_uses_the_organizations_weekend(leave, session, organization, employee):
    organization.weekend_days = [5, 6]
    await session.flush()

    assert (await leave.preview(employee, "2027-06-12", "2027-06-13")).json()["days"] == "1"


async def test_other_organizations_holiday_is_counted(leave, session, employee):
    await create_holiday(session, await create_organization(session), "2027-06-07")

    assert (await leave.preview(employee)).json()["days"] == "2"


async def test_half_day_counts_as_half(leave, employee):
    assert (await leave.preview(employee, "2027-06-07", "2027-06-07", halfDay=True)).json()["days"] == "0.5"


@pytest.mark.parametrize("day", ["2027-06-09", "2027-06-12"], ids=["holiday", "Saturday"])
async def test_half_day_on_a_day_off_is_refused(leave, session, organization, employee, day):
    await create_holiday(session, organization, "2027-06-09")

    response = await leave.preview(employee, day, day, halfDay=True)

    assert response.json()["code"] == "no_working_days"


async def test_half_day_over_several_dates_is_refused(leave, employee):
    assert (await leave.preview(employee, halfDay=True)).json()["code"] == "half_day_not_allowed"


async def test_half_day_needs_a_type_that_allows_it(leave, session, employee, leave_type):
    leave_type.allow_half_day = False
    await session.flush()

    response = await leave.preview(employee, "2027-06-07", "2027-06-07", halfDay=True)

    assert response.json()["code"] == "half_day_not_allowed"


@pytest.mark.parametrize(
    ("start", "end", "expected_status_code"),
    [
        ("2027-01-01", "2028-01-01", 200),
        ("2027-01-01", "2028-01-02", 422),
        ("2027-06-08", "2027-06-07", 422),
        ("2027-06-07", "9999-12-31", 422),
    ],
)
async def test_period_is_ordered_and_at_most_366_days(leave, employee, start, end, expected_status_code):
    assert (await leave.preview(employee, start, end)).status_code == expected_status_code


async def test_other_organizations_leave_type_is_refused(leave, session, employee):
    other_type = await create_leave_type(session, await create_organization(session))

    response = await leave.preview(employee, leaveTypeId=str(other_type.id))

    assert response.json()["fields"] == {"leaveTypeId": "unknown_leave_type"}


async def test_short_balance_is_reported_as_negative_remaining(leave, session, employee, leave_type):
    await create_balance(session, employee, leave_type, entitled="0.5")

    assert (await leave.preview(employee)).json()["years"][0]["remaining"] == "-1.5"


async def test_overlap_is_reported(leave, employee):
    await leave.create_pending(employee, "2027-06-03", "2027-06-07")

    assert (await leave.preview(employee)).json()["overlap"] == {"start": "2027-06-03", "end": "2027-06-07"}
