import pytest

from countersign.flows.denormalization import refresh_search_text
from tests.factories import create_user
from tests.flows.api import list_titles, reassign_step
from tests.flows.factories import create_completed_flow, create_pending_flow
from tests.forms.factories import create_published_form


@pytest.mark.parametrize("scope", ["team", "history"])
@pytest.mark.parametrize("search_text", ["#1001", "1001", "CAFE", "café", "travel", "dang thu", " Hà "])
async def test_search_matches_number_title_form_and_person(
    client, session, organization, employee, manager, scope, search_text
):
    initiator = await create_user(session, organization, name="Đặng Thu Hà", manager=manager)
    form = await create_published_form(session, manager, name="Travel request")
    await create_completed_flow(session, initiator, manager, form, purpose="Café visit")
    await create_completed_flow(session, employee, manager)

    assert await list_titles(client, manager, scope=scope, searchText=search_text) == ["Café visit"]


async def test_search_matches_an_approver(client, session, employee, pending_flow):
    await create_pending_flow(session, employee, purpose="Manager only")

    assert await list_titles(client, employee, searchText="test finance") == ["Client workshop"]


async def test_search_matches_a_draft(client, employee, draft):
    assert await list_titles(client, employee, searchText="workshop") == ["Client workshop"]


async def test_search_treats_wildcards_as_text(client, session, employee, pending_flow):
    await create_pending_flow(session, employee, purpose="50% deposit")

    assert await list_titles(client, employee, searchText="%") == ["50% deposit"]


@pytest.mark.parametrize("scope", ["own", "history", "team"])
async def test_search_finds_no_flow_that_the_user_may_not_open(
    client, session, employee, manager, colleague, scope
):
    await create_completed_flow(session, employee, manager)

    assert await list_titles(client, colleague, scope=scope, searchText="workshop") == []


async def test_search_follows_a_reassignment(client, employee, manager, colleague, pending_flow):
    await reassign_step(client, manager, pending_flow.steps[0], colleague)

    assert await list_titles(client, employee, searchText="colleague") == ["Client workshop"]


@pytest.mark.parametrize("role", ["initiator", "approver"])
async def test_search_follows_a_rename(client, session, employee, finance, pending_flow, role):
    user = employee if role == "initiator" else finance
    user.name = "Robin Ash"

    await refresh_search_text(session, [user.id])

    assert await list_titles(client, employee, searchText="robin") == ["Client workshop"]
