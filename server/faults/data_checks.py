"""Compares the stored data with what the server acknowledged. Each check returns its violations."""

from collections import Counter
from collections.abc import Mapping
from pathlib import Path
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.attachments.models import Attachment
from countersign.attachments.storage import get_file_path
from countersign.audit.models import AuditEntry
from countersign.core.dates import list_dates
from countersign.flows.models import Flow
from countersign.flows.submission import FIRST_FLOW_NUMBER
from countersign.leave.models import ACTIVE_STATUSES, LeaveBalance, LeaveRequest, LeaveStatus
from countersign.notifications.models import Notification, NotificationRefType
from faults.acknowledgements import Acknowledgements

Key = TypeVar("Key")


def list_differences(*, expected: Mapping[Key, object], actual: Mapping[Key, object]) -> list[str]:
    return [
        f"{key}: expected {expected.get(key)!r:.60}, found {actual.get(key)!r:.60}"
        for key in {*expected, *actual}
        if expected.get(key) != actual.get(key)
    ]


async def check_flows(session: AsyncSession, acknowledgements: Acknowledgements) -> list[str]:
    statuses = {row.id: row.status for row in await session.execute(select(Flow.id, Flow.status))}
    return list_differences(expected=acknowledgements.flow_statuses, actual=statuses)


async def check_flow_numbers(session: AsyncSession) -> list[str]:
    numbers = (await session.scalars(select(Flow.number))).all()
    expected_numbers = range(FIRST_FLOW_NUMBER, FIRST_FLOW_NUMBER + len(numbers))
    return list_differences(expected=Counter[int | None](expected_numbers), actual=Counter(numbers))


async def check_leave_requests(session: AsyncSession, acknowledgements: Acknowledgements) -> list[str]:
    statuses = {request.id: request.status for request in await session.scalars(select(LeaveRequest))}
    return list_differences(expected=acknowledgements.leave_statuses, actual=statuses)


async def check_balances(session: AsyncSession) -> list[str]:
    requests = await session.scalars(select(LeaveRequest).where(LeaveRequest.status.in_(ACTIVE_STATUSES)))
    requested_days = Counter(
        (request.user_id, day.year, request.status)
        for request in requests
        for day in list_dates(start=request.start_date, end=request.end_date)
    )
    charged_days = {
        (balance.user_id, balance.year, status): days
        for balance in await session.scalars(select(LeaveBalance))
        for status, days in ((LeaveStatus.APPROVED, balance.used), (LeaveStatus.PENDING, balance.pending))
        if days
    }
    return list_differences(expected=requested_days, actual=charged_days)


async def check_audit_entries(session: AsyncSession, acknowledgements: Acknowledgements) -> list[str]:
    rows = await session.execute(
        select(AuditEntry.target_id, AuditEntry.action).where(
            AuditEntry.action.regexp_match(r"^(flow|step|leave)\.")
        )
    )
    actions = Counter((row.target_id, row.action) for row in rows)
    return list_differences(expected=acknowledgements.audit_actions, actual=actions)


async def check_notifications(session: AsyncSession, acknowledgements: Acknowledgements) -> list[str]:
    rows = await session.execute(
        select(Notification.ref_id, Notification.kind).where(
            Notification.ref_type != NotificationRefType.INBOX
        )
    )
    kinds = Counter((row.ref_id, row.kind) for row in rows)
    return list_differences(expected=acknowledgements.notification_kinds, actual=kinds)


async def check_attachments(
    session: AsyncSession, acknowledgements: Acknowledgements, attachment_directory: Path
) -> list[str]:
    paths = {
        attachment.id: get_file_path(attachment_directory, attachment.file_id)
        for attachment in await session.scalars(select(Attachment).where(Attachment.is_linked))
    }
    contents = {key: path.read_bytes() if path.exists() else "no file" for key, path in paths.items()}
    return list_differences(expected=acknowledgements.file_contents, actual=contents)


async def check_data(
    session: AsyncSession, acknowledgements: Acknowledgements, attachment_directory: Path
) -> dict[str, list[str]]:
    return {
        "each flow has its acknowledged status": await check_flows(session, acknowledgements),
        "flow numbers have no gap": await check_flow_numbers(session),
        "each leave request has its acknowledged status": await check_leave_requests(
            session, acknowledgements
        ),
        "each balance equals the sum of its requests": await check_balances(session),
        "each action has exactly one audit entry": await check_audit_entries(session, acknowledgements),
        "each notification exists exactly once": await check_notifications(session, acknowledgements),
        "each attachment has the uploaded bytes": await check_attachments(
            session, acknowledgements, attachment_directory
        ),
    }
