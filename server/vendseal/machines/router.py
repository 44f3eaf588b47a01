from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.catalog import RowVersion
from vendseal.customers.models import Customer
from vendseal.dependencies import SessionDep
from vendseal.errors import InvalidError, NotFoundError
from vendseal.machines.models import Machine
from vendseal.machines.schemas import MachineFields, MachineRow
from vendseal.machines.service import save_machine
from vendseal.office.catalog import (
    CatalogQuery,
    CountedPage,
    Edit,
    create_edit_version,
    get_listed_row,
    search_rows,
    slice_page,
)
from vendseal.office.report_filter import SearchText
from vendseal.office.write_lock import WriteLock
from vendseal.organizations.models import Organization
from vendseal.pdf.labels import LABELS_PER_SHEET, MachineLabel, render_label_sheets
from vendseal.pdf.response import create_pdf_response
from vendseal.reports.last_visits import IS_MACHINE_REMOVED
from vendseal.schemas import Timestamp, WireModel

router = APIRouter(prefix="/api/office/machines", tags=["machines"])

MAX_LABEL_COUNT = 40 * LABELS_PER_SHEET


class MachineFilter(WireModel):
    text: SearchText = ""
    customer_id: UUID | None = None
    machine_id: UUID | None = None


class MachineQuery(MachineFilter, CatalogQuery):
    pass


class MachineEdit(MachineFields, Edit):
    pass


class MachineItem(MachineRow):
    customer_name: str
    last_service_at: Timestamp | None
    # True when the last service has a removal task.
    is_removed: bool


def find_machines(
    session: Session, org_id: UUID, machine_filter: MachineFilter
) -> list[Row[*tuple[Any, ...]]]:
    statement = (
        select(
            Machine.__table__,
            Customer.name.label("customer_name"),
            IS_MACHINE_REMOVED.label("is_removed"),
        )
        .join(Customer, Customer.id == Machine.customer_id)
        .where(Machine.org_id == org_id, Machine.merged_into_id.is_(None))
    )
    if machine_filter.customer_id:
        statement = statement.where(Machine.customer_id == machine_filter.customer_id)
    if machine_filter.machine_id:
        statement = statement.where(Machine.id == machine_filter.machine_id)
    return search_rows(
        session.execute(statement),
        machine_filter.text,
        lambda row: (row.qr_code, row.location_label, row.customer_name),
    )


@router.get("")
def list_machines(
    query: Annotated[MachineQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> CountedPage[MachineItem]:
    machines = find_machines(session, admin.org_id, query)
    return slice_page(machines, query.page, MachineItem.model_validate)


@router.get("/labels", response_class=Response)
def download_machine_labels(
    machine_filter: Annotated[MachineFilter, Query()], admin: CurrentAdmin, session: SessionDep
) -> Response:
    machines = find_machines(session, admin.org_id, machine_filter)
    if not machines:
        raise NotFoundError("There is no machine to print a label for.")
    if len(machines) > MAX_LABEL_COUNT:
        raise InvalidError(
            f"Print at most {MAX_LABEL_COUNT} labels at once. Choose a customer or search first."
        )
    labels = [MachineLabel(row.qr_code, row.location_label, row.customer_name) for row in machines]
    organization_name = session.get_one(Organization, admin.org_id).name
    return create_pdf_response(render_label_sheets(labels, organization_name), "machine-labels")


@router.post("", status_code=201)
def create_machine(fields: MachineFields, lock: WriteLock) -> MachineRow:
    with lock as writer:
        machine = save_machine(writer, RowVersion.create(writer.now), fields)
    return MachineRow.model_validate(machine)


@router.get("/{machine_id}")
def get_machine(machine_id: UUID, admin: CurrentAdmin, session: SessionDep) -> MachineRow:
    return MachineRow.model_validate(get_listed_row(session, admin.org_id, Machine, machine_id))


@router.put("/{machine_id}")
def update_machine(machine_id: UUID, edit: MachineEdit, lock: WriteLock) -> MachineRow:
    with lock as writer:
        machine = save_machine(writer, create_edit_version(writer, Machine, machine_id, edit), edit)
    return MachineRow.model_validate(machine)
