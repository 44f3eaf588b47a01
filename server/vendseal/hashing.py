import hashlib
import hmac
from collections.abc import Mapping

import orjson
from pydantic import SecretStr


def serialize_canonical(document: Mapping[str, object]) -> str:
    """Return the RFC 8785 form of a `document` that has ASCII keys and no fractional numbers."""
    return orjson.dumps(document, option=orjson.OPT_SORT_KEYS).decode()


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Return a key for one `purpose`, so that a MAC made for one is invalid for the others."""
    return hmac.digest(secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def compute_hmac(key: bytes, message: str) -> str:
    return hmac.digest(key, message.encode(), "sha256").hex()
