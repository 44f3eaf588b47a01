"""Names the record behind an audit entry or a problem, as users know it."""

from contextlib import suppress
from uuid import UUID

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.audit.findings import AuditProblem
from vendseal.audit.models import AuditEntity, AuditEntry
from vendseal.audit.schemas import AuditFinding
from vendseal.reports.models import Report

# Each template takes the details of an entry.
NAME_TEMPLATES: dict[str, str] = {
    AuditEntity.CUSTOMER: "{name}",
    AuditEntity.ARTICLE: "{name}",
    AuditEntity.MACHINE: "{qrCode} · {locationLabel}",
    AuditEntity.USER: "{displayName}",
    AuditEntity.INVOICE_BATCH: "Batch {number}",
}
REPORT_NAME = (Report.machine_code + " · " + Report.location_label).label("report_name")


def format_recorded_name(entity: str, details: str) -> str | None:
    # An altered entry may hold anything, and must still be listed.
    with suppress(KeyError, TypeError, orjson.JSONDecodeError):
        return NAME_TEMPLATES[entity].format_map(orjson.loads(details))
    return None


def describe_problem(session: Session, org_id: UUID, problem: AuditProblem) -> AuditFinding:
    finding = AuditFinding(
        kind=problem.kind,
        entity=problem.entity,
        identifier=problem.identifier,
        record_name=None,
        report_id=None,
    )
    if problem.entity in NAME_TEMPLATES:
        finding.record_name = _load_last_recorded_name(session, org_id, problem)
    elif problem.entity in (AuditEntity.REPORT, "file"):
        is_subject = (
            Report.media_keys.contains([problem.identifier])
            if problem.entity == "file"
            else Report.id == UUID(problem.identifier)
        )
        statement = select(Report.id, REPORT_NAME).where(Report.org_id == org_id, is_subject)
        if report := session.execute(statement.limit(1)).first():
            finding.report_id, finding.record_name = report
    return finding


def _load_last_recorded_name(session: Session, org_id: UUID, problem: AuditProblem) -> str | None:
    """The row itself is altered or gone, so the name comes from the chain."""
    details = session.scalar(
        select(AuditEntry.details)
        .where(AuditEntry.org_id == org_id, AuditEntry.entity_id == UUID(problem.identifier))
        .order_by(AuditEntry.sequence.desc())
        .limit(1)
    )
    return format_recorded_name(problem.entity, details) if details else None
