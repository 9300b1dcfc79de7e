"""Create the catalogue tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001_catalog"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("ascent_m", sa.Integer(), nullable=False),
        sa.Column("descent_m", sa.Integer(), nullable=False),
        sa.Column("longest_stage_km", sa.Double(), nullable=False),
        sa.Column("hut_count", sa.Integer(), nullable=False),
        sa.Column("difficulty", sa.Text(), nullable=False),
        sa.Column("remoteness", sa.Integer(), nullable=False),
        sa.Column("landscapes", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("popularity", sa.Integer(), nullable=False),
        sa.Column("transport_access", sa.Boolean(), nullable=False),
        sa.Column("best_months", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("is_loop", sa.Boolean(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("official_url", sa.Text(), nullable=True),
        sa.Column("permit_note", sa.Text(), nullable=True),
        sa.Column("line_tolerance_m", sa.Integer(), nullable=False),
        sa.Column("profile_m", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("geometry", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "cumulative_distances_km", postgresql.ARRAY(sa.Double(), dimensions=1), nullable=False
        ),
        sa.CheckConstraint("distance_km > 0", name=op.f("ck_routes_distance_km_positive")),
        sa.CheckConstraint("popularity BETWEEN 0 AND 100", name=op.f("ck_routes_popularity_range")),
        sa.CheckConstraint("remoteness BETWEEN 1 AND 5", name=op.f("ck_routes_remoteness_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
        sa.UniqueConstraint("slug", name=op.f("uq_routes_slug")),
        sa.UniqueConstraint("updated_at", name=op.f("uq_routes_updated_at")),
    )
    op.create_table(
        "pois",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("alt_m", sa.Double(), nullable=True),
        sa.Column("route_km", sa.Double(), nullable=False),
        sa.Column("distance_from_line_m", sa.Double(), nullable=False),
        sa.Column("season_open", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("booking_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_pois_route_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pois")),
        sa.UniqueConstraint("route_id", "order", name=op.f("uq_pois_route_id_order")),
    )
    op.create_table(
        "weather_normals",
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Integer(), nullable=False),
        sa.Column("high_c", sa.Double(), nullable=False),
        sa.Column("low_c", sa.Double(), nullable=False),
        sa.Column("rain_days", sa.Integer(), nullable=False),
        sa.CheckConstraint("month BETWEEN 1 AND 12", name=op.f("ck_weather_normals_month_range")),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["routes.id"],
            name=op.f("fk_weather_normals_route_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("route_id", "month", name=op.f("pk_weather_normals")),
    )
    op.create_table(
        "route_stages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("from_poi_id", sa.Uuid(), nullable=True),
        sa.Column("to_poi_id", sa.Uuid(), nullable=True),
        sa.Column("start_km", sa.Double(), nullable=False),
        sa.Column("end_km", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("ascent_m", sa.Integer(), nullable=False),
        sa.Column("descent_m", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "0 <= start_km AND start_km < end_km", name=op.f("ck_route_stages_km_order")
        ),
        sa.ForeignKeyConstraint(
            ["from_poi_id"], ["pois.id"], name=op.f("fk_route_stages_from_poi_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_route_stages_route_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["to_poi_id"], ["pois.id"], name=op.f("fk_route_stages_to_poi_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_stages")),
        sa.UniqueConstraint("route_id", "order", name=op.f("uq_route_stages_route_id_order")),
    )
    op.create_index(
        op.f("ix_route_stages_from_poi_id"), "route_stages", ["from_poi_id"], unique=False
    )
    op.create_index(op.f("ix_route_stages_to_poi_id"), "route_stages", ["to_poi_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_route_stages_to_poi_id"), table_name="route_stages")
    op.drop_index(op.f("ix_route_stages_from_poi_id"), table_name="route_stages")
    op.drop_table("route_stages")
    op.drop_table("weather_normals")
    op.drop_table("pois")
    op.drop_table("routes")
