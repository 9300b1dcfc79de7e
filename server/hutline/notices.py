"""Socket.IO notices. They carry no data: each tells a device to pull."""

from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room
from gevent import monkey

from hutline.accounts.authentication import authenticate_token
from hutline.accounts.sessions import list_session_ids

MAX_MESSAGE_BYTES = 4096

socketio = SocketIO()


def init_socketio(app: Flask, redis_url: str | None) -> None:
    socketio.init_app(
        app,
        message_queue=redis_url,
        # gunicorn's workers run on gevent; Celery, the CLI and the tests do not.
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        # Long polling would need sticky sessions.
        transports=["websocket"],  # type: ignore[call-arg]  # Missing from the stubs.
        # The handshake carries the token and no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )


@socketio.on("connect")
def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    principal = authenticate_token(token) if isinstance(token, str) else None
    if principal is None:
        return False
    # One room per session, not per user, so that revoking a session ends its notices.
    join_room(str(principal.session_id))
    return True


def notify_records_changed(user_id: UUID, origin_session_id: UUID) -> None:
    session_ids = list_session_ids(user_id)
    rooms = [str(session_id) for session_id in session_ids if session_id != origin_session_id]
    # An empty list of rooms would broadcast to every user.
    if rooms:
        socketio.emit("recordsChanged", to=rooms)  # type: ignore[arg-type]  # The stubs omit lists.


def notify_catalog_changed() -> None:
    socketio.emit("catalogChanged")
