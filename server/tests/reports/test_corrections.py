from itertools import permutations

import pytest

from vendseal_dev.push_rows import make_customer, make_id, make_machine, make_report


@pytest.fixture
def make_version(technician, machine, clock):
    def make(days, original=None):
        return make_report(
            technician.profile,
            machine,
            sealedAt=clock.format_offset(days=days),
            correctsReportId=original and get_id(original),
        )

    return make


def get_id(report):
    return report["content"]["id"]


def pull_marks(actor, since=None):
    return {get_id(row): row["correctedById"] for row in actor.pull(since)["reports"]}


def test_original_is_pulled_again_with_its_mark(technician, make_version):
    original = technician.store(report=make_version(-2))
    cursor = technician.pull()["cursor"]

    correction = technician.store(report=make_version(-1, original))

    assert pull_marks(technician, cursor) == {
        get_id(original): get_id(correction),
        get_id(correction): None,
    }


def test_correction_with_a_slow_clock_still_supersedes_its_original(technician, make_version):
    original = make_version(-1)
    correction = make_version(-5, original)

    technician.push(reports=[original, correction])

    assert pull_marks(technician)[get_id(original)] == get_id(correction)


@pytest.mark.parametrize("order", list(permutations(range(3))))
@pytest.mark.parametrize("corrected_index", [0, 1], ids=["two of one report", "chain"])
def test_latest_version_does_not_depend_on_arrival_order(
    technician, make_version, corrected_index, order
):
    versions = [make_version(-3)]
    versions.append(make_version(-2, versions[0]))
    versions.append(make_version(-1, versions[corrected_index]))

    for index in order:
        technician.store(report=versions[index])

    first_id, second_id, latest_id = map(get_id, versions)
    assert pull_marks(technician) == {first_id: latest_id, second_id: latest_id, latest_id: None}


def test_reports_that_correct_each_other_leave_one_latest_version(technician, machine):
    ids = [make_id(), make_id()]

    technician.store_report(machine, id=ids[0], correctsReportId=ids[1])
    technician.store_report(machine, id=ids[1], correctsReportId=ids[0])

    assert list(pull_marks(technician).values()).count(None) == 1


def test_report_cannot_correct_itself(technician, machine):
    report_id = make_id()
    report = make_report(technician.profile, machine, id=report_id, correctsReportId=report_id)

    assert technician.push_one(report=report)["code"] == "invalid"


def test_another_organization_cannot_mark_a_report_as_corrected(technician, machine, other_tenant):
    original = technician.store_report(machine)
    other = other_tenant.admin
    other_machine = other.store(machine=make_machine(other.store(customer=make_customer())))

    other.store_report(other_machine, correctsReportId=original["id"])

    assert pull_marks(technician) == {original["id"]: None}
