from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class SubscriptionAction(StrEnum):
    GRANTED = "granted"
    RENEWED = "renewed"
    REVOKED = "revoked"


class ReminderKind(StrEnum):
    EXPIRING = "expiring"
    EXPIRED = "expired"


class SubscriptionEvent(Base):
    """The history. `Organization.subscription_expires_at` holds the latest `expires_at`."""

    __tablename__ = "subscription_events"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    audit_sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    action: Mapped[SubscriptionAction]
    expires_at: Mapped[datetime]
    recorded_at: Mapped[datetime]


class SentReminder(Base):
    __tablename__ = "sent_reminders"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(primary_key=True)
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
