"""Keeps a draft's attachments consistent with the values that refer to them."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.errors import FileTypeNotAllowedError
from countersign.attachments.models import Attachment, OwnerType
from countersign.attachments.queries import list_linked_attachments, list_uploads
from countersign.core.errors import InvalidRequestError
from countersign.flows.models import Flow
from countersign.forms.fields import AttachmentField, FileField, FormField, FormValues, ImageField
from countersign.forms.values import list_attachment_references

MIME_TYPE_PREFIXES = {"file": "", "image": "image/", "signature": "image/png"}


def get_reference(attachment: Attachment) -> tuple[str | None, str]:
    return attachment.field_key, str(attachment.id)


def find_attachment_field(fields: list[FormField], key: str | None) -> AttachmentField | None:
    return next((field for field in fields if field.key == key and isinstance(field, AttachmentField)), None)


def is_allowed_in_field(attachment: Attachment, field: AttachmentField) -> bool:
    return attachment.mime_type.startswith(MIME_TYPE_PREFIXES[field.type])


def accept_flow_upload(flow: Flow, upload: Attachment) -> None:
    """Check `upload` against its field, and link it if the draft's values already refer to it."""
    field = find_attachment_field(flow.version.fields, upload.field_key)
    if field is None:
        raise InvalidRequestError(
            "fieldKey must be the key of a file, image or signature field",
            fields={"fieldKey": "unknown_field"},
        )
    if not is_allowed_in_field(upload, field):
        raise FileTypeNotAllowedError(
            f"A field of type {field.type} refuses {upload.mime_type}", name=upload.name
        )
    upload.is_linked = get_reference(upload) in list_attachment_references(flow.version.fields, flow.values)


async def list_flow_uploads(session: AsyncSession, flow: Flow) -> list[Attachment]:
    return await list_uploads(
        session, owner_type=OwnerType.FLOW, owner_id=flow.id, uploader_id=flow.initiator_id
    )


async def link_referenced_uploads(session: AsyncSession, flow: Flow) -> None:
    """Link the uploads that the values refer to, and delete those that they referred to before."""
    references = list_attachment_references(flow.version.fields, flow.values)
    for upload in await list_flow_uploads(session, flow):
        if get_reference(upload) in references:
            upload.is_linked = True
        elif upload.is_linked:
            await session.delete(upload)


def get_attachment_errors(flow: Flow, uploads: list[Attachment]) -> dict[str, str]:
    uploads_by_reference = {get_reference(upload): upload for upload in uploads}
    errors: dict[str, str] = {}
    for key, attachment_id in list_attachment_references(flow.version.fields, flow.values):
        upload = uploads_by_reference.get((key, attachment_id))
        field = find_attachment_field(flow.version.fields, key)
        if upload is None:
            errors[key] = "attachment_missing"
        elif field and not is_allowed_in_field(upload, field):
            # A newer form version changed the field's type after the upload.
            errors[key] = "invalid_type"
    return errors


async def copy_values_with_attachments(session: AsyncSession, *, source: Flow, draft: Flow) -> FormValues:
    """Give `draft` the files of `source`, and return values that refer to them. Signatures are left out."""
    fields = source.version.fields
    values = {key: value for key, value in source.values.items() if not find_attachment_field(fields, key)}
    attachments = await list_linked_attachments(session, OwnerType.FLOW, source.id)
    attachments_by_id = {str(attachment.id): attachment for attachment in attachments}
    for field in fields:
        source_ids = source.values.get(field.key)
        if isinstance(field, FileField | ImageField) and isinstance(source_ids, list):
            copies = [copy_attachment(attachments_by_id[str(source_id)], draft) for source_id in source_ids]
            session.add_all(copies)
            values[field.key] = [str(copy.id) for copy in copies]
    return values


def copy_attachment(attachment: Attachment, draft: Flow) -> Attachment:
    return Attachment(
        id=uuid4(),
        owner_type=OwnerType.FLOW,
        owner_id=draft.id,
        field_key=attachment.field_key,
        uploader_id=draft.initiator_id,
        is_linked=True,
        name=attachment.name,
        mime_type=attachment.mime_type,
        size_bytes=attachment.size_bytes,
        file_id=attachment.file_id,
    )
