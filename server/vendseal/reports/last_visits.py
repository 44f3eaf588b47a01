from collections.abc import Collection
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    bindparam,
    exists,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from vendseal.machines.models import Machine
from vendseal.organizations.writer import OrganizationWriter
from vendseal.reports.content import TaskType
from vendseal.reports.models import Report

Value = TypeVar("Value")


def select_latest(
    column: SQLColumnExpression[Value], *conditions: ColumnElement[bool]
) -> ScalarSelect[Value]:
    """The app orders a machine's reports in the same way."""
    return (
        select(column)
        .where(Report.machine_id == Machine.id, *conditions)
        .order_by(Report.service_at.desc(), Report.sealed_at.desc(), Report.id.desc())
        .limit(1)
        .scalar_subquery()
    )


IS_MACHINE_REMOVED = exists().where(
    Report.id == Machine.last_service_report_id,
    Report.task_types.contains([TaskType.REMOVAL.value]),
)
STAMPED_MACHINES = (
    func.unnest(
        bindparam("machine_ids", type_=ARRAY(Uuid)),
        bindparam("stamps", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("id", "changed_at")
    .render_derived()
)
UPDATE_LAST_VISITS = (
    update(Machine)
    .where(Machine.id == STAMPED_MACHINES.c.id)
    .values(
        changed_at=STAMPED_MACHINES.c.changed_at,
        last_service_report_id=select_latest(Report.id),
        last_service_at=select_latest(Report.service_at),
        last_restock_report_id=select_latest(Report.id, Report.line_count > 0),
    )
)


def update_last_visits(writer: OrganizationWriter, machine_ids: Collection[UUID]) -> None:
    """Derive the machines' last service and last restock again.

    Each machine gets a stamp later than those of its reports, which a pull relies on.
    """
    stamps: list[datetime] = [writer.create_change_stamp() for _ in machine_ids]
    parameters = {"machine_ids": list(machine_ids), "stamps": stamps}
    writer.session.connection().execute(UPDATE_LAST_VISITS, parameters)
