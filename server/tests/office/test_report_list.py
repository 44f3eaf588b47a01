from datetime import datetime, timedelta

import pytest

from vendseal.clock import format_timestamp
from vendseal.office.paging import PAGE_SIZE
from vendseal_dev.push_rows import make_customer, make_line, make_machine, make_report, make_task

MILLISECOND = timedelta(milliseconds=1)


def get_page(admin, **query):
    response = admin.office.get("/api/office/reports", params=query)
    assert response.status_code == 200, response.text
    return response.json()


def get_ids(admin, **query):
    return [item["id"] for item in get_page(admin, **query)["items"]]


def get_totals(admin, **query):
    return admin.office.get("/api/office/reports/totals", params=query).json()


def store_at(technician, machine, time, **content):
    return technician.store_report(machine, startedAt=time, sealedAt=time, **content)["id"]


@pytest.fixture
def other_report(technician, machine):
    """A report that the filter under test must leave out."""
    return technician.store_report(machine)


def test_newest_report_comes_first(admin, technician, machine):
    newer_id = store_at(technician, machine, "2027-01-06T08:00:00.000Z")
    older_id = store_at(technician, machine, "2027-01-05T08:00:00.000Z")

    assert get_ids(admin) == [newer_id, older_id]


@pytest.mark.parametrize(
    ("sort", "field"),
    [("machine", "locationLabel"), ("customer", "customerName"), ("technician", "technicianName")],
)
@pytest.mark.parametrize(("direction", "expected_names"), [("asc", "ABC"), ("desc", "CBA")])
def test_reports_sort_by_name(admin, technician, machine, sort, field, direction, expected_names):
    for name in "BCA":
        technician.store_report(machine, **{field: name})

    items = get_page(admin, sort=sort, direction=direction)["items"]

    assert [item[field] for item in items] == list(expected_names)


def test_pages_hold_each_report_once_when_times_are_equal(admin, technician, machine):
    reports = [make_report(technician.profile, machine) for _ in range(PAGE_SIZE + 1)]
    technician.push(reports=reports)

    pages = [get_page(admin, page=page) for page in (1, 2)]

    assert [page["hasMore"] for page in pages] == [True, False]
    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(
        report["content"]["id"] for report in reports
    )


@pytest.mark.parametrize(
    ("day", "start", "end"),
    [
        ("2026-11-30", "2026-11-29T23:00Z", "2026-11-30T23:00Z"),
        ("2026-03-29", "2026-03-28T23:00Z", "2026-03-29T22:00Z"),
        ("2026-10-25", "2026-10-24T22:00Z", "2026-10-25T23:00Z"),
    ],
    ids=["month end", "23-hour day", "25-hour day"],
)
def test_day_follows_the_time_zone_of_the_organization(admin, technician, machine, day, start, end):
    start, end = datetime.fromisoformat(start), datetime.fromisoformat(end)
    instants = [end - MILLISECOND, start, start - MILLISECOND, end]
    ids = [store_at(technician, machine, format_timestamp(instant)) for instant in instants]

    assert get_ids(admin, **{"from": day, "to": day}) == ids[:2]


def test_report_from_a_fast_clock_counts_on_the_day_it_was_received(admin, technician, machine):
    report_id = store_at(technician, machine, "2030-01-01T08:00:00.000Z")

    assert get_ids(admin, **{"from": "2027-01-10", "to": "2027-01-10"}) == [report_id]


def test_filter_by_customer(admin, technician, other_report):
    customer = admin.store(customer=make_customer())
    report = technician.store_report(admin.store(machine=make_machine(customer)))

    assert get_ids(admin, customerId=customer["id"]) == [report["id"]]


def test_filter_by_machine(admin, technician, customer, other_report):
    machine = admin.store(machine=make_machine(customer))
    report = technician.store_report(machine)

    assert get_ids(admin, machineId=machine["id"]) == [report["id"]]


def test_filter_by_technician(admin, machine, other_report):
    report = admin.store_report(machine)

    assert get_ids(admin, technicianId=str(admin.user.id)) == [report["id"]]


def test_filter_by_task(admin, technician, machine, other_report):
    report = technician.store_report(machine, tasks=[make_task(), make_task("repair")])

    assert get_ids(admin, task="repair") == [report["id"]]


def test_filter_by_article(admin, technician, machine, article, other_report):
    report = technician.store_report(machine, restockLines=[make_line(article)])

    assert get_ids(admin, articleId=article["id"]) == [report["id"]]


def test_latest_only_leaves_out_a_corrected_report(admin, technician, machine, other_report):
    correction = technician.store_report(machine, correctsReportId=other_report["id"])

    assert get_ids(admin, latestOnly=True) == [correction["id"]]


def test_text_finds_a_recalled_batch(admin, technician, machine, article, other_report):
    report = technician.store_report(machine, restockLines=[make_line(article, batch="LOT-2291/B")])

    assert get_ids(admin, text="lot-2291/b") == [report["id"]]


def test_text_ignores_case_accents_spaces_and_word_order(admin, technician, machine, other_report):
    report = technician.store_report(machine, customerName="Café Zürich")

    assert get_ids(admin, text="  ZURICH   cafe ") == [report["id"]]


def test_short_word_matches_only_the_start_of_a_word(admin, technician, machine):
    report = technician.store_report(machine, locationLabel="Platform 9")
    technician.store_report(machine, locationLabel="Platform 19")

    assert get_ids(admin, text="platform 9") == [report["id"]]


@pytest.mark.parametrize("recent_count", [1, PAGE_SIZE + 1])
def test_search_pages_reach_past_the_newest_reports(
    admin, technician, machine, clock, monkeypatch, recent_count
):
    monkeypatch.setattr("vendseal.office.report_list.RECENT_REPORT_COUNT", recent_count)
    reports = [
        make_report(technician.profile, machine, sealedAt=clock.format_offset(hours=-index))
        for index in range(PAGE_SIZE + 5)
    ]
    technician.push(reports=reports)

    pages = [get_ids(admin, text="harbor canteen", page=page) for page in (1, 2)]

    assert pages[0] + pages[1] == [report["content"]["id"] for report in reports]


@pytest.mark.parametrize("text", ["%", "_", "\\", "' OR 1=1"])
def test_text_has_no_special_characters(admin, other_report, text):
    assert get_ids(admin, text=text) == []


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"from": "2027-02-30"}, "from"),
        ({"from": "2027-01-02", "to": "2027-01-01"}, "to"),
        ({"to": "9999-12-31"}, "to"),
        ({"customerId": "7"}, "customerId"),
        ({"task": "painting"}, "task"),
        ({"text": "a" * 201}, "text"),
        ({"text": "\0"}, "text"),
        ({"sort": "content"}, "sort"),
        ({"page": 0}, "page"),
    ],
)
def test_invalid_filter_names_the_field(admin, query, field):
    response = admin.office.get("/api/office/reports", params=query)

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_another_organization_lists_no_report(other_tenant, machine, other_report):
    assert get_ids(other_tenant.admin, machineId=machine["id"]) == []


def test_totals_count_only_the_latest_version(admin, technician, customer, machine, article):
    admin.store(machine=make_machine(customer))
    original = technician.store_report(machine, restockLines=[make_line(article)])
    lines = [make_line(article), make_line(article)]
    technician.store_report(machine, correctsReportId=original["id"], restockLines=lines)
    technician.store_report(machine, restockLines=[make_line(article)])

    assert get_totals(admin) == {
        "reportCount": 3,
        "visitCount": 2,
        "servicedMachineCount": 1,
        "machineCount": 2,
        "lineCount": 3,
        "notInvoicedCount": 2,
    }


def test_totals_follow_the_filter(admin, technician, machine, other_report):
    technician.store_report(machine, tasks=[make_task("repair")])

    totals = get_totals(admin, task="repair")

    assert (totals["reportCount"], totals["notInvoicedCount"]) == (1, 1)


def test_totals_of_another_organization_are_zero(other_tenant, other_report):
    assert set(get_totals(other_tenant.admin).values()) == {0}
