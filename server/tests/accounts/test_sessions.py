from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from hutline.accounts.models import DeviceSessionRow
from tests.devices import Device


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims, secret_key):
    return jwt.encode(claims, jwt.Key.from_secret(secret_key, "HS256"))


def renew_device(app, device):
    return Device(app, device.client.post("/auth/renew").json["token"])


@pytest.mark.parametrize(
    "endpoint",
    [
        "POST /auth/logout",
        "POST /auth/renew",
        "DELETE /account",
        "GET /sync",
        "POST /sync",
        "GET /tiles/metadata",
        "GET /tiles/1/0/0",
        "POST /editor/imports",
    ],
)
def test_endpoint_requires_a_token(client, endpoint):
    method, path = endpoint.split()

    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_lasts_90_days(device):
    claims = read_claims(device.token)

    assert timedelta(seconds=claims["exp"] - claims["iat"]) == timedelta(days=90)


def test_malformed_token_is_refused(app):
    assert not Device(app, "not-a-token").is_signed_in()


def test_token_signed_with_another_key_is_refused(app, device):
    token = sign_claims(read_claims(device.token), "x" * 32)

    assert not Device(app, token).is_signed_in()


def test_expired_token_is_refused(app, device, settings):
    token = sign_claims({**read_claims(device.token), "exp": 1}, settings.SECRET_KEY)

    assert not Device(app, token).is_signed_in()


def test_token_from_a_server_whose_clock_is_ahead_is_accepted(app, device, settings):
    claims = read_claims(device.token)
    issued_at = claims["iat"] + 30
    token = sign_claims({**claims, "iat": issued_at, "nbf": issued_at}, settings.SECRET_KEY)

    assert Device(app, token).is_signed_in()


def test_logout_revokes_only_that_device(device, second_device):
    response = device.client.post("/auth/logout")

    assert response.status_code == 204
    assert (device.is_signed_in(), second_device.is_signed_in()) == (False, True)


def test_renewal_keeps_the_earlier_token_valid(app, device):
    renewed_device = renew_device(app, device)

    assert renewed_device.token != device.token
    assert (device.is_signed_in(), renewed_device.is_signed_in()) == (True, True)


def test_renewal_extends_the_session(app, device, connection):
    connection.execute(update(DeviceSessionRow).values(expires_at=func.now() + timedelta(days=1)))

    renew_device(app, device)

    expires_at = connection.scalar(select(DeviceSessionRow.expires_at))
    assert expires_at - datetime.now(UTC) > timedelta(days=89)


def test_logout_revokes_the_earlier_tokens_of_the_session(app, device):
    renew_device(app, device).client.post("/auth/logout")

    assert not device.is_signed_in()
