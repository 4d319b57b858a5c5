"""Pages of audit entries, with the names of the objects that they refer to."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import InstanceOf
from sqlalchemy import func, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.administration.records.audit_wording import UUID_PATTERN, describe_action, describe_details
from countersign.audit.models import AuditEntry
from countersign.core.pagination import TIME_CURSOR, Page, PageParameters, build_page, decode_cursor
from countersign.devices.models import Device
from countersign.flows.models import Flow
from countersign.forms.models import Form
from countersign.leave.models import LeaveRequest, LeaveType
from countersign.users.models import User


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
        # The target of a revocation is the device, which belongs in its owner's log.
        device_ids = await session.scalars(
            select(Device.id).where(Device.user_id == target_id, Device.revoked_at.is_not(None))
        )
        statement = statement.where(AuditEntry.target_id.in_([target_id, *device_ids]))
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
    select_deleted_types = select(AuditEntry.target_id, AuditEntry.details["name"].as_string()).where(
        AuditEntry.target_id.in_(ids),
        AuditEntry.organization_id == administrator.organization_id,
        AuditEntry.action == "leave_type.deleted",
    )
    selects.append(select_deleted_types)
    return {str(row_id): name for row_id, name in await session.execute(union_all(*selects))}


def describe_entry(entry: AuditEntry, names: Mapping[str, str]) -> AuditRecord:
    subject = names.get(str(entry.target_id))
    return AuditRecord(
        created_at=entry.created_at,
        actor=entry.actor,
        title=describe_action(entry.action),
        target_id=entry.target_id,
        subject=subject,
        details=describe_details(entry.details, names, subject=subject),
    )
