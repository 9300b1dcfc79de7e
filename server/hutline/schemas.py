"""The base model and the field types that every package's wire format shares."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# Near datetime.min and datetime.max, a time zone conversion overflows.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


def remove_titles(schema: dict[str, Any]) -> None:
    """Remove generated titles, which would repeat each name as a TypeScript comment."""
    for subschema in (schema, *schema["properties"].values()):
        subschema.pop("title", None)


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        json_schema_extra=remove_titles,
    )


def reject_nul(text: str) -> str:
    """PostgreSQL's text type cannot store U+0000."""
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(
            f"year must be within [{MIN_TIMESTAMP.year}, {MAX_TIMESTAMP.year}) in UTC, "
            f"got {value.isoformat()}"
        )
    return value.astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's toISOString, so that timestamps compare as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


WithoutNul = AfterValidator(reject_nul)

Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
