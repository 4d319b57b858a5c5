from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.models import AuditEntry
from countersign.users.models import User


def record_audit_entry(
    session: AsyncSession,
    *,
    organization_id: UUID,
    actor_id: UUID | None,
    action: str,
    target_id: UUID | None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Add an entry to the caller's transaction. details may hold UUIDs, dates and decimals, never secrets."""
    session.add(
        AuditEntry(
            organization_id=organization_id,
            actor_id=actor_id,
            action=action,
            target_id=target_id,
            details=to_jsonable_python(dict(details or {})),
        )
    )


def record_user_action(
    session: AsyncSession, actor: User, action: str, target_id: UUID | None, details: Mapping[str, object]
) -> None:
    record_audit_entry(
        session,
        organization_id=actor.organization_id,
        actor_id=actor.id,
        action=action,
        target_id=target_id,
        details=details,
    )
