from typing import Annotated, TypeVar

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy.orm import Session

from vendseal.analytics import queries
from vendseal.analytics.export import export_insight_table
from vendseal.analytics.queries import InsightScope, Statement
from vendseal.analytics.schemas import (
    ArticleTotal,
    InsightName,
    InsightQuery,
    MachineActivity,
    RestockTotal,
    UnservicedMachine,
    VisitSeries,
    WorkerActivity,
)
from vendseal.analytics.visits import count_visits
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, SessionDep, StreamSessionDep
from vendseal.exports.responses import ExportFormat
from vendseal.office.paging import Page, fetch_page
from vendseal.office.period import OrgTimeZone
from vendseal.schemas import WireModel

router = APIRouter(prefix="/api/office/insights", tags=["insights"])

Item = TypeVar("Item", bound=WireModel)


async def get_scope(
    query: Annotated[InsightQuery, Query()],
    admin: CurrentAdmin,
    time_zone: OrgTimeZone,
    services: ServicesDep,
) -> InsightScope:
    today = services.clock().astimezone(time_zone).date()
    return InsightScope(admin.org_id, time_zone, today, query)


Scope = Annotated[InsightScope, Depends(get_scope)]


def fetch_items(
    session: Session, scope: InsightScope, statement: Statement, schema: type[Item]
) -> Page[Item]:
    return fetch_page(
        session, statement, scope.query.page, lambda rows: list(map(schema.model_validate, rows))
    )


@router.get("/visits")
def get_visit_series(scope: Scope, session: SessionDep) -> VisitSeries:
    return count_visits(session, scope)


@router.get("/workers")
def list_worker_activity(scope: Scope, session: SessionDep) -> Page[WorkerActivity]:
    return fetch_items(session, scope, queries.select_worker_activity(scope), WorkerActivity)


@router.get("/machines")
def list_machine_activity(scope: Scope, session: SessionDep) -> Page[MachineActivity]:
    return fetch_items(session, scope, queries.select_machine_activity(scope), MachineActivity)


@router.get("/articles")
def list_article_totals(scope: Scope, session: SessionDep) -> list[ArticleTotal]:
    rows = session.execute(queries.select_article_totals(scope))
    return [ArticleTotal.model_validate(row) for row in rows]


@router.get("/restocks")
def list_restock_totals(scope: Scope, session: SessionDep) -> Page[RestockTotal]:
    return fetch_items(session, scope, queries.select_restock_totals(scope), RestockTotal)


@router.get("/unserviced")
def list_unserviced_machines(scope: Scope, session: SessionDep) -> Page[UnservicedMachine]:
    return fetch_items(session, scope, queries.select_unserviced_machines(scope), UnservicedMachine)


@router.get("/{name}/export.{extension}", response_class=Response)
def export_insight(
    name: InsightName, extension: ExportFormat, scope: Scope, session: StreamSessionDep
) -> Response:
    return export_insight_table(session, name, scope, extension)
