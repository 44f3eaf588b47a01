"""HTTP responses that download a file."""

import re
import tempfile
import unicodedata
from collections.abc import Iterator
from typing import Literal

from fastapi.responses import StreamingResponse

from vendseal.exports.csv_writer import stream_csv
from vendseal.exports.table import Row, Table
from vendseal.exports.xlsx_writer import check_row_count, write_xlsx

ExportFormat = Literal["csv", "xlsx"]

MEDIA_TYPES: dict[ExportFormat, str] = {
    "csv": "text/csv; charset=utf-8",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
_CHUNK_SIZE = 64 * 1024
_MAX_STEM_LENGTH = 100


def create_export_response(
    table: Table[Row], export_format: ExportFormat, file_stem: str, row_count: int
) -> StreamingResponse:
    """Stream `table`, or refuse an XLSX whose `row_count` is past Excel's limit.

    `table.rows` is read after the route has returned, so its queries need a `StreamSessionDep`.
    """
    if export_format == "xlsx":
        check_row_count(row_count)
    return StreamingResponse(
        _stream_xlsx(table) if export_format == "xlsx" else stream_csv(table),
        media_type=MEDIA_TYPES[export_format],
        headers=create_download_headers(file_stem, export_format),
    )


def create_download_headers(file_stem: str, extension: str) -> dict[str, str]:
    """Return headers that name the download. `file_stem` may hold any text."""
    ascii_stem = unicodedata.normalize("NFKD", file_stem).encode("ascii", "ignore").decode()
    safe_stem = "-".join(re.findall(r"[A-Za-z0-9_]+", ascii_stem))[:_MAX_STEM_LENGTH] or "export"
    return {"Content-Disposition": f'attachment; filename="{safe_stem}.{extension}"'}


def _stream_xlsx(table: Table[Row]) -> Iterator[bytes]:
    with tempfile.TemporaryFile() as file:
        write_xlsx([table], file)
        file.seek(0)
        while chunk := file.read(_CHUNK_SIZE):
            yield chunk
