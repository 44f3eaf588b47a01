from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import Connection, Engine
from sqlalchemy.orm import Session

from vendseal.clock import Clock, get_system_time
from vendseal.database import create_database_engine
from vendseal.mail import Mailer, SmtpMailer
from vendseal.media.store import FileMediaStore, MediaStore
from vendseal.settings import Settings


@dataclass(frozen=True)
class Services:
    """Everything outside the process that requests, jobs and commands use."""

    settings: Settings
    engine: Engine
    mailer: Mailer
    media_store: MediaStore
    clock: Clock

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    def open_snapshot(self) -> Session:
        """Return a session whose queries all see the same state of the database."""
        return Session(self.engine.execution_options(isolation_level="REPEATABLE READ"))

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Yield a session that commits unless the block raises."""
        with self.open_session() as session:
            yield session
            session.commit()

    def connect_autocommit(self) -> Connection:
        """Return a connection for a single statement, which needs no BEGIN and COMMIT."""
        return self.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def create_services(
    settings: Settings,
    mailer: Mailer | None = None,
    media_store: MediaStore | None = None,
    clock: Clock = get_system_time,
) -> Services:
    return Services(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        mailer=mailer or SmtpMailer(settings),
        media_store=media_store or FileMediaStore(settings.media_directory),
        clock=clock,
    )
