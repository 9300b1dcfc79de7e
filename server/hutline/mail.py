import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SEC = 30

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SEC, context=tls_context)
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SEC)
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=tls_context)
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
