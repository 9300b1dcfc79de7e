"""Opens TILE_SOURCE once per process. An unusable source stops the server from starting."""

from pathlib import Path

from flask import Flask, current_app

from hutline.config import Settings
from hutline.tiles.pmtiles_source import PmtilesSource
from hutline.tiles.schemas import TileMetadata
from hutline.tiles.source import TileSource
from hutline.tiles.url_source import UrlTemplateSource


def init_tile_source(app: Flask, settings: Settings) -> None:
    app.extensions["tile_source"] = open_tile_source(settings)


def get_tile_source() -> TileSource | None:
    return current_app.extensions.get("tile_source")


def open_tile_source(settings: Settings) -> TileSource | None:
    location = settings.TILE_SOURCE
    if location is None:
        return None
    if not location.startswith(("http://", "https://")):
        return PmtilesSource(Path(location), settings.TILE_ATTRIBUTION, settings.TILE_AVERAGE_BYTES)
    metadata = TileMetadata(
        is_available=True,
        attribution=settings.TILE_ATTRIBUTION,
        min_zoom=settings.TILE_MIN_ZOOM,
        max_zoom=settings.TILE_MAX_ZOOM,
        average_tile_bytes=settings.TILE_AVERAGE_BYTES,
    )
    return UrlTemplateSource(location, metadata)
