import pytest

from countersign.leave.models import LeaveBalance
from countersign.realtime.events import EventType
from tests.factories import get_auth_headers
from tests.leave.factories import create_balance
from tests.workspace.browser import get_text, list_audit_entries

REFUSAL_TEXT = "“Annual leave” cannot be deleted"


@pytest.fixture
def delete_leave_type(browser, leave_type):
    path = f"/leave/types/{leave_type.id}/delete"
    return lambda: browser.post(path)


async def test_deleted_type_is_not_offered_in_the_app(delete_leave_type, client, employee):
    await delete_leave_type()

    assert (await client.get("/leave/types", headers=get_auth_headers(employee))).json() == []


async def test_unused_balance_is_deleted_with_its_type(delete_leave_type, session, employee, leave_type):
    await create_balance(session, employee, leave_type)

    await delete_leave_type()

    assert await session.get(LeaveBalance, (employee.id, leave_type.id, 2027), populate_existing=True) is None


async def test_type_with_a_cancelled_request_is_not_deleted(delete_leave_type, client, leave, employee):
    request_id = await leave.create_pending(employee)
    await client.post(f"/leave/requests/{request_id}/cancel", headers=get_auth_headers(employee))

    assert REFUSAL_TEXT in get_text(await delete_leave_type())


@pytest.mark.parametrize("column", ["used", "pending"])
async def test_type_with_charged_days_is_not_deleted(
    delete_leave_type, session, employee, leave_type, column
):
    setattr(await create_balance(session, employee, leave_type), column, 1)
    await session.flush()

    assert REFUSAL_TEXT in get_text(await delete_leave_type())


async def test_deletion_is_audited(delete_leave_type, session, administrator):
    await delete_leave_type()

    (entry,) = await list_audit_entries(session, "leave_type.deleted")
    assert (entry.actor_id, entry.details) == (administrator.id, {"name": "Annual leave"})


async def test_deletion_is_published(delete_leave_type, published_events):
    await delete_leave_type()

    assert [event.type for event in published_events] == [EventType.ORGANIZATION_CHANGED]


async def test_earlier_audit_entry_still_names_the_deleted_type(delete_leave_type, browser, employee):
    await browser.post("/leave/open-year?year=2027")

    await delete_leave_type()

    assert "Leave type: Annual leave" in get_text(await browser.get("/records/audit", target=employee.id))
