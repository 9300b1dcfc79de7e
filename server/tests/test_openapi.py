import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from hutline.accounts.rate_limits import limiter
from hutline.api import create_api
from tests.devices import EMAIL
from tests.sync.record_factories import build_record_of_each_type
from tests.tiles.tile_sources import write_pmtiles

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def generate_parameters():
    """Yield valid input for every operation, and invalid input for those with a body or query."""
    for path, operations in create_api().spec["paths"].items():
        for method, operation in operations.items():
            yield method, path, schemathesis.GenerationMode.POSITIVE
            if "422" in operation["responses"]:
                yield method, path, schemathesis.GenerationMode.NEGATIVE


@pytest.fixture(scope="module")
def schema(migrated_app):
    return schemathesis.openapi.from_wsgi("/openapi.json", migrated_app)


@pytest.fixture
def headers(app, device, cli_runner, use_tile_source, tmp_path, monkeypatch):
    """Authorise an editor who has records, on a server with tiles and no rate limits."""
    monkeypatch.setattr(limiter, "enabled", False)
    use_tile_source(write_pmtiles(tmp_path / "map.pmtiles", {(0, 0, 0): b"tile"}))
    cli_runner.invoke(args=["accounts", "grant-editor", EMAIL])
    device.push_records(*build_record_of_each_type())
    # The WSGI transport does not decompress responses.
    return {"Authorization": f"Bearer {device.token}", "Accept-Encoding": "identity"}


@pytest.mark.parametrize(("method", "path", "mode"), list(generate_parameters()))
@settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_response_conforms_to_the_document(schema, headers, method, path, mode, data):
    case = data.draw(schema[path][method].as_strategy(generation_mode=mode))

    case.call_and_validate(headers=headers, checks=CHECKS)
