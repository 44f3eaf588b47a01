from tests.support import find_audit_problems, run_concurrently
from vendseal_dev.push_rows import make_machine, make_report


def test_concurrent_identical_pushes_store_a_report_once(technician, machine):
    report = make_report(technician.profile, machine)

    results = run_concurrently(lambda row: technician.push_one(report=row), [report] * 6)

    assert sorted(result["code"] for result in results) == ["applied"] + ["unchanged"] * 5


def test_concurrent_registrations_of_one_code_leave_one_machine(admin, customer):
    machines = [make_machine(customer, qrCode="VM-1") for _ in range(4)]

    results = run_concurrently(lambda row: admin.push_one(machine=row), machines)

    assert sorted(result["code"] for result in results) == ["applied"] + ["merged"] * 3


def test_more_pushes_than_connections_and_threads_keep_the_chain_intact(
    services, tenant, technician, machine
):
    reports = [make_report(technician.profile, machine) for _ in range(80)]

    results = run_concurrently(lambda row: technician.push_one(report=row), reports)

    assert len({result["auditProof"]["sequence"] for result in results}) == 80
    assert find_audit_problems(services, tenant.id) == []
