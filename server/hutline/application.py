import json
from functools import partial
from pathlib import Path

import sqlalchemy.exc
from apiflask import APIFlask
from celery.exceptions import OperationalError as BrokerError
from flask import Response
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from hutline.accounts.authentication import init_authentication
from hutline.accounts.commands import accounts_cli
from hutline.accounts.rate_limits import limiter
from hutline.api import create_api
from hutline.catalog.commands import catalog_cli
from hutline.config import Settings
from hutline.database import db
from hutline.errors import render_outage
from hutline.mail import mail
from hutline.notices import init_socketio
from hutline.sync.commands import sync_cli
from hutline.task_queue import init_celery
from hutline.tiles.extension import init_tile_source

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_REQUEST_BYTES = 8_000_000
MAX_CONNECTION_AGE_SEC = 180
CORS_MAX_AGE_SEC = 7200
RATE_LIMIT_TIMEOUT_SEC = 1


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or Settings()
    app = create_api()
    app.config.update(
        settings.model_dump(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        # On coordinates, gzip's default level takes twice as long to save a tenth more.
        COMPRESS_LEVEL=3,
        SQLALCHEMY_DATABASE_URI=settings.DATABASE_URL,
        SQLALCHEMY_ENGINE_OPTIONS={
            # Keeps addresses and tracks out of logged database errors.
            "hide_parameters": True,
            # No spaces, because a route's geometry is served as it is stored.
            "json_serializer": partial(json.dumps, separators=(",", ":")),
            # Replaces connections that a firewall may have dropped, without a ping per request.
            "pool_recycle": MAX_CONNECTION_AGE_SEC,
        },
        RATELIMIT_STORAGE_URI=settings.REDIS_URL or "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_timeout": RATE_LIMIT_TIMEOUT_SEC,
            "socket_connect_timeout": RATE_LIMIT_TIMEOUT_SEC,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_authentication(app, settings.SECRET_KEY)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app, settings.REDIS_URL)
    init_socketio(app, settings.REDIS_URL)
    init_tile_source(app, settings)
    configure_http(app, settings)

    for command_group in (accounts_cli, catalog_cli, sync_cli):
        app.cli.add_command(command_group)
    return app


def configure_http(app: APIFlask, settings: Settings) -> None:
    Compress(app)
    app.after_request(disable_caching_by_default)
    for error_type in (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, BrokerError):
        app.register_error_handler(error_type, render_outage)
    if settings.CORS_ORIGINS:
        CORS(
            app,
            origins=settings.CORS_ORIGINS,
            max_age=CORS_MAX_AGE_SEC,
            expose_headers=["Retry-After"],
        )
    if proxy_count := settings.TRUSTED_PROXY_COUNT:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]


def disable_caching_by_default(response: Response) -> Response:
    """Keep tokens and records out of a phone's HTTP cache, which outlives a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
