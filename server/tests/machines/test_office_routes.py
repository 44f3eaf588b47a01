import pytest

from tests.pdf.reading import decode_first_label, read_text
from vendseal.machines import router
from vendseal_dev.push_rows import make_customer, make_machine, make_task

URL = "/api/office/machines"


def list_machines(admin, **parameters):
    return admin.office.get(URL, params=parameters).json()["items"]


@pytest.fixture
def clinic_machine(admin):
    clinic = admin.store(customer=make_customer(name="Northside Clinic"))
    return admin.store(machine=make_machine(clinic))


def test_list_shows_last_service(admin, technician, machine):
    content = technician.store_report(machine)

    [item] = list_machines(admin)

    assert (item["lastServiceAt"], item["isRemoved"]) == (content["sealedAt"], False)


def test_list_marks_machine_whose_last_service_removed_it(admin, technician, machine):
    technician.store_report(machine, tasks=[make_task("removal")])

    assert list_machines(admin)[0]["isRemoved"] is True


def test_list_omits_merged_machine(admin, customer, machine):
    admin.push_one(machine=make_machine(customer, qrCode=machine["qrCode"]))

    assert [item["id"] for item in list_machines(admin)] == [machine["id"]]


def test_list_filters_by_customer(admin, machine, clinic_machine):
    items = list_machines(admin, customerId=clinic_machine["customerId"])

    assert [item["id"] for item in items] == [clinic_machine["id"]]


def test_search_matches_customer_name(admin, machine, clinic_machine):
    assert [item["id"] for item in list_machines(admin, text="clinic")] == [clinic_machine["id"]]


def test_code_in_use_is_refused_in_any_case(admin, machine):
    response = admin.office.post(URL, json=machine | {"qrCode": machine["qrCode"].swapcase()})

    assert (response.status_code, response.json()["field"]) == (409, "qrCode")


def test_machine_cannot_belong_to_customer_of_other_organization(other_tenant, customer):
    response = other_tenant.admin.office.post(URL, json=make_machine(customer))

    assert (response.status_code, response.json()["field"]) == (424, "customerId")


def test_label_of_one_machine_decodes_to_its_code(admin, machine, clinic_machine):
    response = admin.office.get(f"{URL}/labels", params={"machineId": clinic_machine["id"]})

    assert decode_first_label(response.content) == clinic_machine["qrCode"]


def test_labels_cover_only_filtered_machines(admin, machine, clinic_machine):
    text = read_text(admin.office.get(f"{URL}/labels", params={"text": "clinic"}).content)

    assert clinic_machine["qrCode"] in text
    assert machine["qrCode"] not in text


def test_labels_past_limit_are_refused(admin, machine, clinic_machine, monkeypatch):
    monkeypatch.setattr(router, "MAX_LABEL_COUNT", 1)

    assert admin.office.get(f"{URL}/labels").status_code == 422


def test_other_organization_cannot_print_label(other_tenant, machine):
    response = other_tenant.admin.office.get(f"{URL}/labels", params={"machineId": machine["id"]})

    assert response.status_code == 404
