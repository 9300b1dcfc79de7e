"""Reads routes from the database."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.orm import selectinload, undefer_group

from hutline.catalog.errors import RouteNotFoundError
from hutline.catalog.models import RouteRow
from hutline.catalog.schemas import Route, RouteDetail, RoutePage, RouteWithoutLine
from hutline.database import open_autocommit_connection, open_snapshot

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
ROUTES_WITHOUT_LINE_QUERY = select(RouteRow).options(selectinload("*"))
LINE_JSON_QUERY = select(
    cast(RouteRow.geometry, Text), cast(func.to_json(RouteRow.cumulative_distances_km), Text)
)


def get_route_page(updated_since: datetime | None, limit: int) -> RoutePage:
    parameters = {"updated_since": updated_since or UNIX_EPOCH, "row_count": limit + 1}
    with open_autocommit_connection() as connection:
        rows = connection.scalars(CHANGED_ROUTES_JSON_QUERY, parameters).all()
    routes = [Route.model_validate_json(row) for row in rows[:limit]]
    return RoutePage(
        routes=routes,
        has_more=len(rows) > limit,
        next_updated_since=routes[-1].updated_at if routes else updated_since,
    )


def get_route_detail_json(route_id: UUID) -> str:
    """Return the RouteDetail even if the route is deleted, because plans may still use it.

    The line stays JSON text: decoding and encoding it would take most of the request's time.
    """
    with open_snapshot() as session:
        row = session.scalar(ROUTES_WITHOUT_LINE_QUERY.where(RouteRow.id == route_id))
        if row is None:
            raise RouteNotFoundError(f"no route has the id {route_id}")
        route = RouteWithoutLine.model_validate(row, from_attributes=True)
        geometry, distances = session.execute(LINE_JSON_QUERY.where(RouteRow.id == route_id)).one()
    members = route.model_dump_json(by_alias=True).removeprefix("{").removesuffix("}")
    return f'{{{members},"geometry":{geometry},"cumulativeDistancesKm":{distances}}}'


def list_active_route_details() -> list[RouteDetail]:
    query = ROUTES_WITHOUT_LINE_QUERY.options(undefer_group("line")).where(~RouteRow.deleted)
    with open_snapshot() as session:
        rows = session.scalars(query)
        return [RouteDetail.model_validate(row, from_attributes=True) for row in rows]
