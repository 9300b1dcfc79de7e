"""Requests and responses of POST /sync and GET /sync."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, PlainValidator, ValidationError
from typing_extensions import TypeAliasType

from hutline.schemas import ApiModel
from hutline.sync.record_schemas import ParentType, SyncRecord, record_adapter

MAX_BATCH_SIZE = 500


class RejectionReason(StrEnum):
    INVALID = "invalid"
    PARENT_MISSING = "parentMissing"
    STORAGE_FULL = "storageFull"


class AppliedResult(ApiModel):
    """The server holds this version, from this request or an earlier one."""

    status: Literal["applied"]


class StaleResult(ApiModel):
    status: Literal["stale"]
    winner: SyncRecord = Field(description="The later version, or the parent's tombstone.")


class RejectedResult(ApiModel):
    status: Literal["rejected"]
    reason: RejectionReason
    detail: str


PushResult = TypeAliasType(
    "PushResult",
    Annotated[AppliedResult | StaleResult | RejectedResult, Field(discriminator="status")],
)


def parse_record(value: object) -> SyncRecord | RejectedResult:
    """Return the rejection of an invalid record, so that the rest of its batch proceeds."""
    try:
        return record_adapter.validate_python(value)
    except ValidationError as error:
        first_error = error.errors()[0]
        # The location starts with the union's tag.
        path = ".".join(str(part) for part in first_error["loc"][1:]) or "record"
        message = first_error["msg"].removeprefix("Value error, ")
        return RejectedResult(
            status="rejected", reason=RejectionReason.INVALID, detail=f"{path}: {message}"
        )


ParsedRecord = Annotated[
    SyncRecord | RejectedResult, PlainValidator(parse_record, json_schema_input_type=SyncRecord)
]


class PushRequest(ApiModel):
    records: list[ParsedRecord] = Field(max_length=MAX_BATCH_SIZE)
    since: str | None = Field(description="The device's cursor; null before its first pull.")


class PushResponse(ApiModel):
    results: list[PushResult] = Field(description="One per record, in the request's order.")
    cursor: str | None = Field(
        description="The cursor after this batch; null if the device has changes to pull."
    )


class PullQuery(ApiModel):
    since: str | None = Field(default=None, description="The last cursor that was stored.")
    limit: int = Field(default=MAX_BATCH_SIZE, ge=1, le=MAX_BATCH_SIZE)


class RestoredParent(ApiModel):
    type: ParentType
    id: str


class PullResponse(ApiModel):
    records: list[SyncRecord] = Field(description="Current versions, oldest change first.")
    restored_parents: list[RestoredParent] = Field(
        description="Parents restored after a deletion. Devices upload their children again."
    )
    cursor: str
    has_more: bool
