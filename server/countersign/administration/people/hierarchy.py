from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.users.models import User


def find_cycle_members(manager_ids: Mapping[UUID, UUID | None], start_ids: Iterable[UUID]) -> set[UUID]:
    """Return the users on any manager cycle that is reachable from `start_ids`, in linear time."""
    cycle_members: set[UUID] = set()
    visited_ids: set[UUID] = set()
    for start_id in start_ids:
        path: list[UUID] = []
        user_id: UUID | None = start_id
        while user_id is not None and user_id not in visited_ids:
            visited_ids.add(user_id)
            path.append(user_id)
            user_id = manager_ids.get(user_id)
        if user_id is not None and user_id in path:
            cycle_members.update(path[path.index(user_id) :])
    return cycle_members


async def check_no_cycle(
    session: AsyncSession, administrator: User, new_manager_ids: Mapping[UUID, UUID | None], *, field: str
) -> None:
    """Refuse `new_manager_ids` (user id to manager id) if they close a cycle. Needs lock_administration."""
    rows = await session.execute(
        select(User.id, User.manager_id).where(User.organization_id == administrator.organization_id)
    )
    manager_ids = {user_id: manager_id for user_id, manager_id in rows} | dict(new_manager_ids)  # noqa: C416
    if find_cycle_members(manager_ids, new_manager_ids):
        raise RefusalError("Nobody can report to themselves, or to someone who reports to them.", field=field)
