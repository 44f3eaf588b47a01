"""The CSV and XLSX export of each insight: its whole table, not only one page."""

from collections.abc import Callable
from typing import Any, NamedTuple

from fastapi.responses import StreamingResponse
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.analytics import queries
from vendseal.analytics.queries import InsightScope, Statement
from vendseal.analytics.schemas import (
    Activity,
    ArticleTotal,
    InsightName,
    MachineActivity,
    MachineLabel,
    RestockTotal,
    UnservicedMachine,
    VisitBucket,
    WorkerActivity,
)
from vendseal.analytics.visits import count_visits
from vendseal.exports.responses import ExportFormat, create_export_response
from vendseal.exports.table import Column, Table
from vendseal.reports.content import TaskType
from vendseal.schemas import WireModel

FETCH_SIZE = 1000


def create_task_column(task_type: TaskType) -> Column[Activity]:
    return Column(task_type.capitalize(), lambda row: row.task_counts[task_type], 10)


ACTIVITY_COLUMNS: list[Column[Activity]] = [
    Column("Visits", lambda row: row.visit_count, 10),
    Column("Tasks", lambda row: row.task_count, 10),
    *map(create_task_column, TaskType),
]
MACHINE_COLUMNS: list[Column[MachineLabel]] = [
    Column("Machine code", lambda row: row.code),
    Column("Location", lambda row: row.location_label, 28),
    Column("Customer", lambda row: row.customer_name, 28),
]
ARTICLE_COLUMNS: list[Column[ArticleTotal]] = [
    Column("Article", lambda row: row.name, 28),
    Column("SKU", lambda row: row.sku),
    Column("Quantity", lambda row: row.quantity, 10),
    Column("Unit", lambda row: row.unit, 8),
]


class Export(NamedTuple):
    title: str
    create_statement: Callable[[InsightScope], Statement]
    schema: type[WireModel]
    columns: list[Column[Any]]


def describe_exports(scope: InsightScope) -> dict[InsightName, Export]:
    return {
        InsightName.WORKERS: Export(
            "Tasks per worker",
            queries.select_worker_activity,
            WorkerActivity,
            [Column("Technician", lambda row: row.name, 28), *ACTIVITY_COLUMNS],
        ),
        InsightName.MACHINES: Export(
            "Service per machine",
            queries.select_machine_activity,
            MachineActivity,
            [*MACHINE_COLUMNS, *ACTIVITY_COLUMNS],
        ),
        InsightName.ARTICLES: Export(
            "Restocked per article", queries.select_article_totals, ArticleTotal, ARTICLE_COLUMNS
        ),
        InsightName.RESTOCKS: Export(
            "Restocked per customer",
            queries.select_restock_totals,
            RestockTotal,
            [Column("Customer", lambda row: row.customer_name, 28), *ARTICLE_COLUMNS],
        ),
        InsightName.UNSERVICED: Export(
            "Longest without service",
            queries.select_unserviced_machines,
            UnservicedMachine,
            [
                *MACHINE_COLUMNS,
                Column(f"Last service ({scope.time_zone})", lambda row: row.last_service_at),
                Column("Days without service", lambda row: row.day_count),
            ],
        ),
    }


def create_visit_table(buckets: list[VisitBucket], scope: InsightScope) -> Table[VisitBucket]:
    columns: list[Column[VisitBucket]] = [
        Column(f"From ({scope.time_zone})", lambda row: row.first_day),
        Column(f"To ({scope.time_zone})", lambda row: row.last_day),
        Column("Visits", lambda row: row.visit_count),
    ]
    return Table("Visits over time", columns, buckets)


def export_insight_table(
    session: Session,
    name: InsightName,
    scope: InsightScope,
    export_format: ExportFormat,
) -> StreamingResponse:
    table: Table[Any]
    if name is InsightName.VISITS:
        buckets = count_visits(session, scope).buckets
        table, row_count = create_visit_table(buckets, scope), len(buckets)
    else:
        export = describe_exports(scope)[name]
        statement = export.create_statement(scope)
        rows = map(
            export.schema.model_validate,
            session.execute(statement.execution_options(yield_per=FETCH_SIZE)),
        )
        table = Table(export.title, export.columns, rows, scope.time_zone)
        counted_rows = statement.order_by(None).subquery()
        row_count = session.scalars(select(func.count()).select_from(counted_rows)).one()
    first_day = None if name is InsightName.UNSERVICED else scope.query.first_day
    days = [first_day, scope.query.last_day] if first_day else [scope.today]
    file_stem = " ".join([table.title.lower(), *(str(day) for day in days if day)])
    return create_export_response(table, export_format, file_stem, row_count)
