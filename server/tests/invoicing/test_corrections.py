from tests.invoicing.support import DECEMBER, NOVEMBER, OCTOBER
from tests.visits import make_visit
from vendseal_dev.push_rows import make_id


def test_corrected_report_is_not_billed(invoicing, refill):
    refill("2026-11-04", 20, corrects=refill("2026-11-03", 10))

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [20]


def test_correction_is_billed_with_the_month_of_its_original(invoicing, refill):
    refill("2026-12-02", 20, corrects=refill("2026-11-30", 10))

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [20]


def test_correction_billed_early_is_not_billed_again_in_its_own_month(invoicing, refill):
    refill("2026-12-02", 20, corrects=refill("2026-11-30", 10))
    invoicing.create_batch(NOVEMBER)

    assert invoicing.get_draft(DECEMBER)["customers"] == []


def test_only_the_end_of_a_chain_is_billed(invoicing, refill):
    first_correction = refill("2026-11-04", 20, corrects=refill("2026-11-03", 10))
    refill("2026-11-05", 30, corrects=first_correction)

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [30]


def test_only_the_later_of_two_corrections_is_billed(invoicing, refill):
    original = refill("2026-11-03", 10)
    refill("2026-11-05", 30, corrects=original)
    refill("2026-11-04", 20, corrects=original)

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [30]


def test_next_batch_reverses_a_billed_report_and_bills_its_correction(invoicing, refill):
    original = refill("2026-10-03", 10)
    invoicing.create_batch(OCTOBER)
    refill("2026-12-04", 20, corrects=original)

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [20, -10]


def test_reversal_covers_services(invoicing, technician, machine, customer):
    original = technician.store_report(machine, **make_visit("2026-10-03", "repair"))
    invoicing.create_batch(OCTOBER)
    technician.store_report(machine, **make_visit("2026-11-04", "cleaning", corrects=original))

    assert invoicing.get_draft_statement(NOVEMBER, customer)["services"] == [
        {"taskType": "cleaning", "quantity": 1},
        {"taskType": "repair", "quantity": -1},
    ]


def test_report_is_reversed_only_once(invoicing, refill):
    original = refill("2026-10-03", 10)
    invoicing.create_batch(OCTOBER)
    refill("2026-11-04", 20, corrects=original)
    invoicing.create_batch(NOVEMBER)

    assert invoicing.get_draft(DECEMBER)["customers"] == []


def test_second_correction_reverses_the_billed_first_one(invoicing, refill):
    original = refill("2026-10-03", 10)
    invoicing.create_batch(OCTOBER)
    refill("2026-11-04", 20, corrects=original)
    invoicing.create_batch(NOVEMBER)
    refill("2026-12-04", 30, corrects=original)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [30, -20]


def test_version_that_was_never_billed_is_not_reversed(invoicing, refill):
    original = refill("2026-10-03", 10)
    invoicing.create_batch(OCTOBER)
    refill("2026-11-05", 30, corrects=refill("2026-11-04", 20, corrects=original))

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [30, -10]


def test_original_that_arrives_after_its_billed_correction_is_not_billed(
    invoicing, refill, technician, machine
):
    original = {"id": make_id()}
    refill("2026-10-04", 20, corrects=original)
    invoicing.create_batch(OCTOBER)
    technician.store_report(machine, **original, **make_visit("2026-10-03"))

    assert invoicing.get_draft(NOVEMBER)["customers"] == []


def test_reversed_version_that_becomes_the_latest_again_is_billed_again(invoicing, refill):
    original = refill("2026-10-03", 10)
    refill("2026-10-10", 20, corrects=original)
    invoicing.create_batch(OCTOBER)
    rival = refill("2026-11-04", 30, corrects=original)
    invoicing.create_batch(NOVEMBER)
    # A slow clock ranks this correction of the rival below the first correction.
    refill("2026-10-05", 40, corrects=rival)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [20, -30]


def test_reversal_goes_to_the_customer_who_was_billed(invoicing, refill, second_machine):
    original = refill("2026-10-03", 10)
    invoicing.create_batch(OCTOBER)
    refill("2026-11-04", 20, corrects=original, machine=second_machine)

    rows = invoicing.read_csv(invoicing.create_batch(NOVEMBER), "reports.csv")

    assert [(row["Customer"], row["Entry"]) for row in rows] == [
        ("Harbor Logistics", "Reversal"),
        ("Northside Clinic", "Charge for a correction"),
    ]
