from uuid import UUID

from apiflask import APIBlueprint, abort
from flask import Response

from hutline.catalog.errors import RouteNotFoundError
from hutline.catalog.queries import get_route_detail_json, get_route_page_json
from hutline.catalog.schemas import RouteDetail, RoutePage, RoutePageQuery

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/routes")
@blueprint.input(RoutePageQuery, location="query", arg_name="query")
@blueprint.output(RoutePage)
@blueprint.doc(operation_id="listRoutes")
def list_routes(query: RoutePageQuery) -> Response:
    """List the routes that changed or were deleted after `updatedSince`."""
    page_json = get_route_page_json(query.updated_since, query.limit)
    return Response(page_json, mimetype="application/json")


@blueprint.get("/routes/<uuid:route_id>")
@blueprint.output(RouteDetail)
@blueprint.doc(operation_id="getRoute")
def get_route(route_id: UUID) -> Response:
    """Get a route with its line, stages, POIs and weather, even if it is deleted."""
    try:
        return Response(get_route_detail_json(route_id), mimetype="application/json")
    except RouteNotFoundError as error:
        abort(404, str(error))
