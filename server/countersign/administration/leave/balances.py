from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, NamedTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import execute_in_batches, lock_administration, record_changes
from countersign.administration.errors import RefusalError
from countersign.administration.values import Days
from countersign.core.schemas import CommentText
from countersign.leave.entitlements import adjust_entitlement, set_entitlement
from countersign.leave.models import LeaveBalance, LeaveType
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User

INSERT_BALANCE = insert(LeaveBalance)
UPSERT_ENTITLEMENT = INSERT_BALANCE.on_conflict_do_update(
    index_elements=[LeaveBalance.user_id, LeaveBalance.leave_type_id, LeaveBalance.year],
    set_={"entitled": INSERT_BALANCE.excluded.entitled, "carried_over": INSERT_BALANCE.excluded.carried_over},
)


class BalanceKey(NamedTuple):
    user_id: UUID
    leave_type_id: UUID
    year: int


@dataclass(frozen=True, slots=True)
class Balance:
    entitled: Decimal = Decimal(0)
    carried_over: Decimal = Decimal(0)
    used: Decimal = Decimal(0)
    pending: Decimal = Decimal(0)

    @property
    def available(self) -> Decimal:
        return self.entitled - self.used - self.pending


class BalanceChangeInput(BaseModel):
    leave_type_id: UUID
    operation: Literal["add", "subtract", "set"]
    days: Days
    reason: CommentText = ""


async def load_balances(
    session: AsyncSession,
    administrator: User,
    years: Collection[int],
    *,
    user_ids: Collection[UUID] | None = None,
) -> dict[BalanceKey, Balance]:
    statement = (
        select(LeaveBalance.__table__)
        .join(LeaveType)
        .where(LeaveType.organization_id == administrator.organization_id, LeaveBalance.year.in_(years))
    )
    if user_ids is not None:
        statement = statement.where(LeaveBalance.user_id.in_(user_ids))
    return {
        BalanceKey(row.user_id, row.leave_type_id, row.year): Balance(
            row.entitled, row.carried_over, row.used, row.pending
        )
        for row in await session.execute(statement)
    }


async def change_balance(
    session: AsyncSession, administrator: User, *, user_id: UUID, year: int, change: BalanceChangeInput
) -> None:
    # Prevents a simultaneous deletion of the leave type.
    await lock_administration(session, administrator)
    if change.operation == "set":
        await set_entitlement(
            session,
            administrator,
            user_id=user_id,
            leave_type_id=change.leave_type_id,
            year=year,
            entitled=change.days,
            reason=change.reason or None,
        )
        return
    if change.days == 0:
        raise RefusalError("Enter more than 0 days.", field="days")
    await adjust_entitlement(
        session,
        administrator,
        user_id=user_id,
        leave_type_id=change.leave_type_id,
        year=year,
        days=change.days if change.operation == "add" else -change.days,
        reason=change.reason,
    )


async def lock_all_users(session: AsyncSession, administrator: User) -> None:
    """Keep every balance as it is until the transaction ends. Ordered by id, like the holiday recount."""
    await session.execute(
        select(User.id)
        .where(User.organization_id == administrator.organization_id)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def save_entitlements(
    session: AsyncSession,
    administrator: User,
    *,
    previous: Mapping[BalanceKey, Balance],
    changed: Mapping[BalanceKey, Balance],
    reason: str,
) -> None:
    """Store `entitled` and `carried_over` of `changed`. Call lock_all_users before loading `previous`."""
    rows = (
        {**key._asdict(), "entitled": balance.entitled, "carried_over": balance.carried_over}
        for key, balance in changed.items()
    )
    await execute_in_batches(session, UPSERT_ENTITLEMENT, rows)

    def describe_change(key: BalanceKey) -> dict[str, object]:
        return {
            "leaveTypeId": key.leave_type_id,
            "year": key.year,
            "previousEntitled": previous.get(key, Balance()).entitled,
            "entitled": changed[key].entitled,
            "reason": reason,
        }

    audited_changes = ((key.user_id, describe_change(key)) for key in changed)
    await record_changes(session, administrator, "leave_balance.set", audited_changes)
    for leave_type_id in {key.leave_type_id for key in changed}:
        user_ids = [key.user_id for key in changed if key.leave_type_id == leave_type_id]
        await publish_event(
            session, EventType.LEAVE_CHANGED, resource_id=leave_type_id, recipient_ids=user_ids
        )
