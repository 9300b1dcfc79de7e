import pytest
from sqlalchemy import func, update

from hutline.accounts.models import DeviceSessionRow, ResetCodeRow
from tests.databases import list_non_empty_tables
from tests.devices import EMAIL, PASSWORD, post_login


def test_create_makes_an_account_that_can_sign_in(cli_runner, client):
    cli_runner.invoke(args=["accounts", "create", "Ana@Example.com", "--password", PASSWORD])

    assert post_login(client).status_code == 200


def test_create_leaves_an_existing_account_unchanged(cli_runner, client, device):
    result = cli_runner.invoke(args=["accounts", "create", EMAIL, "--password", "other password"])

    assert result.exit_code == 0
    assert post_login(client).status_code == 200


def test_create_refuses_a_short_password(cli_runner):
    result = cli_runner.invoke(args=["accounts", "create", EMAIL, "--password", "short"])

    assert result.exit_code == 2
    assert "at least 8 characters" in result.output


def test_grant_editor_reports_an_unknown_email(cli_runner):
    result = cli_runner.invoke(args=["accounts", "grant-editor", EMAIL])

    assert (result.exit_code, result.output) == (
        1,
        "Error: no account has the email ana@example.com\n",
    )


@pytest.mark.parametrize(
    ("expired_model", "expected_tables"),
    [(DeviceSessionRow, ["reset_codes", "users"]), (ResetCodeRow, ["device_sessions", "users"])],
)
def test_purge_deletes_only_expired_rows(
    cli_runner, device, connection, expired_model, expected_tables
):
    device.client.post("/auth/reset-code", json={"email": EMAIL}, buffered=True)
    connection.execute(update(expired_model).values(expires_at=func.now()))

    cli_runner.invoke(args=["accounts", "purge"])

    assert list_non_empty_tables(connection) == expected_tables
