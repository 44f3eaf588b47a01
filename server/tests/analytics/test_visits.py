import pytest
from sqlalchemy import update

from vendseal.organizations.models import Organization


@pytest.fixture
def get_buckets(get_insight):
    def get(first_day, last_day):
        series = get_insight("visits", **{"from": first_day, "to": last_day})
        return [tuple(bucket.values()) for bucket in series["buckets"]]

    return get


def test_days_without_visits_are_listed(visit, get_buckets):
    visit("2026-11-01")
    visit("2026-11-03")
    visit("2026-11-03")

    assert [count for _, _, count in get_buckets("2026-11-01", "2026-11-04")] == [1, 0, 2, 0]


@pytest.mark.parametrize("time_zone", ["Europe/Berlin", "CET"])
def test_day_of_the_clock_change_has_25_hours(session, tenant, visit, get_buckets, time_zone):
    session.execute(update(Organization).filter_by(id=tenant.id).values(time_zone=time_zone))
    session.commit()
    for time in ["2026-10-24T21:59", "2026-10-24T22:00", "2026-10-25T22:59", "2026-10-25T23:00"]:
        visit(time)

    assert [count for _, _, count in get_buckets("2026-10-24", "2026-10-26")] == [1, 2, 1]


def test_weeks_end_on_sunday_and_are_cut_to_the_period(get_buckets):
    buckets = get_buckets("2026-10-01", "2026-12-15")

    assert (buckets[0], buckets[1], buckets[-1]) == (
        ("2026-10-01", "2026-10-04", 0),
        ("2026-10-05", "2026-10-11", 0),
        ("2026-12-14", "2026-12-15", 0),
    )


def test_months_end_at_local_midnight(visit, get_buckets):
    visit("2026-01-31T22:59")
    visit("2026-01-31T23:00")

    assert get_buckets("2026-01-01", "2026-12-31")[:2] == [
        ("2026-01-01", "2026-01-31", 1),
        ("2026-02-01", "2026-02-28", 1),
    ]


def test_open_period_runs_from_the_first_visit_to_today(visit, get_insight):
    visit("2027-01-08")

    buckets = get_insight("visits")["buckets"]

    assert [bucket["from"] for bucket in buckets] == ["2027-01-08", "2027-01-09", "2027-01-10"]


def test_visit_from_a_clock_that_is_decades_off_switches_to_years(visit, get_insight):
    visit("1970-01-01")

    assert get_insight("visits")["interval"] == "year"


def test_corrected_visit_counts_once(visit, get_buckets):
    visit("2026-11-02", corrects=visit("2026-11-01"))

    assert [count for _, _, count in get_buckets("2026-11-01", "2026-11-02")] == [0, 1]
