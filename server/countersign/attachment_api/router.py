from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from countersign.attachment_api.multipart import UploadForm, read_upload_form
from countersign.attachment_api.permissions import get_visible_attachment
from countersign.attachment_api.uploads import remove_upload, save_upload
from countersign.attachments.errors import StorageUnavailableError
from countersign.attachments.schemas import AttachmentSummary
from countersign.attachments.storage import get_file_path
from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.core.settings import SettingsDependency

router = APIRouter(prefix="/attachments", tags=["attachments"])

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
}
FILE_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}


@router.post("", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_attachment(
    request: Request, session: SessionDependency, settings: SettingsDependency, user: CurrentUser
) -> AttachmentSummary:
    # Return the connection to the pool: the body may take minutes to arrive.
    await session.close()
    async with read_upload_form(request) as form:
        attachment = await save_upload(
            session, user, form, attachment_directory=settings.attachment_directory
        )
    await session.commit()
    return AttachmentSummary.model_validate(attachment)


@router.get("/{attachment_id}", response_class=FileResponse, responses={200: {"content": FILE_CONTENT}})
async def download_attachment(
    session: SessionDependency, settings: SettingsDependency, user: CurrentUser, attachment_id: UUID
) -> FileResponse:
    attachment = await get_visible_attachment(session, user, attachment_id)
    # Return the connection to the pool: the session would otherwise stay open until the file is sent.
    await session.close()
    path = get_file_path(settings.attachment_directory, attachment.file_id)
    try:
        stat_result = await aiofiles.os.stat(path)
    except OSError as error:
        raise StorageUnavailableError from error
    return FileResponse(
        path, media_type=attachment.mime_type, filename=attachment.name, stat_result=stat_result
    )


@router.delete("/{attachment_id}", status_code=204)
async def delete_attachment(session: SessionDependency, user: CurrentUser, attachment_id: UUID) -> None:
    await remove_upload(session, user, attachment_id)
    await session.commit()
