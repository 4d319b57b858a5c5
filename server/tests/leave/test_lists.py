from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import get_auth_headers
from tests.leave.factories import create_holiday, create_leave_type


async def list_ids(leave, user, **params):
    return [request["id"] for request in await leave.list_requests(user, **params)]


async def test_history_pages_from_the_latest_start_date(leave, employee):
    for day in ("2027-06-08", "2027-06-09", "2027-06-07"):
        await leave.create_pending(employee, day, day)

    first_page = (await leave.get(employee, "/leave/requests", limit=2)).json()
    second_page = (
        await leave.get(employee, "/leave/requests", limit=2, cursor=first_page["nextCursor"])
    ).json()

    starts = [request["start"] for request in first_page["items"] + second_page["items"]]
    assert (starts, second_page["nextCursor"]) == (["2027-06-09", "2027-06-08", "2027-06-07"], None)


async def test_own_scope_leaves_out_direct_reports(leave, employee, manager):
    await leave.create_pending(employee)

    assert await list_ids(leave, manager) == []


async def test_team_scope_leaves_out_colleagues(leave, employee, colleague):
    await leave.create_pending(employee)

    assert await list_ids(leave, colleague, scope="team") == []


async def test_team_scope_splits_pending_from_finished(leave, employee, manager, colleague):
    pending_id = await leave.create_pending(employee)
    approved_id = await leave.create_approved(colleague, manager)

    assert await list_ids(leave, manager, scope="team", status="pending") == [pending_id]
    assert await list_ids(leave, manager, scope="team", status="finished") == [approved_id]


async def test_pending_withdrawal_is_listed_as_pending_only(leave, employee, manager):
    request_id = await leave.create_approved(employee, manager)
    await leave.request_withdrawal(employee, request_id)

    assert await list_ids(leave, employee, status="pending") == [request_id]
    assert await list_ids(leave, employee, status="approved") == []


@pytest.mark.parametrize(("search_text", "expected_count"), [("dang thu", 1), ("ANNUAL", 2), ("%", 0)])
async def test_team_search_matches_person_or_type(
    leave, employee, manager, colleague, search_text, expected_count
):
    await leave.create_pending(employee)
    await leave.create_pending(colleague)

    assert len(await list_ids(leave, manager, scope="team", searchText=search_text)) == expected_count


async def test_list_takes_three_statements(leave, employee, manager, colleague, statements):
    await leave.create_pending(employee)
    await leave.create_approved(colleague, manager)
    statements.clear()

    await list_ids(leave, manager, scope="team")

    assert len(statements) == 3


async def test_balances_include_types_without_a_row(leave, session, organization, employee):
    await create_leave_type(session, organization, name="Study leave", position=1)

    balances = (await leave.get(employee, "/leave/balances", year=2027)).json()

    assert [(item["leaveTypeName"], item["available"]) for item in balances] == [
        ("Annual leave", "25"),
        ("Study leave", "0"),
    ]


async def test_overview_uses_the_date_of_the_organization(leave, session, organization, employee):
    organization.time_zone = "Pacific/Auckland"
    await create_holiday(session, organization, "2027-12-31")
    await create_holiday(session, organization, "2028-01-03")

    with time_machine.travel(datetime(2027, 12, 31, 12, tzinfo=UTC)):
        overview = (await leave.get(employee, "/leave/overview")).json()

    assert overview["nextHoliday"]["date"] == "2028-01-03"
    assert overview["balances"][0]["year"] == 2028


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/leave/types", 2), ("/leave/balances", 2), ("/holidays", 2), ("/leave/overview", 3)],
)
async def test_statement_count_of_a_reference_list(client, leave, employee, statements, path, expected_count):
    statements.clear()

    response = await client.get(path, headers=get_auth_headers(employee))

    assert (response.status_code, len(statements)) == (200, expected_count)
