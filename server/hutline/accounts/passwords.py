"""Argon2id hashes, computed in gevent's thread pool so that they block no other request."""

import unicodedata

from gevent import get_hub
from passlib.context import CryptContext

# RFC 9106's second recommended cost: 64 MiB and three passes.
crypt_context = CryptContext(
    schemes=["argon2"], argon2__type="ID", argon2__memory_cost=65_536, argon2__rounds=3
)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return get_hub().threadpool.apply(crypt_context.hash, (normalize_password(password),))


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails as slowly as a wrong password, hiding who has an account."""
    return get_hub().threadpool.apply(
        crypt_context.verify, (normalize_password(password), password_hash)
    )
