"""The content of preferences and savedRoute records."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hutline.catalog.schemas import Difficulty, Landscape, Month
from hutline.schemas import ApiModel


class Fitness(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class PreferencesData(ApiModel):
    min_days: int = Field(ge=1, le=1000)
    max_days: int = Field(ge=1, le=1000)
    months: list[Month] = Field(max_length=12)
    landscapes: list[Landscape] = Field(max_length=len(Landscape))
    difficulty: list[Difficulty] = Field(max_length=len(Difficulty))
    max_remoteness: int = Field(ge=1, le=5)
    fitness: Fitness
    units: Units


class SavedRouteData(ApiModel):
    route_id: UUID
