from apiflask import APIFlask

from hutline import health
from hutline.accounts import views as account_views
from hutline.catalog import views as catalog_views
from hutline.editor import views as editor_views
from hutline.errors import render_error
from hutline.json_provider import ApiJsonProvider
from hutline.openapi import process_document
from hutline.sync import views as sync_views
from hutline.tiles import views as tile_views


def create_api() -> APIFlask:
    """Create the routes alone: enough for `flask spec`, with no settings and no database."""
    app = APIFlask("hutline", title="Hutline API", version="1.0.0", docs_path=None)
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    app.json = ApiJsonProvider(app)
    app.error_processor(render_error)
    app.spec_processor(process_document)

    app.register_blueprint(health.blueprint)
    app.register_blueprint(account_views.blueprint)
    app.register_blueprint(catalog_views.blueprint)
    app.register_blueprint(editor_views.blueprint)
    app.register_blueprint(sync_views.blueprint)
    app.register_blueprint(tile_views.blueprint)
    return app
