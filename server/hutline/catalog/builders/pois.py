"""Snaps the rows of points.csv to the line and derives the POIs."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid5

import numpy as np

from hutline.catalog.builders.outline import get_row_point
from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import RouteLine, get_distance_m
from hutline.catalog.geometry.snapping import Projection, find_passes
from hutline.catalog.readers.points_csv import POINTS_FILE_NAME, PointRow
from hutline.catalog.schemas import Poi

# The app offers a POI as an overnight stop within this distance plus the line tolerance.
NEARBY_RADIUS_M = 2000
MAX_DISTANCE_FROM_LINE_M = 30_000


@dataclass(frozen=True)
class SnappedRow:
    row: PointRow
    passes: list[Projection]


def snap_rows(
    rows: list[PointRow], line: RouteLine, tolerance_m: int, messages: list[str]
) -> list[SnappedRow]:
    """Find each row's passes. On an outline, where `tolerance_m` > 0, a stated km is exact."""
    snapped_rows = []
    for row in rows:
        if tolerance_m > 0 and row.km is not None:
            index = np.abs(line.cumulative_distances_km - row.km).argmin()
            distance_m = get_distance_m(line.points[index], get_row_point(row))
            passes = [Projection(float(line.cumulative_distances_km[index]), distance_m)]
        else:
            passes = find_passes(line, row.lat, row.lon)

        distance_m = min(projection.distance_m for projection in passes)
        description = f"{row.name} is {distance_m / 1000:.1f} km from the line"
        if distance_m > MAX_DISTANCE_FROM_LINE_M:
            cause = f"{description}; check that lat and lon are not swapped"
            raise RouteFileError(POINTS_FILE_NAME, cause, row.row_number)
        if distance_m > NEARBY_RADIUS_M + tolerance_m:
            messages.append(f"{POINTS_FILE_NAME}, row {row.row_number}: {description}")
        snapped_rows.append(SnappedRow(row, passes))
    return snapped_rows


def build_pois(route_id: UUID, snapped_rows: list[SnappedRow]) -> list[Poi]:
    """Return one POI per pass, ordered by route km and then by row.

    An id depends on the type, the name and the count of earlier POIs with both, so it survives
    corrected coordinates, reordered rows and a new track.
    """
    row_passes = [(item.row, projection) for item in snapped_rows for projection in item.passes]
    row_passes.sort(key=lambda row_pass: row_pass[1].route_km)

    pois = []
    route_kms_by_key: defaultdict[str, list[float]] = defaultdict(list)
    for row, projection in row_passes:
        key = f"{row.type}:{row.former_name or row.name}"
        if row.type is None or projection.route_km in route_kms_by_key[key]:
            continue
        pois.append(
            Poi(
                id=uuid5(route_id, f"poi:{key}:{len(route_kms_by_key[key])}"),
                route_id=route_id,
                type=row.type,
                name=row.name,
                lat=row.lat,
                lon=row.lon,
                alt_m=row.alt_m,
                route_km=projection.route_km,
                distance_from_line_m=round(projection.distance_m),
                season_open=row.open_months,
                booking_note=row.booking_note,
            )
        )
        route_kms_by_key[key].append(projection.route_km)
    return pois
