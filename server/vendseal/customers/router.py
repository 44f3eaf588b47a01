from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import func, select

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.catalog import RowVersion
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerFields, CustomerRow
from vendseal.customers.service import save_customer
from vendseal.dependencies import SessionDep
from vendseal.machines.models import Machine
from vendseal.office.catalog import (
    CatalogQuery,
    CountedPage,
    Edit,
    create_edit_version,
    get_listed_row,
    search_rows,
    slice_page,
)
from vendseal.office.write_lock import WriteLock

router = APIRouter(prefix="/api/office/customers", tags=["customers"])


class CustomerEdit(CustomerFields, Edit):
    pass


class CustomerItem(CustomerRow):
    machine_count: int


@router.get("")
def list_customers(
    query: Annotated[CatalogQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> CountedPage[CustomerItem]:
    has_machine = (Machine.customer_id == Customer.id) & Machine.merged_into_id.is_(None)
    rows = session.execute(
        select(Customer.__table__, func.count(Machine.id).label("machine_count"))
        .outerjoin(Machine, has_machine)
        .where(Customer.org_id == admin.org_id, Customer.deleted_at.is_(None))
        .group_by(Customer.id)
        .order_by(Customer.id)
    )
    matches = search_rows(
        rows,
        query.text,
        lambda row: (row.name, row.contact_name, row.email, row.phone, row.billing_ref),
    )
    return slice_page(matches, query.page, CustomerItem.model_validate)


@router.post("", status_code=201)
def create_customer(fields: CustomerFields, lock: WriteLock) -> CustomerRow:
    with lock as writer:
        customer = save_customer(writer, RowVersion.create(writer.now), fields)
    return CustomerRow.model_validate(customer)


@router.get("/{customer_id}")
def get_customer(customer_id: UUID, admin: CurrentAdmin, session: SessionDep) -> CustomerRow:
    return CustomerRow.model_validate(get_listed_row(session, admin.org_id, Customer, customer_id))


@router.put("/{customer_id}")
def update_customer(customer_id: UUID, edit: CustomerEdit, lock: WriteLock) -> CustomerRow:
    with lock as writer:
        version = create_edit_version(writer, Customer, customer_id, edit)
        customer = save_customer(writer, version, edit)
    return CustomerRow.model_validate(customer)


@router.delete("/{customer_id}", status_code=204)
def delete_customer(customer_id: UUID, lock: WriteLock) -> None:
    with lock as writer:
        customer = get_listed_row(writer.session, writer.org_id, Customer, customer_id)
        version = RowVersion.create(writer.now, customer_id)
        save_customer(writer, version, CustomerFields.model_validate(customer), writer.now)
