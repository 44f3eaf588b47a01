"""The CSV and XLSX export of a filtered set, with one row per report or per restock line."""

from collections.abc import Iterator
from datetime import date
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

import orjson
from fastapi.responses import StreamingResponse
from sqlalchemy import Row, func, literal, select
from sqlalchemy.orm import Session

from vendseal.exports.responses import create_export_response
from vendseal.exports.table import Column, Table
from vendseal.exports.xlsx_writer import MAX_ROW_COUNT
from vendseal.hashing import hash_text
from vendseal.office.report_filter import Conditions
from vendseal.office.report_list import build_ordering
from vendseal.office.report_schemas import ReportExportQuery
from vendseal.reports.models import Report
from vendseal.services import Services

FETCH_SIZE = 500
SELECT_REPORTS = select(
    Report.id,
    Report.service_at,
    Report.sealed_at,
    Report.received_at,
    Report.machine_code,
    Report.location_label,
    Report.customer_name,
    Report.technician_name,
    Report.line_count,
    Report.superseded_by_id,
    Report.content_hash,
    Report.content,
)


class ExportRow(NamedTuple):
    """The documents stay parsed JSON: validating them again would double the export's time."""

    report: Row[*tuple[Any, ...]]
    # Both are empty for an altered report, whose content may not even be JSON.
    content: dict[str, Any]
    line: dict[str, Any]


def create_line_column(header: str, key: str, width: int = 14) -> Column[ExportRow]:
    return Column(header, lambda row: row.line.get(key), width)


def format_tasks(row: ExportRow) -> str:
    names = [(task["type"].capitalize(), task["note"]) for task in row.content.get("tasks", [])]
    return ", ".join(f"{name} ({note})" if note else name for name, note in names)


def count_photos(row: ExportRow) -> int | None:
    return len(row.content["photos"]) if row.content else None


def get_customer_signer(row: ExportRow) -> str | None:
    return row.content["signatures"][1]["signerName"] if row.content else None


def get_expiry(row: ExportRow) -> date | None:
    return date.fromisoformat(row.line["expiry"]) if row.line.get("expiry") else None


def build_columns(query: ReportExportQuery, time_zone: ZoneInfo) -> list[Column[ExportRow]]:
    visit_columns: list[Column[ExportRow]] = [
        Column("Service day", lambda row: row.report.service_at.astimezone(time_zone).date(), 12),
        Column(f"Sealed ({time_zone})", lambda row: row.report.sealed_at),
        Column("Machine code", lambda row: row.report.machine_code, 14),
        Column("Location", lambda row: row.report.location_label, 24),
        Column("Customer", lambda row: row.report.customer_name, 24),
        Column("Technician", lambda row: row.report.technician_name, 24),
    ]
    report_columns: list[Column[ExportRow]] = [
        Column("Tasks", format_tasks, 28),
        Column("Restock lines", lambda row: row.report.line_count),
        Column("Photos", count_photos, 8),
        Column("Notes", lambda row: row.content.get("notes"), 40),
        Column("Signed for customer by", get_customer_signer),
        Column(f"Received ({time_zone})", lambda row: row.report.received_at),
        Column("Content hash", lambda row: row.report.content_hash, 66),
    ]
    line_columns: list[Column[ExportRow]] = [
        create_line_column("Article", "articleName", 28),
        create_line_column("SKU", "sku"),
        create_line_column("Quantity", "quantity"),
        create_line_column("Unit", "unit", 8),
        create_line_column("Batch", "batch"),
        Column("Expiry", get_expiry, 12),
    ]
    return [
        *visit_columns,
        *(line_columns if query.rows == "lines" else report_columns),
        Column(
            "Replaced by a correction", lambda row: "Yes" if row.report.superseded_by_id else "No"
        ),
        Column("Altered after sealing", lambda row: "No" if row.content else "Yes"),
        Column("Report ID", lambda row: str(row.report.id), 38),
    ]


def iterate_rows(
    session: Session, scope: Conditions, query: ReportExportQuery
) -> Iterator[ExportRow]:
    statement = SELECT_REPORTS.where(*scope).order_by(*build_ordering(query))
    for report in session.execute(statement.execution_options(yield_per=FETCH_SIZE)):
        is_intact = hash_text(report.content) == report.content_hash
        content = orjson.loads(report.content) if is_intact else {}
        for line in content["restockLines"] if is_intact and query.rows == "lines" else [{}]:
            yield ExportRow(report, content, line)


def count_rows(session: Session, scope: Conditions, query: ReportExportQuery) -> int:
    """Count the rows of the export, and stop early once they are past Excel's limit."""
    row_count = Report.line_count if query.rows == "lines" else literal(1)
    reports = select(row_count.label("row_count")).select_from(Report).where(*scope, row_count > 0)
    counts = reports.limit(MAX_ROW_COUNT + 1).subquery()
    return session.scalar(select(func.sum(counts.c.row_count))) or 0


def create_report_table(
    session: Session, scope: Conditions, query: ReportExportQuery, time_zone: ZoneInfo
) -> Table[ExportRow]:
    title = "Restock lines" if query.rows == "lines" else "Reports"
    rows = iterate_rows(session, scope, query)
    return Table(title, build_columns(query, time_zone), rows, time_zone)


def export_report_rows(
    session: Session,
    services: Services,
    scope: Conditions,
    query: ReportExportQuery,
    time_zone: ZoneInfo,
) -> StreamingResponse:
    table = create_report_table(session, scope, query, time_zone)
    return create_export_response(
        table,
        query.format,
        file_stem=f"{table.title.lower()} {services.clock().astimezone(time_zone).date()}",
        row_count=count_rows(session, scope, query) if query.format == "xlsx" else 0,
    )
