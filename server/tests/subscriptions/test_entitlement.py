from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support import START_TIME
from vendseal.audit.models import AuditEntity, AuditEntry
from vendseal.organizations.writer import write_organization
from vendseal.subscriptions.models import SubscriptionEvent
from vendseal.subscriptions.service import grant_subscription, revoke_subscription


@pytest.fixture
def tenant(create_tenant):
    return create_tenant(expires_at=None)


@pytest.fixture
def grant(services, tenant):
    def grant_days(days):
        with write_organization(services, tenant.id) as writer:
            grant_subscription(writer, START_TIME + timedelta(days=days))

    return grant_days


@pytest.fixture
def revoke(services, tenant):
    def revoke_now():
        with write_organization(services, tenant.id) as writer:
            revoke_subscription(writer)

    return revoke_now


def get_state(actor):
    entitlement = actor.get("/entitlement").json()
    return entitlement["active"], entitlement["expiresAt"]


def get_history(session, tenant):
    query = select(SubscriptionEvent.action).filter_by(org_id=tenant.id)
    return session.scalars(query.order_by(SubscriptionEvent.audit_sequence)).all()


def test_technician_sees_whom_to_ask_before_any_subscription(technician, owner, clock):
    assert technician.get("/entitlement").json() == {
        "userId": str(technician.user.id),
        "active": False,
        "expiresAt": None,
        "isOwner": False,
        "ownerName": "Demo Owner",
        "ownerEmail": owner.user.email,
        "serverTime": clock.format_offset(),
        "plan": dict.fromkeys(["price", "period", "termsUrl", "privacyUrl", "contact"]),
    }


def test_owner_is_marked_as_owner(owner):
    assert owner.get("/entitlement").json()["isOwner"] is True


def test_plan_comes_from_the_settings(owner, settings):
    settings.plan_price = "€49"

    assert owner.get("/entitlement").json()["plan"]["price"] == "€49"


def test_grant_activates_the_entitlement(technician, clock, grant):
    grant(30)

    assert get_state(technician) == (True, clock.format_offset(days=30))


def test_expired_entitlement_keeps_its_date(technician, clock, grant):
    grant(30)
    clock.advance(days=31)

    assert get_state(technician) == (False, clock.format_offset(days=-1))


def test_revoked_entitlement_expires_at_the_revocation(technician, clock, grant, revoke):
    grant(30)
    revoke()

    assert get_state(technician) == (False, clock.format_offset())


def test_changes_enter_the_history_and_the_audit_chain(session, tenant, grant, revoke):
    grant(30)
    grant(60)
    revoke()

    audit_query = select(AuditEntry.action).filter_by(
        org_id=tenant.id, entity=AuditEntity.SUBSCRIPTION.value
    )
    audit_actions = session.scalars(audit_query.order_by(AuditEntry.sequence)).all()
    assert get_history(session, tenant) == audit_actions == ["granted", "renewed", "revoked"]


def test_repeated_grant_changes_nothing(session, tenant, grant):
    grant(30)
    grant(30)

    assert get_history(session, tenant) == ["granted"]


def test_revoking_an_inactive_subscription_changes_nothing(session, tenant, revoke):
    revoke()

    assert get_history(session, tenant) == []
