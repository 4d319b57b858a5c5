from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import BaseModel, Field, field_validator
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import assign_attributes, lock_administration, record_change
from countersign.administration.handover import change_approvers
from countersign.administration.people.queries import resolve_person
from countersign.administration.values import Name
from countersign.users.models import User

DAYS_PER_WEEK = 7


@cache
def list_time_zones() -> list[str]:
    return sorted(available_timezones() - {"Factory", "localtime"})


class OrganizationInput(BaseModel):
    name: Name
    time_zone: str
    weekend_days: list[Annotated[int, Field(ge=1, le=DAYS_PER_WEEK)]] = []
    fallback_approver: str = ""

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in list_time_zones():
            raise ValueError("Choose a time zone from the list.")
        return time_zone

    @field_validator("weekend_days")
    @classmethod
    def normalize_weekend_days(cls, weekend_days: list[int]) -> list[int]:
        if len(set(weekend_days)) == DAYS_PER_WEEK:
            raise ValueError("Leave at least one working day.")
        return sorted(set(weekend_days))


async def update_organization(
    session: AsyncSession, administrator: User, settings: OrganizationInput
) -> None:
    await lock_administration(session, administrator)
    fallback_approver = None
    if settings.fallback_approver.strip():
        fallback_approver = await resolve_person(
            session, administrator, settings.fallback_approver, field="fallback_approver"
        )
    organization = administrator.organization
    await session.refresh(organization)
    async with change_approvers(session, administrator):
        differences = assign_attributes(
            organization,
            name=settings.name,
            time_zone=settings.time_zone,
            weekend_days=settings.weekend_days,
            fallback_approver_id=fallback_approver.id if fallback_approver else None,
        )
    if differences:
        record_change(session, administrator, "organization.updated", organization.id, **differences)
