"""Reads points.csv."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from itertools import islice, product
from pathlib import Path
from typing import Annotated, NamedTuple

from pydantic import BaseModel, BeforeValidator, Field, ValidationError, field_validator

from hutline.catalog.errors import RouteFileError, format_validation_error
from hutline.catalog.readers.cells import normalize_coordinate, normalize_number, parse_months
from hutline.catalog.readers.files import read_file_text
from hutline.catalog.schemas import Altitude, Latitude, Longitude, Name, Note, PoiType

POINTS_FILE_NAME = "points.csv"
MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 20
MAX_COLUMN_COUNT = 200
DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("name", "type", "lat", "lon")
UNIT_BY_COLUMN = {"alt_m": "m", "km": "km"}
EMPTY_VALUES = {"", "-", "n/a"}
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
    alt_m: Altitude | None = None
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


class Record(NamedTuple):
    row_number: int
    cells: list[str]


def read_point_rows(path: Path, messages: list[str]) -> list[PointRow]:
    """Return the rows of `path`, and append a note on each ignored column to `messages`."""
    header, records = _find_header(unicodedata.normalize("NFC", read_file_text(path)))
    columns = [_normalize_column_name(cell) for cell in header.cells]
    _check_unique_columns(columns, header.row_number)

    # Tables that were pasted together repeat their header.
    data_records = (record for record in records if record.cells != header.cells)
    rows = [_parse_row(columns, *record) for record in islice(data_records, MAX_ROW_COUNT + 1)]
    if len(rows) > MAX_ROW_COUNT:
        raise RouteFileError(POINTS_FILE_NAME, f"the file has more than {MAX_ROW_COUNT} rows")
    messages.extend(
        f"{POINTS_FILE_NAME}: ignored the unknown column {column!r}"
        for column in columns
        if column and column not in KNOWN_COLUMNS
    )
    return rows


def _find_header(text: str) -> tuple[Record, Iterator[Record]]:
    """Return the header, which also determines the delimiter, and the records below it."""
    missing_columns = list(REQUIRED_COLUMNS)
    first_lines = text.splitlines()[:MAX_HEADER_ROW_NUMBER]
    for line, delimiter in product(first_lines, DELIMITERS):
        missing_in_line = _find_missing_columns(line.split(delimiter))
        if missing_in_line:
            missing_columns = min(missing_columns, missing_in_line, key=len)
            continue
        records = _iterate_records(text, delimiter)
        for record in records:
            if not _find_missing_columns(record.cells):
                return record, records
    raise RouteFileError(POINTS_FILE_NAME, f"the header row lacks {', '.join(missing_columns)}")


def _find_missing_columns(cells: list[str]) -> list[str]:
    columns = {_normalize_column_name(cell) for cell in cells[:MAX_COLUMN_COUNT]}
    return [column for column in REQUIRED_COLUMNS if column not in columns]


def _iterate_records(text: str, delimiter: str) -> Iterator[Record]:
    """Yield each non-empty record with its row number in a spreadsheet."""
    lines = io.StringIO(text, newline=None)
    # Without `strict`, an unclosed quote would silently absorb the rows below it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, 1):
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield Record(row_number, cells)
    except csv.Error as error:
        cause = f"invalid CSV ({error}); check the quotation marks"
        raise RouteFileError(POINTS_FILE_NAME, cause, row_number + 1) from error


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
        if cell.lower() not in EMPTY_VALUES and column in KNOWN_COLUMNS
    }
    # A coordinate has no thousands separator, so it settles what "1,234" means in this row.
    decimal_separator = "," if "," in values.get("lat", "") + values.get("lon", "") else "."
    for column in values.keys() & UNIT_BY_COLUMN.keys():
        values[column] = normalize_number(values[column], decimal_separator, UNIT_BY_COLUMN[column])
    for column in values.keys() & {"lat", "lon"}:
        values[column] = normalize_coordinate(values[column])

    try:
        return PointRow.model_validate({**values, "row_number": row_number})
    except ValidationError as error:
        cause = format_validation_error(error)
        raise RouteFileError(POINTS_FILE_NAME, cause, row_number) from error
