def get_done_steps(admin):
    return {
        step for step, is_done in admin.office.get("/api/office/setup").json().items() if is_done
    }


def test_setup_lists_the_finished_steps(admin, machine):
    assert get_done_steps(admin) == {"hasCustomers", "hasMachines", "hasTechnicians"}


def test_setup_ends_with_the_first_report(admin, technician, machine):
    technician.store_report(machine)

    assert "hasReports" in get_done_steps(admin)


def test_setup_ignores_another_organization(technician, other_tenant, machine, article):
    technician.store_report(machine)

    assert get_done_steps(other_tenant.admin) == {"hasTechnicians"}
