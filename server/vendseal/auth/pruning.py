from datetime import timedelta

from sqlalchemy import delete, func, select

from vendseal.auth.models import AuthSession, LoginEvent, RateLimitCounter, SignInCode
from vendseal.services import Services

PRUNING_LOCK_ID = 2
UNKNOWN_EMAIL_RETENTION = timedelta(days=30)


def prune_expired_rows(services: Services) -> None:
    now = services.clock()
    with services.engine.begin() as connection:
        # Concurrent deletes of the same rows could deadlock, so one worker does the job.
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(PRUNING_LOCK_ID))):
            return
        for model in (SignInCode, AuthSession, RateLimitCounter):
            connection.execute(delete(model).where(model.expires_at <= now))
        connection.execute(
            delete(LoginEvent).where(
                LoginEvent.org_id.is_(None), LoginEvent.received_at <= now - UNKNOWN_EMAIL_RETENTION
            )
        )
