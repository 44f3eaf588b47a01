import pytest

from vendseal.exports.responses import create_download_headers, create_export_response
from vendseal.exports.table import Table
from vendseal.exports.xlsx_writer import MAX_ROW_COUNT, TooManyRowsError

EMPTY_TABLE = Table("Values", [], [])


def test_xlsx_past_the_row_limit_is_refused_with_advice():
    with pytest.raises(TooManyRowsError, match="export as CSV"):
        create_export_response(EMPTY_TABLE, "xlsx", "reports", row_count=MAX_ROW_COUNT + 1)


def test_csv_has_no_row_limit():
    response = create_export_response(EMPTY_TABLE, "csv", "reports", row_count=MAX_ROW_COUNT + 1)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("file_stem", "expected_name"),
    [
        ("Café Müller 2027-01", "Cafe-Muller-2027-01.csv"),
        ('../a"b\r\nc', "a-b-c.csv"),
        ("東京", "export.csv"),
    ],
)
def test_file_name_holds_only_safe_characters(file_stem, expected_name):
    headers = create_download_headers(file_stem, "csv")

    assert headers == {"Content-Disposition": f'attachment; filename="{expected_name}"'}
