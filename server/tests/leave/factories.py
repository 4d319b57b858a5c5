from datetime import date
from decimal import Decimal

from countersign.leave.models import Holiday, LeaveBalance, LeaveType
from tests.factories import save


async def create_leave_type(session, organization, **overrides):
    return await save(
        session, LeaveType(organization_id=organization.id, **{"name": "Annual leave", **overrides})
    )


async def create_balance(session, user, leave_type, *, entitled=25, year=2027):
    balance = LeaveBalance(
        user_id=user.id, leave_type_id=leave_type.id, year=year, entitled=Decimal(entitled)
    )
    merged_balance = await session.merge(balance)
    await session.flush()
    return merged_balance


async def create_holiday(session, organization, day, name="Founders' Day"):
    return await save(
        session, Holiday(organization_id=organization.id, date=date.fromisoformat(day), name=name)
    )
