"""Create delegations, leave types, balances, holidays and leave requests."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist SCHEMA public")
    create_holidays()
    create_leave_types()
    create_delegations()
    create_leave_balances()
    create_leave_requests()
    index_leave_requests()


def create_holidays() -> None:
    op.create_table(
        "holidays",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.PrimaryKeyConstraint("organization_id", "date"),
    )


def create_leave_types() -> None:
    op.create_table(
        "leave_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("allow_half_day", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("default_entitlement", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("max_carry_over", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "uq_leave_types_name",
        "leave_types",
        ["organization_id", sa.literal_column("lower(name)")],
        unique=True,
    )


def create_delegations() -> None:
    op.create_table(
        "delegations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("delegator_id", sa.Uuid(), nullable=False),
        sa.Column("delegate_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("leave_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "delegator_id <> delegate_id", name=op.f("ck_delegations_delegate_is_another_user")
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_delegations_dates_are_ordered")),
        sa.ForeignKeyConstraint(["delegate_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["delegator_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("leave_request_id"),
    )
    op.create_index(op.f("ix_delegations_delegate_id"), "delegations", ["delegate_id"])
    op.create_index(
        op.f("ix_delegations_delegator_id_created_at"), "delegations", ["delegator_id", "created_at"]
    )
    op.create_index(
        op.f("ix_delegations_organization_id_end_date"),
        "delegations",
        ["organization_id", "end_date"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )


def create_leave_balances() -> None:
    op.create_table(
        "leave_balances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("leave_type_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.SmallInteger(), nullable=False),
        sa.Column("entitled", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("carried_over", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("used", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("pending", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.CheckConstraint(
            "used >= 0 AND pending >= 0", name=op.f("ck_leave_balances_charges_are_not_negative")
        ),
        sa.ForeignKeyConstraint(["leave_type_id"], ["leave_types.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("user_id", "leave_type_id", "year"),
    )


def create_leave_requests() -> None:
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("leave_type_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("half_day", sa.Boolean(), nullable=False),
        sa.Column("weekend_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("working_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("delegate_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decider_id", sa.Uuid(), nullable=True),
        sa.Column("on_behalf_of_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("withdrawal_status", sa.String(40), nullable=True),
        sa.Column("withdrawal_reason", sa.Text(), nullable=True),
        sa.Column("withdrawal_decider_id", sa.Uuid(), nullable=True),
        sa.Column("withdrawal_decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawal_comment", sa.Text(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            where=sa.text("status IN ('pending', 'approved')"),
            using="gist",
            name="ex_leave_requests_active_dates",
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_leave_requests_dates_are_ordered")),
        sa.ForeignKeyConstraint(["decider_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["delegate_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["leave_type_id"], ["leave_types.id"]),
        sa.ForeignKeyConstraint(["on_behalf_of_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["withdrawal_decider_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )


def index_leave_requests() -> None:
    op.create_index(
        op.f("ix_leave_requests_organization_id_start_date_id"),
        "leave_requests",
        ["organization_id", "start_date", "id"],
    )
    op.create_index(
        op.f("ix_leave_requests_user_id_start_date_id"),
        "leave_requests",
        ["user_id", "start_date", "id"],
        postgresql_include=["status", "waiting_since"],
    )
    op.create_index(
        "ix_leave_requests_waiting",
        "leave_requests",
        ["organization_id", "user_id"],
        postgresql_include=["waiting_since", "id"],
        postgresql_where=sa.text("waiting_since IS NOT NULL"),
    )
