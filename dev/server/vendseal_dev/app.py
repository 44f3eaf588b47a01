from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from vendseal.app import create_app
from vendseal_dev import snapshots
from vendseal_dev.mailer import DirectoryMailer
from vendseal_dev.routes import router
from vendseal_dev.settings import load_dev_settings


def create_dev_app() -> FastAPI:
    settings = load_dev_settings()
    app = create_app(settings, mailer=DirectoryMailer(settings.media_directory / "dev-mail"))
    app.include_router(router)
    app.include_router(snapshots.router)
    # The browser preview of the app has another origin. It sends a bearer token and no cookie.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
