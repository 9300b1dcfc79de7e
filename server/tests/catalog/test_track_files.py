import json
import re

import numpy as np
import pytest

from hutline.catalog.errors import RouteFileError
from hutline.catalog.readers.track_files import read_tracks

GPX = """<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>Lac &amp; crête</name><trkseg>
<trkpt lat="46.0" lon="7.0"><ele>1000</ele></trkpt>
<trkpt lat="46.1" lon="7.1"><ele>1250.5</ele></trkpt>
</trkseg></trk>
</gpx>"""
ROUTE_GPX = re.sub("</?trkseg>", "", GPX).replace("trk", "rte")
EXPECTED_POINTS = [[7.0, 46.0, 1000], [7.1, 46.1, 1250.5]]
LINE_STRING = {"type": "LineString", "coordinates": EXPECTED_POINTS}
FEATURE = {"type": "Feature", "properties": None, "geometry": LINE_STRING}
POINT_FEATURE = {"type": "Feature", "geometry": {"type": "Point", "coordinates": [7, 46]}}

GPX_DIALECTS = {
    "clean": GPX.encode(),
    "byte order mark": GPX.encode("utf-8-sig"),
    "CRLF": GPX.replace("\n", "\r\n").encode(),
    "leading blank line": f"\n{GPX}".encode(),
    "ISO-8859-1": GPX.replace("UTF-8", "ISO-8859-1").encode("latin-1"),
    "UTF-16": GPX.replace("UTF-8", "UTF-16").encode("utf-16"),
    "GPX 1.0": GPX.replace("GPX/1/1", "GPX/1/0").encode(),
    "no namespace": re.sub(' xmlns="[^"]+"', "", GPX).encode(),
    "prefixes": re.sub(r"<(/?)(?=\w)", r"<\1g:", GPX).replace("xmlns", "xmlns:g").encode(),
    "rte only": ROUTE_GPX.encode(),
    "rte beside trk": GPX.replace("<trk>", '<rte><rtept lat="1" lon="1"/></rte><trk>').encode(),
    "CDATA name": GPX.replace("Lac &amp; crête", "<![CDATA[Lac & crête]]>").encode(),
    "empty segment": GPX.replace("<trkseg>", "<trkseg/><trkseg>").encode(),
}


def read_content(tmp_path, file_name, content):
    path = tmp_path / file_name
    path.write_bytes(content if isinstance(content, bytes) else content.encode())
    return read_tracks(path)


@pytest.mark.parametrize("dialect", GPX_DIALECTS)
def test_reads_a_gpx_dialect_like_the_clean_file(tmp_path, dialect):
    [track] = read_content(tmp_path, "a.gpx", GPX_DIALECTS[dialect])

    assert track.points.tolist() == EXPECTED_POINTS
    assert track.label == "a.gpx track 1 'Lac & crête'"


@pytest.mark.parametrize("element", ["", "<ele/>", "<ele> </ele>", "<ele>-32768</ele>"])
def test_reads_a_missing_altitude_as_unknown(tmp_path, element):
    [track] = read_content(tmp_path, "a.gpx", GPX.replace("<ele>1000</ele>", element))

    assert np.isnan(track.points[:, 2]).tolist() == [True, False]


def test_line_passes_through_garmin_route_points(tmp_path):
    extension = (
        '<extensions xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">'
        '<gpxx:RoutePointExtension><gpxx:rpt lat="46.0" lon="7.1"/></gpxx:RoutePointExtension>'
        "</extensions></rtept>"
    )

    [track] = read_content(tmp_path, "a.gpx", ROUTE_GPX.replace("</rtept>", extension, 1))

    assert track.points[:, :2].tolist() == [[7.0, 46.0], [7.1, 46.0], [7.1, 46.1]]


@pytest.mark.parametrize(
    "document",
    [
        LINE_STRING,
        FEATURE,
        {"type": "FeatureCollection", "features": [POINT_FEATURE, FEATURE]},
        {"type": "GeometryCollection", "geometries": [LINE_STRING]},
        {"type": "MultiLineString", "coordinates": [EXPECTED_POINTS]},
    ],
    ids=lambda document: document["type"],
)
def test_reads_a_geojson_line(tmp_path, document):
    [track] = read_content(tmp_path, "a.geojson", json.dumps(document))

    assert track.points.tolist() == EXPECTED_POINTS


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("a.gpx", GPX[:-20], "a.gpx: invalid GPX"),
        ("a.gpx", "<gpx/>", "a.gpx: the file has no line"),
        ("a.gpx", GPX.replace("46.1", "96.1"), "point 2 has invalid coordinates: lat 96.1"),
        ("a.gpx", GPX.replace(' lat="46.0"', ""), "point 1 has invalid coordinates: lat None"),
        ("a.gpx", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "EntitiesForbidden"),
        ("a.gpx", GPX.replace("<trk>", "<trk/>" * 500 + "<trk>"), "more than 500 tracks"),
        ("a.geojson", "{", "a.geojson: invalid GeoJSON"),
        ("a.geojson", '{"type": "LineString", "coordinates": [7]}', "expected a position"),
    ],
    ids=lambda value: value[:30],
)
def test_rejects_an_invalid_track_file(tmp_path, file_name, content, expected_message):
    with pytest.raises(RouteFileError, match=expected_message):
        read_content(tmp_path, file_name, content)


def test_rejects_a_file_over_the_size_limit(tmp_path):
    with (tmp_path / "a.gpx").open("wb") as file:
        file.truncate(50_000_001)

    with pytest.raises(RouteFileError, match="larger than 50 MB"):
        read_tracks(tmp_path / "a.gpx")
