"""The CSV and XLSX export of a filtered set, with one row per report or per restock line."""

from collections.abc import Iterator
from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

import orjson
from fastapi.responses import StreamingResponse
from sqlalchemy import Select, func, literal, select
from sqlalchemy.orm import Session

from vendseal.exports.responses import create_export_response
from vendseal.exports.table import Column, Table
from vendseal.exports.xlsx_writer import MAX_ROW_COUNT
from vendseal.office.report_filter import Conditions
from vendseal.office.report_list import build_ordering
from vendseal.office.report_schemas import ReportExportQuery
from vendseal.reports.models import Report
from vendseal.services import Services

FETCH_SIZE = 500


class ExportRow(NamedTuple):
    """The documents stay parsed JSON: validating them again would double the export's time."""

    content: dict[str, Any]
    line: dict[str, Any]
    content_hash: str
    received_at: datetime
    service_at: datetime
    superseded_by_id: UUID | None


def create_content_column(header: str, key: str, width: int = 24) -> Column[ExportRow]:
    return Column(header, lambda row: row.content[key], width)


def create_line_column(header: str, key: str, width: int = 14) -> Column[ExportRow]:
    return Column(header, lambda row: row.line[key], width)


def format_tasks(row: ExportRow) -> str:
    names = [(task["type"].capitalize(), task["note"]) for task in row.content["tasks"]]
    return ", ".join(f"{name} ({note})" if note else name for name, note in names)


def get_expiry(row: ExportRow) -> date | None:
    return date.fromisoformat(row.line["expiry"]) if row.line["expiry"] else None


def build_columns(query: ReportExportQuery, time_zone: ZoneInfo) -> list[Column[ExportRow]]:
    visit_columns: list[Column[ExportRow]] = [
        Column("Service day", lambda row: row.service_at.astimezone(time_zone).date(), 12),
        Column(
            f"Sealed ({time_zone})", lambda row: datetime.fromisoformat(row.content["sealedAt"])
        ),
        create_content_column("Machine code", "machineCode", 14),
        create_content_column("Location", "locationLabel"),
        create_content_column("Customer", "customerName"),
        create_content_column("Technician", "technicianName"),
    ]
    report_columns: list[Column[ExportRow]] = [
        Column("Tasks", format_tasks, 28),
        Column("Restock lines", lambda row: len(row.content["restockLines"])),
        Column("Photos", lambda row: len(row.content["photos"]), 8),
        create_content_column("Notes", "notes", 40),
        Column("Signed for customer by", lambda row: row.content["signatures"][1]["signerName"]),
        Column(f"Received ({time_zone})", lambda row: row.received_at),
        Column("Content hash", lambda row: row.content_hash, 66),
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
        Column("Replaced by a correction", lambda row: "Yes" if row.superseded_by_id else "No"),
        create_content_column("Report ID", "id", 38),
    ]


def iterate_rows(
    services: Services, statement: Select[*tuple[Any, ...]], query: ReportExportQuery
) -> Iterator[ExportRow]:
    with services.open_session() as session:
        for text, *columns in session.execute(statement.execution_options(yield_per=FETCH_SIZE)):
            content = orjson.loads(text)
            for line in content["restockLines"] if query.rows == "lines" else [{}]:
                yield ExportRow(content, line, *columns)


def count_rows(session: Session, scope: Conditions, query: ReportExportQuery) -> int:
    """Count the rows of the export, and stop early once they are past Excel's limit."""
    row_count = Report.line_count if query.rows == "lines" else literal(1)
    reports = select(row_count.label("row_count")).select_from(Report).where(*scope, row_count > 0)
    counts = reports.limit(MAX_ROW_COUNT + 1).subquery()
    return session.scalar(select(func.sum(counts.c.row_count))) or 0


def create_report_table(
    services: Services, scope: Conditions, query: ReportExportQuery, time_zone: ZoneInfo
) -> Table[ExportRow]:
    statement = (
        select(
            Report.content,
            Report.content_hash,
            Report.received_at,
            Report.service_at,
            Report.superseded_by_id,
        )
        .where(*scope)
        .order_by(*build_ordering(query))
    )
    title = "Restock lines" if query.rows == "lines" else "Reports"
    rows = iterate_rows(services, statement, query)
    return Table(title, build_columns(query, time_zone), rows, time_zone)


def export_report_rows(
    session: Session,
    services: Services,
    scope: Conditions,
    query: ReportExportQuery,
    time_zone: ZoneInfo,
) -> StreamingResponse:
    table = create_report_table(services, scope, query, time_zone)
    return create_export_response(
        table,
        query.format,
        file_stem=f"{table.title.lower()} {services.clock().astimezone(time_zone).date()}",
        row_count=count_rows(session, scope, query) if query.format == "xlsx" else 0,
    )
