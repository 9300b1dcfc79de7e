"""Parses the cell values of points.csv as people type them."""

import re

MONTH_NAMES = (
    "january", "february", "march", "april", "may", "june",
    "july", "august", "september", "october", "november", "december",
)  # fmt: skip
ALL_YEAR_VALUES = {"all", "all year", "year-round"}
MIN_MONTH_NAME_LENGTH = 3


def normalize_number(text: str, decimal_separator: str, unit: str) -> str:
    """Return `text` with a decimal point, and without `unit` and thousands separators."""
    text = text.removesuffix(unit).strip().replace("\N{MINUS SIGN}", "-")
    text = re.sub(r"(?<=\d)[\s'\u2019](?=\d{3}\b)", "", text)
    thousands_separator = "." if decimal_separator == "," else ","
    grouped_pattern = rf"-?[1-9]\d?[{thousands_separator}]\d{{3}}([{decimal_separator}]\d+)?"
    if re.fullmatch(grouped_pattern, text):
        text = text.replace(thousands_separator, "")
    return text.replace(",", ".")


def normalize_coordinate(text: str) -> str:
    return text.replace("\N{MINUS SIGN}", "-").replace(",", ".").removesuffix("°")


def parse_months(text: str) -> list[int]:
    """Parse months and month ranges, such as "Mar-Apr, Jul" or "11-3"."""
    text = re.sub(r"\s*(?:[-\u2013\u2014]|\bto\b)\s*", "-", text.lower())
    if text in ALL_YEAR_VALUES:
        return list(range(1, 13))

    months: set[int] = set()
    for month_range in re.findall(r"[^\s,;]+", text):
        bounds = month_range.split("-")
        if "/" in month_range or len(bounds) > 2 or bounds[0].isdigit() != bounds[-1].isdigit():
            raise ValueError("expected months such as Jun-Sep, not a date")
        first_month, last_month = _parse_month(bounds[0]), _parse_month(bounds[-1])
        month_count = (last_month - first_month) % 12 + 1
        months.update((first_month - 1 + offset) % 12 + 1 for offset in range(month_count))
    return sorted(months)


def _parse_month(text: str) -> int:
    text = text.removesuffix(".")
    for month, month_name in enumerate(MONTH_NAMES, 1):
        is_name = len(text) >= MIN_MONTH_NAME_LENGTH and month_name.startswith(text)
        if is_name or text.lstrip("0") == str(month):
            return month
    raise ValueError("expected English month names or numbers from 1 to 12")
