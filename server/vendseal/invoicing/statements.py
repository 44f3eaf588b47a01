"""Sums due entries into one statement per customer."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.articles.models import Article
from vendseal.customers.models import Customer
from vendseal.database import IDS
from vendseal.invoicing.due_entries import DueEntry
from vendseal.invoicing.schemas import (
    EntryKind,
    GoodsLine,
    ServiceLine,
    Statement,
    StatementSummary,
    SupportingReport,
)
from vendseal.reports.content import TaskType
from vendseal.reports.models import RestockLine
from vendseal.text import fold_text

# The unit is the one that was signed for, so an article whose unit changed has two lines.
SELECT_GOODS = (
    select(
        RestockLine.customer_id,
        Article.id.label("article_id"),
        Article.name,
        Article.sku,
        RestockLine.unit,
        func.sum(RestockLine.quantity).label("quantity"),
        func.count(RestockLine.report_id.distinct()).label("report_count"),
    )
    .join(Article, Article.id == RestockLine.article_id)
    .where(RestockLine.report_id == IDS)
    .group_by(RestockLine.customer_id, Article.id, RestockLine.unit)
    .order_by(Article.name, Article.id, RestockLine.unit)
)


def summarize_customers(session: Session, entries: Sequence[DueEntry]) -> list[StatementSummary]:
    """Return the customers of `entries` by name."""
    kind_counts: dict[UUID, Counter[EntryKind]] = defaultdict(Counter)
    for entry in entries:
        kind_counts[entry.customer_id][entry.report.kind] += 1
    customers = session.scalars(
        select(Customer).where(Customer.id == IDS), {"ids": list(kind_counts)}
    )
    summaries = []
    for customer in sorted(customers, key=lambda row: (fold_text(row.name), row.id)):
        counts = kind_counts[customer.id]
        summaries.append(
            StatementSummary(
                customer_id=customer.id,
                customer_name=customer.name,
                billing_ref=customer.billing_ref,
                report_count=counts.total() - counts[EntryKind.REVERSAL],
                late_count=counts[EntryKind.LATE],
                reversal_count=counts[EntryKind.REVERSAL],
            )
        )
    return summaries


def build_statements(session: Session, entries: Sequence[DueEntry]) -> list[Statement]:
    statements = {
        summary.customer_id: Statement(**dict(summary), goods=[], services=[], reports=[])
        for summary in summarize_customers(session, entries)
    }
    for entry in entries:
        statements[entry.customer_id].reports.append(entry.report)
    for sign in (1, -1):
        report_ids = [entry.report.id for entry in entries if get_sign(entry.report) == sign]
        for row in session.execute(SELECT_GOODS, {"ids": report_ids}):
            line = GoodsLine.model_validate(row._asdict() | {"quantity": sign * row.quantity})
            statements[row.customer_id].goods.append(line)
        for statement in statements.values():
            statement.services += sum_services(statement.reports, sign)
    return list(statements.values())


def get_sign(report: SupportingReport) -> int:
    return -1 if report.kind is EntryKind.REVERSAL else 1


def sum_services(reports: Sequence[SupportingReport], sign: int) -> list[ServiceLine]:
    counts = Counter(
        task_type
        for report in reports
        if get_sign(report) == sign
        for task_type in report.task_types
    )
    return [
        ServiceLine(task_type=task_type, quantity=sign * counts[task_type])
        for task_type in TaskType
        if counts[task_type]
    ]
