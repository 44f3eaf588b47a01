import pytest

from tests.visits import make_visit


@pytest.fixture
def visit(technician, machine):
    def push(sealed_at, *task_types, machine=machine, author=technician, **options):
        return author.store_report(machine, **make_visit(sealed_at, *task_types, **options))

    return push


@pytest.fixture
def get_insight(admin):
    def get(name, **parameters):
        response = admin.office.get(f"/api/office/insights/{name}", params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return get
