"""Builds route files on a kilometre grid whose origin is at latitude 0, longitude 0."""

import json
import math

import numpy as np

from hutline.catalog.geometry.line import EARTH_RADIUS_M

DEGREES_PER_KM = math.degrees(1000 / EARTH_RADIUS_M)
CSV_HEADER = "name,type,lat,lon,alt_m,km,stage_end,open_months,former_name"
DEFAULT_FACTS = {
    "revised_on": "2027-01-08",
    "name": "Test Trek",
    "region": "Test Range",
    "country_code": "FR",
    "summary": "A straight walk.",
    "difficulty": "easy",
    "remoteness": 1,
    "popularity": 50,
    "landscapes": ["forest"],
    "best_months": [7],
    "transport_access": True,
}
WEATHER = {"weather.high_c": [20] * 12, "weather.low_c": [5] * 12, "weather.rain_days": [8] * 12}


def build_position(east_km, north_km=0, alt_m=1000):
    return [east_km * DEGREES_PER_KM, north_km * DEGREES_PER_KM, alt_m]


def build_points(*corners):
    """Return points about 100 m apart through `corners`, each (east_km, north_km[, alt_m])."""
    positions = [build_position(*corners[0])]
    for corner in corners[1:]:
        end = build_position(*corner)
        step_count = max(1, round(math.dist(positions[-1][:2], end[:2]) / DEGREES_PER_KM * 10))
        positions.extend(np.linspace(positions[-1], end, step_count + 1)[1:].tolist())
    return np.array(positions, dtype=float)


def build_gpx(*tracks):
    elements = [
        "".join(
            f'<trkpt lat="{lat}" lon="{lon}"><ele>{alt}</ele></trkpt>' for lon, lat, alt in points
        )
        for points in tracks
    ]
    body = "".join(f"<trk><trkseg>{element}</trkseg></trk>" for element in elements)
    return f'<gpx xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'


def build_row(name, east_km, north_km=0, *, poi_type="hut", **cells):
    lon, lat, _ = build_position(east_km, north_km)
    values = {"name": name, "type": poi_type, "lat": f"{lat:.7f}", "lon": f"{lon:.7f}", **cells}
    return ",".join(str(values.get(column, "")) for column in CSV_HEADER.split(","))


def write_route_files(directory, rows, track_files, **facts):
    """Write a route whose slug is the directory's name. A fact of None is omitted."""
    facts = {"slug": directory.name, **DEFAULT_FACTS, **facts}
    lines = [f"{key} = {json.dumps(value)}" for key, value in facts.items() if value is not None]
    files = {"route.toml": "\n".join(lines), "points.csv": "\n".join([CSV_HEADER, *rows])}
    directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in {**files, **track_files}.items():
        (directory / file_name).write_text(content, encoding="utf-8")
    return directory


def write_track_route(directory, rows=(), corners=((0, 0), (10, 0)), **facts):
    track_files = {"track.gpx": build_gpx(build_points(*corners))}
    return write_route_files(directory, rows, track_files, **facts)


def write_outline_route(directory, rows, line_tolerance_m=1000, **facts):
    return write_route_files(directory, rows, {}, line_tolerance_m=line_tolerance_m, **facts)
