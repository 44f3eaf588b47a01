from enum import StrEnum
from uuid import UUID

from sqlalchemy import Executable, func, select

CHANNEL = "vendseal_live"


class LiveEvent(StrEnum):
    DATA_CHANGED = "dataChanged"
    ENTITLEMENT_CHANGED = "entitlementChanged"
    # The office receives this as DATA_CHANGED. Phones have nothing to pull and do not receive it.
    MEDIA_STORED = "mediaStored"


def format_payload(org_id: UUID, event: LiveEvent) -> str:
    return f"{org_id} {event}"


def parse_payload(payload: str) -> tuple[UUID, LiveEvent]:
    org_id, event = payload.split()
    return UUID(org_id), LiveEvent(event)


def create_notification(org_id: UUID, event: LiveEvent) -> Executable:
    return select(func.pg_notify(CHANNEL, format_payload(org_id, event)))
