import io
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from vendseal.exports import xlsx_writer
from vendseal.exports.table import Column, Table
from vendseal.exports.xlsx_writer import TooManyRowsError, write_xlsx


def create_table(values, title="Values"):
    return Table(title, [Column("Value", lambda value: value)], values, ZoneInfo("Europe/Berlin"))


def export_workbook(*tables):
    output = io.BytesIO()
    write_xlsx(tables, output)
    return load_workbook(output)


def export_cell(value):
    return export_workbook(create_table([value])).active["A2"]


@pytest.mark.parametrize(
    "text", ["Café Müller 東京", "00417", "=1+1", "+49", "-2", "@SUM(A1)", "<r>a & b</r>"]
)
def test_text_stays_text(text):
    cell = export_cell(text)

    assert (cell.value, cell.data_type) == (text, "s")


def test_quantity_is_a_number():
    cell = export_cell(-24)

    assert (cell.value, cell.data_type) == (-24, "n")


def test_date_is_typed():
    assert export_cell(date(2027, 8, 31)).value.date() == date(2027, 8, 31)


def test_date_before_excel_calendar_is_text():
    assert export_cell(date(1850, 1, 2)).value == "1850-01-02"


def test_last_instant_of_a_month_stays_in_that_local_month():
    cell = export_cell(datetime(2027, 1, 31, 22, 59, 59, 999_000, tzinfo=UTC))

    assert cell.value.isoformat() == "2027-01-31T23:59:59"


def test_each_table_gets_a_sheet():
    workbook = export_workbook(create_table([], "Lines"), create_table([], "Reports"))

    assert workbook.sheetnames == ["Lines", "Reports"]


def test_rows_past_the_limit_are_not_dropped_silently(monkeypatch):
    monkeypatch.setattr(xlsx_writer, "MAX_ROW_COUNT", 2)

    with pytest.raises(TooManyRowsError):
        export_workbook(create_table([1, 2, 3]))
