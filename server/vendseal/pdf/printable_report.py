"""Everything that a service report PDF shows."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from vendseal.reports.content import ReportContent
from vendseal.reports.schemas import AuditProof


@dataclass(frozen=True)
class ReportReference:
    id: str
    # None when the report has not reached the server or is outside the reader's share link.
    sealed_at: datetime | None


@dataclass(frozen=True)
class PrintableReport:
    content: ReportContent
    content_hash: str
    has_matching_hash: bool
    received_at: datetime
    audit_proof: AuditProof
    organization_name: str
    time_zone: ZoneInfo
    # By media key. A key is absent until its upload, and None when the file is lost or altered.
    files: Mapping[str, bytes | None]
    corrected_report: ReportReference | None
    latest_version: ReportReference | None

    def format_time(self, time: datetime | str) -> str:
        """Format `time`, which may be ISO 8601 text, in the organization's time zone."""
        instant = datetime.fromisoformat(time) if isinstance(time, str) else time
        local_time = instant.astimezone(self.time_zone)
        return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_report_number(report_id: str) -> str:
    return report_id[:8].upper()
