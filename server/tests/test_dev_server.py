import pytest
from fastapi.testclient import TestClient

from vendseal_dev.app import create_dev_app
from vendseal_dev.settings import DEFAULT_ENVIRONMENT


@pytest.fixture
def dev_client(database_url, tmp_path, monkeypatch):
    overrides = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(tmp_path)}
    for name, value in (DEFAULT_ENVIRONMENT | overrides).items():
        monkeypatch.setenv(name, value)
    with TestClient(create_dev_app()) as client:
        yield client


@pytest.fixture
def organization(dev_client):
    body = {"data": "empty", "expiresAt": "2099-01-01T00:00:00Z"}
    return dev_client.post("/dev/organizations", json=body).json()


def test_last_code_signs_the_user_in(dev_client, organization):
    email = organization["admin"]["user"]["email"]
    dev_client.post("/auth/request-code", json={"email": email})

    code = dev_client.get("/dev/last-code", params={"email": email}).json()["code"]

    body = {"email": email, "code": code, "deviceId": "device-1"}
    assert dev_client.post("/auth/verify", json=body).status_code == 200


def test_null_expiry_closes_the_real_gate(dev_client, organization):
    dev_client.post("/dev/subscription", json={"orgId": organization["orgId"], "expiresAt": None})

    headers = {"Authorization": f"Bearer {organization['technicians'][0]['token']}"}
    assert dev_client.get("/sync/pull", headers=headers).status_code == 402


def test_production_application_has_no_dev_route(client):
    assert client.post("/dev/subscription", json={}).status_code == 404
