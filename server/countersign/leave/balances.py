from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.leave.counting import count_days_by_year
from countersign.leave.models import LeaveBalance, LeaveRequest, LeaveStatus, LeaveType
from countersign.leave.schemas import BalanceSummary
from countersign.users.models import User

YEARS = func.unnest(bindparam("years", type_=ARRAY(Integer))).table_valued("year").render_derived("years")

SELECT_BALANCES = (
    select(
        LeaveType.id.label("leave_type_id"),
        LeaveType.name.label("leave_type_name"),
        LeaveType.allow_half_day,
        YEARS.c.year,
        func.coalesce(LeaveBalance.entitled, 0).label("entitled"),
        func.coalesce(LeaveBalance.used, 0).label("used"),
        func.coalesce(LeaveBalance.pending, 0).label("pending"),
        func.coalesce(LeaveBalance.entitled - LeaveBalance.used - LeaveBalance.pending, 0).label("available"),
    )
    .join_from(LeaveType, YEARS, true())
    .outerjoin(
        LeaveBalance,
        and_(
            LeaveBalance.user_id == bindparam("user_id"),
            LeaveBalance.leave_type_id == LeaveType.id,
            LeaveBalance.year == YEARS.c.year,
        ),
    )
    .where(LeaveType.organization_id == bindparam("organization_id"))
    .order_by(LeaveType.position, LeaveType.name, YEARS.c.year)
)

INSERT_BALANCE = insert(LeaveBalance).values(
    user_id=bindparam("requester_id"),
    leave_type_id=bindparam("type_id"),
    year=bindparam("charged_year"),
    used=bindparam("used_days"),
    pending=bindparam("pending_days"),
)
# An upsert, because a removed holiday can add a day in a year that has no balance.
CHARGE_DAYS = INSERT_BALANCE.on_conflict_do_update(
    index_elements=[LeaveBalance.user_id, LeaveBalance.leave_type_id, LeaveBalance.year],
    set_={
        "used": LeaveBalance.used + INSERT_BALANCE.excluded.used,
        "pending": LeaveBalance.pending + INSERT_BALANCE.excluded.pending,
    },
)
RELEASE_DAYS = (
    update(LeaveBalance)
    .where(
        LeaveBalance.user_id == bindparam("requester_id"),
        LeaveBalance.leave_type_id == bindparam("type_id"),
        LeaveBalance.year == bindparam("charged_year"),
    )
    .values(
        used=LeaveBalance.used - bindparam("used_days"),
        pending=LeaveBalance.pending - bindparam("pending_days"),
    )
)


async def list_balances(session: AsyncSession, user: User, years: Iterable[int]) -> list[BalanceSummary]:
    """Return one balance per leave type and year. A missing balance is zero."""
    parameters = {"organization_id": user.organization_id, "user_id": user.id, "years": list(years)}
    return [BalanceSummary.model_validate(row) for row in await session.execute(SELECT_BALANCES, parameters)]


async def list_type_balances(
    session: AsyncSession, user: User, leave_type_id: UUID, years: Iterable[int]
) -> list[BalanceSummary]:
    balances = await list_balances(session, user, years)
    return [balance for balance in balances if balance.leave_type_id == leave_type_id]


def build_charge_parameters(request: LeaveRequest) -> list[dict[str, object]]:
    return [
        {
            "requester_id": request.user_id,
            "type_id": request.leave_type_id,
            "charged_year": year,
            "used_days": days if request.status is LeaveStatus.APPROVED else Decimal(0),
            "pending_days": days if request.status is LeaveStatus.PENDING else Decimal(0),
        }
        for year, days in count_days_by_year(request.working_dates, half_day=request.half_day).items()
    ]


async def charge_days(session: AsyncSession, request: LeaveRequest) -> None:
    """Add the request's days to pending or used, according to its status."""
    connection = await session.connection()
    await connection.execute(CHARGE_DAYS, build_charge_parameters(request))


async def release_days(session: AsyncSession, request: LeaveRequest) -> None:
    """Undo charge_days. Call it before changing the request's status or working dates."""
    connection = await session.connection()
    await connection.execute(RELEASE_DAYS, build_charge_parameters(request))
