from apiflask import APIBlueprint, FileSchema, abort
from flask import Response, request

from hutline.accounts.authentication import require_token
from hutline.accounts.rate_limits import limit_per_account
from hutline.tiles.errors import TilesNotConfiguredError
from hutline.tiles.extension import get_tile_source
from hutline.tiles.schemas import TileMetadata

# Private, because a shared cache would serve tiles without a token.
TILE_CACHE_CONTROL = "private, max-age=86400"
UNAVAILABLE_METADATA = TileMetadata(
    is_available=False, attribution="", min_zoom=0, max_zoom=0, average_tile_bytes=0
)

blueprint = APIBlueprint("tiles", __name__)


@blueprint.get("/tiles/metadata")
@require_token
@blueprint.output(TileMetadata)
@blueprint.doc(operation_id="getTileMetadata", security="BearerAuth")
def get_tile_metadata() -> TileMetadata:
    """Describe the tile source."""
    source = get_tile_source()
    return source.metadata if source else UNAVAILABLE_METADATA


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>")
@require_token
@limit_per_account("TILE_REQUESTS_PER_HOUR")
@blueprint.output(FileSchema(), content_type="image/*")
@blueprint.doc(operation_id="getTile", security="BearerAuth", responses=[429, 502, 503])
def get_tile(z: int, x: int, y: int) -> Response:
    """Get one raster tile in the XYZ scheme."""
    source = get_tile_source()
    if source is None:
        raise TilesNotConfiguredError
    is_in_range = source.metadata.min_zoom <= z <= source.metadata.max_zoom and max(x, y) < 2**z
    tile = source.read_tile(z, x, y) if is_in_range else None
    if tile is None:
        abort(404, f"the source has no tile {z}/{x}/{y}")

    response = Response(tile.content, mimetype=tile.media_type)
    response.headers["Cache-Control"] = TILE_CACHE_CONTROL
    response.add_etag()
    response.make_conditional(request)
    return response
