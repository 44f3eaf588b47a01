"""The description of an exported table, which the CSV and XLSX writers share."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, tzinfo
from typing import Generic, TypeVar

Row = TypeVar("Row")
CellValue = str | int | date | datetime | None


@dataclass(frozen=True)
class Column(Generic[Row]):
    header: str
    get_value: Callable[[Row], CellValue]
    width: int = 16  # In characters; XLSX only.


@dataclass(frozen=True)
class Table(Generic[Row]):
    """`rows` is read once and may be a generator. Aware datetimes are written in `time_zone`."""

    title: str
    columns: Sequence[Column[Row]]
    rows: Iterable[Row]
    time_zone: tzinfo = UTC

    def iterate_cells(self) -> Iterator[list[CellValue]]:
        for row in self.rows:
            yield [self._localize_value(column.get_value(row)) for column in self.columns]

    def _localize_value(self, value: CellValue) -> CellValue:
        if not isinstance(value, datetime):
            return value
        # Excel rounds fractions of a second, which would show 23:59:59.9 on the next day.
        return value.astimezone(self.time_zone).replace(tzinfo=None, microsecond=0)
