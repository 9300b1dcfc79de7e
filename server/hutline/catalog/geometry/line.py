"""Distance, ascent and profile of a line. The app's lib/geo computes the same values."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8
ASCENT_HYSTERESIS_M = 5.0
COORDINATE_DECIMALS = 6

FloatArray = NDArray[np.float64]
# The last axis is (lon, lat, altitude in metres); an unknown altitude is NaN.
Points = NDArray[np.float64]


@dataclass(frozen=True)
class RouteLine:
    points: Points
    cumulative_distances_km: FloatArray
    cumulative_ascents_m: FloatArray
    cumulative_descents_m: FloatArray

    @property
    def distance_km(self) -> float:
        return float(self.cumulative_distances_km[-1])


def wrap_longitudes(degrees: FloatArray) -> FloatArray:
    """Return the equivalent longitudes, or differences of longitude, within [-180, 180)."""
    return (degrees + 180) % 360 - 180


def get_distances_m(from_points: Points, to_points: Points) -> FloatArray:
    """Return haversine distances; the arguments broadcast against each other."""
    from_lon, from_lat = np.radians(from_points[..., 0]), np.radians(from_points[..., 1])
    to_lon, to_lat = np.radians(to_points[..., 0]), np.radians(to_points[..., 1])
    haversine = (
        np.sin((to_lat - from_lat) / 2) ** 2
        + np.cos(from_lat) * np.cos(to_lat) * np.sin((to_lon - from_lon) / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1))))


def get_distance_m(from_point: Points, to_point: Points) -> float:
    return float(get_distances_m(from_point, to_point))


def get_segment_lengths_m(points: Points) -> FloatArray:
    return get_distances_m(points[:-1], points[1:])


def create_route_line(points: Points, walked_distances_km: FloatArray | None = None) -> RouteLine:
    """Measure `points`. An outline passes `walked_distances_km`, as its lines cut corners."""
    if walked_distances_km is None:
        walked_distances_km = np.append(0, np.cumsum(get_segment_lengths_m(points))) / 1000
    changes_m = _get_altitude_changes_m(points[:, 2])
    return RouteLine(
        points=points,
        cumulative_distances_km=np.round(walked_distances_km, 3),
        cumulative_ascents_m=np.cumsum(np.maximum(changes_m, 0)),
        cumulative_descents_m=np.cumsum(np.maximum(-changes_m, 0)),
    )


def get_elevation_change(line: RouteLine, start_km: float, end_km: float) -> tuple[int, int]:
    """Return (ascent, descent) in metres, rounded so that adjacent ranges add up exactly."""

    def get_difference_m(cumulative_m: FloatArray) -> int:
        start_m, end_m = np.interp([start_km, end_km], line.cumulative_distances_km, cumulative_m)
        # Several points can share km 0, and np.interp takes the last of them.
        return round(float(end_m)) - (round(float(start_m)) if start_km > 0 else 0)

    return get_difference_m(line.cumulative_ascents_m), get_difference_m(line.cumulative_descents_m)


def sample_profile(line: RouteLine, sample_count: int) -> list[int]:
    """Return evenly spaced altitudes, or an empty list if fewer than two points have one."""
    is_known = ~np.isnan(line.points[:, 2])
    if is_known.sum() < 2:
        return []
    altitudes_m = np.interp(
        np.linspace(0, line.distance_km, sample_count),
        line.cumulative_distances_km[is_known],
        line.points[is_known, 2],
    )
    return [round(altitude_m) for altitude_m in altitudes_m.tolist()]


def _get_altitude_changes_m(altitudes_m: FloatArray) -> FloatArray:
    """Return the signed change that the hysteresis counts at each point."""
    changes_m = np.zeros(len(altitudes_m))
    known_indices = np.flatnonzero(~np.isnan(altitudes_m))
    reference_m = None
    for index, altitude_m in zip(known_indices, altitudes_m[known_indices].tolist(), strict=True):
        if reference_m is None:
            reference_m = altitude_m
        elif abs(altitude_m - reference_m) >= ASCENT_HYSTERESIS_M:
            changes_m[index] = altitude_m - reference_m
            reference_m = altitude_m
    return changes_m
