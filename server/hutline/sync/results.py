"""Answers each record of a batch once the batch's changes are written."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from hutline.sync.content import read_records
from hutline.sync.errors import ResponseTooLargeError
from hutline.sync.headers import find_headers
from hutline.sync.merge import CurrentRecords, find_winner_key, is_parent_missing
from hutline.sync.record_schemas import RecordKey, SyncRecord
from hutline.sync.schemas import (
    AppliedResult,
    ParsedRecord,
    PushResult,
    RejectedResult,
    RejectionReason,
    StaleResult,
)

MAX_WINNER_BYTES = 32_000_000

APPLIED = AppliedResult(status="applied")
PARENT_MISSING = RejectedResult(
    status="rejected",
    reason=RejectionReason.PARENT_MISSING,
    detail="the parent must be uploaded before this record or in the same batch",
)


def build_results(
    session: Session,
    user_id: UUID,
    records: Sequence[ParsedRecord],
    current_records: CurrentRecords,
) -> list[PushResult]:
    outcomes = [get_outcome(record, current_records) for record in records]
    winner_keys = [outcome for outcome in outcomes if isinstance(outcome, RecordKey)]
    winners = read_winners(session, user_id, winner_keys) if winner_keys else {}
    return [
        StaleResult(status="stale", winner=winners[outcome])
        if isinstance(outcome, RecordKey)
        else outcome
        for outcome in outcomes
    ]


def get_outcome(
    record: ParsedRecord, current_records: CurrentRecords
) -> AppliedResult | RejectedResult | RecordKey:
    """Return the record's result or, if it is stale, the key of its winner."""
    if isinstance(record, RejectedResult):
        return record
    if is_parent_missing(record, current_records):
        return PARENT_MISSING
    return find_winner_key(record, current_records) or APPLIED


def read_winners(
    session: Session, user_id: UUID, keys: Sequence[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    headers = find_headers(session, user_id, {key.id for key in keys})
    # A small batch of stale tombstones could otherwise select gigabytes of winners.
    if sum(headers[key].size_bytes for key in keys) > MAX_WINNER_BYTES:
        raise ResponseTooLargeError
    winners = read_records(session, user_id, [headers[key] for key in set(keys)])
    return {winner.key: winner for winner in winners}
