from apiflask import APIBlueprint, FileSchema, abort
from flask import Response

from hutline.tiles.schemas import TileMetadata

blueprint = APIBlueprint("tiles", __name__)


@blueprint.get("/tiles/metadata")
@blueprint.output(TileMetadata)
@blueprint.doc(operation_id="getTileMetadata", security="BearerAuth")
def get_tile_metadata() -> TileMetadata:
    abort(501)


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>")
@blueprint.output(FileSchema(), content_type="image/*")
@blueprint.doc(operation_id="getTile", security="BearerAuth", responses=[502, 503])
def get_tile(z: int, x: int, y: int) -> Response:
    abort(501)
