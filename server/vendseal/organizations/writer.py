from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from vendseal.audit.chain import ChainLink, compute_chain_value, derive_chain_key
from vendseal.audit.models import AuditEntity, AuditEntry
from vendseal.clock import truncate_to_milliseconds
from vendseal.database import copy_rows
from vendseal.errors import NotFoundError
from vendseal.hashing import hash_text, serialize_canonical
from vendseal.live.events import LiveEvent, create_notification
from vendseal.organizations.models import Organization
from vendseal.services import Services

STAMP_STEP = timedelta(microseconds=1)


class OrganizationWriter:
    """The write access to one organization. Get it from `lock_organization`."""

    def __init__(
        self,
        session: Session,
        services: Services,
        organization: Organization,
        actor_id: UUID | None,
    ) -> None:
        self.session = session
        self.organization = organization
        self.org_id = organization.id
        self.actor_id = actor_id
        self.now = truncate_to_milliseconds(services.clock())
        # Catalog rows by model and id, or None for an unused id. The lock keeps them current.
        self.row_cache: dict[tuple[type, UUID], Any] = {}
        self._chain_key = derive_chain_key(services.settings)
        self._last_changed_at = organization.last_changed_at
        self._audit_sequence = organization.audit_sequence
        self._audit_chain_value = organization.audit_chain_value
        self._audit_rows: list[dict[str, object]] = []
        self._events: set[LiveEvent] = set()

    def create_change_stamp(self) -> datetime:
        """Return a time later than all earlier stamps, even if the clock has moved back."""
        self._last_changed_at = max(self.now, self._last_changed_at + STAMP_STEP)
        return self._last_changed_at

    def append_audit(
        self,
        entity: AuditEntity,
        entity_id: UUID,
        action: str,
        details: Mapping[str, object],
        content_hash: str | None = None,
    ) -> tuple[int, str]:
        """Append a chain entry and return its sequence number and chain value.

        `content_hash` defaults to the hash of `details`.
        """
        details_json = serialize_canonical(details)
        link = ChainLink(
            org_id=self.org_id,
            sequence=self._audit_sequence + 1,
            entity=entity.value,
            entity_id=entity_id,
            action=action,
            actor_id=self.actor_id,
            recorded_at=self.now,
            content_hash=content_hash or hash_text(details_json),
            details=details_json,
        )
        chain_value = compute_chain_value(self._chain_key, link, self._audit_chain_value)
        self._audit_rows.append(link._asdict() | {"chain_value": chain_value})
        self._audit_sequence, self._audit_chain_value = link.sequence, chain_value
        self.publish(LiveEvent.DATA_CHANGED)
        return link.sequence, chain_value

    def publish(self, event: LiveEvent) -> None:
        """Send `event` to the organization's live clients when the transaction commits."""
        self._events.add(event)

    def flush(self) -> None:
        self.organization.last_changed_at = self._last_changed_at
        self.organization.audit_sequence = self._audit_sequence
        self.organization.audit_chain_value = self._audit_chain_value
        self.session.flush()
        copy_rows(self.session, AuditEntry, self._audit_rows)
        for event in sorted(self._events):
            self.session.execute(create_notification(self.org_id, event))


@contextmanager
def lock_organization(
    session: Session, services: Services, org_id: UUID, actor_id: UUID | None
) -> Iterator[OrganizationWriter]:
    """Serialize the writes of one organization until `session` commits.

    The lock makes change stamps and audit entries commit in their order, so a pull cursor never
    passes a row that commits late. `actor_id` is None for the operator.
    """
    organization = session.get(
        Organization, org_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotFoundError(f"Organization {org_id} does not exist.")
    writer = OrganizationWriter(session, services, organization, actor_id)
    yield writer
    writer.flush()


@contextmanager
def write_organization(
    services: Services, org_id: UUID, actor_id: UUID | None = None
) -> Iterator[OrganizationWriter]:
    """Like `lock_organization`, in a transaction of its own."""
    with (
        services.open_transaction() as session,
        lock_organization(session, services, org_id, actor_id) as writer,
    ):
        yield writer
