from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def truncate_to_milliseconds(value: datetime) -> datetime:
    """Phones keep milliseconds, so a finer stored time would compare differently there."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime, timespec: str = "milliseconds") -> str:
    return value.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")
