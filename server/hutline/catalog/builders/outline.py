"""Builds the line of a route that has no track, from its named points and spot heights."""

from bisect import bisect

import numpy as np

from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import (
    COORDINATE_DECIMALS,
    Points,
    RouteLine,
    create_route_line,
    get_distance_m,
    wrap_longitudes,
)
from hutline.catalog.readers.points_csv import POINTS_FILE_NAME, PointRow
from hutline.catalog.readers.route_facts import FACTS_FILE_NAME, SpotHeight


def get_row_point(row: PointRow) -> Points:
    return np.array([row.lon, row.lat, row.alt_m], dtype=np.float64)


def build_outline_line(
    rows: list[PointRow], spot_heights: list[SpotHeight], tolerance_m: int
) -> RouteLine:
    """Connect the first row of each distinct `km`, then add `spot_heights` to the profile."""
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
    for spot_height in spot_heights:
        _insert_spot_height(points, kms, spot_height)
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


def _insert_spot_height(points: list[Points], kms: list[float], spot_height: SpotHeight) -> None:
    """Insert a point on the straight segment, which changes the profile and adds no bend."""
    km = spot_height.km
    if not 0 <= km <= kms[-1]:
        cause = f"spot_heights: km must be within [0, {kms[-1]:g}], got {km:g}"
        raise RouteFileError(FACTS_FILE_NAME, cause)
    if km in kms:
        cause = f"spot_heights: km {km:g} already has a row or a spot height"
        raise RouteFileError(FACTS_FILE_NAME, cause)

    index = bisect(kms, km)
    start, end = points[index - 1], points[index]
    fraction = (km - kms[index - 1]) / (kms[index] - kms[index - 1])
    lon = wrap_longitudes(start[0] + fraction * wrap_longitudes(end[0] - start[0]))
    lat = start[1] + fraction * (end[1] - start[1])
    points.insert(index, np.array([lon, lat, spot_height.alt_m]).round(COORDINATE_DECIMALS))
    kms.insert(index, km)
