"""Builds a route's line from track files."""

from itertools import pairwise
from pathlib import Path

import numpy as np

from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import (
    COORDINATE_DECIMALS,
    Points,
    RouteLine,
    create_route_line,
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
from hutline.catalog.readers.track_files import read_tracks

MAX_POINT_COUNT = 500_000
MIN_REPORTED_GAP_M = 500.0
MAX_REPORTED_GAP_COUNT = 10
ALTITUDE_DECIMALS = 2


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
