"""Audit entries in words: actions become titles, and ids become names."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import InstanceOf
from pydantic.alias_generators import to_snake
from sqlalchemy import func, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.audit.models import AuditEntry
from countersign.core.pagination import TIME_CURSOR, Page, PageParameters, build_page, decode_cursor
from countersign.flows.models import Flow
from countersign.forms.models import Form
from countersign.leave.models import LeaveRequest, LeaveType
from countersign.users.models import User

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@dataclass(frozen=True)
class AuditRecord:
    created_at: datetime
    actor: InstanceOf[User] | None
    title: str
    target_id: UUID | None
    subject: str | None
    details: list[str]


async def list_audit_records(
    session: AsyncSession,
    administrator: User,
    parameters: PageParameters,
    *,
    target_id: UUID | None = None,
    until: date | None = None,
) -> Page[AuditRecord]:
    statement = (
        select(AuditEntry)
        .options(joinedload(AuditEntry.actor))
        .where(AuditEntry.organization_id == administrator.organization_id)
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(parameters.row_limit)
    )
    if target_id:
        statement = statement.where(AuditEntry.target_id == target_id)
    if until:
        end_of_day = datetime.combine(until, time.max, ZoneInfo(administrator.organization.time_zone))
        statement = statement.where(AuditEntry.created_at <= end_of_day)
    if parameters.cursor:
        sort_key = decode_cursor(parameters.cursor, TIME_CURSOR)
        statement = statement.where(tuple_(AuditEntry.created_at, AuditEntry.id) < sort_key)
    entries = (await session.scalars(statement)).all()

    ids = {
        UUID(text) for entry in entries for text in UUID_PATTERN.findall(f"{entry.target_id} {entry.details}")
    }
    names = await load_names(session, administrator, ids)
    return build_page(
        entries,
        parameters,
        build_item=lambda entry: describe_entry(entry, names),
        get_sort_key=lambda entry: (entry.created_at, entry.id),
    )


async def load_names(session: AsyncSession, administrator: User, ids: set[UUID]) -> dict[str, str]:
    leave_name = select(func.concat("Leave of ", User.name)).where(User.id == LeaveRequest.user_id)
    name_expressions = (
        (User, User.name),
        (Form, Form.name),
        (LeaveType, LeaveType.name),
        (Flow, func.concat(Flow.form_name, " #", Flow.number)),
        (LeaveRequest, leave_name.scalar_subquery()),
    )
    selects = [
        select(model.id, name).where(
            model.id.in_(ids), model.organization_id == administrator.organization_id
        )
        for model, name in name_expressions
    ]
    return {str(row_id): name for row_id, name in await session.execute(union_all(*selects))}


def describe_entry(entry: AuditEntry, names: Mapping[str, str]) -> AuditRecord:
    return AuditRecord(
        created_at=entry.created_at,
        actor=entry.actor,
        title=re.sub(r"[._]", " ", entry.action).capitalize(),
        target_id=entry.target_id,
        subject=names.get(str(entry.target_id)),
        details=list(describe_details(entry.details, names)),
    )


def describe_details(details: Mapping[str, object], names: Mapping[str, str]) -> Iterator[str]:
    for key, value in details.items():
        is_unnamed_id = isinstance(value, str) and UUID_PATTERN.fullmatch(value) and value not in names
        if value is not None and not is_unnamed_id:
            label = to_snake(key).removeprefix("is_").removesuffix("_id").replace("_", " ").capitalize()
            yield f"{label}: {describe_value(value, names)}"


def describe_value(value: object, names: Mapping[str, str]) -> str:
    match value:
        case {"from": previous, "to": current}:
            return f"{describe_value(previous, names)} → {describe_value(current, names)}"
        case list():
            return ", ".join(describe_value(item, names) for item in value) or "none"
        case bool():
            return "yes" if value else "no"
        case None:
            return "none"
        case _:
            return names.get(str(value), str(value))
