import shlex
from uuid import UUID

import pytest
from typer.testing import CliRunner

from vendseal.cli import cli
from vendseal.command_errors import exit_on_expected_error
from vendseal.media.store import FileMediaStore
from vendseal.organizations.service import get_owner
from vendseal_dev.databases import replace_database_name
from vendseal_dev.push_rows import make_id


@pytest.fixture
def media_store(settings):
    return FileMediaStore(settings.media_directory)


@pytest.fixture(autouse=True)
def _set_environment(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))


def run_command(command):
    with exit_on_expected_error():
        return CliRunner().invoke(cli, shlex.split(command), catch_exceptions=False)


def test_migrate_can_be_repeated():
    assert run_command("migrate").exit_code == 0


def test_create_org_prints_the_id_of_an_organization_with_an_admin_owner(session):
    email = f"{make_id()}@example.com"

    result = run_command(f"create-org --name Demo --owner-email {email.upper()} --owner-name Owner")

    owner = get_owner(session, UUID(result.stdout.splitlines()[-1]))
    assert (owner.email, owner.role) == (email, "admin")


def test_create_org_refuses_an_unknown_time_zone():
    with pytest.raises(SystemExit, match="'Berlin' is not an IANA time zone"):
        run_command(
            "create-org --name A --owner-email a@example.com --owner-name A --time-zone Berlin"
        )


def test_created_user_can_request_a_code(client, mailer, tenant):
    email = f"{make_id()}@example.com"
    run_command(f"create-user --org-id {tenant.id} --email {email} --name Demo --role technician")

    client.post("/auth/request-code", json={"email": email})

    assert len(mailer.get_mails(email)) == 1


def test_create_user_refuses_an_email_in_use(other_tenant, owner):
    with pytest.raises(SystemExit, match="already has an account"):
        run_command(f"create-user --org-id {other_tenant.id} --email {owner.user.email} --name A")


@pytest.mark.parametrize("value", ["2099-01-01", "2099-01-01T00:00:00Z", "2099-01-01T01:00+01:00"])
def test_grant_subscription_sets_the_expiry(tenant, value):
    run_command(f"grant-subscription --org-id {tenant.id} --expires-at {value}")

    assert tenant.owner.get("/entitlement").json()["expiresAt"] == "2099-01-01T00:00:00.000Z"


def test_grant_subscription_refuses_a_malformed_time():
    assert run_command(f"grant-subscription --org-id {make_id()} --expires-at soon").exit_code == 2


def test_revoke_subscription_closes_the_gate(tenant, clock, time_machine):
    time_machine.move_to(clock.now, tick=False)

    run_command(f"revoke-subscription --org-id {tenant.id}")

    assert tenant.technician.get("/sync/pull").status_code == 402


def test_transfer_ownership_makes_a_technician_owner_and_admin(tenant, owner, technician):
    run_command(f"transfer-ownership --org-id {tenant.id} --email {technician.user.email}")

    assert owner.get("/entitlement").json()["ownerEmail"] == technician.user.email
    assert technician.get("/auth/me").json()["role"] == "admin"


def test_transfer_ownership_refuses_a_user_of_another_organization(other_tenant, admin):
    with pytest.raises(SystemExit, match="is not an active user"):
        run_command(f"transfer-ownership --org-id {other_tenant.id} --email {admin.user.email}")


def test_reset_sync_epoch_changes_the_pulled_epoch(technician):
    previous_epoch = technician.pull()["syncEpoch"]

    run_command("reset-sync-epoch")

    assert technician.pull()["syncEpoch"] != previous_epoch


def test_verify_audit_passes_on_untouched_data(tenant, technician, machine):
    technician.store_report(machine)
    technician.upload_image()

    assert run_command(f"verify-audit --org-id {tenant.id}").exit_code == 0


def test_verify_audit_fails_and_names_a_missing_file(tenant, technician, media_store):
    key = technician.upload_image()
    media_store.get_path(tenant.id, key).unlink()

    result = run_command(f"verify-audit --org-id {tenant.id}")

    assert (result.exit_code, f"missing file {key}" in result.stdout) == (1, True)


def test_unknown_organization_is_named():
    org_id = make_id()

    with pytest.raises(SystemExit, match=f"Organization {org_id} does not exist"):
        run_command(f"verify-audit --org-id {org_id}")


def test_short_secret_key_is_named_and_not_shown(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit, match=r"^SECRET_KEY: (?!.*too-short)"):
        run_command("migrate")


def test_unusable_database_gets_one_line_with_the_fix(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, make_id()))

    with pytest.raises(SystemExit, match=r"^[^\n]*correct DATABASE_URL[^\n]*$"):
        run_command("migrate")
