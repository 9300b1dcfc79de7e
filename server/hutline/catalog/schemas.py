"""The catalogue's wire format."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hutline.schemas import ApiModel, Timestamp, WithoutNul

MAX_PAGE_SIZE = 1000

Month = Annotated[int, Field(ge=1, le=12)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Altitude = Annotated[float, Field(ge=-500, le=9000)]
Name = Annotated[str, Field(min_length=1, max_length=120), WithoutNul]
Note = Annotated[str, Field(max_length=1000), WithoutNul]
Position = tuple[float, float, float | None]


class Difficulty(StrEnum):
    EASY = "easy"
    MODERATE = "moderate"
    HARD = "hard"
    EXPERT = "expert"


class Landscape(StrEnum):
    MOUNTAINS = "mountains"
    LAKES = "lakes"
    FOREST = "forest"
    GLACIERS = "glaciers"
    COAST = "coast"
    VOLCANIC = "volcanic"
    MOORLAND = "moorland"
    DESERT = "desert"


class PoiType(StrEnum):
    HUT = "hut"
    LODGING = "lodging"
    CAMP = "camp"
    WATER = "water"
    SHELTER = "shelter"
    SHOP = "shop"
    TRANSPORT = "transport"
    VIEWPOINT = "viewpoint"


class Poi(ApiModel):
    """A point of interest. A place that the route passes twice is two POIs."""

    id: UUID
    route_id: UUID
    type: PoiType
    name: Name
    lat: Latitude
    lon: Longitude
    alt_m: float | None
    route_km: float = Field(ge=0)
    distance_from_line_m: float = Field(ge=0, description="lineToleranceM is not subtracted.")
    season_open: list[Month] = Field(max_length=12, description="Empty when unknown.")
    booking_note: Note | None = Field(description="For a transport POI, how to get there.")


class RouteStage(ApiModel):
    id: UUID
    route_id: UUID
    order: int = Field(description="Zero-based.")
    from_poi_id: UUID | None
    to_poi_id: UUID | None
    start_km: float
    end_km: float
    distance_km: float
    ascent_m: int
    descent_m: int


class WeatherNormal(ApiModel):
    route_id: UUID
    month: Month
    high_c: float
    low_c: float
    rain_days: int


class LineString(ApiModel):
    type: Literal["LineString"]
    coordinates: list[Position] = Field(description="[lon, lat, altM]; altM is null if unknown.")


class Route(ApiModel):
    """A route without its geometry."""

    id: UUID
    name: str
    region: str
    country_code: str
    summary: str
    days: int
    distance_km: float
    ascent_m: int
    descent_m: int
    longest_stage_km: float
    hut_count: int
    difficulty: Difficulty
    remoteness: int = Field(ge=1, le=5)
    landscapes: list[Landscape] = Field(description="The main landscape is first.")
    popularity: int = Field(ge=0, le=100)
    transport_access: bool
    best_months: list[Month]
    is_loop: bool
    is_sample: bool
    official_url: str | None
    permit_note: str | None
    line_tolerance_m: int = Field(description="0 for a track, positive for an outline.")
    profile_m: list[int] = Field(description="48 evenly spaced altitudes; empty if unknown.")
    updated_at: Timestamp
    deleted: bool


class RouteWithoutLine(Route):
    stages: list[RouteStage]
    pois: list[Poi] = Field(description="Ordered by routeKm.")
    weather: list[WeatherNormal] = Field(description="Twelve months, or empty if unknown.")


class RouteDetail(RouteWithoutLine):
    geometry: LineString
    cumulative_distances_km: list[float]


class RoutePageQuery(ApiModel):
    updated_since: Timestamp | None = Field(
        default=None, description="The nextUpdatedSince of the last page that was stored."
    )
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RoutePage(ApiModel):
    """Changed and deleted routes, oldest change first."""

    routes: list[Route]
    has_more: bool
    next_updated_since: Timestamp | None = Field(
        description="The next request's updatedSince; null until the catalogue has a route."
    )
