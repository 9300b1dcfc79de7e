"""Creates, renews and revokes device sessions and their tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, func, select, update

from hutline.accounts.authentication import Principal
from hutline.accounts.errors import InvalidCredentialsError, InvalidTokenError
from hutline.accounts.models import DeviceSessionRow, UserRow
from hutline.accounts.schemas import TokenResponse
from hutline.accounts.users import lock_user_by_credentials
from hutline.database import db, open_autocommit_connection

TOKEN_LIFETIME = timedelta(days=90)


def create_session(user: UserRow) -> TokenResponse:
    """Commit a new session together with the caller's pending changes."""
    session_id = uuid4()
    response = issue_token(user.id, user.email, session_id)
    db.session.add(DeviceSessionRow(id=session_id, user_id=user.id, expires_at=response.expires_at))
    db.session.commit()
    return response


def create_session_from_credentials(email: str, password: str) -> TokenResponse:
    user = lock_user_by_credentials(email, password)
    if user is None:
        raise InvalidCredentialsError
    return create_session(user)


def renew_session(principal: Principal) -> TokenResponse:
    """Earlier tokens stay valid until they expire, so a lost response signs nobody out."""
    response = issue_token(principal.user_id, principal.email, principal.session_id)
    renewed_id = db.session.scalar(
        update(DeviceSessionRow)
        .where(DeviceSessionRow.id == principal.session_id)
        .values(expires_at=response.expires_at)
        .returning(DeviceSessionRow.id)
    )
    if renewed_id is None:
        raise InvalidTokenError
    db.session.commit()
    return response


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSessionRow).where(DeviceSessionRow.id == session_id))
    db.session.commit()


def list_session_ids(user_id: UUID) -> list[UUID]:
    query = select(DeviceSessionRow.id).where(
        DeviceSessionRow.user_id == user_id, DeviceSessionRow.expires_at > func.now()
    )
    # Not db.session, which would hold its connection while a notice waits for Redis.
    with open_autocommit_connection() as connection:
        return list(connection.scalars(query))


def issue_token(user_id: UUID, email: str, session_id: UUID) -> TokenResponse:
    token = create_access_token(str(session_id), expires_delta=TOKEN_LIFETIME)
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    return TokenResponse(token=token, expires_at=expires_at, user_id=user_id, email=email)
