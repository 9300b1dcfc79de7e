import os

import flask_migrate
import pytest

from hutline import create_app
from hutline.accounts.passwords import crypt_context
from hutline.accounts.rate_limits import limiter
from hutline.config import Settings
from hutline.database import Base, db
from hutline.tiles.extension import init_tile_source
from tests.databases import derive_database_url, recreate_database
from tests.devices import Device, post_login, register_device
from tests.mail_sink import run_mail_sink


@pytest.fixture(scope="session")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def settings(mail_sink):
    """Settings for the test database and the mail sink, whatever the environment holds."""
    database_url = os.environ.get("TEST_DATABASE_URL") or derive_database_url("_test")
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name, raising=False)
        yield Settings(
            DATABASE_URL=database_url,
            SECRET_KEY="secret-key-used-only-by-the-test-suite",
            MAIL_SERVER="127.0.0.1",
            MAIL_PORT=mail_sink.port,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    # Most tests register an account, and the production cost would dominate their duration.
    crypt_context.update(argon2__memory_cost=64, argon2__rounds=1, argon2__parallelism=1)
    recreate_database(settings.DATABASE_URL)
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application, with every table empty and no rate limit used."""
    with migrated_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    limiter.reset()
    return migrated_app


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def connection(engine):
    """A connection outside every request's session."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli_runner(app):
    return app.test_cli_runner()


@pytest.fixture
def outbox(mail_sink):
    mail_sink.messages.clear()
    return mail_sink.messages


@pytest.fixture
def device(app):
    return register_device(app)


@pytest.fixture
def second_device(app, client, device):
    """Another device of the same account as `device`."""
    return Device(app, post_login(client).json["token"])


@pytest.fixture
def other_user_device(app):
    return register_device(app, "ben@example.com")


@pytest.fixture
def use_tile_source(app, settings):
    """Return a function that sets TILE_SOURCE until the test ends."""

    def set_tile_source(location, **overrides):
        init_tile_source(
            app, settings.model_copy(update={"TILE_SOURCE": str(location), **overrides})
        )

    yield set_tile_source
    init_tile_source(app, settings)
