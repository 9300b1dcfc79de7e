"""Create the tables of accounts, synced records and editors' uploads."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002_accounts_and_sync"
down_revision = "0001_catalog"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("sync_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "activities",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("moving_sec", sa.Integer(), nullable=False),
        sa.Column("ascent_m", sa.Integer(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "LEAST(distance_km, moving_sec, ascent_m, point_count) >= 0",
            name=op.f("ck_activities_stats_non_negative"),
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 120", name=op.f("ck_activities_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_activities")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("messages", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_import_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(op.f("ix_import_jobs_user_id"), "import_jobs", ["user_id"], unique=False)
    op.create_table(
        "plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("max_daily_km", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("start_poi_id", sa.Uuid(), nullable=True),
        sa.Column("section_start_km", sa.Double(), nullable=False),
        sa.Column("section_distance_km", sa.Double(), nullable=False),
        sa.Column("route_distance_km", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "direction IN ('forward', 'reverse')", name=op.f("ck_plans_direction_value")
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 120", name=op.f("ck_plans_title_length")
        ),
        sa.CheckConstraint("max_daily_km > 0", name=op.f("ck_plans_max_daily_km_positive")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_plans")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reset_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "sync_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("restored_revision", sa.BigInteger(), nullable=True),
        sa.Column("parent_type", sa.Text(), nullable=True),
        sa.Column("parent_id", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("document", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "NOT deleted OR (document IS NULL AND parent_id IS NULL)",
            name=op.f("ck_sync_records_tombstone_empty"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "type", name=op.f("pk_sync_records")),
        sa.UniqueConstraint("user_id", "revision", name=op.f("uq_sync_records_user_id_revision")),
    )
    op.create_index(
        op.f("ix_sync_records_user_id_parent_id"),
        "sync_records",
        ["user_id", "parent_id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sync_records_user_id_restored_revision"),
        "sync_records",
        ["user_id", "restored_revision"],
        unique=False,
        postgresql_where=sa.text("restored_revision IS NOT NULL"),
    )
    op.create_table(
        "checklist_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 80", name=op.f("ck_checklist_items_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "plan_id"],
            ["plans.user_id", "plans.id"],
            name=op.f("fk_checklist_items_user_id_plan_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "user_id", name=op.f("pk_checklist_items")),
    )
    op.create_index(
        op.f("ix_checklist_items_plan_id_user_id"),
        "checklist_items",
        ["plan_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "import_files",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["import_jobs.id"], name=op.f("fk_import_files_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "name", name=op.f("pk_import_files")),
    )
    op.create_table(
        "plan_stages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_km", sa.Double(), nullable=False),
        sa.Column("end_km", sa.Double(), nullable=False),
        sa.Column("overnight_poi_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("rest_day_count", sa.Integer(), nullable=False),
        sa.Column("custom_stop_name", sa.Text(), nullable=True),
        sa.Column(
            "booking", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint("char_length(note) <= 1000", name=op.f("ck_plan_stages_note_length")),
        sa.CheckConstraint(
            "rest_day_count BETWEEN 0 AND 30", name=op.f("ck_plan_stages_rest_day_count_range")
        ),
        sa.CheckConstraint(
            "start_km >= 0 AND end_km - start_km > 0.998", name=op.f("ck_plan_stages_min_distance")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "plan_id"],
            ["plans.user_id", "plans.id"],
            name=op.f("fk_plan_stages_user_id_plan_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "plan_id", "order", name=op.f("pk_plan_stages")),
        sa.UniqueConstraint(
            "user_id", "plan_id", "id", name=op.f("uq_plan_stages_user_id_plan_id_id")
        ),
    )


def downgrade() -> None:
    op.drop_table("plan_stages")
    op.drop_table("import_files")
    op.drop_table("checklist_items")
    op.drop_table("sync_records")
    op.drop_table("reset_codes")
    op.drop_table("plans")
    op.drop_table("import_jobs")
    op.drop_table("device_sessions")
    op.drop_table("activities")
    op.drop_table("users")
