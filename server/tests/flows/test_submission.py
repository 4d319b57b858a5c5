from countersign.forms.publishing import publish_form_version, set_form_active
from countersign.realtime.events import EventType
from tests.factories import create_organization, create_user
from tests.flows.api import (
    get_detail,
    list_approver_names,
    list_audit_actions,
    list_notification_kinds,
    post_action,
    put_draft,
)
from tests.flows.factories import create_draft, create_pending_flow
from tests.forms.factories import EXPENSE_FIELDS, EXPENSE_VALUES, build_definition, create_published_form
from tests.responses import get_error


async def submit_flow(client, user, flow):
    return await post_action(client, user, flow, "submit")


async def test_submit_copies_the_chain_and_makes_step_1_pending(client, employee, draft):
    flow = (await submit_flow(client, employee, draft)).json()

    assert (flow["status"], flow["stepStatuses"]) == ("pending", ["pending", "waiting"])
    assert list_approver_names(flow["steps"]) == ["Test Manager", "Test Finance"]


async def test_title_is_the_first_text_field(client, employee, draft):
    assert (await submit_flow(client, employee, draft)).json()["title"] == "Client workshop"


async def test_total_amount_is_the_first_table_total(client, employee, draft):
    assert (await submit_flow(client, employee, draft)).json()["totalAmount"] == "19.75"


async def test_largest_possible_total_is_stored_exactly(client, session, employee):
    draft = await create_draft(session, employee, expenses=[{"amount": "999999999999999.99"}] * 500)
    await submit_flow(client, employee, draft)

    assert (await get_detail(client, employee, draft))["totalAmount"] == "499999999999999995.00"


async def test_submit_drops_blank_values_and_rows(client, session, employee):
    draft = await create_draft(session, employee, receipts=[], expenses=[{}, *EXPENSE_VALUES["expenses"]])

    assert (await submit_flow(client, employee, draft)).json()["values"] == EXPENSE_VALUES


async def test_numbers_count_within_each_organization(session, employee):
    other_organization = await create_organization(session)
    other_manager = await create_user(session, other_organization)
    outsider = await create_user(session, other_organization, manager=other_manager)

    flows = [await create_pending_flow(session, user) for user in (employee, outsider, employee)]

    assert [flow.number for flow in flows] == [1001, 1001, 1002]


async def test_invalid_values_name_their_fields_and_keep_the_draft(client, session, employee):
    draft = await create_draft(session, employee, date=None, expenses=[{"amount": "ten"}])

    response = await submit_flow(client, employee, draft)

    assert get_error(response) == (422, "invalid_values")
    assert response.json()["fields"] == {"date": "required", "expenses.0.amount": "invalid_number"}
    assert (await get_detail(client, employee, draft))["status"] == "draft"


async def test_repeated_submit_returns_the_same_flow(client, session, employee, manager, draft):
    first_response = await submit_flow(client, employee, draft)

    second_response = await submit_flow(client, employee, draft)

    assert second_response.json() == first_response.json()
    assert await list_notification_kinds(session, manager) == ["step_assigned"]


async def test_submit_is_audited(client, session, employee, draft):
    await submit_flow(client, employee, draft)

    assert await list_audit_actions(session, draft) == ["flow.submitted"]


async def test_submit_publishes_to_the_participants(
    client, employee, manager, finance, draft, published_events
):
    published_events.clear()

    await submit_flow(client, employee, draft)

    assert {event.type: set(event.recipient_ids) for event in published_events} == {
        EventType.FLOW_CHANGED: {employee.id, manager.id, finance.id},
        EventType.STEP_ASSIGNED: {manager.id},
        EventType.NOTIFICATION_CREATED: {manager.id},
    }


async def test_draft_of_an_older_version_answers_form_changed(client, session, employee, form, draft):
    await publish_form_version(session, employee, form.id, build_definition())

    assert get_error(await submit_flow(client, employee, draft)) == (409, "form_changed")


async def test_draft_saved_with_the_new_version_uses_its_chain(client, session, employee, form, draft):
    await publish_form_version(session, employee, form.id, build_definition(chain=["manager"]))
    await put_draft(client, employee, draft.id, form.id, EXPENSE_VALUES)

    flow = (await submit_flow(client, employee, draft)).json()

    assert (flow["formVersion"], flow["stepStatuses"]) == (2, ["pending"])


async def test_retired_form_cannot_be_submitted(client, session, employee, form, draft):
    await set_form_active(session, employee, form.id, is_active=False)

    assert get_error(await submit_flow(client, employee, draft)) == (409, "form_retired")


async def test_flow_keeps_a_choice_that_a_later_version_removes(client, session, employee):
    dropdown = {"key": "team", "label": "Team", "type": "dropdown", "required": True, "choices": ["Sales"]}
    form = await create_published_form(session, employee, fields=[*EXPENSE_FIELDS, dropdown])
    flow = await create_pending_flow(session, employee, form, team="Sales")

    await publish_form_version(session, employee, form.id, build_definition(name="Renamed"))

    detail = await get_detail(client, employee, flow)
    assert (detail["formName"], detail["fields"][-1], detail["values"]["team"]) == (
        "Expense claim",
        dropdown,
        "Sales",
    )
