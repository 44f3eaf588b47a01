"""The audit trail's record of a batch, which covers its statements, entries and files."""

import hashlib
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.clock import format_timestamp
from vendseal.hashing import hash_text
from vendseal.invoicing.models import InvoiceBatch, InvoiceEntry, InvoiceFile


def create_batch_snapshot(session: Session, batch: InvoiceBatch) -> dict[str, object]:
    entries = session.execute(
        select(InvoiceEntry.report_id, InvoiceEntry.reversed_batch_id)
        .where(InvoiceEntry.batch_id == batch.id)
        .order_by(InvoiceEntry.report_id)
    )
    entries_text = "\n".join(f"{report_id} {batch_id}" for report_id, batch_id in entries)
    files = session.scalars(select(InvoiceFile).where(InvoiceFile.batch_id == batch.id))
    return {
        "number": batch.number,
        "from": batch.first_day,
        "to": batch.last_day,
        "customerId": batch.customer_id,
        "reportCount": batch.report_count,
        "reversalCount": batch.reversal_count,
        "createdAt": format_timestamp(batch.created_at),
        "createdById": batch.created_by_id,
        "voidedAt": format_timestamp(batch.voided_at) if batch.voided_at else None,
        "voidedById": batch.voided_by_id,
        "statementsHash": hash_text(batch.statements),
        "entriesHash": hash_text(entries_text),
        "fileHashes": {file.name: hashlib.sha256(file.content).hexdigest() for file in files},
    }


def load_batch_snapshots(
    session: Session, org_id: UUID
) -> Iterator[tuple[UUID, dict[str, object]]]:
    # One batch at a time, because each holds its statements.
    for batch_id in session.scalars(select(InvoiceBatch.id).where(InvoiceBatch.org_id == org_id)):
        yield batch_id, create_batch_snapshot(session, session.get_one(InvoiceBatch, batch_id))
