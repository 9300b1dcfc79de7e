from enum import StrEnum
from typing import List  # noqa: UP035
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from hutline.schemas import ApiModel, Timestamp

MAX_FILE_COUNT = 500


class ImportJobStatus(StrEnum):
    QUEUED = "queued"
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    FAILED = "failed"


class RouteUpload(ApiModel):
    # APIFlask recognises a list of files only when it is spelled typing.List.
    files: List[UploadFile] = Field(  # noqa: UP006
        min_length=1, max_length=MAX_FILE_COUNT, description="The files of one route directory."
    )


class ImportJob(ApiModel):
    id: UUID
    created_at: Timestamp
    status: ImportJobStatus
    route_id: UUID | None
    messages: list[str] = Field(description="What the importer did, or why it failed.")
