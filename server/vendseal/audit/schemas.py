from uuid import UUID

from vendseal.audit.findings import ProblemKind
from vendseal.audit.models import AuditEntity
from vendseal.office.paging import PageQuery
from vendseal.office.report_filter import SearchText
from vendseal.schemas import Timestamp, WireModel


class AuditQuery(PageQuery):
    entity: AuditEntity | None = None
    # Search text: anything but an entry's number matches nothing.
    sequence: SearchText = ""


class AuditItem(WireModel):
    sequence: int
    entity: str
    entity_id: UUID
    action: str
    # What users call the record. None for the subscription, and for a record that is gone.
    record_name: str | None
    # None for an operator command.
    actor_name: str | None
    recorded_at: Timestamp
    content_hash: str
    chain_value: str


class AuditFinding(WireModel):
    kind: ProblemKind
    entity: str
    identifier: str
    record_name: str | None
    # The stored report that the finding is about, or that its file belongs to.
    report_id: UUID | None


class VerificationResult(WireModel):
    problem_count: int
    # The first of the problems.
    findings: list[AuditFinding]


class VerificationUpdate(WireModel):
    """`checked` and `total` count entries and files. Only the last update has a `result`."""

    checked: int
    total: int
    result: VerificationResult | None
