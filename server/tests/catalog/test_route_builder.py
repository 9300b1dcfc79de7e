import pytest

from hutline.catalog.builders.route import build_route
from hutline.catalog.errors import RouteFileError
from tests.catalog.factories import (
    WEATHER,
    build_position,
    build_row,
    write_outline_route,
    write_track_route,
)

OUT_AND_BACK = ((0, 0), (10, 0), (0, 0))
LOOP = ((0, 0), (3, 0), (3, 3), (0, 3), (0, 0))
OUTLINE_ROWS = [
    build_row("Station", 0, poi_type="transport", km=0, alt_m=500),
    build_row("Pass", 4, poi_type="waypoint", km=6, alt_m=1500),
    build_row("Hut", 6, km=9, alt_m=1200, stage_end="yes"),
    build_row("Village", 10, poi_type="lodging", km=15, alt_m=400),
]


def build_track_detail(directory, *arguments, **facts):
    return build_route(write_track_route(directory, *arguments, **facts)).detail


def build_outline_detail(directory, rows, **facts):
    return build_route(write_outline_route(directory, rows, **facts)).detail


def describe_stages(detail):
    names = {poi.id: poi.name for poi in detail.pois}
    return [
        (names.get(stage.from_poi_id), names.get(stage.to_poi_id), stage.end_km)
        for stage in detail.stages
    ]


class TestOutline:
    def test_uses_the_walked_kilometres(self, directory):
        detail = build_outline_detail(directory, OUTLINE_ROWS)

        assert detail.cumulative_distances_km == [0, 6, 9, 15]

    def test_computes_the_ascent_and_descent_of_each_stage(self, directory):
        stages = build_outline_detail(directory, OUTLINE_ROWS).stages

        assert [(stage.ascent_m, stage.descent_m) for stage in stages] == [(1000, 300), (0, 800)]

    def test_snaps_a_row_without_km_in_walked_kilometres(self, directory):
        detail = build_outline_detail(directory, [*OUTLINE_ROWS, build_row("Barn", 2, 0.5)])

        barn = detail.pois[1]
        assert (barn.name, barn.route_km, barn.distance_from_line_m) == ("Barn", 3, 500)

    def test_keeps_a_row_with_a_repeated_km_off_the_line(self, directory):
        detail = build_outline_detail(directory, [*OUTLINE_ROWS, build_row("Inn", 10, 0.6, km=15)])

        assert len(detail.geometry.coordinates) == 4
        assert detail.pois[-1].distance_from_line_m == 600

    def test_requires_a_tolerance(self, directory):
        write_outline_route(directory, OUTLINE_ROWS, line_tolerance_m=None)

        with pytest.raises(RouteFileError, match="line_tolerance_m is required"):
            build_route(directory)

    @pytest.mark.parametrize(
        ("rows", "expected_message"),
        [
            (OUTLINE_ROWS[1:], "row 2: the first km must be 0, got 6"),
            ([*OUTLINE_ROWS, build_row("Inn", 11, km=14)], "row 6: km 14 is less than"),
            ([*OUTLINE_ROWS, build_row("Inn", 30, km=17)], "row 6: the point is 20.0 km from"),
            (OUTLINE_ROWS[:1], "two or more rows with a km"),
        ],
    )
    def test_rejects_inconsistent_kilometres(self, directory, rows, expected_message):
        with pytest.raises(RouteFileError, match=expected_message):
            build_outline_detail(directory, rows)


class TestSpotHeights:
    def test_count_toward_the_ascent_and_descent_of_their_stage(self, directory):
        spot_heights = [[11, 800], [12, 860]]

        stages = build_outline_detail(directory, OUTLINE_ROWS, spot_heights=spot_heights).stages

        assert [(stage.ascent_m, stage.descent_m) for stage in stages] == [(1000, 300), (60, 860)]

    def test_lie_on_the_straight_segment(self, directory):
        detail = build_outline_detail(directory, OUTLINE_ROWS, spot_heights=[[12, 860]])

        assert detail.geometry.coordinates[3] == pytest.approx(build_position(8, 0, 860), abs=1e-6)

    def test_stay_on_a_segment_that_crosses_the_antimeridian(self, directory):
        rows = ["West,hut,-16.8,179.99,10,0", "East,hut,-16.8,-179.97,10,8"]

        detail = build_outline_detail(directory, rows, spot_heights=[[4, 90]])

        assert detail.geometry.coordinates[1] == (-179.99, -16.8, 90)

    def test_are_read_in_any_order(self, directory):
        detail = build_outline_detail(directory, OUTLINE_ROWS, spot_heights=[[12, 860], [2, 900]])

        assert detail.cumulative_distances_km == [0, 2, 6, 9, 12, 15]

    def test_are_ignored_when_the_route_has_a_track(self, directory):
        assert build_track_detail(directory, spot_heights=[[2, 1900]]).ascent_m == 0

    @pytest.mark.parametrize(
        ("spot_heights", "expected_message"),
        [
            ([[860, 12]], r"km must be within \[0, 15\], got 860"),
            ([[6, 1400]], "km 6 already has a row"),
            ([[2, 900], [2, 950]], "km 2 already has a row or a spot height"),
            ([[2, 90_000]], "spot_heights.0.1: .* got 90000"),
            ([[2]], "spot_heights.0.1 is required"),
        ],
    )
    def test_reject_invalid_values(self, directory, spot_heights, expected_message):
        with pytest.raises(RouteFileError, match=expected_message):
            build_outline_detail(directory, OUTLINE_ROWS, spot_heights=spot_heights)


class TestStages:
    def test_end_of_the_line_ends_the_last_stage(self, directory):
        detail = build_track_detail(directory, [build_row("Hut", 4, stage_end="yes")])

        assert describe_stages(detail) == [(None, "Hut", 4), ("Hut", None, 10)]

    def test_stage_end_within_1_km_of_the_end_is_the_finish(self, directory):
        detail = build_track_detail(directory, [build_row("Inn", 9.6, stage_end="yes")])

        assert describe_stages(detail) == [(None, "Inn", 10)]

    def test_loop_starts_and_ends_at_its_trailhead(self, directory):
        rows = [build_row("Inn", 0), build_row("Hut", 3, 3, stage_end="yes")]

        detail = build_track_detail(directory, rows, LOOP)

        assert describe_stages(detail) == [("Inn", "Hut", 6), ("Hut", "Inn", 12)]
        assert detail.is_loop

    def test_out_and_back_ends_two_stages_at_one_hut(self, directory):
        hut = build_row("Hut", 4, stage_end="yes")
        rows = [hut, build_row("Top", 10, stage_end="yes"), hut]

        detail = build_track_detail(directory, rows, OUT_AND_BACK)

        assert [stage.end_km for stage in detail.stages] == [4, 10, 16, 20]
        assert [stage.to_poi_id for stage in detail.stages[:3]] == [poi.id for poi in detail.pois]

    def test_km_selects_the_pass_of_a_stage_end(self, directory):
        rows = [build_row("Hut", 4, km=15, stage_end="yes")]

        assert build_track_detail(directory, rows, OUT_AND_BACK).stages[0].end_km == 16

    @pytest.mark.parametrize("second_km", [3, 6.5])
    def test_rejects_a_stage_under_1_km(self, directory, second_km):
        rows = [build_row("A", 6, stage_end="yes"), build_row("B", second_km, stage_end="yes")]

        with pytest.raises(RouteFileError, match=f"row 3: .* from km 6 to km {second_km}"):
            build_track_detail(directory, rows)


class TestPois:
    def test_counts_a_hut_that_is_passed_twice_once(self, directory):
        detail = build_track_detail(directory, [build_row("Hut", 4)], OUT_AND_BACK)

        assert len({poi.id for poi in detail.pois}) == 2
        assert detail.hut_count == 1

    def test_reports_a_poi_far_from_the_line(self, directory):
        route = build_route(write_track_route(directory, [build_row("Hut", 4, 3)]))

        assert route.messages == ["points.csv, row 2: Hut is 3.0 km from the line"]

    def test_rejects_a_poi_in_another_region(self, directory):
        with pytest.raises(RouteFileError, match=r"row 2: Hut is 80\.0 km .* not swapped"):
            build_track_detail(directory, [build_row("Hut", 4, 80)])


class TestIds:
    def test_are_the_same_on_every_machine(self, directory):
        detail = build_track_detail(directory, [build_row("Hut", 4)])

        assert str(detail.id) == "5a375b7f-e7c8-5823-a88d-3db4fc15f2e1"
        assert str(detail.pois[0].id) == "c2bd4c9b-2724-54b4-be35-a2cdbdf0b68a"

    def test_survive_replacing_an_outline_with_a_track(self, directory):
        outline = build_outline_detail(directory, OUTLINE_ROWS)

        track = build_track_detail(directory, OUTLINE_ROWS, line_tolerance_m=1000)

        assert [poi.id for poi in track.pois] == [poi.id for poi in outline.pois]
        assert track.line_tolerance_m == 0

    def test_survive_a_rename_with_former_name(self, directory):
        original = build_track_detail(directory, [build_row("Hutt", 4)])

        renamed = build_track_detail(directory, [build_row("Hut", 5, former_name="Hutt")])

        assert renamed.pois[0].id == original.pois[0].id


class TestFacts:
    @pytest.mark.parametrize(
        ("facts", "expected_message"),
        [
            ({"name": None}, "name is required"),
            ({"summary": " "}, "summary: .* at least 1"),
            ({"remotness": 2}, "remotness is not a known key"),
            ({"difficulty": "tough"}, "difficulty: .* got 'tough'"),
            ({"best_months": [7, 13]}, "best_months.1: .* got 13"),
            ({"official_url": "ftp://example.org"}, "official_url: URL scheme"),
            ({**WEATHER, "weather.rain_days": [8] * 11}, "weather.rain_days: .* 12 items"),
            ({**WEATHER, "weather.low_c": [25] * 12}, "low_c 25 exceeds high_c 20 in month 1"),
            ({"two words": 1}, "invalid TOML: .* line 13"),
        ],
    )
    def test_names_the_invalid_fact(self, directory, facts, expected_message):
        with pytest.raises(RouteFileError, match=rf"^route\.toml: .*{expected_message}"):
            build_track_detail(directory, **facts)

    def test_names_a_missing_file(self, tmp_path):
        with pytest.raises(RouteFileError, match=r"^route\.toml: cannot read the file"):
            build_route(tmp_path)


def test_rejects_a_mistyped_revision_year(directory):
    write_track_route(directory, revised_on="0227-01-08")

    with pytest.raises(RouteFileError, match=r"route\.toml: revised_on: "):
        build_route(directory)
