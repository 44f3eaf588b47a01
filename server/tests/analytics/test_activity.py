def get_done_tasks(item):
    return {task_type: count for task_type, count in item["taskCounts"].items() if count}


def test_tasks_are_counted_per_worker(visit, get_insight):
    visit("2026-11-01", "cleaning", "repair")
    visit("2026-11-02", "cleaning")

    [worker] = get_insight("workers")["items"]

    assert (worker["visitCount"], worker["taskCount"]) == (2, 3)
    assert get_done_tasks(worker) == {"cleaning": 2, "repair": 1}


def test_worker_with_most_tasks_is_first(visit, get_insight, admin, technician):
    visit("2026-11-01", "cleaning", author=admin)
    visit("2026-11-01", "cleaning", "repair", author=technician)

    names = [worker["name"] for worker in get_insight("workers")["items"]]

    assert names == [technician.user.display_name, admin.user.display_name]


def test_only_the_latest_version_counts(visit, get_insight):
    original = visit("2026-11-01", "repair")
    visit("2026-11-03", "inspection", corrects=visit("2026-11-02", "other", corrects=original))

    [worker] = get_insight("workers")["items"]

    assert get_done_tasks(worker) == {"inspection": 1}


def test_service_is_counted_per_machine(visit, get_insight, machine, second_machine):
    visit("2026-11-01")
    visit("2026-11-01", machine=second_machine)
    visit("2026-11-02", machine=second_machine)

    items = get_insight("machines")["items"]

    assert [(item["code"], item["visitCount"]) for item in items] == [
        (second_machine["qrCode"], 2),
        (machine["qrCode"], 1),
    ]


def test_customer_filter_leaves_out_other_customers(visit, get_insight, customer, second_machine):
    visit("2026-11-01")
    visit("2026-11-01", machine=second_machine)

    [worker] = get_insight("workers", customerId=customer["id"])["items"]

    assert worker["visitCount"] == 1


def test_visit_count_equals_the_list_that_it_links_to(visit, get_insight, admin):
    period = {"from": "2026-11-01", "to": "2026-11-30"}
    visit("2026-10-31T22:59")
    visit("2026-10-31T23:00")
    visit("2026-11-03", corrects=visit("2026-11-02"))
    [worker] = get_insight("workers", **period)["items"]

    link = period | {"technicianId": worker["technicianId"], "latestOnly": True}
    reports = admin.office.get("/api/office/reports", params=link).json()["items"]

    assert len(reports) == worker["visitCount"] == 2
