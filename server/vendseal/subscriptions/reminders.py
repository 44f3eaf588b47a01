import logging
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import case, exists, select
from sqlalchemy.dialects.postgresql import insert

from vendseal.live.events import LiveEvent, create_notification
from vendseal.mail import Mail, MailUnavailableError
from vendseal.organizations.models import Organization
from vendseal.organizations.service import get_owner
from vendseal.services import Services
from vendseal.subscriptions.models import ReminderKind, SentReminder

logger = logging.getLogger(__name__)

NOTICE_PERIOD = timedelta(days=7)


def send_reminders(services: Services) -> None:
    """Mail each owner once 7 days before the expiry and once at the expiry."""
    now = services.clock()
    expires_at = Organization.subscription_expires_at
    due_kind = case(
        (expires_at <= now, ReminderKind.EXPIRED.value), else_=ReminderKind.EXPIRING.value
    )
    is_sent = exists().where(
        SentReminder.org_id == Organization.id,
        SentReminder.expires_at == expires_at,
        SentReminder.kind == due_kind,
    )
    with services.open_session() as session:
        due_reminders = session.execute(
            select(Organization.id, expires_at, due_kind).where(
                expires_at <= now + NOTICE_PERIOD, ~is_sent
            )
        ).all()
    for org_id, due_at, kind in due_reminders:
        assert due_at is not None
        try:
            send_reminder(services, org_id, due_at, ReminderKind(kind))
        except MailUnavailableError:
            logger.warning("The %s reminder of organization %s will be retried.", kind, org_id)


def send_reminder(
    services: Services, org_id: UUID, expires_at: datetime, kind: ReminderKind
) -> None:
    with services.open_transaction() as session:
        # Another worker's insert waits for this transaction, which rolls back if sending fails.
        claim = insert(SentReminder).values(org_id=org_id, expires_at=expires_at, kind=kind)
        if not session.scalar(claim.on_conflict_do_nothing().returning(SentReminder.org_id)):
            return
        organization = session.get_one(Organization, org_id)
        subject, body = compose_reminder(organization, expires_at, kind)
        if services.settings.plan_contact:
            body += f"\nTo renew, contact {services.settings.plan_contact}\n"
        services.mailer.send(Mail(get_owner(session, org_id).email, subject, body))
        session.execute(create_notification(org_id, LiveEvent.ENTITLEMENT_CHANGED))


def compose_reminder(
    organization: Organization, expires_at: datetime, kind: ReminderKind
) -> tuple[str, str]:
    """Return the subject and the body."""
    local_time = expires_at.astimezone(ZoneInfo(organization.time_zone))
    is_expired = kind is ReminderKind.EXPIRED
    return (
        f"Your Vendseal cloud subscription {'has ended' if is_expired else 'ends soon'}",
        f"The cloud subscription of {organization.name} {'ended' if is_expired else 'ends'} on "
        f"{local_time:%d %B %Y at %H:%M} ({organization.time_zone}).\n\n"
        "Without it, sync and the office are paused. Nothing is deleted: your team can keep "
        "writing reports, and their phones send them as soon as you renew.\n",
    )
