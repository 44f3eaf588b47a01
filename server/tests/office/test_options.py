import pytest

from vendseal_dev.push_rows import DEFAULT_TIME, make_customer


def get_options(admin, entity, **query):
    return admin.office.get(f"/api/office/options/{entity}", params=query).json()


def get_labels(admin, entity, **query):
    return [option["label"] for option in get_options(admin, entity, **query)["options"]]


def test_search_ignores_case_accents_and_spaces(admin, customer):
    admin.store(customer=make_customer(name="Café Zürich"))

    assert get_labels(admin, "customers", text="  ZURICH cafe ") == ["Café Zürich"]


def test_machine_is_found_by_its_location(admin, machine):
    assert get_labels(admin, "machines", text="canteen") == [machine["qrCode"]]


def test_deleted_customer_is_not_offered(admin):
    admin.store(customer=make_customer(deletedAt=DEFAULT_TIME))

    assert get_labels(admin, "customers") == []


def test_selected_option_is_named_whatever_the_search(admin, article):
    body = get_options(admin, "articles", text="no match", selectedId=article["id"])

    assert body["selected"]["label"] == article["name"]


@pytest.mark.parametrize("entity", ["customers", "machines", "technicians", "articles"])
def test_another_organization_sees_none_of_the_options(
    admin, other_tenant, machine, article, entity
):
    own_id = get_options(admin, entity)["options"][0]["id"]

    body = get_options(other_tenant.admin, entity, selectedId=own_id)

    assert own_id not in str(body)
