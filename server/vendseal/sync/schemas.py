from typing import Literal
from uuid import UUID

from pydantic import Field

from vendseal.articles.schemas import ArticleInput, ArticleRow
from vendseal.auth.schemas import LoginEventInput
from vendseal.customers.schemas import CustomerInput, CustomerRow
from vendseal.machines.schemas import MachineInput, MachineRow
from vendseal.reports.schemas import AuditProof, ReportInput, ReportRow
from vendseal.schemas import Timestamp, WireModel

PushEntity = Literal["customer", "article", "machine", "report", "loginEvent"]
StoredRow = CustomerRow | ArticleRow | MachineRow


class PushRequest(WireModel):
    """Describes the body. Rows are validated one by one, so an invalid row fails alone."""

    customers: list[CustomerInput] = Field(default_factory=list)
    articles: list[ArticleInput] = Field(default_factory=list)
    machines: list[MachineInput] = Field(default_factory=list)
    reports: list[ReportInput] = Field(default_factory=list)
    login_events: list[LoginEventInput] = Field(default_factory=list)


class PushResult(WireModel):
    entity: PushEntity
    # As it was pushed; empty when the row has no id.
    id: str
    status: int
    code: str
    message: str | None = None
    stored_row: StoredRow | None = None
    received_at: Timestamp | None = None
    audit_proof: AuditProof | None = None


class PushResponse(WireModel):
    results: list[PushResult]


class PullResponse(WireModel):
    customers: list[CustomerRow]
    articles: list[ArticleRow]
    machines: list[MachineRow]
    reports: list[ReportRow]
    cursor: str
    has_more: bool
    sync_epoch: UUID
