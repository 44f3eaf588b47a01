import codecs
import csv
import io
from datetime import UTC, date, datetime
from itertools import count, islice
from zoneinfo import ZoneInfo

import pytest

from vendseal.exports.csv_writer import stream_csv
from vendseal.exports.table import Column, Table


def create_table(values):
    return Table(
        "Values", [Column("Value", lambda value: value)], values, ZoneInfo("Europe/Berlin")
    )


def export_values(values):
    text = b"".join(stream_csv(create_table(values))).decode("utf-8-sig")
    return [row[0] for row in csv.reader(io.StringIO(text, newline=""))][1:]


def test_file_starts_with_byte_order_mark_and_header():
    assert b"".join(stream_csv(create_table([]))) == codecs.BOM_UTF8 + b"Value\r\n"


@pytest.mark.parametrize("text", ["Café Müller 東京", 'a "quoted", text', "two\nlines", "00417"])
def test_text_is_written_unchanged(text):
    assert export_values([text]) == [text]


@pytest.mark.parametrize("text", ["=1+1", "+49 30", "-2", "@SUM(A1)", "\t=1+1", " =1+1"])
def test_text_that_excel_would_evaluate_is_escaped(text):
    assert export_values([text]) == [f"'{text}"]


def test_negative_quantity_stays_a_number():
    assert export_values([-24]) == ["-24"]


def test_missing_value_is_an_empty_cell():
    assert export_values([None]) == [""]


def test_date_is_not_shifted():
    assert export_values([date(2027, 8, 31)]) == ["2027-08-31"]


def test_times_follow_daylight_saving_of_the_time_zone():
    times = [datetime(2027, 3, 28, hour, 30, tzinfo=UTC) for hour in (0, 1)]

    assert export_values(times) == ["2027-03-28 01:30:00", "2027-03-28 03:30:00"]


def test_rows_are_read_only_as_chunks_are_requested():
    endless_rows = count()

    list(islice(stream_csv(create_table(endless_rows)), 2))

    assert next(endless_rows) < 20_000


def test_no_row_is_lost_between_chunks():
    assert export_values(range(50_000)) == [str(number) for number in range(50_000)]
