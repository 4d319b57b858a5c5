"""The lock and the audit entry that accompany an administrator's change."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_audit_entry
from countersign.core.locks import acquire_advisory_lock
from countersign.users.models import User


async def lock_administration(session: AsyncSession, administrator: User) -> None:
    """Serialize the changes of one organization's administrators until the transaction ends.

    Rules such as "no manager cycle" span rows, so row locks cannot protect them. API routes never take
    this lock.
    """
    await acquire_advisory_lock(session, f"administration:{administrator.organization_id}")


def record_change(
    session: AsyncSession, administrator: User, action: str, target_id: UUID | None, **details: object
) -> None:
    record_audit_entry(
        session,
        organization_id=administrator.organization_id,
        actor_id=administrator.id,
        action=action,
        target_id=target_id,
        details=details,
    )


def assign_attributes(target: object, **values: object) -> dict[str, dict[str, object]]:
    """Set `values` on `target`, and return {name: {"from", "to"}} for those that differed."""
    differences = {
        name: {"from": getattr(target, name), "to": value}
        for name, value in values.items()
        if getattr(target, name) != value
    }
    for name in differences:
        setattr(target, name, values[name])
    return differences
