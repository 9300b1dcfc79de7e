"""Statements whose text and parameter count do not depend on the size of a batch."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Text,
    any_,
    bindparam,
    cast,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from hutline.database import Base


def matches_any(
    attribute: InstrumentedAttribute[Any], values: Iterable[str]
) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter."""
    return attribute == any_(literal(list(values), ARRAY(attribute.type)))


def upsert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert or replace `rows` in one statement. An executemany would run one per row."""
    if rows:
        session.connection().execute(build_upsert(model), {"rows": to_json(rows).decode()})


@cache
def build_upsert(model: type[Base]) -> Insert:
    columns = model.__table__.columns
    recordset = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(source.name, source.type) for source in columns))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(columns.keys(), select(recordset))
    return statement.on_conflict_do_update(
        index_elements=[source for source in columns if source.primary_key],
        set_={
            source.name: statement.excluded[source.name]
            for source in columns
            if not source.primary_key
        },
    )
