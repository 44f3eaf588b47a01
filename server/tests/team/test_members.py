import secrets

import pytest

from tests.support import run_concurrently

URL = "/api/office/team/members"


def make_member(**overrides):
    email = f"new.{secrets.token_hex(6)}@example.com"
    return {"email": email, "displayName": "New Technician", "role": "technician"} | overrides


def change_access(actor, member, **change):
    return actor.office.patch(f"{URL}/{member.user.id}", json=change)


def get_member(actor, member):
    return next(item for item in actor.office.get(URL).json() if item["id"] == str(member.user.id))


def test_added_member_can_sign_in(admin, client, mailer, tenant):
    email = admin.office.post(URL, json=make_member()).json()["email"]

    client.post("/auth/request-code", json={"email": email})
    attempt = {"email": email, "code": mailer.get_last_code(email), "deviceId": "phone-1"}

    assert client.post("/auth/verify", json=attempt).json()["user"]["orgId"] == str(tenant.id)


def test_email_in_use_is_refused_in_any_case(admin, technician):
    response = admin.office.post(URL, json=make_member(email=f" {technician.user.email.upper()} "))

    assert (response.status_code, response.json()["field"]) == (409, "email")


def test_email_that_organizations_add_at_once_gets_one_account(create_tenant):
    offices = [create_tenant().admin.office for _ in range(6)]
    member = make_member()

    responses = run_concurrently(lambda office: office.post(URL, json=member), offices)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


@pytest.mark.parametrize("field", ["email", "displayName", "role"])
def test_invalid_member_names_its_field(admin, field):
    response = admin.office.post(URL, json=make_member(**{field: " "}))

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_list_shows_last_sync(admin, technician, clock):
    technician.pull()

    assert get_member(admin, technician)["lastSyncAt"] == clock.format_offset()


def test_promoted_technician_can_use_office(admin, technician):
    change_access(admin, technician, role="admin")

    assert technician.office.get(URL).status_code == 200


def test_demoted_admin_loses_office_on_next_request(owner, admin):
    office = admin.office

    change_access(owner, admin, role="technician")

    assert office.get(URL).status_code == 403


def test_deactivation_ends_phone_session(admin, technician):
    change_access(admin, technician, isActive=False)

    assert technician.get("/sync/pull").status_code == 401


def test_deactivation_revokes_only_share_links_of_that_member(owner, admin, technician, machine):
    report_id = technician.store_report(machine)["id"]
    for actor, name in ((owner, "Owner's"), (admin, "Admin's")):
        body = {"name": name, "reportId": report_id, "lifetimeDays": 7}
        actor.office.post("/api/office/links", json=body)

    change_access(owner, admin, isActive=False)

    links = owner.office.get("/api/office/links").json()["items"]
    states = {link["name"]: link["state"] for link in links}
    assert states == {"Owner's": "active", "Admin's": "revoked"}


def test_reactivation_restores_access(admin, technician):
    change_access(admin, technician, isActive=False)

    assert change_access(admin, technician, isActive=True).json()["isActive"] is True


def test_role_change_does_not_reactivate_member(admin, technician):
    change_access(admin, technician, isActive=False)

    assert change_access(admin, technician, role="admin").json()["isActive"] is False


@pytest.mark.parametrize("change", [{"role": "technician"}, {"isActive": False}])
def test_owner_stays_active_admin(admin, owner, change):
    response = change_access(admin, owner, **change)

    assert (response.status_code, response.json()["code"]) == (409, "owner_protected")


def test_list_holds_only_own_organization(tenant, other_tenant):
    emails = [item["email"] for item in tenant.admin.office.get(URL).json()]

    assert emails == [actor.user.email for actor in (tenant.owner, tenant.admin, tenant.technician)]


def test_other_organization_cannot_change_member(other_tenant, technician):
    assert change_access(other_tenant.admin, technician, isActive=False).status_code == 404
