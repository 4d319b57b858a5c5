import asyncio

import pytest
from httpx import ASGITransport, AsyncClient

from countersign.users.models import Role
from countersign.users.queries import find_user_by_email
from tests.factories import create_organization, create_user, get_auth_headers
from tests.flows.factories import create_pending_flow
from tests.workspace.browser import (
    WorkspaceBrowser,
    get_field_error,
    get_input_value,
    get_next_page_query,
    get_text,
    list_audit_entries,
)


async def edit_person(browser, user, **values):
    return await browser.post(f"/people/{user.id}", **{"name": user.name, "email": user.email, **values})


async def test_added_person_has_a_normalized_email_and_their_manager(browser, session, manager):
    await browser.post("/people/new", name="An Vu", email=" An@Alder.example ", manager="test manager")

    assert (await find_user_by_email(session, "an@alder.example")).manager_id == manager.id


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("name", "x" * 201), ("email", "an@"), ("manager", "Nobody Known")]
)
async def test_invalid_value_is_marked_and_kept(browser, field, value):
    response = await browser.post(
        "/people/new", **{"name": "An Vu", "email": "an@alder.example", field: value}
    )

    assert get_field_error(response, field)
    assert get_input_value(response, field) == value


async def test_nul_is_removed_from_typed_text(browser, session):
    await browser.post("/people/new", name="An\0 Vu", email="an@alder.example")

    assert (await find_user_by_email(session, "an@alder.example")).name == "An Vu"


async def test_email_of_any_organization_cannot_be_reused(browser, session):
    outsider = await create_user(session, await create_organization(session))

    response = await browser.post("/people/new", name="An Vu", email=outsider.email.upper())

    assert "already uses" in get_field_error(response, "email")


async def test_manager_of_another_organization_is_not_found(browser, session, employee):
    outsider = await create_user(session, await create_organization(session))

    assert get_field_error(await edit_person(browser, employee, manager=outsider.email), "manager")


async def test_ambiguous_manager_name_asks_for_the_email(browser, session, organization, employee, manager):
    await create_user(session, organization, name=manager.name)

    assert "Use the email" in get_field_error(
        await edit_person(browser, employee, manager=manager.name), "manager"
    )


async def test_saving_the_shown_values_keeps_a_deactivated_manager(browser, session, employee, manager):
    manager.is_active = False
    await session.flush()
    reference = get_input_value(await browser.get(f"/people/{employee.id}"), "manager")

    await edit_person(browser, employee, name="New Name", manager=reference)

    await session.refresh(employee)
    assert (employee.name, employee.manager_id) == ("New Name", manager.id)


async def test_indirect_manager_cycle_is_refused(browser, session, organization, employee, manager):
    intern = await create_user(session, organization, manager=employee)

    response = await edit_person(browser, manager, manager=intern.email)

    assert "report to themselves" in get_field_error(response, "manager")


async def test_simultaneous_edits_cannot_close_a_cycle(real_commits, app, browser, session, administrator):
    first, second = [await create_user(session, administrator.organization) for _ in range(2)]
    await session.commit()

    async with AsyncClient(transport=ASGITransport(app), base_url="https://testserver") as other_client:
        other_browser = WorkspaceBrowser(other_client).use_session_of(administrator)
        responses = await asyncio.gather(
            edit_person(browser, first, manager=second.email),
            edit_person(other_browser, second, manager=first.email),
        )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_last_administrator_keeps_the_role(browser, administrator):
    assert "last administrator" in get_field_error(
        await edit_person(browser, administrator), "is_administrator"
    )


async def test_edit_audits_only_the_differences(browser, session, employee, manager):
    await edit_person(browser, employee, manager=manager.email, is_administrator="on")

    (entry,) = await list_audit_entries(session, "user.updated")
    assert entry.details == {"role": {"from": Role.EMPLOYEE, "to": Role.ADMIN}}


async def test_new_manager_sees_the_existing_flows_of_their_report(browser, client, session, employee):
    flow = await create_pending_flow(session, employee)
    new_manager = await create_user(session, employee.organization)

    await edit_person(browser, employee, manager=new_manager.email)

    response = await client.get("/flows?scope=team&status=pending", headers=get_auth_headers(new_manager))
    assert [item["id"] for item in response.json()["items"]] == [str(flow.id)]


async def test_search_ignores_case_and_accents(browser, session, organization, manager):
    await create_user(session, organization, name="Đặng Thu Hà")

    text = get_text(await browser.get("/people", search="THU HA"))

    assert "Đặng Thu Hà" in text
    assert manager.name not in text


async def test_suggestions_leave_out_deactivated_people(browser, session, organization):
    active_user = await create_user(session, organization, name="An Vu")
    await create_user(session, organization, name="An Vu", is_active=False)

    response = await browser.get("/people/suggestions", search="an vu")

    assert response.json() == [f"An Vu <{active_user.email}>"]


async def test_people_are_sorted_without_accents(browser, session, organization):
    for name in ("Zoe Hart", "Đặng Thu Hà"):
        await create_user(session, organization, name=name)

    text = get_text(await browser.get("/people"))

    assert text.index("Đặng Thu Hà") < text.index("Zoe Hart")


async def test_next_page_continues_after_the_first(browser, session, organization):
    for index in range(51):
        await create_user(session, organization, name=f"Person {index:02}", is_signed_in=False)

    text = get_text(await browser.get("/people" + get_next_page_query(await browser.get("/people"))))

    assert "Person 50" in text
    assert "Person 49" not in text


async def test_change_of_manager_says_which_flows_stay(browser, session, employee, successor):
    await create_pending_flow(session, employee)

    response = await edit_person(browser, employee, manager=successor.email)

    assert "1 pending flow stays with Test Manager" in get_text(response)


async def test_search_without_a_result_links_to_deactivated_people(browser, session, organization):
    await create_user(session, organization, name="Oliver Grant", is_active=False)

    response = await browser.get("/people", search="Oliver")

    assert 'href="/admin/people?show=deactivated&amp;search=Oliver"' in response.text
