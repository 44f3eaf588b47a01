import csv
import io
from datetime import datetime

import openpyxl
import pytest

from tests.support import alter_content
from vendseal_dev.push_rows import make_line, make_task


def request_export(admin, **query):
    return admin.office.get("/api/office/reports/export", params=query)


def read_csv(admin, **query):
    content = request_export(admin, format="csv", **query).content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def read_xlsx_cells(admin, **query):
    content = request_export(admin, format="xlsx", **query).content
    header, row = openpyxl.load_workbook(io.BytesIO(content)).active.iter_rows()
    return {name.value: cell for name, cell in zip(header, row, strict=True)}


def test_export_holds_the_filtered_reports_in_the_order_of_the_table(admin, technician, machine):
    technician.store_report(machine)
    for name in "BCA":
        technician.store_report(machine, customerName=name, tasks=[make_task("repair")])
    query = {"task": "repair", "sort": "customer", "direction": "desc"}

    assert [row["Customer"] for row in read_csv(admin, **query)] == ["C", "B", "A"]


def test_export_by_line_has_one_row_per_restock_line(admin, technician, machine, article):
    technician.store_report(machine)
    lines = [make_line(article, quantity=3, batch="A1"), make_line(article, quantity=5)]
    technician.store_report(machine, restockLines=lines)

    rows = read_csv(admin, rows="lines")

    assert [(row["Quantity"], row["Batch"]) for row in rows] == [("3", "A1"), ("5", "")]


def test_corrected_report_is_marked(admin, technician, machine):
    original = technician.store_report(machine)
    correction = technician.store_report(machine, correctsReportId=original["id"])

    marks = {row["Report ID"]: row["Replaced by a correction"] for row in read_csv(admin)}

    assert marks == {original["id"]: "Yes", correction["id"]: "No"}


@pytest.mark.parametrize("rows", ["reports", "lines"])
def test_altered_report_is_marked(services, admin, technician, machine, article, rows):
    intact, altered = (
        technician.store_report(machine, restockLines=[make_line(article)]) for _ in range(2)
    )
    alter_content(services, altered, "{", "")

    marks = {row["Report ID"]: row["Altered after sealing"] for row in read_csv(admin, rows=rows)}

    assert marks == {intact["id"]: "No", altered["id"]: "Yes"}


@pytest.mark.parametrize(
    ("sealed_at", "expected_time"),
    [
        ("2026-11-30T23:30:00.000Z", "2026-12-01 00:30:00"),
        ("2026-03-29T01:30:00.000Z", "2026-03-29 03:30:00"),
    ],
    ids=["month end", "daylight saving"],
)
def test_times_are_in_the_time_zone_of_the_organization(
    admin, technician, machine, sealed_at, expected_time
):
    technician.store_report(machine, sealedAt=sealed_at)

    [row] = read_csv(admin)

    assert (row["Sealed (Europe/Berlin)"], row["Service day"]) == (
        expected_time,
        expected_time[:10],
    )


def test_xlsx_cells_are_typed(admin, technician, machine, article):
    technician.store_report(machine, restockLines=[make_line(article, expiry="2027-06-30")])

    cells = read_xlsx_cells(admin, rows="lines")

    assert [cells[name].value for name in ("SKU", "Quantity", "Expiry")] == [
        "00417",
        12,
        datetime.fromisoformat("2027-06-30"),
    ]


def test_formula_stays_text_in_xlsx(admin, technician, machine):
    technician.store_report(machine, notes="=1+1 Café")

    cell = read_xlsx_cells(admin)["Notes"]

    assert (cell.value, cell.data_type) == ("=1+1 Café", "s")


def test_xlsx_past_the_row_limit_is_refused(admin, technician, machine, article, monkeypatch):
    monkeypatch.setattr("vendseal.exports.xlsx_writer.MAX_ROW_COUNT", 1)
    technician.store_report(machine, restockLines=[make_line(article), make_line(article)])

    response = request_export(admin, format="xlsx", rows="lines")

    assert (response.status_code, response.json()["code"]) == (422, "too_many_rows")


def test_another_organization_exports_no_report(technician, other_tenant, machine):
    technician.store_report(machine)

    assert read_csv(other_tenant.admin, machineId=machine["id"]) == []
