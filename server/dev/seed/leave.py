"""Creates the sample leave through the domain functions, with the clock set to each request's time."""

from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.clock import get_now, get_today
from countersign.delegations.resolution import load_approver_resolver
from countersign.leave.decisions import cancel_leave_request, decide_leave_request
from countersign.leave.errors import NoWorkingDaysError
from countersign.leave.holidays import add_holidays
from countersign.leave.models import LeaveBalance, LeaveStatus, LeaveType
from countersign.leave.permissions import get_decider_id
from countersign.leave.schemas import LeaveAction, LeaveDecision, LeaveSubmission
from countersign.leave.submission import submit_leave_request
from countersign.users.models import User
from dev.seed.company import Company
from dev.seed.leave_samples import LEAVE_SAMPLES, LEAVE_TYPES, SICK, LeaveSample, list_holidays

NOTICE_PERIOD = timedelta(days=12)
DECISION_DELAY = timedelta(hours=3, minutes=41)
PENDING_AGE_PER_WEEK = timedelta(hours=5, minutes=20)


async def seed_leave(session: AsyncSession, company: Company) -> None:
    current_year = get_today(company.organization.time_zone).year
    years = range(current_year - 1, current_year + 2)
    leave_types = await create_leave_types(session, company, years)
    await add_holidays(
        session, company.users["admin"], [holiday for year in years for holiday in list_holidays(year)]
    )
    for sample in LEAVE_SAMPLES:
        # The dates are relative to today, so a short sample can fall on holidays only.
        with suppress(NoWorkingDaysError):
            await create_sample_request(session, company, sample, leave_types[sample.type_name])


async def create_leave_types(session: AsyncSession, company: Company, years: range) -> dict[str, LeaveType]:
    leave_types = [
        LeaveType(
            organization_id=company.organization.id,
            name=name,
            position=position,
            default_entitlement=Decimal(days),
            max_carry_over=Decimal(max_carry_over),
            allow_half_day=allow_half_day,
        )
        for position, (name, days, max_carry_over, allow_half_day) in enumerate(LEAVE_TYPES)
    ]
    session.add_all(leave_types)
    await session.flush()
    session.add_all(
        LeaveBalance(
            user_id=user.id, leave_type_id=leave_type.id, year=year, entitled=leave_type.default_entitlement
        )
        for user in company.users.values()
        for leave_type in leave_types
        for year in years
    )
    await session.flush()
    return {leave_type.name: leave_type for leave_type in leave_types}


def get_sample_age(sample: LeaveSample, time_until_start: timedelta) -> timedelta:
    """Return how long ago the request was submitted."""
    if sample.status is LeaveStatus.PENDING:
        return PENDING_AGE_PER_WEEK * sample.week_offset
    if sample.type_name == SICK:
        return -time_until_start
    return NOTICE_PERIOD - min(time_until_start, timedelta(0))


async def create_sample_request(
    session: AsyncSession, company: Company, sample: LeaveSample, leave_type: LeaveType
) -> None:
    today = get_today(company.organization.time_zone)
    start = sample.get_start(today)
    submission = LeaveSubmission(
        id=uuid4(),
        leave_type_id=leave_type.id,
        start=start,
        end=start + timedelta(days=sample.calendar_day_count - 1),
        half_day=sample.half_day,
        reason=sample.reason,
        delegate_id=company.users[sample.delegate_key].id if sample.delegate_key else None,
    )
    with time_machine.travel(get_now() - get_sample_age(sample, start - today)) as clock:
        resolver = await load_approver_resolver(session, company.organization)
        request = await submit_leave_request(session, company.users[sample.user_key], submission, resolver)
        clock.shift(DECISION_DELAY)
        if sample.status is LeaveStatus.CANCELLED:
            await cancel_leave_request(session, request.requester, request.id, resolver)
        elif sample.status is not LeaveStatus.PENDING:
            decider = await session.get_one(User, get_decider_id(request.requester, resolver))
            action = LeaveAction.APPROVE if sample.status is LeaveStatus.APPROVED else LeaveAction.DECLINE
            decision = LeaveDecision(action=action, comment=sample.comment)
            await decide_leave_request(session, decider, request.id, decision, resolver)
