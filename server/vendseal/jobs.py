"""Periodic jobs. Every worker runs them, so each job must be safe to run concurrently."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from vendseal.auth.pruning import prune_expired_rows
from vendseal.services import Services
from vendseal.subscriptions.reminders import send_reminders


@contextmanager
def run_scheduler(services: Services) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(prune_expired_rows, "interval", args=[services], minutes=10, jitter=60)
    scheduler.add_job(send_reminders, "interval", args=[services], minutes=1, jitter=10)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
