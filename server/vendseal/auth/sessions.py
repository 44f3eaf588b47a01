from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from vendseal.auth.models import AuthSession, SessionKind
from vendseal.errors import UnauthenticatedError
from vendseal.hashing import derive_key
from vendseal.organizations.models import Organization, Role, User
from vendseal.services import Services

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class Principal(NamedTuple):
    """The caller and their organization, as the database had them when the request arrived."""

    session_id: UUID
    user_id: UUID
    org_id: UUID
    role: Role
    last_sync_at: datetime | None
    time_zone: str
    subscription_expires_at: datetime | None
    sync_epoch: UUID
    last_changed_at: datetime


SELECT_PRINCIPAL = (
    select(
        AuthSession.id,
        User.id,
        User.org_id,
        User.role,
        User.last_sync_at,
        Organization.time_zone,
        Organization.subscription_expires_at,
        Organization.sync_epoch,
        Organization.last_changed_at,
    )
    .join_from(AuthSession, User)
    .join_from(User, Organization)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.kind == bindparam("kind"),
        AuthSession.expires_at > bindparam("now"),
        User.is_active,
    )
)


def derive_token_key(services: Services) -> bytes:
    return derive_key(services.settings.secret_key, "session-token")


def start_session(session: Session, services: Services, user_id: UUID, kind: SessionKind) -> str:
    """Return the token of a new session. It only names the session row, which decides the rest."""
    session_id = uuid4()
    expires_at = services.clock() + SESSION_LIFETIME
    session.add(AuthSession(id=session_id, user_id=user_id, kind=kind, expires_at=expires_at))
    return jwt.encode({"sid": str(session_id)}, derive_token_key(services), TOKEN_ALGORITHM)


def end_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def authenticate_token(services: Services, token: str | None, kind: SessionKind) -> Principal:
    """Uses a connection of its own, so that none is held while a request body arrives."""
    try:
        claims = jwt.decode(token or "", derive_token_key(services), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("Sign in to continue.") from error
    parameters = {"session_id": UUID(claims["sid"]), "kind": kind, "now": services.clock()}
    with services.connect_autocommit() as connection:
        row = connection.execute(SELECT_PRINCIPAL, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError("Your session has ended. Sign in again.")
    return Principal(*row)
