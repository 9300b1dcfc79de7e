"""Counts an account's storage and rejects the records that exceed its limit."""

from collections.abc import Mapping, Sequence

from hutline.sync.headers import RecordHeader
from hutline.sync.record_schemas import RecordKey, SyncRecord
from hutline.sync.schemas import ParsedRecord, RejectedResult, RejectionReason

# For a record's row and index entries. Changing it needs a migration of `users.storage_bytes`.
RECORD_OVERHEAD_BYTES = 500
# Beyond the limit, so that a full account can still delete records that it never uploaded.
TOMBSTONE_RESERVE_BYTES = 10_000_000


def get_growth_bytes(record: SyncRecord, stored_header: RecordHeader | None) -> int:
    """Return how much `record` adds to the account when it replaces `stored_header`."""
    if stored_header is None:
        return len(record.document) + RECORD_OVERHEAD_BYTES
    return len(record.document) - stored_header.size_bytes


def reject_excess_records(
    records: Sequence[ParsedRecord],
    stored_headers: Mapping[RecordKey, RecordHeader],
    used_bytes: int,
    limit_bytes: int,
) -> list[ParsedRecord]:
    """Replace each record that does not fit. Space that a batch frees counts from the next one."""
    rejection = RejectedResult(
        status="rejected",
        reason=RejectionReason.STORAGE_FULL,
        detail=f"the account's records must not exceed {limit_bytes} bytes",
    )
    checked_records = list(records)
    for index, record in enumerate(records):
        if isinstance(record, RejectedResult):
            continue
        stored_header = stored_headers.get(record.key)
        is_new_version = stored_header is None or record.version > stored_header.version
        growth_bytes = get_growth_bytes(record, stored_header)
        if not is_new_version or growth_bytes <= 0:
            continue
        reserve_bytes = TOMBSTONE_RESERVE_BYTES if record.deleted else 0
        if used_bytes + growth_bytes > limit_bytes + reserve_bytes:
            checked_records[index] = rejection
        else:
            used_bytes += growth_bytes
    return checked_records
