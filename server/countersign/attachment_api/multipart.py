"""Reads the body of an upload. FastAPI's own form parameters would read it before authentication."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import InstanceOf, ValidationError, WithJsonSchema
from starlette.datastructures import UploadFile
from starlette.types import Message

from countersign.attachments.errors import BYTES_PER_MEGABYTE, FileTooLargeError, StorageUnavailableError
from countersign.attachments.models import OwnerType
from countersign.core.schemas import ApiModel
from countersign.forms.fields import FieldKey

MAX_FILE_SIZE_BYTES = 15 * BYTES_PER_MEGABYTE
MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
MAX_FILE_NAME_LENGTH = 255


class UploadForm(ApiModel):
    id: UUID
    owner_type: Annotated[OwnerType, WithJsonSchema({"type": "string", "enum": list(OwnerType)})]
    owner_id: UUID
    field_key: FieldKey | None = None
    file: Annotated[InstanceOf[UploadFile], WithJsonSchema({"type": "string", "format": "binary"})]

    @property
    def file_name(self) -> str:
        """The name to show and download under: no directory, and no control or direction characters."""
        # React Native percent-encodes the filename parameter.
        base_name = unquote(self.file.filename or "").replace("\\", "/").rpartition("/")[2]
        characters = (character if character.isprintable() else " " for character in base_name)
        # A long name loses its start, because its end holds the extension.
        return "".join(characters).strip()[-MAX_FILE_NAME_LENGTH:]


def limit_body_size(request: Request) -> Request:
    """Return `request` with a body that raises FileTooLargeError as soon as it is known to be too large."""
    if int(request.headers.get("content-length", 0)) > MAX_UPLOAD_BODY_SIZE_BYTES:
        raise FileTooLargeError(max_size_bytes=MAX_FILE_SIZE_BYTES)
    received_byte_count = 0

    async def receive_with_limit() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > MAX_UPLOAD_BODY_SIZE_BYTES:
            raise FileTooLargeError(max_size_bytes=MAX_FILE_SIZE_BYTES)
        return message

    return Request(request.scope, receive_with_limit)


def parse_upload_form(parts: dict[str, UploadFile | str]) -> UploadForm:
    try:
        form = UploadForm.model_validate(parts)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    if (form.file.size or 0) > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError(max_size_bytes=MAX_FILE_SIZE_BYTES)
    return form


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[UploadForm]:
    """Yield the form, whose file is spooled to a temporary file until the block exits."""
    try:
        parts = await limit_body_size(request).form(max_files=1, max_fields=len(UploadForm.model_fields))
    except OSError as error:
        raise StorageUnavailableError from error
    try:
        yield parse_upload_form(dict(parts))
    finally:
        await parts.close()
