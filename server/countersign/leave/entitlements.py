"""An administrator's changes to one balance."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.core.errors import NotFoundError
from countersign.leave.errors import EntitlementOutOfRangeError, ReasonRequiredError
from countersign.leave.models import MAX_ENTITLED_DAYS, LeaveBalance, LeaveType
from countersign.realtime.events import EventType, publish_event
from countersign.users.models import User
from countersign.users.queries import lock_user


async def set_entitlement(
    session: AsyncSession,
    actor: User,
    *,
    user_id: UUID,
    leave_type_id: UUID,
    year: int,
    entitled: Decimal,
    reason: str | None = None,
) -> None:
    balance = await lock_balance(session, actor, user_id=user_id, leave_type_id=leave_type_id, year=year)
    if balance.entitled != entitled:
        await change_entitlement(session, actor, balance, entitled, action="leave_balance.set", reason=reason)


async def adjust_entitlement(
    session: AsyncSession,
    actor: User,
    *,
    user_id: UUID,
    leave_type_id: UUID,
    year: int,
    days: Decimal,
    reason: str,
) -> None:
    """Add days, which may be negative, to the entitlement."""
    if not reason.strip():
        raise ReasonRequiredError(fields={"reason": ReasonRequiredError.code})
    balance = await lock_balance(session, actor, user_id=user_id, leave_type_id=leave_type_id, year=year)
    await change_entitlement(
        session,
        actor,
        balance,
        balance.entitled + days,
        action="leave_balance.adjusted",
        reason=reason.strip(),
    )


async def lock_balance(
    session: AsyncSession, actor: User, *, user_id: UUID, leave_type_id: UUID, year: int
) -> LeaveBalance:
    """Return the stored balance, or an unsaved one of zero days."""
    for owner in (await session.get(User, user_id), await session.get(LeaveType, leave_type_id)):
        if owner is None or owner.organization_id != actor.organization_id:
            raise NotFoundError
    await lock_user(session, user_id)
    balance = await session.get(LeaveBalance, (user_id, leave_type_id, year), populate_existing=True)
    return balance or LeaveBalance(
        user_id=user_id, leave_type_id=leave_type_id, year=year, entitled=Decimal(0)
    )


async def change_entitlement(
    session: AsyncSession,
    actor: User,
    balance: LeaveBalance,
    entitled: Decimal,
    *,
    action: str,
    reason: str | None,
) -> None:
    if not 0 <= entitled <= MAX_ENTITLED_DAYS:
        raise EntitlementOutOfRangeError(
            f"The entitlement must be from 0 to {MAX_ENTITLED_DAYS} days, and would be {entitled}"
        )
    details = {
        "leaveTypeId": balance.leave_type_id,
        "year": balance.year,
        "previousEntitled": balance.entitled,
        "entitled": entitled,
        "reason": reason,
    }
    record_user_action(session, actor, action, balance.user_id, details)
    balance.entitled = entitled
    session.add(balance)
    await session.flush()
    await publish_event(
        session, EventType.LEAVE_CHANGED, resource_id=balance.leave_type_id, recipient_ids=[balance.user_id]
    )
