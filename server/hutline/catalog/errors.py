from pydantic import ValidationError

MAX_QUOTED_VALUE_LENGTH = 60


class RouteFileError(Exception):
    """A route directory is invalid. The message names the file, the row and the cause."""

    def __init__(self, file_name: str, cause: str, row_number: int | None = None) -> None:
        super().__init__(file_name, cause, row_number)
        self.file_name = file_name
        self.cause = cause
        self.row_number = row_number

    def __str__(self) -> str:
        if self.row_number is None:
            return f"{self.file_name}: {self.cause}"
        return f"{self.file_name}, row {self.row_number}: {self.cause}"


class RouteNotFoundError(Exception):
    """No route has the given slug or id."""


def format_validation_error(error: ValidationError) -> str:
    """Return one line that names each invalid field, the cause and the value."""
    causes = []
    for detail in error.errors():
        field_name = ".".join(str(part) for part in detail["loc"])
        if detail["type"] == "missing":
            causes.append(f"{field_name} is required")
        elif detail["type"] == "extra_forbidden":
            causes.append(f"{field_name} is not a known key")
        else:
            message = detail["msg"].removeprefix("Value error, ")
            value = repr(detail["input"])[:MAX_QUOTED_VALUE_LENGTH]
            causes.append(f"{field_name}: {message}, got {value}")
    return "; ".join(causes)
