from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from vendseal.office.report_filter import ReportFilter
from vendseal.schemas import Name, Timestamp, WireModel

MAX_LIFETIME_DAYS = 365


class LinkState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class NewShareLink(WireModel):
    name: Name
    lifetime_days: int = Field(ge=1, le=MAX_LIFETIME_DAYS)
    report_id: UUID | None = None
    filter: ReportFilter | None = None

    @model_validator(mode="after")
    def check_scope(self) -> Self:
        if (self.report_id is None) == (self.filter is None):
            raise ValueError("Exactly one of reportId and filter is required")
        return self


class CreatedShareLink(WireModel):
    id: UUID
    # Only this reply has the secret.
    secret: str
    report_count: int
    expires_at: Timestamp


class ShareLinkItem(WireModel):
    id: UUID
    name: str
    report_count: int
    created_by_name: str
    created_at: Timestamp
    expires_at: Timestamp
    state: LinkState


class SharedOverview(WireModel):
    name: str
    org_name: str
    time_zone: str
    report_count: int
    created_at: Timestamp
    expires_at: Timestamp
    # Set when the link opens exactly one report.
    only_report_id: UUID | None
