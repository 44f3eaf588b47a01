"""The read-only routes behind a share link."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy import select

from vendseal.dependencies import ServicesDep, SessionDep, StreamSessionDep
from vendseal.media.service import MediaKey
from vendseal.office import report_detail
from vendseal.office.paging import Page
from vendseal.office.report_export import export_report_rows
from vendseal.office.report_list import fetch_report_page
from vendseal.office.report_schemas import (
    ReportDetail,
    ReportExportQuery,
    ReportListItem,
    ReportPageQuery,
)
from vendseal.pdf.response import create_report_pdf_response
from vendseal.sharing.models import SharedReport
from vendseal.sharing.schemas import SharedOverview
from vendseal.sharing.viewer import CurrentViewer, authenticate_viewer
from vendseal.subscriptions.gate import create_subscription_gate

router = APIRouter(
    prefix="/api/shared",
    tags=["sharing"],
    dependencies=[Depends(create_subscription_gate(authenticate_viewer))],
)


@router.get("/overview")
def get_shared_overview(viewer: CurrentViewer, session: SessionDep) -> SharedOverview:
    link = viewer.link
    report_ids = select(SharedReport.report_id).where(SharedReport.link_id == link.id)
    return SharedOverview(
        name=link.name,
        org_name=viewer.organization.name,
        time_zone=viewer.organization.time_zone,
        report_count=link.report_count,
        created_at=link.created_at,
        expires_at=link.expires_at,
        only_report_id=session.scalar(report_ids) if link.report_count == 1 else None,
    )


@router.get("/reports")
def list_shared_reports(
    query: Annotated[ReportPageQuery, Query()], viewer: CurrentViewer, session: SessionDep
) -> Page[ReportListItem]:
    scope = viewer.build_scope(query)
    return fetch_report_page(session, viewer.link.org_id, scope, query)


@router.get("/reports/export", response_class=Response)
def export_shared_reports(
    query: Annotated[ReportExportQuery, Query()],
    viewer: CurrentViewer,
    session: StreamSessionDep,
    services: ServicesDep,
) -> Response:
    return export_report_rows(session, services, viewer.build_scope(query), query, viewer.time_zone)


@router.get("/reports/{report_id}")
def get_shared_report(report_id: UUID, viewer: CurrentViewer, session: SessionDep) -> ReportDetail:
    return report_detail.load_report_detail(session, viewer.build_scope(), report_id)


@router.get("/reports/{report_id}/pdf", response_class=Response)
def download_shared_pdf(
    report_id: UUID, viewer: CurrentViewer, session: SessionDep, services: ServicesDep
) -> Response:
    scope = viewer.build_scope()
    return create_report_pdf_response(session, services.media_store, scope, report_id)


@router.get("/reports/{report_id}/media/{key}", response_class=Response)
def download_shared_media(
    report_id: UUID,
    key: MediaKey,
    viewer: CurrentViewer,
    session: SessionDep,
    services: ServicesDep,
) -> Response:
    report = report_detail.get_report(session, viewer.build_scope(), report_id)
    return report_detail.create_report_media_response(services, report, key)
