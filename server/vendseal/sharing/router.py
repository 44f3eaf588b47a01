"""The routes with which admins manage share links."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Row, select

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.office.paging import Page, PageQuery, fetch_page
from vendseal.organizations.models import User
from vendseal.sharing import service
from vendseal.sharing.models import ShareLink
from vendseal.sharing.schemas import CreatedShareLink, NewShareLink, ShareLinkItem

router = APIRouter(prefix="/api/office/links", tags=["sharing"])


@router.post("", status_code=201)
def create_share_link(
    body: NewShareLink, admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> CreatedShareLink:
    return service.create_link(session, admin, body, services.clock())


@router.get("")
def list_share_links(
    query: Annotated[PageQuery, Query()],
    admin: CurrentAdmin,
    session: SessionDep,
    services: ServicesDep,
) -> Page[ShareLinkItem]:
    def create_items(rows: Sequence[Row[ShareLink, str]]) -> list[ShareLinkItem]:
        return [
            ShareLinkItem(
                id=link.id,
                name=link.name,
                report_count=link.report_count,
                created_by_name=created_by_name,
                created_at=link.created_at,
                expires_at=link.expires_at,
                state=service.get_link_state(link, services.clock()),
            )
            for link, created_by_name in rows
        ]

    statement = (
        select(ShareLink, User.display_name)
        .join(User, User.id == ShareLink.created_by_id)
        .where(ShareLink.org_id == admin.org_id)
        .order_by(ShareLink.created_at.desc(), ShareLink.id)
    )
    return fetch_page(session, statement, query.page, create_items)


@router.post("/{link_id}/revoke", status_code=204)
def revoke_share_link(
    link_id: UUID, admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> None:
    service.revoke_link(session, admin.org_id, link_id, services.clock())
