import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError

from tests.invoicing.support import NOVEMBER
from vendseal.audit.findings import AuditProblem
from vendseal.audit.models import AuditEntry
from vendseal.audit.verification import verify_audit

IMMUTABLE_CHANGES = [
    "UPDATE invoice_batches SET last_day = '2026-12-31' WHERE id = :id",
    "UPDATE invoice_batches SET statements = '[]' WHERE id = :id",
    "DELETE FROM invoice_entries WHERE batch_id = :id",
    "UPDATE invoice_files SET content = 'other' WHERE batch_id = :id",
    "DELETE FROM invoice_batches WHERE id = :id",
]
UNAUDITED_VOID = "UPDATE invoice_batches SET voided_at = now() WHERE id = :id"


@pytest.fixture
def batch(invoicing, refill):
    refill("2026-11-03", 10)
    return invoicing.create_batch(NOVEMBER)


def find_problems(services, tenant):
    findings = verify_audit(services, tenant.id)
    return [(item.entity, item.identifier) for item in findings if isinstance(item, AuditProblem)]


def test_creating_and_voiding_are_audited_with_their_admin(invoicing, admin, session, batch):
    invoicing.void_batch(batch)

    entries = session.execute(
        select(AuditEntry.action, AuditEntry.actor_id)
        .where(AuditEntry.org_id == admin.user.org_id, AuditEntry.entity == "invoice_batch")
        .order_by(AuditEntry.sequence)
    ).all()

    assert entries == [("created", admin.user.id), ("voided", admin.user.id)]


def test_untouched_batches_verify(invoicing, services, tenant, batch):
    invoicing.void_batch(batch)
    invoicing.create_batch(NOVEMBER)

    assert find_problems(services, tenant) == []


@pytest.mark.parametrize("statement", IMMUTABLE_CHANGES)
def test_database_refuses_to_change_a_batch(session, batch, statement):
    with pytest.raises(IntegrityError, match="immutable"):
        session.execute(text(statement), {"id": batch["id"]})


@pytest.mark.parametrize("statement", [*IMMUTABLE_CHANGES, UNAUDITED_VOID])
def test_verification_names_a_changed_batch(services, session, tenant, batch, statement):
    session.execute(text("SET LOCAL session_replication_role = replica"))
    session.execute(text(statement), {"id": batch["id"]})
    session.commit()

    assert find_problems(services, tenant) == [("invoice_batch", batch["id"])]
