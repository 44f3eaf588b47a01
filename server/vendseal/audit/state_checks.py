"""Compares each mutable row with the last audit entry that recorded it."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from vendseal.articles.models import Article
from vendseal.audit.findings import AuditProblem, ProblemKind
from vendseal.audit.models import AuditEntity
from vendseal.catalog import CatalogModel
from vendseal.customers.models import Customer
from vendseal.hashing import hash_text, serialize_canonical
from vendseal.invoicing.snapshots import load_batch_snapshots
from vendseal.machines.models import Machine
from vendseal.organizations.models import Organization, User
from vendseal.subscriptions.service import create_subscription_snapshot

# Yields the id of each row of an organization and the details that an audit entry records for it.
SnapshotLoader = Callable[[Session, UUID], Iterable[tuple[UUID, Mapping[str, object]]]]
Row = TypeVar("Row", bound=CatalogModel | User)


def load_row_snapshots(
    model: type[Row], session: Session, org_id: UUID
) -> Iterator[tuple[UUID, Mapping[str, object]]]:
    query = select(model).where(model.org_id == org_id).execution_options(yield_per=1000)
    for row in session.scalars(query):
        yield row.id, row.create_snapshot()


def load_subscription_snapshots(
    session: Session, org_id: UUID
) -> Iterator[tuple[UUID, Mapping[str, object]]]:
    if expires_at := session.get_one(Organization, org_id).subscription_expires_at:
        yield org_id, create_subscription_snapshot(expires_at)


SNAPSHOT_LOADERS: dict[AuditEntity, SnapshotLoader] = {
    AuditEntity.CUSTOMER: partial(load_row_snapshots, Customer),
    AuditEntity.MACHINE: partial(load_row_snapshots, Machine),
    AuditEntity.ARTICLE: partial(load_row_snapshots, Article),
    AuditEntity.USER: partial(load_row_snapshots, User),
    AuditEntity.SUBSCRIPTION: load_subscription_snapshots,
    AuditEntity.INVOICE_BATCH: load_batch_snapshots,
}


def check_current_state(
    session: Session, org_id: UUID, last_hashes: Mapping[str, Mapping[UUID, str]]
) -> Iterator[AuditProblem]:
    """`last_hashes` holds the content hash of the last entry, by entity and row id."""
    for entity, load_snapshots in SNAPSHOT_LOADERS.items():
        expected_hashes = dict(last_hashes.get(entity, {}))
        for row_id, snapshot in load_snapshots(session, org_id):
            expected_hash = expected_hashes.pop(row_id, None)
            if expected_hash is None:
                yield AuditProblem(ProblemKind.UNAUDITED, entity, str(row_id), "no entry covers it")
            elif expected_hash != hash_text(serialize_canonical(snapshot)):
                detail = "the row differs from its last entry"
                yield AuditProblem(ProblemKind.ALTERED, entity, str(row_id), detail)
        for row_id in expected_hashes:
            yield AuditProblem(ProblemKind.MISSING, entity, str(row_id), "the row does not exist")
