"""Reads routes from the database."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, true
from sqlalchemy.orm import selectinload, undefer_group

from hutline.catalog.errors import RouteNotFoundError
from hutline.catalog.models import RouteRow
from hutline.catalog.schemas import Route, RouteDetail, RoutePage, RouteWithoutLine
from hutline.database import open_autocommit_connection, open_snapshot
from hutline.schemas import format_timestamp

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
# Without updated_at, which PostgreSQL would not format as the API does.
ROUTE_MEMBERS = (
    select(
        *(
            RouteRow.__table__.c[field_name].label(field.alias)
            for field_name, field in Route.model_fields.items()
            if field_name != "updated_at"
        )
    )
    .correlate(RouteRow)
    .lateral()
)
CHANGED_ROUTES_QUERY = (
    select(cast(func.row_to_json(ROUTE_MEMBERS.table_valued()), Text), RouteRow.updated_at)
    .join_from(RouteRow, ROUTE_MEMBERS, true())
    .where(RouteRow.updated_at > bindparam("updated_since"))
    .order_by(RouteRow.updated_at)
    .limit(bindparam("row_count"))
)
ROUTES_WITHOUT_LINE_QUERY = select(RouteRow).options(selectinload("*"))
LINE_JSON_QUERY = select(
    cast(RouteRow.geometry, Text), cast(func.to_json(RouteRow.cumulative_distances_km), Text)
)


def get_route_page_json(updated_since: datetime | None, limit: int) -> str:
    """Return a RoutePage. The routes stay JSON text, which saves decoding and encoding them."""
    parameters = {"updated_since": updated_since or UNIX_EPOCH, "row_count": limit + 1}
    with open_autocommit_connection() as connection:
        rows = connection.execute(CHANGED_ROUTES_QUERY, parameters).all()
    page_rows = rows[:limit]
    routes = ",".join(
        _append_members(route, f'"updatedAt":"{format_timestamp(updated_at)}"')
        for route, updated_at in page_rows
    )
    page = RoutePage(
        routes=[],
        has_more=len(rows) > limit,
        next_updated_since=page_rows[-1].updated_at if page_rows else updated_since,
    )
    page_json = page.model_dump_json(by_alias=True, exclude={"routes"})
    return _append_members(page_json, f'"routes":[{routes}]')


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
    line_members = f'"geometry":{geometry},"cumulativeDistancesKm":{distances}'
    return _append_members(route.model_dump_json(by_alias=True), line_members)


def list_active_route_details() -> list[RouteDetail]:
    query = ROUTES_WITHOUT_LINE_QUERY.options(undefer_group("line")).where(~RouteRow.deleted)
    with open_snapshot() as session:
        rows = session.scalars(query)
        return [RouteDetail.model_validate(row, from_attributes=True) for row in rows]


def _append_members(object_json: str, members_json: str) -> str:
    """Add `members_json` to the non-empty JSON object `object_json`."""
    return object_json.removesuffix("}") + "," + members_json + "}"
