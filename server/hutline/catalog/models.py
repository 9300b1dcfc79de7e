"""The catalogue's tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Integer, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hutline.database import Base


class RouteRow(Base):
    __tablename__ = "routes"
    __table_args__ = (
        CheckConstraint("distance_km > 0", name="distance_km_positive"),
        CheckConstraint("remoteness BETWEEN 1 AND 5", name="remoteness_range"),
        CheckConstraint("popularity BETWEEN 0 AND 100", name="popularity_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    slug: Mapped[str] = mapped_column(unique=True)
    content_hash: Mapped[str]
    name: Mapped[str]
    region: Mapped[str]
    country_code: Mapped[str]
    summary: Mapped[str]
    days: Mapped[int]
    distance_km: Mapped[float]
    ascent_m: Mapped[int]
    descent_m: Mapped[int]
    longest_stage_km: Mapped[float]
    hut_count: Mapped[int]
    difficulty: Mapped[str]
    remoteness: Mapped[int]
    landscapes: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1))
    popularity: Mapped[int]
    transport_access: Mapped[bool]
    best_months: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    is_loop: Mapped[bool]
    is_sample: Mapped[bool]
    official_url: Mapped[str | None]
    permit_note: Mapped[str | None]
    line_tolerance_m: Mapped[int]
    profile_m: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    # Unique and increasing in commit order, so that it serves as the change cursor.
    updated_at: Mapped[datetime] = mapped_column(unique=True)
    deleted: Mapped[bool]
    geometry: Mapped[dict[str, object]] = mapped_column(JSON, deferred_group="line")
    cumulative_distances_km: Mapped[list[float]] = mapped_column(
        ARRAY(Double, dimensions=1), deferred_group="line"
    )

    stages: Mapped[list["RouteStageRow"]] = relationship(
        order_by="RouteStageRow.order", viewonly=True
    )
    pois: Mapped[list["PoiRow"]] = relationship(order_by="PoiRow.order", viewonly=True)
    weather: Mapped[list["WeatherNormalRow"]] = relationship(
        order_by="WeatherNormalRow.month", viewonly=True
    )


class PoiRow(Base):
    __tablename__ = "pois"
    __table_args__ = (UniqueConstraint("route_id", "order"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
    order: Mapped[int]
    type: Mapped[str]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    alt_m: Mapped[float | None]
    route_km: Mapped[float]
    distance_from_line_m: Mapped[float]
    season_open: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    booking_note: Mapped[str | None]


class RouteStageRow(Base):
    __tablename__ = "route_stages"
    __table_args__ = (
        UniqueConstraint("route_id", "order"),
        CheckConstraint("0 <= start_km AND start_km < end_km", name="km_order"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
    order: Mapped[int]
    from_poi_id: Mapped[UUID | None] = mapped_column(ForeignKey("pois.id"), index=True)
    to_poi_id: Mapped[UUID | None] = mapped_column(ForeignKey("pois.id"), index=True)
    start_km: Mapped[float]
    end_km: Mapped[float]
    distance_km: Mapped[float]
    ascent_m: Mapped[int]
    descent_m: Mapped[int]


class WeatherNormalRow(Base):
    __tablename__ = "weather_normals"
    __table_args__ = (CheckConstraint("month BETWEEN 1 AND 12", name="month_range"),)

    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[int] = mapped_column(primary_key=True)
    high_c: Mapped[float]
    low_c: Mapped[float]
    rain_days: Mapped[int]
