import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from vendseal.body_limit import BodyLimitMiddleware
from vendseal.clock import Clock, get_system_time
from vendseal.database import MAX_REQUEST_SESSIONS, MAX_STREAM_SESSIONS
from vendseal.error_handlers import add_error_handlers
from vendseal.jobs import run_scheduler
from vendseal.live.hub import LiveHub
from vendseal.mail import Mailer
from vendseal.media.store import MediaStore
from vendseal.office.no_store import NoStoreMiddleware
from vendseal.routers import include_routers
from vendseal.schemas import ErrorBody
from vendseal.services import create_services
from vendseal.settings import Settings


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    # A full garbage collection would otherwise scan all that startup created, during requests.
    gc.freeze()
    with run_scheduler(app.state.services):
        async with app.state.live_hub.run():
            yield
    app.state.services.engine.dispose()
    gc.unfreeze()


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    media_store: MediaStore | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    """Build the application. Without `settings`, they are read from the environment."""
    settings = settings or Settings()
    app = FastAPI(
        title="Vendseal",
        openapi_url=None,
        lifespan=run_background_work,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    app.state.services = create_services(settings, mailer, media_store, clock)
    app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSIONS)
    app.state.stream_semaphore = asyncio.Semaphore(MAX_STREAM_SESSIONS)
    app.state.live_hub = LiveHub(settings.database_url)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    include_routers(app)
    return app
