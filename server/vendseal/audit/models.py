from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class AuditEntity(StrEnum):
    REPORT = "report"
    CUSTOMER = "customer"
    MACHINE = "machine"
    ARTICLE = "article"
    USER = "user"
    SUBSCRIPTION = "subscription"
    INVOICE_BATCH = "invoice_batch"


class AuditEntry(Base):
    """One link of an organization's chain. A trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_entries"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # An AuditEntity value. It is plain text so that verification can read an altered value.
    entity: Mapped[str]
    entity_id: Mapped[UUID]
    action: Mapped[str]
    # None for an operator command.
    actor_id: Mapped[UUID | None]
    recorded_at: Mapped[datetime]
    content_hash: Mapped[str]
    # Canonical JSON: the row after the change or, for a report, what the server decided on receipt.
    details: Mapped[str]
    chain_value: Mapped[str]
