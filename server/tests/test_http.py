import pytest
from flask import request
from sqlalchemy.exc import OperationalError

from hutline.api import create_api
from hutline.application import configure_http
from hutline.database import db
from tests.sync.record_factories import build_record_of_each_type

ORIGIN = "http://localhost:8081"


def create_echo_client(settings, **overrides):
    """Create a client whose GET /address returns the address that rate limits would use."""
    app = create_api()
    app.add_url_rule("/address", "address", lambda: request.remote_addr)
    configure_http(app, settings.model_copy(update=overrides))
    return app.test_client()


def test_health_check_passes(client):
    assert client.get("/health").json == {"status": "ok"}


def test_database_outage_is_a_503(client, monkeypatch):
    def fail_query(*_arguments):
        raise OperationalError("SELECT 1", None, ConnectionError())

    monkeypatch.setattr(db.session, "execute", fail_query)

    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "serverError")


def test_unknown_path_has_the_shared_error_shape(client):
    assert client.get("/unknown").json == {
        "code": "notFound",
        "message": "Not Found",
        "fieldErrors": {},
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "binary", "nested"],
)
def test_malformed_json_is_a_400(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "badRequest")


def test_records_are_not_cacheable(device):
    assert device.client.get("/sync").headers["Cache-Control"] == "no-store"


def test_json_is_compressed(device):
    device.push_records(*build_record_of_each_type())

    response = device.client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"


@pytest.mark.parametrize(
    ("origins", "expected_header"), [([], None), (["http://localhost:1"], None), ([ORIGIN], ORIGIN)]
)
def test_cors_allows_only_listed_origins(settings, origins, expected_header):
    client = create_echo_client(settings, CORS_ORIGINS=origins)

    response = client.get("/address", headers={"Origin": ORIGIN})

    assert response.access_control_allow_origin == expected_header


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2")])
def test_forwarded_address_counts_only_from_trusted_proxies(
    settings, proxy_count, expected_address
):
    client = create_echo_client(settings, TRUSTED_PROXY_COUNT=proxy_count)

    response = client.get("/address", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected_address
