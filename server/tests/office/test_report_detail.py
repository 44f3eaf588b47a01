import pytest

from tests.support import alter_content
from vendseal_dev.push_rows import make_customer, make_photo, make_signature


def get_detail(admin, report):
    return admin.office.get(f"/api/office/reports/{report['id']}").json()


def test_detail_has_the_sealed_content_and_the_receive_time(admin, technician, machine, clock):
    report = technician.store_report(machine)

    detail = get_detail(admin, report)

    assert (detail["content"], detail["receivedAt"]) == (report, clock.format_offset())


def test_complete_report_has_no_flag(admin, technician, machine):
    signatures = [
        make_signature(role, technician.upload_image("png")) for role in ("employee", "customer")
    ]
    report = technician.store_report(machine, signatures=signatures)

    assert get_detail(admin, report)["status"] == {
        "isHashValid": True,
        "isCorrected": False,
        "hasCustomerMismatch": False,
        "clockFlag": None,
        "missingMediaKeys": [],
    }


def test_files_that_have_not_arrived_are_listed(admin, technician, machine):
    report = technician.store_report(machine, photos=[make_photo(technician.upload_image())])

    missing_keys = get_detail(admin, report)["status"]["missingMediaKeys"]

    assert missing_keys == [f"{signature['sha256']}.png" for signature in report["signatures"]]


@pytest.mark.parametrize(
    ("start_minutes", "seal_minutes", "expected_flag"),
    [
        (0, 5, None),
        (0, 6, "sealedAfterReceipt"),
        (-10, -11, "sealedBeforeStart"),
        (-14 * 1440, -14 * 1440, None),
        (-365 * 1440, -365 * 1440, "sealedLongBeforeReceipt"),
    ],
)
def test_clock_flag(admin, technician, machine, clock, start_minutes, seal_minutes, expected_flag):
    report = technician.store_report(
        machine,
        startedAt=clock.format_offset(minutes=start_minutes),
        sealedAt=clock.format_offset(minutes=seal_minutes),
    )

    assert get_detail(admin, report)["status"]["clockFlag"] == expected_flag


def test_machine_of_another_customer_is_flagged(admin, technician, machine):
    previous_customer = admin.store(customer=make_customer())
    report = technician.store_report(machine, customerId=previous_customer["id"])

    assert get_detail(admin, report)["status"]["hasCustomerMismatch"] is True


def test_original_and_correction_link_to_each_other(admin, technician, machine):
    original = technician.store_report(machine)
    correction = technician.store_report(machine, correctsReportId=original["id"])

    assert get_detail(admin, original)["correctionId"] == correction["id"]
    assert get_detail(admin, correction)["originalId"] == original["id"]


def test_altered_content_fails_the_hash_check(services, admin, technician, machine):
    report = technician.store_report(machine)
    alter_content(services, report, "Canteen", "Lobby")

    assert get_detail(admin, report)["status"]["isHashValid"] is False


def test_unreadable_content_is_reported_as_altered(services, admin, technician, machine):
    report = technician.store_report(machine)
    alter_content(services, report, "{", "")

    [item] = admin.office.get("/api/office/reports").json()["items"]

    assert item["status"]["isHashValid"] is False
    assert "altered" in get_detail(admin, report)["message"]


def test_pdf_of_unreadable_content_is_refused(services, admin, technician, machine):
    report = technician.store_report(machine)
    alter_content(services, report, "{", "")

    assert admin.office.get(f"/api/office/reports/{report['id']}/pdf").status_code == 409


def test_pdf_is_a_download(admin, technician, machine):
    report = technician.store_report(machine)

    response = admin.office.get(f"/api/office/reports/{report['id']}/pdf")

    assert response.content.startswith(b"%PDF")
    assert response.headers["content-disposition"].startswith("attachment")


def test_photo_is_served(admin, technician, machine):
    key = technician.upload_image()
    report = technician.store_report(machine, photos=[make_photo(key)])

    response = admin.office.get(f"/api/office/reports/{report['id']}/media/{key}")

    assert response.content == technician.get(f"/media/{key}").content


@pytest.mark.parametrize("suffix", ["", "/pdf", "/media/{key}"])
def test_another_organization_gets_404(technician, other_tenant, machine, suffix):
    key = technician.upload_image()
    report = technician.store_report(machine, photos=[make_photo(key)])

    path = f"/api/office/reports/{report['id']}{suffix.format(key=key)}"

    assert other_tenant.admin.office.get(path).status_code == 404
