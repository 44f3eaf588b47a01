from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class InvoiceBatch(Base):
    """A trigger refuses DELETE, and UPDATE of any column but `voided_at` and `voided_by_id`."""

    __tablename__ = "invoice_batches"
    __table_args__ = (UniqueConstraint("org_id", "number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    number: Mapped[int]
    first_day: Mapped[date]
    last_day: Mapped[date]
    # None when the batch covers all customers.
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    report_count: Mapped[int]
    reversal_count: Mapped[int]
    created_at: Mapped[datetime]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[datetime | None]
    voided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # JSON: each customer's statement, with the names that applied when the batch was created.
    statements: Mapped[str] = mapped_column(deferred=True)


class InvoiceEntry(Base):
    """The charge or the reversal of one report. It is immutable; voiding its batch disables it."""

    __tablename__ = "invoice_entries"
    __table_args__ = (
        Index(
            "ix_invoice_entries_reversals",
            "report_id",
            postgresql_where=text("reversed_batch_id IS NOT NULL"),
        ),
    )

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("invoice_batches.id"), primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True, index=True)
    # The batch whose charge this entry reverses. None for a charge.
    reversed_batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoice_batches.id"))


class InvoiceFileName(StrEnum):
    WORKBOOK = "batch.xlsx"
    LINES = "lines.csv"
    REPORTS = "reports.csv"


class InvoiceFile(Base):
    """Stored, so that every download of a batch has the same bytes. It is immutable."""

    __tablename__ = "invoice_files"

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("invoice_batches.id"), primary_key=True)
    # An InvoiceFileName value.
    name: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
