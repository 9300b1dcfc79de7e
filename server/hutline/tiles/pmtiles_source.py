from functools import lru_cache
from pathlib import Path

from markupsafe import Markup
from pmtiles.reader import MmapSource, Reader
from pmtiles.tile import (
    Compression,
    Entry,
    TileType,
    deserialize_directory,
    find_tile,
    zxy_to_tileid,
)

from hutline.tiles.schemas import TileMetadata
from hutline.tiles.source import Tile

MEDIA_TYPE_BY_TILE_TYPE = {
    TileType.PNG: "image/png",
    TileType.JPEG: "image/jpeg",
    TileType.WEBP: "image/webp",
}
FILE_SIGNATURE = b"PMTiles\x03"
MAX_DIRECTORY_DEPTH = 4
DIRECTORY_CACHE_SIZE = 64


class PmtilesSource:
    """A raster PMTiles archive on the local disk."""

    def __init__(self, path: Path, attribution: str, default_average_bytes: int) -> None:
        with path.open("rb") as file:
            if file.read(len(FILE_SIGNATURE)) != FILE_SIGNATURE:
                raise ValueError(f"TILE_SOURCE {path} is not a PMTiles version 3 archive")
            self._read_bytes = MmapSource(file)
        reader = Reader(self._read_bytes)
        self._header = reader.header()
        self._check_header(path)
        # Reader.get parses every directory on its path again for each tile.
        self._get_directory = lru_cache(DIRECTORY_CACHE_SIZE)(self._read_directory)

        tile_count = self._header["tile_contents_count"]
        self.metadata = TileMetadata(
            is_available=True,
            attribution=attribution
            or Markup(reader.metadata().get("attribution") or "").striptags(),
            min_zoom=self._header["min_zoom"],
            max_zoom=self._header["max_zoom"],
            # The format allows a count of 0, meaning unknown.
            average_tile_bytes=self._header["tile_data_length"] // tile_count
            if tile_count
            else default_average_bytes,
        )

    def read_tile(self, z: int, x: int, y: int) -> Tile | None:
        header = self._header
        tile_id = zxy_to_tileid(z, x, y)
        offset, length = header["root_offset"], header["root_length"]
        for _ in range(MAX_DIRECTORY_DEPTH):
            entry = find_tile(self._get_directory(offset, length), tile_id)
            if entry is None:
                break
            if entry.run_length > 0:
                content = self._read_bytes(header["tile_data_offset"] + entry.offset, entry.length)
                return Tile(content, MEDIA_TYPE_BY_TILE_TYPE[header["tile_type"]])
            offset, length = header["leaf_directory_offset"] + entry.offset, entry.length
        return None

    def _read_directory(self, offset: int, length: int) -> list[Entry]:
        return list(deserialize_directory(self._read_bytes(offset, length)))

    def _check_header(self, path: Path) -> None:
        header = self._header
        if header["tile_type"] not in MEDIA_TYPE_BY_TILE_TYPE:
            raise ValueError(
                f"TILE_SOURCE must hold PNG, JPEG or WebP tiles, got {header['tile_type'].name}"
            )
        if header["tile_compression"] not in {Compression.NONE, Compression.UNKNOWN}:
            raise ValueError(
                f"TILE_SOURCE must hold uncompressed images, got {header['tile_compression'].name}"
            )
        if path.stat().st_size < header["tile_data_offset"] + header["tile_data_length"]:
            raise ValueError(f"TILE_SOURCE {path} is truncated")
