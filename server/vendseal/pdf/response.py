"""Loads what a service report shows and returns the PDF as a download."""

from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.exports.responses import create_download_headers
from vendseal.hashing import hash_text
from vendseal.media.models import MediaFile
from vendseal.media.service import has_matching_hash
from vendseal.media.store import MediaStore
from vendseal.office.report_detail import get_report, parse_content
from vendseal.office.report_filter import Conditions
from vendseal.organizations.models import Organization
from vendseal.pdf.printable_report import PrintableReport, ReportReference, format_report_number
from vendseal.pdf.service_report import render_service_report
from vendseal.reports.models import Report
from vendseal.reports.schemas import AuditProof


def create_pdf_response(pdf: bytes, file_stem: str) -> Response:
    headers = create_download_headers(file_stem, "pdf")
    return Response(pdf, media_type="application/pdf", headers=headers)


def create_report_pdf_response(
    session: Session, media_store: MediaStore, scope: Conditions, report_id: UUID
) -> Response:
    """`scope` holds the conditions that limit what the caller may see."""
    report = get_report(session, scope, report_id)
    organization = session.get_one(Organization, report.org_id)
    time_zone = ZoneInfo(organization.time_zone)
    printable_report = PrintableReport(
        content=parse_content(report),
        content_hash=report.content_hash,
        has_matching_hash=hash_text(report.content) == report.content_hash,
        received_at=report.received_at,
        audit_proof=AuditProof(
            sequence=report.audit_sequence, chain_value=report.audit_chain_value
        ),
        organization_name=organization.name,
        time_zone=time_zone,
        files=_read_uploaded_files(session, media_store, report),
        corrected_report=_load_reference(session, scope, report.corrects_report_id),
        latest_version=_load_reference(session, scope, report.superseded_by_id),
    )
    day = report.sealed_at.astimezone(time_zone).date()
    file_stem = f"service-report-{day}-{format_report_number(str(report.id))}-{report.machine_code}"
    return create_pdf_response(render_service_report(printable_report), file_stem)


def _read_uploaded_files(
    session: Session, media_store: MediaStore, report: Report
) -> dict[str, bytes | None]:
    keys = session.scalars(
        select(MediaFile.key).where(
            MediaFile.org_id == report.org_id, MediaFile.key.in_(report.media_keys)
        )
    )
    files = {key: media_store.read(report.org_id, key) for key in keys}
    return {
        key: data if data and has_matching_hash(key, data) else None for key, data in files.items()
    }


def _load_reference(
    session: Session, scope: Conditions, report_id: UUID | None
) -> ReportReference | None:
    if report_id is None:
        return None
    sealed_at = session.scalar(select(Report.sealed_at).where(Report.id == report_id, *scope))
    return ReportReference(str(report_id), sealed_at)
