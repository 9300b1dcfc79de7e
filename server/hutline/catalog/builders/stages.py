"""Divides a route into its usual stages."""

from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID, uuid5

from hutline.catalog.builders.pois import SnappedRow
from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import RouteLine, get_elevation_change
from hutline.catalog.readers.points_csv import POINTS_FILE_NAME, PointRow
from hutline.catalog.schemas import Poi, RouteStage

MIN_STAGE_KM = 1.0
MAX_STAGE_COUNT = 400
TRAILHEAD_RADIUS_M = 1000


@dataclass(frozen=True)
class StageBoundary:
    route_km: float
    poi_id: UUID | None


def build_stages(
    route_id: UUID, line: RouteLine, snapped_rows: list[SnappedRow], pois: list[Poi]
) -> list[RouteStage]:
    """Return contiguous stages of at least MIN_STAGE_KM from 0 to the end of `line`."""
    stages = []
    for order, (start, end) in enumerate(pairwise(_find_boundaries(line, snapped_rows, pois))):
        ascent_m, descent_m = get_elevation_change(line, start.route_km, end.route_km)
        stages.append(
            RouteStage(
                id=uuid5(route_id, f"stage:{order}"),
                route_id=route_id,
                order=order,
                from_poi_id=start.poi_id,
                to_poi_id=end.poi_id,
                start_km=start.route_km,
                end_km=end.route_km,
                distance_km=round(end.route_km - start.route_km, 3),
                ascent_m=ascent_m,
                descent_m=descent_m,
            )
        )
    if len(stages) > MAX_STAGE_COUNT:
        cause = f"the route has {len(stages)} stages; the limit is {MAX_STAGE_COUNT}"
        raise RouteFileError(POINTS_FILE_NAME, cause)
    return stages


def _find_boundaries(
    line: RouteLine, snapped_rows: list[SnappedRow], pois: list[Poi]
) -> list[StageBoundary]:
    boundaries = [_create_trailhead_boundary(pois, 0)]
    for snapped_row in snapped_rows:
        if not snapped_row.row.stage_end:
            continue
        route_km = _select_pass_km(snapped_row, boundaries[-1].route_km)
        poi_id = _find_poi_id(pois, snapped_row.row, route_km)
        is_finish = round(line.distance_km - route_km, 3) < MIN_STAGE_KM
        boundaries.append(StageBoundary(line.distance_km if is_finish else route_km, poi_id))
    if boundaries[-1].route_km < line.distance_km:
        boundaries.append(_create_trailhead_boundary(pois, line.distance_km))
    return boundaries


def _select_pass_km(snapped_row: SnappedRow, start_km: float) -> float:
    """Return the first pass that can end a stage from `start_km`, or the nearest to a stated km."""
    row = snapped_row.row
    pass_kms = [projection.route_km for projection in snapped_row.passes]
    candidate_kms = [km for km in pass_kms if round(km - start_km, 3) >= MIN_STAGE_KM]
    if not candidate_kms:
        cause = (
            f"the stage to {row.name} would run from km {start_km:g} to km {pass_kms[-1]:g}; "
            f"stage ends must be in walking order and at least {MIN_STAGE_KM:g} km apart"
        )
        raise RouteFileError(POINTS_FILE_NAME, cause, row.row_number)
    target_km = start_km if row.km is None else row.km
    return min(candidate_kms, key=lambda km: abs(km - target_km))


def _find_poi_id(pois: list[Poi], row: PointRow, route_km: float) -> UUID | None:
    for poi in pois:
        if (poi.type, poi.name, poi.route_km) == (row.type, row.name, route_km):
            return poi.id
    return None


def _create_trailhead_boundary(pois: list[Poi], route_km: float) -> StageBoundary:
    def get_offset_m(poi: Poi) -> float:
        return abs(poi.route_km - route_km) * 1000 + poi.distance_from_line_m

    nearby_pois = [poi for poi in pois if get_offset_m(poi) <= TRAILHEAD_RADIUS_M]
    return StageBoundary(route_km, min(nearby_pois, key=get_offset_m).id if nearby_pois else None)
