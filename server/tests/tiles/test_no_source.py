def test_metadata_says_that_tiles_are_unavailable(device):
    assert device.client.get("/tiles/metadata").json["isAvailable"] is False


def test_tile_request_is_a_503(device):
    response = device.client.get("/tiles/8/132/91")

    assert (response.status_code, response.json["code"]) == (503, "tilesNotConfigured")
