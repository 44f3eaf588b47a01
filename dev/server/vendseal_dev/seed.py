"""Fills an organization with sample data, through the same services that phones write with."""

import asyncio
from contextlib import AbstractContextManager
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from vendseal.articles.schemas import ArticleFields
from vendseal.articles.service import save_article
from vendseal.auth.login_events import record_pushed_event
from vendseal.auth.models import LoginOutcome
from vendseal.auth.schemas import LoginEventInput
from vendseal.catalog import RowVersion
from vendseal.customers.schemas import CustomerFields
from vendseal.customers.service import save_customer
from vendseal.errors import ApiError
from vendseal.machines.schemas import MachineFields
from vendseal.machines.service import save_machine
from vendseal.media.service import store_media
from vendseal.organizations.models import Organization, Role, User
from vendseal.organizations.schemas import NewUser
from vendseal.organizations.service import create_user
from vendseal.organizations.writer import OrganizationWriter, lock_organization
from vendseal.reports.ingest import ingest_reports
from vendseal.services import Services
from vendseal.text import fold_text
from vendseal_dev.sample_data.catalog import SAMPLE_CATALOG, lengthen_names
from vendseal_dev.sample_data.reports import ReportFactory
from vendseal_dev.sample_data.visits import HISTORY_DAY_COUNT, Visit, plan_visits

_TECHNICIAN_NAMES = ["Demo Technician", "Route Technician", "Relief Technician"]
_SYNC_DELAY = timedelta(seconds=40)


def seed_organization(
    services: Services, org_id: UUID, users: list[User], data: Literal["sample", "longNames"]
) -> None:
    """Add a catalog and its service history. The first of `users` is the owner."""
    catalog = lengthen_names(SAMPLE_CATALOG) if data == "longNames" else SAMPLE_CATALOG
    with services.open_session() as session, session.begin():
        time_zone = ZoneInfo(session.get_one(Organization, org_id).time_zone)
        now = services.clock().astimezone(time_zone)
        visits = plan_visits(catalog, now)
        setup_time = now - timedelta(days=HISTORY_DAY_COUNT + 1)
        with _lock_at(session, services, users[0], setup_time) as writer:
            factory = ReportFactory(catalog, _complete_technicians(writer, users))
            _store_customers(writer, factory)
            _store_articles(writer, factory)
            _store_machines(writer, factory, visits)
        for pushed_visits in _group_into_pushes(visits, now):
            _push_visits(session, services, factory, pushed_visits)
        _store_login_events(session, factory.technicians, now)
    asyncio.run(_store_files(services, org_id, factory.files))


def _lock_at(
    session: Session, services: Services, actor: User, time: datetime
) -> AbstractContextManager[OrganizationWriter]:
    utc_time = time.astimezone(UTC)
    backdated_services = replace(services, clock=lambda: utc_time)
    return lock_organization(session, backdated_services, actor.org_id, actor.id)


def _complete_technicians(writer: OrganizationWriter, users: list[User]) -> list[User]:
    """Return the technicians of `users`, followed by new ones if the history needs more."""
    technicians = [user for user in users if user.role is Role.TECHNICIAN]
    for name in _TECHNICIAN_NAMES[len(technicians) :]:
        email = f"{name.split()[0]}-{writer.org_id.hex[:8]}@example.com"
        fields = NewUser(email=email, display_name=name, role=Role.TECHNICIAN)
        technicians.append(create_user(writer, fields))
    return technicians


def _store_customers(writer: OrganizationWriter, factory: ReportFactory) -> None:
    for index, customer in enumerate(factory.catalog.customers):
        fields = CustomerFields.model_validate(customer)
        if customer.contact_name:
            fields.phone = f"+1 202 555 01{10 + index * 7}"
            fields.email = f"office@{fold_text(customer.name).split()[0]}.example.com"
        save_customer(writer, RowVersion.create(writer.now, factory.get_id(customer)), fields)


def _store_articles(writer: OrganizationWriter, factory: ReportFactory) -> None:
    for article in factory.catalog.articles:
        fields = ArticleFields.model_validate(article)
        fields.archived = article.usage == "archived"
        save_article(writer, RowVersion.create(writer.now, factory.get_id(article)), fields)


def _store_machines(
    writer: OrganizationWriter, factory: ReportFactory, visits: list[Visit]
) -> None:
    installation_dates = {
        visit.machine: visit.sealed_at.date()
        for visit in visits
        if "installation" in visit.task_types
    }
    for index, machine in enumerate(factory.catalog.machines):
        earlier_date = writer.now.date() - timedelta(days=600 - index * 23)
        has_visits = machine.days_since_last_visit is not None
        fields = MachineFields(
            qr_code=machine.code,
            location_label=machine.location_label,
            customer_id=factory.get_id(factory.catalog.customers[machine.customer_index]),
            installed_at=installation_dates.get(machine, earlier_date) if has_visits else None,
        )
        save_machine(writer, RowVersion.create(writer.now, factory.get_id(machine)), fields)


def _group_into_pushes(visits: list[Visit], now: datetime) -> list[list[Visit]]:
    """Recent reports arrive singly. Older ones arrive weekly, which makes seeding much faster."""
    pushes: dict[object, list[Visit]] = {}
    for visit in visits:
        days_ago = (now - visit.sealed_at).days
        key = visit if days_ago < 10 else (visit.machine.technician_index, days_ago // 7)
        pushes.setdefault(key, []).append(visit)
    return sorted(pushes.values(), key=lambda push: push[-1].sealed_at)


def _push_visits(
    session: Session, services: Services, factory: ReportFactory, visits: list[Visit]
) -> None:
    technician = factory.technicians[visits[0].machine.technician_index]
    received_at = min(visits[-1].sealed_at + _SYNC_DELAY, services.clock())
    with _lock_at(session, services, technician, received_at) as writer:
        for outcome in ingest_reports(writer, [factory.create_report(visit) for visit in visits]):
            if isinstance(outcome, ApiError):
                raise outcome
        session.get_one(User, technician.id).last_sync_at = received_at


def _store_login_events(session: Session, technicians: list[User], now: datetime) -> None:
    for index, technician in enumerate(technicians[: len(_TECHNICIAN_NAMES)]):
        signed_in_at = now - timedelta(days=2 + index * 9, hours=3 + index)
        attempts = [(LoginOutcome.SUCCESS, signed_in_at)]
        if index == 1:
            attempts.append((LoginOutcome.FAILURE, signed_in_at - timedelta(minutes=1)))
        for outcome, time in attempts:
            event = LoginEventInput(
                id=uuid4(),
                user_id=technician.id,
                device_id=str(uuid5(technician.id, "phone")),
                at=time,
                outcome=outcome,
            )
            record_pushed_event(session, time, technician.id, event)


async def _store_files(services: Services, org_id: UUID, files: dict[str, bytes]) -> None:
    await asyncio.gather(*(store_media(services, org_id, key, data) for key, data in files.items()))
