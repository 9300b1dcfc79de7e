"""Adjusts APIFlask's OpenAPI document for the TypeScript generator."""

import json
import re
from typing import Any

from hutline.errors import ErrorResponse

JsonObject = dict[str, Any]

REFERENCE_PREFIX = "#/components/schemas/"


def replace_references(document: JsonObject, name_pattern: str, replacement: str) -> JsonObject:
    text = re.sub(
        REFERENCE_PREFIX + name_pattern, REFERENCE_PREFIX + replacement, json.dumps(document)
    )
    return dict(json.loads(text))


def replace_error_schemas(document: JsonObject) -> JsonObject:
    """APIFlask's settings for its two error schemas do not accept a pydantic model."""
    schemas = document["components"]["schemas"]
    del schemas["HTTPError"], schemas["ValidationError"]
    error_schema = ErrorResponse.model_json_schema(ref_template=REFERENCE_PREFIX + "{model}")
    schemas.update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    return replace_references(document, "(HTTPError|ValidationError)", "ErrorResponse")


def flatten_schema_names(document: JsonObject) -> JsonObject:
    """APIFlask registers a nested model once per root model, as `Root.Nested`."""
    schemas: JsonObject = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        flat_schema = replace_references(schema, r"\w+\.", "")
        if schemas.setdefault(name, flat_schema) != flat_schema:
            raise ValueError(f"two different schemas are named {name}")
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return replace_references(document, r"\w+\.", "")


def require_request_bodies(document: JsonObject) -> None:
    for operations in document["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True


def process_document(document: Any) -> JsonObject:
    require_request_bodies(document)
    return flatten_schema_names(replace_error_schemas(document))
