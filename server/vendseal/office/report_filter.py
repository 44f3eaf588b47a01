"""The one definition of a filtered set of reports, for the table, exports, links and analytics."""

from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement, or_

from vendseal.invoicing.status import is_in_batch
from vendseal.office.period import Period, build_period_conditions
from vendseal.reports.content import TaskType
from vendseal.reports.models import Report
from vendseal.schemas import MAX_NAME_LENGTH, WithoutNul
from vendseal.text import fold_text

TRIGRAM_LENGTH = 3

Conditions = list[ColumnElement[bool]]
SearchText = Annotated[str, Field(max_length=MAX_NAME_LENGTH), WithoutNul]


class ReportFilter(Period):
    customer_id: UUID | None = None
    machine_id: UUID | None = None
    technician_id: UUID | None = None
    article_id: UUID | None = None
    invoice_batch_id: UUID | None = None
    task: TaskType | None = None
    text: SearchText = ""
    # Leaves out reports that a correction has replaced.
    latest_only: bool = False


def build_word_condition(word: str) -> ColumnElement[bool]:
    """The trigram index finds a word of one or two characters only at the start of a word."""
    if len(word) >= TRIGRAM_LENGTH:
        return Report.search_text.contains(word, autoescape=True)
    return or_(
        Report.search_text.startswith(word, autoescape=True),
        Report.search_text.contains(f" {word}", autoescape=True),
    )


def build_report_conditions(
    org_id: UUID, time_zone: ZoneInfo, report_filter: ReportFilter
) -> Conditions:
    conditions = [
        Report.org_id == org_id,
        *build_period_conditions(Report.service_at, report_filter, time_zone),
        *map(build_word_condition, fold_text(report_filter.text).split()),
    ]
    if report_filter.customer_id:
        conditions.append(Report.customer_id == report_filter.customer_id)
    if report_filter.machine_id:
        conditions.append(Report.machine_id == report_filter.machine_id)
    if report_filter.technician_id:
        conditions.append(Report.technician_id == report_filter.technician_id)
    if report_filter.article_id:
        conditions.append(Report.article_ids.contains([report_filter.article_id]))
    if report_filter.invoice_batch_id:
        conditions.append(is_in_batch(report_filter.invoice_batch_id))
    if report_filter.task:
        conditions.append(Report.task_types.contains([report_filter.task.value]))
    if report_filter.latest_only:
        conditions.append(Report.superseded_by_id.is_(None))
    return conditions
