"""Reads points.csv."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError, field_validator

from hutline.catalog.errors import RouteFileError, format_validation_error
from hutline.catalog.readers.cells import normalize_coordinate, normalize_number, parse_months
from hutline.catalog.readers.files import read_file_text
from hutline.catalog.schemas import Latitude, Longitude, Name, Note, PoiType

POINTS_FILE_NAME = "points.csv"
MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("name", "type", "lat", "lon")
COLUMN_ALIASES = {
    "latitude": "lat",
    "longitude": "lon",
    "lng": "lon",
    "altitude": "alt_m",
    "altitude_m": "alt_m",
    "elevation": "alt_m",
    "elevation_m": "alt_m",
}


class PointRow(BaseModel):
    row_number: int
    name: Name
    type: PoiType | None = Field(description="None for a waypoint.")
    lat: Latitude
    lon: Longitude
    alt_m: float | None = Field(default=None, ge=-500, le=9000)
    km: float | None = Field(default=None, ge=0, le=20_000)
    stage_end: bool = False
    open_months: Annotated[list[int], BeforeValidator(parse_months)] = []
    booking_note: Note | None = None
    former_name: Name | None = None

    @field_validator("type", mode="before")
    @classmethod
    def parse_type(cls, text: str) -> PoiType | None:
        if text.lower() == "waypoint":
            return None
        if text.lower() not in list(PoiType):
            raise ValueError(f"expected {', '.join(PoiType)} or waypoint")
        return PoiType(text.lower())

    @field_validator("stage_end", mode="before")
    @classmethod
    def parse_check_mark(cls, text: str) -> str:
        return "yes" if text.lower() == "x" else text


KNOWN_COLUMNS = PointRow.model_fields.keys() - {"row_number"}


def read_point_rows(path: Path, messages: list[str]) -> list[PointRow]:
    """Return the rows of `path`, and append a note on each ignored column to `messages`."""
    text = unicodedata.normalize("NFC", read_file_text(path))
    try:
        columns, records = _find_header(text)
        rows = [_parse_row(columns, *record) for record in islice(records, MAX_ROW_COUNT + 1)]
    except csv.Error as error:
        raise RouteFileError(POINTS_FILE_NAME, f"invalid CSV: {error}") from error
    if len(rows) > MAX_ROW_COUNT:
        raise RouteFileError(POINTS_FILE_NAME, f"the file has more than {MAX_ROW_COUNT} rows")
    messages.extend(
        f"{POINTS_FILE_NAME}: ignored the unknown column {column!r}"
        for column in columns
        if column and column not in KNOWN_COLUMNS
    )
    return rows


def _find_header(text: str) -> tuple[list[str], Iterator[tuple[int, list[str]]]]:
    """Return the header's column names and an iterator over the records below it."""
    missing_columns = list(REQUIRED_COLUMNS)
    for delimiter in DELIMITERS:
        records = _iterate_records(text, delimiter)
        for row_number, cells in islice(records, MAX_HEADER_ROW_NUMBER):
            columns = [_normalize_column_name(cell) for cell in cells]
            missing_in_row = [column for column in REQUIRED_COLUMNS if column not in columns]
            if not missing_in_row:
                _check_unique_columns(columns, row_number)
                return columns, (record for record in records if record[1] != cells)
            missing_columns = min(missing_columns, missing_in_row, key=len)
    raise RouteFileError(POINTS_FILE_NAME, f"the header row lacks {', '.join(missing_columns)}")


def _iterate_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty record with its row number in a spreadsheet."""
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    for row_number, raw_cells in enumerate(reader, 1):
        cells = [cell.strip() for cell in raw_cells]
        if any(cells):
            yield row_number, cells


def _normalize_column_name(cell: str) -> str:
    column = "_".join(re.findall(r"[^\W_]+", cell.lower()))
    return COLUMN_ALIASES.get(column, column)


def _check_unique_columns(columns: list[str], row_number: int) -> None:
    for column in sorted(KNOWN_COLUMNS):
        if columns.count(column) > 1:
            raise RouteFileError(POINTS_FILE_NAME, f"the column {column} is repeated", row_number)


def _parse_row(columns: list[str], row_number: int, cells: list[str]) -> PointRow:
    if any(cells[len(columns) :]):
        cause = f"{len(cells)} cells for {len(columns)} columns; quote text that has a delimiter"
        raise RouteFileError(POINTS_FILE_NAME, cause, row_number)

    values = {
        column: cell
        for column, cell in zip(columns, cells, strict=False)
        if cell and column in KNOWN_COLUMNS
    }
    # A coordinate has no thousands separator, so it settles what "1,234" means in this row.
    decimal_separator = "," if "," in values.get("lat", "") + values.get("lon", "") else "."
    for column in values.keys() & {"alt_m", "km"}:
        values[column] = normalize_number(values[column], decimal_separator)
    for column in values.keys() & {"lat", "lon"}:
        values[column] = normalize_coordinate(values[column])

    try:
        return PointRow.model_validate({**values, "row_number": row_number})
    except ValidationError as error:
        cause = format_validation_error(error)
        raise RouteFileError(POINTS_FILE_NAME, cause, row_number) from error
