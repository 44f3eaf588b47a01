"""Decides which reports the next batch charges and which it reverses."""

from datetime import date
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, CompoundSelect, Row, exists, func, null, or_, select, union
from sqlalchemy.orm import Session

from vendseal.invoicing.models import InvoiceBatch
from vendseal.invoicing.schemas import EntryKind, InvoiceScope, SupportingReport
from vendseal.invoicing.status import is_not_yet_invoiced, select_effective_charges
from vendseal.office.period import build_period_conditions, get_day_start, to_local_day
from vendseal.reports.models import Report


class DueEntry(NamedTuple):
    customer_id: UUID
    reversed_batch_id: UUID | None
    report: SupportingReport


class DueEntries:
    """The entries that a batch for `scope` would get now."""

    def __init__(
        self, session: Session, org_id: UUID, time_zone: ZoneInfo, scope: InvoiceScope
    ) -> None:
        self._session = session
        self._org_id = org_id
        self._time_zone = time_zone
        self._scope = scope
        self._period_start = get_day_start(scope.first_day, time_zone)
        self._conditions = [Report.org_id == org_id]
        if scope.customer_id:
            self._conditions.append(Report.customer_id == scope.customer_id)

    def load(self) -> list[DueEntry]:
        """Return the entries in the order of their visits."""
        columns = [
            Report.customer_id,
            Report.corrects_report_id,
            *(getattr(Report, name) for name in SupportingReport.model_fields if name != "kind"),
        ]
        charges = select(*columns, null().label("reversed_batch_id")).where(
            *self._conditions, is_not_yet_invoiced(self._org_id), self._is_due()
        )
        effective = select_effective_charges(self._org_id)
        reversals = (
            select(*columns, effective.c.batch_id.label("reversed_batch_id"))
            .join(effective, effective.c.report_id == Report.id)
            .where(*self._conditions, Report.superseded_by_id.is_not(None))
        )
        rows = self._session.execute(reversals.union_all(charges).order_by("service_at", "id"))
        return [self._create_entry(row) for row in rows]

    def count_earlier_reports(self) -> tuple[int, date | None]:
        """Return the count and first day of the uninvoiced earlier reports that are not due."""
        due = self._select_due_ids().subquery()
        statement = select(func.count(), func.min(Report.service_at)).where(
            *self._conditions,
            Report.service_at < self._period_start,
            is_not_yet_invoiced(self._org_id),
            ~exists().where(due.c.id == Report.id),
        )
        count, first_time = self._session.execute(statement).one()
        return count, first_time.astimezone(self._time_zone).date() if count else None

    def _is_due(self) -> ColumnElement[bool]:
        return Report.id.in_(self._select_due_ids())

    def _select_due_ids(self) -> CompoundSelect[UUID]:
        """A correction is due as soon as any version that it replaces is due or was billed."""
        latest_ids = select(func.coalesce(Report.superseded_by_id, Report.id).label("id")).where(
            Report.org_id == self._org_id
        )
        effective = select_effective_charges(self._org_id)
        is_invoiced = exists().where(effective.c.report_id == Report.id)
        return union(
            latest_ids.where(
                *build_period_conditions(Report.service_at, self._scope, self._time_zone)
            ),
            latest_ids.where(
                Report.service_at < self._period_start, ~is_invoiced, self._is_in_billed_period()
            ),
            latest_ids.where(Report.superseded_by_id.is_not(None), is_invoiced),
        )

    def _is_in_billed_period(self) -> ColumnElement[bool]:
        day = to_local_day(Report.service_at, self._time_zone)
        return exists().where(
            InvoiceBatch.org_id == self._org_id,
            InvoiceBatch.voided_at.is_(None),
            or_(InvoiceBatch.customer_id.is_(None), InvoiceBatch.customer_id == Report.customer_id),
            day.between(InvoiceBatch.first_day, InvoiceBatch.last_day),
        )

    def _create_entry(self, row: Row[*tuple[Any, ...]]) -> DueEntry:
        if row.reversed_batch_id:
            kind = EntryKind.REVERSAL
        elif row.corrects_report_id:
            kind = EntryKind.CORRECTION
        elif row.service_at < self._period_start:
            kind = EntryKind.LATE
        else:
            kind = EntryKind.CHARGE
        report = SupportingReport.model_validate(row._asdict() | {"kind": kind})
        return DueEntry(row.customer_id, row.reversed_batch_id, report)
