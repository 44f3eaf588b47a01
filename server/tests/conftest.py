"""All tests share one temporary database and are isolated by having organizations of their own."""

import secrets
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.support import START_TIME, Actor, FakeClock, RecordingMailer, Tenant
from vendseal.app import create_app
from vendseal.settings import Settings
from vendseal_dev.databases import create_temporary_database
from vendseal_dev.media_store import MemoryMediaStore
from vendseal_dev.organizations import create_demo_organization
from vendseal_dev.push_rows import make_article, make_customer, make_machine

DEFAULT_EXPIRY = START_TIME + timedelta(days=3650)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-only-secret-key-0123456789abcdef",
        media_directory=tmp_path / "media",
        public_url="https://testserver",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def media_store():
    return MemoryMediaStore()


@pytest.fixture
def app(settings, mailer, media_store, clock):
    return create_app(settings, mailer=mailer, media_store=media_store, clock=clock)


@pytest.fixture
def client(app):
    # A unique client address keeps the rate limits of tests apart.
    address = (secrets.token_hex(8), 50000)
    with TestClient(app, base_url="https://testserver", client=address) as client:
        yield client


@pytest.fixture
def services(client):
    return client.app.state.services


@pytest.fixture
def session(services):
    with services.open_session() as session:
        yield session


@pytest.fixture
def create_tenant(client, services):
    def create(expires_at=DEFAULT_EXPIRY):
        suffix = f".{secrets.token_hex(6)}"
        users = create_demo_organization(services, expires_at, email_suffix=suffix)
        return Tenant(*(Actor(client, services, user) for user in users))

    return create


@pytest.fixture
def tenant(create_tenant):
    return create_tenant()


@pytest.fixture
def other_tenant(create_tenant):
    return create_tenant()


@pytest.fixture
def owner(tenant):
    return tenant.owner


@pytest.fixture
def admin(tenant):
    return tenant.admin


@pytest.fixture
def technician(tenant):
    return tenant.technician


@pytest.fixture
def customer(admin):
    return admin.store(customer=make_customer())


@pytest.fixture
def machine(admin, customer):
    return admin.store(machine=make_machine(customer))


@pytest.fixture
def article(admin):
    return admin.store(article=make_article())


@pytest.fixture
def second_machine(admin):
    """A machine of a second customer."""
    customer = admin.store(customer=make_customer(name="Northside Clinic"))
    return admin.store(machine=make_machine(customer))
