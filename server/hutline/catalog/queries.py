"""Reads routes from the database."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.orm import selectinload, undefer_group

from hutline.catalog.errors import RouteNotFoundError
from hutline.catalog.models import RouteRow
from hutline.catalog.schemas import Route, RouteDetail, RoutePage
from hutline.database import db, open_snapshot

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
CHANGED_ROUTES = (
    select(*(RouteRow.__table__.c[field_name] for field_name in Route.model_fields))
    .where(RouteRow.updated_at > bindparam("updated_since"))
    .order_by(RouteRow.updated_at)
    .limit(bindparam("row_count"))
    .subquery()
)
# Pydantic parses a JSON row faster than the driver decodes its array columns.
CHANGED_ROUTES_JSON_QUERY = select(
    cast(func.row_to_json(CHANGED_ROUTES.table_valued()), Text)
).order_by(CHANGED_ROUTES.c.updated_at)
ROUTE_DETAILS_QUERY = select(RouteRow).options(undefer_group("line"), selectinload("*"))


def get_route_page(updated_since: datetime | None, limit: int) -> RoutePage:
    parameters = {"updated_since": updated_since or UNIX_EPOCH, "row_count": limit + 1}
    rows = db.session.scalars(CHANGED_ROUTES_JSON_QUERY, parameters).all()
    routes = [Route.model_validate_json(row) for row in rows[:limit]]
    return RoutePage(
        routes=routes,
        has_more=len(rows) > limit,
        next_updated_since=routes[-1].updated_at if routes else updated_since,
    )


def get_route_detail(route_id: UUID) -> RouteDetail:
    """Return the route even if it is deleted, because plans may still use it."""
    with open_snapshot() as session:
        row = session.scalar(ROUTE_DETAILS_QUERY.where(RouteRow.id == route_id))
        if row is None:
            raise RouteNotFoundError(f"no route has the id {route_id}")
        return RouteDetail.model_validate(row, from_attributes=True)


def list_active_route_details() -> list[RouteDetail]:
    with open_snapshot() as session:
        rows = session.scalars(ROUTE_DETAILS_QUERY.where(~RouteRow.deleted))
        return [RouteDetail.model_validate(row, from_attributes=True) for row in rows]
