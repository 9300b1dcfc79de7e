from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Session, registry

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def open_autocommit_connection() -> Connection:
    """Open a connection for a single query, which then needs no BEGIN or ROLLBACK."""
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


@contextmanager
def open_snapshot() -> Iterator[Session]:
    """Open a session whose queries all see the same committed state."""
    with Session(db.engine) as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session
