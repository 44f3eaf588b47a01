from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.audit.models import AuditEntity
from vendseal.catalog import CatalogModel
from vendseal.machines.schemas import MachineRow


class Machine(CatalogModel):
    __tablename__ = "machines"
    __table_args__ = (
        Index(None, "org_id", "changed_at"),
        Index(
            "uq_machines_code",
            "org_id",
            text("lower(qr_code)"),
            unique=True,
            postgresql_where=text("merged_into_id IS NULL"),
        ),
    )

    qr_code: Mapped[str]
    location_label: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    installed_at: Mapped[date | None]
    # Set on a second registration of a code. Such a row never changes and has no reports.
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("machines.id"))
    last_service_report_id: Mapped[UUID | None]
    last_service_at: Mapped[datetime | None]
    last_restock_report_id: Mapped[UUID | None]

    def get_audit_entity(self) -> AuditEntity:
        return AuditEntity.MACHINE

    def create_snapshot(self) -> dict[str, object]:
        derived_fields = {"last_service_report_id", "last_restock_report_id"}
        return MachineRow.model_validate(self).model_dump(mode="json", exclude=derived_fields)
