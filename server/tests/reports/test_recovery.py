from uuid import uuid5

import pytest

from tests.support import find_audit_problems
from vendseal.organizations.service import reset_sync_epoch
from vendseal.organizations.writer import write_organization
from vendseal_dev.push_rows import make_article, make_customer, make_line, make_machine, make_report


@pytest.fixture(autouse=True)
def _reset_sync_epoch(services, tenant):
    with write_organization(services, tenant.id) as writer:
        reset_sync_epoch(writer)


@pytest.fixture
def lost_customer():
    return make_customer(billingRef="B-1")


@pytest.fixture
def report(technician, lost_customer):
    """A report whose customer, machine and article the server does not have."""
    machine = make_machine(lost_customer, qrCode="VM-1")
    return make_report(technician.profile, machine, restockLines=[make_line(make_article())])


def test_lost_rows_are_rebuilt_from_the_report(technician, report):
    technician.store(report=report)

    page = technician.pull()
    assert [row["name"] for row in page["customers"]] == ["Harbor Logistics"]
    assert [row["qrCode"] for row in page["machines"]] == ["VM-1"]
    assert [row["sku"] for row in page["articles"]] == ["00417"]


def test_rebuilt_rows_are_audited(services, tenant, technician, report):
    technician.store(report=report)

    assert find_audit_problems(services, tenant.id) == []


def test_complete_row_from_an_admin_replaces_the_rebuilt_one(
    admin, technician, report, lost_customer
):
    technician.store(report=report)

    assert admin.push_one(customer=lost_customer)["storedRow"]["billingRef"] == "B-1"


def test_rebuilt_machine_is_merged_when_its_code_was_registered_again(
    admin, technician, customer, report
):
    registered = admin.store(machine=make_machine(customer, qrCode="VM-1"))

    technician.store(report=report)

    assert technician.pull()["reports"][0]["machineId"] == registered["id"]


def test_nothing_is_rebuilt_30_days_after_the_restore(technician, clock, report):
    clock.advance(days=30)

    assert technician.push_one(report=report)["code"] == "missing_reference"


def test_rows_of_another_organization_stay_missing(technician, other_tenant):
    customer = other_tenant.admin.store(customer=make_customer())

    result = technician.push_one(report=make_report(technician.profile, make_machine(customer)))

    assert result["code"] == "missing_reference"


def test_user_id_is_reproducible_from_the_email(technician):
    assert technician.user.id == uuid5(technician.user.org_id, technician.user.email)
