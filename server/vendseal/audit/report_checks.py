"""Compares reports, and the columns and rows derived from them, with their audit entries."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import Enum, Select, Text, Uuid, cast, exists, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from vendseal.all_models import Base
from vendseal.audit.chain import ChainLink
from vendseal.audit.findings import AuditProblem, ProblemKind
from vendseal.audit.models import AuditEntity, AuditEntry
from vendseal.database import IDS
from vendseal.hashing import hash_text, serialize_canonical
from vendseal.reports.content import ReportContent
from vendseal.reports.corrections import find_outdated_marks, load_versions
from vendseal.reports.document import (
    create_receipt_details,
    derive_line_rows,
    derive_report_columns,
)
from vendseal.reports.models import Report, RestockLine


def select_with_text_ids(model: type[Base]) -> Select[*tuple[Any, ...]]:
    """Select every column, with ids and enums as the strings that report content has.

    A foreign key column has a type only once its target is imported, which `all_models` ensures.
    """

    def convert(column: Any) -> Any:
        if isinstance(column.type, ARRAY):
            return cast(column, ARRAY(Text))
        return cast(column, Text) if isinstance(column.type, Uuid | Enum) else column

    return select(*map(convert, model.__table__.columns))


SELECT_REPORTS = select_with_text_ids(Report).where(Report.id == IDS)
SELECT_LINES = (
    select_with_text_ids(RestockLine)
    .where(RestockLine.report_id == IDS)
    .order_by(RestockLine.position)
)


def create_problem(
    kind: ProblemKind, report_id: object, detail: str, sequence: int | None = None
) -> AuditProblem:
    return AuditProblem(kind, AuditEntity.REPORT, str(report_id), detail, sequence)


def find_alteration(
    link: ChainLink, chain_value: str, report: Mapping[Any, Any], lines: list[dict[str, Any]]
) -> str | None:
    if hash_text(report["content"]) != link.content_hash:
        return "the content does not have the recorded hash"
    try:
        content = ReportContent.model_validate_json(report["content"])
    except ValidationError:
        return "the content is not a valid report"
    expected = derive_report_columns(content, link.recorded_at) | {
        "content_hash": link.content_hash,
        "audit_sequence": link.sequence,
        "audit_chain_value": chain_value,
    }
    if names := [name for name, value in expected.items() if report[name] != value]:
        return f"{', '.join(names)} differs from the sealed record"
    details = create_receipt_details(UUID(report["machine_id"]), report["has_customer_mismatch"])
    if serialize_canonical(details) != link.details:
        return "machine_id or has_customer_mismatch differs from the sealed record"
    if lines != derive_line_rows(content, expected["service_at"]):
        return "its restock_lines differ from the sealed record"
    return None


def check_reports(
    session: Session, entries: Sequence[tuple[ChainLink, str]]
) -> Iterator[AuditProblem]:
    """`entries` holds the report entries of one chunk of the chain, with their chain values."""
    parameters = {"ids": [link.entity_id for link, _ in entries]}
    connection = session.connection()
    reports = {row["id"]: row for row in connection.execute(SELECT_REPORTS, parameters).mappings()}
    lines: dict[str, list[dict[str, Any]]] = defaultdict(list)
    for line in connection.execute(SELECT_LINES, parameters):
        lines[line.report_id].append(line._asdict())
    for link, chain_value in entries:
        report_id = str(link.entity_id)
        if report_id not in reports:
            detail = "the row does not exist"
            yield create_problem(ProblemKind.MISSING, report_id, detail, link.sequence)
        elif alteration := find_alteration(link, chain_value, reports[report_id], lines[report_id]):
            yield create_problem(ProblemKind.ALTERED, report_id, alteration, link.sequence)


def find_unaudited_reports(session: Session, org_id: UUID) -> Iterator[AuditProblem]:
    is_audited = exists().where(
        AuditEntry.org_id == org_id,
        AuditEntry.sequence == Report.audit_sequence,
        AuditEntry.entity_id == Report.id,
    )
    for report_id in session.scalars(select(Report.id).where(Report.org_id == org_id, ~is_audited)):
        yield create_problem(ProblemKind.UNAUDITED, report_id, "no entry covers it")


def check_correction_marks(session: Session, org_id: UUID) -> Iterator[AuditProblem]:
    is_linked = or_(Report.corrects_report_id.is_not(None), Report.superseded_by_id.is_not(None))
    unchecked_ids = set(
        session.scalars(select(Report.id).where(Report.org_id == org_id, is_linked))
    )
    while unchecked_ids:
        versions = load_versions(session, org_id, unchecked_ids.pop())
        unchecked_ids -= {version.id for version in versions}
        for version, _ in find_outdated_marks(versions):
            detail = "superseded_by_id does not name its latest correction"
            yield create_problem(ProblemKind.ALTERED, version.id, detail)
