from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from vendseal.catalog import RowVersion, get_field_values, store_row
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerFields
from vendseal.errors import ConflictError
from vendseal.machines.models import Machine
from vendseal.organizations.writer import OrganizationWriter

MAX_LISTED_MACHINES = 5


class CustomerInUseError(ConflictError):
    code = "customer_in_use"


def save_customer(
    writer: OrganizationWriter,
    version: RowVersion,
    fields: CustomerFields,
    deleted_at: datetime | None = None,
) -> Customer:
    if deleted_at:
        check_no_machines(writer, version.id)
    values = get_field_values(CustomerFields, fields) | {"deleted_at": deleted_at}
    return store_row(writer, Customer, version, values)


def check_no_machines(writer: OrganizationWriter, customer_id: UUID) -> None:
    codes = writer.session.scalars(
        select(Machine.qr_code)
        .where(
            Machine.org_id == writer.org_id,
            Machine.customer_id == customer_id,
            Machine.merged_into_id.is_(None),
        )
        .order_by(Machine.qr_code)
    ).all()
    if codes:
        listed = ", ".join(codes[:MAX_LISTED_MACHINES])
        if len(codes) > MAX_LISTED_MACHINES:
            listed += f" and {len(codes) - MAX_LISTED_MACHINES} more"
        raise CustomerInUseError(f"This customer still has machines: {listed}.")
