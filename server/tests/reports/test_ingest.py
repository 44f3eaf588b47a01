from uuid import UUID

import pytest

from vendseal.reports.models import Report
from vendseal_dev.push_rows import (
    make_customer,
    make_id,
    make_line,
    make_machine,
    make_photo,
    make_report,
    make_signature,
    make_task,
    seal_content,
)


@pytest.fixture
def report(technician, machine):
    return make_report(technician.profile, machine)


def make_signatures(signer_name):
    return [make_signature("employee"), make_signature("customer", signerName=signer_name)]


def load_report(session, content):
    return session.get(Report, UUID(content["id"]))


def test_report_gets_the_servers_receive_time(technician, report, clock):
    result = technician.push_one(report=report)

    assert (result["code"], result["receivedAt"]) == ("applied", clock.format_offset())


def test_replay_returns_the_first_receipt(technician, report, clock):
    first = technician.push_one(report=report)
    clock.advance(hours=1)

    assert technician.push_one(report=report) == first | {"code": "unchanged"}


def test_same_report_twice_in_one_push_is_stored_once(technician, report):
    results = technician.push(reports=[report, report])

    assert [result["code"] for result in results] == ["applied", "unchanged"]


def test_push_rejects_changed_sealed_report(technician, report):
    technician.store(report=report)

    result = technician.push_one(report=seal_content(report["content"] | {"notes": "Changed"}))

    assert (result["status"], result["code"]) == (409, "sealed")
    assert technician.pull()["reports"][0]["content"] == report["content"]


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_acceptance_check_7_direct_edit_of_a_sealed_report_is_rejected(admin, machine, method):
    content = admin.store_report(machine)

    response = admin.request(method, f"/reports/{content['id']}", json={"notes": "Changed"})

    assert (response.status_code, response.json()["code"]) == (409, "sealed")


def test_wrong_hash_is_refused(technician, report):
    result = technician.push_one(report=report | {"contentHash": "0" * 64})

    assert (result["status"], result["code"]) == (422, "hash_mismatch")


def test_report_of_another_user_is_forbidden(admin, report):
    assert admin.push_one(report=report)["code"] == "forbidden"


def test_report_of_another_organization_is_forbidden(technician, machine, other_tenant):
    report = make_report(technician.profile, machine, orgId=str(other_tenant.id))

    assert technician.push_one(report=report)["code"] == "forbidden"


def test_report_id_of_another_organization_is_forbidden(technician, machine, other_tenant):
    report_id = technician.store_report(machine)["id"]
    other = other_tenant.admin
    other_machine = other.store(machine=make_machine(other.store(customer=make_customer())))

    result = other.push_one(report=make_report(other.profile, other_machine, id=report_id))

    assert result["code"] == "forbidden"


def test_machine_of_another_organization_is_a_missing_reference(machine, other_tenant):
    other = other_tenant.technician

    assert other.push_one(report=make_report(other.profile, machine))["status"] == 424


@pytest.mark.parametrize("field", ["machineId", "customerId"])
def test_missing_reference_names_the_field(technician, machine, field):
    result = technician.push_one(
        report=make_report(technician.profile, machine, **{field: make_id()})
    )

    assert (result["code"], result["message"].partition(":")[0]) == ("missing_reference", field)


def test_unknown_article_is_a_missing_reference(technician, machine, article):
    lines = [make_line(article, articleId=make_id())]

    result = technician.push_one(
        report=make_report(technician.profile, machine, restockLines=lines)
    )

    assert result["message"].startswith("restockLines.0.articleId")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("version", 2),
        ("version", True),
        ("unknown", 1),
        ("tasks", []),
        ("tasks", [make_task("painting")]),
        ("photos", [make_photo() for _ in range(6)]),
        ("signatures", [make_signature("customer"), make_signature("employee")]),
        ("signatures", make_signatures(" ")),
        ("signatures", make_signatures("x" * 81)),
        ("notes", "x" * 5001),
        ("notes", "a\0b"),
        ("sealedAt", "2027-01-04T08:00:00Z"),
        ("sealedAt", "2027-02-30T08:00:00.000Z"),
        ("machineId", "A6C2C391-83AF-453F-8557-8C3CCFA0869A"),
    ],
)
def test_invalid_content_gets_a_message_that_names_the_field(technician, machine, field, value):
    result = technician.push_one(report=make_report(technician.profile, machine, **{field: value}))

    assert (result["code"], field in result["message"]) == ("invalid", True)


@pytest.mark.parametrize("quantity", [0, 10000, 1.0, "1", True])
def test_quantity_must_be_an_integer_from_1_to_9999(technician, machine, article, quantity):
    lines = [make_line(article, quantity=quantity)]

    result = technician.push_one(
        report=make_report(technician.profile, machine, restockLines=lines)
    )

    assert result["message"].startswith("content.restockLines.0.quantity")


def test_refill_needs_a_restock_line(technician, machine):
    report = make_report(technician.profile, machine, tasks=[make_task("refill")])

    assert "restockLines" in technician.push_one(report=report)["message"]


def test_omitted_nullable_key_is_invalid(technician, report):
    del report["content"]["notes"]

    assert technician.push_one(report=seal_content(report["content"]))["code"] == "invalid"


def test_limits_count_code_points(technician, machine, article):
    lines = [make_line(article, batch="🍬" * 200, quantity=9999) for _ in range(200)]
    report = make_report(
        technician.profile,
        machine,
        notes="🍬" * 5000,
        signatures=make_signatures("🍬" * 80),
        restockLines=lines,
    )

    assert technician.push_one(report=report)["code"] == "applied"


@pytest.mark.parametrize("sealed_at", ["1970-01-01T00:00:00.000Z", "2099-01-01T00:00:00.000Z"])
def test_odd_clock_is_accepted(technician, machine, sealed_at):
    report = make_report(technician.profile, machine, sealedAt=sealed_at)

    assert technician.push_one(report=report)["code"] == "applied"


def test_refused_report_does_not_block_the_next(technician, machine, report):
    missing = make_report(technician.profile, machine, machineId=make_id())

    results = technician.push(reports=[{"content": None}, missing, report])

    assert [result["status"] for result in results] == [422, 424, 200]


def test_report_for_a_moved_machine_is_accepted_and_flagged(admin, session, machine, clock):
    new_customer = admin.store(customer=make_customer())
    changes = {"customerId": new_customer["id"], "updatedAt": clock.format_offset()}
    admin.store(machine=machine | changes)

    content = admin.store_report(machine)

    assert load_report(session, content).has_customer_mismatch


def test_search_text_has_the_folded_batch_and_names(technician, session, machine, article):
    lines = [make_line(article, batch="L-22Ä")]

    content = technician.store_report(machine, customerName="Süß  Łódź", restockLines=lines)

    search_text = load_report(session, content).search_text
    assert "suss lodz" in search_text
    assert "l-22a" in search_text


def test_last_service_follows_seal_time_and_not_arrival(technician, machine, clock):
    newer = technician.store_report(machine, sealedAt=clock.format_offset(days=-1))
    technician.store_report(machine, sealedAt=clock.format_offset(days=-2))

    assert technician.pull()["machines"][0]["lastServiceReportId"] == newer["id"]


def test_fast_clock_does_not_keep_a_report_as_last_service(technician, machine, clock):
    technician.store_report(machine, sealedAt=clock.format_offset(days=365))
    clock.advance(minutes=1)
    later = technician.store_report(machine, sealedAt=clock.format_offset())

    assert technician.pull()["machines"][0]["lastServiceReportId"] == later["id"]


def test_report_without_lines_keeps_the_last_restock(technician, machine, article, clock):
    restock = technician.store_report(machine, restockLines=[make_line(article)])
    technician.store_report(machine, sealedAt=clock.format_offset())

    assert technician.pull()["machines"][0]["lastRestockReportId"] == restock["id"]
