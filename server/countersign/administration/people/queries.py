from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from pydantic import InstanceOf
from sqlalchemy import ColumnElement, case, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer

from countersign.administration.errors import RefusalError
from countersign.administration.models import Invitation
from countersign.administration.values import clean_text
from countersign.core.clock import get_now
from countersign.core.errors import NotFoundError
from countersign.core.pagination import TEXT_CURSOR, Page, PageParameters, build_page, decode_cursor
from countersign.core.search import use_custom_plans
from countersign.users.models import Role, User
from countersign.users.queries import matches_name_or_email, normalize_email


class AccountStatus(StrEnum):
    ACTIVE = "active"
    NOT_INVITED = "not_invited"
    INVITATION_QUEUED = "invitation_queued"
    INVITATION_REFUSED = "invitation_refused"
    INVITED = "invited"
    INVITATION_EXPIRED = "invitation_expired"
    DEACTIVATED = "deactivated"


class PeopleFilter(StrEnum):
    CURRENT = "current"
    NOT_JOINED = "not_joined"
    ADMINISTRATORS = "administrators"
    DEACTIVATED = "deactivated"


@dataclass(frozen=True)
class Person:
    user: InstanceOf[User]
    status: AccountStatus


HAS_NO_OWN_PASSWORD = User.password_hash.is_(None) | User.temporary_password_expires_at.is_not(None)
CONDITIONS_BY_FILTER: dict[PeopleFilter, ColumnElement[bool]] = {
    PeopleFilter.CURRENT: User.is_active.expression,
    PeopleFilter.NOT_JOINED: User.is_active & HAS_NO_OWN_PASSWORD,
    PeopleFilter.ADMINISTRATORS: User.is_active & (User.role == Role.ADMIN),
    PeopleFilter.DEACTIVATED: ~User.is_active,
}


def build_status_expression() -> ColumnElement[str]:
    """The AccountStatus of User, in a statement that has an outer join to Invitation."""
    return case(
        (~User.is_active, AccountStatus.DEACTIVATED.value),
        (~HAS_NO_OWN_PASSWORD, AccountStatus.ACTIVE.value),
        (Invitation.refused_at.is_not(None), AccountStatus.INVITATION_REFUSED.value),
        (Invitation.user_id.is_not(None), AccountStatus.INVITATION_QUEUED.value),
        (User.password_hash.is_(None), AccountStatus.NOT_INVITED.value),
        (User.temporary_password_expires_at <= get_now(), AccountStatus.INVITATION_EXPIRED.value),
        else_=AccountStatus.INVITED.value,
    )


async def load_people(
    session: AsyncSession, administrator: User, *conditions: ColumnElement[bool], limit: int
) -> list[Person]:
    rows = await session.execute(
        select(User, build_status_expression())
        .outerjoin(Invitation, Invitation.user_id == User.id)
        .options(joinedload(User.manager), undefer(User.search_name))
        .where(User.organization_id == administrator.organization_id, *conditions)
        .order_by(User.search_name, User.id)
        .limit(limit)
    )
    return [Person(user, AccountStatus(status)) for user, status in rows]


async def list_people(
    session: AsyncSession,
    administrator: User,
    parameters: PageParameters,
    *,
    search_text: str = "",
    people_filter: PeopleFilter = PeopleFilter.CURRENT,
) -> Page[Person]:
    conditions = [CONDITIONS_BY_FILTER[people_filter]]
    if search_text := extract_email(search_text):
        await use_custom_plans(session)
        conditions.append(matches_name_or_email(search_text))
    if parameters.cursor:
        conditions.append(tuple_(User.search_name, User.id) > decode_cursor(parameters.cursor, TEXT_CURSOR))
    people = await load_people(session, administrator, *conditions, limit=parameters.row_limit)
    return build_page(
        people,
        parameters,
        build_item=lambda person: person,
        get_sort_key=lambda person: (person.user.search_name, person.user.id),
    )


async def get_person(session: AsyncSession, administrator: User, user_id: UUID) -> Person:
    people = await load_people(session, administrator, User.id == user_id, limit=1)
    if not people:
        raise NotFoundError
    return people[0]


async def get_user(session: AsyncSession, administrator: User, user_id: UUID) -> User:
    """Return the user as currently stored, even if the session loaded it before a lock was taken."""
    user = (await get_person(session, administrator, user_id)).user
    await session.refresh(user, [column.key for column in User.__table__.columns])
    return user


async def get_users_by_id(
    session: AsyncSession, administrator: User, ids: Collection[UUID]
) -> dict[UUID, User]:
    users = await session.scalars(
        select(User).where(User.organization_id == administrator.organization_id, User.id.in_(ids))
    )
    return {user.id: user for user in users}


async def count_people(session: AsyncSession, administrator: User) -> dict[PeopleFilter, int]:
    counts = await session.execute(
        select(*(func.count().filter(condition) for condition in CONDITIONS_BY_FILTER.values())).where(
            User.organization_id == administrator.organization_id
        )
    )
    return dict(zip(CONDITIONS_BY_FILTER, counts.one(), strict=True))


def format_person_reference(user: User) -> str:
    return f"{user.name} <{user.email}>"


def extract_email(reference: str) -> str:
    """Return the address of a reference such as "An Vu <an@example.com>", or else the whole reference."""
    return normalize_email(reference.strip().removesuffix(">").rpartition("<")[2])


async def resolve_person(session: AsyncSession, administrator: User, reference: str, *, field: str) -> User:
    """Return the active user whose email or unique name is `reference`, as typed in the input `field`."""
    reference = clean_text(reference)
    if not reference:
        raise RefusalError("Choose a person.", field=field)
    matches = await load_people(
        session,
        administrator,
        CONDITIONS_BY_FILTER[PeopleFilter.CURRENT],
        or_(User.email == extract_email(reference), func.lower(User.name) == func.lower(reference)),
        limit=2,
    )
    if not matches:
        raise RefusalError(f"No active person has the name or email “{reference}”.", field=field)
    if len(matches) > 1:
        raise RefusalError(f"Several people are called “{reference}”. Use the email address.", field=field)
    return matches[0].user
