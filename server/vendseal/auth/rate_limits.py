import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from vendseal.auth.models import RateLimitCounter
from vendseal.errors import ApiError
from vendseal.services import Services

WINDOW = timedelta(hours=1)


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"

    def __init__(self, delay: timedelta) -> None:
        minutes = math.ceil(delay / timedelta(minutes=1))
        super().__init__(f"Too many attempts. Try again in {minutes} min.")
        self.headers["Retry-After"] = str(math.ceil(delay.total_seconds()))


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int


# A client is an IP address, which a whole depot of phones may share.
CODE_REQUESTS_PER_EMAIL = RateLimit("request-email", 10)
CODE_REQUESTS_PER_CLIENT = RateLimit("request-client", 500)
VERIFICATIONS_PER_EMAIL = RateLimit("verify-email", 30)
VERIFICATIONS_PER_CLIENT = RateLimit("verify-client", 1000)


def enforce_rate_limit(services: Services, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject`. The count commits even if the request then fails."""
    now = services.clock()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + WINDOW), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    with services.connect_autocommit() as connection:
        request_count, expires_at = connection.execute(statement).one()
    if request_count > limit.max_requests:
        raise RateLimitedError(expires_at - now)
