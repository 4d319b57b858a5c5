from collections.abc import Mapping
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import assign_attributes, lock_administration, record_change
from countersign.administration.errors import RefusalError
from countersign.administration.handover import change_approvers
from countersign.administration.people.hierarchy import check_no_cycle
from countersign.administration.people.queries import extract_email, get_user, resolve_person
from countersign.administration.values import Email, Name
from countersign.flows.denormalization import refresh_initiator_managers, refresh_search_text
from countersign.users.models import Language, Role, User
from countersign.users.queries import find_user_by_email

LAST_ADMINISTRATOR_MESSAGE = "This is the last administrator. Make someone else an administrator first."
LANGUAGE_NAMES = {Language.ENGLISH: "English", Language.VIETNAMESE: "Vietnamese"}


class PersonInput(BaseModel):
    name: Name
    email: Email
    manager: str = ""
    language: Language = Language.ENGLISH
    is_administrator: bool = False


def choose_role(current_role: Role, *, is_administrator: bool) -> Role:
    if is_administrator:
        return Role.ADMIN
    return Role.EMPLOYEE if current_role is Role.ADMIN else current_role


async def is_last_administrator(session: AsyncSession, user: User) -> bool:
    if user.role is not Role.ADMIN or not user.is_active:
        return False
    other_administrator = exists().where(
        User.organization_id == user.organization_id,
        User.role == Role.ADMIN,
        User.is_active,
        User.id != user.id,
    )
    return not await session.scalar(select(other_administrator))


async def add_person(session: AsyncSession, administrator: User, person: PersonInput) -> User:
    await lock_administration(session, administrator)
    await check_email_is_unused(session, person.email)
    user = User(
        organization_id=administrator.organization_id,
        name=person.name,
        email=person.email,
        manager_id=await resolve_manager_id(session, administrator, person.manager),
        role=choose_role(Role.EMPLOYEE, is_administrator=person.is_administrator),
        language=person.language,
    )
    session.add(user)
    await session.flush()
    record_change(
        session,
        administrator,
        "user.created",
        user.id,
        email=user.email,
        role=user.role,
        manager_id=user.manager_id,
    )
    return user


async def update_person(
    session: AsyncSession, administrator: User, user_id: UUID, person: PersonInput
) -> None:
    await lock_administration(session, administrator)
    user = await get_user(session, administrator, user_id)
    if person.email != user.email:
        await check_email_is_unused(session, person.email)
    if not person.is_administrator and await is_last_administrator(session, user):
        raise RefusalError(LAST_ADMINISTRATOR_MESSAGE, field="is_administrator")

    # An unchanged manager is kept even if deactivated, so that the other fields stay editable.
    current_manager = await session.get(User, user.manager_id) if user.manager_id else None
    manager_id = user.manager_id
    if current_manager is None or extract_email(person.manager) != current_manager.email:
        manager_id = await resolve_manager_id(session, administrator, person.manager)
    if manager_id != user.manager_id:
        await check_no_cycle(session, administrator, {user.id: manager_id}, field="manager")

    values = {
        "name": person.name,
        "email": person.email,
        "manager_id": manager_id,
        "role": choose_role(user.role, is_administrator=person.is_administrator),
        "language": person.language,
    }
    async with change_approvers(session, administrator):
        await update_users(session, administrator, {user: values})


async def update_users(
    session: AsyncSession, administrator: User, values_by_user: Mapping[User, Mapping[str, object]]
) -> None:
    """Assign validated attributes, audit the differences, and update the copies that flows keep.

    Call it inside change_approvers.
    """
    differences_by_id = {
        user.id: assign_attributes(user, **values) for user, values in values_by_user.items()
    }
    for user_id, differences in differences_by_id.items():
        if differences:
            record_change(session, administrator, "user.updated", user_id, **differences)
    await session.flush()
    if moved_ids := [user_id for user_id, names in differences_by_id.items() if "manager_id" in names]:
        await refresh_initiator_managers(session, moved_ids)
    if renamed_ids := [user_id for user_id, names in differences_by_id.items() if "name" in names]:
        await refresh_search_text(session, renamed_ids)


async def check_email_is_unused(session: AsyncSession, email: str) -> None:
    if await find_user_by_email(session, email):
        raise RefusalError("Another account already uses this email address.", field="email")


async def resolve_manager_id(session: AsyncSession, administrator: User, reference: str) -> UUID | None:
    if not reference.strip():
        return None
    return (await resolve_person(session, administrator, reference, field="manager")).id
