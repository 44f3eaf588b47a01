import pytest

from vendseal_dev.push_rows import make_customer, make_machine


@pytest.fixture
def duplicate(owner, customer, machine):
    """A second registration of the machine's code, in another case."""
    row = make_machine(customer, qrCode=machine["qrCode"].swapcase())
    assert owner.push_one(machine=row)["code"] == "merged"
    return row


def pull_machine(actor, machine):
    return next(row for row in actor.pull()["machines"] if row["id"] == machine["id"])


def test_pull_names_the_machine_that_a_duplicate_was_merged_into(technician, machine, duplicate):
    assert pull_machine(technician, duplicate)["mergedIntoId"] == machine["id"]


def test_replayed_duplicate_is_merged_again(owner, machine, duplicate):
    result = owner.push_one(machine=duplicate)

    assert (result["code"], result["storedRow"]["mergedIntoId"]) == ("merged", machine["id"])


def test_replayed_duplicate_does_not_overwrite_the_first_machine(owner, customer, machine, clock):
    later_duplicate = make_machine(
        customer,
        qrCode=machine["qrCode"],
        locationLabel="Lobby",
        updatedAt=clock.format_offset(days=1),
    )

    owner.push(machines=[later_duplicate, later_duplicate])

    assert pull_machine(owner, machine)["locationLabel"] == machine["locationLabel"]


def test_edit_of_a_duplicate_changes_the_first_machine(owner, machine, duplicate, clock):
    owner.push_one(
        machine=duplicate | {"locationLabel": "Lobby", "updatedAt": clock.format_offset()}
    )

    assert pull_machine(owner, machine)["locationLabel"] == "Lobby"


def test_report_of_a_duplicate_is_the_first_machines_last_service(technician, machine, duplicate):
    report = technician.store_report(duplicate)

    assert pull_machine(technician, machine)["lastServiceReportId"] == report["id"]


def test_duplicate_does_not_block_deleting_its_customer(admin, machine, clock):
    customer = admin.store(customer=make_customer())
    admin.push_one(machine=make_machine(customer, qrCode=machine["qrCode"]))
    now = clock.format_offset()

    result = admin.push_one(customer=customer | {"updatedAt": now, "deletedAt": now})

    assert result["code"] == "applied"


def test_edit_to_a_code_in_use_is_refused(admin, customer, machine, clock):
    second = admin.store(machine=make_machine(customer))
    changes = {"qrCode": machine["qrCode"].swapcase(), "updatedAt": clock.format_offset()}

    result = admin.push_one(machine=second | changes)

    assert (result["code"], result["storedRow"]["qrCode"]) == ("duplicate_code", second["qrCode"])


def test_organizations_can_use_the_same_code(other_tenant, machine):
    customer = other_tenant.admin.store(customer=make_customer())

    result = other_tenant.admin.push_one(machine=make_machine(customer, qrCode=machine["qrCode"]))

    assert result["code"] == "applied"
