from uuid import uuid4

from tests.attachments.files import PDF
from tests.factories import get_auth_headers


async def upload_file(client, user, *, name="Receipt.pdf", content=PDF, **fields):
    data = {key: str(value) for key, value in {"id": uuid4(), **fields}.items()}
    return await client.post(
        "/attachments", data=data, files={"file": (name, content)}, headers=get_auth_headers(user)
    )


async def upload_to_flow(client, user, flow, field_key="receipts", **options):
    return await upload_file(client, user, ownerType="flow", ownerId=flow.id, fieldKey=field_key, **options)


async def upload_to_leave(client, user, request_id, **options):
    return await upload_file(client, user, ownerType="leave", ownerId=request_id, **options)


async def download_attachment(client, user, attachment_id):
    return await client.get(f"/attachments/{attachment_id}", headers=get_auth_headers(user))


async def delete_attachment(client, user, attachment_id):
    return await client.delete(f"/attachments/{attachment_id}", headers=get_auth_headers(user))
