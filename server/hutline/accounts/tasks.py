from celery import shared_task
from sqlalchemy import delete, func

from hutline.accounts.mail_templates import DELETION_RECEIPT_TEMPLATES, RESET_CODE_TEMPLATES
from hutline.accounts.models import DeviceSessionRow, ResetCodeRow
from hutline.accounts.password_reset import RESET_CODE_LIFETIME_MIN, create_reset_code
from hutline.database import db
from hutline.mail import send_mail


# smtplib's exceptions derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=5)
def send_reset_code(email: str, language: str) -> None:
    """The code is created here so that it never passes through the broker."""
    code = create_reset_code(email)
    if code is None:
        return
    subject, body = RESET_CODE_TEMPLATES[language]
    send_mail(email, subject, body.format(code=code, lifetime_min=RESET_CODE_LIFETIME_MIN))


@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=5)
def send_deletion_receipt(email: str, language: str) -> None:
    subject, body = DELETION_RECEIPT_TEMPLATES[language]
    send_mail(email, subject, body)


@shared_task
def purge_expired_credentials() -> None:
    for model in (DeviceSessionRow, ResetCodeRow):
        db.session.execute(delete(model).where(model.expires_at <= func.now()))
        db.session.commit()
