from uuid import UUID

from pydantic import ConfigDict

from vendseal.reports.content import ContentModel, ReportContent, Sha256
from vendseal.schemas import Timestamp, WireModel


class ReportInput(ContentModel):
    model_config = ConfigDict(extra="ignore")

    content: ReportContent
    content_hash: Sha256


class AuditProof(WireModel):
    sequence: int
    chain_value: str


class ReportRow(WireModel):
    content: ReportContent
    content_hash: str
    received_at: Timestamp
    audit_proof: AuditProof
    machine_id: UUID
    corrected_by_id: UUID | None
