import pytest

from tests.databases import list_non_empty_tables
from tests.devices import EMAIL, PASSWORD, register_device
from tests.sync.record_factories import build_plan, build_record_of_each_type, build_tombstone


def delete_account(device, password=PASSWORD, **options):
    return device.client.delete("/account", json={"password": password}, buffered=True, **options)


def test_deletion_leaves_no_row(client, device, connection):
    device.push_records(*build_record_of_each_type(), build_tombstone(build_plan()))
    client.post("/auth/reset-code", json={"email": EMAIL}, buffered=True)

    response = delete_account(device)

    assert response.status_code == 204
    assert list_non_empty_tables(connection) == []


def test_deletion_revokes_every_token_even_if_the_email_registers_again(app, device, second_device):
    delete_account(device)
    register_device(app)

    assert (device.is_signed_in(), second_device.is_signed_in()) == (False, False)


def test_deletion_keeps_the_records_of_other_users(device, other_user_device):
    records = build_record_of_each_type()
    device.push_records(*records)
    other_user_device.push_records(*records)

    delete_account(device)

    assert other_user_device.pull_records() == records


def test_wrong_password_deletes_nothing(device):
    response = delete_account(device, password="wrong password")

    assert (response.status_code, response.json["code"]) == (403, "wrongPassword")
    assert device.is_signed_in()


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "We have deleted your Hutline account"), ("fr", "Nous avons supprimé votre compte")],
)
def test_deletion_mails_a_receipt(device, outbox, language, expected_text):
    delete_account(device, headers={"Accept-Language": language})

    [message] = outbox
    assert message["To"] == "ana@example.com"
    assert expected_text in message.get_content()
