from dataclasses import replace

import pytest
from pydantic import SecretStr
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support import find_audit_problems
from vendseal.audit.verification import verify_audit
from vendseal.hashing import hash_text
from vendseal.reports.models import Report
from vendseal_dev.push_rows import make_line, make_machine, make_photo

# The tenant's users and subscription, then the customer, the machine and the article.
REPORT_SEQUENCE = 8


@pytest.fixture
def photo_key(technician):
    return technician.upload_image()


@pytest.fixture
def report(technician, machine, article, photo_key):
    """A report that is followed by one more entry."""
    lines, photos = [make_line(article)], [make_photo(photo_key)]
    content = technician.store_report(machine, restockLines=lines, photos=photos)
    technician.store_report(machine)
    return content


@pytest.fixture
def tamper(services, tenant, report):
    """Run statements with the triggers disabled, and return the problems found afterward."""

    def run(*statements, **parameters):
        parameters |= {"org_id": tenant.id, "id": report["id"]}
        with services.engine.begin() as connection:
            connection.execute(text("SET LOCAL session_replication_role = replica"))
            for statement in statements:
                connection.execute(text(statement), parameters)
        return find_audit_problems(services, tenant.id)

    return run


def test_untouched_trail_has_no_problem(services, tenant, admin, customer, machine, report):
    admin.push_one(machine=make_machine(customer, qrCode=machine["qrCode"]))
    admin.store_report(machine, correctsReportId=report["id"])

    assert find_audit_problems(services, tenant.id) == []


@pytest.mark.usefixtures("report")
def test_progress_ends_at_the_count_of_entries_and_files(services, tenant):
    *_, last = verify_audit(services, tenant.id)

    assert last.checked == last.total == REPORT_SEQUENCE + 2


def test_write_during_verification_is_no_problem(services, tenant, technician, machine):
    findings = verify_audit(services, tenant.id)
    first = next(findings)

    technician.store_report(machine)

    assert {getattr(finding, "total", None) for finding in findings} == {first.total}


@pytest.mark.parametrize(
    "assignment",
    [
        "content = replace(content, '\"quantity\"\\:12', '\"quantity\"\\:13')",
        "service_at = service_at - interval '1 day'",
        "received_at = received_at + interval '1 day'",
        "customer_id = gen_random_uuid()",
        "machine_id = gen_random_uuid()",
        "has_customer_mismatch = true",
        "task_types = '{repair}'",
        "media_keys = '{}'",
        "superseded_by_id = gen_random_uuid()",
    ],
)
def test_altered_report_is_named(tamper, report, assignment):
    problems = tamper(f"UPDATE reports SET {assignment} WHERE id = :id")

    assert problems == [("altered", "report", report["id"])]


def test_report_rewritten_with_a_matching_hash_is_named(tamper, report):
    problems = tamper(
        "UPDATE reports SET content = '{}', content_hash = :hash WHERE id = :id",
        "UPDATE audit_entries SET content_hash = :hash WHERE entity_id = :id",
        hash=hash_text("{}"),
    )

    assert problems == [
        ("altered", "entry", str(REPORT_SEQUENCE)),
        ("altered", "report", report["id"]),
    ]


@pytest.mark.parametrize(
    "statement", ["UPDATE restock_lines SET quantity = 1", "DELETE FROM restock_lines"]
)
def test_altered_restock_line_names_its_report(tamper, report, statement):
    assert tamper(f"{statement} WHERE report_id = :id") == [("altered", "report", report["id"])]


def test_removed_report_is_named(tamper, report):
    assert tamper("DELETE FROM reports WHERE id = :id") == [("missing", "report", report["id"])]


def test_removed_entry_leaves_a_gap_and_an_unaudited_report(tamper, report):
    assert tamper("DELETE FROM audit_entries WHERE entity_id = :id") == [
        ("missing", "entry", str(REPORT_SEQUENCE)),
        ("unaudited", "report", report["id"]),
    ]


def test_truncated_chain_is_detected(tamper):
    problems = tamper(
        "DELETE FROM audit_entries WHERE org_id = :org_id AND entity = 'report'",
        "DELETE FROM reports WHERE org_id = :org_id",
    )

    assert problems == [("missing", "entry", f"{REPORT_SEQUENCE}-{REPORT_SEQUENCE + 1}")]


def test_reordered_entries_are_detected(tamper):
    move = "UPDATE audit_entries SET sequence = {} WHERE org_id = :org_id AND sequence = {}"

    problems = tamper(move.format(99, 2), move.format(2, 3), move.format(3, 99))

    assert ("altered", "entry", "2") in problems


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("UPDATE customers SET name = 'Other' WHERE org_id = :org_id", ("altered", "customer")),
        ("UPDATE machines SET qr_code = 'X' WHERE org_id = :org_id", ("altered", "machine")),
        ("DELETE FROM articles WHERE org_id = :org_id", ("missing", "article")),
        ("UPDATE users SET role = 'admin' WHERE org_id = :org_id", ("altered", "user")),
        (
            "UPDATE organizations SET subscription_expires_at = '2099-01-01' WHERE id = :org_id",
            ("altered", "subscription"),
        ),
    ],
)
def test_row_that_differs_from_its_last_entry_is_detected(tamper, statement, expected):
    assert [problem[:2] for problem in tamper(statement)] == [expected]


def test_altered_file_is_named(services, tenant, media_store, photo_key):
    media_store.files[tenant.id, photo_key] += b"\0"

    assert find_audit_problems(services, tenant.id) == [("altered", "file", photo_key)]


def test_missing_file_is_named(services, tenant, media_store, photo_key):
    del media_store.files[tenant.id, photo_key]

    assert find_audit_problems(services, tenant.id) == [("missing", "file", photo_key)]


def test_chain_does_not_verify_under_another_key(services, settings, tenant):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    problems = find_audit_problems(replace(services, settings=other_settings), tenant.id)

    assert ("altered", "entry", "1") in problems


@pytest.mark.parametrize(
    "table", ["reports", "restock_lines", "audit_entries", "media_files", "subscription_events"]
)
@pytest.mark.parametrize("statement", ["UPDATE {} SET org_id = org_id", "DELETE FROM {}"])
def test_trigger_refuses_a_change(session, table, statement):
    with pytest.raises(IntegrityError, match="immutable"):
        session.execute(text(statement.format(table)))


def test_trigger_covers_every_report_column_but_the_correction_mark(session):
    covered_columns = session.scalars(
        text(
            "SELECT event_object_column FROM information_schema.triggered_update_columns"
            " WHERE event_object_table = 'reports'"
        )
    )

    uncovered_columns = set(Report.__table__.columns.keys()) - set(covered_columns)
    assert uncovered_columns == {"superseded_by_id", "changed_at"}
