import pytest

from countersign.core.errors import InvalidRequestError
from countersign.forms.publishing import publish_form_version, set_form_active
from tests.factories import create_organization, create_user, get_auth_headers
from tests.flows.api import list_audit_actions
from tests.forms.factories import (
    EXPENSE_FIELDS,
    build_conditional_step,
    build_definition,
    create_published_form,
)


@pytest.fixture
async def outsider(session):
    return await create_user(session, await create_organization(session))


async def list_form_names(client, user, **query):
    response = await client.get("/forms", params=query, headers=get_auth_headers(user))
    return [form["name"] for form in response.json()]


async def get_form(client, user, form):
    return await client.get(f"/forms/{form.id}", headers=get_auth_headers(user))


async def test_list_has_the_organizations_forms_by_name(client, session, employee, outsider):
    await create_published_form(session, employee, name="Travel request")
    await create_published_form(session, employee, name="Expense claim")
    await create_published_form(session, outsider, name="Another organization’s form")

    assert await list_form_names(client, employee) == ["Expense claim", "Travel request"]


async def test_retired_form_is_listed_only_on_request(client, session, employee):
    form = await create_published_form(session, employee)

    await set_form_active(session, employee, form.id, is_active=False)

    assert await list_form_names(client, employee) == []
    assert await list_form_names(client, employee, includeRetired=True) == ["Expense claim"]


async def test_list_takes_two_statements(client, session, employee, statements):
    await create_published_form(session, employee)
    statements.clear()

    await list_form_names(client, employee)

    assert len(statements) == 2


async def test_detail_has_the_newest_version(client, session, employee):
    form = await create_published_form(session, employee)
    await publish_form_version(session, employee, form.id, build_definition(fields=EXPENSE_FIELDS[:1]))

    detail = (await get_form(client, employee, form)).json()

    assert (detail["version"], detail["fields"]) == (2, EXPENSE_FIELDS[:1])


async def test_detail_names_the_fields_that_change_the_route(client, session, employee, manager):
    form = await create_published_form(
        session, employee, chain=[build_conditional_step(manager, threshold="5")]
    )

    assert (await get_form(client, employee, form)).json()["routeFieldKeys"] == ["expenses"]


async def test_form_of_another_organization_answers_404(client, session, employee, outsider):
    form = await create_published_form(session, outsider)

    assert (await get_form(client, employee, form)).status_code == 404


async def test_chain_cannot_name_a_user_of_another_organization(session, employee, outsider):
    with pytest.raises(InvalidRequestError):
        await create_published_form(session, employee, chain=[outsider])


async def test_publishing_and_retiring_are_audited(session, employee):
    form = await create_published_form(session, employee)

    await set_form_active(session, employee, form.id, is_active=False)

    assert await list_audit_actions(session, form) == ["form.published", "form.retired"]
