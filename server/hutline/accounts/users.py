"""Creates, authenticates and deletes users. Every `email` is already normalised."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hutline.accounts.errors import EmailTakenError, WrongPasswordError
from hutline.accounts.models import UserRow
from hutline.accounts.passwords import hash_password, verify_password
from hutline.database import db, open_autocommit_connection


def create_user(email: str, password: str) -> UserRow:
    user = db.session.scalar(
        insert(UserRow)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[UserRow.email])
        .returning(UserRow)
    )
    if user is None:
        raise EmailTakenError
    db.session.commit()
    return user


def lock_user(email: str) -> UserRow | None:
    """Lock the user's row until the transaction ends."""
    return db.session.scalar(select(UserRow).where(UserRow.email == email).with_for_update())


def lock_user_by_credentials(email: str, password: str) -> UserRow | None:
    # Verification is slow, so it holds neither the lock nor a connection.
    with open_autocommit_connection() as connection:
        password_hash = connection.scalar(
            select(UserRow.password_hash).where(UserRow.email == email)
        )
    if not verify_password(password, password_hash):
        return None
    user = lock_user(email)
    # A password reset may have committed in the meantime.
    return user if user and user.password_hash == password_hash else None


def delete_user(email: str, password: str) -> None:
    user = lock_user_by_credentials(email, password)
    if user is None:
        raise WrongPasswordError
    db.session.delete(user)
    db.session.commit()
