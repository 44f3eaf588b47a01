from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import AwareDatetime
from sqlalchemy import update
from sqlalchemy.orm import Session

from vendseal.auth.dependencies import CurrentUser
from vendseal.auth.sessions import Principal
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.organizations.models import INITIAL_CHANGE_STAMP, User
from vendseal.sync.pull import MAX_PAGE_SIZE, load_page
from vendseal.sync.push import apply_push
from vendseal.sync.push_body import parse_push_body
from vendseal.sync.schemas import PullResponse, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

LAST_SYNC_RESOLUTION = timedelta(minutes=1)
PUSH_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/PushRequest"}}},
}


async def read_body(request: Request) -> bytes:
    """Unlike a body parameter, a dependency runs after authentication and the gate."""
    return await request.body()


def record_sync(session: Session, principal: Principal, now: datetime) -> None:
    # The resolution keeps most pulls free of writes.
    if principal.last_sync_at is None or now - principal.last_sync_at >= LAST_SYNC_RESOLUTION:
        session.execute(update(User).where(User.id == principal.user_id).values(last_sync_at=now))


@router.post(
    "/push", response_model_exclude_unset=True, openapi_extra={"requestBody": PUSH_REQUEST_BODY}
)
def push_changes(
    principal: CurrentUser,
    body: Annotated[bytes, Depends(read_body)],
    session: SessionDep,
    services: ServicesDep,
) -> PushResponse:
    results = apply_push(session, services, principal, parse_push_body(body))
    record_sync(session, principal, services.clock())
    return PushResponse(results=results)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    principal: CurrentUser,
    session: SessionDep,
    services: ServicesDep,
    since: AwareDatetime | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    now = services.clock()
    page = load_page(session, principal, now, since or INITIAL_CHANGE_STAMP, limit)
    record_sync(session, principal, now)
    return Response(page, media_type="application/json", headers={"Cache-Control": "no-store"})
