from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from vendseal.errors import UnavailableError
from vendseal.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_session(request: Request, services: ServicesDep) -> AsyncIterator[Session]:
    # A request keeps its connection between thread pool calls. Without the semaphore, requests
    # that wait for a connection could occupy every thread and deadlock the ones that have one.
    async with (
        request.app.state.session_semaphore,
        contextmanager_in_threadpool(services.open_transaction()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]


async def get_stream_session(request: Request, services: ServicesDep) -> AsyncIterator[Session]:
    # The client decides how long a stream takes. The semaphore keeps slow clients from holding
    # the connections that sync needs.
    semaphore = request.app.state.stream_semaphore
    if semaphore.locked():
        raise UnavailableError("The server is busy with other downloads. Try again shortly.")
    async with semaphore, contextmanager_in_threadpool(services.open_snapshot()) as session:
        yield session


# For a streamed response. It closes when the response ends or the client disconnects.
StreamSessionDep = Annotated[Session, Depends(get_stream_session)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
