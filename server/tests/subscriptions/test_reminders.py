from datetime import timedelta

import pytest

from tests.support import START_TIME, run_concurrently
from vendseal.organizations.writer import write_organization
from vendseal.subscriptions.reminders import send_reminders
from vendseal.subscriptions.service import grant_subscription

EXPIRING = "Your Vendseal cloud subscription ends soon"
EXPIRED = "Your Vendseal cloud subscription has ended"


@pytest.fixture
def tenant(create_tenant):
    return create_tenant(expires_at=START_TIME + timedelta(days=10))


@pytest.fixture
def run_job_after(services, clock, mailer, owner):
    """Advance the clock, run the job and return the subjects of all mails to the owner."""

    def run(**duration):
        clock.advance(**duration)
        send_reminders(services)
        return [mail.subject for mail in mailer.get_mails(owner.user.email)]

    return run


def test_no_mail_earlier_than_7_days_before_expiry(run_job_after):
    assert run_job_after(days=3, seconds=-1) == []


def test_one_mail_7_days_before_expiry(run_job_after):
    run_job_after(days=3)

    assert run_job_after(days=1) == [EXPIRING]


def test_one_more_mail_at_expiry(run_job_after):
    run_job_after(days=3)
    run_job_after(days=7)

    assert run_job_after(days=1) == [EXPIRING, EXPIRED]


def test_concurrent_workers_send_one_mail(clock, run_job_after):
    clock.advance(days=3)

    run_concurrently(lambda _: run_job_after(), range(4))

    assert run_job_after() == [EXPIRING]


def test_mail_is_sent_after_an_smtp_outage(mailer, run_job_after):
    mailer.is_available = False
    run_job_after(days=3)
    mailer.is_available = True

    assert run_job_after(minutes=1) == [EXPIRING]


def test_renewal_replaces_the_expiry_mail_with_the_next_reminder(services, tenant, run_job_after):
    run_job_after(days=3)
    with write_organization(services, tenant.id) as writer:
        grant_subscription(writer, START_TIME + timedelta(days=40))
    run_job_after(days=7)

    assert run_job_after(days=23) == [EXPIRING, EXPIRING]


def test_mail_gives_the_expiry_in_the_organizations_time_zone(mailer, owner, run_job_after):
    run_job_after(days=3)

    [mail] = mailer.get_mails(owner.user.email)
    assert "20 January 2027 at 13:00 (Europe/Berlin)" in mail.body
