import pytest

from tests.support import AuthenticatedClient


@pytest.fixture
def report(technician, machine):
    return technician.store_report(machine)


@pytest.fixture
def request_link(admin):
    def send_request(actor=admin, **fields):
        body = {"name": "For accounting", "lifetimeDays": 7} | fields
        return actor.office.post("/api/office/links", json=body)

    return send_request


@pytest.fixture
def create_link(client, request_link):
    """The returned client holds the link's secret, and `fields` has the reply."""

    def create(**fields):
        response = request_link(**fields)
        assert response.status_code == 201, response.text
        viewer = AuthenticatedClient(client, {"X-Share-Secret": response.json()["secret"]})
        viewer.fields = response.json()
        return viewer

    return create
