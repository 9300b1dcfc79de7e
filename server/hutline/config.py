"""Settings, read from environment variables of the same names."""

from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DATABASE_DRIVER = "postgresql+psycopg"


def normalize_database_url(url: str) -> str:
    """Select psycopg 3 for the plain URLs that psql and hosting providers use."""
    scheme, separator, location = url.partition("://")
    if not separator or scheme not in {"postgres", "postgresql", DATABASE_DRIVER}:
        raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
    return f"{DATABASE_DRIVER}://{location}"


class Settings(BaseSettings):
    # Validation errors would otherwise print the other settings, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    DATABASE_URL: str
    SECRET_KEY: str = Field(min_length=32)
    REDIS_URL: str | None = None

    TILE_SOURCE: str | None = None
    TILE_ATTRIBUTION: str = ""
    # These three describe a URL template. A PMTiles file states its own.
    TILE_MIN_ZOOM: int = Field(default=0, ge=0)
    TILE_MAX_ZOOM: int = Field(default=15, ge=0, le=30)
    TILE_AVERAGE_BYTES: int = Field(default=25_000, gt=0)

    MAIL_SERVER: str = "localhost"
    MAIL_PORT: int = 25
    MAIL_USE_TLS: bool = False
    MAIL_USE_SSL: bool = False
    MAIL_USERNAME: str | None = None
    MAIL_PASSWORD: str | None = None
    MAIL_DEFAULT_SENDER: str = "Hutline <no-reply@localhost>"

    CORS_ORIGINS: Annotated[list[str], NoDecode] = []
    RATELIMIT_ENABLED: bool = True
    TRUSTED_PROXY_COUNT: int = Field(default=0, ge=0)

    # Per account.
    ACCOUNT_STORAGE_BYTES: int = Field(default=10_000_000_000, gt=0)
    SYNC_REQUESTS_PER_HOUR: int = Field(default=60_000, gt=0)
    TILE_REQUESTS_PER_HOUR: int = Field(default=200_000, gt=0)

    @field_validator("DATABASE_URL")
    @classmethod
    def select_database_driver(cls, url: str) -> str:
        return normalize_database_url(url)

    @field_validator("CORS_ORIGINS", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.strip() for origin in origins.split(",") if origin.strip()]

    @model_validator(mode="after")
    def check_related_settings(self) -> Self:
        if self.TILE_MIN_ZOOM > self.TILE_MAX_ZOOM:
            raise ValueError("TILE_MIN_ZOOM must not exceed TILE_MAX_ZOOM")
        if self.MAIL_USE_TLS and self.MAIL_USE_SSL:
            raise ValueError("MAIL_USE_TLS and MAIL_USE_SSL must not both be true")
        if self.MAIL_USERNAME and not self.MAIL_PASSWORD:
            raise ValueError("MAIL_USERNAME requires MAIL_PASSWORD")
        return self
