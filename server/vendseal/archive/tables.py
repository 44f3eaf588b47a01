"""The organization's rows as JSON Lines, one file per table."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from vendseal.archive.zip_stream import ZipEntry
from vendseal.articles.models import Article
from vendseal.audit.models import AuditEntry
from vendseal.auth.models import LoginEvent
from vendseal.customers.models import Customer
from vendseal.database import Base
from vendseal.invoicing.models import InvoiceBatch, InvoiceEntry, InvoiceFile
from vendseal.machines.models import Machine
from vendseal.organizations.models import Organization, User
from vendseal.reports.models import Report
from vendseal.sharing.models import ShareLink
from vendseal.subscriptions.models import SubscriptionEvent

FETCH_SIZE = 200
JSON_OPTIONS = orjson.OPT_APPEND_NEWLINE | orjson.OPT_UTC_Z


# An allowlist of tables, each with its omitted columns. Sessions, sign-in codes and the hashes of
# share secrets never leave the server.
ARCHIVED_MODELS: dict[type[Base], tuple[str, ...]] = {
    Organization: ("sync_epoch", "last_changed_at"),
    User: (),
    Customer: ("changed_at",),
    Machine: ("changed_at",),
    Article: ("changed_at",),
    Report: ("changed_at", "search_text"),
    InvoiceBatch: (),
    InvoiceEntry: (),
    AuditEntry: (),
    LoginEvent: (),
    SubscriptionEvent: (),
    ShareLink: ("secret_hash",),
}


def iterate_table_entries(session: Session, org_id: UUID) -> Iterator[ZipEntry]:
    """`session` is a snapshot, so the audit trail covers exactly the archived rows."""
    for model in ARCHIVED_MODELS:
        lines = _iterate_lines(session, _select_rows(model, org_id))
        yield ZipEntry(f"data/{model.__tablename__}.jsonl", lines)
    yield from _iterate_invoice_files(session, org_id)


def _iterate_invoice_files(session: Session, org_id: UUID) -> Iterator[ZipEntry]:
    statement = (
        select(InvoiceBatch.number, InvoiceFile.name, InvoiceFile.content)
        .join(InvoiceBatch)
        .where(InvoiceBatch.org_id == org_id)
        .execution_options(yield_per=1)
    )
    for number, name, content in session.execute(statement):
        yield ZipEntry(f"invoices/batch-{number}/{name}", [content])


def _select_rows(model: type[Base], org_id: UUID) -> Select[Any]:
    columns = [
        column.label(to_camel(column.name))
        for column in model.__table__.columns
        if column.name not in ARCHIVED_MODELS[model]
    ]
    scope = _build_scope(model, org_id)
    return select(*columns).where(scope).order_by(*model.__table__.primary_key)


def _build_scope(model: type[Base], org_id: UUID) -> ColumnElement[bool]:
    if model is Organization:
        return Organization.id == org_id
    if model is InvoiceEntry:
        batch_ids = select(InvoiceBatch.id).where(InvoiceBatch.org_id == org_id)
        return InvoiceEntry.batch_id.in_(batch_ids)
    return model.__table__.columns["org_id"] == org_id


def _iterate_lines(session: Session, statement: Select[Any]) -> Iterator[bytes]:
    for row in session.execute(statement.execution_options(yield_per=FETCH_SIZE)):
        yield orjson.dumps(row._asdict(), option=JSON_OPTIONS)
