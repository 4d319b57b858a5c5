from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Date, Integer, Uuid, and_, any_, bindparam, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.core.dates import MAX_RANGE_DAY_COUNT
from countersign.core.errors import NotFoundError
from countersign.leave.models import ACTIVE_STATUSES, Holiday, LeaveRequest, LeaveType
from countersign.leave.schemas import HolidaySummary
from countersign.users.models import User

# Takes the parameters "start" and "end". The lower bound on start_date limits the index scan.
IS_ACTIVE_IN_RANGE: ColumnElement[bool] = and_(
    LeaveRequest.status.in_(ACTIVE_STATUSES),
    LeaveRequest.start_date > bindparam("start", type_=Date) - literal(MAX_RANGE_DAY_COUNT, Integer),
    LeaveRequest.start_date <= bindparam("end"),
    LeaveRequest.end_date >= bindparam("start", type_=Date),
)

SELECT_REQUESTS = select(LeaveRequest).options(
    joinedload(LeaveRequest.requester, innerjoin=True).joinedload(User.manager),
    joinedload(LeaveRequest.leave_type, innerjoin=True),
)
SELECT_REQUESTS_BY_IDS = SELECT_REQUESTS.where(
    LeaveRequest.id == any_(bindparam("request_ids", type_=ARRAY(Uuid)))
)
SELECT_REQUEST = SELECT_REQUESTS.where(LeaveRequest.id == bindparam("request_id")).options(
    joinedload(LeaveRequest.delegate),
    joinedload(LeaveRequest.decider),
    joinedload(LeaveRequest.on_behalf_of),
    joinedload(LeaveRequest.withdrawal_decider),
)
LOCK_REQUESTER = (
    select(User.id)
    .join(LeaveRequest, LeaveRequest.user_id == User.id)
    .where(LeaveRequest.id == bindparam("request_id"), User.organization_id == bindparam("organization_id"))
    .with_for_update(of=User, key_share=True)
)
SELECT_USER_WITH_MANAGER = (
    select(User).options(joinedload(User.manager)).where(User.id == bindparam("user_id"))
)
SELECT_LEAVE_TYPES = (
    select(LeaveType)
    .where(LeaveType.organization_id == bindparam("organization_id"))
    .order_by(LeaveType.position, LeaveType.name)
)
SELECT_HOLIDAYS_FROM = (
    select(Holiday.date, Holiday.name)
    .where(Holiday.organization_id == bindparam("organization_id"), Holiday.date >= bindparam("start"))
    .order_by(Holiday.date)
)
SELECT_HOLIDAYS = SELECT_HOLIDAYS_FROM.where(Holiday.date <= bindparam("end"))
SELECT_NEXT_HOLIDAY = SELECT_HOLIDAYS_FROM.limit(1)


async def find_leave_request(session: AsyncSession, request_id: UUID) -> LeaveRequest | None:
    """Load a request with every relationship. The caller checks that the user may see it."""
    return await session.scalar(SELECT_REQUEST, {"request_id": request_id})


async def lock_leave_request(session: AsyncSession, user: User, request_id: UUID) -> LeaveRequest:
    """Lock the requester's user row, then load the request. The caller authorizes the action."""
    # Lock the user, not the request or the balance: the overlap rule spans leave types and years.
    parameters = {"request_id": request_id, "organization_id": user.organization_id}
    if await session.scalar(LOCK_REQUESTER, parameters) is None:
        raise NotFoundError
    return (await session.scalars(SELECT_REQUEST, {"request_id": request_id})).one()


async def lock_own_leave_request(session: AsyncSession, user: User, request_id: UUID) -> LeaveRequest:
    request = await lock_leave_request(session, user, request_id)
    if request.user_id != user.id:
        raise NotFoundError
    return request


async def list_requests_by_ids(session: AsyncSession, request_ids: Sequence[UUID]) -> Sequence[LeaveRequest]:
    if not request_ids:
        return []
    return (await session.scalars(SELECT_REQUESTS_BY_IDS, {"request_ids": request_ids})).all()


async def load_user_with_manager(session: AsyncSession, user_id: UUID) -> User:
    return (await session.scalars(SELECT_USER_WITH_MANAGER, {"user_id": user_id})).one()


async def list_leave_types(session: AsyncSession, organization_id: UUID) -> Sequence[LeaveType]:
    return (await session.scalars(SELECT_LEAVE_TYPES, {"organization_id": organization_id})).all()


async def list_holidays(
    session: AsyncSession, organization_id: UUID, *, start: date, end: date
) -> list[HolidaySummary]:
    parameters = {"organization_id": organization_id, "start": start, "end": end}
    return [HolidaySummary.model_validate(row) for row in await session.execute(SELECT_HOLIDAYS, parameters)]


async def find_next_holiday(
    session: AsyncSession, organization_id: UUID, today: date
) -> HolidaySummary | None:
    parameters = {"organization_id": organization_id, "start": today}
    row = (await session.execute(SELECT_NEXT_HOLIDAY, parameters)).first()
    return HolidaySummary.model_validate(row) if row else None
