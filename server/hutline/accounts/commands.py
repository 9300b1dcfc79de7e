import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError

from hutline.accounts.errors import EmailTakenError
from hutline.accounts.schemas import Email, NewPassword
from hutline.accounts.tasks import purge_expired_credentials
from hutline.accounts.users import create_user, lock_user
from hutline.database import db

accounts_cli = AppGroup("accounts", help="Manage accounts and the editor role.")


def parse_argument(adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"]) from error


def parse_email(value: str) -> str:
    return parse_argument(TypeAdapter(Email), value)


def parse_password(value: str) -> str:
    return parse_argument(TypeAdapter(NewPassword), value)


@accounts_cli.command("create")
@click.argument("email", type=parse_email)
@click.password_option(type=parse_password, metavar="TEXT")
def create_account(email: str, password: str) -> None:
    """Create an account. An existing one is left unchanged."""
    try:
        create_user(email, password)
    except EmailTakenError:
        click.echo(f"{email} already has an account; its password is unchanged.")
    else:
        click.echo(f"Created an account for {email}.")


@accounts_cli.command("grant-editor")
@click.argument("email", type=parse_email)
def grant_editor_role(email: str) -> None:
    """Allow an account to upload routes."""
    set_editor_role(email, is_editor=True)
    click.echo(f"{email} is an editor.")


@accounts_cli.command("revoke-editor")
@click.argument("email", type=parse_email)
def revoke_editor_role(email: str) -> None:
    """Stop an account from uploading routes."""
    set_editor_role(email, is_editor=False)
    click.echo(f"{email} is not an editor.")


@accounts_cli.command("purge")
def purge_credentials() -> None:
    """Delete expired sessions and reset codes."""
    purge_expired_credentials()
    click.echo("Deleted expired sessions and reset codes.")


def set_editor_role(email: str, *, is_editor: bool) -> None:
    user = lock_user(email)
    if user is None:
        raise click.ClickException(f"no account has the email {email}")
    user.is_editor = is_editor
    db.session.commit()
