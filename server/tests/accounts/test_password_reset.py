import re

import pytest
from sqlalchemy import func, update

from hutline.accounts.models import ResetCodeRow
from tests.devices import EMAIL, Device, post_login

NEW_PASSWORD = "battery staple"


def request_code(client, email=EMAIL, **options):
    # A buffered response is closed at once, which is when the mail task starts.
    return client.post("/auth/reset-code", json={"email": email}, buffered=True, **options)


def read_code(message):
    return re.search(r"\d{8}", message.get_content())[0]


def post_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08}"


@pytest.fixture
def code(client, device, outbox):
    request_code(client)
    return read_code(outbox[0])


def test_reset_replaces_the_password(client, code):
    post_reset(client, code)

    assert post_login(client).status_code == 401
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_in_this_device_and_revokes_the_others(app, client, device, code):
    new_device = Device(app, post_reset(client, code).json["token"])

    assert (new_device.is_signed_in(), device.is_signed_in()) == (True, False)


def test_reset_leaves_other_users_signed_in(client, code, other_user_device):
    post_reset(client, code)

    assert other_user_device.is_signed_in()


def test_code_works_once(client, code):
    assert [post_reset(client, code).status_code for _ in range(2)] == [200, 400]


def test_expired_code_is_refused(client, code, connection):
    connection.execute(update(ResetCodeRow).values(expires_at=func.now()))

    assert post_reset(client, code).json["code"] == "invalidResetCode"


def test_new_code_replaces_the_earlier_one(client, code, outbox):
    request_code(client)

    assert post_reset(client, code).status_code == 400
    assert post_reset(client, read_code(outbox[1])).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_reset(client, build_wrong_code(code))

    assert post_reset(client, code).status_code == expected_status


def test_code_does_not_reset_another_account(client, code, other_user_device):
    request_code(client, "ben@example.com")

    assert post_reset(client, code, "ben@example.com").status_code == 400


def test_wrong_code_and_unknown_email_get_the_same_response(client, code):
    wrong_code_response = post_reset(client, build_wrong_code(code))
    unknown_email_response = post_reset(client, code, "nobody@example.com")

    assert wrong_code_response.status_code == unknown_email_response.status_code == 400
    assert wrong_code_response.json == unknown_email_response.json


def test_code_request_succeeds_for_any_email_and_mails_only_an_account(client, device, outbox):
    responses = [request_code(client, email) for email in (EMAIL, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]
    assert [message["To"] for message in outbox] == ["ana@example.com"]


def test_mail_is_sent_only_after_the_response(client, device, outbox):
    with client.post("/auth/reset-code", json={"email": EMAIL}):
        assert len(outbox) == 0

    assert len(outbox) == 1


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("fr-CH", "Votre code de réinitialisation Hutline"),
        ("en-GB,en;q=0.9,fr;q=0.5", "Your Hutline password reset code"),
        ("de", "Your Hutline password reset code"),
    ],
)
def test_mail_follows_accept_language(client, device, outbox, accept_language, expected_subject):
    request_code(client, headers={"Accept-Language": accept_language})

    assert outbox[0]["Subject"] == expected_subject
