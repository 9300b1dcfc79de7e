from unittest.mock import Mock

import pytest
import redis

from hutline.accounts.rate_limits import limiter
from tests.devices import PASSWORD, post_login


@pytest.mark.parametrize(
    ("path", "allowed_count"),
    [
        ("/auth/register", 20),
        ("/auth/login", 60),
        ("/auth/reset-code", 20),
        ("/auth/reset-password", 60),
    ],
)
def test_endpoint_is_limited_per_ip_address(client, path, allowed_count):
    bodies = [
        {"email": f"hiker{index}@example.com", "password": PASSWORD, "code": "00000000"}
        for index in range(allowed_count + 1)
    ]

    statuses = [client.post(path, json=body).status_code for body in bodies]

    assert statuses.index(429) == allowed_count


@pytest.mark.parametrize(("path", "allowed_count"), [("/auth/login", 10), ("/auth/reset-code", 5)])
def test_endpoint_is_limited_per_email_across_spellings_and_ip_addresses(
    client, path, allowed_count
):
    statuses = [
        client.post(
            path,
            json={"email": " " * index + "Ana@example.com", "password": PASSWORD},
            environ_base={"REMOTE_ADDR": f"192.0.2.{index}"},
        ).status_code
        for index in range(allowed_count + 1)
    ]

    assert statuses.index(429) == allowed_count


@pytest.mark.parametrize(
    ("method", "path", "allowed_count"), [("DELETE", "/account", 10), ("POST", "/auth/renew", 60)]
)
def test_endpoint_is_limited_per_user(device, other_user_device, method, path, allowed_count):
    request = {"method": method, "json": {"password": "wrong password"}}

    statuses = [device.client.open(path, **request).status_code for _ in range(allowed_count + 1)]

    assert statuses.index(429) == allowed_count
    assert other_user_device.client.open(path, **request).status_code != 429


def test_limited_response_says_when_to_retry(client):
    responses = [post_login(client) for _ in range(11)]

    assert responses[-1].json["code"] == "rateLimited"
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 901


@pytest.mark.parametrize(
    ("method", "path", "setting_name"),
    [
        ("GET", "/sync", "SYNC_REQUESTS_PER_HOUR"),
        ("POST", "/sync", "SYNC_REQUESTS_PER_HOUR"),
        ("GET", "/tiles/8/{index}/0", "TILE_REQUESTS_PER_HOUR"),
    ],
)
def test_sync_and_tiles_are_limited_per_user(
    app, device, other_user_device, monkeypatch, method, path, setting_name
):
    monkeypatch.setitem(app.config, setting_name, 3)
    paths = [path.format(index=index) for index in range(4)]

    statuses = [device.client.open(each_path, method=method).status_code for each_path in paths]

    assert statuses.index(429) == 3
    assert other_user_device.client.open(paths[0], method=method).status_code != 429


def test_limited_sync_response_says_when_to_retry(app, device, monkeypatch):
    monkeypatch.setitem(app.config, "SYNC_REQUESTS_PER_HOUR", 1)
    device.pull_page()

    response = device.client.get("/sync")

    assert response.json["code"] == "rateLimited"
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


def test_sync_works_while_redis_is_unavailable(device, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=redis.ConnectionError))

    assert device.client.get("/sync").status_code == 200
