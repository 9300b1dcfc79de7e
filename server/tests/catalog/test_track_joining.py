import pytest

from hutline.catalog.builders.route import build_route
from hutline.catalog.errors import RouteFileError
from tests.catalog.factories import build_gpx, build_points, write_route_files

LOOP = build_points((0, 0), (3, 0), (3, 3), (0, 3), (0, 0))
LOOP_DAYS = [build_points((0, 0), (3, 0), (3, 3)), build_points((3, 3), (0, 3), (0, 0))]


def build_eastward_points(start_km, end_km):
    return build_points((start_km, 0), (end_km, 0))


def build_from_tracks(directory, *tracks):
    return build_route(write_route_files(directory, [], {"a.gpx": build_gpx(*tracks)}))


def build_from_stage_files(directory, *tracks):
    files = {f"stage-{number}.gpx": build_gpx(track) for number, track in enumerate(tracks, 1)}
    return build_route(write_route_files(directory, [], files))


def test_joins_34_consecutive_tracks(directory):
    tracks = [build_eastward_points(index * 2, index * 2 + 2) for index in range(34)]

    route = build_from_tracks(directory, *tracks)

    assert route.detail.distance_km == 68
    assert route.messages == ["joined 34 consecutive tracks"]


def test_omits_nine_side_trips(directory):
    side_trips = [build_points((km, 0), (km, 3)) for km in range(6, 60, 6)]

    route = build_from_tracks(directory, build_eastward_points(0, 62), *side_trips)

    assert route.detail.distance_km == 62
    assert len(route.messages) == 9


def test_omits_an_alternative_finish_that_leaves_just_before_the_end(directory):
    alternative = build_points((9.7, 0), (9.7, 5))

    route = build_from_tracks(directory, build_eastward_points(0, 10), alternative)

    assert route.messages == ["omitted a.gpx track 2, 5.0 km: not part of the main line"]


def test_omits_a_side_trip_from_the_hut_between_two_days(directory):
    tracks = [
        build_eastward_points(0, 5),
        build_points((5, 0), (5, 2)),
        build_eastward_points(5, 9),
    ]

    assert build_from_tracks(directory, *tracks).detail.distance_km == 9


def test_omits_a_variant_that_rejoins_at_the_finish(directory):
    variant = build_points((6, 0), (8, 1), (10, 0))

    route = build_from_tracks(directory, build_eastward_points(0, 10), variant)

    assert route.detail.distance_km == 10


@pytest.mark.parametrize(
    ("ranges_km", "expected_distance_km"),
    [
        pytest.param([(0, 2), (2, 7), (7, 2), (2, 0)], 14, id="out-and-back"),
        pytest.param([(6, 9), (0, 2), (2, 6)], 9, id="out of order"),
        pytest.param([(0, 2), (7, 2), (7, 9)], 9, id="longest track reversed"),
    ],
)
def test_joins_the_tracks_of_one_file_from_the_start(directory, ranges_km, expected_distance_km):
    tracks = [build_eastward_points(*range_km) for range_km in ranges_km]

    detail = build_from_tracks(directory, *tracks).detail

    assert detail.distance_km == expected_distance_km
    assert detail.geometry.coordinates[0] == (0, 0, 1000)


@pytest.mark.parametrize(
    "tracks",
    [[LOOP, LOOP], [LOOP, *LOOP_DAYS], [*LOOP_DAYS, LOOP]],
    ids=["twice", "whole, then by day", "by day, then whole"],
)
def test_counts_a_repeated_loop_once(directory, tracks):
    assert build_from_tracks(directory, *tracks).detail.distance_km == 12


def test_continues_after_a_first_day_that_is_a_loop(directory):
    route = build_from_tracks(directory, LOOP, build_eastward_points(0, -10))

    assert route.detail.distance_km == 22


def test_reports_a_short_track_at_the_end_as_a_possible_side_trip(directory):
    side_trip = build_points((20, 0), (20, 2))

    route = build_from_tracks(directory, build_eastward_points(0, 20), side_trip)

    assert "kept a.gpx track 2, 2.0 km: remove it if it is a side trip" in route.messages


def test_omits_a_track_that_is_shorter_than_its_gap(directory):
    tracks = [build_eastward_points(0, 9), build_eastward_points(21, 27)]

    assert build_from_tracks(directory, *tracks).detail.distance_km == 9


def test_counts_no_ascent_from_a_track_whose_altitudes_are_all_zero(directory):
    tracks = [build_points((0, 0, 0), (5, 0, 0)), build_eastward_points(5, 9)]

    assert build_from_tracks(directory, *tracks).detail.ascent_m == 0


def test_bridges_and_reports_a_gap(directory):
    route = build_from_tracks(directory, build_eastward_points(0, 5), build_eastward_points(8, 12))

    assert route.detail.distance_km == 12
    assert "gap of 3000 m at km 5.0, measured as a straight line" in route.messages


def test_orders_stage_2_before_stage_10(directory):
    tracks = [build_eastward_points(index, index + 1) for index in range(11)]

    assert build_from_stage_files(directory, *tracks).detail.distance_km == 11


def test_reverses_a_stage_file_that_was_drawn_backwards(directory):
    tracks = [build_eastward_points(4, 0), build_eastward_points(4, 9)]

    route = build_from_stage_files(directory, *tracks)

    assert route.detail.distance_km == 9
    assert "reversed stage-1.gpx track 1" in route.messages


def test_rejects_a_stage_file_of_another_trek(directory):
    tracks = [build_eastward_points(0, 5), build_eastward_points(105, 110)]

    with pytest.raises(RouteFileError, match=r"stage-2\.gpx track 1: .* is 100 km from"):
        build_from_stage_files(directory, *tracks)


def test_rejects_tracks_in_two_formats(directory):
    write_route_files(directory, [], {"a.gpx": "", "a.geojson": ""})

    with pytest.raises(RouteFileError, match="both GPX and GeoJSON"):
        build_route(directory)


def test_rejects_a_second_file_that_repeats_the_track(directory):
    tracks = [build_eastward_points(0, 10), build_eastward_points(0, 10)]

    with pytest.raises(RouteFileError, match=r"stage-2\.gpx: .* copy or variant of stage-1\.gpx"):
        build_from_stage_files(directory, *tracks)
