from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from hutline.database import Base


def test_migrations_produce_the_tables_of_the_models(connection):
    assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
