"""Reads the tracks of a GPX or GeoJSON file."""

import json
from collections.abc import Iterator, Sequence
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError

import numpy as np
from defusedxml import ElementTree

from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import Points
from hutline.catalog.geometry.track_joining import Track
from hutline.catalog.readers.files import read_file_bytes

TRACK_SUFFIXES = (".gpx", ".geojson")
MAX_TRACK_COUNT = 500
MIN_ALTITUDE_M = -500
MAX_ALTITUDE_M = 9000

RawNumber = str | float | None
# (lon, lat, altitude) as the file spells them.
RawPosition = tuple[RawNumber, RawNumber, RawNumber]
RawTrack = tuple[str, list[RawPosition]]


def read_tracks(path: Path) -> list[Track]:
    """Return the tracks of `path` that have a length, in file order."""
    is_gpx = path.suffix.lower() == ".gpx"
    content = read_file_bytes(path)
    try:
        raw_tracks = _parse_gpx(content) if is_gpx else list(_iterate_geojson(json.loads(content)))
    except (ParseError, ValueError, LookupError, RecursionError) as error:
        cause = f"invalid {'GPX' if is_gpx else 'GeoJSON'}: {error}"
        raise RouteFileError(path.name, cause) from error
    if len(raw_tracks) > MAX_TRACK_COUNT:
        raise RouteFileError(path.name, f"the file has more than {MAX_TRACK_COUNT} tracks")

    tracks = []
    for track_number, (name, positions) in enumerate(raw_tracks, 1):
        label = f"track {track_number} {name!r:.80}" if name else f"track {track_number}"
        try:
            tracks.append(Track(f"{path.name} {label}", _convert_positions(positions)))
        except (ValueError, TypeError, OverflowError) as error:
            raise RouteFileError(path.name, f"{label}: {error}") from error

    tracks = [track for track in tracks if track.length_m > 0]
    if not tracks:
        raise RouteFileError(path.name, "the file has no line with two or more distinct points")
    return tracks


def _parse_gpx(content: bytes) -> list[RawTrack]:
    """Return the `trk` elements or, as a `rte` is usually a coarser copy, else the `rte` ones."""
    root = ElementTree.fromstring(content.lstrip())
    line_tag = "trk" if root.find("{*}trk//{*}trkpt") is not None else "rte"
    return [
        (line.findtext("{*}name", "").strip(), list(_iterate_gpx_positions(line)))
        for line in root.iterfind(f"{{*}}{line_tag}")
    ]


def _iterate_gpx_positions(line: Element) -> Iterator[RawPosition]:
    for element in line.iter():
        namespace, separator, tag = element.tag.rpartition("}")
        if tag in ("trkpt", "rtept", "rpt"):
            altitude = element.findtext(f"{namespace}{separator}ele", "").strip()
            yield element.get("lon"), element.get("lat"), altitude or None


def _iterate_geojson(node: object, name: str = "") -> Iterator[RawTrack]:
    match node:
        case {"features": list(children)} | {"geometries": list(children)}:
            for child in children:
                yield from _iterate_geojson(child, name)
        case {"geometry": geometry, "properties": {"name": str(feature_name)}}:
            yield from _iterate_geojson(geometry, feature_name)
        case {"geometry": geometry}:
            yield from _iterate_geojson(geometry)
        case {"type": "LineString", "coordinates": list(positions)}:
            yield name, [_parse_geojson_position(position) for position in positions]
        case {"type": "MultiLineString", "coordinates": list(lines)}:
            for positions in lines:
                yield from _iterate_geojson({"type": "LineString", "coordinates": positions}, name)


def _parse_geojson_position(position: object) -> RawPosition:
    if not isinstance(position, list) or len(position) < 2:
        raise ValueError(f"expected a position [lon, lat, altitude], got {position!r:.60}")
    lon, lat, altitude, *_ = [*position, None]
    return lon, lat, altitude


def _convert_positions(positions: Sequence[RawPosition]) -> Points:
    points = np.array(positions, dtype=np.float64).reshape(len(positions), 3)
    is_valid = (np.abs(points[:, 0]) <= 180) & (np.abs(points[:, 1]) <= 90)
    if not is_valid.all():
        index = int(is_valid.argmin())
        lon, lat, _ = positions[index]
        raise ValueError(f"point {index + 1} has invalid coordinates: lat {lat}, lon {lon}")
    # Devices and elevation models write values such as -32768 for an unknown altitude.
    points[(points[:, 2] < MIN_ALTITUDE_M) | (points[:, 2] > MAX_ALTITUDE_M), 2] = np.nan
    # Route editors without terrain data write 0 for every altitude.
    if (points[:, 2] == 0).all():
        points[:, 2] = np.nan
    return points
