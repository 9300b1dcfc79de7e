"""Decides which pushed records replace the stored ones. No database access."""

from collections.abc import Mapping, Sequence

from hutline.sync.headers import RecordHeader
from hutline.sync.record_schemas import RecordKey, SyncRecord

CurrentRecords = Mapping[RecordKey, SyncRecord | RecordHeader]


def select_changes(
    records: Sequence[SyncRecord], stored_headers: Mapping[RecordKey, RecordHeader]
) -> list[SyncRecord]:
    """Return the records to write, parents first, with at most one per key."""
    current_records: dict[RecordKey, SyncRecord | RecordHeader] = dict(stored_headers)
    changes: dict[RecordKey, SyncRecord] = {}
    for record in sorted(records, key=lambda record: record.parent_key is not None):
        if is_parent_missing(record, current_records) or find_winner_key(record, current_records):
            continue
        current = current_records.get(record.key)
        is_replay = current is not None and current.version == record.version
        if not is_replay:
            changes[record.key] = current_records[record.key] = record
    return list(changes.values())


def is_parent_missing(record: SyncRecord, current_records: CurrentRecords) -> bool:
    parent_key = record.parent_key
    return parent_key is not None and parent_key not in current_records


def find_winner_key(record: SyncRecord, current_records: CurrentRecords) -> RecordKey | None:
    """Return the key of what makes `record` stale: its parent's tombstone or a later version."""
    parent_key = record.parent_key
    parent = current_records.get(parent_key) if parent_key else None
    if parent is not None and parent.deleted:
        return parent_key
    current = current_records.get(record.key)
    if current is not None and current.version > record.version:
        return record.key
    return None
