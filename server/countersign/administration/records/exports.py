"""CSV exports. Rows are read through a server-side cursor, so memory does not grow with their count."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVarTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import Row, Select, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from countersign.administration.changes import record_change
from countersign.administration.csv_export import Cell, CsvChunks, stream_csv
from countersign.administration.errors import RefusalError
from countersign.administration.people.editing import LANGUAGE_NAMES
from countersign.administration.values import TypedDate
from countersign.core.dates import MAX_RANGE_DAY_COUNT
from countersign.flows.models import Flow, FlowStatus
from countersign.forms.fields import AttachmentField, FormField, FormValues, NumberField, TableField
from countersign.forms.models import Form, FormVersion
from countersign.forms.numbers import parse_number
from countersign.forms.queries import get_form_with_version
from countersign.forms.values import compute_column_total
from countersign.leave.counting import count_days
from countersign.leave.models import LeaveRequest, LeaveStatus, LeaveType
from countersign.users.models import Role, User

BATCH_ROW_COUNT = 500
Columns = TypeVarTuple("Columns")
Rows = AsyncIterator[Sequence[Cell]]


class PeriodInput(BaseModel):
    start: TypedDate
    end: TypedDate


async def stream_rows(session: AsyncSession, statement: Select[*Columns]) -> AsyncIterator[Row[*Columns]]:
    result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    # Iterating over the result itself would switch greenlets for every row.
    async for batch in result.partitions():
        for row in batch:
            yield row


def format_boolean(value: object) -> str:
    return "Yes" if value else "No"


def export_people(session: AsyncSession, administrator: User) -> CsvChunks:
    """The headers are those of the people import, so that the file imports again with no change."""
    record_change(session, administrator, "people.exported", None)
    header = ["Name", "Email", "Manager", "Administrator", "Language", "Active"]
    return stream_csv(header, read_people(session, administrator))


async def read_people(session: AsyncSession, administrator: User) -> Rows:
    manager = aliased(User)
    rows = stream_rows(
        session,
        select(User.name, User.email, manager.email, User.role, User.language, User.is_active)
        .outerjoin(manager, manager.id == User.manager_id)
        .where(User.organization_id == administrator.organization_id)
        .order_by(User.search_name, User.id),
    )
    async for name, email, manager_email, role, language, is_active in rows:
        is_administrator = format_boolean(role is Role.ADMIN)
        yield [
            name,
            email,
            manager_email,
            is_administrator,
            LANGUAGE_NAMES[language],
            format_boolean(is_active),
        ]


def export_leave(session: AsyncSession, administrator: User, period: PeriodInput) -> CsvChunks:
    if period.end < period.start:
        raise RefusalError("The period ends before it starts.", field="end")
    record_change(session, administrator, "leave.exported", None, start=period.start, end=period.end)
    header = ["Name", "Email", "Leave type", "First day", "Last day", "Days in period", "Days in total"]
    return stream_csv(header, read_leave(session, administrator, period))


async def read_leave(session: AsyncSession, administrator: User, period: PeriodInput) -> Rows:
    # A request has a maximum length, which gives the index on start_date a lower bound.
    earliest_start = period.start - timedelta(days=MAX_RANGE_DAY_COUNT)
    rows = stream_rows(
        session,
        select(User.name, User.email, LeaveType.name, LeaveRequest)
        .join(LeaveRequest.requester)
        .join(LeaveRequest.leave_type)
        .where(
            LeaveRequest.organization_id == administrator.organization_id,
            LeaveRequest.status == LeaveStatus.APPROVED,
            LeaveRequest.start_date.between(earliest_start, period.end),
            LeaveRequest.end_date >= period.start,
        )
        .order_by(LeaveRequest.start_date, LeaveRequest.id),
    )
    async for name, email, type_name, request in rows:
        if dates := [day for day in request.working_dates if period.start <= day <= period.end]:
            period_days = count_days(dates, half_day=request.half_day)
            yield [name, email, type_name, request.start_date, request.end_date, period_days, request.days]


@dataclass(frozen=True)
class ValueColumn:
    """A field's value or, if `total_key` is set, the total of that column of a table field."""

    heading: str
    field_key: str
    total_key: str | None = None

    def read_cell(self, field: FormField | None, values: FormValues) -> Cell:
        value = values.get(self.field_key)
        if value is None:
            return None
        if isinstance(field, TableField) and self.total_key:
            has_total = self.total_key in field.get_number_column_keys()
            return compute_column_total(value, self.total_key) if has_total else None
        if isinstance(field, AttachmentField):
            return len(value) if isinstance(value, list) else 1
        if isinstance(field, NumberField):
            return parse_number(value)
        if isinstance(value, list):
            return "\n".join(format_item(field, item) for item in value)
        return format_boolean(value) if isinstance(value, bool) else value


def format_item(field: FormField | None, item: str | dict[str, str]) -> str:
    if isinstance(field, TableField) and isinstance(item, dict):
        return " | ".join(item.get(column.key, "") for column in field.columns)
    return str(item)


def list_value_columns(versions: Sequence[FormVersion]) -> list[ValueColumn]:
    """Return the columns of every version. The first version in `versions` that has one names it."""
    columns: dict[tuple[str, str | None], ValueColumn] = {}
    for field in (field for version in versions for field in version.fields):
        heading = f"{field.label} (files)" if isinstance(field, AttachmentField) else field.label
        columns.setdefault((field.key, None), ValueColumn(heading, field.key))
        for column in field.columns if isinstance(field, TableField) else []:
            if column.type == "number":
                total_column = ValueColumn(f"{field.label}: total of {column.label}", field.key, column.key)
                columns.setdefault((field.key, column.key), total_column)
    return list(columns.values())


async def export_completed_flows(
    session: AsyncSession, administrator: User, form_id: UUID
) -> tuple[Form, CsvChunks]:
    form, _ = await get_form_with_version(session, administrator, form_id)
    record_change(session, administrator, "form.flows_exported", form.id)
    select_versions = select(FormVersion).where(FormVersion.form_id == form.id)
    versions = (await session.scalars(select_versions.order_by(FormVersion.version.desc()))).all()
    columns = list_value_columns(versions)
    header = ["Number", "Name", "Email", "Submitted", "Completed", *(column.heading for column in columns)]
    time_zone = ZoneInfo(administrator.organization.time_zone)
    return form, stream_csv(header, read_flows(session, form, versions, columns, time_zone))


async def read_flows(
    session: AsyncSession,
    form: Form,
    versions: Sequence[FormVersion],
    columns: list[ValueColumn],
    time_zone: ZoneInfo,
) -> Rows:
    def format_time(moment: datetime | None) -> str | None:
        return f"{moment.astimezone(time_zone):%Y-%m-%d %H:%M}" if moment else None

    fields = {(version.version, field.key): field for version in versions for field in version.fields}
    # Inlined, because a prepared statement with a bound status cannot use the partial index.
    is_completed = Flow.status == literal(FlowStatus.COMPLETED.value, literal_execute=True)
    rows = stream_rows(
        session,
        select(
            Flow.number,
            User.name,
            User.email,
            Flow.submitted_at,
            Flow.finished_at,
            Flow.form_version,
            Flow.values,
        )
        .join(User, User.id == Flow.initiator_id)
        .where(Flow.form_id == form.id, is_completed, Flow.form_version <= form.version)
        .order_by(Flow.finished_at, Flow.id),
    )
    async for number, name, email, submitted_at, finished_at, version, values in rows:
        cells = [column.read_cell(fields.get((version, column.field_key)), values) for column in columns]
        yield [number, name, email, format_time(submitted_at), format_time(finished_at), *cells]
