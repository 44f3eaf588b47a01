import pytest

from vendseal_dev.push_rows import make_article, make_line

URL = "/api/office/articles"


@pytest.mark.parametrize(("archived", "expected"), [(True, ["Gumballs"]), (False, ["Mint drops"])])
def test_list_filters_by_archived(admin, article, archived, expected):
    admin.store(article=make_article(name="Gumballs", archived=True))

    page = admin.office.get(URL, params={"archived": archived}).json()

    assert [item["name"] for item in page["items"]] == expected


def test_unused_article_is_deleted(admin, article):
    admin.office.delete(f"{URL}/{article['id']}")

    assert admin.office.get(URL).json()["items"] == []


def test_used_article_is_archived_instead_of_deleted(admin, technician, machine, article):
    technician.store_report(machine, restockLines=[make_line(article)])

    row = admin.office.delete(f"{URL}/{article['id']}").json()

    assert (row["archived"], row["deletedAt"]) == (True, None)


def test_other_organization_cannot_delete_article(other_tenant, article):
    assert other_tenant.admin.office.delete(f"{URL}/{article['id']}").status_code == 404
