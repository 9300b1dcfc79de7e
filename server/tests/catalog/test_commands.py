import json

import pytest

from hutline.notices import socketio
from tests.catalog.factories import build_row, write_track_route


@pytest.fixture
def run_command(cli_runner):
    return lambda *arguments: cli_runner.invoke(args=["catalog", *map(str, arguments)])


def list_routes(client):
    return [(route["name"], route["deleted"]) for route in client.get("/routes").json["routes"]]


def read_json(path):
    return json.loads(path.read_bytes())


def test_import_reports_what_it_did(run_command, directory):
    rows = [build_row("Hut", 4, stage_end="yes")]
    write_track_route(directory, rows, corners=((0, 0, 0), (10, 0, 800)))

    result = run_command("import", directory)

    expected = "Test Trek: created (track, 10.0 km, +800 m, -0 m, stages: 2, POIs: 1)\n"
    assert result.output == expected


def test_check_writes_nothing(run_command, client, directory):
    result = run_command("check", "--json", write_track_route(directory))

    assert json.loads(result.output)["distanceKm"] == 10
    assert list_routes(client) == []


def test_invalid_update_changes_nothing(run_command, client, directory):
    run_command("import", write_track_route(directory))
    expected_page = client.get("/routes").json
    write_track_route(directory, [build_row("", 4)], name="Renamed")

    result = run_command("import", directory)

    assert f"{directory}: points.csv, row 2: name is required" in result.stderr
    assert client.get("/routes").json == expected_page


def test_invalid_route_fails_alone(run_command, client, tmp_path):
    write_track_route(tmp_path / "a", name=None)
    write_track_route(tmp_path / "b", name="B")

    result = run_command("import", tmp_path)

    assert result.exit_code == 1
    assert list_routes(client) == [("B", False)]


def test_copied_slug_does_not_overwrite_the_first_route(run_command, client, tmp_path):
    write_track_route(tmp_path / "a", name="A")
    write_track_route(tmp_path / "b", name="B", slug="a")

    result = run_command("import", tmp_path)

    assert "slug 'a' is also used by" in result.stderr
    assert list_routes(client) == [("A", False)]


def test_import_restores_a_deleted_route(run_command, client, directory):
    run_command("import", write_track_route(directory))
    run_command("delete", "test-trek")

    result = run_command("import", directory)

    assert result.output.startswith("Test Trek: updated")
    assert list_routes(client) == [("Test Trek", False)]


def test_delete_rejects_an_unknown_route(run_command):
    result = run_command("delete", "missing")

    assert result.stderr == "Error: no active route has the slug or id 'missing'\n"


def test_sends_a_notice_only_for_a_change(app, device, run_command, directory):
    socket = socketio.test_client(app, auth={"token": device.token})

    run_command("import", write_track_route(directory))
    run_command("import", directory)
    run_command("delete", "test-trek")

    assert len(socket.get_received()) == 2


def test_export_omits_deleted_routes(run_command, client, tmp_path):
    run_command("import", write_track_route(tmp_path / "a"), write_track_route(tmp_path / "b"))
    run_command("delete", "b")
    route = client.get("/routes").json["routes"][0]

    run_command("export", tmp_path / "out")

    assert read_json(tmp_path / "out/routes.gen.json") == [route]
    assert read_json(tmp_path / "out/route-details.gen.json") == {
        route["id"]: client.get(f"/routes/{route['id']}").json
    }


def test_export_from_source_takes_updated_at_from_the_facts(run_command, directory, tmp_path):
    write_track_route(directory, revised_on="2026-05-04")

    run_command("export", tmp_path / "out", "--source", directory)

    [route] = read_json(tmp_path / "out/routes.gen.json")
    assert route["updatedAt"] == "2026-05-04T00:00:00.000Z"


def test_export_from_source_writes_nothing_if_a_route_is_invalid(run_command, tmp_path):
    write_track_route(tmp_path / "source/a")
    write_track_route(tmp_path / "source/b", name=None)

    result = run_command("export", tmp_path / "out", "--source", tmp_path / "source")

    assert result.exit_code == 1
    assert not (tmp_path / "out").exists()
