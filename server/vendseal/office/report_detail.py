"""Reads of one report. `scope` holds the conditions that limit what the caller may see."""

from uuid import UUID

from fastapi import Response
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.errors import ConflictError, NotFoundError
from vendseal.media.service import create_media_response
from vendseal.office.record_status import check_records
from vendseal.office.report_filter import Conditions
from vendseal.office.report_schemas import ReportDetail
from vendseal.reports.content import ReportContent
from vendseal.reports.models import Report
from vendseal.reports.schemas import AuditProof
from vendseal.services import Services


def get_report(session: Session, scope: Conditions, report_id: UUID) -> Report:
    report = session.scalar(select(Report).where(Report.id == report_id, *scope))
    if report is None:
        raise NotFoundError("This report does not exist.")
    return report


def parse_content(report: Report) -> ReportContent:
    try:
        return ReportContent.model_validate_json(report.content)
    except ValidationError as error:
        message = "This report was altered after it was sealed and can no longer be read."
        raise ConflictError(message) from error


def load_report_detail(session: Session, scope: Conditions, report_id: UUID) -> ReportDetail:
    report = get_report(session, scope, report_id)

    def find_visible_id(other_id: UUID | None) -> UUID | None:
        return other_id and session.scalar(select(Report.id).where(Report.id == other_id, *scope))

    return ReportDetail(
        content=parse_content(report),
        content_hash=report.content_hash,
        received_at=report.received_at,
        audit_proof=AuditProof(
            sequence=report.audit_sequence, chain_value=report.audit_chain_value
        ),
        status=check_records(session, [report])[0],
        original_id=find_visible_id(report.corrects_report_id),
        correction_id=find_visible_id(report.superseded_by_id),
    )


def create_report_media_response(services: Services, report: Report, key: str) -> Response:
    if key not in report.media_keys:
        raise NotFoundError("This report has no such file.")
    return create_media_response(services, report.org_id, key)
