"""The content of a plan record and of its child records."""

import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from hutline.schemas import ApiModel, Timestamp, WithoutNul
from hutline.sync.field_types import DistanceKm, Int32, Name, ShortText

MIN_STAGE_KM = 1
MAX_STAGE_COUNT = 400
# One metre, plus a margin so that a difference of exactly one metre passes in floating point.
STAGE_TOLERANCE_KM = 0.001 + 1e-9


class Direction(StrEnum):
    FORWARD = "forward"
    REVERSE = "reverse"


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    BOOKED = "booked"


class StoredPlanStatus(StrEnum):
    """While a plan is `planning`, the app derives draft or ready from its stages."""

    PLANNING = "planning"
    ACTIVE = "active"
    DONE = "done"


class Booking(ApiModel):
    """A reservation, with the nights and the stop that it was made for."""

    status: BookingStatus
    reference: ShortText
    date: datetime.date | None
    night_count: int = Field(ge=1, le=31)
    poi_id: UUID | None
    stop_name: ShortText


class PlanStage(ApiModel):
    id: UUID
    start_km: DistanceKm
    end_km: DistanceKm
    overnight_poi_id: UUID | None
    note: Annotated[str, Field(max_length=1000), WithoutNul]
    rest_day_count: int = Field(ge=0, le=30)
    custom_stop_name: Name | None
    booking: Booking | None


class PlanData(ApiModel):
    route_id: UUID
    title: Name
    start_date: datetime.date | None
    max_daily_km: float = Field(gt=0, le=1000)
    created_at: Timestamp
    is_edited: bool = Field(description="False until the hiker's first edit.")
    direction: Direction
    start_poi_id: UUID | None
    section_start_km: DistanceKm = Field(description="Measured in the walking direction.")
    section_distance_km: DistanceKm
    route_distance_km: DistanceKm = Field(description="The route's distanceKm at the last edit.")
    stages: list[PlanStage] = Field(
        min_length=1,
        max_length=MAX_STAGE_COUNT,
        description="Contiguous from 0 to sectionDistanceKm, each at least 1 km, within 0.001 km.",
    )

    @model_validator(mode="after")
    def check_stage_integrity(self) -> Self:
        previous_end_km = 0.0
        for index, stage in enumerate(self.stages):
            if abs(stage.start_km - previous_end_km) > STAGE_TOLERANCE_KM:
                raise ValueError(
                    f"stages[{index}].startKm must be {previous_end_km}, got {stage.start_km}"
                )
            distance_km = stage.end_km - stage.start_km
            if distance_km < MIN_STAGE_KM - STAGE_TOLERANCE_KM:
                raise ValueError(
                    f"stages[{index}] must be at least {MIN_STAGE_KM} km, got {distance_km:g}"
                )
            previous_end_km = stage.end_km
        if abs(previous_end_km - self.section_distance_km) > STAGE_TOLERANCE_KM:
            raise ValueError(
                f"the last stage's endKm must be {self.section_distance_km}, got {previous_end_km}"
            )
        if len({stage.id for stage in self.stages}) < len(self.stages):
            raise ValueError("stage ids must be unique within a plan")
        return self


class PlanStatusData(ApiModel):
    status: StoredPlanStatus


class ChecklistItemData(ApiModel):
    plan_id: UUID
    text: Annotated[str, Field(min_length=1, max_length=80), WithoutNul]
    done: bool
    order: Int32
