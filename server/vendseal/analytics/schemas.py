from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vendseal.articles.schemas import Unit
from vendseal.office.paging import PageQuery
from vendseal.office.period import Period
from vendseal.reports.content import TaskType
from vendseal.schemas import Timestamp, WireModel


class InsightQuery(Period, PageQuery):
    customer_id: UUID | None = None


class InsightName(StrEnum):
    VISITS = "visits"
    WORKERS = "workers"
    MACHINES = "machines"
    ARTICLES = "articles"
    RESTOCKS = "restocks"
    UNSERVICED = "unserviced"


class Interval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class VisitBucket(WireModel):
    first_day: date = Field(alias="from")
    last_day: date = Field(alias="to")
    visit_count: int


class VisitSeries(WireModel):
    interval: Interval
    buckets: list[VisitBucket]


class Activity(WireModel):
    visit_count: int
    task_count: int
    # The number of visits with each task.
    task_counts: dict[TaskType, int]


class WorkerActivity(Activity):
    technician_id: UUID
    name: str


class MachineLabel(WireModel):
    machine_id: UUID
    code: str
    location_label: str
    customer_name: str


class MachineActivity(Activity, MachineLabel):
    pass


class ArticleTotal(WireModel):
    article_id: UUID
    name: str
    sku: str | None
    unit: Unit
    quantity: int


class RestockTotal(ArticleTotal):
    customer_id: UUID
    customer_name: str


class UnservicedMachine(MachineLabel):
    # None for a machine that was never serviced.
    last_service_at: Timestamp | None
    # Since the last service or, without one, since the installation or registration.
    day_count: int
