"""What the server stores for one organization, for tests that compare it with the phones."""

import hashlib
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleRow
from vendseal.audit.findings import AuditProblem
from vendseal.audit.models import AuditEntry
from vendseal.audit.verification import verify_audit
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerRow
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.machines.models import Machine
from vendseal.machines.schemas import MachineRow
from vendseal.media.models import MediaFile
from vendseal.reports.models import Report
from vendseal.schemas import WireModel

router = APIRouter(prefix="/dev")


class ReportSnapshot(WireModel):
    id: UUID
    technician_id: UUID
    content_hash: str
    audit_entry_count: int


class OrganizationSnapshot(WireModel):
    customers: list[CustomerRow]
    articles: list[ArticleRow]
    machines: list[MachineRow]
    reports: list[ReportSnapshot]
    file_hashes: dict[str, str]
    audit_problems: list[str]


@router.get("/organizations/{org_id}/snapshot")
def get_snapshot(org_id: UUID, services: ServicesDep, session: SessionDep) -> OrganizationSnapshot:
    audit_entry_count = (
        select(func.count())
        .where(AuditEntry.org_id == org_id, AuditEntry.entity_id == Report.id)
        .label("audit_entry_count")
    )
    reports = select(Report.id, Report.technician_id, Report.content_hash, audit_entry_count)
    keys = session.scalars(select(MediaFile.key).where(MediaFile.org_id == org_id))
    return OrganizationSnapshot.model_validate(
        {
            "customers": session.scalars(select(Customer).filter_by(org_id=org_id)).all(),
            "articles": session.scalars(select(Article).filter_by(org_id=org_id)).all(),
            "machines": session.scalars(select(Machine).filter_by(org_id=org_id)).all(),
            "reports": session.execute(reports.where(Report.org_id == org_id)).all(),
            "file_hashes": {
                key: hashlib.sha256(services.media_store.read(org_id, key) or b"").hexdigest()
                for key in keys
            },
            "audit_problems": [
                str(finding)
                for finding in verify_audit(services, org_id)
                if isinstance(finding, AuditProblem)
            ],
        }
    )
