import re

from countersign.users.models import Role
from tests.delegations.factories import create_delegation
from tests.factories import create_user, get_auth_headers, get_default_device_id
from tests.flows.factories import create_pending_flow
from tests.forms.factories import create_published_form
from tests.workspace.browser import get_field_error, get_text, list_audit_entries


async def deactivate_user(browser, user, **values):
    return await browser.post(f"/people/{user.id}/deactivate", **values)


async def list_assignee_ids(client, flow, viewer):
    response = await client.get(f"/flows/{flow.id}", headers=get_auth_headers(viewer))
    return [step["approver"]["id"] for step in response.json()["steps"]]


async def test_temporary_password_signs_in_on_the_app(browser, client, employee):
    response = await browser.post(f"/people/{employee.id}/temporary-password")
    password = re.search(r"<output[^>]*>([^<]+)", response.text)[1]

    device = {"label": "Pixel 9", "platform": "android"}
    login = await client.post(
        "/auth/login", json={"email": employee.email, "password": password, "device": device}
    )

    assert "challenge" in login.json()


async def test_administrator_cannot_issue_their_own_temporary_password(browser, administrator):
    assert "Change password" in get_text(await browser.post(f"/people/{administrator.id}/temporary-password"))


async def test_revoked_device_is_signed_out(browser, client, employee):
    await browser.post(f"/people/{employee.id}/devices/{get_default_device_id(employee)}/revoke")

    assert (await client.get("/me", headers=get_auth_headers(employee))).json()["code"] == "device_revoked"


async def test_revocation_is_in_the_audit_log_of_the_owner(browser, employee):
    await browser.post(f"/people/{employee.id}/devices/{get_default_device_id(employee)}/revoke")

    assert "Device revoked" in get_text(await browser.get("/records/audit", target=employee.id))


async def test_sessions_stay_ended_after_reactivation(browser, client, session, employee):
    await deactivate_user(browser, employee)
    await browser.post(f"/people/{employee.id}/reactivate")

    await session.refresh(employee)
    assert employee.is_active
    assert (await client.get("/me", headers=get_auth_headers(employee))).status_code == 401


async def test_deactivation_page_lists_only_forms_that_name_the_person(browser, session, employee, manager):
    await create_published_form(session, manager, name="Purchase order", chain=[employee])
    await create_published_form(session, manager, name="Travel request", chain=[manager])

    text = get_text(await browser.get(f"/people/{employee.id}/deactivate"))

    assert "Purchase order" in text
    assert "Travel request" not in text


async def test_deactivation_page_names_the_delegator(browser, session, employee, manager):
    await create_delegation(session, delegator=manager, delegate=employee)

    response = await browser.get(f"/people/{employee.id}/deactivate")

    assert "no longer stand in for Test Manager" in get_text(response)


async def test_deactivation_is_audited(browser, session, administrator, employee):
    await deactivate_user(browser, employee)

    (entry,) = await list_audit_entries(session, "user.deactivated")
    assert (entry.actor_id, entry.target_id) == (administrator.id, employee.id)


async def test_deactivation_moves_pending_and_waiting_steps(browser, client, session, employee, manager):
    successor = await create_user(session, employee.organization)
    form = await create_published_form(session, manager, chain=["manager", manager])
    flow = await create_pending_flow(session, employee, form)

    await deactivate_user(browser, manager, successor=successor.email)

    assert await list_assignee_ids(client, flow, employee) == [str(successor.id)] * 2


async def test_open_step_without_a_successor_changes_nothing(browser, client, session, employee, manager):
    await create_pending_flow(session, employee)

    response = await deactivate_user(browser, manager)

    assert get_field_error(response, "successor") == "Choose a person."
    assert (await client.get("/me", headers=get_auth_headers(manager))).json()["isManager"]


async def test_administrator_cannot_inherit_their_own_request(browser, session, administrator, manager):
    administrator.manager_id = manager.id
    await create_pending_flow(session, administrator)

    response = await deactivate_user(browser, manager, successor=administrator.email)

    assert "their own request" in get_field_error(response, "successor")


async def test_successor_becomes_the_fallback_approver(browser, session, organization, employee, manager):
    organization.fallback_approver_id = employee.id
    await session.flush()

    await deactivate_user(browser, employee, successor=manager.email)

    await session.refresh(organization)
    assert organization.fallback_approver_id == manager.id


async def test_report_can_be_promoted_to_lead_the_team(browser, session, organization, employee, manager):
    teammate = await create_user(session, organization, manager=manager)

    await deactivate_user(browser, manager, new_manager=employee.email)

    await session.refresh(employee)
    await session.refresh(teammate)
    assert (employee.manager_id, teammate.manager_id) == (None, employee.id)


async def test_last_administrator_cannot_be_deactivated(browser, session, organization, administrator):
    await create_user(session, organization, role=Role.ADMIN, is_active=False)

    assert "last administrator" in get_text(await deactivate_user(browser, administrator))
