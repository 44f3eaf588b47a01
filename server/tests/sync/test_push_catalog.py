import pytest

from vendseal_dev.push_rows import make_article, make_customer, make_id, make_line, make_machine


def edit(row, updated_at, **fields):
    return row | fields | {"updatedAt": updated_at}


def delete(row, clock):
    return edit(row, clock.format_offset(), deletedAt=clock.format_offset())


def test_push_returns_the_stored_row_in_the_tokens_organization(admin, tenant, other_tenant):
    result = admin.push_one(customer=make_customer(orgId=str(other_tenant.id)))

    assert (result["status"], result["storedRow"]["orgId"]) == (200, str(tenant.id))


def test_push_applies_parents_before_their_children(admin):
    customer = make_customer()

    results = admin.push(machines=[make_machine(customer)], customers=[customer])

    assert [(result["entity"], result["code"]) for result in results] == [
        ("customer", "applied"),
        ("machine", "applied"),
    ]


def test_push_trims_text_and_stores_blank_text_as_null(admin):
    row = admin.push_one(customer=make_customer(name=" Café ", phone=" "))["storedRow"]

    assert (row["name"], row["phone"]) == ("Café", None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 201),
        ("name", "a\0b"),
        ("notes", "x" * 5001),
        ("email", "no address"),
        ("updatedAt", "2027-01-04T08:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+01:00"),
        ("id", "1"),
    ],
)
def test_invalid_customer_gets_a_message_that_names_the_field(admin, field, value):
    result = admin.push_one(customer=make_customer(**{field: value}))

    assert (result["status"], result["message"].partition(":")[0]) == (422, field)


@pytest.mark.parametrize("qr_code", ["", "VM 1", "x" * 65, "Süß", "https://example.com"])
def test_invalid_machine_code_is_refused(admin, customer, qr_code):
    assert admin.push_one(machine=make_machine(customer, qrCode=qr_code))["code"] == "invalid"


def test_invalid_row_does_not_fail_its_batch(admin):
    results = admin.push(customers=[None, {"id": 1}, make_customer(name=""), make_customer()])

    assert [result["status"] for result in results] == [422, 422, 422, 200]


def test_technician_is_refused_and_gets_the_stored_row(technician, customer, clock):
    result = technician.push_one(customer=edit(customer, clock.format_offset(), name="Other"))

    assert (result["status"], result["storedRow"]["name"]) == (403, customer["name"])


def test_row_of_another_organization_is_neither_changed_nor_shown(other_tenant, customer, clock):
    result = other_tenant.admin.push_one(customer=edit(customer, clock.format_offset()))

    assert (result["code"], result.get("storedRow")) == ("forbidden", None)


def test_replay_is_unchanged(admin, machine):
    assert admin.push_one(machine=machine)["code"] == "unchanged"


def test_later_edit_wins(admin, customer, clock):
    result = admin.push_one(customer=edit(customer, clock.format_offset(), name="Later"))

    assert (result["code"], result["storedRow"]["name"]) == ("applied", "Later")


@pytest.mark.parametrize("minutes", [0, -1])
def test_equal_or_earlier_edit_is_stale(admin, customer, clock, minutes):
    admin.store(customer=edit(customer, clock.format_offset(), name="Stored"))

    result = admin.push_one(customer=edit(customer, clock.format_offset(minutes=minutes)))

    assert (result["code"], result["storedRow"]["name"]) == ("stale", "Stored")


def test_future_updated_at_is_capped_at_the_receive_time(admin, customer, clock):
    result = admin.push_one(customer=edit(customer, clock.format_offset(days=365)))

    assert result["storedRow"]["updatedAt"] == clock.format_offset()


@pytest.mark.parametrize("replay_delay_minutes", [1, 60])
def test_replayed_fast_clock_edit_does_not_overwrite_a_later_edit(
    admin, owner, customer, clock, replay_delay_minutes
):
    fast_edit = admin.store(customer=edit(customer, clock.format_offset(minutes=30), name="Fast"))
    clock.advance(minutes=1)
    owner.store(customer=edit(customer, clock.format_offset(), name="Later"))
    clock.advance(minutes=replay_delay_minutes)

    result = admin.push_one(customer=fast_edit)

    assert (result["code"], result["storedRow"]["name"]) == ("stale", "Later")


def test_machine_of_an_unknown_customer_is_applied_once_the_customer_arrives(admin):
    customer = make_customer()
    machine = make_machine(customer)

    first = admin.push_one(machine=machine)
    admin.store(customer=customer)

    assert (first["status"], first["code"]) == (424, "missing_reference")
    assert admin.push_one(machine=machine)["code"] == "applied"


def test_machine_cannot_use_a_customer_of_another_organization(other_tenant, customer):
    assert other_tenant.admin.push_one(machine=make_machine(customer))["status"] == 424


def test_deleting_a_customer_with_machines_names_them(admin, customer, machine, clock):
    result = admin.push_one(customer=delete(customer, clock))

    assert (result["status"], result["code"]) == (409, "customer_in_use")
    assert machine["qrCode"] in result["message"]


def test_customer_is_deleted_when_the_same_push_moves_its_machine(admin, customer, machine, clock):
    new_customer = make_customer()
    moved_machine = edit(machine, clock.format_offset(), customerId=new_customer["id"])

    results = admin.push(
        customers=[delete(customer, clock), new_customer], machines=[moved_machine]
    )

    assert [result["code"] for result in results] == ["applied"] * 3


def test_deleted_customer_is_restored_when_it_gains_a_machine(admin, customer, clock):
    admin.store(customer=delete(customer, clock))

    admin.store(machine=make_machine(customer))

    assert admin.pull()["customers"][0]["deletedAt"] is None


def test_unused_article_is_deleted(admin, article, clock):
    row = admin.push_one(article=delete(article, clock))["storedRow"]

    assert (row["deletedAt"], row["archived"]) == (clock.format_offset(), False)


def test_deleting_a_used_article_archives_it(admin, machine, article, clock):
    admin.store_report(machine, restockLines=[make_line(article)])

    row = admin.push_one(article=delete(article, clock))["storedRow"]

    assert (row["deletedAt"], row["archived"]) == (None, True)


def test_deleted_article_is_archived_when_a_report_uses_it(admin, machine, article, clock):
    admin.store(article=delete(article, clock))

    admin.store_report(machine, restockLines=[make_line(article), make_line(article)])

    [row] = admin.pull()["articles"]
    assert (row["deletedAt"], row["archived"]) == (None, True)


def test_same_row_twice_in_one_push_is_stored_once(admin):
    article = make_article()

    results = admin.push(articles=[article, article])

    assert [result["code"] for result in results] == ["applied", "unchanged"]


def test_pushed_last_report_ids_are_ignored(admin, customer):
    result = admin.push_one(machine=make_machine(customer, lastServiceReportId=make_id()))

    assert result["storedRow"]["lastServiceReportId"] is None


def test_time_whose_offset_leaves_the_year_range_fails_only_its_row(admin):
    invalid = make_customer(createdAt="0002-01-01T00:00:00+01:00")

    results = admin.push(customers=[invalid, make_customer()])

    assert [result["status"] for result in results] == [422, 200]


def test_row_that_occurs_twice_in_one_push_is_stored_once(admin):
    results = admin.push(customers=[make_customer()] * 2)

    assert [result["code"] for result in results] == ["applied", "unchanged"]
