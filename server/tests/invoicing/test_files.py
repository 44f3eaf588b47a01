import io

import pytest
from openpyxl import load_workbook

from tests.invoicing.support import NOVEMBER

FILE_NAMES = ["batch.xlsx", "lines.csv", "reports.csv"]


@pytest.fixture
def report(refill):
    return refill("2026-11-30T22:30", 24)


@pytest.fixture
def batch(invoicing, admin, clock, customer, report):
    admin.store(customer=customer | {"billingRef": "HL-1", "updatedAt": clock.format_offset()})
    return invoicing.create_batch(NOVEMBER)


def test_lines_file_has_goods_and_services(invoicing, batch):
    headers = ["Billing reference", "Type", "SKU", "Description", "Quantity", "Unit"]

    rows = invoicing.read_csv(batch, "lines.csv")

    assert [[row[header] for header in headers] for row in rows] == [
        ["HL-1", "Goods", "00417", "Mint drops", "24", "piece"],
        ["HL-1", "Service", "", "Refill", "1", "visit"],
    ]


def test_reports_file_names_each_report_in_local_time(invoicing, batch, report):
    [row] = invoicing.read_csv(batch, "reports.csv")

    assert row["Report ID"] == report["id"]
    assert row["Serviced (Europe/Berlin)"] == "2026-11-30 23:30:00"


def test_workbook_has_the_lines_and_the_reports(invoicing, batch):
    workbook = load_workbook(io.BytesIO(invoicing.download_file(batch, "batch.xlsx").content))

    assert {sheet.title: sheet.max_row for sheet in workbook} == {
        "Invoice lines": 3,
        "Supporting reports": 2,
    }


@pytest.mark.parametrize("name", FILE_NAMES)
def test_file_is_unchanged_after_edits_corrections_and_voiding(
    invoicing, admin, clock, refill, article, report, batch, name
):
    first_download = invoicing.download_file(batch, name).content
    clock.advance(hours=1)
    admin.store(article=article | {"name": "Renamed", "updatedAt": clock.format_offset()})
    refill("2026-12-01", 1, corrects=report)
    invoicing.void_batch(batch)

    assert invoicing.download_file(batch, name).content == first_download


def test_file_name_holds_the_batch_number(invoicing, batch):
    response = invoicing.download_file(batch, "lines.csv")

    assert response.headers["Content-Disposition"] == 'attachment; filename="invoice-lines-1.csv"'
