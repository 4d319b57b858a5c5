"""Add the time of a withdrawal request, and the revision of a flow draft."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

BACKFILL_WITHDRAWAL_TIMES = """
    UPDATE leave_requests
    SET withdrawal_requested_at = (
        SELECT max(created_at) FROM audit_entries
        WHERE target_id = leave_requests.id AND action = 'leave.withdrawal_requested'
    )
    WHERE withdrawal_status IS NOT NULL
"""


def upgrade() -> None:
    op.add_column("leave_requests", sa.Column("withdrawal_requested_at", sa.DateTime(timezone=True)))
    op.execute(BACKFILL_WITHDRAWAL_TIMES)
    op.add_column("flows", sa.Column("revision", sa.Integer(), server_default="1", nullable=False))
    op.add_column("flows", sa.Column("revision_device_id", sa.Uuid()))
