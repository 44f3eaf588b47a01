from datetime import timedelta

import pytest
from fastapi.routing import iter_route_contexts

from tests.pdf.reading import read_text
from vendseal.organizations.writer import write_organization
from vendseal.subscriptions.service import grant_subscription, revoke_subscription
from vendseal_dev.push_rows import make_customer, make_machine, make_photo, make_task


@pytest.fixture
def photo_key(technician):
    return technician.upload_image()


@pytest.fixture
def report(technician, machine, photo_key):
    return technician.store_report(machine, photos=[make_photo(photo_key)])


@pytest.fixture
def link(report, create_link):
    return create_link(reportId=report["id"])


@pytest.fixture
def paths(app, report, photo_key):
    """A valid request for `report` to every viewer route."""
    return [
        route.path.format(report_id=report["id"], key=photo_key) + "?format=csv"
        for route in iter_route_contexts(app.routes)
        if (route.path or "").startswith("/api/shared/")
    ]


def get_statuses(viewer, paths, headers=None):
    return {viewer.get(path, headers=headers).status_code for path in paths}


def get_ids(link, **query):
    return [item["id"] for item in link.get("/api/shared/reports", params=query).json()["items"]]


def test_link_opens_its_report_with_pdf_and_media(link, paths):
    assert get_statuses(link, paths) == {200}


def test_overview_names_the_only_report(link, report):
    assert link.get("/api/shared/overview").json()["onlyReportId"] == report["id"]


def test_replies_are_not_cached(link, paths):
    assert {link.get(path).headers.get("cache-control") for path in paths} == {"no-store"}


@pytest.mark.parametrize("headers", [{}, {"X-Share-Secret": "wrong"}])
def test_nothing_opens_without_the_secret(client, link, paths, headers):
    assert get_statuses(client, paths, headers) == {401}


def test_nothing_opens_from_the_instant_of_expiry(link, clock, paths):
    clock.advance(days=7)

    assert get_statuses(link, paths) == {401}


def test_nothing_opens_after_revocation(admin, link, paths):
    admin.office.post(f"/api/office/links/{link.fields['id']}/revoke")

    assert get_statuses(link, paths) == {401}


def test_link_pauses_without_a_subscription(services, tenant, link, paths):
    with write_organization(services, tenant.id) as writer:
        revoke_subscription(writer)

    assert get_statuses(link, paths) == {402}


def test_link_works_again_after_renewal(services, tenant, link, clock, paths):
    with write_organization(services, tenant.id) as writer:
        revoke_subscription(writer)
    with write_organization(services, tenant.id) as writer:
        grant_subscription(writer, clock() + timedelta(days=30))

    assert get_statuses(link, paths) == {200}


def test_filtered_link_holds_only_the_matching_reports(technician, machine, report, create_link):
    repair = technician.store_report(machine, tasks=[make_task("repair")])

    assert get_ids(create_link(filter={"task": "repair"})) == [repair["id"]]


def test_filtered_link_gains_no_later_report(technician, machine, report, create_link):
    link = create_link(filter={})

    technician.store_report(machine)

    assert get_ids(link) == [report["id"]]


def test_filtered_link_keeps_a_report_that_is_corrected_later(
    technician, machine, report, create_link
):
    link = create_link(filter={"latestOnly": True})

    technician.store_report(machine, correctsReportId=report["id"])

    assert get_ids(link) == [report["id"]]


def test_filter_of_the_viewer_cannot_widen_the_link(technician, machine, link):
    technician.store_report(machine, tasks=[make_task("repair")])

    assert get_ids(link, task="repair") == []


def test_export_holds_only_the_reports_of_the_link(technician, machine, report, link):
    technician.store_report(machine)

    lines = link.get("/api/shared/reports/export?format=csv").text.splitlines()

    assert [line.split(",")[-1] for line in lines] == ["Report ID", report["id"]]


@pytest.mark.parametrize("suffix", ["", "/pdf", "/media/{key}"])
@pytest.mark.parametrize("tenant_fixture", ["tenant", "other_tenant"])
def test_report_outside_the_link_gets_404(
    request, report, photo_key, create_link, tenant_fixture, suffix
):
    admin = request.getfixturevalue(tenant_fixture).admin
    machine = admin.store(machine=make_machine(admin.store(customer=make_customer())))
    link = create_link(actor=admin, reportId=admin.store_report(machine)["id"])

    response = link.get(f"/api/shared/reports/{report['id']}{suffix.format(key=photo_key)}")

    assert response.status_code == 404


def test_file_of_another_report_gets_404(technician, machine, report, link):
    other_key = technician.upload_image()
    technician.store_report(machine, photos=[make_photo(other_key)])

    assert link.get(f"/api/shared/reports/{report['id']}/media/{other_key}").status_code == 404


def test_correction_outside_the_link_is_flagged_but_not_linked(technician, machine, report, link):
    technician.store_report(machine, correctsReportId=report["id"])

    detail = link.get(f"/api/shared/reports/{report['id']}").json()

    assert (detail["status"]["isCorrected"], detail["correctionId"]) == (True, None)


def test_pdf_omits_the_time_of_a_correction_outside_the_link(technician, machine, report, link):
    sealed_at = "2027-01-08T08:00:00.000Z"
    technician.store_report(machine, correctsReportId=report["id"], sealedAt=sealed_at)

    text = read_text(link.get(f"/api/shared/reports/{report['id']}/pdf").content)

    assert "has been corrected" in text
    assert "Jan 8" not in text


def test_secret_opens_no_office_route(link, report):
    assert link.get(f"/api/office/reports/{report['id']}").status_code == 401
