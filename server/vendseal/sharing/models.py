from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class ShareLink(Base):
    __tablename__ = "share_links"
    __table_args__ = (Index(None, "org_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The SHA-256 of the secret, which is random and so needs no salt.
    secret_hash: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    report_count: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class SharedReport(Base):
    """The reports that a link opens, fixed when the link is created."""

    __tablename__ = "shared_reports"

    link_id: Mapped[UUID] = mapped_column(ForeignKey("share_links.id"), primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
