from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field, TypeAdapter

from vendseal.articles.schemas import Unit
from vendseal.office.period import Day, Period
from vendseal.reports.content import TaskType
from vendseal.schemas import Timestamp, WireModel


class InvoicePeriod(Period):
    first_day: Day = Field(alias="from")
    last_day: Day = Field(alias="to")


class InvoiceScope(InvoicePeriod):
    # None stands for all customers.
    customer_id: UUID | None = None


class EntryKind(StrEnum):
    CHARGE = "charge"
    # A charge for a report from before the period.
    LATE = "late"
    # A charge for a report that replaces another.
    CORRECTION = "correction"
    REVERSAL = "reversal"


class SupportingReport(WireModel):
    id: UUID
    kind: EntryKind
    service_at: Timestamp
    machine_code: str
    location_label: str
    technician_name: str
    task_types: list[TaskType]
    content_hash: str


class GoodsLine(WireModel):
    article_id: UUID
    name: str
    sku: str | None
    unit: Unit
    # Negative for reversals, which have lines of their own.
    quantity: int
    report_count: int


class ServiceLine(WireModel):
    task_type: TaskType
    # The number of visits with this task. Negative for reversals.
    quantity: int


class StatementSummary(WireModel):
    customer_id: UUID
    customer_name: str
    billing_ref: str | None
    # The charged reports, including the late ones.
    report_count: int
    late_count: int
    reversal_count: int


class Statement(StatementSummary):
    """What one customer is billed for."""

    goods: list[GoodsLine]
    services: list[ServiceLine]
    reports: list[SupportingReport]


STATEMENTS = TypeAdapter(list[Statement])


class InvoiceDraft(WireModel):
    customers: list[StatementSummary]
    # Reports from before the period that are not invoiced and that the batch would leave out.
    earlier_report_count: int
    earliest_day: date | None


class BatchReference(WireModel):
    id: UUID
    number: int


class BatchItem(BatchReference):
    first_day: date = Field(alias="from")
    last_day: date = Field(alias="to")
    customer_name: str | None
    report_count: int
    reversal_count: int
    created_at: Timestamp
    created_by_name: str
    voided_at: Timestamp | None
    voided_by_name: str | None


class BatchDetail(BatchItem):
    customers: list[StatementSummary]
