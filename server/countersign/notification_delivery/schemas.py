from datetime import datetime
from uuid import UUID

from pydantic import Field

from countersign.core.pagination import MAX_PAGE_SIZE
from countersign.core.schemas import ApiModel
from countersign.notifications.models import NotificationKind, NotificationOutcome, NotificationRefType
from countersign.users.schemas import UserSummary


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    ref_type: NotificationRefType
    ref_id: UUID
    actor: UserSummary | None
    subject: str | None = Field(description="The name of the form or the leave type.")
    flow_number: int | None
    outcome: NotificationOutcome | None
    item_count: int | None = Field(description="The number of waiting items in an inbox_digest.")
    is_read: bool
    created_at: datetime


class UnreadCount(ApiModel):
    count: int


class MarkReadRequest(ApiModel):
    ids: list[UUID] | None = Field(default=None, max_length=MAX_PAGE_SIZE, description="Null marks all.")
