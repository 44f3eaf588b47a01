from typing import Any

from sqlalchemy.orm import Session

from vendseal.auth.login_events import record_pushed_event
from vendseal.auth.schemas import LoginEventInput
from vendseal.auth.sessions import Principal
from vendseal.errors import ApiError, ConflictError, ForbiddenError
from vendseal.organizations.models import Role
from vendseal.organizations.writer import OrganizationWriter, lock_organization
from vendseal.reports.document import PreparedReport, prepare_report
from vendseal.reports.ingest import ingest_reports
from vendseal.reports.schemas import AuditProof
from vendseal.schemas import validate_input
from vendseal.services import Services
from vendseal.sync.catalog_push import CATALOG_ENTITIES
from vendseal.sync.push_body import PushedRows, get_pushed_id
from vendseal.sync.schemas import PushEntity, PushResult


def create_refusal(entity: PushEntity, row_id: str, error: ApiError) -> PushResult:
    return PushResult(
        entity=entity, id=row_id, status=error.status, code=error.code, message=error.message
    )


def push_catalog_row(
    writer: OrganizationWriter, role: Role, entity: PushEntity, row: object
) -> PushResult:
    row_id = get_pushed_id(entity, row)
    try:
        if role is not Role.ADMIN:
            raise ForbiddenError(f"Only an admin can change a {entity}.")
        code = CATALOG_ENTITIES[entity].push(writer, row)
        result = PushResult(entity=entity, id=row_id, status=200, code=code)
    except ApiError as error:
        result = create_refusal(entity, row_id, error)
    if stored_row := CATALOG_ENTITIES[entity].find_stored_row(writer, row_id):
        result.stored_row = stored_row
    return result


def push_catalog(writer: OrganizationWriter, role: Role, rows: PushedRows) -> list[PushResult]:
    for entity, catalog in CATALOG_ENTITIES.items():
        catalog.preload_rows(writer, (get_pushed_id(entity, row) for row in rows[entity]))
    entries = [(entity, row) for entity in CATALOG_ENTITIES for row in rows[entity]]
    results = [push_catalog_row(writer, role, *entry) for entry in entries]
    # A later row can resolve a conflict: it moves a deleted customer's machine or frees a code.
    return [
        push_catalog_row(writer, role, *entry) if result.status == ConflictError.status else result
        for entry, result in zip(entries, results, strict=True)
    ]


def prepare_or_refuse(row: Any) -> PreparedReport | PushResult:
    try:
        return prepare_report(row)
    except ApiError as error:
        return create_refusal("report", get_pushed_id("report", row), error)


def push_reports(
    writer: OrganizationWriter, rows: list[PreparedReport | PushResult]
) -> list[PushResult]:
    reports = [row for row in rows if isinstance(row, PreparedReport)]
    outcomes = iter(ingest_reports(writer, reports))

    def create_result(report: PreparedReport) -> PushResult:
        outcome = next(outcomes)
        if isinstance(outcome, ApiError):
            return create_refusal("report", report.content.id, outcome)
        return PushResult(
            entity="report",
            id=report.content.id,
            status=200,
            code="applied" if outcome.is_new else "unchanged",
            received_at=outcome.received_at,
            audit_proof=AuditProof(
                sequence=outcome.audit_sequence, chain_value=outcome.audit_chain_value
            ),
        )

    return [create_result(row) if isinstance(row, PreparedReport) else row for row in rows]


def push_login_event(writer: OrganizationWriter, principal: Principal, row: object) -> PushResult:
    row_id = get_pushed_id("loginEvent", row)
    try:
        event = validate_input(LoginEventInput, row)
        is_new = record_pushed_event(writer.session, writer.now, principal.user_id, event)
    except ApiError as error:
        return create_refusal("loginEvent", row_id, error)
    code = "applied" if is_new else "unchanged"
    return PushResult(entity="loginEvent", id=row_id, status=200, code=code)


def apply_push(
    session: Session, services: Services, principal: Principal, rows: PushedRows
) -> list[PushResult]:
    """Every rule refuses a row before it writes, so a refusal needs no rollback."""
    reports = [prepare_or_refuse(row) for row in rows["report"]]
    with lock_organization(session, services, principal.org_id, principal.user_id) as writer:
        results = push_catalog(writer, principal.role, rows)
        results += push_reports(writer, reports)
        results += [push_login_event(writer, principal, row) for row in rows["loginEvent"]]
    return results
