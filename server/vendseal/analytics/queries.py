"""The statements behind Insights. Each has a total order, and its labels match a schema."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, SQLColumnExpression, Subquery, exists, func, select

from vendseal.analytics.schemas import InsightQuery
from vendseal.articles.models import Article
from vendseal.customers.models import Customer
from vendseal.machines.models import Machine
from vendseal.office.period import build_period_conditions, to_local_day
from vendseal.office.report_filter import Conditions, ReportFilter, build_report_conditions
from vendseal.organizations.models import User
from vendseal.reports.content import TaskType
from vendseal.reports.last_visits import IS_MACHINE_REMOVED
from vendseal.reports.models import Report, RestockLine

Statement = Select[*tuple[Any, ...]]

MACHINE_LABEL_COLUMNS = (
    Machine.id.label("machine_id"),
    Machine.qr_code.label("code"),
    Machine.location_label,
    Customer.name.label("customer_name"),
)


@dataclass(frozen=True)
class InsightScope:
    org_id: UUID
    time_zone: ZoneInfo
    today: date
    query: InsightQuery

    def build_report_conditions(self) -> Conditions:
        """Use the reports table's filter, so that a figure equals the list that it links to."""
        report_filter = ReportFilter(**self.query.model_dump(), latest_only=True)
        return build_report_conditions(self.org_id, self.time_zone, report_filter)


def sum_activity(scope: InsightScope, key: SQLColumnExpression[UUID]) -> Subquery:
    # Few combinations of tasks exist, so grouping by them first leaves few arrays to search.
    groups = (
        select(key.label("key"), Report.task_types, func.count().label("visit_count"))
        .where(*scope.build_report_conditions())
        .group_by(key, Report.task_types)
        .subquery()
    )
    visit_count = func.sum(groups.c.visit_count)
    task_count = func.sum(groups.c.visit_count * func.cardinality(groups.c.task_types))
    task_counts = func.json_build_object(
        *(
            part
            for task in TaskType
            for part in (
                task.value,
                func.coalesce(visit_count.filter(groups.c.task_types.contains([task.value])), 0),
            )
        )
    )
    return (
        select(
            groups.c.key,
            visit_count.label("visit_count"),
            task_count.label("task_count"),
            task_counts.label("task_counts"),
        )
        .group_by(groups.c.key)
        .subquery()
    )


def select_worker_activity(scope: InsightScope) -> Statement:
    activity = sum_activity(scope, Report.technician_id)
    return (
        select(User.id.label("technician_id"), User.display_name.label("name"), activity)
        .join_from(activity, User, User.id == activity.c.key)
        .order_by(activity.c.task_count.desc(), User.display_name, User.id)
    )


def select_machine_activity(scope: InsightScope) -> Statement:
    activity = sum_activity(scope, Report.machine_id)
    return (
        select(*MACHINE_LABEL_COLUMNS, activity)
        .join_from(activity, Machine, Machine.id == activity.c.key)
        .join(Customer, Customer.id == Machine.customer_id)
        .order_by(activity.c.task_count.desc(), Machine.qr_code, Machine.id)
    )


def sum_restock_lines(scope: InsightScope, *keys: SQLColumnExpression[UUID]) -> Subquery:
    """Sum by `keys`, article and the signed unit, so that different units are never added."""
    is_superseded = exists().where(
        Report.org_id == scope.org_id,
        Report.id == RestockLine.report_id,
        Report.superseded_by_id.is_not(None),
    )
    conditions = build_period_conditions(RestockLine.service_at, scope.query, scope.time_zone)
    if scope.query.customer_id:
        conditions.append(RestockLine.customer_id == scope.query.customer_id)
    group = (*keys, RestockLine.article_id, RestockLine.unit)
    return (
        select(*group, func.sum(RestockLine.quantity).label("quantity"))
        .where(RestockLine.org_id == scope.org_id, ~is_superseded, *conditions)
        .group_by(*group)
        .subquery()
    )


def select_article_totals(scope: InsightScope) -> Statement:
    totals = sum_restock_lines(scope)
    return (
        select(totals, Article.name, Article.sku)
        .join_from(totals, Article, Article.id == totals.c.article_id)
        .order_by(totals.c.unit, totals.c.quantity.desc(), Article.name, Article.id)
    )


def select_restock_totals(scope: InsightScope) -> Statement:
    totals = sum_restock_lines(scope, RestockLine.customer_id)
    return (
        select(totals, Article.name, Article.sku, Customer.name.label("customer_name"))
        .join_from(totals, Article, Article.id == totals.c.article_id)
        .join(Customer, Customer.id == totals.c.customer_id)
        .order_by(Article.name, Article.id, totals.c.unit, totals.c.quantity.desc(), Customer.id)
    )


def select_unserviced_machines(scope: InsightScope) -> Statement:
    """Select the machines in operation as of today; the period does not apply."""
    since_day = func.coalesce(
        to_local_day(Machine.last_service_at, scope.time_zone),
        Machine.installed_at,
        to_local_day(Machine.created_at, scope.time_zone),
    )
    day_count = func.greatest(scope.today - since_day, 0).label("day_count")
    statement = (
        select(*MACHINE_LABEL_COLUMNS, Machine.last_service_at, day_count)
        .join_from(Machine, Customer, Customer.id == Machine.customer_id)
        .where(
            Machine.org_id == scope.org_id, Machine.merged_into_id.is_(None), ~IS_MACHINE_REMOVED
        )
        .order_by(day_count.desc(), Machine.qr_code, Machine.id)
    )
    if scope.query.customer_id:
        return statement.where(Machine.customer_id == scope.query.customer_id)
    return statement
