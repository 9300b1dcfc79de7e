"""Finds where a line passes a point."""

from dataclasses import dataclass

import numpy as np

from hutline.catalog.geometry.line import EARTH_RADIUS_M, FloatArray, RouteLine, wrap_longitudes

# Two recordings of one path differ by about this much.
PASS_MARGIN_M = 60.0
# Approaches closer than this along the line, such as switchbacks, are one pass.
MIN_PASS_SEPARATION_KM = 1.0
# A line that curves around a distant point approaches it repeatedly within one pass.
PASS_SEPARATION_PER_OFFSET = 4.0


@dataclass(frozen=True)
class Projection:
    route_km: float
    distance_m: float


def find_passes(line: RouteLine, lat: float, lon: float) -> list[Projection]:
    """Return the nearest position of each pass of `line` by the point, in walking order."""
    route_kms, distances_m = _project_onto_segments(line, lat, lon)
    nearest_m = float(distances_m.min())
    near_indices = np.flatnonzero(distances_m <= nearest_m + PASS_MARGIN_M)
    separation_km = max(MIN_PASS_SEPARATION_KM, PASS_SEPARATION_PER_OFFSET * nearest_m / 1000)
    pass_starts = np.flatnonzero(np.diff(route_kms[near_indices]) > separation_km) + 1

    passes = []
    for indices in np.split(near_indices, pass_starts):
        index = indices[distances_m[indices].argmin()]
        passes.append(Projection(round(float(route_kms[index]), 3), float(distances_m[index])))
    return passes


def _project_onto_segments(
    line: RouteLine, lat: float, lon: float
) -> tuple[FloatArray, FloatArray]:
    """Return the route km and the distance in metres of each segment's nearest position."""
    lon_offsets = wrap_longitudes(line.points[:, 0] - lon)
    offsets = np.column_stack((lon_offsets * np.cos(np.radians(lat)), line.points[:, 1] - lat))
    offsets_m = np.radians(offsets) * EARTH_RADIUS_M

    starts, vectors = offsets_m[:-1], np.diff(offsets_m, axis=0)
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), np.finfo(float).eps)
    fractions = np.clip(-np.vecdot(starts, vectors) / squared_lengths, 0, 1)
    nearest = starts + fractions[:, np.newaxis] * vectors

    kms = line.cumulative_distances_km
    return kms[:-1] + fractions * np.diff(kms), np.sqrt(np.vecdot(nearest, nearest))
