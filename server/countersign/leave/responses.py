from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import OwnerType
from countersign.attachments.queries import list_linked_attachments
from countersign.attachments.schemas import AttachmentSummary
from countersign.delegations.resolution import ApproverResolver
from countersign.leave.balances import list_type_balances
from countersign.leave.models import LeaveRequest, LeaveStatus, WithdrawalStatus
from countersign.leave.permissions import get_decider
from countersign.leave.schemas import (
    LeaveRequestDetail,
    LeaveRequestSummary,
    LeaveTypeSummary,
    WithdrawalDetail,
)
from countersign.users.models import User
from countersign.users.schemas import UserSummary


def build_user_summary(user: User | None) -> UserSummary | None:
    return UserSummary.model_validate(user) if user else None


def build_leave_summary(request: LeaveRequest, resolver: ApproverResolver | None) -> LeaveRequestSummary:
    """resolver may be None if the request is not waiting."""
    return LeaveRequestSummary(
        id=request.id,
        requester=UserSummary.model_validate(request.requester),
        leave_type=LeaveTypeSummary.model_validate(request.leave_type),
        start=request.start_date,
        end=request.end_date,
        half_day=request.half_day,
        days=request.days,
        status=request.status,
        is_withdrawal_pending=request.withdrawal_status is WithdrawalStatus.PENDING,
        waiting_with=get_decider(request.requester, resolver) if resolver and request.waiting_since else None,
        created_at=request.created_at,
    )


def build_withdrawal_detail(request: LeaveRequest) -> WithdrawalDetail | None:
    if request.withdrawal_status is None:
        return None
    return WithdrawalDetail(
        status=request.withdrawal_status,
        reason=request.withdrawal_reason,
        requested_at=request.withdrawal_requested_at,
        decider=build_user_summary(request.withdrawal_decider),
        decided_at=request.withdrawal_decided_at,
        comment=request.withdrawal_comment,
    )


async def load_leave_detail(
    session: AsyncSession, viewer: User, request: LeaveRequest, resolver: ApproverResolver
) -> LeaveRequestDetail:
    summary = build_leave_summary(request, resolver)
    is_requester = viewer.id == request.user_id
    can_decide = summary.waiting_with is not None and summary.waiting_with.id == viewer.id
    attachments = await list_linked_attachments(session, OwnerType.LEAVE, request.id)

    balances = []
    if is_requester or can_decide or viewer.id == request.requester.manager_id:
        years = range(request.start_date.year, request.end_date.year + 1)
        balances = await list_type_balances(session, request.requester, request.leave_type_id, years)

    return LeaveRequestDetail(
        **dict(summary),
        reason=request.reason,
        attachment=AttachmentSummary.model_validate(attachments[0]) if attachments else None,
        delegate=build_user_summary(request.delegate),
        decider=build_user_summary(request.decider),
        on_behalf_of=build_user_summary(request.on_behalf_of),
        decided_at=request.decided_at,
        comment=request.comment,
        withdrawal=build_withdrawal_detail(request),
        balances=balances,
        can_decide=can_decide,
        can_cancel=is_requester and request.status is LeaveStatus.PENDING,
        can_withdraw=is_requester
        and request.status is LeaveStatus.APPROVED
        and not summary.is_withdrawal_pending,
        can_cancel_withdrawal=is_requester and summary.is_withdrawal_pending,
    )
