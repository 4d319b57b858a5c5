from uuid import uuid4

import pytest

from tests.attachment_api.api import delete_attachment, download_attachment, upload_to_leave
from tests.factories import create_user, get_auth_headers
from tests.leave.factories import create_balance, create_leave_type
from tests.responses import get_error


@pytest.fixture
def request_id():
    return str(uuid4())


@pytest.fixture
async def note_id(client, employee, request_id):
    return (await upload_to_leave(client, employee, request_id)).json()["id"]


@pytest.fixture
async def submitted_request(client, session, organization, employee, request_id, note_id):
    leave_type = await create_leave_type(session, organization)
    await create_balance(session, employee, leave_type, year=2027)
    body = {"id": request_id, "leaveTypeId": str(leave_type.id), "start": "2027-06-14", "end": "2027-06-14"}
    (await client.post("/leave/requests", json=body, headers=get_auth_headers(employee))).raise_for_status()


async def test_only_the_uploader_sees_a_file_before_its_request_exists(client, employee, manager, note_id):
    assert (await download_attachment(client, employee, note_id)).status_code == 200
    assert (await download_attachment(client, manager, note_id)).status_code == 404


@pytest.mark.usefixtures("note_id")
async def test_second_file_is_refused(client, employee, request_id):
    response = await upload_to_leave(client, employee, request_id)

    assert get_error(response) == (422, "too_many_attachments")
    assert response.json()["details"] == {"maxCount": 1}


async def test_another_users_upload_does_not_use_the_requesters_slot(client, employee, manager, request_id):
    await upload_to_leave(client, manager, request_id)

    assert (await upload_to_leave(client, employee, request_id)).status_code == 200


@pytest.mark.usefixtures("submitted_request")
async def test_file_of_a_submitted_request_cannot_be_deleted(client, employee, note_id):
    assert get_error(await delete_attachment(client, employee, note_id)) == (409, "attachments_frozen")


@pytest.mark.usefixtures("submitted_request")
async def test_upload_to_a_hidden_request_answers_404(client, session, organization, request_id):
    colleague = await create_user(session, organization)

    assert (await upload_to_leave(client, colleague, request_id)).status_code == 404
