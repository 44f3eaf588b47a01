import os

from vendseal.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/vendseal_dev"
DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "MEDIA_DIRECTORY": ".data/media",
    "PLAN_PRICE": "€49",
    "PLAN_PERIOD": "month",
    "PLAN_TERMS_URL": "https://example.com/terms",
    "PLAN_PRIVACY_URL": "https://example.com/privacy",
    "PLAN_CONTACT": "sales@example.com",
}


def load_dev_settings() -> Settings:
    """Put the defaults into the environment, which worker processes inherit."""
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()
