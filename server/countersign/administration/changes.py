"""Locking, bulk writing and auditing of an administrator's changes."""

from collections.abc import Iterable, Mapping
from itertools import islice
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.models import AuditEntry
from countersign.audit.recording import record_user_action
from countersign.core.locks import acquire_advisory_lock
from countersign.users.models import User

BATCH_ROW_COUNT = 1_000


async def lock_administration(session: AsyncSession, administrator: User) -> None:
    """Serialize the changes of one organization's administrators until the transaction ends.

    Rules such as "no manager cycle" span rows, so row locks cannot protect them. API routes never take
    this lock.
    """
    await acquire_advisory_lock(session, f"administration:{administrator.organization_id}")
    # The previous holder of the lock may have changed this administrator.
    await session.refresh(administrator, ["role", "is_active"])


def record_change(
    session: AsyncSession, administrator: User, action: str, target_id: UUID | None, **details: object
) -> None:
    record_user_action(session, administrator, action, target_id, details)


async def execute_in_batches(
    session: AsyncSession, statement: Insert, rows: Iterable[Mapping[str, object]]
) -> None:
    """Small batches bound the memory, and let the event loop serve other requests in between."""
    await session.flush()
    connection = await session.connection()
    row_iterator = iter(rows)
    while batch := list(islice(row_iterator, BATCH_ROW_COUNT)):
        await connection.execute(statement, batch)


async def record_changes(
    session: AsyncSession,
    administrator: User,
    action: str,
    changes: Iterable[tuple[UUID, Mapping[str, object]]],
) -> None:
    """Like record_change for each (target_id, details), without an ORM object for each."""
    common_values = {
        "organization_id": administrator.organization_id,
        "actor_id": administrator.id,
        "action": action,
    }
    rows = (
        {**common_values, "target_id": target_id, "details": to_jsonable_python(details)}
        for target_id, details in changes
    )
    await execute_in_batches(session, insert(AuditEntry), rows)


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
