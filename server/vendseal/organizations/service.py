from uuid import UUID, uuid4, uuid5

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vendseal.audit.models import AuditEntity
from vendseal.auth.models import AuthSession
from vendseal.errors import ConflictError, NotFoundError
from vendseal.live.events import LiveEvent
from vendseal.organizations.models import Organization, Role, User
from vendseal.organizations.schemas import NewOrganization, NewUser
from vendseal.organizations.writer import OrganizationWriter, lock_organization
from vendseal.services import Services


class DuplicateEmailError(ConflictError):
    code = "duplicate_email"


class OwnerProtectedError(ConflictError):
    code = "owner_protected"


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email.strip().lower()))


def get_owner(session: Session, org_id: UUID) -> User:
    return session.scalars(select(User).where(User.org_id == org_id, User.is_owner)).one()


def create_organization(session: Session, services: Services, fields: NewOrganization) -> User:
    """Create an organization and return its owner."""
    organization = Organization(
        name=fields.name, time_zone=fields.time_zone, created_at=services.clock()
    )
    session.add(organization)
    session.flush()
    owner = NewUser(email=fields.owner_email, display_name=fields.owner_name, role=Role.ADMIN)
    with lock_organization(session, services, organization.id, actor_id=None) as writer:
        return create_user(writer, owner, is_owner=True)


def create_user(writer: OrganizationWriter, fields: NewUser, is_owner: bool = False) -> User:
    statement = insert(User).values(
        # A user who is created again after a backup restore gets the same id, so the sealed
        # reports on their phone are still theirs.
        id=uuid5(writer.org_id, fields.email),
        org_id=writer.org_id,
        email=fields.email,
        display_name=fields.display_name,
        role=fields.role,
        is_owner=is_owner,
        is_active=True,
        created_at=writer.now,
    )
    # The organization's lock does not keep another organization from adding the same email.
    user: User | None = writer.session.scalar(statement.on_conflict_do_nothing().returning(User))
    if user is None:
        raise DuplicateEmailError(f"{fields.email} already has an account.", "email")
    audit_user(writer, user, "created")
    return user


def update_user(
    writer: OrganizationWriter, user_id: UUID, role: Role | None, is_active: bool | None
) -> User:
    """None keeps the user's current `role` or `is_active`."""
    user = writer.session.get(User, user_id, populate_existing=True)
    if user is None or user.org_id != writer.org_id:
        raise NotFoundError("This person is not in your team.")
    role = role or user.role
    is_active = user.is_active if is_active is None else is_active
    if (user.role, user.is_active) == (role, is_active):
        return user
    if user.is_owner:
        raise OwnerProtectedError("The owner must stay an active admin.")
    action = "updated"
    if is_active != user.is_active:
        action = "reactivated" if is_active else "deactivated"
        writer.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    user.role, user.is_active = role, is_active
    audit_user(writer, user, action)
    return user


def transfer_ownership(writer: OrganizationWriter, email: str) -> None:
    user = find_user_by_email(writer.session, email)
    if user is None or user.org_id != writer.org_id or not user.is_active:
        raise NotFoundError(f"{email} is not an active user of organization {writer.org_id}.")
    if user.is_owner:
        return
    previous_owner = get_owner(writer.session, writer.org_id)
    previous_owner.is_owner = False
    audit_user(writer, previous_owner, "updated")
    # The unique index allows one owner after each statement.
    writer.session.flush()
    user.is_owner, user.role = True, Role.ADMIN
    audit_user(writer, user, "updated")
    writer.publish(LiveEvent.ENTITLEMENT_CHANGED)


def reset_sync_epoch(writer: OrganizationWriter) -> None:
    writer.organization.sync_epoch = uuid4()
    writer.organization.restored_at = writer.now
    writer.publish(LiveEvent.DATA_CHANGED)


def audit_user(writer: OrganizationWriter, user: User, action: str) -> None:
    writer.append_audit(AuditEntity.USER, user.id, action, user.create_snapshot())
