import click
from flask.cli import AppGroup
from sqlalchemy import func, update

from hutline.accounts.models import UserRow
from hutline.database import db

sync_cli = AppGroup("sync", help="Maintain synced records.")


@sync_cli.command("reset-cursors")
def reset_cursors() -> None:
    """Make every device sync everything again. Run it after restoring a backup."""
    db.session.execute(update(UserRow).values(sync_epoch=func.gen_random_uuid()))
    db.session.commit()
    click.echo("Every device will pull and upload all of its records at its next sync.")
