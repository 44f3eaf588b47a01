"""Writes tables as an XLSX workbook with typed cells, one row in memory at a time."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import IO, Any

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from vendseal.errors import InvalidError
from vendseal.exports.table import CellValue, Row, Table

# A sheet has 1,048,576 rows, and the header takes one.
MAX_ROW_COUNT = 1_048_575
_FIRST_EXCEL_YEAR = 1900
_NUMBER_FORMATS = {str: "@", int: "#,##0", date: "yyyy-mm-dd", datetime: "yyyy-mm-dd hh:mm"}
_HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#38302B"}


class TooManyRowsError(InvalidError):
    code = "too_many_rows"


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooManyRowsError(
            f"An Excel sheet holds at most {MAX_ROW_COUNT:,} rows, and this export has more. "
            "Choose a shorter period, or export as CSV."
        )


# The tables of one workbook have different row types.
def write_xlsx(tables: Sequence[Table[Any]], output: IO[bytes]) -> None:
    """Write one sheet per table to `output`."""
    with Workbook(output, {"constant_memory": True, "use_zip64": True}) as workbook:
        for table in tables:
            _write_sheet(workbook, table)


def _write_sheet(workbook: Workbook, table: Table[Row]) -> None:
    sheet = workbook.add_worksheet(table.title)
    header_format = workbook.add_format(_HEADER_FORMAT)
    formats = {
        value_type: workbook.add_format({"num_format": number_format})
        for value_type, number_format in _NUMBER_FORMATS.items()
    }
    for column_index, column in enumerate(table.columns):
        # The margin leaves room for the header's filter button.
        sheet.set_column(column_index, column_index, max(column.width, len(column.header) + 4))
        sheet.write_string(0, column_index, column.header, header_format)
    row_index = 0
    for row_index, cells in enumerate(table.iterate_cells(), start=1):
        # XlsxWriter drops rows past the limit without an error.
        check_row_count(row_index)
        for column_index, value in enumerate(cells):
            _write_cell(sheet, (row_index, column_index), value, formats)
    sheet.freeze_panes(1, 0)
    sheet.autofilter(0, 0, row_index, len(table.columns) - 1)


def _write_cell(
    sheet: Worksheet, position: tuple[int, int], value: CellValue, formats: dict[type, Format]
) -> None:
    if value is None:
        return
    if isinstance(value, int):
        sheet.write_number(*position, value, formats[int])
    elif isinstance(value, date) and value.year >= _FIRST_EXCEL_YEAR:
        sheet.write_datetime(*position, value, formats[type(value)])
    elif isinstance(value, str) and value.startswith("<r>") and value.endswith("</r>"):
        # XlsxWriter copies such a string into the sheet as raw XML. It escapes rich string
        # fragments, of which it requires three.
        sheet.write_rich_string(*position, value[0], value[1], value[2:])
    else:
        sheet.write_string(*position, str(value), formats[str])
