import re
from collections.abc import Iterable, Sequence
from typing import Annotated, Any

from fastapi import APIRouter, Query
from sqlalchemy import Row, false, select

from vendseal.audit.findings import AuditProblem, AuditProgress
from vendseal.audit.models import AuditEntry
from vendseal.audit.record_names import REPORT_NAME, describe_problem, format_recorded_name
from vendseal.audit.schemas import AuditItem, AuditQuery, VerificationResult, VerificationUpdate
from vendseal.audit.verification import verify_snapshot
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, SessionDep, StreamSessionDep
from vendseal.office.paging import Page, fetch_page
from vendseal.organizations.models import User
from vendseal.reports.models import Report

router = APIRouter(prefix="/api/office/audit", tags=["audit"])

MAX_FINDING_COUNT = 50


def create_items(rows: Sequence[Row[Any]]) -> list[AuditItem]:
    return [
        AuditItem(
            **row._asdict(),
            record_name=row.report_name or format_recorded_name(row.entity, row.details),
        )
        for row in rows
    ]


@router.get("/entries")
def list_audit_entries(
    query: Annotated[AuditQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> Page[AuditItem]:
    statement = (
        select(AuditEntry.__table__, User.display_name.label("actor_name"), REPORT_NAME)
        .outerjoin(User, (User.id == AuditEntry.actor_id) & (User.org_id == admin.org_id))
        .outerjoin(Report, (Report.id == AuditEntry.entity_id) & (Report.org_id == admin.org_id))
        .where(AuditEntry.org_id == admin.org_id)
        .order_by(AuditEntry.sequence.desc())
    )
    if query.entity:
        statement = statement.where(AuditEntry.entity == query.entity.value)
    if query.sequence:
        is_number = re.fullmatch(r"[0-9]{1,18}", query.sequence)
        statement = statement.where(
            AuditEntry.sequence == int(query.sequence) if is_number else false()
        )
    return fetch_page(session, statement, query.page, create_items)


@router.post("/verification")
def run_audit_verification(
    admin: CurrentAdmin, session: StreamSessionDep, services: ServicesDep
) -> Iterable[VerificationUpdate]:
    """Stream the progress as JSON Lines. A stream that ends without a `result` was interrupted."""
    progress = AuditProgress(checked=0, total=0)
    problems: list[AuditProblem] = []
    problem_count = 0
    for item in verify_snapshot(session, services, admin.org_id):
        if isinstance(item, AuditProgress):
            progress = item
            yield VerificationUpdate(checked=item.checked, total=item.total, result=None)
        else:
            problem_count += 1
            if problem_count <= MAX_FINDING_COUNT:
                problems.append(item)
    findings = [describe_problem(session, admin.org_id, problem) for problem in problems]
    result = VerificationResult(problem_count=problem_count, findings=findings)
    yield VerificationUpdate(checked=progress.checked, total=progress.total, result=result)
