from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.auth.models import LoginEvent
from vendseal.dependencies import SessionDep
from vendseal.office.paging import Page, fetch_page
from vendseal.office.write_lock import WriteLock
from vendseal.organizations.models import User
from vendseal.organizations.schemas import NewUser
from vendseal.organizations.service import create_user, update_user
from vendseal.sharing.service import revoke_share_links_of_user
from vendseal.team.schemas import AccessChange, LoginItem, LoginQuery, TeamMember
from vendseal.text import fold_text

router = APIRouter(prefix="/api/office/team", tags=["team"])


@router.get("/members")
def list_members(admin: CurrentAdmin, session: SessionDep) -> list[TeamMember]:
    users = sorted(
        session.scalars(select(User).where(User.org_id == admin.org_id).order_by(User.email)),
        key=lambda user: (not user.is_owner, not user.is_active, fold_text(user.display_name)),
    )
    return [TeamMember.model_validate(user) for user in users]


@router.post("/members", status_code=201)
def add_member(fields: NewUser, lock: WriteLock) -> TeamMember:
    with lock as writer:
        user = create_user(writer, fields)
    return TeamMember.model_validate(user)


@router.patch("/members/{user_id}")
def change_member_access(user_id: UUID, change: AccessChange, lock: WriteLock) -> TeamMember:
    with lock as writer:
        user = update_user(writer, user_id, change.role, change.is_active)
        if not user.is_active:
            revoke_share_links_of_user(writer.session, user_id, writer.now)
    return TeamMember.model_validate(user)


@router.get("/logins")
def list_logins(
    query: Annotated[LoginQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> Page[LoginItem]:
    statement = (
        select(LoginEvent.__table__, User.display_name)
        .join(User, User.id == LoginEvent.user_id)
        .where(LoginEvent.org_id == admin.org_id)
        # The server's time: a phone's clock must not bury an attempt in the past.
        .order_by(LoginEvent.received_at.desc(), LoginEvent.at.desc(), LoginEvent.id)
    )
    if query.user_id:
        statement = statement.where(LoginEvent.user_id == query.user_id)
    if query.outcome:
        statement = statement.where(LoginEvent.outcome == query.outcome)
    return fetch_page(
        session, statement, query.page, lambda rows: [LoginItem.model_validate(row) for row in rows]
    )
