from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path = Path("media")
    office_directory: Path = Path(__file__).parents[2] / "web" / "dist"
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://[^/]+/?$")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_from: str = "vendseal@localhost"
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    plan_price: str | None = None
    plan_period: str | None = None
    plan_terms_url: str | None = None
    plan_privacy_url: str | None = None
    plan_contact: str | None = None
