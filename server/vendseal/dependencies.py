from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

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


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
