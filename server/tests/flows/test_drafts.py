import json
from uuid import uuid4

import pytest

from countersign.forms.publishing import publish_form_version, set_form_active
from tests.factories import get_auth_headers
from tests.flows.api import get_detail, get_flow, list_titles, post_action, put_draft
from tests.flows.factories import create_completed_flow, create_rejected_flow
from tests.forms.factories import EXPENSE_FIELDS, EXPENSE_VALUES, build_definition, create_published_form
from tests.responses import get_error


async def delete_flow(client, user, flow):
    return await client.delete(f"/flows/{flow.id}", headers=get_auth_headers(user))


async def copy_flow(client, user, flow, draft_id=None):
    return await post_action(client, user, flow, "copy", {"id": str(draft_id or uuid4())})


async def test_draft_keeps_incomplete_and_invalid_values(client, employee, form):
    values = {"date": "soon", "expenses": [{"amount": "12,"}, {}]}

    response = await put_draft(client, employee, uuid4(), form.id, values)

    assert (response.json()["status"], response.json()["values"]) == ("draft", values)


async def test_saving_again_replaces_the_draft(client, employee, form, draft):
    await put_draft(client, employee, draft.id, form.id, {"purpose": "Team lunch"})

    assert await list_titles(client, employee) == ["Team lunch"]


async def test_unknown_key_is_refused(client, employee, form):
    response = await put_draft(client, employee, uuid4(), form.id, {"status": "completed"})

    assert get_error(response) == (422, "invalid_values")
    assert response.json()["fields"] == {"status": "unknown_field"}


@pytest.mark.parametrize(
    "values",
    [{"purpose": "\x00"}, {"\ud800": "a"}, {"purpose": 1.5}, {"expenses": [{"item": ["nested"]}]}],
    ids=["NUL", "lone surrogate", "float", "nesting"],
)
async def test_malformed_values_answer_422(client, employee, form, values):
    content = json.dumps({"formId": str(form.id), "values": values})
    headers = get_auth_headers(employee) | {"Content-Type": "application/json"}

    response = await client.put(f"/flows/{uuid4()}", content=content, headers=headers)

    assert get_error(response) == (422, "invalid_request")


async def test_late_save_does_not_change_a_submitted_flow(client, employee, form, pending_flow):
    response = await put_draft(client, employee, pending_flow.id, form.id, {"purpose": "Changed"})

    assert get_error(response) == (409, "already_submitted")
    assert (await get_detail(client, employee, pending_flow))["values"] == EXPENSE_VALUES


async def test_saving_under_another_users_flow_id_answers_404(client, manager, form, pending_flow):
    response = await put_draft(client, manager, pending_flow.id, form.id, {})

    assert response.status_code == 404


async def test_draft_cannot_change_its_form(client, session, employee, draft):
    other_form = await create_published_form(session, employee)

    response = await put_draft(client, employee, draft.id, other_form.id, {})

    assert response.json()["fields"] == {"formId": "form_mismatch"}


async def test_draft_of_an_older_version_keeps_removed_keys(client, session, employee, form):
    await publish_form_version(session, employee, form.id, build_definition(fields=EXPENSE_FIELDS[:1]))

    response = await put_draft(client, employee, uuid4(), form.id, EXPENSE_VALUES, formVersion=1)

    assert (response.json()["formVersion"], response.json()["values"]) == (1, EXPENSE_VALUES)


async def test_retired_form_takes_no_new_draft(client, session, employee, form):
    await set_form_active(session, employee, form.id, is_active=False)

    response = await put_draft(client, employee, uuid4(), form.id, {})

    assert get_error(response) == (409, "form_retired")
    assert await list_titles(client, employee) == []


async def test_deleted_draft_is_gone(client, employee, draft):
    response = await delete_flow(client, employee, draft)

    assert response.status_code == 204
    assert (await get_flow(client, employee, draft)).status_code == 404


async def test_submitted_flow_cannot_be_deleted(client, employee, pending_flow):
    assert get_error(await delete_flow(client, employee, pending_flow)) == (409, "already_submitted")


@pytest.mark.parametrize("create_finished_flow", [create_rejected_flow, create_completed_flow])
async def test_copy_is_a_draft_linked_to_its_source(client, session, employee, manager, create_finished_flow):
    source = await create_finished_flow(session, employee, manager)

    copy = (await copy_flow(client, employee, source)).json()

    assert (copy["status"], copy["values"]) == ("draft", EXPENSE_VALUES)
    assert copy["sourceFlow"] == {"id": str(source.id), "number": source.number, "canOpen": True}


async def test_repeated_copy_keeps_later_edits(client, session, employee, manager):
    source = await create_rejected_flow(session, employee, manager)
    draft_id = uuid4()
    await copy_flow(client, employee, source, draft_id)
    await put_draft(client, employee, draft_id, source.form_id, {"purpose": "Corrected"})

    await copy_flow(client, employee, source, draft_id)

    assert await list_titles(client, employee, status="draft") == ["Corrected"]


async def test_copy_does_not_overwrite_another_draft(client, session, employee, manager, form, draft):
    source = await create_rejected_flow(session, employee, manager, form)

    response = await copy_flow(client, employee, source, draft.id)

    assert response.json()["fields"] == {"id": "already_used"}


async def test_pending_flow_cannot_be_copied(client, employee, pending_flow):
    assert get_error(await copy_flow(client, employee, pending_flow)) == (409, "not_finished")


async def test_only_the_initiator_can_copy(client, session, employee, manager):
    source = await create_rejected_flow(session, employee, manager)

    assert get_error(await copy_flow(client, manager, source)) == (403, "not_initiator")
