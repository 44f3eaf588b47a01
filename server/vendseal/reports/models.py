from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.articles.schemas import Unit
from vendseal.database import Base


class Report(Base):
    """A sealed report. `content` is the record; the other columns serve queries.

    A trigger refuses DELETE, and UPDATE of any column but `superseded_by_id` and `changed_at`.
    """

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "org_id", "service_at", "id"),
        Index(None, "machine_id", "service_at"),
        Index(None, "customer_id", "service_at"),
        Index(None, "technician_id", "service_at"),
        *(
            Index(f"ix_reports_by_{column}", "org_id", column, text("service_at DESC"))
            for column in ("location_label", "customer_name", "technician_name")
        ),
        Index(None, "task_types", postgresql_using="gin"),
        Index(None, "article_ids", postgresql_using="gin"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(None, "corrects_report_id", postgresql_where=text("corrects_report_id IS NOT NULL")),
        Index(
            "ix_reports_superseded",
            "org_id",
            "id",
            postgresql_where=text("superseded_by_id IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    # The content's machine, or the machine that it was merged into.
    machine_id: Mapped[UUID] = mapped_column(ForeignKey("machines.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"))
    technician_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # No foreign key: a correction may arrive before its original.
    corrects_report_id: Mapped[UUID | None]
    # The latest version of this report. None when this is the latest.
    superseded_by_id: Mapped[UUID | None]
    sealed_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # min(sealed_at, received_at)
    service_at: Mapped[datetime]
    changed_at: Mapped[datetime]
    audit_sequence: Mapped[int] = mapped_column(BigInteger)
    line_count: Mapped[int] = mapped_column(SmallInteger)
    # True when the machine belonged to another customer on receipt.
    has_customer_mismatch: Mapped[bool]
    task_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    article_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    machine_code: Mapped[str]
    location_label: Mapped[str]
    customer_name: Mapped[str]
    technician_name: Mapped[str]
    search_text: Mapped[str]
    media_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    audit_chain_value: Mapped[str]
    content_hash: Mapped[str]
    # RFC 8785 canonical JSON; its SHA-256 is `content_hash`.
    content: Mapped[str]


class RestockLine(Base):
    """The part of a restock line that analytics and invoicing sum. It is as immutable as Report."""

    __tablename__ = "restock_lines"
    __table_args__ = (Index(None, "org_id", "service_at"),)

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    org_id: Mapped[UUID]
    customer_id: Mapped[UUID]
    article_id: Mapped[UUID]
    service_at: Mapped[datetime]
    unit: Mapped[Unit]
    quantity: Mapped[int]
