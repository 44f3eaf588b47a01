from datetime import timedelta

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import func, select

from tests.support import START_TIME
from vendseal.organizations.writer import write_organization
from vendseal.reports.models import Report
from vendseal.subscriptions.service import grant_subscription, revoke_subscription
from vendseal_dev.push_rows import make_image, make_report

EXEMPT_ROUTES = {
    "GET /health",
    "POST /auth/request-code",
    "POST /auth/verify",
    "GET /auth/me",
    "POST /auth/sign-out",
    "GET /entitlement",
    "WEBSOCKET /live",
    "GET /",
    "GET /office/{page_path:path}",
    "GET /office/assets/{file_name}",
    "POST /api/office/request-code",
    "POST /api/office/sign-in",
    "GET /api/office/session",
    "POST /api/office/sign-out",
    "GET /api/office/archive",
}


def has_gate(dependant):
    is_gate = getattr(dependant.call, "__name__", None) == "require_subscription"
    return is_gate or any(map(has_gate, dependant.dependencies))


def revoke(services, tenant):
    with write_organization(services, tenant.id) as writer:
        revoke_subscription(writer)


def test_every_route_is_gated_or_exempt(app):
    ungated_routes = {
        f"{method} {route.path or route.original_route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
        if not (getattr(route, "dependant", None) and has_gate(route.dependant))
    }

    assert ungated_routes == EXEMPT_ROUTES


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("PUT", f"/media/{make_image()[0]}"),
        ("GET", f"/media/{make_image()[0]}"),
    ],
    ids=["push", "pull", "upload", "download"],
)
def test_organization_that_never_subscribed_gets_402(create_tenant, method, path):
    response = create_tenant(expires_at=None).owner.request(method, path)

    assert (response.status_code, response.json()["code"]) == (402, "subscription_required")


@pytest.mark.parametrize(("microseconds", "expected_status"), [(-1, 200), (0, 402)])
def test_gate_closes_at_the_instant_of_expiry(create_tenant, clock, microseconds, expected_status):
    technician = create_tenant(expires_at=START_TIME + timedelta(days=1)).technician
    clock.advance(days=1, microseconds=microseconds)

    assert technician.get("/sync/pull").status_code == expected_status


def test_acceptance_check_10_nothing_syncs_after_expiry(
    services, session, tenant, technician, machine
):
    revoke(services, tenant)

    response = technician.post(
        "/sync/push", json={"reports": [make_report(technician.profile, machine)]}
    )

    assert response.status_code == 402
    assert session.scalar(select(func.count()).where(Report.org_id == tenant.id)) == 0


def test_renewal_restores_access_to_all_data_with_the_same_token(
    services, tenant, technician, machine
):
    technician.store_report(machine)
    key = technician.upload_image()
    page = technician.pull()
    revoke(services, tenant)

    with write_organization(services, tenant.id) as writer:
        grant_subscription(writer, START_TIME + timedelta(days=30))

    assert technician.pull() == page
    assert technician.get(f"/media/{key}").status_code == 200


def test_expiry_does_not_affect_another_organization(services, tenant, other_tenant):
    revoke(services, tenant)

    assert other_tenant.technician.get("/sync/pull").status_code == 200
