import pytest

from tests.invoicing.support import Invoicing
from tests.visits import make_visit


@pytest.fixture
def invoicing(admin):
    return Invoicing(admin)


@pytest.fixture
def refill(technician, machine, article):
    """Push a refill of `quantity` pieces. Tests tell reports apart by their quantities."""

    def push(sealed_at, quantity, corrects=None, machine=machine):
        visit = make_visit(sealed_at, lines=[(article, quantity)], corrects=corrects)
        return technician.store_report(machine, **visit)

    return push
