import pytest
from sqlalchemy import select, update

from hutline.accounts.models import UserRow
from tests.devices import EMAIL, PASSWORD, Device, post_login


def post_registration(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def test_registration_returns_a_working_token(app, client):
    response = post_registration(client)

    assert (response.status_code, response.json["email"]) == (201, "ana@example.com")
    assert Device(app, response.json["token"]).is_signed_in()


def test_password_is_stored_as_an_argon2id_hash(device, connection):
    assert connection.scalar(select(UserRow.password_hash)).startswith("$argon2id$")


def test_registration_refuses_a_taken_email_in_any_case(client, device):
    response = post_registration(client, email=" Ana@Example.com ", password="another password")

    assert (response.status_code, response.json["code"]) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "ana@example.com\r\nBcc: ben@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 257),
        ("password", "eight\0chars"),
    ],
)
def test_registration_names_the_invalid_field(client, field, value):
    response = post_registration(client, **{field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_email_ignores_case_and_surrounding_whitespace(client):
    user_id = post_registration(client).json["userId"]

    assert post_login(client, email=" Ana@Example.com ").json["userId"] == user_id


def test_password_matches_in_either_unicode_normal_form(client):
    post_registration(client, password="randonn\u00e9e")

    assert post_login(client, password="randonne\u0301e").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_response(client, device):
    wrong_password_response = post_login(client, password="wrong password")
    unknown_email_response = post_login(client, email="nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json == unknown_email_response.json
    assert unknown_email_response.json["code"] == "invalidCredentials"


def test_sign_in_fails_if_the_password_changes_during_verification(
    client, device, connection, monkeypatch
):
    def verify_during_reset(*_arguments):
        connection.execute(update(UserRow).values(password_hash="replaced"))
        return True

    monkeypatch.setattr("hutline.accounts.users.verify_password", verify_during_reset)

    assert post_login(client).status_code == 401


@pytest.mark.parametrize(
    ("email", "expected_status"), [("zoë@example.com", 422), ("zoe@bücher.example.com", 201)]
)
def test_registration_accepts_only_an_email_that_can_be_mailed(client, email, expected_status):
    response = client.post("/auth/register", json={"email": email, "password": PASSWORD})

    assert response.status_code == expected_status
