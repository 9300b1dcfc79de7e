from hutline.errors import ApiError, ErrorCode


class TilesNotConfiguredError(ApiError):
    status_code = 503
    code = ErrorCode.TILES_NOT_CONFIGURED
    message = "the server has no tile source"


class TileSourceError(ApiError):
    """The message never quotes the source's URL, which may hold a key."""

    status_code = 502
    code = ErrorCode.TILE_SOURCE_FAILED
