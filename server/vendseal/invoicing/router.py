from typing import Annotated
from uuid import UUID

import orjson
from fastapi import APIRouter, Query, Response
from sqlalchemy import select
from sqlalchemy.orm import aliased

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.customers.models import Customer
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.errors import NotFoundError
from vendseal.exports.responses import MEDIA_TYPES, create_download_headers
from vendseal.invoicing import service
from vendseal.invoicing.due_entries import DueEntries
from vendseal.invoicing.models import InvoiceBatch, InvoiceFile, InvoiceFileName
from vendseal.invoicing.schemas import (
    STATEMENTS,
    BatchDetail,
    BatchItem,
    BatchReference,
    InvoiceDraft,
    InvoicePeriod,
    InvoiceScope,
    Statement,
)
from vendseal.invoicing.statements import build_statements, summarize_customers
from vendseal.office.paging import Page, PageQuery, fetch_page
from vendseal.office.period import OrgTimeZone
from vendseal.organizations.models import User

router = APIRouter(prefix="/api/office/invoicing", tags=["invoicing"])

Creator, Voider = aliased(User), aliased(User)
SELECT_BATCH_ITEMS = (
    select(
        InvoiceBatch.id,
        InvoiceBatch.number,
        InvoiceBatch.first_day,
        InvoiceBatch.last_day,
        InvoiceBatch.report_count,
        InvoiceBatch.reversal_count,
        InvoiceBatch.created_at,
        InvoiceBatch.voided_at,
        Customer.name.label("customer_name"),
        Creator.display_name.label("created_by_name"),
        Voider.display_name.label("voided_by_name"),
    )
    .join(Creator, Creator.id == InvoiceBatch.created_by_id)
    .outerjoin(Voider, Voider.id == InvoiceBatch.voided_by_id)
    .outerjoin(Customer, Customer.id == InvoiceBatch.customer_id)
    .order_by(InvoiceBatch.number.desc())
)


@router.get("/draft")
def get_invoice_draft(
    period: Annotated[InvoicePeriod, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    session: SessionDep,
) -> InvoiceDraft:
    due_entries = DueEntries(session, admin.org_id, time_zone, InvoiceScope(**dict(period)))
    earlier_report_count, earliest_day = due_entries.count_earlier_reports()
    return InvoiceDraft(
        customers=summarize_customers(session, due_entries.load()),
        earlier_report_count=earlier_report_count,
        earliest_day=earliest_day,
    )


@router.get("/draft/customers/{customer_id}")
def get_draft_statement(
    customer_id: UUID,
    period: Annotated[InvoicePeriod, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    session: SessionDep,
) -> Statement:
    scope = InvoiceScope(**dict(period), customer_id=customer_id)
    entries = DueEntries(session, admin.org_id, time_zone, scope).load()
    return find_statement(build_statements(session, entries), customer_id)


@router.post("/batches", status_code=201)
def create_invoice_batch(
    scope: InvoiceScope, admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> BatchReference:
    return BatchReference.model_validate(service.create_batch(session, services, admin, scope))


@router.get("/batches")
def list_invoice_batches(
    query: Annotated[PageQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> Page[BatchItem]:
    statement = SELECT_BATCH_ITEMS.where(InvoiceBatch.org_id == admin.org_id)
    return fetch_page(
        session, statement, query.page, lambda rows: [BatchItem.model_validate(row) for row in rows]
    )


@router.get("/batches/{batch_id}")
def get_invoice_batch(batch_id: UUID, admin: CurrentAdmin, session: SessionDep) -> BatchDetail:
    batch = service.get_batch(session, admin.org_id, batch_id)
    row = session.execute(SELECT_BATCH_ITEMS.where(InvoiceBatch.id == batch.id)).one()
    return BatchDetail(**row._asdict(), customers=orjson.loads(batch.statements))


@router.get("/batches/{batch_id}/customers/{customer_id}")
def get_batch_statement(
    batch_id: UUID, customer_id: UUID, admin: CurrentAdmin, session: SessionDep
) -> Statement:
    batch = service.get_batch(session, admin.org_id, batch_id)
    return find_statement(STATEMENTS.validate_json(batch.statements), customer_id)


@router.get("/batches/{batch_id}/files/{name}", response_class=Response)
def download_invoice_file(
    batch_id: UUID, name: InvoiceFileName, admin: CurrentAdmin, session: SessionDep
) -> Response:
    batch = service.get_batch(session, admin.org_id, batch_id)
    stem, extension = name.split(".")
    return Response(
        session.get_one(InvoiceFile, (batch.id, name.value)).content,
        media_type=MEDIA_TYPES["xlsx" if name is InvoiceFileName.WORKBOOK else "csv"],
        headers=create_download_headers(f"invoice {stem} {batch.number}", extension),
    )


@router.post("/batches/{batch_id}/void", status_code=204)
def void_invoice_batch(
    batch_id: UUID, admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> None:
    service.void_batch(session, services, admin, batch_id)


def find_statement(statements: list[Statement], customer_id: UUID) -> Statement:
    for statement in statements:
        if statement.customer_id == customer_id:
            return statement
    raise NotFoundError("There is nothing to invoice for this customer.")
