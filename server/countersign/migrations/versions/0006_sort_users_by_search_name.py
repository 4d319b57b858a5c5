"""Index users by their name without case and accents, which lists sort by."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.drop_index("ix_users_organization_id_name_id", "users")
    op.create_index(
        "ix_users_organization_id_search_name_id", "users", ["organization_id", "search_name", "id"]
    )
