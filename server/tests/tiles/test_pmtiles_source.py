import random

import pytest
from pmtiles.reader import MemorySource, Reader
from pmtiles.tile import TileType

from tests.tiles.tile_sources import write_pmtiles

TILES = {(8, 132, 91): b"low zoom", (15, 17_003, 11_670): b"highest zoom"}


@pytest.fixture
def archive_path(tmp_path, use_tile_source):
    attribution = '<a href="https://example.com">&copy; Example Survey</a>'
    path = write_pmtiles(tmp_path / "map.pmtiles", TILES, attribution=attribution)
    use_tile_source(path)
    return path


def test_tile_has_its_content_media_type_and_cache_header(device, archive_path):
    response = device.client.get("/tiles/15/17003/11670")

    assert (response.data, response.content_type) == (b"highest zoom", "image/webp")
    assert response.headers["Cache-Control"] == "private, max-age=86400"


def test_matching_etag_gets_a_304(device, archive_path):
    etag = device.client.get("/tiles/8/132/91").headers["ETag"]

    assert device.client.get("/tiles/8/132/91", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("zxy", ["8/132/92", "7/0/0", "16/0/0", "8/256/0", "999999999999/0/0"])
def test_absent_tile_is_a_404(device, archive_path, zxy):
    assert device.client.get(f"/tiles/{zxy}").status_code == 404


def test_metadata_comes_from_the_archive(device, archive_path):
    assert device.client.get("/tiles/metadata").json == {
        "isAvailable": True,
        "attribution": "© Example Survey",
        "minZoom": 8,
        "maxZoom": 15,
        "averageTileBytes": 10,
    }


def test_attribution_setting_overrides_the_archive(device, archive_path, use_tile_source):
    use_tile_source(archive_path, TILE_ATTRIBUTION="National survey")

    assert device.client.get("/tiles/metadata").json["attribution"] == "National survey"


def test_tile_is_found_through_a_leaf_directory(device, tmp_path, use_tile_source):
    generator = random.Random(1)
    zxys = [(15, generator.randrange(2**15), generator.randrange(2**15)) for _ in range(10_000)]
    path = write_pmtiles(
        tmp_path / "large.pmtiles", {zxy: str(zxy).encode() for zxy in zxys} | TILES
    )
    use_tile_source(path)

    assert Reader(MemorySource(path.read_bytes())).header()["leaf_directory_length"] > 0
    assert device.client.get("/tiles/15/17003/11670").data == b"highest zoom"


def test_vector_archive_is_refused(tmp_path, use_tile_source):
    path = write_pmtiles(tmp_path / "vector.pmtiles", TILES, TileType.MVT)

    with pytest.raises(ValueError, match="must hold PNG, JPEG or WebP tiles, got MVT"):
        use_tile_source(path)


def test_truncated_archive_is_refused(tmp_path, use_tile_source):
    path = write_pmtiles(tmp_path / "truncated.pmtiles", TILES)
    path.write_bytes(path.read_bytes()[:-1])

    with pytest.raises(ValueError, match="is truncated"):
        use_tile_source(path)


@pytest.mark.parametrize("content", [b"SQLite format 3\0" * 10, b""], ids=["mbtiles", "empty"])
def test_other_file_format_is_refused(tmp_path, use_tile_source, content):
    path = tmp_path / "map.pmtiles"
    path.write_bytes(content)

    with pytest.raises(ValueError, match="is not a PMTiles version 3 archive"):
        use_tile_source(path)
