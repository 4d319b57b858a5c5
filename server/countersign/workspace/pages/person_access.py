from uuid import UUID

from fastapi import APIRouter, Response

from countersign.administration.forms.drafts import list_forms_with_approver
from countersign.administration.people.access import (
    DeactivationInput,
    deactivate_person,
    get_duties,
    list_incoming_delegations,
    reactivate_person,
    reset_password,
)
from countersign.administration.people.invitations import invite_person
from countersign.administration.people.queries import get_user
from countersign.auth.sessions import revoke_device
from countersign.workspace.context import REFUSALS, AdministratorPage

router = APIRouter(prefix="/people/{user_id}")


@router.post("/invitation")
async def submit_invitation(page: AdministratorPage, user_id: UUID) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    await invite_person(page.session, page.administrator, user)
    return await page.commit_and_redirect(f"/admin/people/{user_id}", "The invitation is on its way.")


@router.post("/temporary-password")
async def submit_temporary_password(page: AdministratorPage, user_id: UUID) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    password = await reset_password(page.session, page.administrator, user)
    await page.session.commit()
    # Rendered in this response, because a redirect would carry the password in a cookie.
    return page.render("people/temporary_password.html", user=user, password=password)


@router.post("/devices/{device_id}/revoke")
async def submit_revocation(page: AdministratorPage, user_id: UUID, device_id: UUID) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    await revoke_device(page.session, owner=user, device_id=device_id, actor=page.administrator)
    return await page.commit_and_redirect(f"/admin/people/{user_id}", "The device is revoked.")


@router.get("/deactivate")
async def show_deactivation(page: AdministratorPage, user_id: UUID) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    return page.render(
        "people/deactivate.html",
        user=user,
        duties=await get_duties(page.session, page.administrator, user),
        forms=await list_forms_with_approver(page.session, page.administrator, user.id),
        delegations=await list_incoming_delegations(page.session, page.administrator, user),
    )


@router.post("/deactivate")
async def submit_deactivation(page: AdministratorPage, user_id: UUID) -> Response:
    try:
        await deactivate_person(page.session, page.administrator, user_id, page.parse_form(DeactivationInput))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_deactivation(page, user_id)
    return await page.commit_and_redirect(f"/admin/people/{user_id}", "The account is deactivated.")


@router.post("/reactivate")
async def submit_reactivation(page: AdministratorPage, user_id: UUID) -> Response:
    await reactivate_person(page.session, page.administrator, user_id)
    return await page.commit_and_redirect(f"/admin/people/{user_id}", "The account is active again.")
