from decimal import Decimal

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from countersign.audit.models import AuditEntry
from countersign.audit.recording import record_audit_entry


async def test_details_store_decimals_and_uuids_as_strings(session, employee):
    record_audit_entry(
        session,
        organization_id=employee.organization_id,
        actor_id=employee.id,
        action="leave.adjusted",
        target_id=None,
        details={"days": Decimal("1.5"), "userId": employee.id},
    )

    assert await session.scalar(select(AuditEntry.details)) == {"days": "1.5", "userId": str(employee.id)}


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_entries SET action = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"],
)
async def test_database_refuses_to_change_entries(session, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(text(statement))
