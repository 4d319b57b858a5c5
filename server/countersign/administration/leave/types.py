from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import assign_attributes, lock_administration, record_change
from countersign.administration.errors import RefusalError
from countersign.administration.values import Days, Name
from countersign.core.errors import NotFoundError
from countersign.leave.models import LeaveBalance, LeaveRequest, LeaveType
from countersign.leave.queries import list_leave_types
from countersign.realtime.events import publish_organization_changed
from countersign.users.models import User
from countersign.users.queries import lock_organization


class LeaveTypeInput(BaseModel):
    name: Name
    default_entitlement: Days
    max_carry_over: Days
    allow_half_day: bool = False


async def get_leave_type(session: AsyncSession, administrator: User, leave_type_id: UUID) -> LeaveType:
    leave_type = await session.get(LeaveType, leave_type_id)
    if leave_type is None or leave_type.organization_id != administrator.organization_id:
        raise NotFoundError
    return leave_type


async def save_leave_type(
    session: AsyncSession, administrator: User, leave_type_id: UUID | None, values: LeaveTypeInput
) -> None:
    """Update the leave type, or add one if `leave_type_id` is None."""
    await lock_administration(session, administrator)
    other_types = [
        item
        for item in await list_leave_types(session, administrator.organization_id)
        if item.id != leave_type_id
    ]
    if any(item.name.casefold() == values.name.casefold() for item in other_types):
        raise RefusalError("There is already a leave type with this name.", field="name")

    await publish_organization_changed(session, administrator.organization_id)
    if leave_type_id is None:
        leave_type = LeaveType(
            id=uuid4(),
            organization_id=administrator.organization_id,
            position=max((item.position for item in other_types), default=-1) + 1,
            **values.model_dump(),
        )
        session.add(leave_type)
        record_change(session, administrator, "leave_type.created", leave_type.id, **values.model_dump())
        return
    leave_type = await get_leave_type(session, administrator, leave_type_id)
    if differences := assign_attributes(leave_type, **values.model_dump()):
        record_change(session, administrator, "leave_type.updated", leave_type.id, **differences)


async def move_leave_type_up(session: AsyncSession, administrator: User, leave_type_id: UUID) -> None:
    await lock_administration(session, administrator)
    leave_type = await get_leave_type(session, administrator, leave_type_id)
    leave_types = list(await list_leave_types(session, administrator.organization_id))
    index = leave_types.index(leave_type)
    leave_types.insert(max(index - 1, 0), leave_types.pop(index))
    for position, item in enumerate(leave_types):
        item.position = position
    record_change(session, administrator, "leave_type.moved_up", leave_type.id)
    await publish_organization_changed(session, administrator.organization_id)


async def is_leave_type_used(session: AsyncSession, leave_type: LeaveType) -> bool:
    has_request = exists().where(
        LeaveRequest.organization_id == leave_type.organization_id,
        LeaveRequest.leave_type_id == leave_type.id,
    )
    has_charged_balance = exists().where(
        LeaveBalance.leave_type_id == leave_type.id, LeaveBalance.used + LeaveBalance.pending > 0
    )
    return bool(await session.scalar(select(has_request | has_charged_balance)))


async def delete_leave_type(session: AsyncSession, administrator: User, leave_type_id: UUID) -> None:
    """Delete the leave type and its balances. Raise RefusalError if it has a request or charged days."""
    await lock_administration(session, administrator)
    # Blocks submissions, so that no request is added between the check and the deletion.
    await lock_organization(session, administrator.organization_id)
    leave_type = await get_leave_type(session, administrator, leave_type_id)
    if await is_leave_type_used(session, leave_type):
        raise RefusalError(
            f"“{leave_type.name}” cannot be deleted, because people have already requested it. "
            "You can rename it, or set its days a year to 0."
        )

    await session.execute(delete(LeaveBalance).where(LeaveBalance.leave_type_id == leave_type.id))
    await session.delete(leave_type)
    record_change(session, administrator, "leave_type.deleted", leave_type.id, name=leave_type.name)
    await publish_organization_changed(session, administrator.organization_id)
