from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from vendseal.catalog import RowVersion
from vendseal.schemas import Name, WireModel

MachineCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_-]{1,64}$")
]


class MachineFields(WireModel):
    qr_code: MachineCode
    location_label: Name
    customer_id: UUID
    installed_at: date | None = None


class MachineInput(MachineFields, RowVersion):
    pass


class MachineRow(RowVersion):
    org_id: UUID
    qr_code: str
    location_label: str
    customer_id: UUID
    installed_at: date | None
    merged_into_id: UUID | None
    last_service_report_id: UUID | None
    last_restock_report_id: UUID | None
