"""Plain-text mail, by language."""

from typing import NamedTuple

LANGUAGES = ("en", "fr")
DEFAULT_LANGUAGE = "en"


class MailTemplate(NamedTuple):
    subject: str
    body: str


RESET_CODE_TEMPLATES = {
    "en": MailTemplate(
        "Your Hutline password reset code",
        "Hello,\n\n"
        "Enter this code in Hutline to choose a new password:\n\n"
        "{code}\n\n"
        "It works once and expires in {lifetime_min} minutes.\n\n"
        "If you did not ask for it, ignore this message. Your password has not changed.\n\n"
        "Hutline\n",
    ),
    "fr": MailTemplate(
        "Votre code de réinitialisation Hutline",
        "Bonjour,\n\n"
        "Saisissez ce code dans Hutline pour choisir un nouveau mot de passe\u00a0:\n\n"
        "{code}\n\n"
        "Il est à usage unique et expire dans {lifetime_min} minutes.\n\n"
        "Si vous n’êtes pas à l’origine de cette demande, ignorez ce message. "
        "Votre mot de passe n’a pas changé.\n\n"
        "Hutline\n",
    ),
}

DELETION_RECEIPT_TEMPLATES = {
    "en": MailTemplate(
        "Your Hutline account has been deleted",
        "Hello,\n\n"
        "We have deleted your Hutline account, with all of its plans, activities, treks and "
        "preferences. Every device has been signed out.\n\n"
        "You can keep using Hutline without an account.\n\n"
        "Hutline\n",
    ),
    "fr": MailTemplate(
        "Votre compte Hutline a été supprimé",
        "Bonjour,\n\n"
        "Nous avons supprimé votre compte Hutline, ainsi que vos projets, activités, treks et "
        "préférences. Tous vos appareils ont été déconnectés.\n\n"
        "Vous pouvez continuer à utiliser Hutline sans compte.\n\n"
        "Hutline\n",
    ),
}
