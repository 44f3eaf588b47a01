import json
from typing import Any

from vendseal.errors import InvalidError, TooLargeError
from vendseal.sync.schemas import PushEntity

MAX_ROWS = 500
# 8 MB of valid rows has fewer than 450,000.
MAX_JSON_VALUES = 500_000
LIST_NAMES: dict[PushEntity, str] = {
    "customer": "customers",
    "article": "articles",
    "machine": "machines",
    "report": "reports",
    "loginEvent": "loginEvents",
}

# The rows of each entity, not yet validated.
PushedRows = dict[PushEntity, list[Any]]


def check_value_count(body: bytes) -> None:
    """Bound the memory of the parsed body: a 3-byte `{},` becomes an object of about 70 bytes."""

    def is_within_limit(text: bytes) -> bool:
        return sum(map(text.count, (b",", b"{", b"["))) <= MAX_JSON_VALUES

    # The second count is exact but slower: it leaves out the punctuation inside strings.
    if not is_within_limit(body) and not is_within_limit(remove_strings(body)):
        raise TooLargeError(f"The push has more than {MAX_JSON_VALUES} JSON values.")


def remove_strings(body: bytes) -> bytes:
    without_escapes = body.replace(b"\\\\", b"").replace(b'\\"', b"")
    return b"".join(without_escapes.split(b'"', MAX_JSON_VALUES * 4)[::2])


def parse_push_body(body: bytes) -> PushedRows:
    check_value_count(body)
    try:
        # Unlike orjson, json accepts a lone surrogate, which then fails only its own row.
        document = json.loads(body)
    except (ValueError, RecursionError) as error:
        raise InvalidError("body: The JSON is malformed or nested too deeply.", "body") from error
    if not isinstance(document, dict):
        raise InvalidError("body: Input should be an object", "body")
    if not document.keys() <= set(LIST_NAMES.values()):
        raise InvalidError(f"body: The keys should be among {', '.join(LIST_NAMES.values())}")
    for name, value in document.items():
        if not isinstance(value, list):
            raise InvalidError(f"{name}: Input should be an array", name)
    row_count = sum(len(value) for value in document.values())
    if row_count > MAX_ROWS:
        raise TooLargeError(f"The push has {row_count} rows; the limit is {MAX_ROWS}.")
    return {entity: document.get(name, []) for entity, name in LIST_NAMES.items()}


def get_pushed_id(entity: PushEntity, row: object) -> str:
    """Return the id of a row that may be malformed, in a form that is safe to send back."""
    if entity == "report" and isinstance(row, dict):
        row = row.get("content")
    row_id = row.get("id") if isinstance(row, dict) else None
    return row_id[:200].encode(errors="replace").decode() if isinstance(row_id, str) else ""
