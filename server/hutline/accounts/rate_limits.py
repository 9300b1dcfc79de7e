"""The rate limiter and its keys. The default key is the client's IP address."""

import hashlib

from flask import request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from hutline.accounts.authentication import get_principal
from hutline.accounts.schemas import Email
from hutline.schemas import ApiModel

limiter = Limiter(get_remote_address)


@limiter.request_filter
def is_request_exempt() -> bool:
    """Only account endpoints have limits, so tiles and polls skip the lookup."""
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
