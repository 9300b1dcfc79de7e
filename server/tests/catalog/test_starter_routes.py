from pathlib import Path

import pytest

from hutline.catalog.builders.route import build_route

CATALOG_DIRECTORY = Path(__file__).parents[2] / "catalog_data"
DIRECTORIES = sorted(CATALOG_DIRECTORY.glob("*/"))


@pytest.fixture(scope="module", params=DIRECTORIES, ids=lambda directory: directory.name)
def detail(request):
    return build_route(request.param).detail


def test_every_usual_night_is_open_in_the_best_months(detail):
    pois = {poi.id: poi for poi in detail.pois}
    overnight_pois = [pois[stage.to_poi_id] for stage in detail.stages[:-1]]

    unsuitable_names = [
        poi.name
        for poi in overnight_pois
        if poi.type not in {"hut", "lodging", "camp"}
        or not set(detail.best_months) <= set(poi.season_open)
    ]

    assert unsuitable_names == []


def test_start_and_finish_are_named(detail):
    assert detail.stages[0].from_poi_id is not None
    assert detail.stages[-1].to_poi_id is not None


def test_every_transport_poi_says_how_to_get_there(detail):
    notes = [poi.booking_note for poi in detail.pois if poi.type == "transport"]

    assert len(notes) >= 2
    assert all(notes)


def test_has_weather_a_permit_note_and_an_official_link(detail):
    assert len(detail.weather) == 12
    assert detail.permit_note
    assert detail.official_url.startswith("https://")


@pytest.mark.parametrize(
    ("slug", "stage_count", "track_distance_km", "track_ascent_m"),
    [
        ("tour-du-mont-blanc", None, 164.4, 10_125),
        ("gr20", None, 182.7, 12_859),
        ("west-highland-way", None, 153.1, 3233),
        ("alta-via-1", None, 115.2, 6719),
        ("overland-track", None, 62.1, 1493),
        ("kungsleden", 5, 69.8, 1312),
    ],
)
def test_outline_totals_are_close_to_a_public_track(
    slug, stage_count, track_distance_km, track_ascent_m
):
    stages = build_route(CATALOG_DIRECTORY / slug).detail.stages[:stage_count]

    assert stages[-1].end_km == pytest.approx(track_distance_km, rel=0.05)
    assert sum(stage.ascent_m for stage in stages) == pytest.approx(track_ascent_m, rel=0.2)
