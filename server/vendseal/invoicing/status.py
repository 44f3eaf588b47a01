"""Whether a report is invoiced. It follows from the entries, so no stored flag can disagree."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, exists, select
from sqlalchemy.orm import Session

from vendseal.invoicing.models import InvoiceBatch, InvoiceEntry
from vendseal.invoicing.schemas import BatchReference
from vendseal.reports.models import Report


def select_active_entries(org_id: UUID) -> Select[UUID, UUID, int, UUID | None]:
    return (
        select(
            InvoiceEntry.report_id,
            InvoiceEntry.batch_id,
            InvoiceBatch.number,
            InvoiceEntry.reversed_batch_id,
        )
        .join(InvoiceBatch, InvoiceBatch.id == InvoiceEntry.batch_id)
        .where(InvoiceBatch.org_id == org_id, InvoiceBatch.voided_at.is_(None))
    )


def select_effective_charges(org_id: UUID) -> Subquery:
    """Select the charges that are neither voided nor reversed. A report has at most one."""
    charge = select_active_entries(org_id).subquery()
    is_reversal = InvoiceEntry.reversed_batch_id.is_not(None)
    reversal = select_active_entries(org_id).where(is_reversal).subquery()
    is_reversed = exists().where(
        reversal.c.report_id == charge.c.report_id,
        reversal.c.reversed_batch_id == charge.c.batch_id,
    )
    return select(charge).where(charge.c.reversed_batch_id.is_(None), ~is_reversed).subquery()


def is_not_yet_invoiced(org_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a Report is a latest version without an effective charge."""
    charges = select_effective_charges(org_id)
    return and_(
        Report.superseded_by_id.is_(None), ~exists().where(charges.c.report_id == Report.id)
    )


def is_in_batch(batch_id: UUID) -> ColumnElement[bool]:
    """Return the condition that the batch charges or reverses a Report."""
    return Report.id.in_(select(InvoiceEntry.report_id).where(InvoiceEntry.batch_id == batch_id))


def find_invoice_batches(
    session: Session, org_id: UUID, report_ids: Collection[UUID]
) -> dict[UUID, BatchReference]:
    """Return the batch that bills each invoiced report of `report_ids`."""
    charges = select_effective_charges(org_id)
    rows = session.execute(select(charges).where(charges.c.report_id.in_(report_ids)))
    return {row.report_id: BatchReference(id=row.batch_id, number=row.number) for row in rows}
