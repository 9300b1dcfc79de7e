"""Sync cursors: a user's epoch and revision, opaque to the app.

The epoch is random per user. It ties a cursor to one account, and replacing it invalidates the
cursors whose revisions a restored backup no longer holds.
"""

import re
from uuid import UUID

from hutline.sync.errors import InvalidCursorError


def format_cursor(epoch: UUID, revision: int) -> str:
    return f"{epoch.hex}.{revision}"


def parse_cursor(cursor: str | None, epoch: UUID, current_revision: int) -> int:
    """Return the revision in `cursor`, or 0 for a first pull."""
    if not cursor:
        return 0
    match = re.fullmatch(r"(?P<epoch>\w+)\.(?P<revision>[0-9]{1,19})", cursor)
    if not match or match["epoch"] != epoch.hex or int(match["revision"]) > current_revision:
        raise InvalidCursorError
    return int(match["revision"])
