"""The content of activity and customRoute records, and of the chunks that hold their points."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hutline.catalog.schemas import Latitude, Longitude, Poi
from hutline.schemas import ApiModel, Timestamp
from hutline.sync.field_types import DistanceKm, Name, NonNegativeInt32
from hutline.sync.plan_schemas import MAX_STAGE_COUNT

TRACK_CHUNK_SIZE = 1000
# The range of a JavaScript Date.
MAX_EPOCH_MS = 8_640_000_000_000_000

EpochMs = Annotated[float, Field(ge=-MAX_EPOCH_MS, le=MAX_EPOCH_MS)]


class ActivityData(ApiModel):
    plan_id: UUID | None = Field(description="The plan may have been deleted since.")
    name: Name
    started_at: Timestamp
    ended_at: Timestamp
    distance_km: DistanceKm
    moving_sec: NonNegativeInt32
    ascent_m: NonNegativeInt32
    point_count: NonNegativeInt32


class CustomRouteData(ApiModel):
    """A trek imported from GPX. Its geometry never changes under one id."""

    name: Name
    base_route_id: UUID | None = Field(description="Set for an exact track of a catalogue route.")
    created_at: Timestamp
    distance_km: DistanceKm
    ascent_m: float = Field(ge=0)
    descent_m: float = Field(ge=0)
    is_loop: bool
    point_count: NonNegativeInt32
    profile_m: list[float] = Field(max_length=48, description="Empty if elevation is unknown.")
    pois: list[Poi] = Field(max_length=2000)
    stage_end_kms: list[DistanceKm] = Field(max_length=MAX_STAGE_COUNT)


class TrackPoint(ApiModel):
    t: EpochMs | None = Field(description="Epoch milliseconds; fractional on iOS.")
    lat: Latitude
    lon: Longitude
    alt_m: float | None
    acc_m: float | None
    segment_index: NonNegativeInt32


class TrackChunkData(ApiModel):
    parent_type: Literal["activity", "customRoute"]
    parent_id: UUID
    chunk_index: int = Field(ge=0, le=99_999)
    points: list[TrackPoint] = Field(min_length=1, max_length=TRACK_CHUNK_SIZE)
