"""Reads route.toml."""

import tomllib
from datetime import date
from pathlib import Path
from typing import Annotated, NamedTuple, Self

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, ValidationError, model_validator

from hutline.catalog.errors import RouteFileError, format_validation_error
from hutline.catalog.readers.files import read_file_text
from hutline.catalog.schemas import Altitude, Difficulty, Landscape, Month, Name, Note
from hutline.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP

FACTS_FILE_NAME = "route.toml"
MAX_SPOT_HEIGHT_COUNT = 5000

Temperature = Annotated[float, Field(ge=-70, le=60)]
DayCount = Annotated[int, Field(ge=0, le=31)]


class SpotHeight(NamedTuple):
    """The altitude of an unnamed crest or dip, at a walked kilometre of an outline."""

    km: float
    alt_m: Altitude


class WeatherFacts(BaseModel):
    model_config = ConfigDict(extra="forbid")

    high_c: list[Temperature] = Field(min_length=12, max_length=12)
    low_c: list[Temperature] = Field(min_length=12, max_length=12)
    rain_days: list[DayCount] = Field(min_length=12, max_length=12)

    @model_validator(mode="after")
    def check_temperature_order(self) -> Self:
        for month, (high_c, low_c) in enumerate(zip(self.high_c, self.low_c, strict=True), 1):
            if low_c > high_c:
                raise ValueError(f"low_c {low_c:g} exceeds high_c {high_c:g} in month {month}")
        return self


class RouteFacts(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    slug: str = Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=80)
    revised_on: date = Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())
    name: Name
    region: Name
    country_code: str = Field(pattern=r"^[A-Z]{2}$")
    summary: Note = Field(min_length=1)
    difficulty: Difficulty
    remoteness: int = Field(ge=1, le=5)
    popularity: int = Field(ge=0, le=100)
    landscapes: list[Landscape] = Field(min_length=1)
    best_months: list[Month] = Field(min_length=1)
    transport_access: bool
    official_url: HttpUrl | None = None
    permit_note: Note | None = None
    line_tolerance_m: int = Field(default=0, ge=0, le=10_000)
    spot_heights: list[SpotHeight] = Field(default=[], max_length=MAX_SPOT_HEIGHT_COUNT)
    is_sample: bool = False
    weather: WeatherFacts | None = None


def read_route_facts(path: Path) -> RouteFacts:
    try:
        return RouteFacts.model_validate(tomllib.loads(read_file_text(path)))
    except (tomllib.TOMLDecodeError, RecursionError) as error:
        raise RouteFileError(path.name, f"invalid TOML: {error}") from error
    except ValidationError as error:
        raise RouteFileError(path.name, format_validation_error(error)) from error
