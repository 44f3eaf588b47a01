"""The download of all of an organization's data. It needs no subscription."""

from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from vendseal.archive.media import iterate_media_volumes
from vendseal.archive.tables import iterate_table_entries
from vendseal.archive.zip_stream import ZipEntry, stream_zip
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, StreamSessionDep
from vendseal.exports.csv_writer import stream_csv
from vendseal.exports.responses import create_download_headers
from vendseal.office.period import OrgTimeZone
from vendseal.office.report_export import create_report_table
from vendseal.office.report_schemas import ReportExportQuery
from vendseal.reports.models import Report
from vendseal.services import Services

router = APIRouter(prefix="/api/office/archive", tags=["archive"])

README_PATH = Path(__file__).parent / "README.txt"
CSV_QUERIES = {
    "reports.csv": ReportExportQuery(format="csv", rows="reports"),
    "restock-lines.csv": ReportExportQuery(format="csv", rows="lines"),
}


def iterate_entries(
    session: Session, services: Services, org_id: UUID, time_zone: ZoneInfo, now: datetime
) -> Iterator[ZipEntry]:
    yield ZipEntry(README_PATH.name, [README_PATH.read_bytes()])
    for name, query in CSV_QUERIES.items():
        table = create_report_table(session, [Report.org_id == org_id], query, time_zone)
        yield ZipEntry(name, stream_csv(table))
    yield from iterate_table_entries(session, org_id)
    # The files may take hours to download, and an open snapshot would delay VACUUM.
    session.close()
    yield from iterate_media_volumes(services, org_id, now)


@router.get("", response_class=StreamingResponse)
def download_archive(
    admin: CurrentAdmin, time_zone: OrgTimeZone, session: StreamSessionDep, services: ServicesDep
) -> StreamingResponse:
    now = services.clock().astimezone(time_zone)
    return StreamingResponse(
        stream_zip(iterate_entries(session, services, admin.org_id, time_zone, now), now),
        media_type="application/zip",
        headers=create_download_headers(f"vendseal-data-{now.date()}", "zip"),
    )
