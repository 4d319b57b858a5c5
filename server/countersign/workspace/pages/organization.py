from fastapi import APIRouter, Response

from countersign.administration.organization import OrganizationInput, list_time_zones, update_organization
from countersign.users.models import User
from countersign.workspace.context import REFUSALS, AdministratorPage

router = APIRouter()


@router.get("/organization")
async def show_organization(page: AdministratorPage) -> Response:
    approver_id = page.administrator.organization.fallback_approver_id
    return page.render(
        "organization.html",
        time_zones={name: name.replace("_", " ") for name in list_time_zones()},
        fallback_approver=await page.session.get(User, approver_id) if approver_id else None,
    )


@router.post("/organization")
async def submit_organization(page: AdministratorPage) -> Response:
    try:
        await update_organization(page.session, page.administrator, page.parse_form(OrganizationInput))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_organization(page)
    return await page.commit_and_redirect("/admin/organization", "Your settings are saved.")
