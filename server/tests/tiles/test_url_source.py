from contextlib import ExitStack

import pytest
from werkzeug import Request, Response

from tests.tiles.tile_sources import run_tile_server


@pytest.fixture
def use_tile_server(use_tile_source):
    with ExitStack() as stack:

        def start_tile_server(wsgi_app, **overrides):
            use_tile_source(stack.enter_context(run_tile_server(wsgi_app)), **overrides)

        yield start_tile_server


@Request.application
def echo_request(request):
    return Response(f"{request.path} {request.authorization}", content_type="image/png")


def test_tile_is_fetched_without_the_bearer_token(device, use_tile_server):
    use_tile_server(echo_request)

    response = device.client.get("/tiles/8/132/91")

    assert (response.text, response.content_type) == ("/8/132/91.png None", "image/png")


def test_metadata_comes_from_the_settings(device, use_tile_server):
    use_tile_server(echo_request, TILE_ATTRIBUTION="Survey", TILE_MIN_ZOOM=5, TILE_MAX_ZOOM=14)

    assert device.client.get("/tiles/metadata").json == {
        "isAvailable": True,
        "attribution": "Survey",
        "minZoom": 5,
        "maxZoom": 14,
        "averageTileBytes": 25_000,
    }


@pytest.mark.parametrize("status", [204, 404])
def test_absent_tile_is_a_404(device, use_tile_server, status):
    use_tile_server(Response(status=status))

    assert device.client.get("/tiles/8/132/91").status_code == 404


def send_truncated_image(_environ, start_response):
    start_response("200 OK", [("Content-Type", "image/png"), ("Content-Length", "100")])
    return [b"partial"]


@pytest.mark.parametrize(
    "wsgi_app",
    [
        pytest.param(Response(status=500), id="server error"),
        pytest.param(Response(status=401), id="unauthorized"),
        pytest.param(Response(status=302, headers={"Location": "/login"}), id="redirect"),
        pytest.param(Response("<html>", content_type="text/html"), id="web page"),
        pytest.param(Response(content_type="image/png"), id="empty image"),
        pytest.param(send_truncated_image, id="truncated image"),
    ],
)
def test_source_failure_is_an_uncached_502(device, use_tile_server, wsgi_app):
    use_tile_server(wsgi_app)

    response = device.client.get("/tiles/8/132/91")

    assert (response.status_code, response.json["code"]) == (502, "tileSourceFailed")
    assert response.headers["Cache-Control"] == "no-store"


def test_template_with_other_placeholders_is_refused(use_tile_source):
    with pytest.raises(ValueError, match="must have the placeholders x, y and z"):
        use_tile_source("http://127.0.0.1/{zoom}/{x}/{y}.png")
