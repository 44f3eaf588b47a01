from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import orjson

from vendseal.hashing import compute_hmac, derive_key
from vendseal.settings import Settings


class ChainLink(NamedTuple):
    """The columns of an audit entry that its chain value covers."""

    org_id: UUID
    sequence: int
    entity: str
    entity_id: UUID
    action: str
    actor_id: UUID | None
    recorded_at: datetime
    content_hash: str
    details: str


def derive_chain_key(settings: Settings) -> bytes:
    return derive_key(settings.secret_key, "audit-chain")


def compute_chain_value(key: bytes, link: ChainLink, previous_chain_value: str) -> str:
    return compute_hmac(key, orjson.dumps([*link, previous_chain_value]).decode())
