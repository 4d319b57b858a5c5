from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import exists, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.people.invitations import count_uninvited_people
from countersign.administration.people.queries import PeopleFilter, count_people
from countersign.administration.records.pending_flows import IS_PENDING
from countersign.flows.models import Flow
from countersign.forms.models import Form
from countersign.leave.models import Holiday, LeaveBalance, LeaveType
from countersign.users.models import User


@dataclass(frozen=True)
class Overview:
    people_counts: dict[PeopleFilter, int]
    form_count: int
    pending_flow_count: int
    oldest_submitted_at: datetime | None
    has_people: bool
    has_fallback_approver: bool
    has_balances: bool
    has_holidays: bool
    has_invited: bool


async def get_overview(session: AsyncSession, administrator: User, year: int) -> Overview:
    organization = administrator.organization
    form_count = select(func.count()).where(Form.organization_id == organization.id, Form.is_active)
    result = await session.execute(
        select(
            func.count().label("pending_flow_count"),
            func.min(Flow.submitted_at).label("oldest_submitted_at"),
            form_count.scalar_subquery().label("form_count"),
            exists()
            .where(LeaveBalance.leave_type_id == LeaveType.id, LeaveType.organization_id == organization.id)
            .where(LeaveBalance.year == year)
            .label("has_balances"),
            exists()
            .where(Holiday.organization_id == organization.id, extract("year", Holiday.date) == year)
            .label("has_holidays"),
        ).where(Flow.organization_id == organization.id, IS_PENDING)
    )
    people_counts = await count_people(session, administrator)
    has_people = people_counts[PeopleFilter.CURRENT] > 1
    return Overview(
        **result.one()._asdict(),
        people_counts=people_counts,
        has_people=has_people,
        has_fallback_approver=organization.fallback_approver_id is not None,
        has_invited=has_people and await count_uninvited_people(session, administrator) == 0,
    )
