"""One notification per working day for each approver whose items are older than two working days."""

from collections import Counter
from collections.abc import Collection
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_audit_entry
from countersign.core.clock import get_now
from countersign.core.locks import acquire_advisory_lock
from countersign.delegations.resolution import load_approver_resolver
from countersign.flows.models import Flow, FlowStatus
from countersign.leave.counting import list_working_dates
from countersign.leave.models import LeaveRequest
from countersign.leave.permissions import get_decider_id
from countersign.leave.queries import SELECT_REQUESTS, list_holidays
from countersign.notifications.creation import create_notification
from countersign.notifications.models import Notification, NotificationKind, NotificationRefType
from countersign.users.models import Organization, User

DIGEST_TIME = time(9)
OVERDUE_WORKING_DAY_COUNT = 2
# Long enough to contain the previous working days, even across an office closure.
WORKING_DAY_LOOKBACK = timedelta(days=90)


async def send_digests(session: AsyncSession) -> None:
    """Safe to repeat, also from several workers at once."""
    await acquire_advisory_lock(session, "inbox_digests")
    for organization in (await session.scalars(select(Organization))).all():
        await send_organization_digests(session, organization)


async def send_organization_digests(session: AsyncSession, organization: Organization) -> None:
    time_zone = ZoneInfo(organization.time_zone)
    now = get_now().astimezone(time_zone)
    working_dates = await list_recent_working_dates(session, organization, now.date())
    is_due = now.date() in working_dates and now.time() >= DIGEST_TIME
    if not is_due or len(working_dates) <= OVERDUE_WORKING_DAY_COUNT:
        return

    cutoff = datetime.combine(working_dates[-1 - OVERDUE_WORKING_DAY_COUNT], DIGEST_TIME, time_zone)
    item_counts = await count_overdue_items(session, organization, cutoff)
    start_of_today = datetime.combine(now.date(), time.min, time_zone)
    for user_id in await list_recipient_ids(session, item_counts, start_of_today):
        await send_digest(session, organization, user_id, item_counts[user_id])


async def list_recent_working_dates(
    session: AsyncSession, organization: Organization, today: date
) -> list[date]:
    start = today - WORKING_DAY_LOOKBACK
    holidays = await list_holidays(session, organization.id, start=start, end=today)
    return list_working_dates(
        start=start,
        end=today,
        weekend_days=organization.weekend_days,
        holiday_dates={holiday.date for holiday in holidays},
    )


async def count_overdue_items(
    session: AsyncSession, organization: Organization, cutoff: datetime
) -> Counter[UUID]:
    """Count, per approver, the items that have waited since before cutoff."""
    resolver = await load_approver_resolver(session, organization)
    flows = await session.execute(
        select(Flow.assignee_id, Flow.initiator_id).where(
            Flow.organization_id == organization.id,
            Flow.status == FlowStatus.PENDING,
            Flow.assigned_at < cutoff,
        )
    )
    leave_requests = await session.scalars(
        SELECT_REQUESTS.where(
            LeaveRequest.organization_id == organization.id, LeaveRequest.waiting_since < cutoff
        )
    )
    approver_ids = [
        *(
            resolver.get_approver_id(assignee_id=flow.assignee_id, initiator_id=flow.initiator_id)
            for flow in flows
        ),
        *(get_decider_id(request.requester, resolver) for request in leave_requests),
    ]
    return Counter(approver_id for approver_id in approver_ids if approver_id)


async def list_recipient_ids(
    session: AsyncSession, approver_ids: Collection[UUID], start_of_today: datetime
) -> list[UUID]:
    """Return the active approvers who have had no digest today."""
    has_digest = (
        select(Notification.id)
        .where(
            Notification.user_id == User.id,
            Notification.kind == NotificationKind.INBOX_DIGEST,
            Notification.created_at >= start_of_today,
        )
        .exists()
    )
    return list(
        await session.scalars(
            select(User.id).where(User.id.in_(list(approver_ids)), User.is_active, ~has_digest)
        )
    )


async def send_digest(
    session: AsyncSession, organization: Organization, user_id: UUID, item_count: int
) -> None:
    await create_notification(
        session,
        user_id=user_id,
        kind=NotificationKind.INBOX_DIGEST,
        ref_type=NotificationRefType.INBOX,
        ref_id=user_id,
        actor_id=None,
        item_count=item_count,
    )
    record_audit_entry(
        session,
        organization_id=organization.id,
        actor_id=None,
        action="inbox_digest.sent",
        target_id=user_id,
        details={"itemCount": item_count},
    )
