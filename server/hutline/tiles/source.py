from typing import NamedTuple, Protocol

from hutline.tiles.schemas import TileMetadata


class Tile(NamedTuple):
    content: bytes
    media_type: str


class TileSource(Protocol):
    metadata: TileMetadata

    def read_tile(self, z: int, x: int, y: int) -> Tile | None:
        """Return None where the source has no tile. Raise TileSourceError if it fails."""
