"""Rules that the office applies to customers, machines and articles alike."""

from typing import NamedTuple

import pytest

from vendseal_dev.push_rows import make_customer


class Record(NamedTuple):
    entity: str
    row: dict
    text_field: str

    @property
    def list_url(self):
        return f"/api/office/{self.entity}s"

    @property
    def url(self):
        return f"{self.list_url}/{self.row['id']}"

    def create_edit(self, text):
        return self.row | {self.text_field: text, "expectedUpdatedAt": self.row["updatedAt"]}

    def get_pulled_texts(self, actor):
        return [row[self.text_field] for row in actor.pull()[f"{self.entity}s"]]


@pytest.fixture(params=[("customer", "name"), ("machine", "locationLabel"), ("article", "name")])
def record(request):
    entity, text_field = request.param
    return Record(entity, request.getfixturevalue(entity), text_field)


def test_created_row_reaches_phones(admin, technician, record):
    fields = record.row | {record.text_field: "  Lobby ", "qrCode": "VM-NEW"}

    admin.office.post(record.list_url, json=fields)

    assert "Lobby" in record.get_pulled_texts(technician)


def test_edit_reaches_phones(admin, technician, record):
    admin.office.put(record.url, json=record.create_edit("Lobby"))

    assert record.get_pulled_texts(technician) == ["Lobby"]


def test_edit_is_audited_under_its_admin(admin, record):
    admin.office.put(record.url, json=record.create_edit("Lobby"))

    entry = admin.office.get("/api/office/audit/entries").json()["items"][0]
    assert (entry["entity"], entry["action"]) == (record.entity, "updated")
    assert entry["actorName"] == "Demo Admin"


def test_edit_does_not_overwrite_change_made_since_form_opened(admin, clock, record):
    phone_edit = record.row | {record.text_field: "Hall", "updatedAt": clock.format_offset()}
    admin.store(**{record.entity: phone_edit})

    response = admin.office.put(record.url, json=record.create_edit("Lobby"))

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert admin.office.get(record.url).json()[record.text_field] == "Hall"


@pytest.mark.parametrize("text", [" ", "x" * 201])
def test_invalid_edit_names_its_field(admin, record, text):
    response = admin.office.put(record.url, json=record.create_edit(text))

    assert (response.status_code, response.json()["field"]) == (422, record.text_field)


def test_search_ignores_case_accents_spaces_and_word_order(admin, record):
    admin.office.put(record.url, json=record.create_edit("Café Łódź"))

    page = admin.office.get(record.list_url, params={"text": "  LODZ   cafe "}).json()

    assert [item["id"] for item in page["items"]] == [record.row["id"]]


def test_search_takes_percent_sign_literally(admin, record):
    assert admin.office.get(record.list_url, params={"text": "%"}).json()["items"] == []


def test_list_is_sorted_across_pages(admin):
    names = [f"{'Éa' if index % 2 else 'ea'} {index:02}" for index in range(27)]
    admin.push(customers=[make_customer(name=name) for name in reversed(names)])

    page = admin.office.get("/api/office/customers", params={"page": 2}).json()

    assert [item["name"] for item in page["items"]] == names[25:]
    assert (page["totalCount"], page["hasMore"]) == (27, False)


def test_list_omits_other_organization(other_tenant, record):
    assert other_tenant.admin.office.get(record.list_url).json()["items"] == []


def test_other_organization_cannot_read_row(other_tenant, record):
    assert other_tenant.admin.office.get(record.url).status_code == 404


def test_other_organization_cannot_edit_row(other_tenant, record):
    response = other_tenant.admin.office.put(record.url, json=record.create_edit("Lobby"))

    assert response.status_code == 404


def test_created_row_ignores_id_and_organization_in_body(tenant, other_tenant, customer):
    body = customer | {"name": "Northside Clinic", "orgId": str(tenant.id)}

    other_tenant.admin.office.post("/api/office/customers", json=body)

    assert [row["name"] for row in tenant.admin.pull()["customers"]] == [customer["name"]]
