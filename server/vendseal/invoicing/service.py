"""Creates and voids batches."""

from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.audit.models import AuditEntity
from vendseal.auth.sessions import Principal
from vendseal.database import copy_rows
from vendseal.errors import ConflictError, NotFoundError
from vendseal.invoicing.due_entries import DueEntries, DueEntry
from vendseal.invoicing.files import render_files
from vendseal.invoicing.models import InvoiceBatch, InvoiceEntry, InvoiceFile
from vendseal.invoicing.schemas import STATEMENTS, InvoiceScope
from vendseal.invoicing.snapshots import create_batch_snapshot
from vendseal.invoicing.statements import build_statements
from vendseal.invoicing.status import select_active_entries
from vendseal.organizations.writer import lock_organization
from vendseal.services import Services


class NothingToInvoiceError(ConflictError):
    code = "nothing_to_invoice"


class BatchInUseError(ConflictError):
    code = "batch_in_use"


def get_batch(session: Session, org_id: UUID, batch_id: UUID) -> InvoiceBatch:
    batch = session.get(InvoiceBatch, batch_id)
    if batch is None or batch.org_id != org_id:
        raise NotFoundError("This invoice batch does not exist.")
    return batch


def lock_invoicing(session: Session, org_id: UUID) -> None:
    """Serialize an organization's invoicing until `session` commits, so nothing is billed twice.

    The organization's own lock would also block its phones' pushes while the files are rendered.
    """
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(org_id), 0))))


def create_batch(
    session: Session, services: Services, admin: Principal, scope: InvoiceScope
) -> InvoiceBatch:
    lock_invoicing(session, admin.org_id)
    time_zone = ZoneInfo(admin.time_zone)
    entries = DueEntries(session, admin.org_id, time_zone, scope).load()
    if not entries:
        raise NothingToInvoiceError(
            "Nothing is left to invoice in this period. Another admin may have just done it."
        )
    statements = build_statements(session, entries)
    last_number = session.scalar(
        select(func.max(InvoiceBatch.number)).where(InvoiceBatch.org_id == admin.org_id)
    )
    batch = InvoiceBatch(
        id=uuid4(),
        org_id=admin.org_id,
        number=(last_number or 0) + 1,
        first_day=scope.first_day,
        last_day=scope.last_day,
        customer_id=scope.customer_id,
        report_count=sum(statement.report_count for statement in statements),
        reversal_count=sum(statement.reversal_count for statement in statements),
        created_at=services.clock(),
        created_by_id=admin.user_id,
        statements=STATEMENTS.dump_json(statements).decode(),
    )
    session.add(batch)
    session.flush()
    copy_rows(session, InvoiceEntry, [create_entry_row(batch, entry) for entry in entries])
    session.add_all(
        InvoiceFile(batch_id=batch.id, name=name.value, content=content)
        for name, content in render_files(batch, statements, time_zone).items()
    )
    audit_batch(session, services, admin, batch, "created")
    return batch


def create_entry_row(batch: InvoiceBatch, entry: DueEntry) -> dict[str, object]:
    return {
        "batch_id": batch.id,
        "report_id": entry.report.id,
        "reversed_batch_id": entry.reversed_batch_id,
    }


def void_batch(session: Session, services: Services, admin: Principal, batch_id: UUID) -> None:
    """Disable the batch's charges and reversals, so that a later batch makes them again."""
    lock_invoicing(session, admin.org_id)
    batch = get_batch(session, admin.org_id, batch_id)
    if batch.voided_at:
        return
    if later_number := find_dependent_batch_number(session, batch):
        raise BatchInUseError(
            f"Batch {later_number} adjusts a report of this batch. Void batch {later_number} first."
        )
    batch.voided_at, batch.voided_by_id = services.clock(), admin.user_id
    audit_batch(session, services, admin, batch, "voided")


def find_dependent_batch_number(session: Session, batch: InvoiceBatch) -> int | None:
    """Return the last active batch that has a later entry for one of `batch`'s reports.

    Without `batch`, that entry would reverse a charge that was never made, or repeat one.
    """
    active = select_active_entries(batch.org_id).subquery()
    report_ids = select(InvoiceEntry.report_id).where(InvoiceEntry.batch_id == batch.id)
    number: int | None = session.scalar(
        select(func.max(active.c.number)).where(
            active.c.number > batch.number, active.c.report_id.in_(report_ids)
        )
    )
    return number


def audit_batch(
    session: Session, services: Services, admin: Principal, batch: InvoiceBatch, action: str
) -> None:
    snapshot = create_batch_snapshot(session, batch)
    with lock_organization(session, services, admin.org_id, admin.user_id) as writer:
        writer.append_audit(AuditEntity.INVOICE_BATCH, batch.id, action, snapshot)
