from datetime import date
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import BaseModel
from starlette.datastructures import UploadFile

from countersign.administration.csv_export import stream_csv
from countersign.administration.errors import UnreadableFileError
from countersign.administration.imports.plans import ImportKind
from countersign.administration.imports.staging import (
    COLUMNS_BY_KIND,
    UploadOptions,
    apply_import,
    load_upload,
    plan_import,
    stage_import,
)
from countersign.workspace.context import REFUSALS, AdministratorPage
from countersign.workspace.rendering import format_count
from countersign.workspace.security import remove_unstorable_characters

PREVIEW_ROW_COUNT = 200

router = APIRouter(prefix="/imports")


class SelectionInput(BaseModel):
    selected_dates: list[date] = []


@router.get("/previews/{import_id}")
async def show_preview(page: AdministratorPage, import_id: UUID) -> Response:
    upload = await load_upload(page.session, page.administrator, import_id)
    plan = await plan_import(page.session, page.administrator, upload)
    return page.render("imports/preview.html", upload=upload, plan=plan, row_limit=PREVIEW_ROW_COUNT)


@router.post("/previews/{import_id}")
async def submit_import(page: AdministratorPage, import_id: UUID) -> Response:
    upload = await load_upload(page.session, page.administrator, import_id)
    try:
        selected_dates = page.parse_form(SelectionInput).selected_dates
        change_count = await apply_import(page.session, page.administrator, upload, selected_dates)
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_preview(page, import_id)
    path = (
        "/admin/people"
        if upload.kind is ImportKind.PEOPLE
        else f"/admin/leave/{upload.kind}?year={upload.year}"
    )
    return await page.commit_and_redirect(
        path, f"Imported: {format_count(change_count, 'change', 'changes')}."
    )


@router.get("/{kind}")
async def show_upload(page: AdministratorPage, kind: ImportKind) -> Response:
    years = range(page.today.year - 1, page.today.year + 4)
    return page.render(
        "imports/upload.html", kind=kind, columns=COLUMNS_BY_KIND[kind], years={year: year for year in years}
    )


@router.get("/{kind}/template")
async def download_template(page: AdministratorPage, kind: ImportKind) -> Response:
    header = [column.label for column in COLUMNS_BY_KIND[kind] if column.description]
    return await page.commit_and_send_csv(kind.capitalize(), stream_csv(header))


@router.post("/{kind}")
async def submit_upload(page: AdministratorPage, kind: ImportKind) -> Response:
    try:
        file = page.form.get("file")
        if not isinstance(file, UploadFile) or not file.filename:
            raise UnreadableFileError("Choose a file.")
        import_id = await stage_import(
            page.session,
            page.administrator,
            kind,
            file_name=remove_unstorable_characters(file.filename),
            content=await file.read(),
            options=page.parse_form(UploadOptions),
        )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_upload(page, kind)
    return await page.commit_and_redirect(f"/admin/imports/previews/{import_id}")
