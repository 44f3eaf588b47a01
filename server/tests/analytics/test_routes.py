import io

import pytest
from openpyxl import load_workbook

from vendseal.analytics.schemas import InsightName
from vendseal.office.paging import PAGE_SIZE
from vendseal_dev.push_rows import make_machine

URL = "/api/office/insights"
DAY = {"from": "2026-11-01", "to": "2026-11-01"}
TASK_COUNTS = "1,1,0,0,1,0,0,0,0"
TABLE_NAMES = [name for name in InsightName if name is not InsightName.VISITS]


@pytest.fixture
def refill(visit, article):
    return visit("2026-11-01", lines=[(article, 24)])


def export_rows(actor, name, **parameters):
    response = actor.office.get(f"{URL}/{name}/export.csv", params=DAY | parameters)
    return response.text.splitlines()[1:]


@pytest.mark.parametrize(
    ("name", "expected_row"),
    [
        ("visits", "2026-11-01,2026-11-01,1"),
        ("workers", f"Demo Technician,{TASK_COUNTS}"),
        ("machines", f"{{qrCode}},Canteen,Harbor Logistics,{TASK_COUNTS}"),
        ("articles", "Mint drops,00417,24,piece"),
        ("restocks", "Harbor Logistics,Mint drops,00417,24,piece"),
        ("unserviced", "{qrCode},Canteen,Harbor Logistics,2026-11-01 11:00:00,70"),
    ],
)
def test_csv_export_has_the_table(admin, machine, refill, name, expected_row):
    assert export_rows(admin, name) == [expected_row.format(**machine)]


def test_xlsx_export_has_typed_cells(admin, refill):
    response = admin.office.get(f"{URL}/articles/export.xlsx")

    _, row = load_workbook(io.BytesIO(response.content)).active.values

    assert row == ("Mint drops", "00417", 24, "piece")


def test_export_is_not_limited_to_one_page(admin, customer):
    admin.push(machines=[make_machine(customer) for _ in range(PAGE_SIZE + 1)])

    assert len(export_rows(admin, "unserviced")) == PAGE_SIZE + 1


def test_invalid_filter_is_refused_with_its_field(admin):
    response = admin.office.get(f"{URL}/workers", params={"from": "2026-02-30"})

    assert (response.status_code, response.json()["field"]) == (422, "from")


@pytest.mark.parametrize("path", [*InsightName, "workers/export.csv"])
def test_technician_is_refused(technician, path):
    assert technician.office.get(f"{URL}/{path}").status_code == 403


@pytest.mark.parametrize("name", TABLE_NAMES)
def test_other_organization_gets_no_rows(other_tenant, customer, refill, name):
    body = other_tenant.admin.office.get(f"{URL}/{name}?customerId={customer['id']}").json()

    assert (body if name == "articles" else body["items"]) == []


def test_other_organization_counts_no_visits(other_tenant, refill):
    series = other_tenant.admin.office.get(f"{URL}/visits", params=DAY).json()

    assert [bucket["visitCount"] for bucket in series["buckets"]] == [0]


@pytest.mark.parametrize("name", TABLE_NAMES)
def test_other_organization_exports_no_rows(other_tenant, refill, name):
    assert export_rows(other_tenant.admin, name) == []
