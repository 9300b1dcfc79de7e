from contextlib import contextmanager
from threading import Thread

from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write
from werkzeug.serving import make_server


def write_pmtiles(path, content_by_zxy, tile_type=TileType.WEBP, attribution=""):
    header = {"tile_type": tile_type, "tile_compression": Compression.NONE}
    with write(path) as writer:
        for zxy in sorted(content_by_zxy, key=lambda zxy: zxy_to_tileid(*zxy)):
            writer.write_tile(zxy_to_tileid(*zxy), content_by_zxy[zxy])
        writer.finalize(header, {"attribution": attribution})
    return path


@contextmanager
def run_tile_server(wsgi_app):
    """Serve `wsgi_app` on loopback and yield its URL template."""
    server = make_server("127.0.0.1", 0, wsgi_app)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield f"http://127.0.0.1:{server.port}/{{z}}/{{x}}/{{y}}.png"
    finally:
        server.shutdown()
