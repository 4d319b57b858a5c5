"""Taking away and restoring a person's access."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import lock_administration, record_change
from countersign.administration.errors import RefusalError
from countersign.administration.handover import change_approvers
from countersign.administration.people.editing import (
    LAST_ADMINISTRATOR_MESSAGE,
    is_last_administrator,
    update_users,
)
from countersign.administration.people.hierarchy import check_no_cycle
from countersign.administration.people.invitations import cancel_invitation
from countersign.administration.people.queries import get_user, resolve_person
from countersign.auth.passwords import issue_temporary_password
from countersign.auth.sessions import end_user_sessions
from countersign.core.clock import get_today
from countersign.core.errors import NoApproverError
from countersign.delegations.models import Delegation
from countersign.delegations.queries import list_delegations_in_range
from countersign.flows.models import OPEN_STEP_STATUSES, FlowStep
from countersign.flows.reassignment import move_open_steps
from countersign.users.models import User


class DeactivationInput(BaseModel):
    successor: str = ""
    new_manager: str = ""


@dataclass(frozen=True)
class Duties:
    open_step_count: int
    is_fallback_approver: bool
    reports: Sequence[User]

    @property
    def needs_successor(self) -> bool:
        return self.open_step_count > 0 or self.is_fallback_approver


async def get_duties(session: AsyncSession, administrator: User, user: User) -> Duties:
    open_step_count = await session.scalar(
        select(func.count()).where(FlowStep.assignee_id == user.id, FlowStep.status.in_(OPEN_STEP_STATUSES))
    )
    reports = await session.scalars(select(User).where(User.manager_id == user.id, User.is_active))
    return Duties(
        open_step_count=open_step_count or 0,
        is_fallback_approver=administrator.organization.fallback_approver_id == user.id,
        reports=reports.all(),
    )


async def list_incoming_delegations(
    session: AsyncSession, administrator: User, user: User
) -> list[Delegation]:
    """Return the current and future delegations whose delegate is `user`."""
    today = get_today(administrator.organization.time_zone)
    delegations = await list_delegations_in_range(session, administrator, start=today, end=date.max)
    return [delegation for delegation in delegations if delegation.delegate_id == user.id]


async def deactivate_person(
    session: AsyncSession, administrator: User, user_id: UUID, choices: DeactivationInput
) -> None:
    await lock_administration(session, administrator)
    await session.refresh(administrator.organization)
    user = await get_user(session, administrator, user_id)
    if not user.is_active:
        return
    if await is_last_administrator(session, user):
        raise RefusalError(LAST_ADMINISTRATOR_MESSAGE)

    await cancel_invitation(session, user)
    details: dict[str, object] = {}
    async with change_approvers(session, administrator):
        await end_user_sessions(session, user)
        user.is_active = False
        duties = await get_duties(session, administrator, user)
        await move_reports(session, administrator, user, duties.reports, choices.new_manager)
        if duties.needs_successor:
            details = await hand_over_approvals(session, administrator, user, duties, choices.successor)
    record_change(session, administrator, "user.deactivated", user.id, **details)


async def move_reports(
    session: AsyncSession, administrator: User, user: User, reports: Sequence[User], reference: str
) -> None:
    manager_id = None
    if reference.strip():
        manager_id = (await resolve_person(session, administrator, reference, field="new_manager")).id
    # A report who is promoted to lead the team takes over the departing manager's own manager.
    manager_ids = {
        report.id: user.manager_id if report.id == manager_id else manager_id for report in reports
    }
    await check_no_cycle(session, administrator, manager_ids, field="new_manager")
    await update_users(
        session, administrator, {report: {"manager_id": manager_ids[report.id]} for report in reports}
    )


async def hand_over_approvals(
    session: AsyncSession, administrator: User, user: User, duties: Duties, reference: str
) -> dict[str, object]:
    successor = await resolve_person(session, administrator, reference, field="successor")
    if duties.is_fallback_approver:
        administrator.organization.fallback_approver_id = successor.id
    try:
        step_count = await move_open_steps(session, administrator, from_user=user, to_user=successor)
    except NoApproverError as error:
        raise RefusalError(
            f"{successor.name} would have to approve their own request. Choose someone else.",
            field="successor",
        ) from error
    return {
        "successor_id": successor.id,
        "moved_steps": step_count,
        "was_fallback": duties.is_fallback_approver,
    }


async def reactivate_person(session: AsyncSession, administrator: User, user_id: UUID) -> None:
    await lock_administration(session, administrator)
    user = await get_user(session, administrator, user_id)
    if not user.is_active:
        async with change_approvers(session, administrator):
            user.is_active = True
        record_change(session, administrator, "user.reactivated", user.id)


async def reset_password(session: AsyncSession, administrator: User, user: User) -> str:
    """Return a new temporary password for `user`."""
    if user.id == administrator.id:
        raise RefusalError("Use “Change password” for your own account.")
    if not user.is_active:
        raise RefusalError(f"Reactivate {user.name} first.")
    await cancel_invitation(session, user)
    return await issue_temporary_password(session, user, actor_id=administrator.id)
