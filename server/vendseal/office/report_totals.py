from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vendseal.invoicing.status import is_not_yet_invoiced
from vendseal.machines.models import Machine
from vendseal.office.report_filter import Conditions
from vendseal.office.report_schemas import ReportTotals
from vendseal.reports.models import Report


def compute_report_totals(session: Session, org_id: UUID, conditions: Conditions) -> ReportTotals:
    is_latest = Report.superseded_by_id.is_(None)
    # Grouping by machine counts the distinct machines without sorting the reports.
    per_machine = (
        select(
            func.count().label("report_count"),
            func.count().filter(is_latest).label("visit_count"),
            func.sum(Report.line_count).filter(is_latest).label("line_count"),
        )
        .where(*conditions)
        .group_by(Report.machine_id)
        .subquery()
    )
    not_invoiced_count = select(func.count(Report.id)).where(
        *conditions, is_not_yet_invoiced(org_id)
    )
    machine_count = select(func.count()).where(
        Machine.org_id == org_id, Machine.merged_into_id.is_(None)
    )
    statement = select(
        *(func.coalesce(func.sum(column), 0).label(column.name) for column in per_machine.c),
        func.count().filter(per_machine.c.visit_count > 0).label("serviced_machine_count"),
        not_invoiced_count.scalar_subquery().label("not_invoiced_count"),
        machine_count.scalar_subquery().label("machine_count"),
    )
    return ReportTotals.model_validate(session.execute(statement).one())
