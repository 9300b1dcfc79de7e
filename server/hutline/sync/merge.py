"""Decides which pushed records replace the stored ones. No database access."""

from collections.abc import Mapping, Sequence

from hutline.sync.headers import RecordHeader
from hutline.sync.record_schemas import PARENT_TYPES, RecordKey, SyncRecord

# A header is a stored version that stands; a record is a pushed version to be written.
CurrentRecords = Mapping[RecordKey, SyncRecord | RecordHeader]


def merge_batch(records: Sequence[SyncRecord], stored_headers: CurrentRecords) -> CurrentRecords:
    """Merge parents, drop the children of deleted ones, then merge the other records."""
    parents = [record for record in records if record.type in PARENT_TYPES]
    other_records = [record for record in records if record.type not in PARENT_TYPES]
    with_parents = merge_records(parents, stored_headers)
    without_orphans = {
        key: record
        for key, record in with_parents.items()
        if not is_parent_deleted(record, with_parents)
    }
    return merge_records(other_records, without_orphans)


def merge_records(records: Sequence[SyncRecord], current_records: CurrentRecords) -> CurrentRecords:
    merged = dict(current_records)
    for record in records:
        if is_parent_missing(record, merged) or is_parent_deleted(record, merged):
            continue
        current = merged.get(record.key)
        if current is None or record.version > current.version:
            merged[record.key] = record
    return merged


def list_changes(
    records: Sequence[SyncRecord], current_records: CurrentRecords
) -> list[SyncRecord]:
    """Return the records to write, parents first."""
    changes = [record for record in records if current_records.get(record.key) is record]
    return sorted(changes, key=lambda record: record.type not in PARENT_TYPES)


def replaces_unseen_plan(
    changes: Sequence[SyncRecord],
    stored_headers: Mapping[RecordKey, RecordHeader],
    since_revision: int,
) -> bool:
    """A device must pull a plan before replacing it, or nobody could offer it as a copy."""
    headers = (stored_headers.get(change.key) for change in changes if change.type == "plan")
    return any(header is not None and header.revision > since_revision for header in headers)


def is_parent_missing(record: SyncRecord, current_records: CurrentRecords) -> bool:
    parent_key = record.parent_key
    return parent_key is not None and parent_key not in current_records


def is_parent_deleted(record: SyncRecord | RecordHeader, current_records: CurrentRecords) -> bool:
    parent_key = record.parent_key
    parent = current_records.get(parent_key) if parent_key else None
    return parent is not None and parent.deleted


def find_winner_key(record: SyncRecord, current_records: CurrentRecords) -> RecordKey | None:
    """Return the key of what makes `record` stale: its parent's tombstone or a later version."""
    if is_parent_deleted(record, current_records):
        return record.parent_key
    return record.key if current_records[record.key].version > record.version else None
