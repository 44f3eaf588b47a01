from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from vendseal.audit.findings import AuditProblem
from vendseal.audit.verification import verify_audit
from vendseal.reports.models import Report
from vendseal_dev.sample_data.catalog import SAMPLE_CATALOG
from vendseal_dev.sample_data.visits import plan_visits
from vendseal_dev.seed import seed_organization


def seed_tenant(services, tenant, data):
    users = [tenant.owner.user, tenant.admin.user, tenant.technician.user]
    seed_organization(services, tenant.id, users, data)


@pytest.mark.parametrize("data", ["sample", "longNames"])
def test_seeded_organization_passes_the_audit(services, tenant, data):
    seed_tenant(services, tenant, data)

    findings = verify_audit(services, tenant.id)

    assert [finding for finding in findings if isinstance(finding, AuditProblem)] == []


def test_every_file_of_a_seeded_report_is_stored(services, session, media_store, tenant):
    seed_tenant(services, tenant, "sample")

    key_lists = session.scalars(select(Report.media_keys).where(Report.org_id == tenant.id))

    assert {bool(media_store.read(tenant.id, key)) for keys in key_lists for key in keys} == {True}


@pytest.mark.parametrize("hour", [0, 8, 23])
def test_three_visits_lie_earlier_today(hour):
    now = datetime(2027, 1, 10, hour, 5, tzinfo=UTC)

    times = [visit.sealed_at for visit in plan_visits(SAMPLE_CATALOG, now)]

    assert [time < now for time in times if time.date() >= now.date()] == [True] * 3
