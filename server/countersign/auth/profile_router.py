from fastapi import APIRouter
from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.dependencies import CurrentDevice, CurrentUser
from countersign.auth.schemas import Colleague, OrganizationSummary, Profile, ProfileUpdate
from countersign.core.database import SessionDependency
from countersign.core.pagination import TEXT_CURSOR, Page, PageDependency, build_page, decode_cursor
from countersign.core.search import SearchTextQuery, use_custom_plans
from countersign.users.models import User
from countersign.users.queries import HAS_ACTIVE_REPORTS, matches_name_or_email
from countersign.users.schemas import UserSummary

router = APIRouter(tags=["users"])

SELECT_REPORTING_LINE = HAS_ACTIVE_REPORTS.add_columns(
    select(User.name).where(User.id == bindparam("manager_id")).scalar_subquery()
)


async def build_profile(session: AsyncSession, user: User) -> Profile:
    result = await session.execute(SELECT_REPORTING_LINE, {"user_id": user.id, "manager_id": user.manager_id})
    is_manager, manager_name = result.one()
    return Profile(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        is_manager=is_manager,
        manager=UserSummary(id=user.manager_id, name=manager_name) if user.manager_id else None,
        language=user.language,
        mail_notifications_enabled=user.is_notification_mail_enabled,
        must_change_password=user.must_change_password,
        organization=OrganizationSummary.model_validate(user.organization),
    )


@router.get("/me")
async def get_profile(device: CurrentDevice, session: SessionDependency) -> Profile:
    return await build_profile(session, device.user)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, device: CurrentDevice, session: SessionDependency) -> Profile:
    user = device.user
    if body.language is not None:
        user.language = body.language
    if body.mail_notifications_enabled is not None:
        user.is_notification_mail_enabled = body.mail_notifications_enabled
    profile = await build_profile(session, user)
    await session.commit()
    return profile


@router.get("/users")
async def list_colleagues(
    user: CurrentUser, session: SessionDependency, page: PageDependency, search_text: SearchTextQuery = ""
) -> Page[Colleague]:
    """The organization's other active users, by name. searchText matches the name or the email."""
    statement = (
        select(User.id, User.name, User.email, User.search_name)
        .where(User.organization_id == user.organization_id, User.is_active, User.id != user.id)
        .order_by(User.search_name, User.id)
        .limit(page.row_limit)
    )
    if search_text:
        await use_custom_plans(session)
        statement = statement.where(matches_name_or_email(search_text))
    if page.cursor:
        cursor = decode_cursor(page.cursor, TEXT_CURSOR)
        statement = statement.where(tuple_(User.search_name, User.id) > cursor)
    rows = (await session.execute(statement)).all()
    return build_page(
        rows, page, build_item=Colleague.model_validate, get_sort_key=lambda row: (row.search_name, row.id)
    )
