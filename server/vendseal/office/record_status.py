"""What the office checks about a stored report each time it shows it."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.hashing import hash_text
from vendseal.media.models import MediaFile
from vendseal.office.report_schemas import ClockFlag, RecordStatus
from vendseal.reports.models import Report

CLOCK_TOLERANCE = timedelta(minutes=5)
# A phone may be offline for weeks, so only a longer delay suggests a slow clock.
MAX_PLAUSIBLE_DELAY = timedelta(days=90)


def find_clock_flag(report: Report) -> ClockFlag | None:
    started_at = datetime.fromisoformat(orjson.loads(report.content)["startedAt"])
    if report.sealed_at - report.received_at > CLOCK_TOLERANCE:
        return ClockFlag.SEALED_AFTER_RECEIPT
    if report.sealed_at < started_at:
        return ClockFlag.SEALED_BEFORE_START
    if report.received_at - report.sealed_at > MAX_PLAUSIBLE_DELAY:
        return ClockFlag.SEALED_LONG_BEFORE_RECEIPT
    return None


def check_record(report: Report, stored_keys: set[str]) -> RecordStatus:
    is_hash_valid = hash_text(report.content) == report.content_hash
    return RecordStatus(
        is_hash_valid=is_hash_valid,
        is_corrected=report.superseded_by_id is not None,
        has_customer_mismatch=report.has_customer_mismatch,
        # Altered content may not be JSON.
        clock_flag=find_clock_flag(report) if is_hash_valid else None,
        missing_media_keys=[key for key in report.media_keys if key not in stored_keys],
    )


def check_records(session: Session, reports: Sequence[Report]) -> list[RecordStatus]:
    """Return the status of each of `reports`, which belong to one organization."""
    if not reports:
        return []
    keys = {key for report in reports for key in report.media_keys}
    statement = select(MediaFile.key).where(
        MediaFile.org_id == reports[0].org_id, MediaFile.key.in_(keys)
    )
    stored_keys = set(session.scalars(statement))
    return [check_record(report, stored_keys) for report in reports]
