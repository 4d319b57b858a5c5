from fastapi import APIRouter, Response

from countersign.administration.overview import get_overview
from countersign.administration.records.audit_log import list_audit_records
from countersign.core.pagination import PageParameters
from countersign.workspace.context import AdministratorPage

RECENT_RECORD_COUNT = 6

router = APIRouter()


@router.get("/")
async def show_home(page: AdministratorPage) -> Response:
    overview = await get_overview(page.session, page.administrator, page.today.year)
    records = await list_audit_records(
        page.session, page.administrator, PageParameters(limit=RECENT_RECORD_COUNT)
    )
    return page.render("home.html", overview=overview, recent_records=records.items)
