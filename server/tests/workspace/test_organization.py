import pytest

from tests.flows.factories import create_pending_flow
from tests.workspace.browser import get_field_error, get_text, list_audit_entries

VALUES = {"name": "Alder", "time_zone": "UTC", "weekend_days": [6, 7]}


async def test_settings_are_saved(browser, session, organization, manager):
    await browser.post(
        "/organization",
        name="Birch",
        time_zone="Asia/Dubai",
        weekend_days=[6, 5],
        fallback_approver=manager.email,
    )

    await session.refresh(organization)
    assert (organization.name, organization.time_zone) == ("Birch", "Asia/Dubai")
    assert (organization.weekend_days, organization.fallback_approver_id) == ([5, 6], manager.id)


async def test_unchanged_settings_are_not_audited(browser, session):
    await browser.post("/organization", **VALUES)

    assert await list_audit_entries(session, "organization.updated") == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("time_zone", "Mars/Base"), ("weekend_days", [1, 2, 3, 4, 5, 6, 7]), ("fallback_approver", "Nobody")],
)
async def test_invalid_setting_is_marked(browser, field, value):
    assert get_field_error(await browser.post("/organization", **VALUES | {field: value}), field)


async def test_home_of_a_new_organization_starts_with_people(browser):
    assert "0 of 6 Next: add your people" in get_text(await browser.get("/"))


async def test_home_counts_pending_flows(browser, session, employee):
    await create_pending_flow(session, employee)

    assert "Pending flows 1" in get_text(await browser.get("/"))
