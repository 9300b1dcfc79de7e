from collections.abc import Mapping, Sequence
from uuid import UUID

from flask import current_app
from pydantic_core import to_jsonable_python
from sqlalchemy import delete
from sqlalchemy.orm import Session

from hutline.accounts.authentication import Principal
from hutline.accounts.errors import InvalidTokenError
from hutline.accounts.models import UserRow
from hutline.database import db
from hutline.notices import notify_records_changed
from hutline.sync.content import MODEL_BY_RECORD_TYPE, write_content
from hutline.sync.cursor import format_cursor, parse_cursor
from hutline.sync.errors import PullRequiredError
from hutline.sync.headers import RecordHeader, find_headers
from hutline.sync.merge import list_changes, merge_batch, replaces_unseen_plan
from hutline.sync.models import SyncRecordRow
from hutline.sync.record_schemas import PARENT_TYPES, RecordKey, SyncRecord
from hutline.sync.results import build_results
from hutline.sync.schemas import ParsedRecord, PushRequest, PushResponse, RejectedResult
from hutline.sync.sql import matches_any, upsert_rows
from hutline.sync.storage_limit import (
    RECORD_OVERHEAD_BYTES,
    get_growth_bytes,
    reject_excess_records,
)


def apply_batch(principal: Principal, batch: PushRequest) -> PushResponse:
    session = db.session()
    # The row lock makes a user's revisions commit in order, so a pull can never skip one.
    user = session.get(UserRow, principal.user_id, with_for_update=True)
    if user is None:
        raise InvalidTokenError
    since_revision = parse_cursor(batch.since, user.sync_epoch, user.sync_revision)
    was_up_to_date = batch.since == format_cursor(user.sync_epoch, user.sync_revision)

    stored_headers = find_headers(session, user.id, collect_record_ids(batch.records))
    checked_records = reject_excess_records(
        batch.records,
        stored_headers,
        used_bytes=user.storage_bytes,
        limit_bytes=current_app.config["ACCOUNT_STORAGE_BYTES"],
    )
    records = omit_rejections(checked_records)
    current_records = merge_batch(records, stored_headers)
    changes = list_changes(records, current_records)
    if replaces_unseen_plan(changes, stored_headers, since_revision):
        raise PullRequiredError
    write_changes(session, user, changes, stored_headers)
    results = build_results(session, user.id, checked_records, current_records)
    session.commit()

    if changes:
        notify_records_changed(user.id, principal.session_id)
    # A device learns of a restoration from a pull, even of its own.
    has_restoration = any(
        is_restoration(change, stored_headers.get(change.key)) for change in changes
    )
    is_up_to_date = was_up_to_date and not has_restoration
    cursor = format_cursor(user.sync_epoch, user.sync_revision) if is_up_to_date else None
    return PushResponse(results=results, cursor=cursor)


def omit_rejections(records: Sequence[ParsedRecord]) -> list[SyncRecord]:
    return [record for record in records if not isinstance(record, RejectedResult)]


def collect_record_ids(records: Sequence[ParsedRecord]) -> set[str]:
    """Return the ids of the valid records and of their parents."""
    valid_records = omit_rejections(records)
    return {key.id for record in valid_records for key in (record.key, record.parent_key) if key}


def write_changes(
    session: Session,
    user: UserRow,
    changes: Sequence[SyncRecord],
    stored_headers: Mapping[RecordKey, RecordHeader],
) -> None:
    rows = [
        build_record_row(user.id, change, revision, stored_headers.get(change.key))
        for revision, change in enumerate(changes, start=user.sync_revision + 1)
    ]
    upsert_rows(session, SyncRecordRow, rows)
    write_content(session, user.id, changes)
    freed_bytes = delete_orphans(session, user.id, changes)
    added_bytes = sum(
        get_growth_bytes(change, stored_headers.get(change.key)) for change in changes
    )
    user.storage_bytes += added_bytes - freed_bytes
    user.sync_revision += len(changes)


def is_restoration(record: SyncRecord, stored_header: RecordHeader | None) -> bool:
    was_deleted = stored_header is not None and stored_header.deleted
    return was_deleted and not record.deleted and record.type in PARENT_TYPES


def build_record_row(
    user_id: UUID, record: SyncRecord, revision: int, stored_header: RecordHeader | None
) -> dict[str, object]:
    restored_revision = stored_header.restored_revision if stored_header else None
    parent_type, parent_id = record.parent_key or (None, None)
    version_vector = record.version_vector if record.type == "plan" else []
    has_document = not record.deleted and record.type not in MODEL_BY_RECORD_TYPE
    return {
        "user_id": user_id,
        "type": record.type,
        "id": record.id,
        "updated_at": record.updated_at,
        "mutation_id": record.mutation_id,
        "version_vector": to_jsonable_python(version_vector),
        "deleted": record.deleted,
        "revision": revision,
        "restored_revision": revision
        if is_restoration(record, stored_header)
        else restored_revision,
        "parent_type": parent_type,
        "parent_id": parent_id,
        "size_bytes": len(record.document),
        "document": record.document.decode() if has_document else None,
    }


def delete_orphans(session: Session, user_id: UUID, changes: Sequence[SyncRecord]) -> int:
    """Delete the children that a parent's tombstone stands for. Return the bytes freed."""
    tombstones = [change for change in changes if change.deleted]
    freed_bytes = 0
    for parent_type in PARENT_TYPES:
        if parent_ids := [record.id for record in tombstones if record.type == parent_type]:
            statement = (
                delete(SyncRecordRow)
                .where(
                    SyncRecordRow.user_id == user_id,
                    SyncRecordRow.parent_type == parent_type,
                    matches_any(SyncRecordRow.parent_id, parent_ids),
                )
                .returning(SyncRecordRow.size_bytes + RECORD_OVERHEAD_BYTES)
            )
            freed_bytes += sum(session.scalars(statement))
    return freed_bytes
