from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base

INITIAL_CHANGE_STAMP = datetime(1970, 1, 1, tzinfo=UTC)
INITIAL_CHAIN_VALUE = "0" * 64


class Role(StrEnum):
    TECHNICIAN = "technician"
    ADMIN = "admin"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]
    # None means that the organization has never subscribed.
    subscription_expires_at: Mapped[datetime | None]
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    restored_at: Mapped[datetime | None]
    last_changed_at: Mapped[datetime] = mapped_column(default=INITIAL_CHANGE_STAMP)
    # The head of the audit chain.
    audit_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    audit_chain_value: Mapped[str] = mapped_column(default=INITIAL_CHAIN_VALUE)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_owner", "org_id", unique=True, postgresql_where=text("is_owner")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    is_owner: Mapped[bool]
    is_active: Mapped[bool]
    created_at: Mapped[datetime]
    last_sync_at: Mapped[datetime | None]

    def create_snapshot(self) -> dict[str, object]:
        return {
            "email": self.email,
            "displayName": self.display_name,
            "role": self.role,
            "isOwner": self.is_owner,
            "isActive": self.is_active,
        }
