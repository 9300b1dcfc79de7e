import os

import flask_migrate
import pytest

from hutline import create_app
from hutline.config import Settings
from hutline.database import Base, db
from tests.databases import derive_database_url, recreate_database


@pytest.fixture(scope="session")
def settings():
    """Default settings on the test database, whatever the environment holds."""
    database_url = os.environ.get("TEST_DATABASE_URL") or derive_database_url("_test")
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name, raising=False)
        yield Settings(
            DATABASE_URL=database_url,
            SECRET_KEY="secret-key-used-only-by-the-test-suite",
            RATELIMIT_ENABLED=False,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    recreate_database(settings.DATABASE_URL)
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application, with every table empty."""
    with migrated_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    return migrated_app


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli_runner(app):
    return app.test_cli_runner()
