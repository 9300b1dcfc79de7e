from pathlib import Path

from apiflask import APIFlask
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate

from hutline.api import create_api
from hutline.catalog.commands import catalog_cli
from hutline.config import Settings
from hutline.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_REQUEST_BYTES = 8 * 1024 * 1024


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or Settings()
    app = create_api()
    app.config.update(
        settings.model_dump(),
        SQLALCHEMY_DATABASE_URI=settings.DATABASE_URL,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    if settings.CORS_ORIGINS:
        CORS(app, origins=settings.CORS_ORIGINS)
    app.cli.add_command(catalog_cli)
    return app
