"""Reads stored records without their content."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hutline.sync.models import SyncRecordRow
from hutline.sync.record_schemas import RecordKey, RecordVersion
from hutline.sync.sql import matches_any


class RecordHeader(NamedTuple):
    type: str
    id: str
    updated_at: datetime
    mutation_id: UUID
    version_vector: list[dict[str, str]]
    deleted: bool
    revision: int
    restored_revision: int | None
    parent_type: str | None
    parent_id: str | None
    size_bytes: int

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.type, self.id)

    @property
    def version(self) -> RecordVersion:
        return RecordVersion(self.updated_at, self.mutation_id)

    @property
    def parent_key(self) -> RecordKey | None:
        if self.parent_type is None or self.parent_id is None:
            return None
        return RecordKey(self.parent_type, self.parent_id)


HEADERS_QUERY = select(*(SyncRecordRow.__table__.c[name] for name in RecordHeader._fields))


def find_headers(
    session: Session, user_id: UUID, record_ids: Iterable[str]
) -> dict[RecordKey, RecordHeader]:
    query = HEADERS_QUERY.where(
        SyncRecordRow.user_id == user_id, matches_any(SyncRecordRow.id, record_ids)
    )
    headers = (RecordHeader(*row) for row in session.execute(query).all())
    return {header.key: header for header in headers}


def list_changed_headers(
    session: Session, user_id: UUID, since_revision: int, limit: int
) -> list[RecordHeader]:
    query = (
        HEADERS_QUERY.where(
            SyncRecordRow.user_id == user_id, SyncRecordRow.revision > since_revision
        )
        .order_by(SyncRecordRow.revision)
        .limit(limit)
    )
    return [RecordHeader(*row) for row in session.execute(query).all()]
