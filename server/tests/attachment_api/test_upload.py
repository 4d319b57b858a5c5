import asyncio
import errno
from collections import Counter
from urllib.parse import quote
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from countersign.attachment_api.multipart import MAX_FILE_SIZE_BYTES
from countersign.attachments.models import Attachment
from tests.attachment_api.api import delete_attachment, download_attachment, upload_file, upload_to_flow
from tests.attachments.files import JPEG, PDF, list_stored_files
from tests.factories import get_auth_headers
from tests.flows.api import post_action
from tests.flows.factories import create_draft
from tests.responses import get_error

MEGABYTE = 1024 * 1024


class LargeUpload:
    """A 200 MB multipart body that counts how much of it the server reads."""

    def __init__(self):
        self.read_megabyte_count = 0

    async def stream(self):
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="Scan.pdf"\r\n\r\n'
        for _ in range(200):
            self.read_megabyte_count += 1
            yield bytes(MEGABYTE)

    async def send(self, client, headers):
        headers = headers | {"Content-Type": "multipart/form-data; boundary=boundary"}
        return await client.post("/attachments", content=self.stream(), headers=headers)


async def count_attachments(session):
    return await session.scalar(select(func.count(Attachment.id)))


async def test_uploaded_file_downloads_unchanged(client, employee, draft):
    attachment = (await upload_to_flow(client, employee, draft)).json()

    response = await download_attachment(client, employee, attachment["id"])

    assert (response.content, response.headers["content-type"]) == (PDF, "application/pdf")
    assert attachment["sizeBytes"] == len(PDF)


@pytest.mark.parametrize("encode_name", [str, quote], ids=["browser", "React Native"])
async def test_file_downloads_under_its_unicode_name(client, employee, draft, encode_name):
    attachment = (await upload_to_flow(client, employee, draft, name=encode_name("領収書 März.pdf"))).json()

    response = await download_attachment(client, employee, attachment["id"])

    assert (
        response.headers["content-disposition"] == f"attachment; filename*=utf-8''{quote('領収書 März.pdf')}"
    )


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../Receipt.pdf", "Receipt.pdf"),
        ("C%3A%5CScans%5CReceipt.pdf", "Receipt.pdf"),
        ("Line%0Abreak%00.pdf", "Line break .pdf"),
        ("a" * 300 + ".pdf", "a" * 251 + ".pdf"),
    ],
    ids=["relative path", "Windows path", "control characters", "long"],
)
async def test_name_is_reduced_to_a_plain_file_name(client, employee, draft, name, expected_name):
    assert (await upload_to_flow(client, employee, draft, name=name)).json()["name"] == expected_name


async def test_repeated_upload_returns_the_same_attachment(client, settings, employee, draft):
    attachment_id = uuid4()
    first_response = await upload_to_flow(client, employee, draft, id=attachment_id)

    second_response = await upload_to_flow(client, employee, draft, id=attachment_id)

    assert second_response.json() == first_response.json()
    assert len(list_stored_files(settings)) == 1


@pytest.mark.usefixtures("draft_with_receipt")
async def test_id_of_another_users_attachment_answers_404(client, session, manager, receipt_id):
    response = await upload_to_flow(client, manager, await create_draft(session, manager), id=receipt_id)

    assert response.status_code == 404


async def test_upload_to_another_users_draft_answers_404(client, settings, manager, draft):
    assert (await upload_to_flow(client, manager, draft)).status_code == 404
    assert list_stored_files(settings) == []


async def test_file_of_15_megabytes_is_accepted(client, employee, draft):
    response = await upload_to_flow(client, employee, draft, content=PDF.ljust(MAX_FILE_SIZE_BYTES))

    assert response.json()["sizeBytes"] == 15 * MEGABYTE


async def test_file_of_one_more_byte_answers_413_with_the_limit(client, employee, draft):
    response = await upload_to_flow(client, employee, draft, content=PDF.ljust(MAX_FILE_SIZE_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")
    assert response.json()["details"] == {"maxMegabytes": 15}


async def test_declared_200_megabytes_are_refused_unread(client, employee):
    upload = LargeUpload()

    response = await upload.send(client, get_auth_headers(employee) | {"Content-Length": str(200 * MEGABYTE)})

    assert (get_error(response), upload.read_megabyte_count) == ((413, "file_too_large"), 0)


async def test_chunked_200_megabytes_are_refused_at_the_limit(client, settings, employee):
    upload = LargeUpload()

    response = await upload.send(client, get_auth_headers(employee))

    assert (get_error(response), upload.read_megabyte_count) == ((413, "file_too_large"), 16)
    assert list_stored_files(settings) == []


async def test_authentication_precedes_the_body(client):
    upload = LargeUpload()

    response = await upload.send(client, {})

    assert (response.status_code, upload.read_megabyte_count) == (401, 0)


async def test_disallowed_type_is_named(client, employee, draft):
    response = await upload_to_flow(client, employee, draft, name="Logo.svg", content=b"<svg/>")

    assert get_error(response) == (422, "file_type_not_allowed")
    assert "'.svg'" in response.json()["message"]


@pytest.mark.parametrize(
    ("field_key", "name", "content"),
    [("photos", "a.pdf", PDF), ("signature", "a.jpg", JPEG)],
    ids=["image", "PNG"],
)
async def test_field_restricts_the_type(client, employee, draft, field_key, name, content):
    response = await upload_to_flow(client, employee, draft, field_key, name=name, content=content)

    assert get_error(response) == (422, "file_type_not_allowed")


async def test_field_must_take_attachments(client, employee, draft):
    response = await upload_to_flow(client, employee, draft, "purpose")

    assert response.json()["fields"] == {"fieldKey": "unknown_field"}


async def test_malformed_form_names_its_fields(client, employee):
    response = await upload_file(client, employee, id="1", ownerType="user")

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"].keys() == {"id", "ownerType", "ownerId"}


@pytest.mark.usefixtures("real_commits")
async def test_eleventh_attachment_is_refused_when_uploads_race(client, session, settings, employee, draft):
    await session.commit()

    responses = await asyncio.gather(*(upload_to_flow(client, employee, draft) for _ in range(16)))

    assert Counter(map(get_error, responses)) == {(200, None): 10, (422, "too_many_attachments"): 6}
    assert await count_attachments(session) == len(list_stored_files(settings)) == 10


async def test_unusable_directory_answers_503_and_leaves_no_row(client, session, settings, employee, draft):
    settings.attachment_directory.write_text("A file in place of the directory")

    response = await upload_to_flow(client, employee, draft)

    assert get_error(response) == (503, "storage_unavailable")
    assert await count_attachments(session) == 0


async def test_full_disk_leaves_neither_row_nor_file(client, session, settings, employee, draft, monkeypatch):
    def fail_to_sync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", fail_to_sync)

    response = await upload_to_flow(client, employee, draft)

    assert get_error(response) == (503, "storage_unavailable")
    assert (await count_attachments(session), list_stored_files(settings)) == (0, [])


async def test_submitted_flow_takes_no_upload(client, employee, draft):
    await post_action(client, employee, draft, "submit")

    assert get_error(await upload_to_flow(client, employee, draft)) == (409, "attachments_frozen")


async def test_attachment_of_a_draft_can_be_deleted(client, employee, draft_with_receipt, receipt_id):
    assert (await delete_attachment(client, employee, receipt_id)).status_code == 204
    assert (await download_attachment(client, employee, receipt_id)).status_code == 404


async def test_attachment_of_a_submitted_flow_cannot_be_deleted(
    client, employee, draft_with_receipt, receipt_id
):
    await post_action(client, employee, draft_with_receipt, "submit")

    assert get_error(await delete_attachment(client, employee, receipt_id)) == (409, "attachments_frozen")
