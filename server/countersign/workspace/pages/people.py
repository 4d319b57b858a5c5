from uuid import UUID

from fastapi import APIRouter, Response

from countersign.administration.people.editing import LANGUAGE_NAMES, PersonInput, add_person, update_person
from countersign.administration.people.invitations import count_uninvited_people, invite_everyone
from countersign.administration.people.queries import (
    PeopleFilter,
    count_people,
    format_person_reference,
    get_person,
    get_user,
    list_people,
)
from countersign.administration.records.exports import export_people
from countersign.administration.records.pending_flows import count_pending_flows
from countersign.auth.sessions import list_devices
from countersign.core.pagination import PageParameters
from countersign.workspace.context import REFUSALS, AdministratorPage, Paging, SearchText
from countersign.workspace.rendering import format_count

SUGGESTION_COUNT = 8

router = APIRouter(prefix="/people")


@router.get("")
async def show_people(
    page: AdministratorPage,
    paging: Paging,
    search: SearchText = "",
    show: PeopleFilter = PeopleFilter.CURRENT,
) -> Response:
    return page.render(
        "people/list.html",
        people=await list_people(
            page.session, page.administrator, paging, search_text=search, people_filter=show
        ),
        counts=await count_people(page.session, page.administrator),
        invitable_count=await count_uninvited_people(page.session, page.administrator),
        show=show,
        search=search,
    )


@router.get("/suggestions")
async def suggest_people(page: AdministratorPage, search: SearchText = "") -> list[str]:
    paging = PageParameters(limit=SUGGESTION_COUNT)
    people = await list_people(page.session, page.administrator, paging, search_text=search)
    return [format_person_reference(person.user) for person in people.items]


@router.get("/export")
async def download_people(page: AdministratorPage) -> Response:
    return await page.commit_and_send_csv(
        f"People {page.today}", export_people(page.session, page.administrator)
    )


@router.post("/invitations")
async def submit_invitations(page: AdministratorPage) -> Response:
    count = await invite_everyone(page.session, page.administrator)
    notice = f"{format_count(count, 'invitation is on its', 'invitations are on their')} way."
    return await page.commit_and_redirect("/admin/people?show=not_joined", notice)


@router.get("/new")
async def show_new_person(page: AdministratorPage) -> Response:
    return page.render("people/new.html", user=None, languages=LANGUAGE_NAMES)


@router.post("/new")
async def submit_new_person(page: AdministratorPage) -> Response:
    try:
        user = await add_person(page.session, page.administrator, page.parse_form(PersonInput))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_new_person(page)
    return await page.commit_and_redirect(
        f"/admin/people/{user.id}", "Added. Give them their days under Leave balances, then invite them."
    )


@router.get("/{user_id}")
async def show_person(page: AdministratorPage, user_id: UUID) -> Response:
    person = await get_person(page.session, page.administrator, user_id)
    return page.render(
        "people/detail.html",
        user=person.user,
        status=person.status,
        devices=await list_devices(page.session, person.user),
        languages=LANGUAGE_NAMES,
    )


@router.post("/{user_id}")
async def submit_person(page: AdministratorPage, user_id: UUID) -> Response:
    user = await get_user(page.session, page.administrator, user_id)
    previous_manager = user.manager
    try:
        await update_person(page.session, page.administrator, user_id, page.parse_form(PersonInput))
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_person(page, user_id)
    notice = "Your changes are saved."
    if previous_manager and previous_manager.id != user.manager_id:
        count = await count_pending_flows(page.session, initiator_id=user.id, assignee_id=previous_manager.id)
        if count:
            flows = format_count(count, "pending flow stays", "pending flows stay")
            notice += f" {flows} with {previous_manager.name}. You can reassign flows under Records."
    return await page.commit_and_redirect(f"/admin/people/{user_id}", notice)
