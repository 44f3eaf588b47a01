import pytest

from tests.invoicing.support import DECEMBER, NOVEMBER, URL, Invoicing

BATCH_ROUTES = [
    ("GET", "/batches/{batch_id}"),
    ("GET", "/batches/{batch_id}/customers/{customer_id}"),
    ("GET", "/batches/{batch_id}/files/lines.csv"),
    ("POST", "/batches/{batch_id}/void"),
]
DRAFT_STATEMENT_ROUTE = ("GET", "/draft/customers/{customer_id}")
OTHER_ROUTES = [("GET", "/draft"), ("GET", "/batches"), ("POST", "/batches")]


@pytest.fixture
def request_route(invoicing, refill, customer):
    """Request a route of an organization that has a November batch and a due December report."""
    refill("2026-11-03", 1)
    refill("2026-12-03", 1)
    ids = {"batch_id": invoicing.create_batch(NOVEMBER)["id"], "customer_id": customer["id"]}

    def request(actor, method, path):
        options = {"params": DECEMBER} if method == "GET" else {"json": DECEMBER}
        return actor.office.request(method, URL + path.format(**ids), **options)

    return request


@pytest.mark.parametrize("route", [*BATCH_ROUTES, DRAFT_STATEMENT_ROUTE, *OTHER_ROUTES])
def test_technician_is_refused(request_route, technician, route):
    assert request_route(technician, *route).status_code == 403


@pytest.mark.parametrize("route", [*BATCH_ROUTES, DRAFT_STATEMENT_ROUTE])
def test_other_organization_finds_nothing(request_route, other_tenant, route):
    assert request_route(other_tenant.admin, *route).status_code == 404


def test_other_organization_has_an_empty_draft(request_route, other_tenant):
    assert request_route(other_tenant.admin, "GET", "/draft").json()["customers"] == []


def test_other_organization_lists_no_batch(request_route, other_tenant):
    assert request_route(other_tenant.admin, "GET", "/batches").json()["items"] == []


def test_other_organization_cannot_bill_a_customer(refill, customer, other_tenant):
    refill("2026-11-03", 1)

    response = Invoicing(other_tenant.admin).request_batch(NOVEMBER, customerId=customer["id"])

    assert response.status_code == 409
