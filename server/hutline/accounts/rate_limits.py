"""The rate limiter and its keys. The default key is the client's IP address."""

import hashlib
import math
import time
from collections.abc import Callable
from contextlib import suppress
from functools import wraps
from typing import ParamSpec, TypeVar

from apiflask import abort
from flask import current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import RateLimitItemPerHour
from pydantic import ValidationError
from redis import RedisError

from hutline.accounts.authentication import get_principal
from hutline.accounts.schemas import Email
from hutline.schemas import ApiModel

P = ParamSpec("P")
R = TypeVar("R")

limiter = Limiter(get_remote_address)


@limiter.request_filter
def is_request_exempt() -> bool:
    """Only account endpoints use `limiter.limit`, so the others skip the lookup."""
    return request.blueprint != "accounts"


class EmailBody(ApiModel):
    email: Email


def get_email_key() -> str:
    """Key by the normalised email in the body, whether or not it has an account."""
    try:
        body = EmailBody.model_validate(request.get_json(force=True, silent=True))
    except ValidationError:
        return get_remote_address()
    return hashlib.sha256(body.email.encode()).hexdigest()


def get_user_key() -> str:
    return str(get_principal().user_id)


def enforce_hourly_limit(max_request_count: int) -> None:
    """Count the request for its account and endpoint, unless Redis is unavailable."""
    if not limiter.enabled:
        return
    limit = RateLimitItemPerHour(max_request_count)
    key = f"{get_user_key()}/{request.endpoint}"
    with suppress(RedisError):
        if limiter.limiter.hit(limit, key):
            return
        reset_time = limiter.limiter.get_window_stats(limit, key).reset_time
        retry_after_sec = max(1, math.ceil(reset_time - time.time()))
        abort(429, f"the account's limit is {limit}", headers={"Retry-After": str(retry_after_sec)})


def limit_per_account(setting_name: str) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """A cheaper `limiter.limit` for sync and tiles. The setting is a request count per hour."""

    def decorate_view(view: Callable[P, R]) -> Callable[P, R]:
        @wraps(view)
        def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
            enforce_hourly_limit(current_app.config[setting_name])
            return view(*args, **kwargs)

        return call_view

    return decorate_view
