"""Ranges of days in an organization's time zone."""

from datetime import date, datetime, time, timedelta
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from fastapi import Depends
from pydantic import Field, ValidationInfo, field_validator
from sqlalchemy import ColumnElement, Date, SQLColumnExpression, func

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.schemas import WireModel

# The margin keeps the next day and every time zone conversion inside datetime's range.
Day = Annotated[date, Field(ge=date(2, 1, 1), le=date(9998, 12, 31))]


class Period(WireModel):
    """Both days are included. A missing day leaves that end open."""

    first_day: Day | None = Field(default=None, alias="from")
    last_day: Day | None = Field(default=None, alias="to")

    @field_validator("last_day")
    @classmethod
    def check_order(cls, last_day: date | None, info: ValidationInfo) -> date | None:
        first_day = info.data.get("first_day")
        if first_day and last_day and last_day < first_day:
            raise ValueError("The last day should not be before the first day")
        return last_day


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def to_local_day(column: SQLColumnExpression[Any], time_zone: ZoneInfo) -> ColumnElement[date]:
    # Without the POSIX colon, PostgreSQL reads a name such as CET as a fixed offset.
    return func.timezone(f":{time_zone.key}", column).cast(Date)


def build_period_conditions(
    column: SQLColumnExpression[datetime], period: Period, time_zone: ZoneInfo
) -> list[ColumnElement[bool]]:
    conditions = []
    if period.first_day:
        conditions.append(column >= get_day_start(period.first_day, time_zone))
    if period.last_day:
        conditions.append(column < get_day_start(period.last_day + timedelta(days=1), time_zone))
    return conditions


async def get_time_zone(admin: CurrentAdmin) -> ZoneInfo:
    return ZoneInfo(admin.time_zone)


OrgTimeZone = Annotated[ZoneInfo, Depends(get_time_zone)]
