"""Builds a RouteDetail from a route directory."""

import math
import re
from dataclasses import dataclass
from datetime import UTC, datetime, time
from pathlib import Path
from uuid import UUID, uuid5

import numpy as np

from hutline.catalog.builders.outline import build_outline_line
from hutline.catalog.builders.pois import build_pois, snap_rows
from hutline.catalog.builders.stages import MIN_STAGE_KM, build_stages
from hutline.catalog.builders.track_line import build_track_line
from hutline.catalog.errors import RouteFileError
from hutline.catalog.geometry.line import RouteLine, get_distance_m, sample_profile
from hutline.catalog.readers.points_csv import POINTS_FILE_NAME, read_point_rows
from hutline.catalog.readers.route_facts import FACTS_FILE_NAME, WeatherFacts, read_route_facts
from hutline.catalog.readers.track_files import TRACK_SUFFIXES
from hutline.catalog.schemas import LineString, PoiType, RouteDetail, WeatherNormal

# Plans refer to ids derived from this value, so it must never change.
ROUTE_ID_NAMESPACE = UUID("3d0c6f0e-52b7-4b0a-9c56-7e1f84a2d9b3")
PROFILE_SAMPLE_COUNT = 48
MAX_LOOP_GAP_M = 500


@dataclass(frozen=True)
class BuiltRoute:
    slug: str
    detail: RouteDetail
    messages: list[str]


def build_route(directory: Path) -> BuiltRoute:
    """Read and measure the route in `directory`. Raises RouteFileError."""
    messages: list[str] = []
    facts = read_route_facts(directory / FACTS_FILE_NAME)
    rows = read_point_rows(directory / POINTS_FILE_NAME, messages)

    track_paths = _find_track_paths(directory)
    if track_paths:
        tolerance_m = 0
        line = build_track_line(track_paths, messages)
    else:
        tolerance_m = facts.line_tolerance_m
        line = build_outline_line(rows, facts.spot_heights, tolerance_m)
    if line.distance_km < MIN_STAGE_KM:
        cause = f"the line is {line.distance_km:g} km long; the minimum is {MIN_STAGE_KM:g} km"
        raise RouteFileError(track_paths[0].name if track_paths else POINTS_FILE_NAME, cause)

    route_id = uuid5(ROUTE_ID_NAMESPACE, facts.slug)
    snapped_rows = snap_rows(rows, line, tolerance_m, messages)
    pois = build_pois(route_id, snapped_rows)
    stages = build_stages(route_id, line, snapped_rows, pois)
    if unknown_count := int(np.isnan(line.points[:, 2]).sum()):
        messages.append(f"points without an altitude: {unknown_count} of {len(line.points)}")

    detail = RouteDetail(
        id=route_id,
        name=facts.name,
        region=facts.region,
        country_code=facts.country_code,
        summary=facts.summary,
        days=len(stages),
        distance_km=line.distance_km,
        ascent_m=sum(stage.ascent_m for stage in stages),
        descent_m=sum(stage.descent_m for stage in stages),
        longest_stage_km=max(stage.distance_km for stage in stages),
        hut_count=len({(poi.name, poi.lat, poi.lon) for poi in pois if poi.type == PoiType.HUT}),
        difficulty=facts.difficulty,
        remoteness=facts.remoteness,
        landscapes=list(dict.fromkeys(facts.landscapes)),
        popularity=facts.popularity,
        transport_access=facts.transport_access,
        best_months=sorted(set(facts.best_months)),
        is_loop=get_distance_m(line.points[0], line.points[-1]) <= MAX_LOOP_GAP_M,
        is_sample=facts.is_sample,
        official_url=str(facts.official_url) if facts.official_url else None,
        permit_note=facts.permit_note or None,
        line_tolerance_m=tolerance_m,
        profile_m=sample_profile(line, PROFILE_SAMPLE_COUNT),
        updated_at=datetime.combine(facts.revised_on, time.min, UTC),
        deleted=False,
        geometry=_build_geometry(line),
        cumulative_distances_km=line.cumulative_distances_km.tolist(),
        stages=stages,
        pois=pois,
        weather=_build_weather(route_id, facts.weather) if facts.weather else [],
    )
    return BuiltRoute(facts.slug, detail, messages)


def _find_track_paths(directory: Path) -> list[Path]:
    """Return the track files by name, with stage-2 before stage-10."""
    paths = [
        path
        for path in directory.iterdir()
        if path.suffix.lower() in TRACK_SUFFIXES and not path.name.startswith(".")
    ]
    if len({path.suffix.lower() for path in paths}) > 1:
        cause = "the directory has both GPX and GeoJSON tracks; keep one format"
        raise RouteFileError(min(paths).name, cause)
    return sorted(paths, key=_get_natural_sort_key)


def _get_natural_sort_key(path: Path) -> str:
    return re.sub(r"\d+", lambda match: match[0].zfill(10), path.name.lower())


def _build_geometry(line: RouteLine) -> LineString:
    coordinates = [
        (lon, lat, None if math.isnan(alt_m) else alt_m) for lon, lat, alt_m in line.points.tolist()
    ]
    return LineString(type="LineString", coordinates=coordinates)


def _build_weather(route_id: UUID, weather: WeatherFacts) -> list[WeatherNormal]:
    monthly_values = zip(weather.high_c, weather.low_c, weather.rain_days, strict=True)
    return [
        WeatherNormal(route_id=route_id, month=month, high_c=high_c, low_c=low_c, rain_days=days)
        for month, (high_c, low_c, days) in enumerate(monthly_values, 1)
    ]
