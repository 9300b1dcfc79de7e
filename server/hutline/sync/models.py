from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hutline.accounts.models import UserId
from hutline.database import Base


class SyncRecordRow(Base):
    """The current version of one record, or its tombstone."""

    __tablename__ = "sync_records"
    __table_args__ = (
        UniqueConstraint("user_id", "revision"),
        Index(None, "user_id", "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
        Index(
            None,
            "user_id",
            "restored_revision",
            postgresql_where=text("restored_revision IS NOT NULL"),
        ),
        CheckConstraint(
            "NOT deleted OR (document IS NULL AND parent_id IS NULL)", name="tombstone_empty"
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    mutation_id: Mapped[UUID]
    # Empty except for a plan. Only the app interprets it.
    version_vector: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")
    deleted: Mapped[bool]
    revision: Mapped[int] = mapped_column(BigInteger)
    # The revision at which this parent last replaced its own tombstone.
    restored_revision: Mapped[int | None] = mapped_column(BigInteger)
    parent_type: Mapped[str | None]
    parent_id: Mapped[str | None]
    # The size of the record's data as JSON, which bounds a page before any content is read.
    size_bytes: Mapped[int]
    # The record's data as JSON, for the types that have no table of their own.
    document: Mapped[str | None]


class PlanRow(Base):
    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 1 AND 120", name="title_length"),
        CheckConstraint("direction IN ('forward', 'reverse')", name="direction_value"),
        CheckConstraint("max_daily_km > 0", name="max_daily_km_positive"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: the route may be the hiker's own, or bundled with another app version.
    route_id: Mapped[UUID]
    title: Mapped[str]
    start_date: Mapped[date | None]
    max_daily_km: Mapped[float]
    created_at: Mapped[datetime]
    is_edited: Mapped[bool]
    direction: Mapped[str]
    start_poi_id: Mapped[UUID | None]
    section_start_km: Mapped[float]
    section_distance_km: Mapped[float]
    route_distance_km: Mapped[float]


def create_plan_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", "plan_id"], ["plans.user_id", "plans.id"], ondelete="CASCADE"
    )


class PlanStageRow(Base):
    __tablename__ = "plan_stages"
    __table_args__ = (
        create_plan_foreign_key(),
        UniqueConstraint("user_id", "plan_id", "id"),
        CheckConstraint("start_km >= 0 AND end_km - start_km > 0.998", name="min_distance"),
        CheckConstraint("char_length(note) <= 1000", name="note_length"),
        CheckConstraint("rest_day_count BETWEEN 0 AND 30", name="rest_day_count_range"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    start_km: Mapped[float]
    end_km: Mapped[float]
    overnight_poi_id: Mapped[UUID | None]
    note: Mapped[str]
    rest_day_count: Mapped[int]
    custom_stop_name: Mapped[str | None]
    booking: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))


class ChecklistItemRow(Base):
    __tablename__ = "checklist_items"
    __table_args__ = (
        create_plan_foreign_key(),
        Index(None, "plan_id", "user_id"),
        CheckConstraint("char_length(text) BETWEEN 1 AND 80", name="text_length"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID]
    text: Mapped[str]
    done: Mapped[bool]
    order: Mapped[int]


class ActivityRow(Base):
    __tablename__ = "activities"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 1 AND 120", name="name_length"),
        CheckConstraint(
            "LEAST(distance_km, moving_sec, ascent_m, point_count) >= 0", name="stats_non_negative"
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: an activity outlives its plan.
    plan_id: Mapped[UUID | None]
    name: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    distance_km: Mapped[float]
    moving_sec: Mapped[int]
    ascent_m: Mapped[int]
    point_count: Mapped[int]
