from decimal import Decimal

import pytest
from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.core.errors import NotFoundError
from countersign.leave.entitlements import adjust_entitlement, set_entitlement
from countersign.leave.errors import EntitlementOutOfRangeError, ReasonRequiredError
from tests.factories import create_organization, create_user


@pytest.fixture
def balance_key(leave, employee):
    return {"user_id": employee.id, "leave_type_id": leave.leave_type.id, "year": 2027}


async def test_setting_creates_a_missing_balance(leave, session, employee, administrator, balance_key):
    await set_entitlement(session, administrator, **balance_key | {"year": 2028}, entitled=Decimal("12.5"))

    assert (await leave.get_balance(employee, 2028))["available"] == "12.5"


async def test_adjustment_keeps_the_pending_days(leave, session, employee, administrator, balance_key):
    await leave.create_pending(employee)

    await adjust_entitlement(session, administrator, **balance_key, days=Decimal(-5), reason="Part time")

    assert await leave.get_balance(employee) == {"used": "0", "pending": "2", "available": "18"}


async def test_adjustment_is_audited_with_its_reason(session, administrator, balance_key):
    await adjust_entitlement(session, administrator, **balance_key, days=Decimal(1), reason="Overtime")

    assert (await session.scalar(select(AuditEntry.details)))["reason"] == "Overtime"


async def test_adjustment_needs_a_reason(session, administrator, balance_key):
    with pytest.raises(ReasonRequiredError):
        await adjust_entitlement(session, administrator, **balance_key, days=Decimal(1), reason=" ")


async def test_entitlement_cannot_become_negative(session, administrator, balance_key):
    with pytest.raises(EntitlementOutOfRangeError):
        await adjust_entitlement(
            session, administrator, **balance_key, days=Decimal(-26), reason="Correction"
        )


async def test_other_organization_cannot_set_an_entitlement(session, balance_key):
    outsider = await create_user(session, await create_organization(session))

    with pytest.raises(NotFoundError):
        await set_entitlement(session, outsider, **balance_key, entitled=Decimal(1))
