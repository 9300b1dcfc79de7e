"""Disposable databases for the tests and the benchmarks."""

import os

from sqlalchemy import NullPool, create_engine, make_url, text

from hutline.config import normalize_database_url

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
