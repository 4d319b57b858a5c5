"""The delegate that a leave request names."""

from sqlalchemy import and_, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_today
from countersign.delegations.lifecycle import start_delegation
from countersign.delegations.models import Delegation
from countersign.delegations.queries import list_delegations_in_range, load_delegation_overview
from countersign.delegations.validation import check_no_loop, get_delegate
from countersign.forms.models import Form, FormVersion
from countersign.leave.models import LeaveRequest
from countersign.leave.schemas import DelegateOffer, LeaveSubmission
from countersign.users.models import User
from countersign.users.queries import is_manager


async def is_named_in_approver_chain(session: AsyncSession, user: User) -> bool:
    forms = (
        select(Form.id)
        .join(FormVersion, and_(FormVersion.form_id == Form.id, FormVersion.version == Form.version))
        .where(
            Form.organization_id == user.organization_id,
            Form.is_active,
            type_coerce(FormVersion.chain, JSONB).contains([{"approver": str(user.id)}]),
        )
    )
    return bool(await session.scalar(select(forms.exists())))


async def load_delegate_offer(session: AsyncSession, user: User) -> DelegateOffer:
    delegations = await load_delegation_overview(session, user)
    is_approver = (
        user.id == user.organization.fallback_approver_id
        or bool(delegations.incoming)
        or await is_manager(session, user.id)
        or await is_named_in_approver_chain(session, user)
    )
    return DelegateOffer(
        is_approver=is_approver, suggested_delegate=delegations.suggested_delegate if is_approver else None
    )


async def get_leave_delegate(session: AsyncSession, user: User, submission: LeaveSubmission) -> User | None:
    if submission.delegate_id is None:
        return None
    start, end = submission.start, submission.end
    delegate = await get_delegate(session, user, submission.delegate_id)
    delegations = await list_delegations_in_range(session, user, start=start, end=end)
    check_no_loop(delegations, delegator=user, delegate=delegate, start=start, end=end)
    return delegate


async def start_leave_delegation(session: AsyncSession, actor: User, request: LeaveRequest) -> None:
    """Start the delegation of an approved request.

    A delegation made since the submission never blocks the approval: ApproverResolver cannot loop.
    """
    if request.delegate_id is None or request.end_date < get_today(actor.organization.time_zone):
        return
    delegation = Delegation(
        organization_id=request.organization_id,
        delegator_id=request.user_id,
        delegate_id=request.delegate_id,
        start_date=request.start_date,
        end_date=request.end_date,
        leave_request_id=request.id,
    )
    await start_delegation(session, actor, delegation)
