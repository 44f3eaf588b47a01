import json
from functools import partial

import pytest

from tests.support import execute_without_triggers
from vendseal.audit import router
from vendseal_dev.push_rows import make_photo

URL = "/api/office/audit"


@pytest.fixture
def tamper(services, tenant):
    return partial(execute_without_triggers, services, org_id=tenant.id)


def list_entries(actor, **parameters):
    return actor.office.get(f"{URL}/entries", params=parameters).json()["items"]


def run_verification(actor):
    return [json.loads(line) for line in actor.office.post(f"{URL}/verification").iter_lines()]


def get_findings(actor):
    findings = run_verification(actor)[-1]["result"]["findings"]
    return [(finding["kind"], finding["entity"], finding["recordName"]) for finding in findings]


def test_entries_name_record_and_actor_newest_first(admin, technician, machine):
    technician.store_report(machine)

    entries = list_entries(admin)[:3]

    assert [(entry["entity"], entry["recordName"], entry["actorName"]) for entry in entries] == [
        ("report", f"{machine['qrCode']} · Canteen", "Demo Technician"),
        ("machine", f"{machine['qrCode']} · Canteen", "Demo Admin"),
        ("customer", "Harbor Logistics", "Demo Admin"),
    ]


def test_entries_filter_by_entity(admin, machine):
    assert [entry["entityId"] for entry in list_entries(admin, entity="machine")] == [machine["id"]]


def test_entry_is_found_by_audit_proof_of_report(admin, technician, machine):
    technician.store_report(machine)
    proof = technician.pull()["reports"][0]["auditProof"]

    [entry] = list_entries(admin, sequence=proof["sequence"])

    assert entry["chainValue"] == proof["chainValue"]


@pytest.mark.parametrize("sequence", ["first", "-1", "9" * 30])
def test_text_that_is_no_entry_number_matches_nothing(admin, sequence):
    assert list_entries(admin, sequence=sequence) == []


def test_entry_with_unreadable_details_is_still_listed(admin, customer, tamper):
    tamper("UPDATE audit_entries SET details = 'not JSON' WHERE org_id = :org_id")

    assert [entry["recordName"] for entry in list_entries(admin, entity="customer")] == [None]


def test_entries_omit_other_organization(other_tenant, customer):
    assert list_entries(other_tenant.admin, entity="customer") == []


def test_verification_streams_progress_before_result(admin, machine):
    admin.upload_image()
    total = len(list_entries(admin)) + 1

    updates = run_verification(admin)

    assert updates[0] == {"checked": 0, "total": total, "result": None}
    assert updates[-1] == {
        "checked": total,
        "total": total,
        "result": {"problemCount": 0, "findings": []},
    }


def test_finding_gives_recorded_name_of_altered_customer(admin, customer, tamper):
    tamper("UPDATE customers SET name = 'Renamed' WHERE org_id = :org_id")

    assert get_findings(admin) == [("altered", "customer", "Harbor Logistics")]


def test_finding_names_altered_report(admin, technician, machine, tamper):
    technician.store_report(machine)
    tamper("UPDATE reports SET content = content || ' ' WHERE org_id = :org_id")

    assert get_findings(admin) == [("altered", "report", f"{machine['qrCode']} · Canteen")]


def test_finding_names_report_of_missing_file(tenant, machine, media_store):
    key = tenant.technician.upload_image()
    tenant.technician.store_report(machine, photos=[make_photo(key)])
    del media_store.files[tenant.id, key]

    assert get_findings(tenant.admin) == [("missing", "file", f"{machine['qrCode']} · Canteen")]


def test_result_counts_problems_past_listed_findings(admin, machine, tamper, monkeypatch):
    monkeypatch.setattr(router, "MAX_FINDING_COUNT", 1)
    tamper("UPDATE audit_entries SET action = 'x' WHERE org_id = :org_id AND sequence <= 3")

    result = run_verification(admin)[-1]["result"]

    assert (result["problemCount"], len(result["findings"])) == (3, 1)


def test_verification_omits_other_organization(other_tenant, customer, tamper):
    tamper("UPDATE customers SET name = 'Renamed' WHERE org_id = :org_id")

    assert get_findings(other_tenant.admin) == []
