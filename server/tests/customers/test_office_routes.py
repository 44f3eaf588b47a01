URL = "/api/office/customers"


def test_list_counts_machines_of_customer(admin, machine):
    assert [item["machineCount"] for item in admin.office.get(URL).json()["items"]] == [1]


def test_deletion_reaches_phones(admin, technician, customer, clock):
    admin.office.delete(f"{URL}/{customer['id']}")

    assert [row["deletedAt"] for row in technician.pull()["customers"]] == [clock.format_offset()]


def test_list_omits_deleted_customer(admin, customer):
    admin.office.delete(f"{URL}/{customer['id']}")

    assert admin.office.get(URL).json()["items"] == []


def test_edit_does_not_restore_deleted_customer(admin, customer):
    admin.office.delete(f"{URL}/{customer['id']}")

    edit = customer | {"expectedUpdatedAt": customer["updatedAt"]}
    assert admin.office.put(f"{URL}/{customer['id']}", json=edit).status_code == 404


def test_refused_deletion_names_machines_of_customer(admin, customer, machine):
    response = admin.office.delete(f"{URL}/{customer['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "customer_in_use")
    assert machine["qrCode"] in response.json()["message"]


def test_other_organization_cannot_delete_customer(other_tenant, customer):
    assert other_tenant.admin.office.delete(f"{URL}/{customer['id']}").status_code == 404
