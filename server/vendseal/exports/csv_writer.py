"""Writes a table as CSV that Excel opens correctly."""

import codecs
import csv
import io
from collections.abc import Iterator

from vendseal.exports.table import CellValue, Row, Table

_CHUNK_LENGTH = 64 * 1024
_FORMULA_PREFIXES = ("=", "+", "-", "@")


def stream_csv(table: Table[Row]) -> Iterator[bytes]:
    """Yield the file in chunks, reading `table.rows` only as far as each chunk needs."""
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    yield codecs.BOM_UTF8
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    writer.writerow(column.header for column in table.columns)
    for cells in table.iterate_cells():
        writer.writerow(map(_escape_formula, cells))
        if buffer.tell() >= _CHUNK_LENGTH:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _escape_formula(value: CellValue) -> CellValue:
    if isinstance(value, str) and value.lstrip().startswith(_FORMULA_PREFIXES):
        return f"'{value}"
    return value
