import pytest

from tests.invoicing.support import DECEMBER, NOVEMBER, OCTOBER


@pytest.fixture
def batch(invoicing, refill):
    refill("2026-10-03", 10)
    return invoicing.create_batch(OCTOBER)


@pytest.fixture
def charge_and_reversal(invoicing, refill):
    """A batch that bills 10 pieces, and a later one that corrects them to 20."""
    original = refill("2026-10-03", 10)
    charging_batch = invoicing.create_batch(OCTOBER)
    refill("2026-11-04", 20, corrects=original)
    return charging_batch, invoicing.create_batch(NOVEMBER)


def test_voided_reports_can_be_billed_again(invoicing, batch):
    invoicing.void_batch(batch)

    assert invoicing.get_goods_quantities(invoicing.create_batch(OCTOBER)) == [10]


def test_voided_batch_shows_who_voided_it(invoicing, admin, batch):
    invoicing.void_batch(batch)

    assert invoicing.get_batch(batch)["voidedByName"] == admin.user.display_name


def test_repeated_void_changes_nothing(invoicing, clock, batch):
    invoicing.void_batch(batch)
    voided_batch = invoicing.get_batch(batch)
    clock.advance(minutes=1)

    assert invoicing.void_batch(batch).status_code == 204
    assert invoicing.get_batch(batch) == voided_batch


def test_charge_of_a_voided_batch_is_not_reversed(invoicing, refill):
    original = refill("2026-10-03", 10)
    invoicing.void_batch(invoicing.create_batch(OCTOBER))
    refill("2026-11-04", 20, corrects=original)

    assert invoicing.get_goods_quantities(invoicing.create_batch(NOVEMBER)) == [20]


def test_batch_whose_charge_was_reversed_cannot_be_voided(invoicing, charge_and_reversal):
    charging_batch, _ = charge_and_reversal

    response = invoicing.void_batch(charging_batch)

    assert response.status_code == 409
    assert "Void batch 2 first" in response.json()["message"]


def test_batch_can_be_voided_after_the_batch_that_reversed_it(invoicing, charge_and_reversal):
    charging_batch, reversing_batch = charge_and_reversal
    invoicing.void_batch(reversing_batch)

    assert invoicing.void_batch(charging_batch).status_code == 204


def test_voided_reversal_is_made_again_by_the_next_batch(invoicing, charge_and_reversal):
    _, reversing_batch = charge_and_reversal
    invoicing.void_batch(reversing_batch)

    assert invoicing.get_goods_quantities(invoicing.create_batch(DECEMBER)) == [20, -10]
