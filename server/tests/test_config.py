import pytest
from pydantic import ValidationError

from hutline.config import Settings


@pytest.fixture(autouse=True)
def environment(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://hutline:database-password@localhost/hutline")
    monkeypatch.setenv("SECRET_KEY", "x" * 32)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}:///hutline")

    assert Settings().DATABASE_URL == "postgresql+psycopg:///hutline"


def test_other_database_is_refused(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///hutline.db")

    with pytest.raises(ValidationError, match="must start with postgresql://"):
        Settings()


@pytest.mark.parametrize("secret_key", ["", "x" * 31])
def test_missing_or_short_secret_key_is_refused_without_printing_secrets(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY") as error:
        Settings()

    assert "input_value" not in str(error.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://127.0.0.1:8081,")

    assert Settings().CORS_ORIGINS == ["http://localhost:8081", "http://127.0.0.1:8081"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"TILE_MIN_ZOOM": 16},
        {"MAIL_USE_TLS": True, "MAIL_USE_SSL": True},
        {"MAIL_USERNAME": "hutline"},
    ],
)
def test_inconsistent_settings_are_refused(overrides):
    with pytest.raises(ValidationError, match=" and ".join(overrides)):
        Settings(**overrides)
