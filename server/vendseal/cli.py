from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from vendseal.audit import verification
from vendseal.audit.findings import AuditProblem
from vendseal.clock import format_timestamp
from vendseal.migration import check_schema_version, migrate_database
from vendseal.organizations import service as organizations
from vendseal.organizations.models import Organization, Role
from vendseal.organizations.schemas import NewOrganization, NewUser
from vendseal.organizations.writer import OrganizationWriter, lock_organization, write_organization
from vendseal.schemas import normalize_timestamp
from vendseal.services import Services, create_services
from vendseal.serving import run_server
from vendseal.settings import Settings
from vendseal.subscriptions import service as subscriptions

cli = typer.Typer(
    help="Operate a Vendseal server. Settings come from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)

OrgId = Annotated[UUID, typer.Option()]
Text = Annotated[str, typer.Option()]


def parse_time(value: str) -> datetime:
    try:
        parsed = datetime.fromisoformat(value)
        return normalize_timestamp(parsed if parsed.tzinfo else parsed.replace(tzinfo=UTC))
    except ValueError as error:
        raise typer.BadParameter("expected ISO 8601, such as 2030-01-31T00:00:00Z") from error


@contextmanager
def open_services() -> Iterator[Services]:
    services = create_services(Settings())
    try:
        yield services
    finally:
        services.engine.dispose()


@contextmanager
def open_writer(org_id: UUID) -> Iterator[OrganizationWriter]:
    with open_services() as services, write_organization(services, org_id) as writer:
        yield writer


@cli.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    with open_services() as services:
        migrate_database(services.engine)
    print("The schema is up to date.")


@cli.command()
def serve(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API and the office platform."""
    with open_services() as services:
        check_schema_version(services.engine)
    run_server("vendseal.app:create_app", host, port, workers)


@cli.command()
def create_org(name: Text, owner_email: Text, owner_name: Text, time_zone: str = "UTC") -> None:
    """Create an organization with its owner, and print its id."""
    fields = NewOrganization(
        name=name, time_zone=time_zone, owner_email=owner_email, owner_name=owner_name
    )
    with open_services() as services, services.open_transaction() as session:
        owner = organizations.create_organization(session, services, fields)
    print(owner.org_id)


@cli.command()
def create_user(org_id: OrgId, email: Text, name: Text, role: Role = Role.TECHNICIAN) -> None:
    """Add a user to an organization, and print the user's id."""
    fields = NewUser(email=email, display_name=name, role=role)
    with open_writer(org_id) as writer:
        user = organizations.create_user(writer, fields)
    print(user.id)


@cli.command()
def grant_subscription(
    org_id: OrgId,
    expires_at: Annotated[
        datetime, typer.Option(parser=parse_time, metavar="ISO8601", help="UTC if no offset.")
    ],
) -> None:
    """Grant or renew the cloud subscription."""
    with open_writer(org_id) as writer:
        is_changed = subscriptions.grant_subscription(writer, expires_at)
    prefix = "The subscription now" if is_changed else "No change: the subscription already"
    print(f"{prefix} expires at {format_timestamp(expires_at)}.")


@cli.command()
def revoke_subscription(org_id: OrgId) -> None:
    """End the cloud subscription now. No data is deleted."""
    with open_writer(org_id) as writer:
        is_changed = subscriptions.revoke_subscription(writer)
    print("The subscription is revoked." if is_changed else "No change: it is not active.")


@cli.command()
def transfer_ownership(org_id: OrgId, email: Text) -> None:
    """Make an active user the owner, and an admin."""
    with open_writer(org_id) as writer:
        organizations.transfer_ownership(writer, email)
    print(f"{email} is the owner.")


@cli.command()
def reset_sync_epoch() -> None:
    """After restoring a backup, make every phone send its data again."""
    with open_services() as services, services.open_transaction() as session:
        org_ids = session.scalars(select(Organization.id).order_by(Organization.id)).all()
        for org_id in org_ids:
            with lock_organization(session, services, org_id, actor_id=None) as writer:
                organizations.reset_sync_epoch(writer)
    print(f"The sync epoch is reset. Organizations: {len(org_ids)}.")


@cli.command()
def verify_audit(org_id: OrgId) -> None:
    """Check the audit chain, its records and their files. Exits with 1 on any problem."""
    problem_count = checked_count = 0
    with open_services() as services:
        for finding in verification.verify_audit(services, org_id):
            if isinstance(finding, AuditProblem):
                problem_count += 1
                print(finding)
            else:
                checked_count = finding.checked
    print(f"Checked {checked_count} entries and files. Problems: {problem_count}.")
    if problem_count:
        raise typer.Exit(1)
