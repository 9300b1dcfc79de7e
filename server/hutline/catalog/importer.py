"""Creates, updates and deletes routes in the database."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, cast, delete, func, or_, select, text
from sqlalchemy.dialects.postgresql import insert

from hutline.catalog.builders.route import BuiltRoute, build_route
from hutline.catalog.errors import RouteNotFoundError
from hutline.catalog.models import PoiRow, RouteRow, RouteStageRow, WeatherNormalRow
from hutline.catalog.schemas import RouteDetail
from hutline.database import db
from hutline.notices import notify_catalog_changed

ImportStatus = Literal["created", "updated", "unchanged"]
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


@dataclass(frozen=True)
class ImportReport:
    route_id: UUID
    status: ImportStatus
    messages: list[str]


def import_route_directory(directory: Path) -> ImportReport:
    """Import one route and commit. Raises RouteFileError before anything is written."""
    route = build_route(directory)
    status = save_route(route)
    return ImportReport(route.detail.id, status, route.messages)


def save_route(route: BuiltRoute) -> ImportStatus:
    detail = route.detail
    content = detail.model_dump_json(exclude={"updated_at"})
    content_hash = hashlib.sha256(content.encode()).hexdigest()

    _lock_routes()
    stored_row = db.session.get(RouteRow, detail.id, populate_existing=True)
    if stored_row and stored_row.content_hash == content_hash and not stored_row.deleted:
        db.session.commit()
        return "unchanged"

    values = detail.model_dump(by_alias=False, exclude={"stages", "pois", "weather"})
    values.update(slug=route.slug, content_hash=content_hash, updated_at=_get_next_updated_at())
    upsert = insert(RouteRow).values(values)
    db.session.execute(upsert.on_conflict_do_update(index_elements=["id"], set_=upsert.excluded))
    _replace_children(detail)
    db.session.commit()
    notify_catalog_changed()
    return "updated" if stored_row else "created"


def delete_route(slug_or_id: str) -> str:
    """Mark a route as deleted, commit, and return its name."""
    _lock_routes()
    is_match = or_(RouteRow.slug == slug_or_id, cast(RouteRow.id, Text) == slug_or_id.lower())
    row = db.session.scalar(select(RouteRow).where(is_match, ~RouteRow.deleted))
    if row is None:
        db.session.rollback()
        raise RouteNotFoundError(f"no active route has the slug or id {slug_or_id!r}")
    row.updated_at = _get_next_updated_at()
    row.deleted = True
    db.session.commit()
    notify_catalog_changed()
    return row.name


def _lock_routes() -> None:
    """Block other writers, but no reader, until the transaction ends."""
    db.session.execute(text("LOCK TABLE routes IN SHARE ROW EXCLUSIVE MODE"))


def _get_next_updated_at() -> datetime:
    """Return a time after every committed change, even if the clock was set back.

    Under `_lock_routes`, this orders `updated_at` like the commits, so a client that has seen one
    change has seen every earlier one.
    """
    now = func.date_trunc("milliseconds", func.clock_timestamp())
    after_last_change = func.max(RouteRow.updated_at) + TIMESTAMP_RESOLUTION
    updated_at: datetime = db.session.scalars(select(func.greatest(now, after_last_change))).one()
    return updated_at


def _replace_children(detail: RouteDetail) -> None:
    db.session.execute(delete(RouteStageRow).where(RouteStageRow.route_id == detail.id))
    db.session.execute(delete(PoiRow).where(PoiRow.route_id == detail.id))
    db.session.execute(delete(WeatherNormalRow).where(WeatherNormalRow.route_id == detail.id))

    pois = [
        {**poi.model_dump(by_alias=False), "order": order} for order, poi in enumerate(detail.pois)
    ]
    stages = [stage.model_dump(by_alias=False) for stage in detail.stages]
    weather = [normal.model_dump(by_alias=False) for normal in detail.weather]
    for model, rows in ((PoiRow, pois), (RouteStageRow, stages), (WeatherNormalRow, weather)):
        if rows:
            db.session.execute(insert(model).execution_options(render_nulls=True), rows)
