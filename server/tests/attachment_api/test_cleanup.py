from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete

from countersign.attachments.cleanup import delete_expired_uploads, delete_unreferenced_files
from countersign.attachments.models import Attachment
from countersign.core.clock import get_now
from tests.attachment_api.api import delete_attachment, download_attachment, upload_to_leave
from tests.attachments.files import PDF, list_stored_files
from tests.factories import get_auth_headers
from tests.flows.api import post_action

pytestmark = pytest.mark.usefixtures("draft_with_receipt")


async def clean_up(session, settings, *, after_hours):
    with time_machine.travel(get_now() + timedelta(hours=after_hours)):
        await delete_expired_uploads(session)
        await delete_unreferenced_files(session, settings.attachment_directory)


@pytest.mark.parametrize(("hours", "status_code", "file_count"), [(23, 200, 2), (25, 404, 1)])
async def test_unreferenced_upload_lasts_24_hours(
    client, session, settings, employee, hours, status_code, file_count
):
    attachment = (await upload_to_leave(client, employee, uuid4())).json()

    await clean_up(session, settings, after_hours=hours)

    assert (await download_attachment(client, employee, attachment["id"])).status_code == status_code
    assert len(list_stored_files(settings)) == file_count


async def test_attachment_of_a_draft_stays(client, session, settings, employee, receipt_id):
    await clean_up(session, settings, after_hours=1000)

    assert (await download_attachment(client, employee, receipt_id)).content == PDF


async def test_file_of_a_deleted_attachment_is_deleted(client, session, settings, employee):
    attachment = (await upload_to_leave(client, employee, uuid4())).json()
    await delete_attachment(client, employee, attachment["id"])

    await clean_up(session, settings, after_hours=25)

    assert len(list_stored_files(settings)) == 1


async def test_file_stays_when_a_copy_that_shares_it_is_deleted(
    client, session, settings, employee, draft_with_receipt, receipt_id
):
    await post_action(client, employee, draft_with_receipt, "submit")
    await post_action(client, employee, draft_with_receipt, "cancel")
    copy = (await post_action(client, employee, draft_with_receipt, "copy", {"id": str(uuid4())})).json()
    await client.delete(f"/flows/{copy['id']}", headers=get_auth_headers(employee))

    await clean_up(session, settings, after_hours=25)

    assert (await download_attachment(client, employee, receipt_id)).content == PDF


async def test_empty_database_deletes_no_file(session, settings):
    await session.execute(delete(Attachment))

    await clean_up(session, settings, after_hours=25)

    assert len(list_stored_files(settings)) == 1
