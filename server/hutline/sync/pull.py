from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hutline.accounts.authentication import Principal
from hutline.database import open_snapshot
from hutline.sync.content import read_records
from hutline.sync.cursor import format_cursor, parse_cursor
from hutline.sync.headers import RecordHeader, list_changed_headers
from hutline.sync.models import SyncRecordRow
from hutline.sync.schemas import PullResponse, RestoredParent

# Compressed, a full page arrives within the app's 15 s timeout at about 100 kbit/s.
MAX_PAGE_BYTES = 512_000


def get_changes(principal: Principal, since: str | None, limit: int) -> PullResponse:
    since_revision = parse_cursor(since, principal.sync_epoch, principal.sync_revision)
    if since_revision == principal.sync_revision:
        cursor = format_cursor(principal.sync_epoch, since_revision)
        return PullResponse(records=[], restored_parents=[], cursor=cursor, has_more=False)

    user_id = principal.user_id
    with open_snapshot() as session:
        headers = list_changed_headers(session, user_id, since_revision, limit + 1)
        page = truncate_to_page_bytes(headers[:limit])
        last_revision = page[-1].revision if page else since_revision
        return PullResponse(
            records=read_records(session, user_id, page),
            restored_parents=list_restored_parents(session, user_id, since_revision, last_revision),
            cursor=format_cursor(principal.sync_epoch, last_revision),
            has_more=len(page) < len(headers),
        )


def truncate_to_page_bytes(headers: Sequence[RecordHeader]) -> Sequence[RecordHeader]:
    """The first record is kept whatever its size, so that every page advances the cursor."""
    total_bytes = 0
    for index, header in enumerate(headers):
        total_bytes += header.size_bytes
        if total_bytes > MAX_PAGE_BYTES:
            return headers[: max(index, 1)]
    return headers


def list_restored_parents(
    session: Session, user_id: UUID, since_revision: int, last_revision: int
) -> list[RestoredParent]:
    query = select(SyncRecordRow.type, SyncRecordRow.id).where(
        SyncRecordRow.user_id == user_id,
        SyncRecordRow.restored_revision > since_revision,
        SyncRecordRow.restored_revision <= last_revision,
        ~SyncRecordRow.deleted,
    )
    return [RestoredParent(type=row.type, id=row.id) for row in session.execute(query)]
