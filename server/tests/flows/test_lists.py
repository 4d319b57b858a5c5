from datetime import UTC, datetime

import pytest
import time_machine

from countersign.flows.decisions import cancel_own_flow
from countersign.flows.denormalization import refresh_initiator_managers
from countersign.flows.lists import FlowFilters, FlowScope, count_flows
from countersign.flows.models import FlowStatus
from tests.delegations.factories import create_delegation
from tests.flows.api import get_detail, get_list, list_titles
from tests.flows.factories import (
    create_completed_flow,
    create_draft,
    create_pending_flow,
    create_rejected_flow,
)
from tests.forms.factories import create_published_form
from tests.responses import get_error


@pytest.fixture
async def flow_of_each_status(session, employee, manager, form):
    await create_draft(session, employee, purpose="draft")
    await create_completed_flow(session, employee, manager, purpose="completed")
    await create_rejected_flow(session, employee, manager, form, purpose="rejected")
    await create_pending_flow(session, employee, purpose="pending")
    await cancel_own_flow(
        session, employee, (await create_pending_flow(session, employee, purpose="cancelled")).id
    )


async def list_all_pages(client, user, **query):
    items = []
    while True:
        page = (await get_list(client, user, limit=2, **query)).json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]


@pytest.mark.usefixtures("flow_of_each_status")
class TestScopes:
    async def test_own_list_is_newest_first(self, client, employee):
        assert await list_titles(client, employee) == [
            "cancelled",
            "pending",
            "rejected",
            "completed",
            "draft",
        ]

    async def test_own_list_has_no_flow_of_another_user(self, client, manager):
        assert await list_titles(client, manager) == []

    async def test_status_filter_takes_several_values(self, client, employee):
        assert await list_titles(client, employee, status=["rejected", "cancelled"]) == [
            "cancelled",
            "rejected",
        ]

    async def test_history_has_the_finished_flows_that_the_user_started(self, client, employee):
        assert await list_titles(client, employee, scope="history") == ["cancelled", "rejected", "completed"]

    async def test_history_has_the_finished_flows_that_the_user_decided(self, client, manager):
        assert await list_titles(client, manager, scope="history") == ["rejected", "completed"]

    async def test_history_omits_flows_that_never_reached_the_user(self, client, finance):
        assert await list_titles(client, finance, scope="history") == []

    async def test_history_filters_by_status(self, client, manager):
        assert await list_titles(client, manager, scope="history", status="completed") == ["completed"]

    async def test_team_list_has_no_drafts(self, client, manager):
        assert await list_titles(client, manager, scope="team") == [
            "cancelled",
            "pending",
            "rejected",
            "completed",
        ]

    async def test_team_list_of_a_user_without_reports_is_empty(self, client, colleague):
        assert await list_titles(client, colleague, scope="team") == []

    async def test_team_list_follows_a_change_of_manager(self, client, session, employee, finance):
        employee.manager_id = finance.id

        await refresh_initiator_managers(session, [employee.id])

        assert await list_titles(client, finance, scope="team", status=["pending", "draft"]) == ["pending"]

    @pytest.mark.parametrize("scope", FlowScope)
    async def test_count_equals_the_length_of_the_list(self, client, session, employee, manager, scope):
        user = manager if scope is FlowScope.TEAM else employee
        statuses = [FlowStatus.COMPLETED, FlowStatus.REJECTED]

        count = await count_flows(session, user, FlowFilters(scope, statuses))

        assert count == len(await list_titles(client, user, scope=scope, status=statuses)) == 2

    # History has no pending flow, so it does not load the delegations.
    @pytest.mark.parametrize(("scope", "expected_count"), [("own", 4), ("team", 4), ("history", 3)])
    async def test_statement_count(self, client, employee, manager, statements, scope, expected_count):
        statements.clear()

        await get_list(client, manager if scope == "team" else employee, scope=scope)

        assert len(statements) == expected_count


async def test_row_agrees_with_the_detail(client, session, employee, manager, colleague, pending_flow):
    await create_delegation(session, delegator=manager, delegate=colleague)

    [row] = (await get_list(client, employee)).json()["items"]

    detail = await get_detail(client, employee, pending_flow)
    assert row == {key: detail[key] for key in row}


@pytest.mark.parametrize("scope", ["own", "history"])
async def test_form_filter_lists_only_that_form(client, session, employee, manager, scope):
    form = await create_published_form(session, manager, name="X")
    await create_completed_flow(session, employee, manager, form, purpose="From X")
    await create_completed_flow(session, employee, manager, purpose="From Y")

    assert await list_titles(client, employee, scope=scope, formId=str(form.id)) == ["From X"]


@pytest.mark.parametrize("scope", ["own", "history"])
async def test_date_range_is_in_the_organizations_time_zone(
    client, session, organization, employee, manager, scope
):
    organization.time_zone = "Pacific/Auckland"
    for day, hour in [(13, 11), (13, 12), (14, 11), (14, 12)]:
        with time_machine.travel(datetime(2027, 6, day, hour, 30, tzinfo=UTC)):
            await create_completed_flow(session, employee, manager, purpose=f"{day} June {hour}:30 UTC")

    titles = await list_titles(client, employee, scope=scope, startDate="2027-06-14", endDate="2027-06-14")

    assert titles == ["14 June 11:30 UTC", "13 June 12:30 UTC"]


@pytest.mark.parametrize("scope", ["own", "history"])
async def test_paging_returns_each_flow_once_when_times_are_equal(client, session, employee, manager, scope):
    with time_machine.travel(datetime(2027, 6, 14, tzinfo=UTC), tick=False):
        flows = [
            await create_flow(session, employee, manager)
            for create_flow in [create_completed_flow] * 3 + [create_rejected_flow] * 2
        ]

    items = await list_all_pages(client, employee, scope=scope)

    assert [item["id"] for item in items] == sorted((str(flow.id) for flow in flows), reverse=True)


@pytest.mark.parametrize(
    "query",
    [
        {"cursor": "broken"},
        {"limit": 101},
        {"scope": "all"},
        {"endDate": "9999-12-31"},
        {"searchText": "\x00"},
    ],
)
async def test_invalid_query_answers_422_and_names_the_parameter(client, employee, query):
    response = await get_list(client, employee, **query)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"].keys() == query.keys()
