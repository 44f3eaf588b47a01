import pytest
from sqlalchemy import text

from vendseal_dev.push_rows import make_id


def list_links(admin):
    return admin.office.get("/api/office/links").json()["items"]


def revoke_link(admin, link):
    return admin.office.post(f"/api/office/links/{link.fields['id']}/revoke")


def set_active(owner, member, is_active):
    path = f"/api/office/team/members/{member.user.id}"
    assert owner.office.patch(path, json={"isActive": is_active}).status_code == 200


def test_link_is_listed_without_its_secret(admin, report, create_link, clock):
    link = create_link(reportId=report["id"])

    assert list_links(admin) == [
        {
            "id": link.fields["id"],
            "name": "For accounting",
            "reportCount": 1,
            "createdByName": "Demo Admin",
            "createdAt": clock.format_offset(),
            "expiresAt": clock.format_offset(days=7),
            "state": "active",
        }
    ]


def test_secret_is_not_stored(session, report, create_link):
    link = create_link(reportId=report["id"])

    row = session.scalar(text("SELECT l::text FROM share_links l WHERE id = :id"), link.fields)

    assert link.fields["secret"] not in row


def test_expired_link_is_listed_as_expired(admin, report, create_link, clock):
    create_link(reportId=report["id"])
    clock.advance(days=7)

    assert list_links(admin)[0]["state"] == "expired"


def test_any_admin_can_revoke_a_link(owner, report, create_link):
    revoke_link(owner, create_link(reportId=report["id"]))

    assert list_links(owner)[0]["state"] == "revoked"


def test_deactivation_revokes_only_the_links_of_that_user(owner, admin, report, create_link):
    create_link(reportId=report["id"])
    create_link(actor=owner, reportId=report["id"])

    set_active(owner, admin, False)

    states = {link["createdByName"]: link["state"] for link in list_links(owner)}
    assert states == {"Demo Admin": "revoked", "Demo Owner": "active"}


def test_reactivation_does_not_restore_a_link(owner, admin, report, create_link):
    link = create_link(reportId=report["id"])
    set_active(owner, admin, False)

    set_active(owner, admin, True)

    assert link.get("/api/shared/overview").status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " ", "filter": {}}, "name"),
        ({"lifetimeDays": 366, "filter": {}}, "lifetimeDays"),
        ({"filter": {"task": "painting"}}, "filter.task"),
        ({}, "body"),
        ({"filter": {}, "reportId": make_id()}, "body"),
    ],
)
def test_invalid_link_names_the_field(request_link, fields, expected_field):
    response = request_link(**fields)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_set_past_the_limit_is_refused(technician, machine, report, request_link, monkeypatch):
    monkeypatch.setattr("vendseal.sharing.service.MAX_SHARED_REPORT_COUNT", 1)
    technician.store_report(machine)

    response = request_link(filter={})

    assert (response.status_code, response.json()["field"]) == (422, "filter")


def test_another_organization_cannot_share_the_report(other_tenant, report, request_link):
    assert request_link(other_tenant.admin, reportId=report["id"]).status_code == 404


def test_filter_of_another_organization_matches_no_report(other_tenant, report, request_link):
    assert request_link(other_tenant.admin, filter={}).status_code == 404


def test_another_organization_lists_no_link(other_tenant, report, create_link):
    create_link(reportId=report["id"])

    assert list_links(other_tenant.admin) == []


def test_another_organization_cannot_revoke_the_link(other_tenant, report, create_link):
    assert revoke_link(other_tenant.admin, create_link(reportId=report["id"])).status_code == 404
