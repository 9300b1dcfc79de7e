"""Store the version vector of each plan."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003_version_vectors"
down_revision = "0002_accounts_and_sync"


def upgrade() -> None:
    op.add_column(
        "sync_records",
        sa.Column("version_vector", postgresql.JSONB(), server_default="[]", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("sync_records", "version_vector")
