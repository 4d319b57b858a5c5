"""Create forms, attachments and flows."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_forms()
    create_attachments()
    create_flows()
    create_flow_indexes()
    create_flow_steps()
    create_flow_history()
    create_flow_counters()


def create_forms() -> None:
    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("icon", sa.String(40), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_forms_organization_id", "forms", ["organization_id"])
    op.create_table(
        "form_versions",
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("fields", postgresql.JSONB(), nullable=False),
        sa.Column("chain", postgresql.JSONB(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["form_id"], ["forms.id"]),
        sa.PrimaryKeyConstraint("form_id", "version"),
    )


def create_attachments() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_type", sa.String(40), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("field_key", sa.Text(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("is_linked", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_attachments_file_id", "attachments", ["file_id"])
    op.create_index("ix_attachments_owner_id", "attachments", ["owner_id"])
    op.create_index(
        "ix_attachments_unlinked", "attachments", ["created_at"], postgresql_where=sa.text("NOT is_linked")
    )


def create_flows() -> None:
    op.create_table(
        "flows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("initiator_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column("form_name", sa.Text(), nullable=False),
        sa.Column("source_flow_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("values", postgresql.JSONB(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("total_amount", sa.Numeric(precision=24, scale=2), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("initiator_manager_id", sa.Uuid(), nullable=True),
        sa.Column("participant_names", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce('#' || number::text, '') || ' ' || coalesce(title, '') "
                "|| ' ' || form_name || ' ' || participant_names)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("history_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(
            ["form_id", "form_version"], ["form_versions.form_id", "form_versions.version"]
        ),
        sa.ForeignKeyConstraint(["form_id"], ["forms.id"]),
        sa.ForeignKeyConstraint(["initiator_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.ForeignKeyConstraint(["source_flow_id"], ["flows.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("organization_id", "number"),
    )


def create_flow_indexes() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_index(
        "ix_flows_completed",
        "flows",
        ["form_id", "finished_at", "id"],
        postgresql_where=sa.text("status = 'completed'"),
    )
    op.create_index(
        "ix_flows_inbox",
        "flows",
        ["assignee_id", "assigned_at", "id"],
        postgresql_include=["initiator_id"],
        postgresql_where=sa.text("assignee_id IS NOT NULL"),
    )
    op.create_index("ix_flows_own", "flows", ["initiator_id", "status", "updated_at", "id"])
    op.create_index(
        "ix_flows_pending",
        "flows",
        ["organization_id", "submitted_at", "id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_flows_search",
        "flows",
        ["search_text", "initiator_manager_id", "history_user_ids"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.create_index("ix_flows_source_flow_id", "flows", ["source_flow_id"])
    op.create_index("ix_flows_team", "flows", ["initiator_manager_id", "status", "updated_at", "id"])


def create_flow_steps() -> None:
    op.create_table(
        "flow_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("flow_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("decider_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_approver_id", sa.Uuid(), nullable=True),
        sa.Column("routing_reason", sa.String(40), nullable=True),
        sa.Column("skip_reason", sa.String(40), nullable=True),
        sa.Column("threshold", sa.Numeric(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["decider_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["flow_id"], ["flows.id"]),
        sa.ForeignKeyConstraint(["replaced_approver_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("flow_id", "position"),
    )
    op.create_index("ix_flow_steps_assignee_id", "flow_steps", ["assignee_id"])
    op.create_table(
        "step_reassignments",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("step_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("is_by_administrator", sa.Boolean(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["from_user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["step_id"], ["flow_steps.id"]),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_step_reassignments_step_id", "step_reassignments", ["step_id"])


def create_flow_history() -> None:
    op.create_table(
        "flow_history_entries",
        sa.Column("flow_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["flow_id"], ["flows.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("flow_id", "user_id"),
    )
    op.create_index(
        "ix_flow_history_entries_form",
        "flow_history_entries",
        ["user_id", "form_id", "finished_at", "flow_id"],
    )
    op.create_index(
        "ix_flow_history_entries_user",
        "flow_history_entries",
        ["user_id", "finished_at", "flow_id"],
        postgresql_include=["status"],
    )


def create_flow_counters() -> None:
    op.create_table(
        "flow_counters",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["organization_id"], ["organizations.id"]),
        sa.PrimaryKeyConstraint("organization_id"),
    )
