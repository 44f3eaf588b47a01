from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class SessionKind(StrEnum):
    PHONE = "phone"
    OFFICE = "office"


class LoginOutcome(StrEnum):
    SUCCESS = "success"
    FAILURE = "failure"


class SignInCode(Base):
    """The latest one-time code of a user."""

    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hmac: Mapped[str]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]


class AuthSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[SessionKind]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class LoginEvent(Base):
    __tablename__ = "login_events"
    __table_args__ = (Index(None, "org_id", "received_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Both are None when `email` has no account.
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    email: Mapped[str]
    device_id: Mapped[str]
    kind: Mapped[SessionKind]
    outcome: Mapped[LoginOutcome]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    # True when a phone pushed the event and the server never saw the attempt.
    is_device_reported: Mapped[bool]
