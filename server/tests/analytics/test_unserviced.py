from vendseal_dev.push_rows import make_machine


def test_machine_longest_without_service_is_first(visit, get_insight, machine, second_machine):
    visit("2027-01-07")
    visit("2026-12-11", machine=second_machine)

    items = get_insight("unserviced")["items"]

    assert [(item["machineId"], item["dayCount"]) for item in items] == [
        (second_machine["id"], 30),
        (machine["id"], 3),
    ]


def test_machine_without_service_counts_from_its_installation(admin, customer, get_insight):
    admin.store(machine=make_machine(customer, installedAt="2026-12-31"))

    [item] = get_insight("unserviced")["items"]

    assert (item["lastServiceAt"], item["dayCount"]) == (None, 10)


def test_removed_machine_is_not_listed(visit, get_insight):
    visit("2026-11-01", "removal")

    assert get_insight("unserviced")["items"] == []


def test_machine_installed_again_after_removal_is_listed(visit, get_insight):
    visit("2026-11-01", "removal")
    visit("2026-12-01", "installation")

    assert len(get_insight("unserviced")["items"]) == 1


def test_second_registration_of_a_code_is_not_listed(admin, customer, machine, get_insight):
    admin.push_one(machine=make_machine(customer, qrCode=machine["qrCode"]))

    assert [item["machineId"] for item in get_insight("unserviced")["items"]] == [machine["id"]]
