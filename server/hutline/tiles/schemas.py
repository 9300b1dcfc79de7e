from pydantic import Field

from hutline.schemas import ApiModel


class TileMetadata(ApiModel):
    is_available: bool = Field(description="False when the server has no tile source.")
    attribution: str = Field(description="Plain text.")
    min_zoom: int
    max_zoom: int
    average_tile_bytes: int
