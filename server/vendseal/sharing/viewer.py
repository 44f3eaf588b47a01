"""Authenticates the holder of a share link."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy import select

from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.errors import UnauthenticatedError
from vendseal.hashing import hash_text
from vendseal.office.report_filter import Conditions, ReportFilter, build_report_conditions
from vendseal.organizations.models import Organization
from vendseal.reports.models import Report
from vendseal.sharing.models import SharedReport, ShareLink
from vendseal.sharing.schemas import LinkState
from vendseal.sharing.service import get_link_state

# A header, because URLs reach access logs.
secret_scheme = APIKeyHeader(name="X-Share-Secret", auto_error=False)


class LinkUnavailableError(UnauthenticatedError):
    code = "link_unavailable"


@dataclass(frozen=True)
class Viewer:
    link: ShareLink
    organization: Organization

    @property
    def subscription_expires_at(self) -> datetime | None:
        return self.organization.subscription_expires_at

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.organization.time_zone)

    def build_scope(self, report_filter: ReportFilter | None = None) -> Conditions:
        """Return the conditions for the link's reports, which `report_filter` can only narrow."""
        shared_ids = select(SharedReport.report_id).where(SharedReport.link_id == self.link.id)
        conditions = build_report_conditions(
            self.link.org_id, self.time_zone, report_filter or ReportFilter()
        )
        return [Report.id.in_(shared_ids), *conditions]


def authenticate_viewer(
    secret: Annotated[str | None, Depends(secret_scheme)],
    session: SessionDep,
    services: ServicesDep,
) -> Viewer:
    link = session.scalar(select(ShareLink).where(ShareLink.secret_hash == hash_text(secret or "")))
    if link is None or get_link_state(link, services.clock()) is not LinkState.ACTIVE:
        raise LinkUnavailableError("This link has expired, was revoked or is incomplete.")
    return Viewer(link, session.get_one(Organization, link.org_id))


CurrentViewer = Annotated[Viewer, Depends(authenticate_viewer)]
