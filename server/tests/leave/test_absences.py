from tests.delegations.factories import create_delegation
from tests.factories import create_user


async def list_absences(leave, user, *, start="2027-06-01", end="2027-06-30", **params):
    return (await leave.get(user, "/leave/calendar", start=start, end=end, **params)).json()["absences"]


async def list_request_absences(leave, user, request_id):
    return (await leave.get(user, f"/leave/requests/{request_id}/calendar")).json()["absences"]


async def test_colleague_sees_only_the_dates_of_approved_leave(leave, employee, manager, colleague):
    await leave.create_approved(employee, manager, reason="Surgery")

    assert await list_absences(leave, colleague) == [
        {
            "user": {"id": str(employee.id), "name": employee.name},
            "start": "2027-06-07",
            "end": "2027-06-08",
            "halfDay": False,
            "workingDates": ["2027-06-07", "2027-06-08"],
            "request": None,
        }
    ]


async def test_colleague_does_not_see_pending_leave(leave, employee, colleague):
    await leave.create_pending(employee)

    assert await list_absences(leave, colleague) == []


async def test_manager_sees_the_type_of_pending_leave(leave, employee, manager):
    request_id = await leave.create_pending(employee)

    (absence,) = await list_absences(leave, manager)

    assert absence["request"] == {"id": request_id, "leaveTypeName": "Annual leave", "status": "pending"}


async def test_user_without_a_manager_sees_no_other_team(leave, employee, manager, administrator):
    await leave.create_approved(employee, manager)

    assert await list_absences(leave, administrator) == []


async def test_user_of_another_team_sees_nothing(
    leave, session, organization, employee, manager, administrator
):
    await leave.create_approved(employee, manager)

    assert await list_absences(leave, await create_user(session, organization, manager=administrator)) == []


async def test_own_scope_leaves_out_colleagues(leave, employee, manager, colleague):
    await leave.create_approved(colleague, manager)
    await leave.create_pending(employee)

    absences = await list_absences(leave, employee, scope="own")

    assert [absence["user"]["name"] for absence in absences] == [employee.name]


async def test_cancelled_leave_is_not_an_absence(leave, employee, manager):
    await leave.cancel(employee, await leave.create_pending(employee))

    assert await list_absences(leave, manager) == []


async def test_working_dates_are_limited_to_the_range(leave, employee):
    await leave.create_pending(employee, "2027-05-28", "2027-06-01")

    assert (await list_absences(leave, employee))[0]["workingDates"] == ["2027-06-01"]


async def test_request_calendar_has_colleagues_who_are_away_on_its_dates(leave, employee, manager, colleague):
    await leave.create_pending(colleague, "2027-06-08", "2027-06-09")
    await leave.create_pending(colleague, "2027-06-10", "2027-06-11")

    absences = await list_request_absences(leave, manager, await leave.create_pending(employee))

    assert [(item["user"]["name"], item["start"]) for item in absences] == [
        (employee.name, "2027-06-07"),
        (colleague.name, "2027-06-08"),
    ]


async def test_request_calendar_hides_leave_types_from_a_delegate(
    leave, session, employee, manager, colleague, administrator
):
    await leave.create_approved(colleague, manager)
    await create_delegation(session, delegator=manager, delegate=administrator)

    absences = await list_request_absences(leave, administrator, await leave.create_pending(employee))

    assert [(item["user"]["name"], item["request"]) for item in absences] == [(colleague.name, None)]


async def test_calendar_takes_three_statements(leave, employee, manager, colleague, statements):
    await leave.create_pending(employee)
    await leave.create_pending(colleague)
    statements.clear()

    await list_absences(leave, manager)

    assert len(statements) == 3
