from http import HTTPStatus
from string import Formatter

import urllib3
from werkzeug.http import parse_options_header

from hutline.tiles.errors import TileSourceError
from hutline.tiles.schemas import TileMetadata
from hutline.tiles.source import Tile

IMAGE_MEDIA_TYPES = {"image/png", "image/jpeg", "image/webp"}
# Two attempts fit within the app's 15 s timeout.
TIMEOUT_SEC = 6
CONNECTION_POOL_SIZE = 32


class UrlTemplateSource:
    """The operator's own XYZ tile server."""

    def __init__(self, url_template: str, metadata: TileMetadata) -> None:
        placeholders = {
            name for _, name, _, _ in Formatter().parse(url_template) if name is not None
        }
        if placeholders != {"z", "x", "y"}:
            raise ValueError(
                f"TILE_SOURCE must have the placeholders x, y and z, got {sorted(placeholders)}"
            )
        self.metadata = metadata
        self._url_template = url_template
        self._pool = urllib3.PoolManager(
            maxsize=CONNECTION_POOL_SIZE,
            timeout=urllib3.Timeout(total=TIMEOUT_SEC),
            retries=urllib3.Retry(total=1, respect_retry_after_header=False),
            headers={"User-Agent": "Hutline"},
        )

    def read_tile(self, z: int, x: int, y: int) -> Tile | None:
        url = self._url_template.format(z=z, x=x, y=y)
        try:
            response = self._pool.request("GET", url, redirect=False)
        except urllib3.exceptions.HTTPError as error:
            raise TileSourceError(message="the tile source sent no complete response") from error

        if response.status in {HTTPStatus.NOT_FOUND, HTTPStatus.NO_CONTENT}:
            return None
        if response.status != HTTPStatus.OK:
            raise TileSourceError(message=f"the tile source returned status {response.status}")
        media_type, _ = parse_options_header(response.headers.get("Content-Type", "").lower())
        if media_type not in IMAGE_MEDIA_TYPES or not response.data:
            raise TileSourceError(message="the tile source returned no PNG, JPEG or WebP image")
        return Tile(response.data, media_type)
