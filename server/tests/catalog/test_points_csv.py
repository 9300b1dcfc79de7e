import unicodedata

import pytest

from hutline.catalog.errors import RouteFileError
from hutline.catalog.readers.cells import parse_months
from hutline.catalog.readers.points_csv import read_point_rows

HEADER = "name,type,lat,lon,alt_m,km,stage_end,open_months"
ROW = "La Flégère,hut,45.961,-6.887,1877,17.5,yes,Jun-Sep"
CSV = f"{HEADER}\n{ROW}\n"
EUROPEAN_CSV = CSV.replace(",", ";").replace(".", ",")
EXPECTED_VALUES = {
    "name": "La Flégère",
    "type": "hut",
    "lat": 45.961,
    "lon": -6.887,
    "alt_m": 1877,
    "km": 17.5,
    "stage_end": True,
    "open_months": [6, 7, 8, 9],
}
DIALECTS = {
    "clean": CSV,
    "byte order mark": f"\ufeff{CSV}",
    "CRLF": CSV.replace("\n", "\r\n"),
    "CR": CSV.replace("\n", "\r"),
    "tabs": CSV.replace(",", "\t"),
    "semicolons and decimal commas": EUROPEAN_CSV,
    "separator hint": f"sep=;\n{EUROPEAN_CSV}",
    "title and empty rows": f"Huts, 2027\n,,,\n{HEADER}\n\n{ROW}\n,,,,,,,\n",
    "repeated header": f"{CSV}{HEADER}\n",
    "trailing empty columns": CSV.replace("\n", ",,\n"),
    "padded cells": CSV.replace(",", " , "),
    "quoted cells": '"' + CSV.strip().replace(",", '","').replace("\n", '"\n"') + '"',
    "reversed columns": "\n".join(",".join(line.split(",")[::-1]) for line in (HEADER, ROW)),
    "typed header": f"Name,TYPE,Latitude,Longitude,Altitude (m),Km,Stage end,Open months\n{ROW}",
    "capitalised values": CSV.replace("hut", "Hut").replace("yes", "TRUE"),
    "check mark": CSV.replace("yes", "x"),
    "thousands comma": CSV.replace("1877", '"1,877"'),
    "thousands point": EUROPEAN_CSV.replace("1877", "1.877"),
    "thousands space": CSV.replace("1877", "1\u202f877"),
    "units": CSV.replace("1877", "1877 m").replace("17.5", "17.5km"),
    "minus sign": CSV.replace("-6", "\u22126"),
    "no-break space": CSV.replace("La ", "La\u00a0"),
    "decomposed accents": unicodedata.normalize("NFD", CSV),
}


def read_content(tmp_path, content, encoding="utf-8"):
    path = tmp_path / "points.csv"
    path.write_bytes(content.encode(encoding))
    messages = []
    return read_point_rows(path, messages), messages


@pytest.mark.parametrize("dialect", DIALECTS)
def test_reads_a_dialect_like_the_clean_file(tmp_path, dialect):
    [row], _ = read_content(tmp_path, DIALECTS[dialect])

    assert row.model_dump(include=set(EXPECTED_VALUES)) == EXPECTED_VALUES


@pytest.mark.parametrize("cell", ["", "-", "N/A"])
def test_reads_an_empty_altitude_as_unknown(tmp_path, cell):
    [row], _ = read_content(tmp_path, CSV.replace("1877", cell))

    assert row.alt_m is None


def test_reports_an_unknown_column(tmp_path):
    _, messages = read_content(tmp_path, CSV.replace("stage_end", "stage_edn"))

    assert messages == ["points.csv: ignored the unknown column 'stage_edn'"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (f"Title\n\n{CSV.replace('45.961', '95')}", "row 4: lat: .* 90, got '95'"),
        (CSV.replace("45.961", ""), "row 2: lat is required"),
        (CSV.replace("hut", "hotel"), "row 2: type: expected hut, .* got 'hotel'"),
        (CSV.replace("1877", "6158 ft"), "row 2: alt_m: .* got '6158 ft'"),
        (CSV.replace("Jun-Sep", "06-Sep"), "row 2: open_months: .* not a date"),
        (CSV.replace("La ", "La, "), "row 2: 9 cells for 8 columns"),
        (f'{CSV}"{ROW}\n{ROW}', "row 3: .* check the quotation marks"),
        (CSV.replace("km", "lat"), "row 1: the column lat is repeated"),
        (CSV.replace("lon", "x"), "the header row lacks lon"),
        (CSV + f"{ROW}\n" * 5000, "more than 5000 rows"),
    ],
    ids=lambda value: value[:20],
)
def test_names_the_row_and_cause_of_an_error(tmp_path, content, expected_message):
    with pytest.raises(RouteFileError, match=rf"^points\.csv.*{expected_message}"):
        read_content(tmp_path, content)


def test_names_the_line_that_is_not_utf_8(tmp_path):
    with pytest.raises(RouteFileError, match="line 2 is not UTF-8"):
        read_content(tmp_path, CSV, encoding="cp1252")


@pytest.mark.parametrize(
    ("text", "expected_months"),
    [
        ("June to Sept.", [6, 7, 8, 9]),
        ("6 \u2013 9", [6, 7, 8, 9]),
        ("Nov-Feb", [1, 2, 11, 12]),
        ("Mar-Apr, Jul", [3, 4, 7]),
        ("08;7 10", [7, 8, 10]),
        ("All year", list(range(1, 13))),
    ],
)
def test_parses_months(text, expected_months):
    assert parse_months(text) == expected_months


@pytest.mark.parametrize("text", ["13", "0", "ju", "Jun-", "2027-06-09", "6/9/2027", "46182"])
def test_rejects_invalid_months(text):
    with pytest.raises(ValueError, match="expected"):
        parse_months(text)
