"""Writes the catalogue that the app bundles for guests."""

from pathlib import Path

from hutline.catalog.schemas import Route, RouteDetail

ROUTES_FILE_NAME = "routes.gen.json"
DETAILS_FILE_NAME = "route-details.gen.json"


def write_bundle(output_directory: Path, details: list[RouteDetail]) -> None:
    """Write one route per line, ordered by id, so that a diff shows the routes that changed."""
    details = sorted(details, key=lambda detail: detail.id)
    route_lines = [
        detail.model_dump_json(by_alias=True, include=set(Route.model_fields)) for detail in details
    ]
    detail_lines = [f'"{detail.id}":{detail.model_dump_json(by_alias=True)}' for detail in details]

    output_directory.mkdir(parents=True, exist_ok=True)
    _write_text(output_directory / ROUTES_FILE_NAME, "[\n" + ",\n".join(route_lines) + "\n]\n")
    _write_text(output_directory / DETAILS_FILE_NAME, "{\n" + ",\n".join(detail_lines) + "\n}\n")


def _write_text(path: Path, content: str) -> None:
    path.write_text(content, encoding="utf-8", newline="\n")
