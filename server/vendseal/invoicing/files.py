"""Renders the files that a batch hands to the accounting system."""

import io
from collections.abc import Iterator, Sequence
from typing import NamedTuple
from zoneinfo import ZoneInfo

from vendseal.exports.csv_writer import stream_csv
from vendseal.exports.table import Column, Table
from vendseal.exports.xlsx_writer import write_xlsx
from vendseal.invoicing.models import InvoiceBatch, InvoiceFileName
from vendseal.invoicing.schemas import EntryKind, Statement, SupportingReport

ENTRY_LABELS = {
    EntryKind.CHARGE: "Charge",
    EntryKind.LATE: "Charge from an earlier period",
    EntryKind.CORRECTION: "Charge for a correction",
    EntryKind.REVERSAL: "Reversal",
}


class LineRow(NamedTuple):
    statement: Statement
    category: str
    sku: str | None
    description: str
    quantity: int
    unit: str
    report_count: int


class ReportRow(NamedTuple):
    statement: Statement
    report: SupportingReport


def render_files(
    batch: InvoiceBatch, statements: Sequence[Statement], time_zone: ZoneInfo
) -> dict[InvoiceFileName, bytes]:
    lines = create_line_table(batch, statements, time_zone)
    reports = create_report_table(batch, statements, time_zone)
    workbook = io.BytesIO()
    write_xlsx([lines, reports], workbook)
    return {
        InvoiceFileName.WORKBOOK: workbook.getvalue(),
        InvoiceFileName.LINES: b"".join(stream_csv(lines)),
        InvoiceFileName.REPORTS: b"".join(stream_csv(reports)),
    }


def iterate_line_rows(statement: Statement) -> Iterator[LineRow]:
    for line in statement.goods:
        yield LineRow(
            statement, "Goods", line.sku, line.name, line.quantity, line.unit, line.report_count
        )
    for service in statement.services:
        name, quantity = service.task_type.capitalize(), service.quantity
        yield LineRow(statement, "Service", None, name, quantity, "visit", abs(quantity))


def create_line_table(
    batch: InvoiceBatch, statements: Sequence[Statement], time_zone: ZoneInfo
) -> Table[LineRow]:
    columns: list[Column[LineRow]] = [
        Column("Batch", lambda _: batch.number, 8),
        Column("From", lambda _: batch.first_day, 12),
        Column("To", lambda _: batch.last_day, 12),
        Column("Time zone", lambda _: str(time_zone)),
        Column("Customer", lambda row: row.statement.customer_name, 28),
        Column("Billing reference", lambda row: row.statement.billing_ref),
        Column("Entry", lambda row: "Reversal" if row.quantity < 0 else "Charge", 10),
        Column("Type", lambda row: row.category, 10),
        Column("SKU", lambda row: row.sku),
        Column("Description", lambda row: row.description, 28),
        Column("Quantity", lambda row: row.quantity, 10),
        Column("Unit", lambda row: row.unit, 8),
        Column("Reports", lambda row: row.report_count, 10),
    ]
    rows = [row for statement in statements for row in iterate_line_rows(statement)]
    return Table("Invoice lines", columns, rows)


def create_report_table(
    batch: InvoiceBatch, statements: Sequence[Statement], time_zone: ZoneInfo
) -> Table[ReportRow]:
    columns: list[Column[ReportRow]] = [
        Column("Batch", lambda _: batch.number, 8),
        Column("Customer", lambda row: row.statement.customer_name, 28),
        Column("Billing reference", lambda row: row.statement.billing_ref),
        Column("Entry", lambda row: ENTRY_LABELS[row.report.kind], 28),
        Column(f"Serviced ({time_zone})", lambda row: row.report.service_at),
        Column("Machine code", lambda row: row.report.machine_code),
        Column("Location", lambda row: row.report.location_label, 28),
        Column("Technician", lambda row: row.report.technician_name, 24),
        Column("Tasks", lambda row: ", ".join(map(str.capitalize, row.report.task_types)), 28),
        Column("Report ID", lambda row: str(row.report.id), 38),
        Column("Content hash", lambda row: row.report.content_hash, 66),
    ]
    rows = [
        ReportRow(statement, report) for statement in statements for report in statement.reports
    ]
    return Table("Supporting reports", columns, rows, time_zone)
