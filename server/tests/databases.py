"""Disposable databases for the tests and the benchmarks."""

import os
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, event, make_url, text

from hutline.config import normalize_database_url
from hutline.database import Base

DEFAULT_DATABASE_URL = "postgresql:///hutline"


def derive_database_url(suffix):
    """Return DATABASE_URL with `suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def recreate_database(database_url):
    url = make_url(normalize_database_url(database_url))
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    name = engine.dialect.identifier_preparer.quote(url.database)
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def list_non_empty_tables(connection):
    tables = Base.metadata.tables
    return sorted(
        name for name, table in tables.items() if connection.execute(table.select()).first()
    )


@contextmanager
def record_statements(engine):
    """Collect every statement that PostgreSQL runs, counting an executemany once per row."""
    statements = []

    def append_statement(_connection, _cursor, statement, parameters, _context, is_executemany):
        statements.extend([statement] * (len(parameters) if is_executemany else 1))

    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
