"""Builds a route's line from track files or from the rows of an outline."""

from itertools import pairwise
from pathlib import Path

import numpy as np

from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import (
    Points,
    RouteLine,
    create_route_line,
    get_distance_m,
    get_segment_lengths_m,
)
from hutline.catalog.geometry.track_joining import (
    MAX_GAP_M,
    Chain,
    find_possible_side_trips,
    get_chain_points,
    is_same_section,
    join_in_order,
    select_main_line,
)
from hutline.catalog.readers.points_csv import POINTS_FILE_NAME, PointRow
from hutline.catalog.readers.route_facts import FACTS_FILE_NAME
from hutline.catalog.readers.track_files import read_tracks

MAX_POINT_COUNT = 500_000
MIN_REPORTED_GAP_M = 500.0
MAX_REPORTED_GAP_COUNT = 10
COORDINATE_DECIMALS = 6
ALTITUDE_DECIMALS = 2


def get_row_point(row: PointRow) -> Points:
    return np.array([row.lon, row.lat, row.alt_m], dtype=np.float64)


def build_track_line(paths: list[Path], messages: list[str]) -> RouteLine:
    """Join the main lines of `paths` in order, and append what was done to `messages`."""
    chains_by_path = {path: _read_main_line(path, messages) for path in paths}
    _check_distinct_files(chains_by_path)
    chain = join_in_order(list(chains_by_path.values()))
    _check_gaps(chain)
    if len(chain) > 1:
        messages.append(f"joined {len(chain)} consecutive tracks")
    messages.extend(f"reversed {track.label}" for track in chain if track.is_reversed)

    points = _compact_points(get_chain_points(chain))
    if len(points) > MAX_POINT_COUNT:
        cause = f"the line has {len(points)} points; the limit is {MAX_POINT_COUNT}"
        raise RouteFileError(paths[0].name, cause)
    line = create_route_line(points)
    messages.extend(_describe_gaps(line))
    return line


def build_outline_line(rows: list[PointRow], tolerance_m: int) -> RouteLine:
    """Connect the first row of each distinct `km`."""
    if tolerance_m == 0:
        cause = "line_tolerance_m is required when the directory has no .gpx or .geojson track"
        raise RouteFileError(FACTS_FILE_NAME, cause)

    points: list[Points] = []
    kms: list[float] = []
    for row in rows:
        if row.km is None or (kms and row.km == kms[-1]):
            continue
        point = get_row_point(row)
        if not kms and row.km != 0:
            cause = f"the first km must be 0, got {row.km:g}"
            raise RouteFileError(POINTS_FILE_NAME, cause, row.row_number)
        if kms:
            straight_km = get_distance_m(points[-1], point) / 1000
            _check_outline_step(row, row.km - kms[-1], straight_km, tolerance_m)
        points.append(point)
        kms.append(row.km)

    if len(points) < 2:
        raise RouteFileError(POINTS_FILE_NAME, "an outline needs two or more rows with a km")
    return create_route_line(np.array(points), np.array(kms))


def _check_outline_step(
    row: PointRow, walked_km: float, straight_km: float, tolerance_m: int
) -> None:
    if walked_km < 0:
        cause = f"km {row.km:g} is less than the previous row's; rows must be in walking order"
        raise RouteFileError(POINTS_FILE_NAME, cause, row.row_number)
    if straight_km > walked_km + tolerance_m / 1000:
        cause = (
            f"the point is {straight_km:.1f} km from the previous one, "
            f"but km increases by {walked_km:.1f}; check lat, lon and km"
        )
        raise RouteFileError(POINTS_FILE_NAME, cause, row.row_number)


def _read_main_line(path: Path, messages: list[str]) -> Chain:
    main_line, omitted_tracks = select_main_line(read_tracks(path))
    messages.extend(
        f"omitted {track.label}, {track.length_m / 1000:.1f} km: not part of the main line"
        for track in omitted_tracks
    )
    messages.extend(
        f"kept {track.label}, {track.length_m / 1000:.1f} km: remove it if it is a side trip"
        for track in find_possible_side_trips(main_line)
    )
    return main_line


def _check_distinct_files(chains_by_path: dict[Path, Chain]) -> None:
    """A duplicate such as "track (1).gpx" would otherwise be reversed and appended."""
    for previous_path, path in pairwise(chains_by_path):
        if is_same_section(chains_by_path[previous_path], chains_by_path[path]):
            cause = f"the track is a copy or variant of {previous_path.name}; remove one of them"
            raise RouteFileError(path.name, cause)


def _check_gaps(chain: Chain) -> None:
    previous_point = chain[0].points[0]
    for track in chain:
        lengths_m = get_segment_lengths_m(np.vstack((previous_point, track.points)))
        if lengths_m.max() > MAX_GAP_M:
            lon, lat, _ = track.points[lengths_m.argmax()]
            cause = (
                f"the point at lat {lat:g}, lon {lon:g} is {lengths_m.max() / 1000:.0f} km "
                f"from the previous one; the limit is {MAX_GAP_M / 1000:.0f} km"
            )
            raise RouteFileError(track.label, cause)
        previous_point = track.points[-1]


def _compact_points(points: Points) -> Points:
    """Round `points` and drop consecutive duplicates."""
    rounded = np.column_stack(
        (points[:, :2].round(COORDINATE_DECIMALS), points[:, 2].round(ALTITUDE_DECIMALS))
    )
    is_duplicate = np.isclose(rounded[1:], rounded[:-1], rtol=0, equal_nan=True).all(axis=1)
    return np.delete(rounded, np.flatnonzero(is_duplicate) + 1, axis=0)


def _describe_gaps(line: RouteLine) -> list[str]:
    lengths_m = get_segment_lengths_m(line.points)
    gap_count = int((lengths_m >= MIN_REPORTED_GAP_M).sum())
    longest_indices = np.argsort(-lengths_m)[: min(gap_count, MAX_REPORTED_GAP_COUNT)]
    messages = [
        f"gap of {lengths_m[index]:.0f} m at km {line.cumulative_distances_km[index]:.1f}, "
        "measured as a straight line"
        for index in sorted(longest_indices)
    ]
    if gap_count > len(messages):
        messages.append(f"shorter gaps not listed: {gap_count - len(messages)}")
    return messages
