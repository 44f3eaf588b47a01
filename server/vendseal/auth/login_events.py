from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vendseal.auth.models import LoginEvent, LoginOutcome, SessionKind
from vendseal.auth.schemas import CodeVerification, LoginEventInput
from vendseal.errors import ForbiddenError, InvalidError
from vendseal.organizations.models import User
from vendseal.organizations.service import find_user_by_email


def insert_event(session: Session, event_id: UUID, user: User | None, **values: object) -> bool:
    """Return False when `event_id` is already stored."""
    if user:
        values |= {"org_id": user.org_id, "user_id": user.id, "email": user.email}
    statement = insert(LoginEvent).values(id=event_id, **values).on_conflict_do_nothing()
    return session.scalar(statement.returning(LoginEvent.id)) is not None


def record_attempt(
    session: Session,
    now: datetime,
    attempt: CodeVerification,
    user: User | None,
    kind: SessionKind,
    outcome: LoginOutcome,
) -> None:
    values = {
        "email": attempt.email,
        "device_id": attempt.device_id,
        "kind": kind,
        "outcome": outcome,
        "at": now,
        "received_at": now,
        "is_device_reported": False,
    }
    # Reusing an id must not hide an attempt from the history.
    if not insert_event(session, attempt.login_event_id or uuid4(), user, **values):
        insert_event(session, uuid4(), user, **values)


def record_pushed_event(
    session: Session, now: datetime, caller_id: UUID, event: LoginEventInput
) -> bool:
    """Store an event that a phone reports. Return False when it is already stored."""
    if session.get(LoginEvent, event.id):
        return False
    if event.outcome is LoginOutcome.FAILURE and event.email is not None:
        user = find_user_by_email(session, event.email)
    elif event.user_id is None:
        raise InvalidError("userId: Field required, except for a failure with an email", "userId")
    elif event.user_id == caller_id:
        user = session.get_one(User, caller_id)
    else:
        raise ForbiddenError("userId: The login event belongs to another user.", "userId")
    return insert_event(
        session,
        event.id,
        user,
        email=event.email,
        device_id=event.device_id,
        kind=SessionKind.PHONE,
        outcome=event.outcome,
        at=event.at,
        received_at=now,
        is_device_reported=True,
    )
