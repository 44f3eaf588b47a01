"""Counts visits over time, in buckets whose length suits the period."""

import calendar
from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.analytics.queries import InsightScope
from vendseal.analytics.schemas import Interval, VisitBucket, VisitSeries
from vendseal.office.period import to_local_day
from vendseal.reports.models import Report

# The longest period, in days, that each interval serves. Longer periods use years.
MAX_DAY_COUNTS = {Interval.DAY: 62, Interval.WEEK: 26 * 7, Interval.MONTH: 5 * 366}


def count_visits(session: Session, scope: InsightScope) -> VisitSeries:
    """Return consecutive buckets, empty ones included, that cover exactly the period."""
    local_day = to_local_day(Report.service_at, scope.time_zone).label("day")
    statement = select(local_day, func.count()).where(*scope.build_report_conditions())
    day_counts = dict(session.execute(statement.group_by(local_day)).all())
    last_day = scope.query.last_day or max([scope.today, *day_counts])
    first_day = scope.query.first_day or min(day_counts, default=last_day)
    interval = choose_interval((last_day - first_day).days + 1)

    buckets: dict[date, VisitBucket] = {}
    while first_day <= last_day:
        end = get_interval_end(first_day, interval)
        buckets[end] = VisitBucket(first_day=first_day, last_day=min(end, last_day), visit_count=0)
        first_day = end + timedelta(days=1)
    for day, visit_count in day_counts.items():
        buckets[get_interval_end(day, interval)].visit_count += visit_count
    return VisitSeries(interval=interval, buckets=list(buckets.values()))


def choose_interval(day_count: int) -> Interval:
    suitable = (interval for interval, limit in MAX_DAY_COUNTS.items() if day_count <= limit)
    return next(suitable, Interval.YEAR)


def get_interval_end(day: date, interval: Interval) -> date:
    """Return the last day of the interval that holds `day`. A week ends on Sunday."""
    match interval:
        case Interval.DAY:
            return day
        case Interval.WEEK:
            return day + timedelta(days=6 - day.weekday())
        case Interval.MONTH:
            return day.replace(day=calendar.monthrange(day.year, day.month)[1])
        case Interval.YEAR:
            return day.replace(month=12, day=31)
