"""Adding and removing holidays, with the recount of the requests that contain them."""

from collections.abc import Collection, Iterable
from datetime import date

from sqlalchemy import Date, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_user_action
from countersign.core.errors import NotFoundError
from countersign.delegations.resolution import ApproverResolver, load_approver_resolver
from countersign.leave.balances import charge_days, release_days
from countersign.leave.changes import close_leave_request, notify_about_leave, record_leave_change
from countersign.leave.counting import count_days, list_working_dates
from countersign.leave.models import Holiday, LeaveRequest, LeaveStatus
from countersign.leave.queries import IS_ACTIVE_IN_RANGE, SELECT_REQUESTS
from countersign.notifications.models import NotificationKind, NotificationOutcome
from countersign.realtime.events import publish_organization_changed
from countersign.users.models import User
from countersign.users.queries import lock_organization


async def add_holidays(session: AsyncSession, actor: User, holidays: Iterable[tuple[date, str]]) -> int:
    """Add (date, name) pairs, and return how many were new. A date that is a holiday keeps its name."""
    rows = [{"organization_id": actor.organization_id, "date": day, "name": name} for day, name in holidays]
    if not rows:
        return 0
    await lock_organization(session, actor.organization_id)
    statement = insert(Holiday).on_conflict_do_nothing().returning(Holiday.date, Holiday.name)
    added = (await session.execute(statement, rows)).all()
    for day, name in added:
        record_holiday_change(session, actor, "holiday.added", day, name)
    if added:
        await recount_requests(session, actor, [day for day, _ in added])
        await publish_organization_changed(session, actor.organization_id)
    return len(added)


async def remove_holiday(session: AsyncSession, actor: User, day: date) -> None:
    await lock_organization(session, actor.organization_id)
    name = await session.scalar(
        delete(Holiday)
        .where(Holiday.organization_id == actor.organization_id, Holiday.date == day)
        .returning(Holiday.name)
    )
    if name is None:
        raise NotFoundError
    record_holiday_change(session, actor, "holiday.removed", day, name)
    await recount_requests(session, actor, [day])
    await publish_organization_changed(session, actor.organization_id)


def record_holiday_change(session: AsyncSession, actor: User, action: str, day: date, name: str) -> None:
    details = {"date": day, "name": name}
    record_user_action(session, actor, action, None, details)


async def recount_requests(session: AsyncSession, actor: User, changed_dates: Collection[date]) -> None:
    changed_date = func.unnest(literal(list(changed_dates), ARRAY(Date))).column_valued()
    conditions = [
        LeaveRequest.organization_id == actor.organization_id,
        IS_ACTIVE_IN_RANGE,
        select(changed_date)
        .where(changed_date.between(LeaveRequest.start_date, LeaveRequest.end_date))
        .exists(),
    ]
    date_range = {"start": min(changed_dates), "end": max(changed_dates)}

    # Ordered by id, so that two transactions that lock several users cannot deadlock.
    requester_ids = select(LeaveRequest.user_id).where(*conditions)
    lock_requesters = select(User.id).where(User.id.in_(requester_ids)).order_by(User.id)
    await session.execute(lock_requesters.with_for_update(key_share=True), date_range)
    requests = (await session.scalars(SELECT_REQUESTS.where(*conditions), date_range)).all()

    holiday_dates = set(
        await session.scalars(select(Holiday.date).where(Holiday.organization_id == actor.organization_id))
    )
    resolver = await load_approver_resolver(session, actor.organization)
    for request in requests:
        await recount_request(session, actor, request, holiday_dates, resolver)


async def recount_request(
    session: AsyncSession,
    actor: User,
    request: LeaveRequest,
    holiday_dates: Collection[date],
    resolver: ApproverResolver,
) -> None:
    working_dates = list_working_dates(
        start=request.start_date,
        end=request.end_date,
        weekend_days=request.weekend_days,
        holiday_dates=holiday_dates,
    )
    if working_dates == request.working_dates:
        return

    previous_days = request.days
    if working_dates:
        await release_days(session, request)
    else:
        await close_leave_request(session, actor, request, LeaveStatus.CANCELLED)
    request.working_dates = working_dates
    request.days = count_days(working_dates, half_day=request.half_day)
    if working_dates:
        await charge_days(session, request)

    outcome = None if working_dates else NotificationOutcome.CANCELLED
    await notify_about_leave(
        session, actor, request, NotificationKind.LEAVE_RECOUNTED, user_id=request.user_id, outcome=outcome
    )
    details = {"previousDays": previous_days, "status": request.status}
    await record_leave_change(session, actor, request, resolver, "leave.recounted", details)
