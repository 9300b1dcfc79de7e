import hmac
import secrets
import string
from datetime import UTC, datetime, timedelta

from flask import current_app
from sqlalchemy import delete

from hutline.accounts.errors import InvalidResetCodeError
from hutline.accounts.models import DeviceSessionRow, ResetCodeRow, UserRow
from hutline.accounts.passwords import hash_password
from hutline.accounts.schemas import RESET_CODE_LENGTH, TokenResponse
from hutline.accounts.sessions import create_session
from hutline.accounts.users import lock_user
from hutline.database import db

RESET_CODE_LIFETIME_MIN = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def create_reset_code(email: str) -> str | None:
    """Replace the user's reset code. Return None if no user has this email."""
    user = lock_user(email)
    if user is None:
        return None
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    db.session.merge(
        ResetCodeRow(
            user_id=user.id,
            code_hash=hash_reset_code(user, code),
            expires_at=datetime.now(UTC) + timedelta(minutes=RESET_CODE_LIFETIME_MIN),
            failed_attempt_count=0,
        )
    )
    db.session.commit()
    return code


def replace_password(email: str, code: str, new_password: str) -> TokenResponse:
    """Set the password, revoke every session and create a new one, in one transaction."""
    user = lock_user(email)
    if user is None:
        raise InvalidResetCodeError
    consume_reset_code(user, code)
    user.password_hash = hash_password(new_password)
    db.session.execute(delete(DeviceSessionRow).where(DeviceSessionRow.user_id == user.id))
    return create_session(user)


def consume_reset_code(user: UserRow, code: str) -> None:
    row = db.session.get(ResetCodeRow, user.id)
    if (
        row is None
        or row.expires_at <= datetime.now(UTC)
        or row.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise InvalidResetCodeError
    if not hmac.compare_digest(row.code_hash, hash_reset_code(user, code)):
        row.failed_attempt_count += 1
        db.session.commit()
        raise InvalidResetCodeError
    db.session.delete(row)


def hash_reset_code(user: UserRow, code: str) -> str:
    """The hash is keyed because a plain hash of eight digits is reversed in seconds."""
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), f"{user.id}:{code}".encode(), "sha256").hexdigest()
