from uuid import UUID

from countersign.core.schemas import ApiModel


class AttachmentSummary(ApiModel):
    id: UUID
    field_key: str | None
    name: str
    mime_type: str
    size_bytes: int
