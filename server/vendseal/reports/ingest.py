from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select

from vendseal.audit.models import AuditEntity
from vendseal.database import IDS, copy_rows
from vendseal.errors import (
    ApiError,
    ForbiddenError,
    HashMismatchError,
    MissingReferenceError,
    SealedError,
)
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.content import ReportContent
from vendseal.reports.corrections import mark_superseded_reports
from vendseal.reports.document import (
    PreparedReport,
    create_receipt_details,
    derive_line_rows,
    derive_report_columns,
)
from vendseal.reports.last_visits import update_last_visits
from vendseal.reports.models import Report, RestockLine
from vendseal.reports.recovery import is_recovering, rebuild_missing_rows
from vendseal.reports.references import References, ResolvedMachine

ARRAY_COLUMNS = ("task_types", "article_ids", "media_keys")


class Receipt(NamedTuple):
    org_id: UUID
    content_hash: str
    received_at: datetime
    audit_sequence: int
    audit_chain_value: str
    is_new: bool = False


SELECT_RECEIPTS = select(
    Report.id,
    Report.org_id,
    Report.content_hash,
    Report.received_at,
    Report.audit_sequence,
    Report.audit_chain_value,
).where(Report.id == IDS)


def format_array(items: list[str]) -> str:
    """Ids, task types and media keys need no quoting, and psycopg's general dumper is slow."""
    return "{" + ",".join(items) + "}"


class ReportBatch:
    """Checks reports one by one and inserts the accepted ones together."""

    def __init__(self, writer: OrganizationWriter, reports: Sequence[PreparedReport]) -> None:
        stored_rows = writer.session.execute(SELECT_RECEIPTS, {"ids": [r.id for r in reports]})
        self._writer = writer
        self._author = (str(writer.org_id), str(writer.actor_id))
        self._receipts = {row.id: Receipt(*row[1:]) for row in stored_rows}
        self._contents = [report.content for report in reports]
        self._references = References(writer, self._contents)
        self._report_rows: list[dict[str, Any]] = []
        self._line_rows: list[dict[str, Any]] = []
        self._linked_ids: list[UUID] = []

    def add(self, report: PreparedReport) -> Receipt:
        stored = self._receipts.get(report.id)
        if (report.content.org_id, report.content.technician_id) != self._author:
            raise ForbiddenError("The report belongs to another user or organization.")
        if stored and stored.org_id != self._writer.org_id:
            raise ForbiddenError(f"id: {report.id} belongs to another organization.", "id")
        if stored and stored.content_hash != report.content_hash:
            raise SealedError
        if report.claimed_hash != report.content_hash:
            message = f"contentHash: The content has the hash {report.content_hash}."
            raise HashMismatchError(message, "contentHash")
        if stored:
            return stored
        self._receipts[report.id] = self._accept(report)
        return self._receipts[report.id]._replace(is_new=True)

    def _resolve_references(self, content: ReportContent) -> ResolvedMachine:
        try:
            return self._references.resolve(content)
        except MissingReferenceError:
            if not is_recovering(self._writer):
                raise
        rebuild_missing_rows(self._writer, content)
        self._references = References(self._writer, self._contents)
        return self._references.resolve(content)

    def _accept(self, report: PreparedReport) -> Receipt:
        writer, content = self._writer, report.content
        machine = self._resolve_references(content)
        self._references.archive_deleted_articles(content)
        has_customer_mismatch = machine.customer_id != content.customer_id
        details = create_receipt_details(machine.id, has_customer_mismatch)
        sequence, chain_value = writer.append_audit(
            AuditEntity.REPORT, report.id, "received", details, report.content_hash
        )
        row = derive_report_columns(content, writer.now) | {
            "machine_id": machine.id,
            "has_customer_mismatch": has_customer_mismatch,
            "changed_at": writer.create_change_stamp(),
            "audit_sequence": sequence,
            "audit_chain_value": chain_value,
            "content_hash": report.content_hash,
            "content": report.canonical_json,
        }
        self._report_rows.append(row | {name: format_array(row[name]) for name in ARRAY_COLUMNS})
        self._line_rows += derive_line_rows(content, row["service_at"])
        self._linked_ids.append(report.id)
        if content.corrects_report_id:
            self._linked_ids.append(UUID(content.corrects_report_id))
        return Receipt(writer.org_id, report.content_hash, writer.now, sequence, chain_value)

    def insert(self) -> None:
        if not self._report_rows:
            return
        copy_rows(self._writer.session, Report, self._report_rows)
        copy_rows(self._writer.session, RestockLine, self._line_rows)
        machine_ids = {row["machine_id"] for row in self._report_rows}
        machine_ids |= mark_superseded_reports(self._writer, self._linked_ids)
        update_last_visits(self._writer, machine_ids)


def ingest_reports(
    writer: OrganizationWriter, reports: Sequence[PreparedReport]
) -> list[Receipt | ApiError]:
    """Store the reports of `writer.actor_id`. Return a receipt or a refusal for each, in order."""
    if not reports:
        return []
    batch = ReportBatch(writer, reports)
    outcomes: list[Receipt | ApiError] = []
    for report in reports:
        try:
            outcomes.append(batch.add(report))
        except ApiError as error:
            outcomes.append(error)
    batch.insert()
    return outcomes
