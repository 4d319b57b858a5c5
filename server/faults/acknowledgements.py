from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID


@dataclass
class Acknowledgements:
    """What the database must hold, keyed by the id of the flow, leave request or attachment."""

    flow_statuses: dict[UUID, str] = field(default_factory=dict)
    leave_statuses: dict[UUID, str] = field(default_factory=dict)
    file_contents: dict[UUID, bytes] = field(default_factory=dict)
    audit_actions: Counter[tuple[UUID, str]] = field(default_factory=Counter)
    notification_kinds: Counter[tuple[UUID, str]] = field(default_factory=Counter)

    def record_action(self, target_id: UUID, audit_action: str, notification_kind: str | None = None) -> None:
        self.audit_actions[target_id, audit_action] += 1
        if notification_kind:
            self.notification_kinds[target_id, notification_kind] += 1
