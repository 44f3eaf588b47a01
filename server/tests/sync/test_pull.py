from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tests.support import alter_content
from vendseal.catalog import RowVersion
from vendseal.customers.schemas import CustomerFields
from vendseal.customers.service import save_customer
from vendseal.organizations.models import User
from vendseal.organizations.writer import write_organization
from vendseal.sync.schemas import PullResponse
from vendseal_dev.push_rows import make_customer, make_line, make_machine, make_report

LIST_NAMES = ("customers", "articles", "machines", "reports")


def get_ids(page, name):
    return [row["content"]["id"] if name == "reports" else row["id"] for row in page[name]]


def pull_all_ids(actor, limit, since=None):
    page = actor.pull(since, limit=limit)
    ids = [row_id for name in LIST_NAMES for row_id in get_ids(page, name)]
    assert len(ids) <= limit
    return ids + (pull_all_ids(actor, limit, page["cursor"]) if page["hasMore"] else [])


def wait_until_blocked_or_done(services, future):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with services.connect_autocommit() as connection:
        while not (future.done() or connection.scalar(query)):
            pass


def test_page_matches_its_schema(technician, machine, article):
    technician.store_report(machine, restockLines=[make_line(article)])

    page = technician.pull()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_report_has_the_content_and_the_proof_of_its_push(technician, machine):
    report = make_report(technician.profile, machine, notes=' "é" e\u0301 \u2028 🍬 ')
    result = technician.push_one(report=report)

    [row] = technician.pull()["reports"]

    assert (row["content"], row["contentHash"]) == (report["content"], report["contentHash"])
    assert (row["receivedAt"], row["auditProof"]) == (result["receivedAt"], result["auditProof"])


@pytest.mark.usefixtures("machine")
def test_pull_returns_only_changes_after_the_cursor(admin):
    cursor = admin.pull()["cursor"]
    customer = admin.store(customer=make_customer())

    assert pull_all_ids(admin, 10, cursor) == [customer["id"]]


def test_pull_returns_nothing_of_another_organization(technician, machine, article, other_tenant):
    technician.store_report(machine, restockLines=[make_line(article)])

    assert pull_all_ids(other_tenant.admin, 10) == []


@pytest.mark.parametrize("limit", [1, 2, 3, 7, 8, 9])
def test_pages_deliver_every_row_once(admin, technician, customer, article, limit):
    machines = [admin.store(machine=make_machine(customer)) for _ in range(3)]
    reports = [admin.store_report(machine) for machine in machines]

    ids = pull_all_ids(technician, limit)

    assert sorted(ids) == sorted(row["id"] for row in [customer, article, *machines, *reports])


def test_change_is_delivered_after_the_server_clock_moves_back(admin, clock):
    admin.store(customer=make_customer())
    cursor = admin.pull()["cursor"]
    clock.advance(hours=-1)
    customer = admin.store(customer=make_customer())

    assert get_ids(admin.pull(cursor), "customers") == [customer["id"]]


def test_cursor_does_not_pass_a_write_that_commits_late(services, tenant, admin):
    with ThreadPoolExecutor(1) as pool:
        with write_organization(services, tenant.id) as writer:
            slow = save_customer(writer, RowVersion.create(writer.now), CustomerFields(name="Slow"))
            writer.session.flush()
            concurrent_push = pool.submit(admin.store, customer=make_customer())
            wait_until_blocked_or_done(services, concurrent_push)
            cursor = admin.pull()["cursor"]
        fast = concurrent_push.result()

    assert get_ids(admin.pull(cursor), "customers") == [str(slow.id), fast["id"]]


def test_others_reports_are_limited_to_last_service_and_last_restock(
    admin, technician, machine, article, clock
):
    def store_visit(days, lines):
        sealed_at = clock.format_offset(days=days)
        return admin.store_report(machine, sealedAt=sealed_at, restockLines=lines)["id"]

    store_visit(-300, [make_line(article)])
    last_restock_id = store_visit(-200, [make_line(article)])
    store_visit(-2, [])
    last_service_id = store_visit(-1, [])

    assert get_ids(technician.pull(), "reports") == [last_restock_id, last_service_id]


def test_own_reports_are_limited_to_30_days(technician, machine, clock):
    ids = [
        technician.store_report(machine, sealedAt=clock.format_offset(days=days))["id"]
        for days in (-31, -29, -1)
    ]

    assert get_ids(technician.pull(), "reports") == ids[1:]


def test_last_restock_is_delivered_when_its_machine_changes_between_pages(
    admin, technician, machine, article, clock
):
    restock = admin.store_report(machine, restockLines=[make_line(article)])
    first_page = technician.pull(limit=1)
    service = admin.store_report(machine, sealedAt=clock.format_offset())

    ids = pull_all_ids(technician, 1, first_page["cursor"])

    assert ids == [article["id"], restock["id"], service["id"], machine["id"]]


def test_pull_records_the_last_sync_time(session, technician, clock):
    technician.pull()

    assert session.get(User, technician.user.id).last_sync_at == clock.now


@pytest.mark.parametrize("since", ["yesterday", "2027-01-01T00:00:00", ""])
def test_invalid_cursor_is_refused_by_field(technician, since):
    response = technician.get("/sync/pull", params={"since": since})

    assert (response.status_code, response.json()["field"]) == (422, "since")


def test_altered_report_is_left_out(services, technician, machine):
    intact, altered = (technician.store_report(machine) for _ in range(2))
    alter_content(services, altered, "{", "")

    assert [row["content"] for row in technician.pull()["reports"]] == [intact]
