import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from vendseal.database import CONNECTION_PARAMETERS
from vendseal.live.events import CHANNEL, LiveEvent, parse_payload

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2


class Subscriber:
    """The undelivered events of one client. Repeats coalesce, so a slow client costs no memory."""

    def __init__(self) -> None:
        self._events: set[LiveEvent] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event: LiveEvent) -> None:
        self._events.add(event)
        self._has_events.set()

    async def wait_for_events(self) -> set[LiveEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._events = self._events, set()
        return events


class LiveHub:
    """Passes PostgreSQL notifications, from any worker, to this worker's WebSocket clients."""

    def __init__(self, database_url: str) -> None:
        self.is_listening = asyncio.Event()
        self._database_url = database_url
        self._subscribers: dict[UUID, set[Subscriber]] = {}

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retry())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, org_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        subscribers = self._subscribers.setdefault(org_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)

    def _dispatch(self, org_id: UUID, event: LiveEvent) -> None:
        for subscriber in self._subscribers.get(org_id, ()):
            subscriber.add_event(event)

    async def _listen_with_retry(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                self.is_listening.clear()
                logger.warning("Live updates lost PostgreSQL and will reconnect: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            # Notifications sent while there was no connection are lost.
            for org_id in self._subscribers:
                self._dispatch(org_id, LiveEvent.DATA_CHANGED)
                self._dispatch(org_id, LiveEvent.ENTITLEMENT_CHANGED)
            async for notification in connection.notifies():
                self._dispatch(*parse_payload(notification.payload))
