"""Decides which version of a corrected report counts."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select, update
from sqlalchemy.orm import Session

from vendseal.database import IDS, ORG_ID
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.models import Report


class ReportVersion(NamedTuple):
    """The first three fields give the order of versions."""

    service_at: datetime
    sealed_at: datetime
    id: UUID
    corrects_report_id: UUID | None
    superseded_by_id: UUID | None
    machine_id: UUID


SELECT_LINKED_VERSIONS = select(*(getattr(Report, name) for name in ReportVersion._fields)).where(
    Report.org_id == ORG_ID, or_(Report.id == IDS, Report.corrects_report_id == IDS)
)
SELECT_CORRECTED_IDS = select(Report.corrects_report_id).where(
    Report.org_id == ORG_ID, Report.corrects_report_id == IDS
)
UPDATE_SUPERSESSION = update(Report).where(Report.id == bindparam("report_id"))


def load_versions(session: Session, org_id: UUID, report_id: UUID) -> list[ReportVersion]:
    """Return the stored reports that corrections link to `report_id`, which need not be stored."""
    versions: dict[UUID, ReportVersion] = {}
    visited_ids: set[UUID] = set()
    next_ids = {report_id}
    while next_ids:
        visited_ids |= next_ids
        rows = session.execute(SELECT_LINKED_VERSIONS, {"org_id": org_id, "ids": list(next_ids)})
        versions |= {row.id: ReportVersion(*row) for row in rows}
        corrected_ids = {version.corrects_report_id for version in versions.values()}
        next_ids = {*versions, *filter(None, corrected_ids)} - visited_ids
    return list(versions.values())


def find_outdated_marks(
    versions: Sequence[ReportVersion],
) -> list[tuple[ReportVersion, UUID | None]]:
    """Return each version whose `superseded_by_id` is wrong, with the right value.

    A correction outranks the report that it corrects, whatever their clocks say. Among versions
    that nothing corrects, the newest counts, so arrival order never matters.
    """
    corrected_ids = {version.corrects_report_id for version in versions}
    latest = max(versions, key=lambda version: (version.id not in corrected_ids, version[:3]))
    marks = [(version, None if version is latest else latest.id) for version in versions]
    return [(version, mark) for version, mark in marks if version.superseded_by_id != mark]


def mark_superseded_reports(writer: OrganizationWriter, new_ids: Sequence[UUID]) -> set[UUID]:
    """Update the reports linked to `new_ids`, and return the machine ids of those that changed.

    `new_ids` holds the ids of newly stored reports and the ids that they correct.
    """
    session = writer.session
    parameters = {"org_id": writer.org_id, "ids": new_ids}
    machine_ids = set()
    for corrected_id in filter(None, set(session.scalars(SELECT_CORRECTED_IDS, parameters))):
        versions = load_versions(session, writer.org_id, corrected_id)
        for version, superseded_by_id in find_outdated_marks(versions):
            values = {
                "report_id": version.id,
                "superseded_by_id": superseded_by_id,
                "changed_at": writer.create_change_stamp(),
            }
            session.connection().execute(UPDATE_SUPERSESSION, values)
            machine_ids.add(version.machine_id)
    return machine_ids
