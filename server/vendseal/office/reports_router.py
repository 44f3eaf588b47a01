from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, SessionDep, StreamSessionDep
from vendseal.invoicing.status import find_invoice_batches
from vendseal.media.service import MediaKey
from vendseal.office import report_detail
from vendseal.office.paging import Page
from vendseal.office.period import OrgTimeZone
from vendseal.office.report_export import export_report_rows
from vendseal.office.report_filter import Conditions, ReportFilter, build_report_conditions
from vendseal.office.report_list import fetch_report_page
from vendseal.office.report_schemas import (
    ReportDetail,
    ReportExportQuery,
    ReportListItem,
    ReportPageQuery,
    ReportTotals,
)
from vendseal.office.report_totals import compute_report_totals
from vendseal.pdf.response import create_report_pdf_response
from vendseal.reports.models import Report

router = APIRouter(prefix="/api/office/reports", tags=["office"])


async def get_organization_scope(admin: CurrentAdmin) -> Conditions:
    return [Report.org_id == admin.org_id]


OrganizationScope = Annotated[Conditions, Depends(get_organization_scope)]


@router.get("")
def list_reports(
    query: Annotated[ReportPageQuery, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    session: SessionDep,
) -> Page[ReportListItem]:
    conditions = build_report_conditions(admin.org_id, time_zone, query)
    return fetch_report_page(session, admin.org_id, conditions, query)


@router.get("/totals")
def get_report_totals(
    report_filter: Annotated[ReportFilter, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    session: SessionDep,
) -> ReportTotals:
    conditions = build_report_conditions(admin.org_id, time_zone, report_filter)
    return compute_report_totals(session, admin.org_id, conditions)


@router.get("/export", response_class=Response)
def export_reports(
    query: Annotated[ReportExportQuery, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    session: StreamSessionDep,
    services: ServicesDep,
) -> Response:
    conditions = build_report_conditions(admin.org_id, time_zone, query)
    return export_report_rows(session, services, conditions, query, time_zone)


@router.get("/{report_id}")
def get_report_detail(
    report_id: UUID, scope: OrganizationScope, admin: CurrentAdmin, session: SessionDep
) -> ReportDetail:
    detail = report_detail.load_report_detail(session, scope, report_id)
    detail.invoice_batch = find_invoice_batches(session, admin.org_id, [report_id]).get(report_id)
    return detail


@router.get("/{report_id}/pdf", response_class=Response)
def download_report_pdf(
    report_id: UUID, scope: OrganizationScope, session: SessionDep, services: ServicesDep
) -> Response:
    return create_report_pdf_response(session, services.media_store, scope, report_id)


@router.get("/{report_id}/media/{key}", response_class=Response)
def download_report_media(
    report_id: UUID,
    key: MediaKey,
    scope: OrganizationScope,
    session: SessionDep,
    services: ServicesDep,
) -> Response:
    report = report_detail.get_report(session, scope, report_id)
    return report_detail.create_report_media_response(services, report, key)
