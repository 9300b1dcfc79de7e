"""Count the storage that each account uses."""

import sqlalchemy as sa
from alembic import op

revision = "0004_storage_limit"
down_revision = "0003_version_vectors"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("storage_bytes", sa.BigInteger(), server_default="0", nullable=False)
    )
    # 500 is RECORD_OVERHEAD_BYTES.
    op.execute(
        "UPDATE users SET storage_bytes = "
        "(SELECT coalesce(sum(size_bytes + 500), 0) FROM sync_records WHERE user_id = users.id)"
    )


def downgrade() -> None:
    op.drop_column("users", "storage_bytes")
