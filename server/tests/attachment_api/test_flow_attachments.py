from uuid import uuid4

import pytest

from countersign.forms.publishing import publish_form_version
from tests.attachment_api.api import download_attachment, upload_file, upload_to_flow
from tests.attachments.files import PDF, PNG
from tests.delegations.factories import create_delegation
from tests.factories import create_organization, create_user, get_auth_headers
from tests.flows.api import get_detail, post_action, put_draft
from tests.flows.factories import create_draft
from tests.forms.factories import EXPENSE_FIELDS, EXPENSE_VALUES, build_definition


async def save_values(client, user, draft, **values):
    return await put_draft(client, user, draft.id, draft.form_id, EXPENSE_VALUES | values)


@pytest.fixture
async def pending_flow(client, employee, draft_with_receipt):
    (await post_action(client, employee, draft_with_receipt, "submit")).raise_for_status()
    return draft_with_receipt


async def test_detail_lists_the_attachment(client, manager, pending_flow, receipt_id):
    assert (await get_detail(client, manager, pending_flow))["attachments"] == [
        {
            "id": receipt_id,
            "fieldKey": "receipts",
            "name": "Receipt.pdf",
            "mimeType": "application/pdf",
            "sizeBytes": len(PDF),
        }
    ]


@pytest.mark.usefixtures("pending_flow")
async def test_approver_and_delegate_can_download(client, session, organization, manager, receipt_id):
    delegate = await create_user(session, organization)
    await create_delegation(session, delegator=manager, delegate=delegate)

    assert [
        (await download_attachment(client, user, receipt_id)).content for user in (manager, delegate)
    ] == [PDF, PDF]


@pytest.mark.usefixtures("pending_flow")
async def test_colleague_and_outsider_get_404(client, session, organization, manager, receipt_id):
    colleague = await create_user(session, organization, manager=manager)
    outsider = await create_user(session, await create_organization(session))

    assert {
        (await download_attachment(client, user, receipt_id)).status_code for user in (colleague, outsider)
    } == {404}


@pytest.mark.usefixtures("draft_with_receipt")
async def test_manager_cannot_download_from_a_draft(client, manager, receipt_id):
    assert (await download_attachment(client, manager, receipt_id)).status_code == 404


async def test_values_may_refer_to_an_upload_afterwards(client, employee, draft, receipt_id):
    await upload_to_flow(client, employee, draft, id=receipt_id)
    await save_values(client, employee, draft, receipts=[receipt_id])

    flow = (await post_action(client, employee, draft, "submit")).json()

    assert [attachment["id"] for attachment in flow["attachments"]] == [receipt_id]


async def test_submit_waits_for_every_upload(client, session, employee, receipt_id):
    draft = await create_draft(session, employee, receipts=[receipt_id])

    response = await post_action(client, employee, draft, "submit")

    assert response.json()["fields"] == {"receipts": "attachment_missing"}


@pytest.mark.usefixtures("draft_with_receipt")
async def test_values_cannot_refer_to_an_attachment_of_another_flow(client, session, employee, receipt_id):
    other_draft = await create_draft(session, employee, receipts=[receipt_id])

    response = await post_action(client, employee, other_draft, "submit")

    assert response.json()["fields"] == {"receipts": "attachment_missing"}


async def test_upload_must_fit_its_field_in_the_newest_version(
    client, session, employee, draft_with_receipt, receipt_id
):
    fields = [field | {"type": "image"} if field["key"] == "receipts" else field for field in EXPENSE_FIELDS]
    await publish_form_version(session, employee, draft_with_receipt.form_id, build_definition(fields=fields))
    await save_values(client, employee, draft_with_receipt, receipts=[receipt_id])

    response = await post_action(client, employee, draft_with_receipt, "submit")

    assert response.json()["fields"] == {"receipts": "invalid_type"}


async def test_submit_deletes_uploads_that_no_value_refers_to(client, employee, draft, receipt_id):
    await upload_to_flow(client, employee, draft, id=receipt_id)

    await post_action(client, employee, draft, "submit")

    assert (await download_attachment(client, employee, receipt_id)).status_code == 404


async def test_removing_an_id_from_the_values_deletes_the_attachment(
    client, employee, draft_with_receipt, receipt_id
):
    await save_values(client, employee, draft_with_receipt, receipts=[])

    assert (await download_attachment(client, employee, receipt_id)).status_code == 404


async def test_deleting_a_draft_deletes_its_attachments(client, employee, draft_with_receipt, receipt_id):
    await client.delete(f"/flows/{draft_with_receipt.id}", headers=get_auth_headers(employee))

    assert (await download_attachment(client, employee, receipt_id)).status_code == 404


async def test_copy_has_the_files_but_not_the_signature(client, employee, draft_with_receipt, receipt_id):
    signature_id = str(uuid4())
    await save_values(client, employee, draft_with_receipt, receipts=[receipt_id], signature=signature_id)
    await upload_to_flow(
        client, employee, draft_with_receipt, "signature", id=signature_id, name="a.png", content=PNG
    )
    await post_action(client, employee, draft_with_receipt, "submit")
    await post_action(client, employee, draft_with_receipt, "cancel")

    copy = (await post_action(client, employee, draft_with_receipt, "copy", {"id": str(uuid4())})).json()

    [attachment] = copy["attachments"]
    assert copy["values"] == EXPENSE_VALUES | {"receipts": [attachment["id"]]}
    assert (await download_attachment(client, employee, attachment["id"])).content == PDF


async def test_copy_keeps_the_order_of_the_files(client, session, employee):
    first_id, second_id = str(uuid4()), str(uuid4())
    flow = await create_draft(session, employee, receipts=[first_id, second_id])
    await upload_to_flow(client, employee, flow, id=second_id, name="Page 2.pdf")
    await upload_to_flow(client, employee, flow, id=first_id, name="Page 1.pdf")
    await post_action(client, employee, flow, "submit")
    await post_action(client, employee, flow, "cancel")

    copy = (await post_action(client, employee, flow, "copy", {"id": str(uuid4())})).json()

    names_by_id = {attachment["id"]: attachment["name"] for attachment in copy["attachments"]}
    assert [names_by_id[copy_id] for copy_id in copy["values"]["receipts"]] == ["Page 1.pdf", "Page 2.pdf"]


async def test_copy_cannot_add_files_to_a_draft_that_has_uploads(client, employee, pending_flow):
    await post_action(client, employee, pending_flow, "cancel")
    draft_id = uuid4()
    await put_draft(client, employee, draft_id, pending_flow.form_id, {})
    await upload_file(client, employee, ownerType="flow", ownerId=draft_id, fieldKey="receipts")

    response = await post_action(client, employee, pending_flow, "copy", {"id": str(draft_id)})

    assert response.json()["fields"] == {"id": "already_used"}
