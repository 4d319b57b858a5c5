from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.locks import acquire_advisory_lock
from countersign.core.search import matches_search_column
from countersign.users.models import User

# key_share=True renders FOR NO KEY UPDATE, which does not block inserts of rows that reference the user.
LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
HAS_ACTIVE_REPORTS = select(exists().where(User.manager_id == bindparam("user_id"), User.is_active))


def normalize_email(email: str) -> str:
    return email.strip().lower()


def matches_name_or_email(search_text: str) -> ColumnElement[bool]:
    matches_name = matches_search_column(User.search_name, search_text)
    return matches_name | matches_search_column(User.search_email, search_text)


async def lock_organization(session: AsyncSession, organization_id: UUID, *, is_shared: bool = False) -> None:
    """Guard the holidays and the approvers that requests are counted and routed with.

    Submissions and reassignments share the lock, and a change of either holds it exclusively, so the change
    misses no request. Acquire it before the row of any user or flow.
    """
    await acquire_advisory_lock(session, f"organization:{organization_id}", is_shared=is_shared)


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(LOCK_USER, {"user_id": user_id})


async def is_manager(session: AsyncSession, user_id: UUID) -> bool:
    """A manager is a user with active direct reports, whatever the role column says."""
    return bool(await session.scalar(HAS_ACTIVE_REPORTS, {"user_id": user_id}))


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))
