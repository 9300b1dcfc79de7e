import json
from pathlib import Path

import numpy as np
import pytest
from hypothesis import given, settings, strategies

from hutline.catalog.geometry.line import create_route_line, get_elevation_change, sample_profile
from hutline.catalog.geometry.snapping import find_passes
from tests.catalog.factories import build_points, build_position

VECTORS = json.loads((Path(__file__).parent / "line_vectors.json").read_text(encoding="utf-8"))


def find_rounded_passes(points, east_km, north_km):
    lon, lat, _ = build_position(east_km, north_km)
    passes = find_passes(create_route_line(points), lat, lon)
    return [(round(item.route_km, 2), round(item.distance_m)) for item in passes]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_measures_the_vectors_shared_with_the_app(vector):
    line = create_route_line(np.array(vector["points"], dtype=float))

    assert line.distance_km == pytest.approx(vector["distanceKm"], abs=0.0005)
    assert line.cumulative_ascents_m[-1] == vector["ascentM"]
    assert line.cumulative_descents_m[-1] == vector["descentM"]


@settings(derandomize=True, max_examples=50, deadline=None, database=None)
@given(
    altitudes_m=strategies.lists(strategies.floats(0, 4000), min_size=2, max_size=20),
    split_fraction=strategies.floats(0, 1),
)
def test_ascents_of_adjacent_ranges_add_up_to_the_total(altitudes_m, split_fraction):
    points = [build_position(index, 0, alt_m) for index, alt_m in enumerate(altitudes_m)]
    line = create_route_line(np.array(points))
    split_km = line.distance_km * split_fraction

    first_ascent_m, _ = get_elevation_change(line, 0, split_km)
    second_ascent_m, _ = get_elevation_change(line, split_km, line.distance_km)

    assert first_ascent_m + second_ascent_m == round(line.cumulative_ascents_m[-1])


def test_samples_the_profile_at_even_distances():
    line = create_route_line(build_points((0, 0, 100), (1, 0, 400), (4, 0, 100)))

    assert sample_profile(line, 5) == [100, 400, 300, 200, 100]


def test_profile_is_empty_without_altitudes():
    line = create_route_line(np.array([[0, 0, None], [0.1, 0, None]], dtype=float))

    assert sample_profile(line, 5) == []


def test_snaps_between_two_distant_line_points():
    points = np.array([build_position(0), build_position(2)])

    assert find_rounded_passes(points, 1, 0.3) == [(1, 300)]


def test_finds_both_passes_of_an_out_and_back():
    points = build_points((0, 0), (5, 0), (0, 0))

    assert find_rounded_passes(points, 3, 0.1) == [(3, 100), (7, 100)]


def test_finds_a_loops_trailhead_at_both_ends():
    points = build_points((0, 0), (2, 0), (2, 2), (0, 2), (0, 0))

    assert find_rounded_passes(points, 0, 0) == [(0, 0), (8, 0)]


def test_counts_switchbacks_as_one_pass():
    points = build_points((0, 0), (0.3, 0), (0.3, 0.03), (0, 0.03), (0, 0.06), (0.3, 0.06))

    assert find_rounded_passes(points, 0.1, 0.03) == [(0.53, 0)]


def test_snaps_across_the_antimeridian():
    line = create_route_line(np.array([[179.99, 0, 0], [-179.99, 0, 0]]))

    [projection] = find_passes(line, lat=0, lon=180)

    assert projection.route_km == 1.112
