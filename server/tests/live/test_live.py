from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from tests.support import START_TIME
from vendseal.live import hub, router
from vendseal.live.events import LiveEvent
from vendseal.organizations.writer import write_organization
from vendseal.subscriptions.service import grant_subscription
from vendseal_dev.push_rows import make_customer

DATA_CHANGED = {"type": "dataChanged"}
ENTITLEMENT_CHANGED = {"type": "entitlementChanged"}


@contextmanager
def connect_phone(actor):
    with actor.client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": actor.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def connect_office(actor, origin):
    return actor.client.websocket_connect(
        "/live", headers=actor.office.headers | {"Origin": origin}
    )


def publish_entitlement_change(services, tenant):
    """Notifications keep their order, so receiving this one first proves that none preceded it."""
    with write_organization(services, tenant.id) as writer:
        writer.publish(LiveEvent.ENTITLEMENT_CHANGED)


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(websocket.receive_json, None))
    return disconnect.value.code


def test_push_notifies_the_organization(admin, technician):
    with connect_phone(technician) as websocket:
        admin.store(customer=make_customer())

        assert websocket.receive_json() == DATA_CHANGED


def test_grant_notifies_an_organization_without_a_subscription(services, create_tenant):
    tenant = create_tenant(expires_at=None)

    with connect_phone(tenant.technician) as websocket:
        with write_organization(services, tenant.id) as writer:
            grant_subscription(writer, START_TIME + timedelta(days=30))

        assert ENTITLEMENT_CHANGED in [websocket.receive_json(), websocket.receive_json()]


def test_another_organization_is_not_notified(services, tenant, other_tenant):
    with connect_phone(tenant.technician) as websocket:
        other_tenant.admin.store(customer=make_customer())
        publish_entitlement_change(services, tenant)

        assert websocket.receive_json() == ENTITLEMENT_CHANGED


def test_upload_does_not_notify_phones(services, tenant, technician):
    with connect_phone(technician) as websocket:
        technician.upload_image()
        publish_entitlement_change(services, tenant)

        assert websocket.receive_json() == ENTITLEMENT_CHANGED


def test_upload_notifies_the_office(admin, technician):
    with connect_office(admin, "https://testserver") as websocket:
        assert websocket.receive_json() == {"type": "ready"}
        technician.upload_image()

        assert websocket.receive_json() == DATA_CHANGED


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not json"])
def test_invalid_first_message_closes_with_4401(client, message):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == 4401


def test_cookie_from_another_origin_does_not_authenticate(admin, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0)

    with connect_office(admin, "https://other.example.com") as websocket:
        assert receive_close_code(websocket) == 4401


def test_idle_connection_gets_heartbeats(technician, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_SECONDS", 0.01)

    with connect_phone(technician) as websocket:
        assert {"type": "heartbeat"} in iter(websocket.receive_json, None)


def test_sign_out_closes_the_connection_at_the_next_heartbeat(technician, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_SECONDS", 0.01)

    with connect_phone(technician) as websocket:
        technician.post("/auth/sign-out")

        assert receive_close_code(websocket) == 4401


def test_clients_are_notified_after_the_listener_reconnects(session, technician, monkeypatch):
    monkeypatch.setattr(hub, "RECONNECT_DELAY_SECONDS", 0)
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )

    with connect_phone(technician) as websocket:
        session.execute(terminate_listener)

        assert ENTITLEMENT_CHANGED in [websocket.receive_json(), websocket.receive_json()]
