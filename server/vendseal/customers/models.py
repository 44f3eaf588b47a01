from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from vendseal.audit.models import AuditEntity
from vendseal.catalog import CatalogModel
from vendseal.customers.schemas import CustomerRow


class Customer(CatalogModel):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "org_id", "changed_at"),)

    name: Mapped[str]
    contact_name: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    billing_ref: Mapped[str | None]
    notes: Mapped[str | None]
    deleted_at: Mapped[datetime | None]

    def get_audit_entity(self) -> AuditEntity:
        return AuditEntity.CUSTOMER

    def create_snapshot(self) -> dict[str, object]:
        return CustomerRow.model_validate(self).model_dump(mode="json")
