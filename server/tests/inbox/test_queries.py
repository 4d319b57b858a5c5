import pytest

from tests.delegations.factories import create_delegation
from tests.factories import create_user
from tests.flows.factories import create_completed_flow, create_pending_flow
from tests.forms.factories import create_published_form
from tests.leave.factories import create_balance


@pytest.fixture
async def form(session, employee):
    return await create_published_form(session, employee)


@pytest.fixture
async def item_ids(leave, session, employee, colleague, form):
    """The manager's inbox, oldest first: a flow, the colleague's leave request and the colleague's flow."""
    return [
        str((await create_pending_flow(session, employee, form, purpose="Lisbon visit")).id),
        await leave.create_pending(colleague),
        str((await create_pending_flow(session, colleague, form)).id),
    ]


async def test_steps_and_leave_are_merged_oldest_first(leave, manager, item_ids):
    items = (await leave.get(manager, "/inbox")).json()["items"]

    assert [(item["kind"], item[item["kind"]]["id"]) for item in items] == list(
        zip(["flow", "leave", "flow"], item_ids, strict=True)
    )


async def test_cursor_continues_across_kinds(leave, manager, item_ids):
    first_page = (await leave.get(manager, "/inbox", limit=1)).json()

    assert await leave.list_inbox_ids(manager, cursor=first_page["nextCursor"]) == item_ids[1:]


@pytest.mark.parametrize(
    ("params", "expected_indexes"),
    [
        ({"kind": "flow"}, [0, 2]),
        ({"kind": "leave"}, [1]),
        ({"searchText": "LISBON"}, [0]),
        ({"searchText": "annual"}, [1]),
        ({"searchText": "dang thu"}, [1, 2]),
    ],
)
async def test_filter_selects_matching_items(leave, manager, item_ids, params, expected_indexes):
    assert await leave.list_inbox_ids(manager, **params) == [item_ids[index] for index in expected_indexes]


async def test_form_filter_leaves_out_leave(leave, manager, form, item_ids):
    assert await leave.list_inbox_ids(manager, formId=str(form.id)) == [item_ids[0], item_ids[2]]


async def test_decided_items_are_not_listed(leave, session, employee, manager):
    await create_completed_flow(session, employee, manager)
    await leave.create_approved(employee, manager)

    assert await leave.list_inbox_ids(manager) == []


@pytest.mark.usefixtures("item_ids")
async def test_initiator_has_an_empty_inbox(leave, colleague):
    assert await leave.list_inbox_ids(colleague) == []


async def test_delegate_gets_every_item_except_their_own(leave, session, manager, colleague, item_ids):
    await create_delegation(session, delegator=manager, delegate=colleague)

    assert await leave.list_inbox_ids(colleague) == item_ids[:1]
    assert await leave.list_inbox_ids(manager) == item_ids[1:]


async def test_fallback_approver_gets_only_leave_without_an_active_manager(
    leave, session, organization, employee, administrator, leave_type
):
    organization.fallback_approver_id = administrator.id
    inactive_manager = await create_user(session, organization, is_active=False)
    requester = await create_user(session, organization, manager=inactive_manager)
    await create_balance(session, requester, leave_type)
    await leave.create_pending(employee)

    request_id = await leave.create_pending(requester)

    assert await leave.list_inbox_ids(administrator) == [request_id]


async def test_fallback_approver_never_gets_their_own_leave(leave, session, organization, employee):
    await leave.create_pending(employee)
    employee.manager_id = None
    organization.fallback_approver_id = employee.id
    await session.flush()

    assert await leave.list_inbox_ids(employee) == []


@pytest.mark.usefixtures("item_ids")
async def test_page_takes_five_statements(leave, manager, statements):
    statements.clear()

    await leave.list_inbox_ids(manager)

    assert len(statements) == 5
