from datetime import datetime

from vendseal.audit.models import AuditEntity
from vendseal.clock import format_timestamp
from vendseal.live.events import LiveEvent
from vendseal.organizations.writer import OrganizationWriter
from vendseal.schemas import normalize_timestamp
from vendseal.subscriptions.gate import is_subscription_active
from vendseal.subscriptions.models import SubscriptionAction, SubscriptionEvent


def grant_subscription(writer: OrganizationWriter, expires_at: datetime) -> bool:
    """Set the expiry. Return False when it already has that value."""
    expires_at = normalize_timestamp(expires_at)
    previous_expires_at = writer.organization.subscription_expires_at
    if previous_expires_at == expires_at:
        return False
    action = SubscriptionAction.RENEWED if previous_expires_at else SubscriptionAction.GRANTED
    record_change(writer, action, expires_at)
    return True


def revoke_subscription(writer: OrganizationWriter) -> bool:
    """End the subscription now. Return False when it is not active."""
    if not is_subscription_active(writer.organization.subscription_expires_at, writer.now):
        return False
    record_change(writer, SubscriptionAction.REVOKED, writer.now)
    return True


def create_subscription_snapshot(expires_at: datetime) -> dict[str, object]:
    return {"expiresAt": format_timestamp(expires_at)}


def record_change(
    writer: OrganizationWriter, action: SubscriptionAction, expires_at: datetime
) -> None:
    writer.organization.subscription_expires_at = expires_at
    audit_sequence, _ = writer.append_audit(
        AuditEntity.SUBSCRIPTION,
        writer.org_id,
        action.value,
        create_subscription_snapshot(expires_at),
    )
    writer.session.add(
        SubscriptionEvent(
            org_id=writer.org_id,
            audit_sequence=audit_sequence,
            action=action,
            expires_at=expires_at,
            recorded_at=writer.now,
        )
    )
    writer.publish(LiveEvent.ENTITLEMENT_CHANGED)
