"""Resolves a bearer token to its user. The token's subject is a session id."""

from collections.abc import Callable
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from flask import Flask, Response
from flask_jwt_extended import JWTManager, decode_token, get_current_user, jwt_required
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError
from sqlalchemy import bindparam, func, select

from hutline.accounts.errors import InvalidTokenError
from hutline.accounts.models import DeviceSessionRow, UserRow
from hutline.database import open_autocommit_connection
from hutline.errors import render_error

# The server that checks a token may have an earlier clock than the one that issued it.
CLOCK_SKEW_SEC = 60

View = TypeVar("View", bound=Callable[..., object])


class Principal(NamedTuple):
    """The authenticated user, as of the start of the request."""

    session_id: UUID
    user_id: UUID
    email: str
    is_editor: bool
    sync_epoch: UUID
    sync_revision: int


PRINCIPAL_QUERY = (
    select(
        DeviceSessionRow.id.label("session_id"),
        DeviceSessionRow.user_id,
        UserRow.email,
        UserRow.is_editor,
        UserRow.sync_epoch,
        UserRow.sync_revision,
    )
    .join(UserRow)
    .where(DeviceSessionRow.id == bindparam("session_id"), DeviceSessionRow.expires_at > func.now())
)


def find_principal(claims: dict[str, Any]) -> Principal | None:
    # Not db.session, which would hold its connection through a slow upload or tile fetch.
    with open_autocommit_connection() as connection:
        row = connection.execute(PRINCIPAL_QUERY, {"session_id": claims["sub"]}).first()
    return Principal(**row._asdict()) if row else None


def authenticate_token(token: str) -> Principal | None:
    try:
        return find_principal(decode_token(token))
    except (JWTExtendedException, PyJWTError):
        return None


def require_token(view: View) -> View:
    """`jwt_required`, keeping the view's type."""
    protected_view: View = jwt_required()(view)
    return protected_view


def get_principal() -> Principal:
    """Return the principal of a request that passed `require_token`."""
    principal: Principal = get_current_user()
    return principal


def render_token_error(*_details: object) -> Response:
    return render_error(InvalidTokenError())


def init_authentication(app: Flask, secret_key: str) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.from_secret(secret_key, "HS256"),
        JWT_DECODE_LEEWAY=CLOCK_SKEW_SEC,
        # Bearer tokens need neither claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
    )
    jwt_manager = JWTManager(app)
    jwt_manager.user_lookup_loader(lambda _header, claims: find_principal(claims))
    jwt_manager.unauthorized_loader(render_token_error)
    jwt_manager.invalid_token_loader(render_token_error)
    jwt_manager.expired_token_loader(render_token_error)
    jwt_manager.user_lookup_error_loader(render_token_error)
