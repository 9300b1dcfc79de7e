"""The `flask catalog` commands."""

from collections.abc import Iterator
from pathlib import Path

import click
from flask.cli import AppGroup

from hutline.catalog.builders.route import BuiltRoute, build_route
from hutline.catalog.bundle import write_bundle
from hutline.catalog.errors import RouteFileError, RouteNotFoundError
from hutline.catalog.importer import delete_route, save_route
from hutline.catalog.queries import list_active_route_details
from hutline.catalog.readers.route_facts import FACTS_FILE_NAME

INPUT_DIRECTORY = click.Path(exists=True, file_okay=False, path_type=Path)

catalog_cli = AppGroup("catalog", help="Check, import, delete and export routes.")


@catalog_cli.command("check")
@click.argument("directories", nargs=-1, required=True, type=INPUT_DIRECTORY)
@click.option("--json", "is_json", is_flag=True, help="Print each route as the API serves it.")
def run_check(directories: tuple[Path, ...], is_json: bool) -> None:
    """Report what importing DIRECTORIES would produce, without writing."""
    for route in _build_routes(directories):
        if is_json:
            click.echo(route.detail.model_dump_json(by_alias=True, indent=2))
        else:
            _print_report(route, "valid")


@catalog_cli.command("import")
@click.argument("directories", nargs=-1, required=True, type=INPUT_DIRECTORY)
def run_import(directories: tuple[Path, ...]) -> None:
    """Create or update the routes in DIRECTORIES."""
    for route in _build_routes(directories):
        _print_report(route, save_route(route))


@catalog_cli.command("delete")
@click.argument("slug_or_id")
def run_delete(slug_or_id: str) -> None:
    """Mark a route as deleted. Plans that use it can still load it."""
    try:
        click.echo(f"{delete_route(slug_or_id)}: deleted")
    except RouteNotFoundError as error:
        raise click.ClickException(str(error)) from error


@catalog_cli.command("export")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option(
    "--source",
    "source_directories",
    multiple=True,
    type=INPUT_DIRECTORY,
    help="Read route directories instead of the database.",
)
def run_export(output_directory: Path, source_directories: tuple[Path, ...]) -> None:
    """Write the app's bundled catalogue to OUTPUT_DIRECTORY."""
    if source_directories:
        details = [route.detail for route in _build_routes(source_directories)]
    else:
        details = list_active_route_details()
    write_bundle(output_directory, details)
    click.echo(f"Routes exported to {output_directory}: {len(details)}")


def _build_routes(directories: tuple[Path, ...]) -> Iterator[BuiltRoute]:
    """Yield each valid route and print each error. Fails after the last route if any had one."""
    directories_by_slug: dict[str, Path] = {}
    error_count = 0
    for directory in _find_route_directories(directories):
        try:
            route = build_route(directory)
            if route.slug in directories_by_slug:
                cause = f"slug {route.slug!r} is also used by {directories_by_slug[route.slug]}"
                raise RouteFileError(FACTS_FILE_NAME, cause)
        except RouteFileError as error:
            click.echo(f"{directory}: {error}", err=True)
            error_count += 1
        else:
            directories_by_slug[route.slug] = directory
            yield route
    if error_count:
        raise click.ClickException(f"invalid route directories: {error_count}")


def _find_route_directories(directories: tuple[Path, ...]) -> Iterator[Path]:
    for directory in directories:
        subdirectories = sorted(directory.glob("[!.]*/"))
        if subdirectories and not (directory / FACTS_FILE_NAME).exists():
            yield from subdirectories
        else:
            yield directory


def _print_report(route: BuiltRoute, status: str) -> None:
    detail = route.detail
    click.echo(
        f"{detail.name}: {status} ({'outline' if detail.line_tolerance_m else 'track'}, "
        f"{detail.distance_km:.1f} km, +{detail.ascent_m} m, -{detail.descent_m} m, "
        f"stages: {detail.days}, POIs: {len(detail.pois)})"
    )
    for message in route.messages:
        click.echo(f"  {message}")
