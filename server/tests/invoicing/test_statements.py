from tests.invoicing.support import NOVEMBER, OCTOBER, URL
from tests.visits import make_visit
from vendseal_dev.push_rows import make_customer, make_machine


def test_goods_are_summed_by_article_with_sku(invoicing, refill, customer, article):
    refill("2026-11-03", 10)
    refill("2026-11-17", 14)

    assert invoicing.get_draft_statement(NOVEMBER, customer)["goods"] == [
        {
            "articleId": article["id"],
            "name": "Mint drops",
            "sku": "00417",
            "unit": "piece",
            "quantity": 24,
            "reportCount": 2,
        }
    ]


def test_article_whose_unit_changed_has_a_line_per_unit(
    invoicing, technician, machine, customer, article
):
    lines = [(article, 10), (article | {"unit": "box"}, 2)]
    technician.store_report(machine, **make_visit("2026-11-03", lines=lines))

    goods = invoicing.get_draft_statement(NOVEMBER, customer)["goods"]

    assert [(line["quantity"], line["unit"]) for line in goods] == [(2, "box"), (10, "piece")]


def test_services_are_counted_by_task(invoicing, technician, machine, customer):
    technician.store_report(machine, **make_visit("2026-11-03", "repair", "cleaning"))
    technician.store_report(machine, **make_visit("2026-11-04", "cleaning"))

    assert invoicing.get_draft_statement(NOVEMBER, customer)["services"] == [
        {"taskType": "cleaning", "quantity": 2},
        {"taskType": "repair", "quantity": 1},
    ]


def test_statement_lists_its_supporting_reports_in_time_order(invoicing, refill, customer):
    later, earlier = refill("2026-11-17", 1), refill("2026-11-03", 1)

    reports = invoicing.get_draft_statement(NOVEMBER, customer)["reports"]

    assert [report["id"] for report in reports] == [earlier["id"], later["id"]]


def test_draft_lists_customers_by_name_with_billing_reference(invoicing, admin, refill):
    customer = admin.store(customer=make_customer(name="Église", billingRef="E-1"))
    refill("2026-11-03", 1)
    refill("2026-11-03", 1, machine=admin.store(machine=make_machine(customer)))

    customers = invoicing.get_draft(NOVEMBER)["customers"]

    assert [(row["customerName"], row["billingRef"]) for row in customers] == [
        ("Église", "E-1"),
        ("Harbor Logistics", None),
    ]


def test_report_is_billed_to_the_customer_who_signed_it(
    invoicing, admin, clock, refill, machine, second_machine, customer
):
    refill("2026-11-03", 1)
    moved = {"customerId": second_machine["customerId"], "updatedAt": clock.format_offset()}
    admin.store(machine=machine | moved)

    [statement] = invoicing.get_draft(NOVEMBER)["customers"]

    assert statement["customerId"] == customer["id"]


def test_period_follows_local_midnight_across_daylight_saving(invoicing, refill):
    # October in Berlin starts at UTC+2 and ends at UTC+1.
    refill("2026-09-30T21:59", 1)
    refill("2026-09-30T22:00", 10)
    refill("2026-10-31T22:59", 100)
    refill("2026-10-31T23:00", 1000)

    assert invoicing.get_goods_quantities(invoicing.create_batch(OCTOBER)) == [110]


def test_report_from_a_fast_clock_is_billed_in_the_month_of_receipt(invoicing, refill):
    refill("2031-05-05", 7)

    batch = invoicing.create_batch({"from": "2027-01-01", "to": "2027-01-31"})

    assert invoicing.get_goods_quantities(batch) == [7]


def test_period_that_ends_before_it_starts_is_refused(admin):
    response = admin.office.get(f"{URL}/draft", params={"from": "2026-11-02", "to": "2026-11-01"})

    assert (response.status_code, response.json()["field"]) == (422, "to")


def test_batch_without_a_first_day_is_refused(invoicing):
    response = invoicing.request_batch({"to": "2026-11-30"})

    assert (response.status_code, response.json()["field"]) == (422, "from")
