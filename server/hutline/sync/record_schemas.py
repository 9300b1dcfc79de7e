"""The envelope of each synced record type: its id, its version and its parent."""

from datetime import datetime
from functools import cached_property
from typing import Annotated, Literal, NamedTuple, Self, get_args
from uuid import UUID

from pydantic import AfterValidator, Field, TypeAdapter, model_validator
from pydantic_core import to_json
from typing_extensions import TypeAliasType

from hutline.schemas import ApiModel, Timestamp
from hutline.sync.plan_schemas import ChecklistItemData, PlanData, PlanStatusData
from hutline.sync.preference_schemas import PreferencesData, SavedRouteData
from hutline.sync.track_schemas import ActivityData, CustomRouteData, TrackChunkData

UUID_PATTERN = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
MAX_VERSION_VECTOR_LENGTH = 100

ParentType = Literal["plan", "activity", "customRoute"]
PARENT_TYPES = get_args(ParentType)


class RecordKey(NamedTuple):
    type: str
    id: str


class RecordVersion(NamedTuple):
    """The greater version wins a conflict."""

    updated_at: datetime
    mutation_id: UUID


def check_millisecond_precision(value: datetime) -> datetime:
    """Responses have three decimals, so finer times would order differently on a device."""
    if value.microsecond % 1000:
        raise ValueError(f"updatedAt must be a whole millisecond, got {value.isoformat()}")
    return value


class BaseRecord(ApiModel):
    type: str
    id: str = Field(pattern=f"^{UUID_PATTERN}$")
    updated_at: Annotated[Timestamp, AfterValidator(check_millisecond_precision)]
    mutation_id: UUID
    deleted: bool
    data: ApiModel | None

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.type, self.id)

    @property
    def version(self) -> RecordVersion:
        return RecordVersion(self.updated_at, self.mutation_id)

    @property
    def parent_key(self) -> RecordKey | None:
        """The record whose deletion drops this one. A tombstone has no parent."""
        return None

    @property
    def expected_id(self) -> str:
        """The id that `data` implies."""
        return self.id

    @cached_property
    def document(self) -> bytes:
        """`data` as JSON."""
        return to_json(self.data, by_alias=True)

    @model_validator(mode="after")
    def check_data_consistency(self) -> Self:
        if self.deleted != (self.data is None):
            raise ValueError("data must be null exactly when deleted is true")
        if self.id != self.expected_id:
            raise ValueError(f"id must be {self.expected_id}, got {self.id}")
        return self


class WriterVersion(ApiModel):
    """A writer is one launch of the app. Its versions of a plan are sequential."""

    writer_id: UUID
    updated_at: Timestamp


class PlanRecord(BaseRecord):
    type: Literal["plan"]
    data: PlanData | None
    version_vector: list[WriterVersion] = Field(
        default_factory=list,
        max_length=MAX_VERSION_VECTOR_LENGTH,
        description="This version, then the last one that it supersedes of each other writer.",
    )


class PlanStatusRecord(BaseRecord):
    """Its id is the plan's id."""

    type: Literal["planStatus"]
    data: PlanStatusData | None

    @property
    def parent_key(self) -> RecordKey | None:
        return RecordKey("plan", self.id) if self.data else None


class ChecklistItemRecord(BaseRecord):
    type: Literal["checklistItem"]
    data: ChecklistItemData | None

    @property
    def parent_key(self) -> RecordKey | None:
        return RecordKey("plan", str(self.data.plan_id)) if self.data else None


class ActivityRecord(BaseRecord):
    type: Literal["activity"]
    data: ActivityData | None


class CustomRouteRecord(BaseRecord):
    type: Literal["customRoute"]
    data: CustomRouteData | None


class TrackChunkRecord(BaseRecord):
    """Its id is `<parentId>:<chunkIndex>`."""

    type: Literal["trackChunk"]
    id: str = Field(pattern=f"^{UUID_PATTERN}:[0-9]{{1,5}}$")
    data: TrackChunkData | None

    @property
    def parent_key(self) -> RecordKey | None:
        return RecordKey(self.data.parent_type, str(self.data.parent_id)) if self.data else None

    @property
    def expected_id(self) -> str:
        return f"{self.data.parent_id}:{self.data.chunk_index}" if self.data else self.id


class PreferencesRecord(BaseRecord):
    type: Literal["preferences"]
    id: str = Field(pattern="^preferences$")
    data: PreferencesData | None


class SavedRouteRecord(BaseRecord):
    """Its id is the route's id."""

    type: Literal["savedRoute"]
    data: SavedRouteData | None

    @property
    def expected_id(self) -> str:
        return str(self.data.route_id) if self.data else self.id


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        PlanRecord
        | PlanStatusRecord
        | ChecklistItemRecord
        | ActivityRecord
        | CustomRouteRecord
        | TrackChunkRecord
        | PreferencesRecord
        | SavedRouteRecord,
        Field(discriminator="type"),
    ],
)

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)
