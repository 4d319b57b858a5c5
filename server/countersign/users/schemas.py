from uuid import UUID

from countersign.core.schemas import ApiModel


class UserSummary(ApiModel):
    id: UUID
    name: str
