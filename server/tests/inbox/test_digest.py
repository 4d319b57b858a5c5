from datetime import datetime

import pytest
import time_machine
from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.inbox.digest import send_digests
from countersign.notifications.models import Notification, NotificationKind
from tests.delegations.factories import create_delegation
from tests.flows.factories import create_pending_flow
from tests.leave.factories import create_holiday


def travel_to(utc_time):
    return time_machine.travel(datetime.fromisoformat(f"{utc_time}Z"))


@pytest.fixture(autouse=True)
async def waiting_items(leave, session, employee):
    """A flow and a leave request that have waited for the manager since early on Thursday 3 June."""
    with travel_to("2027-06-03 07:00"):
        await create_pending_flow(session, employee)
        await leave.create_pending(employee)


async def run_digests(session, *utc_times):
    """Run the task at each time, and return the (user id, item count) of every digest."""
    for utc_time in utc_times:
        with travel_to(utc_time):
            await send_digests(session)
    statement = select(Notification.user_id, Notification.item_count)
    return (await session.execute(statement.where(Notification.kind == NotificationKind.INBOX_DIGEST))).all()


async def test_digest_counts_items_older_than_two_working_days(session, manager):
    assert await run_digests(session, "2027-06-07 09:00") == [(manager.id, 2)]


@pytest.mark.parametrize(
    "utc_time",
    ["2027-06-04 09:00", "2027-06-07 08:59", "2027-06-12 09:00"],
    ids=["after one working day", "before the digest time", "on a Saturday"],
)
async def test_no_digest_is_sent(session, utc_time):
    assert await run_digests(session, utc_time) == []


async def test_approver_gets_one_digest_per_working_day(session):
    assert len(await run_digests(session, "2027-06-07 09:00", "2027-06-07 23:45", "2027-06-08 09:00")) == 2


async def test_holiday_is_not_a_working_day(session, organization):
    await create_holiday(session, organization, "2027-06-04")

    assert await run_digests(session, "2027-06-07 09:00") == []


async def test_digest_time_is_in_the_organizations_time_zone(session, organization):
    organization.time_zone = "Pacific/Auckland"

    assert len(await run_digests(session, "2027-06-07 21:00")) == 1


async def test_digest_goes_to_the_delegate(session, manager, administrator):
    with travel_to("2027-06-07 09:00"):
        await create_delegation(session, delegator=manager, delegate=administrator)

    assert await run_digests(session, "2027-06-07 09:00") == [(administrator.id, 2)]


async def test_digest_is_audited(session, manager):
    await run_digests(session, "2027-06-07 09:00")

    assert (
        await session.scalar(select(AuditEntry.target_id).filter_by(action="inbox_digest.sent")) == manager.id
    )
