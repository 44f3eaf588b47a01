from enum import StrEnum
from typing import Literal
from uuid import UUID

from vendseal.exports.responses import ExportFormat
from vendseal.invoicing.schemas import BatchReference
from vendseal.office.paging import PageQuery
from vendseal.office.report_filter import ReportFilter
from vendseal.reports.content import ReportContent, TaskType
from vendseal.reports.schemas import AuditProof
from vendseal.schemas import Timestamp, WireModel

SortKey = Literal["sealed", "machine", "customer", "technician"]


class ClockFlag(StrEnum):
    SEALED_AFTER_RECEIPT = "sealedAfterReceipt"
    SEALED_BEFORE_START = "sealedBeforeStart"
    SEALED_LONG_BEFORE_RECEIPT = "sealedLongBeforeReceipt"


class ReportOrder(WireModel):
    sort: SortKey = "sealed"
    direction: Literal["asc", "desc"] = "desc"


class ReportPageQuery(ReportFilter, ReportOrder, PageQuery):
    pass


class ReportExportQuery(ReportFilter, ReportOrder):
    format: ExportFormat
    rows: Literal["reports", "lines"] = "reports"


class RecordStatus(WireModel):
    is_hash_valid: bool
    is_corrected: bool
    has_customer_mismatch: bool
    clock_flag: ClockFlag | None
    missing_media_keys: list[str]


class ReportListItem(WireModel):
    id: UUID
    sealed_at: Timestamp
    machine_code: str
    location_label: str
    customer_name: str
    technician_name: str
    task_types: list[TaskType]
    line_count: int
    status: RecordStatus


class ReportDetail(WireModel):
    content: ReportContent
    content_hash: str
    received_at: Timestamp
    audit_proof: AuditProof
    status: RecordStatus
    # Each is None unless the caller may open that report.
    original_id: UUID | None
    correction_id: UUID | None
    # The batch that bills the report. A share link never shows it.
    invoice_batch: BatchReference | None = None


class ReportTotals(WireModel):
    report_count: int
    # These leave out reports that a correction has replaced.
    visit_count: int
    serviced_machine_count: int
    line_count: int
    not_invoiced_count: int
    # All machines of the organization, whatever the filter.
    machine_count: int
