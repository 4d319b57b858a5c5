"""Keeps an uploaded file's rows for a day, so that its preview can be confirmed."""

import asyncio
from collections.abc import Collection
from datetime import date, timedelta
from pathlib import PurePath
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import lock_administration, record_change
from countersign.administration.errors import UnreadableFileError
from countersign.administration.imports import balances, holidays, people
from countersign.administration.imports.calendars import read_calendar_table
from countersign.administration.imports.plans import ImportKind, Plan, Upload
from countersign.administration.imports.tables import MAX_FILE_BYTES, Table, read_csv_table, read_xlsx_table
from countersign.administration.models import StagedImport
from countersign.administration.values import DateOrder, Year
from countersign.core.clock import get_now
from countersign.core.errors import NotFoundError
from countersign.core.schemas import MAX_NAME_LENGTH
from countersign.users.models import User

STAGED_IMPORT_LIFETIME = timedelta(days=1)
COLUMNS_BY_KIND = {
    ImportKind.PEOPLE: people.COLUMNS,
    ImportKind.BALANCES: balances.COLUMNS,
    ImportKind.HOLIDAYS: holidays.COLUMNS,
}


class UploadOptions(BaseModel):
    year: Year
    date_order: DateOrder | None = None


def read_file(kind: ImportKind, file_name: str, content: bytes, year: int, time_zone: ZoneInfo) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise UnreadableFileError("The file is larger than 20 MB. Split it into parts.")
    extension = PurePath(file_name).suffix.lower()
    if extension in (".csv", ".tsv", ".txt"):
        return read_csv_table(content, COLUMNS_BY_KIND[kind])
    if extension == ".xlsx":
        return read_xlsx_table(content, COLUMNS_BY_KIND[kind])
    if extension == ".ics" and kind is ImportKind.HOLIDAYS:
        return read_calendar_table(content, year, time_zone)
    raise UnreadableFileError("This kind of file cannot be imported here. Save it as .xlsx or CSV.")


async def stage_import(
    session: AsyncSession,
    administrator: User,
    kind: ImportKind,
    *,
    file_name: str,
    content: bytes,
    options: UploadOptions,
) -> UUID:
    time_zone = ZoneInfo(administrator.organization.time_zone)
    table = await asyncio.to_thread(read_file, kind, file_name, content, options.year, time_zone)
    upload = Upload(kind=kind, file_name=file_name[-MAX_NAME_LENGTH:], table=table, **options.model_dump())
    staged_import = StagedImport(
        organization_id=administrator.organization_id, upload=upload.model_dump(mode="json")
    )
    session.add(staged_import)
    await session.flush()
    return staged_import.id


async def load_upload(session: AsyncSession, administrator: User, import_id: UUID) -> Upload:
    staged_import = await session.get(StagedImport, import_id)
    if staged_import is None or staged_import.organization_id != administrator.organization_id:
        raise NotFoundError
    return Upload.model_validate(staged_import.upload)


async def plan_import(session: AsyncSession, administrator: User, upload: Upload) -> Plan:
    match upload.kind:
        case ImportKind.PEOPLE:
            return await people.plan_people(session, administrator, upload)
        case ImportKind.BALANCES:
            return await balances.plan_balances(session, administrator, upload)
        case ImportKind.HOLIDAYS:
            return await holidays.plan_holidays(session, administrator, upload)


async def apply_import(
    session: AsyncSession, administrator: User, upload: Upload, selected_dates: Collection[date] = ()
) -> int:
    """Apply every row or none, and return the number of changes. Applying it again changes nothing."""
    await lock_administration(session, administrator)
    match upload.kind:
        case ImportKind.PEOPLE:
            change_count = await people.import_people(session, administrator, upload)
        case ImportKind.BALANCES:
            change_count = await balances.import_balances(session, administrator, upload)
        case ImportKind.HOLIDAYS:
            change_count = await holidays.import_holidays(session, administrator, upload, selected_dates)
    if change_count:
        action = f"{upload.kind}.imported"
        record_change(session, administrator, action, None, file=upload.file_name, changes=change_count)
    return change_count


async def delete_expired_imports(session: AsyncSession) -> None:
    await session.execute(
        delete(StagedImport).where(StagedImport.created_at < get_now() - STAGED_IMPORT_LIFETIME)
    )
