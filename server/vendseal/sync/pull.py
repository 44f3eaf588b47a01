"""Reads one page of an organization's changes, in the order of their change stamps."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import CompoundSelect, Integer, Row, Select, any_, bindparam, func, select, union
from sqlalchemy.orm import Session

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleRow
from vendseal.auth.sessions import Principal
from vendseal.catalog import CatalogModel
from vendseal.clock import format_timestamp
from vendseal.customers.models import Customer
from vendseal.customers.schemas import CustomerRow
from vendseal.hashing import hash_text
from vendseal.machines.models import Machine
from vendseal.machines.schemas import MachineRow
from vendseal.reports.models import Report
from vendseal.sync.schemas import StoredRow

MAX_PAGE_SIZE = 1000
OWN_REPORT_PERIOD = timedelta(days=30)


def select_changed(model: type[CatalogModel | Report], *columns: Any) -> Select[*tuple[Any, ...]]:
    """Each row starts with its change stamp."""
    return (
        select(model.changed_at, *columns)
        .where(
            model.changed_at > bindparam("since"),
            model.changed_at <= bindparam("until"),
        )
        .order_by(model.changed_at)
        .limit(bindparam("row_limit", type_=Integer))
    )


def select_catalog_rows(
    model: type[CatalogModel], schema: type[StoredRow]
) -> Select[*tuple[Any, ...]]:
    columns = (getattr(model, name).label(to_camel(name)) for name in schema.model_fields)
    return select_changed(model, *columns).where(model.org_id == bindparam("org_id"))


# A machine is stamped after its reports, so an unchanged machine has no changed report.
IS_MACHINE_CHANGED = (
    Machine.org_id == bindparam("org_id"),
    Machine.changed_at > bindparam("since"),
)
VISIBLE_REPORT_IDS: CompoundSelect[UUID | None] = union(
    select(Machine.last_service_report_id).where(*IS_MACHINE_CHANGED),
    select(Machine.last_restock_report_id).where(*IS_MACHINE_CHANGED),
    select(Report.id)
    .where(
        Report.technician_id == bindparam("user_id"),
        Report.service_at >= bindparam("own_since"),
        Report.changed_at > bindparam("since"),
    )
    .order_by(Report.changed_at)
    .limit(bindparam("row_limit", type_=Integer)),
)
PAGE_QUERIES = {
    "customers": select_catalog_rows(Customer, CustomerRow),
    "articles": select_catalog_rows(Article, ArticleRow),
    "machines": select_catalog_rows(Machine, MachineRow),
    "reports": select_changed(
        Report,
        Report.content,
        Report.content_hash,
        Report.received_at,
        Report.audit_sequence,
        Report.audit_chain_value,
        Report.machine_id,
        Report.superseded_by_id,
        # ARRAY(subquery) forces lookups by id, where IN could scan the organization's history.
        # The ids are the organization's. With stale statistics, a second condition on org_id
        # makes the planner compare each of its reports with each id.
    ).where(Report.id == any_(func.array(VISIBLE_REPORT_IDS.scalar_subquery()))),
}


def convert_catalog_row(row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    return dict(zip(row._fields[1:], row[1:], strict=True))


def is_intact(row: Row[*tuple[Any, ...]]) -> bool:
    """Altered content may not be JSON, and must not replace the copy that a phone holds."""
    _, content, content_hash, *_ = row
    return bool(hash_text(content) == content_hash)


def convert_report_row(row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    _, content, content_hash, received_at, sequence, chain_value, machine_id, superseded_by_id = row
    return {
        "content": orjson.Fragment(content),
        "contentHash": content_hash,
        "receivedAt": received_at,
        "auditProof": {"sequence": sequence, "chainValue": chain_value},
        "machineId": machine_id,
        "correctedById": superseded_by_id,
    }


def serialize_date_or_time(value: Any) -> str:
    return format_timestamp(value) if isinstance(value, datetime) else str(value.isoformat())


def load_page(
    session: Session, principal: Principal, now: datetime, since: datetime, page_size: int
) -> bytes:
    """Return a PullResponse as JSON. Stored report content is copied in without being parsed."""
    # Every stamp up to this one is committed. Later ones are left to the next pull, because
    # the queries below do not share a snapshot.
    cursor = principal.last_changed_at
    parameters = {
        "org_id": principal.org_id,
        "user_id": principal.user_id,
        "own_since": now - OWN_REPORT_PERIOD,
        "since": since,
        "row_limit": page_size + 1,
    }
    rows: dict[str, Sequence[Row[*tuple[Any, ...]]]] = dict.fromkeys(PAGE_QUERIES, ())
    stamps: list[datetime] = []
    has_more = False
    for name, query in PAGE_QUERIES.items():
        if since >= cursor:
            break
        rows[name] = session.connection().execute(query, parameters | {"until": cursor}).all()
        stamps = sorted([*stamps, *(row[0] for row in rows[name])])
        if len(stamps) > page_size:
            cursor, has_more = stamps[page_size - 1], True

    page: dict[str, object] = {
        "cursor": format_timestamp(cursor, "microseconds"),
        "hasMore": has_more,
        "syncEpoch": principal.sync_epoch,
    }
    for name, entity_rows in rows.items():
        page_rows = [row for row in entity_rows if row[0] <= cursor]
        if name == "reports":
            page[name] = list(map(convert_report_row, filter(is_intact, page_rows)))
        else:
            page[name] = list(map(convert_catalog_row, page_rows))
    return orjson.dumps(page, serialize_date_or_time, orjson.OPT_PASSTHROUGH_DATETIME)
