from tests.invoicing.support import DECEMBER, NOVEMBER, OCTOBER, URL, Invoicing
from tests.support import run_concurrently
from vendseal.invoicing import service
from vendseal.invoicing.files import render_files


def test_batch_marks_its_reports_as_invoiced(invoicing, admin, refill):
    refill("2026-11-03", 1)
    refill("2026-12-03", 1)

    invoicing.create_batch(NOVEMBER)

    assert admin.office.get("/api/office/reports/totals").json()["notInvoicedCount"] == 1


def test_reports_table_can_list_the_reports_of_a_batch(invoicing, admin, refill):
    billed = refill("2026-11-03", 1)
    refill("2026-12-03", 1)
    batch = invoicing.create_batch(NOVEMBER)

    page = admin.office.get("/api/office/reports", params={"invoiceBatchId": batch["id"]}).json()

    assert [item["id"] for item in page["items"]] == [billed["id"]]


def test_batch_keeps_the_statement_of_its_draft(invoicing, admin, refill, customer):
    refill("2026-11-03", 5)
    draft_statement = invoicing.get_draft_statement(NOVEMBER, customer)

    batch = invoicing.create_batch(NOVEMBER)

    response = admin.office.get(f"{URL}/batches/{batch['id']}/customers/{customer['id']}")
    assert response.json() == draft_statement


def test_batches_are_numbered_and_listed_newest_first(invoicing, admin, refill):
    refill("2026-11-03", 1)
    refill("2026-12-03", 1)
    invoicing.create_batch(NOVEMBER)
    invoicing.create_batch(DECEMBER)

    items = admin.office.get(f"{URL}/batches").json()["items"]

    assert [(item["number"], item["from"]) for item in items] == [
        (2, "2026-12-01"),
        (1, "2026-11-01"),
    ]


def test_batch_for_one_customer_leaves_the_others_due(invoicing, refill, customer, second_machine):
    refill("2026-11-03", 1)
    refill("2026-11-03", 1, machine=second_machine)

    invoicing.create_batch(NOVEMBER, customerId=customer["id"])

    [remaining] = invoicing.get_draft(NOVEMBER)["customers"]
    assert remaining["customerId"] == second_machine["customerId"]


def test_repeated_batch_is_refused(invoicing, refill):
    refill("2026-11-03", 1)
    invoicing.create_batch(NOVEMBER)

    response = invoicing.request_batch(NOVEMBER)

    assert (response.status_code, response.json()["code"]) == (409, "nothing_to_invoice")


def test_overlapping_period_bills_only_the_remaining_reports(invoicing, refill):
    refill("2026-11-03", 1)
    refill("2026-12-03", 10)
    invoicing.create_batch(NOVEMBER)

    batch = invoicing.create_batch({"from": "2026-11-01", "to": "2026-12-31"})

    assert invoicing.get_goods_quantities(batch) == [10]


def test_two_admins_at_once_create_one_batch(admin, owner, refill):
    refill("2026-11-03", 1)
    clients = [Invoicing(admin), Invoicing(owner)] * 4

    responses = run_concurrently(lambda client: client.request_batch(NOVEMBER), clients)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_report_that_syncs_after_its_month_was_billed_is_in_the_next_batch(invoicing, refill):
    refill("2026-11-03", 1)
    invoicing.create_batch(NOVEMBER)
    refill("2026-11-30T22:59", 10)
    refill("2026-12-03", 100)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [110]


def test_late_report_is_marked_in_its_statement(invoicing, refill, customer):
    refill("2026-11-03", 1)
    invoicing.create_batch(NOVEMBER)
    refill("2026-11-20", 1)

    [report] = invoicing.get_draft_statement(DECEMBER, customer)["reports"]

    assert report["kind"] == "late"


def test_late_report_is_carried_even_if_its_customer_had_no_statement(
    invoicing, refill, second_machine
):
    refill("2026-11-03", 1)
    invoicing.create_batch(NOVEMBER)
    refill("2026-11-20", 10, machine=second_machine)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [10]


def test_month_billed_to_another_customer_is_not_carried(
    invoicing, refill, customer, second_machine
):
    refill("2026-11-03", 1)
    refill("2026-11-03", 10, machine=second_machine)
    invoicing.create_batch(NOVEMBER, customerId=customer["id"])

    assert invoicing.get_draft(DECEMBER)["customers"] == []


def test_draft_points_out_reports_of_a_month_that_was_never_billed(invoicing, refill):
    refill("2026-09-30T22:30", 1)
    refill("2026-10-20", 1)

    assert invoicing.get_draft(NOVEMBER) == {
        "customers": [],
        "earlierReportCount": 2,
        "earliestDay": "2026-10-01",
    }


def test_carried_report_is_not_pointed_out_as_left_behind(invoicing, refill):
    refill("2026-10-03", 1)
    invoicing.create_batch(OCTOBER)
    refill("2026-10-20", 1)

    assert invoicing.get_draft(NOVEMBER)["earlierReportCount"] == 0


def test_correction_pushed_while_a_batch_is_written_is_reversed_by_the_next(
    invoicing, refill, monkeypatch
):
    original = refill("2026-11-03", 10)

    def push_and_render(*arguments):
        refill("2026-11-04", 20, corrects=original)
        return render_files(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(service, "render_files", push_and_render)
        invoicing.create_batch(NOVEMBER)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [20, -10]
