import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from hutline.catalog.builders.route import build_route
from hutline.catalog.importer import delete_route, import_route_directory
from hutline.catalog.models import RouteRow
from hutline.catalog.schemas import Route
from hutline.database import db
from tests.catalog.factories import WEATHER, build_row, write_track_route


@pytest.fixture
def import_route(app, tmp_path):
    def run_import(slug, rows=(), **facts):
        directory = write_track_route(tmp_path / slug, rows, name=slug, **facts)
        with app.app_context():
            return import_route_directory(directory).route_id

    return run_import


def get_page(client, updated_since=None, limit=None):
    return client.get("/routes", query_string={"updatedSince": updated_since, "limit": limit}).json


def get_names(page):
    return [route["name"] for route in page["routes"]]


def test_empty_catalogue_has_no_cursor(client):
    assert get_page(client) == {"routes": [], "hasMore": False, "nextUpdatedSince": None}


def test_list_is_compressed_and_has_no_geometry(client, import_route):
    import_route("a")

    response = client.get("/routes", headers={"Accept-Encoding": "gzip"})

    [route] = json.loads(gzip.decompress(response.data))["routes"]
    assert route["distanceKm"] == 10
    assert "geometry" not in route


def test_listed_route_is_encoded_like_the_schema(client, import_route):
    route_id = import_route("a", summary='Þórsmörk: "huts" \\ {tents}')
    detail = client.get(f"/routes/{route_id}").json

    [route] = get_page(client)["routes"]

    assert route == Route.model_validate(detail).model_dump(mode="json", by_alias=True)


def test_pages_list_each_route_once(client, import_route):
    for slug in "cab":
        import_route(slug)

    first_page = get_page(client, limit=2)
    second_page = get_page(client, first_page["nextUpdatedSince"], limit=2)

    assert (get_names(first_page), first_page["hasMore"]) == (["c", "a"], True)
    assert (get_names(second_page), second_page["hasMore"]) == (["b"], False)


def test_poll_after_an_unchanged_import_is_empty_and_keeps_the_cursor(client, import_route):
    import_route("a")
    cursor = get_page(client)["nextUpdatedSince"]

    import_route("a")

    assert get_page(client, cursor) == {"routes": [], "hasMore": False, "nextUpdatedSince": cursor}


def test_poll_lists_a_route_whose_poi_changed(client, import_route):
    import_route("a", [build_row("Hut", 4, open_months="Jul")])
    import_route("b")
    cursor = get_page(client)["nextUpdatedSince"]

    import_route("a", [build_row("Hut", 4, open_months="Aug")])

    assert get_names(get_page(client, cursor)) == ["a"]


def test_poll_lists_a_deletion(client, app_context, import_route):
    import_route("a")
    cursor = get_page(client)["nextUpdatedSince"]

    delete_route("a")

    assert [route["deleted"] for route in get_page(client, cursor)["routes"]] == [True]


def test_poll_lists_a_change_made_after_the_clock_was_set_back(client, app_context, import_route):
    import_route("a")
    db.session.execute(update(RouteRow).values(updated_at=datetime(2100, 1, 1, tzinfo=UTC)))
    db.session.commit()

    import_route("b")

    assert get_names(get_page(client, "2100-01-01T00:00:00.000Z")) == ["b"]


def test_polling_during_concurrent_imports_misses_no_route(client, import_route):
    slugs = [f"route-{index:02}" for index in range(24)]
    names, cursor, is_finished = [], None, False

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(import_route, slug) for slug in slugs]
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            page = get_page(client, cursor)
            names += get_names(page)
            cursor = page["nextUpdatedSince"]

    assert sorted(names) == slugs


@pytest.mark.parametrize(
    "query", ["updatedSince=today", "updatedSince=2027-01-08T10:00", "limit=0"]
)
def test_rejects_an_invalid_query(client, query):
    assert client.get(f"/routes?{query}").status_code == 422


def test_detail_equals_the_built_route(client, import_route, tmp_path):
    rows = [build_row("Shop", 4, poi_type="shop"), build_row("Hut", 4, stage_end="yes")]
    route_id = import_route("a", rows, **WEATHER)
    expected = build_route(tmp_path / "a").detail.model_dump(mode="json", by_alias=True)

    detail = client.get(f"/routes/{route_id}").json

    assert detail == {**expected, "updatedAt": detail["updatedAt"]}


def test_detail_drops_a_removed_poi_and_its_stage(client, import_route):
    import_route("a", [build_row("Hut", 4, stage_end="yes")])

    detail = client.get(f"/routes/{import_route('a')}").json

    assert (detail["pois"], len(detail["stages"])) == ([], 1)


def test_detail_of_a_deleted_route_stays_available(client, app_context, import_route):
    route_id = import_route("a", [build_row("Hut", 4)])
    delete_route(str(route_id))

    detail = client.get(f"/routes/{route_id}").json

    assert (detail["deleted"], detail["pois"][0]["name"]) == (True, "Hut")


def test_unknown_route_is_not_found(client):
    response = client.get(f"/routes/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "notFound")
