from io import BytesIO
from pathlib import Path, PureWindowsPath

import pytest
from celery.exceptions import OperationalError as BrokerError

from hutline.editor.jobs import sanitize_file_name
from hutline.editor.tasks import import_uploaded_route
from tests.databases import list_non_empty_tables
from tests.devices import EMAIL, PASSWORD

ROUTE_DIRECTORY = Path(__file__).parents[2] / "catalog_data" / "tour-du-mont-blanc"
ROUTE_FILES = {path.name: path.read_bytes() for path in ROUTE_DIRECTORY.iterdir()}


@pytest.fixture
def editor(device, cli_runner):
    cli_runner.invoke(args=["accounts", "grant-editor", EMAIL])
    return device


def upload_files(device, content_by_name):
    files = [(BytesIO(content), name) for name, content in content_by_name.items()]
    return device.client.post("/editor/imports", data={"files": files})


def get_job(device, job_id):
    return device.client.get(f"/editor/imports/{job_id}").json


def test_upload_creates_the_route(editor):
    response = upload_files(editor, ROUTE_FILES)

    job = get_job(editor, response.json["id"])
    assert (response.status_code, job["status"]) == (202, "created")
    assert editor.client.get(f"/routes/{job['routeId']}").json["name"] == "Tour du Mont Blanc"


def test_upload_builds_the_same_route_as_the_command(editor, cli_runner):
    cli_runner.invoke(args=["catalog", "import", str(ROUTE_DIRECTORY)])

    assert upload_files(editor, ROUTE_FILES).json["status"] == "unchanged"


def test_job_is_queued_until_a_worker_runs_it(editor, monkeypatch):
    monkeypatch.setattr(import_uploaded_route, "delay", lambda _job_id: None)
    job = upload_files(editor, ROUTE_FILES).json

    import_uploaded_route(job["id"])

    assert (job["status"], get_job(editor, job["id"])["status"]) == ("queued", "created")


def test_redelivered_task_keeps_the_first_result(editor):
    job = upload_files(editor, ROUTE_FILES).json

    import_uploaded_route(job["id"])

    assert get_job(editor, job["id"]) == job


def test_invalid_route_fails_with_its_file_name_and_stores_nothing(editor, connection):
    job = upload_files(editor, ROUTE_FILES | {"route.toml": b"name ="}).json

    assert job["status"] == "failed"
    assert job["messages"][0].startswith("route.toml: ")
    assert list_non_empty_tables(connection) == ["device_sessions", "import_jobs", "users"]


def test_importer_crash_fails_the_job(editor, monkeypatch):
    monkeypatch.setattr("hutline.editor.jobs.import_route_directory", lambda _directory: 1 / 0)

    assert upload_files(editor, ROUTE_FILES).json["status"] == "failed"


def test_unreachable_broker_is_a_503(editor, monkeypatch):
    def fail_to_enqueue(_job_id):
        raise BrokerError

    monkeypatch.setattr(import_uploaded_route, "delay", fail_to_enqueue)

    assert upload_files(editor, ROUTE_FILES).status_code == 503


def test_hidden_file_is_ignored(editor):
    assert upload_files(editor, ROUTE_FILES | {"._track.gpx": b"\0"}).json["status"] == "created"


def test_duplicate_file_name_is_refused(editor):
    assert upload_files(editor, ROUTE_FILES | {"copy/route.toml": b""}).status_code == 422


@pytest.mark.parametrize(("size_mb", "expected_status"), [(9, 202), (50, 413)])
def test_upload_is_limited_to_50_mb(editor, size_mb, expected_status):
    files = ROUTE_FILES | {".padding": bytes(size_mb * 1_000_000)}

    assert upload_files(editor, files).status_code == expected_status


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../route.toml", "route.toml"),
        ("C:\\treks\\points.csv", "points.csv"),
        ("Étape 1.GPX", "Etape_1.GPX"),
        ("麥理浩徑.gpx", "file-007.gpx"),
        ("x" * 300 + ".gpx", "x" * 196 + ".gpx"),
    ],
    ids=["relative path", "Windows path", "accent", "other script", "long"],
)
def test_file_name_is_sanitized_and_keeps_its_extension(file_name, expected_name):
    assert sanitize_file_name(PureWindowsPath(file_name), 7) == expected_name


def test_hiker_cannot_upload(device):
    assert upload_files(device, ROUTE_FILES).status_code == 403


def test_hiker_cannot_read_a_job(editor, other_user_device):
    job_id = upload_files(editor, ROUTE_FILES).json["id"]

    assert get_job(other_user_device, job_id)["code"] == "forbidden"


def test_revoking_the_role_applies_to_existing_tokens(editor, cli_runner):
    cli_runner.invoke(args=["accounts", "revoke-editor", EMAIL])

    assert upload_files(editor, ROUTE_FILES).status_code == 403


def test_deleting_an_editor_deletes_their_jobs_and_keeps_their_routes(editor, connection):
    upload_files(editor, ROUTE_FILES)

    editor.client.delete("/account", json={"password": PASSWORD})

    assert list_non_empty_tables(connection) == [
        "pois",
        "route_stages",
        "routes",
        "weather_normals",
    ]
